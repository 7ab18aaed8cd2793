import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createBankFile } from '../../dev/fakes/bank-file.ts';
import { contractEndpoints } from '../contract-endpoints.ts';
import { TEST_IMAGE, TEST_PDF } from '../factories/files.ts';
import { createTestStore, TEST_CATALOGUE } from '../factories/groceries.ts';
import { createTestApartment, createTestAssociation } from '../factories/members.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';

const MALFORMED_TEXTS = [
  '',
  '\0',
  '&#0;',
  '&#xD800;',
  '"',
  '<',
  ';',
  '\n',
  '-1',
  '1e999',
  '9'.repeat(30),
  '2027-02-30',
  '0000-00',
  'x'.repeat(10_000),
];

await setUpTestServer();
const association = await createTestAssociation({ modules: moduleNameSchema.options });
await createTestApartment(association, { apartmentNumber: '1' });
await createTestStore(association);

const validFiles = [
  { name: 'uploadPhotoEndpoint', content: TEST_IMAGE },
  { name: 'uploadDocumentFileEndpoint', content: TEST_PDF },
  { name: 'uploadBoardFileEndpoint', content: TEST_PDF },
  {
    name: 'importApartmentsEndpoint',
    content: 'apartmentNumber;streetAddress;moveInDate\n2;Storgatan 1;2020-01-01',
  },
  {
    name: 'importApartmentsEndpoint',
    content: await writeXlsxFile([['apartmentNumber'], [3]]).toBuffer(),
  },
  {
    name: 'importOpeningBalancesEndpoint',
    content: 'apartmentNumber;balance;dueDate\n1;4200;2027-04-01',
  },
  {
    name: 'importBankFileEndpoint',
    content: 'Bokföringsdag;Text;Belopp\n2027-01-29;Avgift;4200,00',
  },
  {
    name: 'importSpacesEndpoint',
    content: 'Plats;Typ;Hyra;Lägenhet;Från\n14;Garage;650;1;2020-01-01',
  },
  { name: 'importSpaceQueueEndpoint', content: 'Lägenhet;Typ;Ködatum\n1;Förråd;2020-01-01' },
  { name: 'importFeesEndpoint', content: 'apartmentNumber;monthlyFee;startMonth\n1;4200;2027-04' },
  {
    name: 'importMeterReadingsEndpoint',
    content: 'apartmentNumber;kind;month;value\n1;water;2026-12;4,5',
  },
  { name: 'importCatalogueEndpoint', content: TEST_CATALOGUE },
  {
    name: 'importBankFileEndpoint',
    content: createBankFile([
      {
        transactions: [
          {
            amountOre: 100,
            references: '18',
            message: 'Fee',
            payerName: 'Alva',
            bankReference: 'A1',
          },
        ],
      },
    ]),
  },
];
const uploadEndpoints = Object.fromEntries(
  contractEndpoints.flatMap(({ name, endpoint }) =>
    'maxUploadBytes' in endpoint ? [[name, endpoint]] : [],
  ),
);

/** Returns `OK`, or the status and the error code. */
function uploadFile(endpointName: string, content: Buffer | string) {
  const input = { mode: 'save', name: 'File.pdf' };
  return association.admin.apiClient.uploadFile(uploadEndpoints[endpointName], input, content).then(
    () => 'OK',
    ({ status, code }) => `${status} ${code}`,
  );
}

/** Replaces one CSV cell, XML text or run of bytes with a malformed text. */
function createCorruptFileArbitrary(content: Buffer | string) {
  const text = Buffer.from(content).toString('latin1');
  const valuePattern = text.startsWith('<?xml') ? /(?<=>)[^<\s]+/g : /[^;\n\0]+/g;
  return fc
    .tuple(fc.constantFrom(...text.matchAll(valuePattern)), fc.constantFrom(...MALFORMED_TEXTS))
    .map(
      ([{ 0: value, index }, replacement]) =>
        text.slice(0, index) + replacement + text.slice(index + value.length),
    );
}

test('every upload endpoint has a valid file', () => {
  expect(new Set(validFiles.map(({ name }) => name))).toEqual(
    new Set(Object.keys(uploadEndpoints)),
  );
});

test.each(validFiles)('$name accepts the valid file', async ({ name, content }) => {
  expect(await uploadFile(name, content)).toBe('OK');
});

test.each(validFiles)('$name never fails on a corrupt file', async ({ name, content }) => {
  await fc.assert(
    fc.asyncProperty(createCorruptFileArbitrary(content), async (text) => {
      expect(await uploadFile(name, Buffer.from(text, 'latin1'))).toMatch(/^(OK|4\d\d [A-Z_]+)$/);
    }),
    { seed: 1, numRuns: 140 },
  );
});

test.each(Object.entries(uploadEndpoints))(
  '%s refuses an oversized file',
  async (name, { maxUploadBytes }) => {
    expect(await uploadFile(name, Buffer.alloc(maxUploadBytes + 1))).toBe('413 FILE_TOO_LARGE');
  },
);

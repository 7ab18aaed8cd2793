import { importApartmentsEndpoint, listApartmentsEndpoint } from '@brf/contract/core/households';
import type { ImportMode } from '@brf/contract/core/spreadsheets';
import { expect, test } from 'vitest';
import { runCli, writeTemporaryFile } from '../../../../test/clients/run-cli.ts';
import { createTestAssociation, type TestAssociation } from '../../../../test/factories/members.ts';
import { importTestRegister } from '../../../../test/factories/registers.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const HEADER = 'Lägenhetsnummer;Adress;Lantmäterinummer;Inflyttningsdatum';
const ENGLISH_HEADER = 'Apartment number;Street address;National number;Move-in date';

function importRows(association: TestAssociation, rows: string[], mode?: ImportMode) {
  return importTestRegister(association, [HEADER, ...rows], mode);
}

async function listApartments({ admin }: TestAssociation) {
  return (await admin.apiClient.callEndpoint(listApartmentsEndpoint, {})).items;
}

test.each([HEADER, ENGLISH_HEADER])('stores each column of %s', async (header) => {
  const association = await createTestAssociation();
  const content = `${header}\n0901;Lindvägen 2;0902;2019-03-01`;

  await association.admin.apiClient.uploadFile(importApartmentsEndpoint, { mode: 'save' }, content);

  expect(await listApartments(association)).toMatchObject([
    {
      apartmentNumber: '0901',
      streetAddress: 'Lindvägen 2',
      nationalApartmentNumber: '0902',
      moveInDate: '2019-03-01',
    },
  ]);
});

test('a household without a move-in date starts today', async () => {
  const association = await createTestAssociation();

  await importRows(association, ['1']);

  expect(await listApartments(association)).toMatchObject([{ moveInDate: '2027-02-01' }]);
});

test('a preview saves nothing', async () => {
  const association = await createTestAssociation();

  const result = await importRows(association, ['1', '2'], 'preview');

  expect(result.createdCount).toBe(2);
  expect(await listApartments(association)).toEqual([]);
});

test.each([
  { variant: 'the same row', row: '0901;Lindvägen 2;0902;2019-03-01' },
  { variant: 'dropped leading zeros', row: '901;Lindvägen 2;902;2019-03-01' },
  { variant: 'empty cells', row: '0901;;;' },
])('a second import with $variant changes nothing', async ({ row }) => {
  const association = await createTestAssociation();
  await importRows(association, ['0901;Lindvägen 2;0902;2019-03-01']);

  expect(await importRows(association, [row])).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

test('an import can swap two national numbers', async () => {
  const association = await createTestAssociation();
  await importRows(association, ['1;Lindvägen 2;1101', '2;Lindvägen 2;1102']);

  await importRows(association, ['1;Lindvägen 2;1102', '2;Lindvägen 2;1101']);

  expect(await listApartments(association)).toMatchObject([
    { nationalApartmentNumber: '1102' },
    { nationalApartmentNumber: '1101' },
  ]);
});

test.each([
  { row: ';Lindvägen 4', code: 'CELL_REQUIRED' },
  { row: '2;;11A', code: 'CELL_NOT_ACCEPTED' },
  { row: '2'.repeat(21), code: 'CELL_TOO_LONG' },
  { row: '#REF!', code: 'CELL_INVALID' },
  { row: '2;;;2019-02-30', code: 'CELL_DATE_INVALID' },
  { row: '2;;;01/02/2019', code: 'CELL_DATE_AMBIGUOUS' },
  { row: '1;Lindvägen 4', code: 'ROW_CONFLICT' },
  { row: '2;Lindvägen 2;1101', code: 'ROW_NATIONAL_NUMBER_TAKEN' },
])('the row $row gives $code with its row number and saves nothing', async ({ row, code }) => {
  const association = await createTestAssociation();

  const response = importRows(association, ['1;Lindvägen 2;1101', row]);

  await expect(response).rejects.toMatchObject({ code, details: { rowNumber: 3 } });
  expect(await listApartments(association)).toEqual([]);
});

test('refuses a file over 5 MB', async () => {
  const association = await createTestAssociation();

  await expect(importRows(association, ['1'.repeat(5 * 1024 * 1024)])).rejects.toMatchObject({
    code: 'FILE_TOO_LARGE',
    details: { maxMegabytes: 5 },
  });
});

test('a repeated row is reported as ignored', async () => {
  const result = await importRows(await createTestAssociation(), ['1', '1']);

  expect(result).toMatchObject({ changeCount: 1, ignoredRows: [{ rowNumber: 3, text: '1' }] });
});

test('the CLI takes a column assignment and prints what it ignored', async () => {
  const { id } = await createTestAssociation();
  const filePath = writeTemporaryFile(
    'register.csv',
    'Objekt;Tillträde;Balkong\n7;2020-05-01;54\nAntal: 1',
  );

  const result = await runCli([
    'import-apartments',
    `--association=${id}`,
    '--column=apartmentNumber=Objekt',
    '--dry-run',
    filePath,
  ]);

  expect(result).toMatchObject({
    changes: [{ apartmentNumber: '7', moveInDate: '2020-05-01' }],
    ignoredColumns: ['Balkong'],
    ignoredRows: [{ rowNumber: 3, text: 'Antal: 1' }],
  });
});

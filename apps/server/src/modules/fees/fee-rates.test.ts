import type { ImportMode } from '@brf/contract/core/spreadsheets';
import {
  adjustFeesEndpoint,
  getApartmentFeesEndpoint,
  importFeesEndpoint,
} from '@brf/contract/modules/fees';
import { expect, test } from 'vitest';
import {
  createTestFeeInvoice,
  createTestFeePayer,
  setTestFee,
} from '../../../test/factories/fees.ts';
import type { TestResident } from '../../../test/factories/members.ts';
import { listTestAuditEvents } from '../../../test/factories/moderation.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function listRates({ association, apartment }: TestResident) {
  const { rates } = await association.admin.apiClient.callEndpoint(getApartmentFeesEndpoint, {
    apartmentId: apartment.id,
  });
  return rates;
}

function importFees({ association }: TestResident, rows: string, mode: ImportMode = 'save') {
  const content = `Lägenhetsnummer;Månadsavgift;Startmånad\n${rows}`;
  return association.admin.apiClient.uploadFile(importFeesEndpoint, { mode }, content);
}

function raiseFees({ association }: TestResident, mode: ImportMode) {
  return association.admin.apiClient.callEndpoint(adjustFeesEndpoint, {
    mode,
    percent: 3.25,
    startMonth: '2027-04',
  });
}

test('refuses a fee between 0 and 3 kr', async () => {
  const response = setTestFee(await createTestFeePayer(), { amountOre: 299 });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('refuses a change for a month that is invoiced', async () => {
  const { resident } = await createTestFeeInvoice();

  const response = setTestFee(resident, { amountOre: 430_000, startMonth: '2027-03' });

  await expect(response).rejects.toMatchObject({ code: 'FEE_MONTH_INVOICED' });
});

test('a percentage preview rounds to whole kronor and saves nothing', async () => {
  const { resident } = await createTestFeeInvoice();

  const preview = await raiseFees(resident, 'preview');

  expect(preview).toMatchObject({
    differenceOre: 13_700,
    changes: [{ previousOre: 420_000, amountOre: 433_700 }],
  });
  expect(await listRates(resident)).toHaveLength(1);
});

test('a repeated percentage change applies once', async () => {
  const { resident } = await createTestFeeInvoice();

  await raiseFees(resident, 'save');
  await raiseFees(resident, 'save');

  expect((await listRates(resident))[0]).toEqual({ startMonth: '2027-04', amountOre: 433_700 });
});

test.each([
  { row: '901;4 200,50;2027-05', expectedRate: { amountOre: 420_050, startMonth: '2027-05' } },
  { row: '0901;4200 kr;', expectedRate: { amountOre: 420_000, startMonth: '2027-03' } },
])('imports the row $row', async ({ row, expectedRate }) => {
  const resident = await createTestFeePayer({ apartmentNumber: '0901' });

  await importFees(resident, row);

  expect(await listRates(resident)).toEqual([expectedRate]);
});

test('imports a file with English headers', async () => {
  const resident = await createTestFeePayer({ apartmentNumber: '0901' });
  const { apiClient } = resident.association.admin;
  const content = 'Apartment number;Monthly fee;Start month\n0901;4200;2027-05';

  await apiClient.uploadFile(importFeesEndpoint, { mode: 'save' }, content);

  expect(await listRates(resident)).toEqual([{ amountOre: 420_000, startMonth: '2027-05' }]);
});

test('an import preview saves nothing', async () => {
  const resident = await createTestFeePayer({ apartmentNumber: '0901' });

  const preview = await importFees(resident, '0901;4200;', 'preview');

  expect(preview.changedCount).toBe(1);
  expect(await listRates(resident)).toEqual([]);
});

test.each([
  { badRow: '999;4200;', code: 'FEE_APARTMENT_UNKNOWN' },
  { badRow: '0901;4300;', code: 'ROW_CONFLICT' },
  { badRow: '0902;2;', code: 'CELL_PRICE_INVALID' },
  { badRow: '0902;4.200;', code: 'CELL_NUMBER_AMBIGUOUS' },
])('an import with $code names the row and saves nothing', async ({ badRow, code }) => {
  const resident = await createTestFeePayer({ apartmentNumber: '0901' });

  const response = importFees(resident, `0901;4200;\n${badRow}`);

  await expect(response).rejects.toMatchObject({ code, details: { rowNumber: 3 } });
  expect(await listRates(resident)).toEqual([]);
});

test('the audit log names the start month of a change in words', async () => {
  const resident = await createTestFeePayer();
  await setTestFee(resident, { startMonth: '2027-03' });

  await raiseFees(resident, 'save');

  const [adjustment, update] = await listTestAuditEvents(resident.association.admin);
  expect(adjustment?.subject).toBe('3,25 %, April 2027');
  expect(update?.subject).toMatch(/, March 2027$/);
});

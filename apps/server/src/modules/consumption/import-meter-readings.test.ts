import { getConsumptionEndpoint, getLeaderboardEndpoint } from '@brf/contract/modules/consumption';
import { expect, test } from 'vitest';
import { runCli, writeTemporaryFile } from '../../../test/clients/run-cli.ts';
import {
  createMonthRows,
  createTestMeteredResident,
  importTestReadings,
} from '../../../test/factories/consumption.ts';
import { createTestResident, type TestResident } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const januaryRows = createMonthRows('2027-01', [1, 2, 3, 4, 5]);

async function getJanuary({ apiClient }: TestResident) {
  return (await apiClient.callEndpoint(getConsumptionEndpoint, {})).water.at(-1);
}

function runImportCommand({ association }: TestResident, ...options: string[]) {
  const filePath = writeTemporaryFile('readings.csv', '1;vatten;mars 2024;4,5');
  return runCli(['import-meter-readings', '--association', association.id, ...options, filePath]);
}

test('a preview gives the totals and saves nothing', async () => {
  const resident = await createTestMeteredResident();

  const preview = await importTestReadings(resident, januaryRows, 'preview');

  expect(preview).toMatchObject({
    createdCount: 5,
    totals: [{ kind: 'water', value: 15, apartmentCount: 5 }],
  });
  expect(await getJanuary(resident)).toMatchObject({ value: null });
});

test('a preview lists the apartments whose move-in date hides a month', async () => {
  const resident = await createTestMeteredResident('2027-01-02');

  expect(await importTestReadings(resident, januaryRows, 'preview')).toMatchObject({
    apartmentsWithHiddenMonths: ['1'],
  });
});

test('saving a file with only unknown apartments is refused', async () => {
  const resident = await createTestMeteredResident();

  await expect(importTestReadings(resident, ['Tvättstuga;water;2027-01;40'])).rejects.toMatchObject(
    { code: 'SPREADSHEET_APARTMENTS_UNKNOWN' },
  );
});

test('the preview of a file with only unknown apartments lists them', async () => {
  const resident = await createTestMeteredResident();

  expect(
    await importTestReadings(resident, ['Tvättstuga;water;2027-01;40'], 'preview'),
  ).toMatchObject({
    createdCount: 0,
    skippedApartments: ['Tvättstuga'],
  });
});

test('one bad row saves nothing', async () => {
  const resident = await createTestMeteredResident();

  const response = importTestReadings(resident, createMonthRows('2027-01', [1, -2]));

  await expect(response).rejects.toMatchObject({
    code: 'CELL_READING_NEGATIVE',
    details: { rowNumber: 2 },
  });
  expect(await getJanuary(resident)).toMatchObject({ value: null });
});

test('importing the same file again changes nothing', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, januaryRows);

  expect(await importTestReadings(resident, januaryRows)).toMatchObject({
    createdCount: 0,
    replacedCount: 0,
    unchangedCount: 5,
  });
});

test('a corrected file replaces the reading and recomputes the median and the points', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, januaryRows);

  await importTestReadings(resident, createMonthRows('2027-01', [9]));

  const { rows } = await resident.apiClient.callEndpoint(getLeaderboardEndpoint, {});
  expect(await getJanuary(resident)).toMatchObject({ value: 9, median: 4 });
  expect(rows.find(({ isOwn }) => isOwn)).toMatchObject({ points: 0 });
});

test('an empty value removes the stored reading', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, januaryRows);

  const result = await importTestReadings(resident, createMonthRows('2027-01', ['']));

  expect(result.removedCount).toBe(1);
  expect(await getJanuary(resident)).toMatchObject({ value: null });
});

test('the command prints the readings of a dry run', async () => {
  const { readings } = await runImportCommand(await createTestMeteredResident(), '--dry-run');

  expect(readings).toEqual([{ apartmentNumber: '1', kind: 'water', month: '2024-03', value: 4.5 }]);
});

test('the command saves the readings', async () => {
  const resident = await createTestMeteredResident();

  await runImportCommand(resident);

  expect(await resident.apiClient.callEndpoint(getLeaderboardEndpoint, {})).toMatchObject({
    year: 2024,
    hasReadings: true,
  });
});

test('the command refuses to save while the module is disabled', async () => {
  await expect(runImportCommand(await createTestResident())).rejects.toMatchObject({
    stderr: expect.stringContaining('The module is disabled'),
  });
});

import { setMeterReadingEndpoint } from '@brf/contract/modules/consumption';
import { expect, test } from 'vitest';
import {
  createHistoryRows,
  createTestMeteredResident,
  importTestReadings,
} from '../../../test/factories/consumption.ts';
import { listTestLetters } from '../../../test/factories/delivery.ts';
import type { TestResident } from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const valuesWithLeak = [4, 4, 4, 4, 4, 4, 20];

async function listAlerts(resident: TestResident) {
  return (await listTestNotifications(resident)).filter(
    ({ title }) => title === 'Possible water leak',
  );
}

test.each([
  { use: 'more than twice the median', values: [4, 4, 4, 4, 4, 40, 8.001], alertCount: 1 },
  { use: 'exactly twice the median', values: [3, 3, 3, 5, 5, 5, 8], alertCount: 0 },
  { use: 'exactly 3 m³ above the median', values: [2.1, 2.1, 2.1, 5.1], alertCount: 1 },
  { use: 'less than 3 m³ above the median', values: [1, 1, 1, 3.999], alertCount: 0 },
  {
    use: 'high only against months before the last 6',
    values: [1, 1, 1, 1, 1, 9, 9, 9, 9, 12],
    alertCount: 0,
  },
  { use: 'high against only 2 readings', values: [4, 4, 20], alertCount: 0 },
])('water use that is $use gives $alertCount alerts', async ({ values, alertCount }) => {
  const resident = await createTestMeteredResident();

  await importTestReadings(resident, createHistoryRows('2027-01', values));

  expect(await listAlerts(resident)).toHaveLength(alertCount);
});

test('a reading that the board enters in the app creates an alert', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, createHistoryRows('2026-12', [4, 4, 4]));

  await resident.association.admin.apiClient.callEndpoint(setMeterReadingEndpoint, {
    apartmentId: resident.apartment.id,
    month: '2027-01',
    kind: 'water',
    value: 20,
  });

  expect(await listAlerts(resident)).toHaveLength(1);
});

test('a household without the app gets the alert as a letter', async () => {
  const resident = await createTestMeteredResident();

  await importTestReadings(resident, [
    '2;water;2026-10;4',
    '2;water;2026-11;4',
    '2;water;2026-12;4',
    '2;water;2027-01;20',
  ]);

  expect(await listTestLetters(resident.association)).toMatchObject([
    { apartmentNumber: '2', heading: 'Möjlig vattenläcka' },
  ]);
});

test('a corrected reading does not alert again', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, createHistoryRows('2027-01', valuesWithLeak));

  await importTestReadings(resident, createHistoryRows('2027-01', [21]));

  expect(await listAlerts(resident)).toHaveLength(1);
});

test('a leak in a month past the age limit sends no alert', async () => {
  const resident = await createTestMeteredResident();

  await importTestReadings(resident, createHistoryRows('2026-11', valuesWithLeak));

  expect(await listAlerts(resident)).toEqual([]);
});

test('importing months before a stored one sends no alert', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, createHistoryRows('2027-01', [20]));

  await importTestReadings(resident, createHistoryRows('2026-10', [4, 4, 4]));

  expect(await listAlerts(resident)).toEqual([]);
});

test("a new household is not compared with the previous one's use", async () => {
  const resident = await createTestMeteredResident('2027-01-01');

  await importTestReadings(resident, createHistoryRows('2027-01', valuesWithLeak));

  expect(await listAlerts(resident)).toEqual([]);
});

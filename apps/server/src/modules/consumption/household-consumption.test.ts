import {
  getConsumptionEndpoint,
  listPointsEntriesEndpoint,
  updateTariffsEndpoint,
} from '@brf/contract/modules/consumption';
import { expect, test } from 'vitest';
import {
  createHistoryRows,
  createMonthRows,
  createTestMeteredResident,
  importTestReadings,
} from '../../../test/factories/consumption.ts';
import type { TestResident } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function listWaterMonths({ apiClient }: TestResident) {
  return (await apiClient.callEndpoint(getConsumptionEndpoint, {})).water;
}

test('lists the last 12 months', async () => {
  const months = await listWaterMonths(await createTestMeteredResident());

  expect(months).toHaveLength(12);
  expect([months.at(0)?.month, months.at(-1)?.month]).toEqual(['2026-02', '2027-01']);
});

test('a missing month has no value, and 0 is a value', async () => {
  const resident = await createTestMeteredResident();

  await importTestReadings(resident, createMonthRows('2027-01', [0]));

  expect((await listWaterMonths(resident)).slice(-2)).toMatchObject([
    { value: null },
    { value: 0 },
  ]);
});

test('a month has its value, the median and the same month last year', async () => {
  const resident = await createTestMeteredResident();

  await importTestReadings(resident, [
    ...createMonthRows('2027-01', [5.8, 6, 7.3, 8, 90]),
    ...createMonthRows('2026-01', [6.1]),
  ]);

  expect((await listWaterMonths(resident)).at(-1)).toMatchObject({
    value: 5.8,
    median: 7.3,
    previousYearValue: 6.1,
    estimatedCostOre: null,
  });
});

test('the median of fewer than 5 reporting apartments is withheld', async () => {
  const resident = await createTestMeteredResident();

  await importTestReadings(resident, createMonthRows('2027-01', [1, 2, 3, 4, '']));

  expect((await listWaterMonths(resident)).at(-1)).toMatchObject({
    median: null,
    isMedianWithheld: true,
  });
});

test('a tariff gives an estimated cost', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, createMonthRows('2027-01', [5.8]));

  await resident.association.admin.apiClient.callEndpoint(updateTariffsEndpoint, {
    version: 0,
    waterPriceOre: 4850,
    electricityPriceOre: null,
  });

  expect((await listWaterMonths(resident)).at(-1)).toMatchObject({ estimatedCostOre: 28_130 });
});

test.each([
  ['2026-12-01', [null, 2, 3]],
  ['2026-12-02', [null, null, 3]],
  ['2026-12-31', [null, null, 3]],
])(
  'a household that moved in on %s sees %j for November to January',
  async (moveInDate, expectedValues) => {
    const resident = await createTestMeteredResident(moveInDate);

    await importTestReadings(resident, createHistoryRows('2027-01', [1, 2, 3]));

    expect((await listWaterMonths(resident)).slice(-3).map(({ value }) => value)).toEqual(
      expectedValues,
    );
  },
);

test("the previous household's reading is not shown as last year's", async () => {
  const resident = await createTestMeteredResident('2026-06-01');

  await importTestReadings(resident, ['1;water;2026-01;9', '1;water;2027-01;3']);

  expect((await listWaterMonths(resident)).at(-1)).toMatchObject({
    value: 3,
    previousYearValue: null,
  });
});

test.each([
  { value: 2.999, points: 10, reason: 'below_median' },
  { value: 0, points: 10, reason: 'below_median' },
  { value: 3, points: 0, reason: 'not_below_median' },
  { value: '', points: 0, reason: 'no_data' },
] as const)(
  'the value "$value" against a median of 3 gives $points points',
  async ({ value, points, reason }) => {
    const resident = await createTestMeteredResident();

    await importTestReadings(resident, createMonthRows('2027-01', [value, 1, 3, 3, 5]));

    const entries = await resident.apiClient.callEndpoint(listPointsEntriesEndpoint, {
      year: 2027,
    });
    expect(entries).toContainEqual({ month: '2027-01', kind: 'water', points, reason });
  },
);

import { importApartmentsEndpoint } from '@brf/contract/core/households';
import {
  getLeaderboardEndpoint,
  setLeaderboardNameEndpoint,
} from '@brf/contract/modules/consumption';
import { expect, test } from 'vitest';
import {
  createMonthRows,
  createTestMeteredResident,
  importTestReadings,
} from '../../../test/factories/consumption.ts';
import {
  createTestHouseholdMember,
  createTestResident,
  type TestResident,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function getLeaderboard({ apiClient }: TestResident, year?: number) {
  return apiClient.callEndpoint(getLeaderboardEndpoint, { year });
}

async function getOwnRow(resident: TestResident, year?: number) {
  return (await getLeaderboard(resident, year)).rows.find(({ isOwn }) => isOwn);
}

async function listNames(resident: TestResident) {
  return (await getLeaderboard(resident)).rows.flatMap(({ name }) => name ?? []);
}

function setNameShown({ apiClient }: TestResident, isShown: boolean) {
  return apiClient.callEndpoint(setLeaderboardNameEndpoint, { isShown });
}

test('points are summed per kind, and ties share a rank', async () => {
  const resident = await createTestMeteredResident();

  await importTestReadings(resident, [
    ...createMonthRows('2027-01', [1, 2, 3, 4, 5]),
    ...createMonthRows('2027-01', [1, 3, 2, 4, 5], 'electricity'),
  ]);

  const { rows } = await getLeaderboard(resident);
  expect(rows.map(({ points }) => points)).toEqual([20, 10, 10, 0, 0]);
  expect(rows.map(({ rank }) => rank)).toEqual([1, 2, 2, 4, 4]);
});

test('each calendar year has its own points', async () => {
  const resident = await createTestMeteredResident();

  await importTestReadings(
    resident,
    ['2026-01', '2026-12', '2027-01'].flatMap((month) => createMonthRows(month, [1, 2, 3, 4, 5])),
  );

  expect(await getLeaderboard(resident)).toMatchObject({ selectableYears: [2027, 2026] });
  expect(await getOwnRow(resident, 2026)).toMatchObject({ points: 20 });
});

test('a household gets no points for months before it moved in', async () => {
  const resident = await createTestMeteredResident('2027-01-02');

  await importTestReadings(resident, createMonthRows('2027-01', [1, 2, 3, 4, 5]));

  expect(await getOwnRow(resident)).toMatchObject({ points: 0 });
});

test('the own row is listed even below the top 50', async () => {
  const resident = await createTestMeteredResident();
  const numbers = Array.from({ length: 120 }, (_value, index) => index + 1);
  const register = [
    'apartmentNumber;moveInDate',
    ...numbers.map((number) => `${number};2020-01-01`),
  ];
  await resident.association.admin.apiClient.uploadFile(
    importApartmentsEndpoint,
    { mode: 'save' },
    register.join('\n'),
  );

  await importTestReadings(resident, createMonthRows('2027-01', numbers.toReversed()));

  expect((await getLeaderboard(resident)).rows.slice(50)).toMatchObject([
    { rank: 61, isOwn: true },
  ]);
});

test('tied anonymous rows are identical and carry no id', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, createMonthRows('2027-01', [5, 4, 3, 2, 1]));

  const response = await resident.apiClient.sendRequest(getLeaderboardEndpoint, {});

  const anonymousRow = { rank: 1, points: 10, name: null, isOwn: false };
  expect(JSON.parse(await response.text()).rows.slice(0, 2)).toEqual([anonymousRow, anonymousRow]);
});

test('a household has one row, with the names that its members show', async () => {
  const resident = await createTestMeteredResident();
  const neighbour = await createTestResident(resident.association);
  await createTestHouseholdMember(resident, 'Maja Sjöberg');

  await setNameShown(resident, true);
  await setNameShown(await createTestHouseholdMember(resident, 'Erik Sjöberg'), true);

  expect(await listNames(neighbour)).toEqual(['Alva Sjöberg, Erik Sjöberg']);
});

test('a name can be hidden again', async () => {
  const resident = await createTestMeteredResident();
  await setNameShown(resident, true);

  await setNameShown(resident, false);

  expect(await listNames(await createTestResident(resident.association))).toEqual([]);
});

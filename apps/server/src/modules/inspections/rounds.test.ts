import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import { listTestLetters } from '../../../test/factories/delivery.ts';
import { createTestCaretaker } from '../../../test/factories/faults.ts';
import {
  answerTestVisit,
  createTestRemark,
  createTestRound,
  createTestVisit,
  finishTestRound,
  getTestVisit,
  listOwnTestVisits,
  listTestVisits,
  moveTestRound,
  updateTestRound,
  VISIT_PERIOD,
} from '../../../test/factories/inspections.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
} from '../../../test/factories/members.ts';
import { sellTestApartment } from '../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { inspectionsPersonalDataRules } from './personal-data.ts';

const { dependencies } = await setUpTestServer();

test('refuses a window in the past', async () => {
  await expect(createTestVisit({ ...VISIT_PERIOD, date: '2027-01-31' })).rejects.toMatchObject({
    code: 'INSPECTION_DATE_PASSED',
  });
});

test('removing an entrance withdraws its visits and waiting letters', async () => {
  const association = await createTestAssociation({ modules: ['inspections'] });
  await createTestResident(association, { streetAddress: 'Lindvägen 12A' });
  await createTestApartment(association, { streetAddress: 'Lindvägen 12B' });
  const round = await createTestRound(association);

  await updateTestRound(round, { windows: round.input.windows.slice(0, 1) });

  expect(await listTestVisits(round)).toMatchObject([{ streetAddress: 'Lindvägen 12A' }]);
  expect(await listTestLetters(association)).toMatchObject([
    { heading: 'Inställt: Ventilation inspection' },
  ]);
});

test('moving a window keeps the result of an inspected apartment', async () => {
  const resident = await createTestResident(
    await createTestAssociation({ modules: ['inspections'] }),
  );
  const { round } = await createTestRemark(resident);

  await moveTestRound(round, VISIT_PERIOD);

  expect(await listOwnTestVisits(resident)).toMatchObject([
    { result: 'remark', resultOn: '2027-02-01', canAnswer: false },
  ]);
});

test('refuses to finish a round with visits on a later day', async () => {
  const { round } = await createTestVisit();

  await expect(finishTestRound(round)).rejects.toMatchObject({ code: 'INSPECTION_VISITS_REMAIN' });
});

test('finishing sends each result once', async () => {
  const resident = await createTestResident(
    await createTestAssociation({ modules: ['inspections'] }),
  );
  const { round } = await createTestRemark(resident);

  await finishTestRound(round);
  await finishTestRound(round, false);
  await finishTestRound(round);

  const notifications = await listTestNotifications(resident);
  expect(
    notifications.filter(({ body }) => body.includes('The kitchen vent is blocked')),
  ).toHaveLength(1);
});

test("a buyer does not see the seller's result", async () => {
  const seller = await createTestResident(
    await createTestAssociation({ modules: ['inspections'] }),
  );
  await createTestRemark(seller);

  const buyer = await sellTestApartment(seller);

  expect(await listOwnTestVisits(buyer)).toEqual([]);
});

test('a round whose last day has passed is a waiting task', async () => {
  const { round } = await createTestVisit();
  await setServerTime('2027-02-09T08:00:00Z');

  const { waitingTasks } = await round.admin.apiClient.callEndpoint(listBoardTasksEndpoint, {});

  expect(waitingTasks).toMatchObject([{ title: 'Finish the round: Ventilation inspection' }]);
});

test('a caretaker has the open rounds on Home', async () => {
  const { association, round } = await createTestVisit();
  const caretaker = await createTestCaretaker(association);

  const { tasks } = await caretaker.apiClient.callEndpoint(getHomeEndpoint, {});

  expect(tasks).toContainEqual(
    expect.objectContaining({ path: `admin/inspections/${round.roundId}` }),
  );
});

test('a missed apartment goes into one revisit', async () => {
  const { association, resident, round } = await createTestVisit();
  await answerTestVisit(resident, 'unavailable');
  const createRevisit = () => createTestRound(association, { previousRoundId: round.roundId });

  expect(await countResults([createRevisit(), createRevisit()])).toEqual({
    OK: 1,
    INSPECTION_NO_APARTMENTS: 1,
  });
});

test.each([
  { time: '2028-02-08T08:00:00Z', answer: 'at_home' },
  { time: '2028-02-09T08:00:00Z', answer: null },
])('retention leaves the answer $answer at $time', async ({ time, answer }) => {
  const { resident, round } = await createTestVisit();
  await answerTestVisit(resident, 'at_home');

  await inspectionsPersonalDataRules.deleteExpiredRows?.(dependencies.database, new Date(time));

  expect(await getTestVisit(round, resident)).toMatchObject({ answer });
});

import { downloadRoundReportEndpoint } from '@brf/contract/modules/inspections';
import { expect, test } from 'vitest';
import { runJobs, setServerTime } from '../clients/control-client.ts';
import { createTestHousehold, listTestLetters } from '../factories/delivery.ts';
import {
  answerTestVisit,
  createTestRound,
  fetchInspectorPage,
  finishTestRound,
  getInspectorUrl,
  getTestRound,
  getTestVisit,
  listTestVisits,
  recordTestAnswer,
  submitInspectorAction,
  submitInspectorRemark,
  VISIT_PERIOD,
  VISIT_TIME,
} from '../factories/inspections.ts';
import {
  addTestDoor,
  createTestDoor,
  listGatewayCommands,
  sendTestCommand,
  unlockWithGuestCode,
} from '../factories/locks.ts';
import {
  createTestAssociation,
  createTestResident,
  createTestResidentOfficer,
  setTestModuleEnabled,
  type TestResident,
} from '../factories/members.ts';
import { scheduleTestMoveOut } from '../factories/move-out.ts';
import { readPdfPages } from '../read-pdf.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';

const { dependencies } = await setUpTestServer();

const ENTRY_TEXTS = {
  home: 'Ring. Someone is at home.',
  key: 'You may use the service key.',
  phone: 'The resident unlocks from their phone.',
  unavailable: 'The time does not work. Do not enter.',
  none: 'No answer. Ring, and do not use a key.',
};

/** Returns each apartment's number and how to enter it, in the page's order. */
async function readInspectorList(url: string) {
  const { html } = await fetchInspectorPage(url);
  return [...html.matchAll(/<h2>Apartment (\d+)<\/h2>.*?<strong>(.*?)<\/strong>/gs)].map(
    ([, number, entry]) => [number, entry],
  );
}

test('a round of 28 apartments ends with the expected list', { timeout: 120_000 }, async () => {
  const association = await createTestAssociation({ modules: ['inspections', 'locks'] });
  // Seven floors with four apartments each, in walking order.
  const numbers = [16, 15, 14, 13, 12, 11, 10].flatMap((floor) =>
    [1, 2, 3, 4].map((door) => `${floor}0${door}`),
  );
  const getFields = (number: string) => ({
    apartmentNumber: number,
    nationalApartmentNumber: number,
    streetAddress: 'Lindvägen 12B',
  });
  const paperHousehold = await createTestHousehold(
    association,
    [{ prefersPaper: true }],
    getFields('1004'),
  );
  const residents = await Promise.all(
    numbers.slice(0, -1).map((number) => createTestResident(association, getFields(number))),
  );
  const [phoneUser, unavailable, withdrawer, seller, keyGiver, silent, ...others] = residents;
  await addTestDoor(phoneUser);

  const round = await createTestRound(association);
  const url = await getInspectorUrl(round);
  expect(await listTestLetters(association)).toMatchObject([{ apartmentNumber: '1004' }]);
  await Promise.all([
    answerTestVisit(phoneUser, 'phone_unlock'),
    answerTestVisit(unavailable, 'unavailable'),
    ...[withdrawer, seller, keyGiver].map((resident) => answerTestVisit(resident, 'service_key')),
    ...others.map((resident) => answerTestVisit(resident, 'at_home')),
    recordTestAnswer(round, paperHousehold, 'service_key'),
  ]);
  await scheduleTestMoveOut(seller, '2027-02-05');
  await setServerTime(VISIT_TIME);
  await answerTestVisit(withdrawer, 'unavailable');

  expect(await readInspectorList(url)).toEqual([
    ['1601', ENTRY_TEXTS.phone],
    ['1602', ENTRY_TEXTS.unavailable],
    ['1603', ENTRY_TEXTS.unavailable],
    ['1604', ENTRY_TEXTS.none],
    ['1501', ENTRY_TEXTS.key],
    ['1502', ENTRY_TEXTS.none],
    ...numbers.slice(6, -1).map((number) => [number, ENTRY_TEXTS.home]),
    ['1004', ENTRY_TEXTS.key],
  ]);

  const visitIds = new Map(
    (await listTestVisits(round)).map(({ apartmentNumber, id }) => [apartmentNumber, id]),
  );
  const getVisitId = ({ apartment }: Pick<TestResident, 'apartment'>) =>
    String(visitIds.get(apartment.apartmentNumber));
  await submitInspectorRemark(url, getVisitId(keyGiver));
  for (const household of [phoneUser, paperHousehold, ...others]) {
    await submitInspectorAction(url, getVisitId(household), 'done');
  }
  for (const household of [seller, silent]) {
    await submitInspectorAction(url, getVisitId(household), 'no_access');
  }
  await finishTestRound(round);
  const revisit = await createTestRound(
    association,
    { previousRoundId: round.roundId },
    { ...VISIT_PERIOD, date: '2027-02-22' },
  );

  expect(await getTestRound(round)).toMatchObject({
    visitCount: 28,
    inspectedCount: 24,
    remarkCount: 1,
  });
  expect(await listTestVisits(revisit)).toMatchObject(
    ['1602', '1603', '1604', '1502'].map((apartmentNumber) => ({ apartmentNumber, answer: null })),
  );
  const report = await round.admin.apiClient.downloadFile(downloadRoundReportEndpoint, {
    roundId: round.roundId,
  });
  expect((await readPdfPages(report.content)).join()).toContain(
    '1501 Use the service key Remark The kitchen vent is blocked',
  );
});

test.each(['admin', 'treasurer', 'board_member'] as const)(
  "the %s cannot open a door with the inspector's link",
  async (role) => {
    const door = await createTestDoor();
    const { association } = door.resident;
    await setTestModuleEnabled(association.admin, 'inspections', true);
    const officer = await createTestResidentOfficer(association, role);
    const round = await createTestRound(association, { inspectorEmail: officer.email });
    await answerTestVisit(door.resident, 'phone_unlock');
    await setServerTime(VISIT_TIME);
    const url = await getInspectorUrl(round);
    const { id: visitId } = await getTestVisit(round, door.resident);

    for (const action of ['arrive', 'unlock', 'no_access', 'done']) {
      await submitInspectorAction(url, visitId, action);
    }
    await unlockWithGuestCode(String(url.split('/').at(-1)));
    await expect(sendTestCommand({ ...door, resident: officer }, 'unlock')).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
    await runJobs();

    expect(await getTestVisit(round, door.resident)).toMatchObject({ result: 'done' });
    expect(await listGatewayCommands(door)).toEqual([]);
    expect(await dependencies.database.selectFrom('guestAccesses').select('id').execute()).toEqual(
      [],
    );
  },
);

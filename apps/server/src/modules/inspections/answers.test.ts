import {
  answerOwnVisitEndpoint,
  cancelRoundEndpoint,
  recordAnswerEndpoint,
} from '@brf/contract/modules/inspections';
import { getAgendaEndpoint } from '@brf/contract/workflows/calendar';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { leaveHouseholdEndpoint, undoMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import { describe, expect, test } from 'vitest';
import { runJobs, runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { listTestLetters, printTestLetters } from '../../../test/factories/delivery.ts';
import {
  answerTestVisit,
  createTestRound,
  createTestVisit,
  getInspectorUrl,
  getTestRound,
  getTestVisit,
  listOwnTestVisits,
  moveTestRound,
  recordTestAnswer,
  submitInspectorAction,
  updateTestRound,
  VISIT_PERIOD,
  VISIT_TIME,
} from '../../../test/factories/inspections.ts';
import { addTestDoor } from '../../../test/factories/locks.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestHouseholdMember,
  createTestResident,
  setTestModuleEnabled,
  type TestResident,
} from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { createTestSublet, createTestSubtenant } from '../../../test/factories/sublets.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { askHouseholdsJob, remindHouseholdsJob } from './jobs.ts';

await setUpTestServer();

async function listTitles(member: TestResident) {
  const notifications = await listTestNotifications(member);
  return notifications
    .filter(({ category }) => category === 'inspections')
    .map(({ title }) => title);
}

async function runRoundJob(job: { name: string }) {
  await runScheduledJob(job);
  await runJobs();
}

const QUESTION_TITLE = 'Ventilation inspection: how do we get in?';

describe('an apartment that is added to the register', () => {
  test('joins the round, and its household is asked', async () => {
    const { association } = await createTestVisit();
    const neighbour = await createTestResident(association);

    await runRoundJob(askHouseholdsJob);

    expect(await listTitles(neighbour)).toEqual([QUESTION_TITLE]);
  });

  test('does not join a revisit', async () => {
    const { association, resident, round } = await createTestVisit();
    await answerTestVisit(resident, 'unavailable');
    const revisit = await createTestRound(association, { previousRoundId: round.roundId });
    await createTestResident(association);

    await runRoundJob(askHouseholdsJob);

    expect(await getTestRound(revisit)).toMatchObject({ visitCount: 1 });
  });
});

describe('the letter to a subtenant who moves in on 4 February', () => {
  test.each([
    { time: '2027-02-03T08:00:00Z', letterCount: 0 },
    { time: '2027-02-04T08:00:00Z', letterCount: 1 },
  ])('has count $letterCount in the print queue at $time', async ({ time, letterCount }) => {
    const association = await createTestAssociation({ modules: ['inspections'] });
    await createTestSublet(await createTestResident(association), { startsOn: '2027-02-04' });
    const round = await createTestRound(association);

    await setServerTime(time);

    expect(await listTestLetters(association)).toHaveLength(letterCount);
    expect(await getTestRound(round)).toMatchObject({ waitingLetterCount: letterCount });
  });
});

describe('asking', () => {
  test('a household with the app gets a notification', async () => {
    const { resident } = await createTestVisit();

    expect(await listTitles(resident)).toEqual([QUESTION_TITLE]);
  });

  test('the question is a Home task', async () => {
    const { resident } = await createTestVisit();

    const { tasks } = await resident.apiClient.callEndpoint(getHomeEndpoint, {});

    expect(tasks).toMatchObject([{ kind: 'inspection', actionLabel: 'Answer' }]);
  });

  test('the visit is in the calendar', async () => {
    const { resident } = await createTestVisit();

    const agenda = await resident.apiClient.callEndpoint(getAgendaEndpoint, {});

    expect(agenda).toMatchObject([{ kind: 'inspection', startsAt: '2027-02-08T07:00:00.000Z' }]);
  });

  test('a waiting letter has the answer form and the corrected instructions', async () => {
    const association = await createTestAssociation({ modules: ['inspections'] });
    await createTestApartment(association);
    const round = await createTestRound(association);

    await updateTestRound(round, { instructions: 'Flytta soffan.' });

    const [page] = await readPdfPages(await printTestLetters(association));
    expect(page).toMatch(/8 februari 2027, 08:00–12:00.*Flytta soffan.*Använd servicenyckeln/s);
  });

  test('reminds a household that has not answered, once', async () => {
    const { resident } = await createTestVisit();

    for (const time of ['2027-02-05T09:00:00Z', '2027-02-06T09:00:00Z', '2027-02-07T09:00:00Z']) {
      await setServerTime(time);
      await runRoundJob(remindHouseholdsJob);
    }

    expect(await listTitles(resident)).toEqual([
      'Reminder: Ventilation inspection',
      QUESTION_TITLE,
    ]);
  });

  test('does not remind a household that has answered', async () => {
    const { resident } = await createTestVisit();
    await answerTestVisit(resident, 'at_home');
    await setServerTime('2027-02-06T09:00:00Z');

    await runRoundJob(remindHouseholdsJob);

    expect(await listTitles(resident)).toEqual([QUESTION_TITLE]);
  });
});

describe('answering in the app', () => {
  test('refuses phone_unlock without a usable lock', async () => {
    const { resident } = await createTestVisit();

    await expect(answerTestVisit(resident, 'phone_unlock')).rejects.toMatchObject({
      code: 'INSPECTION_LOCK_UNAVAILABLE',
    });
  });

  test('phone_unlock stops counting when the locks module is disabled', async () => {
    const { association, resident, round } = await createTestVisit();
    await addTestDoor(resident);
    await answerTestVisit(resident, 'phone_unlock');

    await setTestModuleEnabled(association.admin, 'locks', false);

    expect(await getTestVisit(round, resident)).toMatchObject({ answer: null });
  });

  test('refuses an answer to a period that has changed', async () => {
    const { resident, round, visitId } = await createTestVisit();
    await moveTestRound(round, { date: '2027-02-09' });

    await expect(
      resident.apiClient.callEndpoint(answerOwnVisitEndpoint, {
        visitId,
        ...VISIT_PERIOD,
        answer: 'service_key',
        note: '',
      }),
    ).rejects.toMatchObject({ code: 'INSPECTION_VISIT_CHANGED' });
  });

  test('refuses an answer after the visit', async () => {
    const { resident, round, visitId } = await createTestVisit();
    await setServerTime(VISIT_TIME);
    await submitInspectorAction(await getInspectorUrl(round), visitId, 'done');

    await expect(answerTestVisit(resident, 'at_home')).rejects.toMatchObject({
      code: 'INSPECTION_VISIT_CLOSED',
    });
  });
});

describe('recording an answer', () => {
  test('notifies the household', async () => {
    const { resident, round } = await createTestVisit();

    await recordTestAnswer(round, resident, 'service_key');

    const [notification] = await listTestNotifications(resident);
    expect(notification.body).toContain('Use the service key');
  });

  test('refuses service_key after an answer in the app, also through another recorded answer', async () => {
    const { resident, round } = await createTestVisit();
    await answerTestVisit(resident, 'unavailable');
    await recordTestAnswer(round, resident, null);

    await expect(recordTestAnswer(round, resident, 'service_key')).rejects.toMatchObject({
      code: 'INSPECTION_ANSWERED_IN_APP',
    });
  });

  test('refuses service_key after a changed window has cleared an answer in the app', async () => {
    const { resident, round } = await createTestVisit();
    await answerTestVisit(resident, 'unavailable');
    await moveTestRound(round, { endTime: '12:01' });

    await expect(recordTestAnswer(round, resident, 'service_key')).rejects.toMatchObject({
      code: 'INSPECTION_ANSWERED_IN_APP',
    });
  });

  test('refuses phone_unlock', async () => {
    const { resident, round, visitId } = await createTestVisit();
    await addTestDoor(resident);
    const input = {
      ...VISIT_PERIOD,
      visitId,
      householdId: resident.householdId,
      answer: 'phone_unlock',
      note: '',
    };

    const response = await round.admin.apiClient.sendRequest(recordAnswerEndpoint, input);

    expect(await response.json()).toMatchObject({ code: 'INVALID_INPUT' });
  });

  test("refuses the seller's answer for the buyer", async () => {
    const { resident, round, visitId } = await createTestVisit();
    await scheduleTestMoveOut(resident, '2027-02-05');
    const input = { ...VISIT_PERIOD, visitId, householdId: String(resident.householdId), note: '' };

    await expect(
      round.admin.apiClient.callEndpoint(recordAnswerEndpoint, { ...input, answer: 'service_key' }),
    ).rejects.toMatchObject({
      code: 'INSPECTION_VISIT_CHANGED',
    });
  });
});

describe('a consent', () => {
  async function createConsent() {
    const fixture = await createTestVisit();
    await answerTestVisit(fixture.resident, 'service_key', 'Mind the cat');
    return fixture;
  }

  test('ends without a job when a move-out before the visit is scheduled', async () => {
    const { resident, round } = await createConsent();

    await scheduleTestMoveOut(resident, '2027-02-08');

    expect(await getTestVisit(round, resident)).toMatchObject({ answer: null, note: '' });
    expect(await listOwnTestVisits(resident)).toEqual([]);
  });

  test('stays when the move-out is after the visit', async () => {
    const { resident, round } = await createConsent();

    await scheduleTestMoveOut(resident, '2027-02-09');

    expect(await getTestVisit(round, resident)).toMatchObject({ answer: 'service_key' });
  });

  test('of a buyer ends when the move-out is undone, and the seller is asked again', async () => {
    const { resident, round } = await createConsent();
    await scheduleTestMoveOut(resident, '2027-02-05');
    await runRoundJob(askHouseholdsJob);
    await recordTestAnswer(round, resident, 'service_key');

    await round.admin.apiClient.callEndpoint(undoMoveOutEndpoint, {
      apartmentId: resident.apartment.id,
    });

    expect(await getTestVisit(round, resident)).toMatchObject({
      answer: null,
      householdId: resident.householdId,
    });
    await runRoundJob(askHouseholdsJob);
    expect(await listTitles(resident)).toEqual([
      QUESTION_TITLE,
      'Cancelled: Ventilation inspection',
      QUESTION_TITLE,
    ]);
  });

  test('ends when the whole apartment is sublet, and the subtenant is asked', async () => {
    const { resident, round } = await createConsent();

    const subtenant = await createTestSubtenant(resident);

    expect(await getTestVisit(round, resident)).toMatchObject({
      answer: null,
      householdId: subtenant.householdId,
    });
    await runRoundJob(askHouseholdsJob);
    expect(await listTitles(subtenant)).toEqual([QUESTION_TITLE]);
  });

  test.each([{ isWholeApartment: false }, { endsOn: '2027-02-08' }])(
    'stays with a sublet that has %o',
    async (fields) => {
      const { resident, round } = await createConsent();

      await createTestSublet(resident, fields);

      expect(await getTestVisit(round, resident)).toMatchObject({ answer: 'service_key' });
    },
  );

  test('ends with the membership of the person who gave it, and the others are asked again', async () => {
    const { resident, round } = await createConsent();
    const partner = await createTestHouseholdMember(resident);

    await resident.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

    expect(await getTestVisit(round, resident)).toMatchObject({ answer: null });
    await runRoundJob(askHouseholdsJob);
    expect(await listTitles(partner)).toEqual([QUESTION_TITLE]);
  });

  test.each([
    { period: { date: '2027-02-09' }, answer: null },
    { period: { endTime: '13:00' }, answer: null },
    { period: { endTime: '11:00' }, answer: 'service_key' },
  ])(
    'becomes $answer when the window changes to $period, and the household is notified',
    async ({ period, answer }) => {
      const { resident, round } = await createConsent();

      await moveTestRound(round, period);

      expect(await getTestVisit(round, resident)).toMatchObject({ answer });
      expect(await listTitles(resident)).toEqual([
        'New time: Ventilation inspection',
        QUESTION_TITLE,
      ]);
    },
  );

  test('ends when the round is cancelled, and the household is notified', async () => {
    const { resident, round } = await createConsent();

    await round.admin.apiClient.callEndpoint(cancelRoundEndpoint, { roundId: round.roundId });

    expect(await getTestVisit(round, resident)).toMatchObject({ answer: null });
    expect(await listTitles(resident)).toEqual([
      'Cancelled: Ventilation inspection',
      QUESTION_TITLE,
    ]);
  });
});

import { uploadPhotoEndpoint } from '@brf/contract/core/files';
import { cancelRoundEndpoint } from '@brf/contract/modules/inspections';
import { describe, expect, test } from 'vitest';
import { runJobs, setServerTime } from '../../../../test/clients/control-client.ts';
import { REFUSED_EMAIL } from '../../../../test/factories/delivery.ts';
import { TEST_PDF } from '../../../../test/factories/files.ts';
import {
  answerTestVisit,
  createTestRound,
  createTestVisit,
  fetchInspectorPage,
  finishTestRound,
  getInspectorUrl,
  getTestRound,
  getTestVisit,
  listOwnTestVisits,
  submitInspectorAction,
  submitInspectorRemark,
  updateTestRound,
  VISIT_PERIOD,
} from '../../../../test/factories/inspections.ts';
import { addTestDoor } from '../../../../test/factories/locks.ts';
import {
  createTestEmail,
  setTestModuleEnabled,
  type TestResident,
} from '../../../../test/factories/members.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  registerTestPushToken,
} from '../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createVisitToday() {
  const fixture = await createTestVisit({ ...VISIT_PERIOD, date: '2027-02-01' });
  return { ...fixture, url: await getInspectorUrl(fixture.round) };
}

type Fixture = Awaited<ReturnType<typeof createVisitToday>>;

describe('the link', () => {
  test.each<[string, (fixture: Fixture) => Promise<unknown>]>([
    [
      'the address changes',
      ({ round }) => updateTestRound(round, { inspectorEmail: createTestEmail() }),
    ],
    [
      'the round is finished and reopened',
      async ({ round }) => {
        await finishTestRound(round);
        await finishTestRound(round, false);
      },
    ],
    [
      'the round is cancelled',
      ({ round: { admin, roundId } }) =>
        admin.apiClient.callEndpoint(cancelRoundEndpoint, { roundId }),
    ],
    [
      'the module is disabled and enabled',
      async ({ round }) => {
        await setTestModuleEnabled(round.admin, 'inspections', false);
        await setTestModuleEnabled(round.admin, 'inspections', true);
      },
    ],
  ])('ends when %s', async (_title, endLink) => {
    const fixture = await createVisitToday();

    await endLink(fixture);

    expect(await fetchInspectorPage(fixture.url)).toMatchObject({ status: 404 });
  });

  test('is sent to a new address', async () => {
    const { round } = await createVisitToday();
    const inspectorEmail = createTestEmail();

    await updateTestRound(round, { inspectorEmail });

    expect(await fetchInspectorPage(await getInspectorUrl(round, inspectorEmail))).toMatchObject({
      status: 200,
    });
    expect(await getTestRound(round)).toMatchObject({ linkStatus: 'sent' });
  });

  test('has the status refused if the mail server refuses the address', async () => {
    const { round } = await createVisitToday();

    await updateTestRound(round, { inspectorEmail: REFUSED_EMAIL });
    await runJobs();

    expect(await getTestRound(round)).toMatchObject({ linkStatus: 'refused' });
  });

  test("does not reach another round's visit", async () => {
    const { association, resident, url } = await createVisitToday();
    const otherVisit = await getTestVisit(await createTestRound(association), resident);

    expect(await submitInspectorAction(url, otherVisit.id, 'done')).toMatchObject({ status: 404 });
  });
});

describe('the list', () => {
  test('escapes the note', async () => {
    const { resident, url } = await createVisitToday();
    await answerTestVisit(resident, 'service_key', '<b>Cat</b>');

    expect((await fetchInspectorPage(url)).html).toContain('&lt;b&gt;Cat');
  });

  test('does not name the resident who answered', async () => {
    const { resident, url } = await createVisitToday();
    await answerTestVisit(resident, 'service_key');

    const { html } = await fetchInspectorPage(url);

    expect(html).toContain('You may use the service key.');
    expect(html).not.toContain(resident.name);
  });

  test("shows no consent after the visit's day", async () => {
    const { resident, url } = await createVisitToday();
    await answerTestVisit(resident, 'service_key');
    await setServerTime('2027-02-02T08:00:00Z');

    expect((await fetchInspectorPage(url)).html).toContain('The day has passed. Do not use a key.');
  });
});

describe('a result', () => {
  test("is refused before the visit's day", async () => {
    const { round, visitId } = await createTestVisit();

    expect(
      await submitInspectorAction(await getInspectorUrl(round), visitId, 'done'),
    ).toMatchObject({ status: 409 });
  });

  test.each([
    { action: 'done', result: 'done' },
    { action: 'clear', result: null },
  ])(
    'changes from a remark to $result, without the text and the photo',
    async ({ action, result }) => {
      const { resident, url, visitId } = await createVisitToday();
      await submitInspectorRemark(url, visitId);

      await submitInspectorAction(url, visitId, action);

      expect(await listOwnTestVisits(resident)).toMatchObject([
        { result, remark: '', photo: null },
      ]);
    },
  );

  test('keeps its photo when the remark is corrected', async () => {
    const { resident, url, visitId } = await createVisitToday();
    await submitInspectorRemark(url, visitId);

    await submitInspectorRemark(url, visitId, {
      remark: 'Bathroom vent',
      photo: null,
      keepsPhoto: true,
    });

    expect(await listOwnTestVisits(resident)).toMatchObject([
      { remark: 'Bathroom vent', photo: { width: 4 } },
    ]);
  });

  test('with an invalid photo is refused, and the form keeps its text', async () => {
    const { url, visitId } = await createVisitToday();

    const { status, html } = await submitInspectorRemark(url, visitId, { photo: TEST_PDF });

    expect(status).toBe(415);
    expect(html).toContain('The kitchen vent is blocked</textarea>');
  });

  test('with a photo above the size limit is refused', async () => {
    const { url, visitId } = await createVisitToday();
    const photo = Buffer.alloc(uploadPhotoEndpoint.maxUploadBytes + 1);

    expect(await submitInspectorRemark(url, visitId, { photo })).toMatchObject({ status: 413 });
  });
});

describe('At the door', () => {
  async function choosePhoneUnlock(resident: TestResident) {
    await addTestDoor(resident);
    await answerTestVisit(resident, 'phone_unlock');
  }

  test('sends a push that opens the Door screen', async () => {
    const { resident, url, visitId } = await createVisitToday();
    await choosePhoneUnlock(resident);
    await runJobs();
    const pushToken = await registerTestPushToken(resident);

    await submitInspectorAction(url, visitId, 'arrive');

    expect(await deliverTestPushes(pushToken)).toMatchObject([
      { title: 'The inspector is at your door' },
    ]);
    expect((await listTestNotifications(resident))[0]).toMatchObject({
      category: 'locks',
      path: 'door',
    });
  });

  test('is refused for another answer', async () => {
    const { resident, url, visitId } = await createVisitToday();
    await choosePhoneUnlock(resident);
    await answerTestVisit(resident, 'at_home');

    expect(await submitInspectorAction(url, visitId, 'arrive')).toMatchObject({ status: 409 });
  });

  test("is refused before the visit's day", async () => {
    const { resident, round, visitId } = await createTestVisit();
    await choosePhoneUnlock(resident);

    expect(
      await submitInspectorAction(await getInspectorUrl(round), visitId, 'arrive'),
    ).toMatchObject({ status: 409 });
  });

  test('is limited to three times an hour', async () => {
    const { resident, url, visitId } = await createVisitToday();
    await choosePhoneUnlock(resident);

    const pages = await Promise.all(
      [1, 2, 3, 4].map(() => submitInspectorAction(url, visitId, 'arrive')),
    );

    expect(pages.map(({ status }) => status).toSorted((first, second) => first - second)).toEqual([
      200, 200, 200, 429,
    ]);
  });
});

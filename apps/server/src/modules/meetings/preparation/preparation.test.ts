import type { RegisterEntryFields } from '@brf/contract/core/registers';
import {
  answerMeetingEndpoint,
  downloadMeetingFileEndpoint,
  downloadProxyFormEndpoint,
  getMeetingEndpoint,
  moveAgendaItemEndpoint,
  updateAgendaItemEndpoint,
} from '@brf/contract/modules/meetings';
import { sendMeetingNoticeEndpoint } from '@brf/contract/modules/meetings/notices';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { getAgendaEndpoint } from '@brf/contract/workflows/calendar';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { expect, test } from 'vitest';
import { TEST_PDF } from '../../../../test/factories/files.ts';
import {
  addTestMeetingDocument,
  createTestMeeting,
  createTestMeetingOwner,
  MOTION_FIELDS,
  saveTestMeetingSettings,
  submitTestMotion,
} from '../../../../test/factories/meetings.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { createTestSubtenant } from '../../../../test/factories/sublets.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createOwnerAndMeeting(fields: Partial<RegisterEntryFields> = {}) {
  const owner = await createTestMeetingOwner(fields);
  const { association } = owner;
  return {
    owner,
    association,
    board: association.admin.apiClient,
    meeting: await createTestMeeting(association),
  };
}

test("lists a meeting's deadlines as board tasks", async () => {
  const { board } = await createOwnerAndMeeting();

  const text = JSON.stringify(await board.callEndpoint(listBoardTasksEndpoint, {}));

  expect(text).toContain('Last day for motions');
  expect(text).toContain('Send the meeting notice, 25 January 2027 at the earliest');
  expect(text).toContain('Add the annual report');
  expect(text).toContain('Upload the signed minutes');
  expect(text).toContain('Send the annual report to Bolagsverket');
});

test('shows the meeting on Home', async () => {
  const { owner } = await createOwnerAndMeeting();

  expect((await owner.apiClient.callEndpoint(getHomeEndpoint, {})).tasks).toMatchObject([
    { kind: 'meeting', dueOn: '2027-03-08' },
  ]);
});

test('shows the meeting in the calendar', async () => {
  const { owner } = await createOwnerAndMeeting();

  expect(await owner.apiClient.callEndpoint(getAgendaEndpoint, {})).toMatchObject([
    { kind: 'meeting', startsAt: '2027-03-08T17:30:00.000Z' },
  ]);
});

test('hides the meeting from a subtenant', async () => {
  const { owner, meeting } = await createOwnerAndMeeting();
  const subtenant = await createTestSubtenant(owner);

  await expect(subtenant.apiClient.callEndpoint(getMeetingEndpoint, meeting)).rejects.toMatchObject(
    { code: 'NOT_FOUND' },
  );
});

test('puts a motion before the closing item', async () => {
  const { owner, board, meeting } = await createOwnerAndMeeting();

  await submitTestMotion(owner, meeting);

  const { items } = await board.callEndpoint(getMeetingEndpoint, meeting);
  expect(items.slice(-2)).toMatchObject([
    { title: 'Bicycle racks', proposerName: 'Alva Sjöberg' },
    { title: 'Stämman avslutas' },
  ]);
});

test('moves an item to an index', async () => {
  const { owner, board, meeting } = await createOwnerAndMeeting();
  const motion = await submitTestMotion(owner, meeting);

  await board.callEndpoint(moveAgendaItemEndpoint, { ...motion, index: 2 });

  expect((await board.callEndpoint(getMeetingEndpoint, meeting)).items[2].id).toBe(motion.itemId);
});

test('shows an owner only their own motions before the notice', async () => {
  const { owner, meeting } = await createOwnerAndMeeting();
  await submitTestMotion(owner, meeting);

  expect((await owner.apiClient.callEndpoint(getMeetingEndpoint, meeting)).items).toMatchObject([
    { isOwn: true },
  ]);
});

test('masks a proposer with a protected identity', async () => {
  const { owner, meeting } = await createOwnerAndMeeting({ isProtected: true });
  await submitTestMotion(owner, meeting);

  expect((await owner.apiClient.callEndpoint(getMeetingEndpoint, meeting)).items).toMatchObject([
    { proposerName: 'Skyddad identitet' },
  ]);
});

test('refuses a motion from a co-resident', async () => {
  const { owner, meeting } = await createOwnerAndMeeting({ relation: 'co_resident' });

  await expect(submitTestMotion(owner, meeting)).rejects.toMatchObject({
    code: 'NOT_REGISTERED_OWNER',
  });
});

test("refuses a motion after the bylaws' deadline", async () => {
  const { owner, association, meeting } = await createOwnerAndMeeting();
  await saveTestMeetingSettings(association, { motionDeadlineDays: 31 });

  await expect(submitTestMotion(owner, meeting)).rejects.toMatchObject({
    code: 'MOTION_DEADLINE_PASSED',
  });
});

test("notifies the proposer of the board's reply", async () => {
  const { owner, board, meeting } = await createOwnerAndMeeting();
  const motion = await submitTestMotion(owner, meeting);

  await board.callEndpoint(updateAgendaItemEndpoint, {
    ...motion,
    ...MOTION_FIELDS,
    proposerName: owner.name,
    reply: 'We agree.',
    version: 1,
  });

  expect(await listTestNotifications(owner)).toMatchObject([
    { title: 'The board has replied to your motion' },
  ]);
});

test("refuses the board's change of an owner's motion", async () => {
  const { owner, board, meeting } = await createOwnerAndMeeting();
  const motion = await submitTestMotion(owner, meeting);

  await expect(
    board.callEndpoint(updateAgendaItemEndpoint, {
      ...motion,
      ...MOTION_FIELDS,
      title: 'Other',
      proposerName: owner.name,
      reply: '',
      version: 1,
    }),
  ).rejects.toMatchObject({ code: 'MOTION_TEXT_FIXED' });
});

test('lets an owner read a document that is added after the notice', async () => {
  const { owner, association, board, meeting } = await createOwnerAndMeeting();
  await board.callEndpoint(sendMeetingNoticeEndpoint, meeting);

  const file = await addTestMeetingDocument(association, meeting);

  expect((await owner.apiClient.downloadFile(downloadMeetingFileEndpoint, file)).content).toEqual(
    TEST_PDF,
  );
});

test('counts the owners who will come', async () => {
  const { owner, board, meeting } = await createOwnerAndMeeting();
  await board.callEndpoint(sendMeetingNoticeEndpoint, meeting);

  await owner.apiClient.callEndpoint(answerMeetingEndpoint, { ...meeting, isComing: true });

  expect(await board.callEndpoint(getMeetingEndpoint, meeting)).toMatchObject({ comingCount: 1 });
});

test('prefills the proxy form', async () => {
  const { owner, meeting } = await createOwnerAndMeeting();

  const { content } = await owner.apiClient.downloadFile(downloadProxyFormEndpoint, meeting);

  expect(await readPdfPages(content)).toEqual([
    expect.stringMatching(/8 March 2027.*Alva Sjöberg.*A proxy must be/s),
  ]);
});

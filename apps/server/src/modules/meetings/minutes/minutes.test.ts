import { deleteRegisterEntryEndpoint } from '@brf/contract/core/registers';
import {
  downloadDraftMinutesEndpoint,
  fileMinutesEndpoint,
  finishMeetingEndpoint,
  getMeetingEndpoint,
  recordMeetingDecisionEndpoint,
} from '@brf/contract/modules/meetings';
import {
  getVotingListEndpoint,
  setAttendanceEndpoint,
} from '@brf/contract/modules/meetings/attendance';
import { expect, test } from 'vitest';
import { uploadTestDocument } from '../../../../test/factories/files.ts';
import {
  checkInTestOwner,
  createTestMeetingOwner,
  createTestNotifiedMeeting,
  DECISION_FIELDS,
  getTestFirstItem,
  setMeetingDay,
  type TestMeeting,
} from '../../../../test/factories/meetings.ts';
import type { TestAssociation } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createAttendedMeeting() {
  const owner = await createTestMeetingOwner();
  const { association, entryId } = owner;
  const meeting = await createTestNotifiedMeeting(association);
  await setMeetingDay();
  await checkInTestOwner(association, meeting, entryId);
  const decision = {
    ...(await getTestFirstItem(association, meeting)),
    ...DECISION_FIELDS,
    isCounted: true,
    yesCount: 1,
  };
  return { owner, meeting, decision, board: association.admin.apiClient };
}

async function fileTestMinutes({ admin }: TestAssociation, meeting: TestMeeting) {
  const { id: fileId } = await uploadTestDocument(admin);
  await admin.apiClient.callEndpoint(finishMeetingEndpoint, meeting);
  await admin.apiClient.callEndpoint(fileMinutesEndpoint, { ...meeting, fileId });
  return fileId;
}

test('refuses more votes than are present', async () => {
  const { board, decision } = await createAttendedMeeting();

  await expect(
    board.callEndpoint(recordMeetingDecisionEndpoint, { ...decision, abstentionCount: 1 }),
  ).rejects.toMatchObject({ code: 'VOTES_EXCEED_PRESENT' });
});

test('accepts a corrected decision after a voter has left', async () => {
  const { owner, meeting, board, decision } = await createAttendedMeeting();
  await board.callEndpoint(recordMeetingDecisionEndpoint, decision);
  await board.callEndpoint(setAttendanceEndpoint, {
    ...meeting,
    entryId: owner.entryId,
    isProxy: false,
    status: 'left',
  });

  await board.callEndpoint(recordMeetingDecisionEndpoint, {
    ...decision,
    text: 'Corrected.',
    version: 2,
  });

  expect((await board.callEndpoint(getMeetingEndpoint, meeting)).items[0].decision).toMatchObject({
    text: 'Corrected.',
    presentCount: 1,
  });
});

test('generates the minutes from the agenda, the decisions and the voting list', async () => {
  const { meeting, board, decision } = await createAttendedMeeting();
  await board.callEndpoint(recordMeetingDecisionEndpoint, decision);

  const pages = await readPdfPages(
    (await board.downloadFile(downloadDraftMinutesEndpoint, meeting)).content,
  );

  expect(pages.join(' ')).toMatch(
    /§ 1 Stämman öppnas.*Approved\..*Yes 1, no 0.*Votes present: 1 of 1.*Alva Sjöberg/s,
  );
});

test("keeps a finished meeting's voting list when the register changes", async () => {
  const { owner, meeting, board } = await createAttendedMeeting();
  const votingList = await board.callEndpoint(getVotingListEndpoint, meeting);
  await board.callEndpoint(finishMeetingEndpoint, meeting);

  await board.callEndpoint(deleteRegisterEntryEndpoint, { entryId: owner.entryId });

  expect(await board.callEndpoint(getVotingListEndpoint, meeting)).toEqual(votingList);
});

test('notifies the owners of the signed minutes', async () => {
  const { owner, meeting } = await createAttendedMeeting();

  await fileTestMinutes(owner.association, meeting);

  expect((await listTestNotifications(owner))[0].title).toBe(
    'The minutes of the general meeting are ready',
  );
});

test('replaces the signed minutes in the binder', async () => {
  const { owner, meeting } = await createAttendedMeeting();
  await fileTestMinutes(owner.association, meeting);

  const fileId = await fileTestMinutes(owner.association, meeting);

  expect((await owner.apiClient.callEndpoint(getMeetingEndpoint, meeting)).minutes?.id).toBe(
    fileId,
  );
});

test('refuses a decision after the minutes are signed', async () => {
  const { owner, meeting, board, decision } = await createAttendedMeeting();
  await fileTestMinutes(owner.association, meeting);

  await expect(board.callEndpoint(recordMeetingDecisionEndpoint, decision)).rejects.toMatchObject({
    code: 'MEETING_STATUS_CONFLICT',
  });
});

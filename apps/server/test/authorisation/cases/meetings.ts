import { randomUUID } from 'node:crypto';
import * as meetings from '@brf/contract/modules/meetings';
import * as attendance from '@brf/contract/modules/meetings/attendance';
import * as notices from '@brf/contract/modules/meetings/notices';
import { uploadTestDocument } from '../../factories/files.ts';
import {
  addTestMeetingDocument,
  addTestSecondApartment,
  createTestMeeting,
  DECISION_FIELDS,
  getTestFirstItem,
  MEETING_FIELDS,
  MOTION_FIELDS,
  PROXY_FIELDS,
  setMeetingDay,
  submitTestMotion,
} from '../../factories/meetings.ts';
import type { TestResident } from '../../factories/members.ts';
import { registerTestOwner } from '../../factories/registers.ts';
import { defineCase } from '../authorisation-case.ts';

async function createPlannedMeeting(owner: TestResident) {
  const { entryId } = await registerTestOwner(owner);
  return { ...(await createTestMeeting(owner.association)), entryId };
}

async function createMeetingInput(owner: TestResident) {
  const { meetingId } = await createTestMeeting(owner.association);
  return { ...MEETING_FIELDS, id: meetingId, meetingId, version: 1 };
}

async function createNewItemInput(owner: TestResident) {
  const meeting = await createPlannedMeeting(owner);
  return { ...meeting, ...MOTION_FIELDS, id: randomUUID(), proposerName: '', reply: '' };
}

async function createItemInput(owner: TestResident) {
  const input = await createNewItemInput(owner);
  const { id: fileId } = await uploadTestDocument(owner);
  return { ...input, ...(await getTestFirstItem(owner.association, input)), fileId, index: 1 };
}

async function createFileInput({ association }: TestResident) {
  return addTestMeetingDocument(association, await createTestMeeting(association));
}

async function createNotifiedInput(owner: TestResident) {
  const meeting = await createPlannedMeeting(owner);
  await owner.apiClient.callEndpoint(notices.sendMeetingNoticeEndpoint, meeting);
  return { ...meeting, ...PROXY_FIELDS, isComing: true };
}

/** The meeting is today, and the owner's vote is flagged. */
async function createStartedInput(owner: TestResident) {
  const input = await createNotifiedInput(owner);
  await addTestSecondApartment(owner.association, input.entryId, [{ name: 'Erik Sjöberg' }]);
  await setMeetingDay();
  const item = await getTestFirstItem(owner.association, input);
  return {
    ...input,
    ...item,
    ...DECISION_FIELDS,
    isProxy: false,
    status: 'present' as const,
    isEntitled: true,
  };
}

async function createFinishedInput(owner: TestResident) {
  const { meetingId } = await createStartedInput(owner);
  await owner.apiClient.callEndpoint(meetings.finishMeetingEndpoint, { meetingId });
  return { meetingId, fileId: (await uploadTestDocument(owner)).id, isAnnualReportFiled: true };
}

const board = { access: 'manage_registers', module: 'meetings' } as const;
const owners = { access: 'owner_household', module: 'meetings' } as const;
const readers = { access: 'resident_or_auditor', module: 'meetings' } as const;

export const cases = [
  defineCase(meetings.getMeetingSettingsEndpoint, board),
  defineCase(meetings.updateMeetingSettingsEndpoint, board),
  defineCase(meetings.listMeetingsEndpoint, readers),
  defineCase(meetings.getMeetingEndpoint, { ...readers, createInput: createMeetingInput }),
  defineCase(meetings.createMeetingEndpoint, { ...board, createInput: createMeetingInput }),
  defineCase(meetings.updateMeetingEndpoint, { ...board, createInput: createMeetingInput }),
  defineCase(meetings.cancelMeetingEndpoint, { ...board, createInput: createMeetingInput }),
  defineCase(meetings.submitMotionEndpoint, { ...owners, createInput: createNewItemInput }),
  defineCase(meetings.createAgendaItemEndpoint, { ...board, createInput: createNewItemInput }),
  defineCase(meetings.updateAgendaItemEndpoint, { ...board, createInput: createItemInput }),
  defineCase(meetings.moveAgendaItemEndpoint, { ...board, createInput: createItemInput }),
  defineCase(meetings.deleteAgendaItemEndpoint, {
    access: 'resident',
    module: 'meetings',
    isPrivate: true,
    createInput: async (owner) => submitTestMotion(owner, await createPlannedMeeting(owner)),
  }),
  defineCase(meetings.addMeetingDocumentEndpoint, { ...board, createInput: createItemInput }),
  defineCase(meetings.deleteMeetingDocumentEndpoint, { ...board, createInput: createFileInput }),
  // The meeting is planned, so its documents are not published.
  defineCase(meetings.downloadMeetingFileEndpoint, {
    ...readers,
    isPrivate: true,
    createInput: createFileInput,
  }),
  defineCase(meetings.answerMeetingEndpoint, { ...owners, createInput: createNotifiedInput }),
  defineCase(meetings.downloadProxyFormEndpoint, { ...owners, createInput: createNotifiedInput }),
  defineCase(notices.getMeetingNoticesEndpoint, { ...board, createInput: createPlannedMeeting }),
  defineCase(notices.sendMeetingNoticeEndpoint, { ...board, createInput: createPlannedMeeting }),
  defineCase(notices.withdrawMeetingNoticeEndpoint, { ...board, createInput: createNotifiedInput }),
  defineCase(attendance.getVotingListEndpoint, { ...board, createInput: createPlannedMeeting }),
  defineCase(attendance.downloadVotingListEndpoint, {
    ...board,
    createInput: createPlannedMeeting,
  }),
  defineCase(attendance.recordProxyEndpoint, { ...board, createInput: createNotifiedInput }),
  defineCase(attendance.deleteProxyEndpoint, { ...board, createInput: createNotifiedInput }),
  defineCase(attendance.setAttendanceEndpoint, { ...board, createInput: createStartedInput }),
  defineCase(attendance.setVoteRulingEndpoint, { ...board, createInput: createStartedInput }),
  defineCase(meetings.recordMeetingDecisionEndpoint, { ...board, createInput: createStartedInput }),
  defineCase(meetings.finishMeetingEndpoint, { ...board, createInput: createStartedInput }),
  defineCase(meetings.downloadDraftMinutesEndpoint, {
    ...board,
    createInput: createPlannedMeeting,
  }),
  defineCase(meetings.fileMinutesEndpoint, { ...board, createInput: createFinishedInput }),
  defineCase(meetings.setAnnualReportFiledEndpoint, { ...board, createInput: createFinishedInput }),
];

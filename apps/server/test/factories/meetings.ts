import { randomUUID } from 'node:crypto';
import { mergePersonsEndpoint, type RegisterEntryFields } from '@brf/contract/core/registers';
import {
  addMeetingDocumentEndpoint,
  createMeetingEndpoint,
  getMeetingEndpoint,
  getMeetingSettingsEndpoint,
  meetingSettingsSchema,
  submitMotionEndpoint,
  updateMeetingSettingsEndpoint,
  type MeetingFields,
  type MeetingSettings,
} from '@brf/contract/modules/meetings';
import { setAttendanceEndpoint } from '@brf/contract/modules/meetings/attendance';
import { sendMeetingNoticeEndpoint } from '@brf/contract/modules/meetings/notices';
import { setServerTime } from '../clients/control-client.ts';
import { createTestHousehold } from './delivery.ts';
import { uploadTestDocument } from './files.ts';
import {
  createTestAssociation,
  createTestResident,
  type TestAssociation,
  type TestResident,
} from './members.ts';
import { registerTestOwner } from './registers.ts';

/** Five weeks after the tests' start time, so the notice window is open. */
export const MEETING_FIELDS: MeetingFields = {
  kind: 'ordinary',
  date: '2027-03-08',
  startTime: '18:30',
  location: 'Gårdshuset',
  changesBylaws: false,
};
export const MOTION_FIELDS = { title: 'Bicycle racks', description: 'Build racks in the yard.' };
export const DECISION_FIELDS = {
  text: 'Approved.',
  isCounted: false,
  majority: 'simple' as const,
  yesCount: 0,
  noCount: 0,
  abstentionCount: 0,
};

export type TestMeeting = Awaited<ReturnType<typeof createTestMeeting>>;

export function setMeetingDay() {
  return setServerTime('2027-03-08T17:30:00Z');
}

/** Creates an association with the meetings module, and one owner with a linked account. */
export async function createTestMeetingOwner(fields: Partial<RegisterEntryFields> = {}) {
  const resident = await createTestResident(await createTestAssociation({ modules: ['meetings'] }));
  const { entryId } = await registerTestOwner(resident, fields);
  return { ...resident, entryId };
}

export async function createTestMeeting(
  association: TestAssociation,
  fields: Partial<MeetingFields> = {},
) {
  const meetingId = randomUUID();
  await association.admin.apiClient.callEndpoint(createMeetingEndpoint, {
    ...MEETING_FIELDS,
    ...fields,
    id: meetingId,
  });
  return { meetingId };
}

export async function createTestNotifiedMeeting(
  association: TestAssociation,
  fields: Partial<MeetingFields> = {},
) {
  const meeting = await createTestMeeting(association, fields);
  await association.admin.apiClient.callEndpoint(sendMeetingNoticeEndpoint, meeting);
  return meeting;
}

export async function saveTestMeetingSettings(
  { admin }: TestAssociation,
  fields: Partial<MeetingSettings>,
) {
  const settings = await admin.apiClient.callEndpoint(getMeetingSettingsEndpoint, {});
  await admin.apiClient.callEndpoint(
    updateMeetingSettingsEndpoint,
    meetingSettingsSchema.parse({ ...settings, ...fields }),
  );
}

export async function getTestFirstItem({ admin }: TestAssociation, meeting: TestMeeting) {
  const { items } = await admin.apiClient.callEndpoint(getMeetingEndpoint, meeting);
  return { ...meeting, itemId: items[0].id, version: items[0].version };
}

export async function submitTestMotion({ apiClient }: TestResident, meeting: TestMeeting) {
  const id = randomUUID();
  await apiClient.callEndpoint(submitMotionEndpoint, { ...meeting, ...MOTION_FIELDS, id });
  return { ...meeting, itemId: id };
}

export async function addTestMeetingDocument(association: TestAssociation, meeting: TestMeeting) {
  const { id: fileId } = await uploadTestDocument(association.admin, 'Annual report.pdf');
  const item = await getTestFirstItem(association, meeting);
  await association.admin.apiClient.callEndpoint(addMeetingDocumentEndpoint, { ...item, fileId });
  return { ...meeting, fileId };
}

export function checkInTestOwner(
  { admin }: TestAssociation,
  meeting: TestMeeting,
  entryId: string,
) {
  return admin.apiClient.callEndpoint(setAttendanceEndpoint, {
    ...meeting,
    entryId,
    isProxy: false,
    status: 'present',
  });
}

export const PROXY_FIELDS = {
  relation: 'partner' as const,
  holderEntryId: null,
  holderName: 'Bo Ek',
  signedOn: '2027-02-01',
};

/** Gives the owner of `entryId` a second apartment, together with `otherOwners`. Returns the new entry's id. */
export async function addTestSecondApartment(
  association: TestAssociation,
  entryId: string,
  otherOwners: Partial<RegisterEntryFields>[] = [],
) {
  const { entries } = await createTestHousehold(association, [{}, ...otherOwners]);
  await association.admin.apiClient.callEndpoint(mergePersonsEndpoint, {
    personId: entryId,
    duplicateId: entries[0].id,
  });
  return entries[0].id;
}

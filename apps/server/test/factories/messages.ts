import { randomUUID } from 'node:crypto';
import type { TimelineText } from '@brf/contract/core/timelines';
import {
  assignThreadEndpoint,
  createThreadEntryEndpoint,
  createThreadToBoardEndpoint,
  createThreadToHouseholdEndpoint,
  getMessageThreadEndpoint,
  listThreadEntriesEndpoint,
} from '@brf/contract/modules/messages';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { createTestAssociation, createTestResident, type TestUser } from './members.ts';

export async function createMessagesResident() {
  return createTestResident(await createTestAssociation({ modules: ['messages'] }));
}

export function createThreadInput() {
  return {
    id: randomUUID(),
    subject: 'Balcony glazing',
    body: 'May we glaze our balcony?',
    photoIds: [],
    attachmentIds: [],
  };
}

export function writeTestThreadToBoard(
  resident: TestUser,
  fields: Partial<EndpointInput<typeof createThreadToBoardEndpoint>> = {},
) {
  return resident.apiClient.callEndpoint(createThreadToBoardEndpoint, {
    ...createThreadInput(),
    ...fields,
  });
}

export function writeTestThreadToHousehold(officer: TestUser, householdId: string) {
  return officer.apiClient.callEndpoint(createThreadToHouseholdEndpoint, {
    ...createThreadInput(),
    householdId,
    subject: 'Pram in the stairwell',
    body: 'Please move it by Friday.',
  });
}

/** Creates a resident who has written to the board. */
export async function createResidentAndThread() {
  const resident = await createMessagesResident();
  const { association } = resident;
  const { id: threadId } = await writeTestThreadToBoard(resident);
  return { resident, association, admin: association.admin, threadId };
}

/** Returns the entry's id. */
export async function createTestThreadEntry(
  author: TestUser,
  threadId: string,
  fields: Partial<TimelineText> = {},
) {
  const id = randomUUID();
  await author.apiClient.callEndpoint(createThreadEntryEndpoint, {
    id,
    threadId,
    kind: 'message',
    body: 'A message',
    photoIds: [],
    attachmentIds: [],
    ...fields,
  });
  return id;
}

export function getTestMessageThread(reader: TestUser, threadId: string) {
  return reader.apiClient.callEndpoint(getMessageThreadEndpoint, { threadId });
}

/** Returns the first page, newest first. */
export async function listTestThreadEntries(reader: TestUser, threadId: string) {
  const { items } = await reader.apiClient.callEndpoint(listThreadEntriesEndpoint, { threadId });
  return items;
}

export async function assignTestThread(officer: TestUser, threadId: string, assignee: TestUser) {
  await officer.apiClient.callEndpoint(assignThreadEndpoint, {
    threadId,
    assigneeMembershipId: assignee.membershipId,
  });
}

import { randomUUID } from 'node:crypto';
import * as messages from '@brf/contract/modules/messages';
import { uploadTestPhoto } from '../../factories/files.ts';
import { createTestResident, type TestResident } from '../../factories/members.ts';
import {
  createTestThreadEntry,
  createThreadInput,
  writeTestThreadToBoard,
} from '../../factories/messages.ts';
import { defineCase } from '../authorisation-case.ts';

/** The thread is a neighbour's, so `owner` has the board's view of it. */
async function createInput(owner: TestResident) {
  const { id: threadId } = await writeTestThreadToBoard(
    await createTestResident(owner.association),
  );
  const photo = await uploadTestPhoto(owner);
  return {
    id: randomUUID(),
    threadId,
    entryId: await createTestThreadEntry(owner, threadId, { photoIds: [photo.id] }),
    fileId: photo.id,
    variant: 'full' as const,
    kind: 'message' as const,
    body: 'Text',
    photoIds: [],
    attachmentIds: [],
    status: 'closed' as const,
    assigneeMembershipId: owner.membershipId,
  };
}

const household = { access: 'household', module: 'messages' } as const;
const board = { access: 'handle_messages', module: 'messages' } as const;
const privateThread = {
  access: 'resident',
  module: 'messages',
  isPrivate: true,
  createInput,
} as const;

export const cases = [
  defineCase(messages.listOwnThreadsEndpoint, household),
  defineCase(messages.createThreadToBoardEndpoint, {
    ...household,
    isPrivate: true,
    createInput: async (owner) => ({
      ...createThreadInput(),
      id: (await writeTestThreadToBoard(owner)).id,
    }),
  }),
  defineCase(messages.getMessageThreadEndpoint, privateThread),
  defineCase(messages.listThreadEntriesEndpoint, privateThread),
  defineCase(messages.createThreadEntryEndpoint, privateThread),
  defineCase(messages.removeThreadEntryEndpoint, privateThread),
  defineCase(messages.downloadThreadFileEndpoint, privateThread),
  defineCase(messages.listThreadQueueEndpoint, {
    ...board,
    createInput: async ({ apartment }) => ({ apartmentId: apartment.id }),
  }),
  defineCase(messages.createThreadToHouseholdEndpoint, {
    ...board,
    createInput: async ({ association }) => ({
      ...createThreadInput(),
      householdId: (await createTestResident(association)).householdId,
    }),
  }),
  defineCase(messages.setThreadStatusEndpoint, { ...board, createInput }),
  defineCase(messages.listThreadAssigneesEndpoint, { ...board, createInput }),
  defineCase(messages.assignThreadEndpoint, { ...board, createInput }),
];

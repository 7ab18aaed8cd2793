import { randomUUID } from 'node:crypto';
import {
  assignFaultEndpoint,
  createFaultEndpoint,
  createStaffFaultEndpoint,
  getFaultEndpoint,
  setFaultStatusEndpoint,
  type FaultStatus,
} from '@brf/contract/modules/faults';
import { inviteCaretakerEndpoint } from '@brf/contract/modules/faults/caretakers';
import {
  createFaultEntryEndpoint,
  listFaultEntriesEndpoint,
} from '@brf/contract/modules/faults/timeline';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { createTestEmail, createTestUser, type TestAssociation, type TestUser } from './members.ts';

export function createTestFault(
  reporter: TestUser,
  fields: Partial<EndpointInput<typeof createFaultEndpoint>> = {},
) {
  return reporter.apiClient.callEndpoint(createFaultEndpoint, {
    id: randomUUID(),
    location: 'apartment',
    locationDetail: '',
    category: 'plumbing',
    description: 'The tap drips',
    isUrgent: false,
    allowsServiceKey: false,
    photoIds: [],
    ...fields,
  });
}

export async function setTestFaultStatus(
  { admin }: TestAssociation,
  fault: { id: string },
  status: FaultStatus,
) {
  await admin.apiClient.callEndpoint(setFaultStatusEndpoint, { faultId: fault.id, status });
}

export async function assignTestFault(
  { admin }: TestAssociation,
  fault: { id: string },
  assignee: TestUser,
) {
  await admin.apiClient.callEndpoint(assignFaultEndpoint, {
    faultId: fault.id,
    assigneeMembershipId: assignee.membershipId,
  });
}

/** Returns the entry's id. */
export async function createTestFaultMessage(
  author: TestUser,
  fault: { id: string },
  fields: Partial<EndpointInput<typeof createFaultEntryEndpoint>> = {},
) {
  const { id = randomUUID() } = fields;
  await author.apiClient.callEndpoint(createFaultEntryEndpoint, {
    id,
    faultId: fault.id,
    kind: 'message',
    body: 'A message',
    photoIds: [],
    attachmentIds: [],
    ...fields,
  });
  return id;
}

export function createTestStaffFault(
  staff: TestUser,
  fields: Partial<EndpointInput<typeof createStaffFaultEndpoint>> = {},
) {
  return staff.apiClient.callEndpoint(createStaffFaultEndpoint, {
    id: randomUUID(),
    householdId: null,
    callerName: '',
    locationDetail: '',
    category: 'heating',
    description: 'The radiator is cold',
    isUrgent: false,
    allowsServiceKey: false,
    photoIds: [],
    ...fields,
  });
}

export function getTestFault(reader: TestUser, fault: { id: string }) {
  return reader.apiClient.callEndpoint(getFaultEndpoint, { faultId: fault.id });
}

/** Newest first. */
export async function listTestFaultEntries(reader: TestUser, fault: { id: string }) {
  const { items } = await reader.apiClient.callEndpoint(listFaultEntriesEndpoint, {
    faultId: fault.id,
  });
  return items;
}

export function inviteTestCaretaker({ admin }: TestAssociation, email = createTestEmail()) {
  return admin.apiClient.callEndpoint(inviteCaretakerEndpoint, { name: 'Jonas Falk', email });
}

export async function createTestCaretaker(association: TestAssociation) {
  const { id, name, email } = await inviteTestCaretaker(association);
  return { ...(await createTestUser({ name, email })), membershipId: id };
}

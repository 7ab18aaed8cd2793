import { randomUUID } from 'node:crypto';
import {
  assignFaultEndpoint,
  createFaultEndpoint,
  createFaultMessageEndpoint,
  setFaultStatusEndpoint,
  type FaultStatus,
} from '@brf/contract/modules/faults';
import { inviteCaretakerEndpoint } from '@brf/contract/modules/faults/caretakers';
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

export async function createTestFaultMessage(
  author: TestUser,
  fault: { id: string },
  id = randomUUID(),
) {
  await author.apiClient.callEndpoint(createFaultMessageEndpoint, {
    id,
    faultId: fault.id,
    body: 'A message',
  });
}

export function inviteTestCaretaker({ admin }: TestAssociation, email = createTestEmail()) {
  return admin.apiClient.callEndpoint(inviteCaretakerEndpoint, { name: 'Jonas Falk', email });
}

export async function createTestCaretaker(association: TestAssociation) {
  const { id, name, email } = await inviteTestCaretaker(association);
  return { ...(await createTestUser({ name, email })), membershipId: id };
}

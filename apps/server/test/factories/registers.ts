import { randomUUID } from 'node:crypto';
import {
  importApartmentsEndpoint,
  listApartmentsEndpoint,
  listOwnJoinRequestsEndpoint,
  redeemInviteEndpoint,
} from '@brf/contract/core/households';
import {
  createPersonalInviteEndpoint,
  createPledgeEndpoint,
  createRegisterEntryEndpoint,
  getApartmentRegisterEndpoint,
  linkAccountEndpoint,
  type PledgeFields,
  type RegisterEntryFields,
} from '@brf/contract/core/registers';
import type { ImportMode } from '@brf/contract/core/spreadsheets';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { createTestUser, type TestAssociation, type TestResident } from './members.ts';

type HouseholdReference = Pick<TestResident, 'association' | 'householdId'>;

export async function createTestEntry(
  { association, householdId }: HouseholdReference,
  fields: Partial<RegisterEntryFields> = {},
) {
  const id = randomUUID();
  const entry = {
    id,
    householdId,
    kind: 'individual' as const,
    name: 'Alva Sjöberg',
    postalAddress: '',
    email: '',
    phone: '',
    prefersPaper: false,
    isProtected: false,
    relation: 'owner' as const,
    ownershipShare: null,
    startsOn: null,
    endsOn: null,
    ...fields,
  };
  await association.admin.apiClient.callEndpoint(createRegisterEntryEndpoint, entry);
  return { ...entry, entryId: id, version: FIRST_VERSION };
}

/** Records the resident as an owner, and links their account to that person. */
export async function registerTestOwner(
  resident: TestResident,
  fields: Partial<RegisterEntryFields> = {},
) {
  const entry = await createTestEntry(resident, { name: resident.name, ...fields });
  await resident.association.admin.apiClient.callEndpoint(linkAccountEndpoint, {
    entryId: entry.id,
    membershipId: resident.membershipId,
  });
  return entry;
}

export async function createTestPledge(
  { association, apartment }: TestResident,
  fields: Partial<PledgeFields> = {},
) {
  const id = randomUUID();
  const pledge = {
    id,
    apartmentId: apartment.id,
    lender: 'Sparbanken Syd',
    reference: 'LN-4711',
    pledgedOn: '2021-03-01',
    releasedOn: null,
    ...fields,
  };
  await association.admin.apiClient.callEndpoint(createPledgeEndpoint, pledge);
  return { ...pledge, pledgeId: id, version: FIRST_VERSION };
}

/** The first of `lines` is the header. */
export function importTestRegister(
  { admin }: TestAssociation,
  lines: string[],
  mode: ImportMode = 'save',
) {
  return admin.apiClient.uploadFile(importApartmentsEndpoint, { mode }, lines.join('\n'));
}

export async function getTestRegister({ admin }: TestAssociation, apartmentNumber: string) {
  const { items } = await admin.apiClient.callEndpoint(listApartmentsEndpoint, {
    search: apartmentNumber,
  });
  return admin.apiClient.callEndpoint(getApartmentRegisterEndpoint, { apartmentId: items[0].id });
}

/** The board invites another owner to the resident's household, and a new user redeems the invite. */
export async function createTestJoinRequest(resident: TestResident) {
  const entry = await createTestEntry(resident, { name: 'Erik Sjöberg' });
  const invite = await resident.association.admin.apiClient.callEndpoint(
    createPersonalInviteEndpoint,
    entry,
  );
  const newcomer = await createTestUser({ name: 'Erik Sjöberg' });
  await newcomer.apiClient.callEndpoint(redeemInviteEndpoint, invite);
  const [{ id: requestId }] = await newcomer.apiClient.callEndpoint(
    listOwnJoinRequestsEndpoint,
    {},
  );
  return { requestId, newcomer, entry };
}

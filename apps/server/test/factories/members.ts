import { randomUUID } from 'node:crypto';
import {
  getSessionEndpoint,
  requestSignInCodeEndpoint,
  signInEndpoint,
} from '@brf/contract/core/accounts';
import {
  appointOfficerEndpoint,
  changeRoleEndpoint,
  setModuleEnabledEndpoint,
} from '@brf/contract/core/associations';
import {
  createApartmentEndpoint,
  createApartmentInviteEndpoint,
  createHouseholdInviteEndpoint,
  redeemInviteEndpoint,
  type ApartmentFields,
} from '@brf/contract/core/households';
import type { Office } from '@brf/contract/protocol/access';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import { idSchema } from '@brf/contract/values/fields';
import type { NewSession } from '../../src/core/accounts/sessions.ts';
import { createTestApiClient } from '../clients/api-client.ts';
import { callControlRoute, listMails } from '../clients/control-client.ts';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
export type TestAssociation = Awaited<ReturnType<typeof createTestAssociation>>;
export type TestResident = Awaited<ReturnType<typeof createTestResident>>;

let apartmentCount = 0;

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

export async function getSignInCode(email: string) {
  const mails = await listMails(email);
  return mails.flatMap(({ subject }) => subject.match(/^\d[\d ]{4,}\d/) ?? []).at(-1) ?? '';
}

/** Signs in with an e-mail code, on a phone whose language is English. */
export async function signInWithCode(email: string) {
  const publicClient = createTestApiClient();
  await publicClient.callEndpoint(requestSignInCodeEndpoint, { email, language: 'en' });
  const session = await publicClient.callEndpoint(signInEndpoint, {
    email,
    code: await getSignInCode(email),
    language: 'en',
    deviceName: 'Test phone',
  });
  return { ...session, apiClient: createTestApiClient(session.token) };
}

/** Creates a session, for a new user unless `email` has an account. */
export async function createTestUser({ email = createTestEmail(), name = 'Test User' } = {}) {
  const { token, membershipId }: NewSession = await callControlRoute('/sessions', { email, name });
  return { email, name, token, membershipId, apiClient: createTestApiClient(token) };
}

export async function setTestModuleEnabled(
  admin: TestUser,
  module: ModuleName,
  isEnabled: boolean,
) {
  await admin.apiClient.callEndpoint(setModuleEnabledEndpoint, { module, isEnabled });
}

/** The admin has no household. `modules` are enabled in addition to the default ones. */
export async function createTestAssociation({
  name = 'Brf Test',
  modules = [] as ModuleName[],
} = {}) {
  const adminEmail = createTestEmail();
  const { associationId } = await callControlRoute('/associations', { name, adminEmail });
  const admin = await createTestUser({ email: adminEmail, name: 'Karin Lindqvist' });
  for (const module of modules) {
    await setTestModuleEnabled(admin, module, true);
  }
  return {
    id: String(associationId),
    name,
    admin: { ...admin, membershipId: String(admin.membershipId) },
  };
}

export function createTestApartment(
  association: TestAssociation,
  fields: Partial<ApartmentFields> = {},
) {
  apartmentCount += 1;
  return association.admin.apiClient.callEndpoint(createApartmentEndpoint, {
    id: randomUUID(),
    apartmentNumber: String(5000 + apartmentCount),
    streetAddress: '',
    nationalApartmentNumber: '',
    moveInDate: '2020-01-01',
    ...fields,
  });
}

export async function createTestInvite(
  association: TestAssociation,
  fields: Partial<ApartmentFields> = {},
) {
  const apartment = await createTestApartment(association, fields);
  const invite = await association.admin.apiClient.callEndpoint(createApartmentInviteEndpoint, {
    id: randomUUID(),
    apartmentId: apartment.id,
  });
  return { ...invite, apartment };
}

/** For an invite that needs no approval. */
export async function redeemTestInvite(
  { apiClient }: TestUser,
  invite: { code: string; apartmentNumber: string },
) {
  const { householdId, membershipId } = await apiClient.callEndpoint(redeemInviteEndpoint, invite);
  return { householdId, membershipId: idSchema.parse(membershipId) };
}

/** Creates a resident with an apartment of their own, in a new association unless one is given. */
export async function createTestResident(
  existingAssociation?: TestAssociation,
  { name = 'Alva Sjöberg', ...fields }: Partial<ApartmentFields & { name: string }> = {},
) {
  const association = existingAssociation ?? (await createTestAssociation());
  const invite = await createTestInvite(association, fields);
  const user = await createTestUser({ name });
  const membership = await redeemTestInvite(user, invite);
  return { ...user, ...membership, association, apartment: invite.apartment };
}

export async function createTestHouseholdMember(
  resident: TestResident,
  name = 'Erik Sjöberg',
): Promise<TestResident> {
  const invite = await resident.apiClient.callEndpoint(createHouseholdInviteEndpoint, {
    id: randomUUID(),
  });
  const user = await createTestUser({ name });
  return {
    ...resident,
    ...user,
    ...(await redeemTestInvite(user, invite)),
  };
}

export async function createTestResidentOfficer(association: TestAssociation, role: Office) {
  const resident = await createTestResident(association, { name: 'Bo Ek' });
  await association.admin.apiClient.callEndpoint(changeRoleEndpoint, {
    membershipId: resident.membershipId,
    role,
  });
  return resident;
}

export function createTestResidentAdmin(association: TestAssociation) {
  return createTestResidentOfficer(association, 'admin');
}

/** Appoints an officer who has no household, and signs them in. */
export async function createTestOfficer(
  association: TestAssociation,
  role: Office,
  endsOn?: string,
) {
  const email = createTestEmail();
  await association.admin.apiClient.callEndpoint(appointOfficerEndpoint, { email, role, endsOn });
  return createTestUser({ email, name: 'Eva Nord' });
}

/** Adds another home in the same association. The resident's session switches to it. */
export async function addTestHome(resident: TestResident) {
  const invite = await createTestInvite(resident.association);
  return redeemTestInvite(resident, invite);
}

export async function getTestMembership({ apiClient }: Pick<TestUser, 'apiClient'>) {
  return (await apiClient.callEndpoint(getSessionEndpoint, {})).membership;
}

import { randomUUID } from 'node:crypto';
import {
  createOwnApplicationEndpoint,
  decideApplicationEndpoint,
  getApplicationSettingsEndpoint,
  updateApplicationSettingsEndpoint,
  type ApplicationSettings,
} from '@brf/contract/modules/applications';
import {
  createApartmentTransferEndpoint,
  decideApartmentTransferEndpoint,
  type NewOwner,
} from '@brf/contract/modules/applications/apartment-transfers';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { createTestFeePayer } from './fees.ts';
import { setTestModuleEnabled, type TestAssociation, type TestResident } from './members.ts';

type ApartmentOwner = Pick<TestResident, 'association' | 'apartment'>;

export async function createTestApplicant() {
  const resident = await createTestFeePayer();
  await setTestModuleEnabled(resident.association.admin, 'applications', true);
  return resident;
}

/** By default, a sublet from 15 March to 10 June 2027. */
export function createApplicationInput(fields: object = {}) {
  return {
    id: randomUUID(),
    kind: 'sublet' as const,
    description: 'Studies in Umeå',
    partyName: 'Tove Sand',
    firstDay: '2027-03-15',
    lastDay: '2027-06-10',
    isWholeApartment: true,
    workTypes: [],
    photoIds: [],
    attachmentIds: [],
    ...fields,
  };
}

export const RENOVATION = {
  kind: 'renovation',
  description: 'Move the kitchen',
  partyName: 'Rör AB',
  workTypes: ['pipes'],
};

export async function createTestApplication({ apiClient }: TestResident, fields: object = {}) {
  const input = createApplicationInput(fields);
  await apiClient.callEndpoint(createOwnApplicationEndpoint, input);
  return { ...input, applicationId: input.id };
}

export async function decideTestApplication(
  { admin }: TestAssociation,
  { applicationId, lastDay }: { applicationId: string; lastDay: string },
  fields: object = {},
) {
  await admin.apiClient.callEndpoint(decideApplicationEndpoint, {
    applicationId,
    lastDay,
    status: 'approved',
    decisionText: '',
    ...fields,
  });
}

export async function approveTestApplication(resident: TestResident, fields: object = {}) {
  const application = await createTestApplication(resident, fields);
  await decideTestApplication(resident.association, application);
  return application;
}

export async function setTestApplicationSettings(
  { admin }: TestAssociation,
  fields: Partial<ApplicationSettings>,
) {
  const settings = await admin.apiClient.callEndpoint(getApplicationSettingsEndpoint, {});
  await admin.apiClient.callEndpoint(updateApplicationSettingsEndpoint, { ...settings, ...fields });
}

export function createOwnerInput(name: string, fields: Partial<NewOwner> = {}): NewOwner {
  return {
    name,
    kind: 'individual',
    email: '',
    phone: '',
    postalAddress: '',
    isProtected: false,
    ownershipShare: null,
    personId: null,
    ...fields,
  };
}

/** By default, a sale to two buyers with takeover on 1 April 2027. */
export async function createTestApartmentTransfer(
  { association, apartment }: ApartmentOwner,
  fields: object = {},
) {
  const input = {
    id: randomUUID(),
    apartmentId: apartment.id,
    kind: 'sale' as const,
    owners: [createOwnerInput('Maja Lind'), createOwnerInput('Ali Aziz')],
    priceOre: 325_000_000,
    contractDate: '2027-01-02',
    takeoverDate: '2027-04-01',
    attachmentIds: [],
    ...fields,
  };
  await association.admin.apiClient.callEndpoint(createApartmentTransferEndpoint, input);
  return { ...input, transferId: input.id, version: FIRST_VERSION };
}

export async function decideTestApartmentTransfer(
  { admin }: TestAssociation,
  transfer: { transferId: string; version: number },
  fields: object = {},
) {
  await admin.apiClient.callEndpoint(decideApartmentTransferEndpoint, {
    ...transfer,
    status: 'approved',
    decisionText: '',
    ...fields,
  });
}

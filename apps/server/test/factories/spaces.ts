import { randomUUID } from 'node:crypto';
import {
  assignSpaceEndpoint,
  createSpaceEndpoint,
  getOwnSpacesEndpoint,
  setOwnQueueEntryEndpoint,
  type SpaceFields,
} from '@brf/contract/modules/spaces';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { setServerTime } from '../clients/control-client.ts';
import { createTestFeePayer, issueTestNotice, setTestFee } from './fees.ts';
import { setTestModuleEnabled, type TestAssociation, type TestResident } from './members.ts';

type ApartmentOwner = Pick<TestResident, 'association' | 'apartment'>;

/** By default, outdoor space 14 at 650 kr. */
export async function createTestSpace(
  { admin }: TestAssociation,
  fields: Partial<SpaceFields> = {},
) {
  const space = {
    id: randomUUID(),
    type: 'outdoor' as const,
    spaceNumber: '14',
    monthlyPriceOre: 65_000,
    isOffered: true,
    ...fields,
  };
  await admin.apiClient.callEndpoint(createSpaceEndpoint, space);
  return { ...space, spaceId: space.id, version: FIRST_VERSION };
}

export async function assignTestSpace(
  { association, apartment }: ApartmentOwner,
  { spaceId }: { spaceId: string },
  fields: object = {},
) {
  const contract = {
    id: randomUUID(),
    spaceId,
    apartmentId: apartment.id,
    startsOn: '2027-01-01',
    reason: '',
    replacedItemId: null,
    ...fields,
  };
  await association.admin.apiClient.callEndpoint(assignSpaceEndpoint, contract);
  return { ...contract, contractId: contract.id };
}

export async function joinTestQueue({ apiClient }: TestResident) {
  await apiClient.callEndpoint(setOwnQueueEntryEndpoint, { type: 'outdoor', isQueued: true });
}

export function getTestSpaces({ apiClient }: TestResident) {
  return apiClient.callEndpoint(getOwnSpacesEndpoint, {});
}

/** Adds a free space, and makes `resident` the only one in its queue. */
export async function createTestOffer(resident: TestResident) {
  const { spaceId } = await createTestSpace(resident.association, {
    spaceNumber: randomUUID().slice(0, 8),
  });
  await joinTestQueue(resident);
  const { offers } = await getTestSpaces(resident);
  return { spaceId, offerId: offers[0].id, isAccepted: true };
}

export async function createTestSpaceResident() {
  const resident = await createTestFeePayer();
  await setTestModuleEnabled(resident.association.admin, 'spaces', true);
  await setTestFee(resident);
  return resident;
}

/** Returns the lines after the fee on the notice that is issued on the 1st of `month`. */
export async function billTestMonth(resident: TestResident, month: string) {
  await setServerTime(`${month}-01T08:00:00Z`);
  const { lines } = await issueTestNotice(resident);
  return lines.slice(1).map(({ description, amountOre }) => [description, amountOre]);
}

import { randomUUID } from 'node:crypto';
import {
  createOwnSubletInviteEndpoint,
  createSubletEndpoint,
  type Sublet,
} from '@brf/contract/workflows/sublets';
import { createTestUser, redeemTestInvite, type TestResident } from './members.ts';

/** By default, the whole apartment from before the tests' start time until 30 June 2027. */
export async function createTestSublet(
  { association, apartment }: Pick<TestResident, 'association' | 'apartment'>,
  fields: Partial<Sublet> = {},
) {
  const sublet = {
    id: randomUUID(),
    apartmentId: apartment.id,
    subtenantName: 'Tove Sand',
    startsOn: '2027-01-01',
    endsOn: '2027-07-01',
    isWholeApartment: true,
    ...fields,
  };
  await association.admin.apiClient.callEndpoint(createSubletEndpoint, sublet);
  return sublet;
}

/** The subtenant's `householdId` is the sublet's id. */
export async function createTestSubtenant(
  owner: TestResident,
  fields: Partial<Sublet> = {},
): Promise<TestResident> {
  const { id: subletId } = await createTestSublet(owner, fields);
  const invite = await owner.apiClient.callEndpoint(createOwnSubletInviteEndpoint, {
    id: randomUUID(),
    subletId,
  });
  const user = await createTestUser({ name: 'Tove Sand' });
  return {
    ...owner,
    ...user,
    ...(await redeemTestInvite(user, invite)),
  };
}

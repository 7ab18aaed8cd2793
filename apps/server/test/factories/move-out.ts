import { randomUUID } from 'node:crypto';
import { scheduleMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import { createTestUser, redeemTestInvite, type TestResident } from './members.ts';

/** The default date is the day on which server tests start, so it takes effect at once. */
export function scheduleTestMoveOut(
  { association, apartment }: Pick<TestResident, 'association' | 'apartment'>,
  moveOutDate = '2027-02-01',
  id: string = randomUUID(),
) {
  return association.admin.apiClient.callEndpoint(scheduleMoveOutEndpoint, {
    id,
    apartmentId: apartment.id,
    moveOutDate,
  });
}

/** Registers the seller's move-out and returns the buyer, who has redeemed the invite. */
export async function sellTestApartment(
  seller: TestResident,
  moveOutDate?: string,
): Promise<TestResident> {
  const invite = await scheduleTestMoveOut(seller, moveOutDate);
  const buyer = await createTestUser({ name: 'Maja Holm' });
  return {
    ...seller,
    ...buyer,
    ...(await redeemTestInvite(buyer, invite)),
  };
}

import { ApiError } from '@brf/contract/errors';
import { isBeforePacking, UNPACKED_STATUSES } from '@brf/contract/modules/groceries';
import type { MembershipRow } from '../../../core/accounts/memberships.ts';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { GroceryCancelReason } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { cancelLockedOrder } from './order-status.ts';
import { lockGroceryOrder } from './orders.ts';

export async function cancelGroceryOrder(
  dependencies: DatabaseDependencies,
  actor: MemberActor,
  orderId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const order = await lockGroceryOrder(transaction, actor, orderId);
    if (order.status === 'cancelled') {
      return;
    }
    if (!isBeforePacking(order.status)) {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status });
    }
    await cancelLockedOrder(transaction, dependencies, order, 'resident');
  });
}

/** Cancels and refunds the unpacked orders whose `column` is `id`. */
async function cancelUnpackedOrders(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  { column, id }: { column: 'membershipId' | 'associationId'; id: string },
  reason: GroceryCancelReason,
): Promise<void> {
  const candidates = await transaction
    .selectFrom('groceryOrders')
    .select(['id', 'membershipId'])
    .where(column, '=', id)
    .where('status', 'in', UNPACKED_STATUSES)
    .orderBy('invoiceId')
    .execute();
  for (const { id: orderId, membershipId } of candidates) {
    const order = await lockGroceryOrder(transaction, { membershipId }, orderId);
    if (isBeforePacking(order.status)) {
      await cancelLockedOrder(transaction, dependencies, order, reason);
    }
  }
}

export function cancelMemberOrders(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  { id }: MembershipRow,
): Promise<void> {
  return cancelUnpackedOrders(
    transaction,
    dependencies,
    { column: 'membershipId', id },
    'membership_ended',
  );
}

export function cancelAssociationOrders(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  id: string,
): Promise<void> {
  return cancelUnpackedOrders(
    transaction,
    dependencies,
    { column: 'associationId', id },
    'module_disabled',
  );
}

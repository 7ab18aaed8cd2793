import { ApiError } from '@brf/contract/errors';
import { OPEN_SERVICE_STATUSES } from '@brf/contract/modules/service-orders';
import type { Topic } from '@brf/contract/protocol/changes';
import { sql } from 'kysely';
import { detachFiles } from '../../core/files/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { subtractMemberCounts } from '../../modules/forum/subtract-member-counts.ts';
import {
  lockUserOrders,
  selectServiceOrders,
  updateServiceOrder,
} from '../../modules/service-orders/orders.ts';
import { enqueueSupplierMessage } from '../../modules/service-orders/supplier-messages.ts';
import { endMemberships } from '../memberships/end-membership.ts';
import { listDeletionBlockers } from './deletion-blockers.ts';
import type { TableRule } from './tables/table-rule.ts';
import { tableRules } from './tables/table-rules.ts';

const CHANGED_TOPICS: Topic[] = [
  'posts',
  'comments',
  'listings',
  'listingThreads',
  'listingRequests',
  'faults',
  'documents',
  'contentReports',
  'notifications',
];

async function cancelOpenServiceOrders(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  await lockUserOrders(transaction, userId);
  const orders = await selectServiceOrders(transaction)
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_SERVICE_STATUSES)
    .where('isSent', '=', true)
    .execute();
  for (const order of orders) {
    await updateServiceOrder(transaction, order, { status: 'cancelled' });
    await enqueueSupplierMessage(transaction, dependencies, order.id, 'cancelled');
  }
}

async function applyDeletionRule(
  transaction: Transaction,
  userId: string,
  { table, rows, onDeletion }: TableRule,
): Promise<void> {
  const deleteStatement = sql`delete from ${sql.table(table)} where ${rows(userId)}`;
  if (onDeletion === 'delete') {
    await deleteStatement.execute(transaction);
  } else if (onDeletion === 'deleteWithFile') {
    const result = await sql<{ fileId: string }>`${deleteStatement} returning file_id`.execute(
      transaction,
    );
    await detachFiles(
      transaction,
      result.rows.map(({ fileId }) => fileId),
    );
  } else if (onDeletion !== 'keep') {
    await sql`update ${sql.table(table)} set ${onDeletion.set} where ${rows(userId)}`.execute(
      transaction,
    );
  }
}

/** The rows in `users` and `memberships` stay without personal details, because accounting records refer to them. */
export async function deleteAccount(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  // The lock makes a concurrent sign-in or invite redemption wait.
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const memberships = await transaction
    .selectFrom('memberships')
    .select(['id', 'associationId'])
    .where('userId', '=', userId)
    .execute();
  const membershipIds = memberships.map(({ id }) => id);

  // This precedes the check, because its locks stop a concurrent reservation or another admin's
  // departure. A last admin keeps the role, which the check then finds.
  await endMemberships(transaction, dependencies, membershipIds);
  const blockers = await listDeletionBlockers(transaction, dependencies.clock.now(), userId);
  if (blockers.length > 0) {
    throw new ApiError('ACCOUNT_DELETION_BLOCKED', { blockers });
  }

  await cancelOpenServiceOrders(transaction, dependencies, userId);
  await subtractMemberCounts(transaction, membershipIds);
  // In reverse, so that no condition reads a row that is already erased.
  for (const rule of tableRules.toReversed()) {
    await applyDeletionRule(transaction, userId, rule);
  }

  await publishChange(
    transaction,
    ...memberships.flatMap(({ associationId }) =>
      CHANGED_TOPICS.map((topic) => ({ associationId, topic })),
    ),
  );
  await publishDisconnect(transaction, { userId });
}

import { ApiError } from '@brf/contract/errors';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { createDataSubject } from '../../core/features/personal-data-rules.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { endMembership } from '../memberships/end-membership.ts';
import { listDeletionBlockers } from './deletion-blockers.ts';
import { personalDataRules } from './personal-data-rules.ts';

async function assertDeletable(transaction: Transaction, now: Date, userId: string): Promise<void> {
  const blockers = await listDeletionBlockers(transaction, now, userId);
  if (blockers.length > 0) {
    throw new ApiError('ACCOUNT_DELETION_BLOCKED', { blockers });
  }
}

/** The rows in `users` and `memberships` stay without personal details, because accounting records refer to them. */
export async function deleteAccount(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const associations = await transaction
    .selectFrom('memberships')
    .select('associationId')
    .where('userId', '=', userId)
    .orderBy('associationId')
    .execute();
  for (const { associationId } of associations) {
    await blockMemberWrites(transaction, associationId);
  }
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

  // Ending a membership refunds its paid orders, so only this check names them as the blocker.
  await assertDeletable(transaction, dependencies.clock.now(), userId);
  // This precedes the second check, because its locks stop a concurrent reservation or another admin's
  // departure. A last admin keeps the role, which the check then finds.
  for (const { id } of memberships) {
    await endMembership(transaction, dependencies, id);
  }
  await assertDeletable(transaction, dependencies.clock.now(), userId);

  const user = createDataSubject(transaction, userId);
  // In reverse, so that no feature reads a row that is already erased.
  for (const rules of personalDataRules.toReversed()) {
    await rules.eraseRows?.(transaction, user, dependencies);
  }

  const topics = personalDataRules.flatMap(({ erasedTopics }) => erasedTopics);

  await publishChange(
    transaction,
    ...memberships.flatMap(({ associationId }) =>
      topics.map((topic) => ({ associationId, topic, affectsAllRecords: true })),
    ),
  );
  await publishDisconnect(transaction, { userId });
}

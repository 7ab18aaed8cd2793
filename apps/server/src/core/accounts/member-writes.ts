import { ApiError } from '@brf/contract/errors';
import { CompiledQuery } from 'kysely';
import {
  acquireTransactionLock,
  type Transaction,
} from '../../infrastructure/database/database.ts';
import { runWithTransactionGuard } from '../../infrastructure/database/driver/transaction-guard.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

function getLockKey(associationId: string): string {
  return `member-writes:${associationId}`;
}

/**
 * Waits for the transactions of the association's members, and makes later ones wait for this one.
 * A transaction that ends a household or a membership calls it first, so that it sees all of their records.
 */
export async function blockMemberWrites(
  transaction: Transaction,
  associationId: string,
): Promise<void> {
  await acquireTransactionLock(transaction, getLockKey(associationId));
}

/** Each transaction of `operation` fails with FORBIDDEN if the membership has ended since `actor` was loaded. */
export function guardMemberWrite<Result>(actor: MemberActor, operation: () => Result): Result {
  return runWithTransactionGuard(async (connection) => {
    // The connection is pipelined, so the statements run in this order.
    const [, { rows }] = await Promise.all([
      connection.executeQuery(
        CompiledQuery.raw('select pg_advisory_xact_lock_shared(hashtextextended($1, 0))', [
          getLockKey(actor.associationId),
        ]),
      ),
      connection.executeQuery(
        CompiledQuery.raw('select id from memberships where id = $1 and ended_at is null', [
          actor.membershipId,
        ]),
      ),
    ]);
    if (rows.length === 0) {
      throw new ApiError('FORBIDDEN', { membershipId: actor.membershipId });
    }
  }, operation);
}

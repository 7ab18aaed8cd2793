import { ApiError } from '@brf/contract/errors';
import type { ModuleName } from '@brf/contract/protocol/module-names';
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
 * A transaction that ends a household or a membership, or disables a module, calls it first, so that it sees all of their records.
 */
export async function blockMemberWrites(
  transaction: Transaction,
  associationId: string,
): Promise<void> {
  await acquireTransactionLock(transaction, getLockKey(associationId));
}

/** Each transaction of `operation` fails if the membership has ended, or `module` has been disabled, since `actor` was loaded. */
export function guardMemberWrite<Result>(
  actor: Pick<MemberActor, 'associationId' | 'membershipId'>,
  module: ModuleName | undefined,
  operation: () => Result,
): Result {
  return runWithTransactionGuard(async (connection) => {
    // The connection is pipelined, so the statements run in this order.
    const [, { rows }] = await Promise.all([
      connection.executeQuery(
        CompiledQuery.raw('select pg_advisory_xact_lock_shared(hashtextextended($1, 0))', [
          getLockKey(actor.associationId),
        ]),
      ),
      connection.executeQuery<{ modules: ModuleName[] }>(
        CompiledQuery.raw(
          `select enabled_modules::text[] as modules from memberships
           join associations on associations.id = association_id
           where memberships.id = $1 and ended_at is null`,
          [actor.membershipId],
        ),
      ),
    ]);
    const [membership] = rows;
    if (membership === undefined) {
      throw new ApiError('FORBIDDEN', { membershipId: actor.membershipId });
    }
    if (module !== undefined && !membership.modules.includes(module)) {
      throw new ApiError('MODULE_DISABLED', { module });
    }
  }, operation);
}

import { ApiError } from '@brf/contract/errors';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import { addMilliseconds, HOUR_MS } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { AdminOrOperator, MemberActor } from '../../../infrastructure/http/actor.ts';
import { processSequentially } from '../../../infrastructure/jobs/process-sequentially.ts';
import { recordAuditEvent } from '../../audit-log/record-audit-event.ts';
import { lockLedger } from '../ledger/journal.ts';
import { replacePayoutAccount } from '../payees/payee-accounts.ts';
import { saveBankgiro } from '../payees/payees.ts';
import { announcePayeeChange } from './announce-payee-change.ts';
import { canApproveChange, selectPayeeChanges, type PayeeChangeRow } from './read-payee-changes.ts';

// Every function that writes holds the ledger's lock.

const WAITING_PERIOD_MS = 72 * HOUR_MS;
const REQUESTS_PER_ASSOCIATION = { name: 'payee-changes', maxCountPerHour: 10 };

type Reviewer = Pick<AdminOrOperator, 'associationId' | 'membershipId'>;

async function closeChange(
  transaction: Transaction,
  dependencies: Dependencies,
  change: PayeeChangeRow,
  status: 'applied' | 'cancelled',
): Promise<void> {
  await transaction
    .updateTable('payeeChanges')
    .set({ status })
    .where('id', '=', change.id)
    .execute();
  if (status === 'applied' && change.kind === 'bankgiro') {
    await saveBankgiro(transaction, change.associationId, change.bankgiro);
  } else if (status === 'applied') {
    await replacePayoutAccount(transaction, dependencies, change.associationId);
  }
  await announcePayeeChange(transaction, dependencies, { ...change, status });
}

/** Replaces another pending change of the same kind. The same request again does not restart the wait. */
export async function requestPayeeChange(
  dependencies: Dependencies,
  actor: MemberActor,
  { kind, bankgiro }: Pick<PayeeChangeRow, 'kind' | 'bankgiro'>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { associationId, userId } = actor;
  await recordAttempt(dependencies, REQUESTS_PER_ASSOCIATION, associationId);
  await database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const pendingChanges = selectPayeeChanges(transaction).where((builder) =>
      builder.and({ associationId, kind, status: 'pending' }),
    );
    const pendingChange = await pendingChanges.executeTakeFirst();
    if (pendingChange?.bankgiro === bankgiro && pendingChange.requesterUserId === userId) {
      return;
    }
    if (pendingChange !== undefined) {
      await closeChange(transaction, dependencies, pendingChange, 'cancelled');
    }
    const createdAt = clock.now();
    await transaction
      .insertInto('payeeChanges')
      .values({
        associationId,
        kind,
        bankgiro,
        requesterUserId: userId,
        createdAt,
        dueAt: addMilliseconds(createdAt, WAITING_PERIOD_MS),
      })
      .execute();
    await recordAuditEvent(transaction, clock, actor, 'payee_change_requested', bankgiro);
    await announcePayeeChange(
      transaction,
      dependencies,
      await pendingChanges.executeTakeFirstOrThrow(),
    );
  });
}

async function lockChange(
  transaction: Transaction,
  associationId: string,
  changeId: string,
): Promise<PayeeChangeRow> {
  await lockLedger(transaction, associationId);
  return selectPayeeChanges(transaction)
    .where('associationId', '=', associationId)
    .where('payeeChanges.id', '=', changeId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { changeId }));
}

async function recordReview(
  transaction: Transaction,
  dependencies: Dependencies,
  reviewer: Reviewer,
  change: PayeeChangeRow,
  status: 'applied' | 'cancelled',
): Promise<void> {
  if (change.status === status) {
    return;
  }
  if (change.status !== 'pending') {
    throw new ApiError('PAYEE_CHANGE_CLOSED', { changeId: change.id, status: change.status });
  }
  await closeChange(transaction, dependencies, change, status);
  const action = status === 'applied' ? 'payee_change_approved' : 'payee_change_cancelled';
  await recordAuditEvent(transaction, dependencies.clock, reviewer, action, change.bankgiro);
}

export async function approvePayeeChange(
  dependencies: Dependencies,
  actor: MemberActor,
  changeId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const change = await lockChange(transaction, actor.associationId, changeId);
    if (!(await canApproveChange(transaction, dependencies.clock.now(), actor, change))) {
      throw new ApiError('PAYEE_CHANGE_APPROVER_INVALID', { changeId });
    }
    await recordReview(transaction, dependencies, actor, change, 'applied');
  });
}

export async function cancelPayeeChange(
  dependencies: Dependencies,
  reviewer: Reviewer,
  changeId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const change = await lockChange(transaction, reviewer.associationId, changeId);
    await recordReview(transaction, dependencies, reviewer, change, 'cancelled');
  });
}

export async function applyDuePayeeChanges(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const dueChanges = await selectPayeeChanges(database)
    .where('status', '=', 'pending')
    .where('dueAt', '<=', clock.now())
    .execute();
  await processSequentially(dueChanges, ({ id, associationId }) =>
    database.transaction().execute(async (transaction) => {
      const change = await lockChange(transaction, associationId, id);
      if (change.status === 'pending') {
        await closeChange(transaction, dependencies, change, 'applied');
      }
    }),
  );
}

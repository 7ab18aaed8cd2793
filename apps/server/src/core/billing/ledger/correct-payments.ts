import type { LedgerAccount } from '@brf/contract/core/ledger';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { AdjustmentKind } from '../../../infrastructure/database/schema.generated.ts';
import {
  listAllocations,
  releaseAllocations,
  saveAdjustments,
  type LedgerPayment,
} from './allocations.ts';
import { postEntries } from './journal.ts';
import {
  allocatePayments,
  createPaymentEntry,
  insertPayments,
  moneyAccountsByMethod,
  type NewPayment,
} from './received-payments.ts';
import { settleBalances } from './settle-balances.ts';

export type Resolution = 'other_income' | 'provider_payout';

const accountsByResolution: Record<Resolution, LedgerAccount> = {
  other_income: 'other_income',
  provider_payout: 'provider_clearing',
};

/** The net adjustments of `kinds` to the enclosing query's `payments` row. */
export function selectAdjustedOre(...kinds: AdjustmentKind[]): RawBuilder<number> {
  return sql`(
    select coalesce(sum(amount_ore), 0)::bigint from payment_adjustments
    where payment_id = payments.id and kind in (${sql.join(kinds)})
  )`;
}

/** The part of the enclosing query's `payments` row that is not moved, reversed or undone. */
export function selectRetainedOre(): RawBuilder<number> {
  return sql`payments.amount_ore - ${selectAdjustedOre('move', 'reversal', 'undo')}`;
}

/** Posts `amountOre` of the payment as belonging to no household. A negative amount reverts that. */
export async function resolvePayment(
  transaction: Transaction,
  clock: Clock,
  { id: paymentId, associationId, householdId }: LedgerPayment,
  resolution: Resolution,
  amountOre: number,
): Promise<void> {
  if (amountOre === 0) {
    return;
  }
  await saveAdjustments(transaction, associationId, [{ paymentId, kind: resolution, amountOre }]);
  await postEntries(transaction, clock, associationId, [
    {
      type: resolution,
      amountOre,
      paymentId,
      lines: [
        { account: 'unallocated', amountOre, householdId },
        { account: accountsByResolution[resolution], amountOre: -amountOre },
      ],
    },
  ]);
}

export async function revertResolutions(
  transaction: Transaction,
  clock: Clock,
  payment: LedgerPayment,
): Promise<void> {
  const { incomeOre, payoutOre } = await transaction
    .selectFrom('payments')
    .select([
      selectAdjustedOre('other_income').as('incomeOre'),
      selectAdjustedOre('provider_payout').as('payoutOre'),
    ])
    .where('id', '=', payment.id)
    .executeTakeFirstOrThrow();
  await resolvePayment(transaction, clock, payment, 'other_income', -incomeOre);
  await resolvePayment(transaction, clock, payment, 'provider_payout', -payoutOre);
}

/** Moves a signed, unallocated amount of `payment` to a new payment, and allocates that. */
export async function moveUnallocatedAmount(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payment: LedgerPayment & { paidOn: string },
  target: Pick<NewPayment, 'id' | 'amountOre' | 'householdId' | 'invoiceId' | 'sourceInvoiceId'>,
): Promise<void> {
  const { associationId, method, paidOn, payerName, reference } = payment;
  const { amountOre, householdId } = target;
  const movedPayment: NewPayment = {
    ...target,
    method,
    paidOn,
    payerName,
    reference,
    sourcePaymentId: payment.id,
    originalPaymentId: payment.originalPaymentId ?? payment.id,
    reviewReason: 'unallocated',
  };
  await insertPayments(transaction, dependencies.clock, associationId, [movedPayment], {
    isPosted: true,
  });
  await saveAdjustments(transaction, associationId, [
    { paymentId: payment.id, kind: 'move', amountOre },
  ]);
  await postEntries(transaction, dependencies.clock, associationId, [
    {
      type: amountOre < 0 ? 'reversal_match' : 'move',
      amountOre,
      paymentId: target.id,
      lines: [
        { account: 'unallocated', amountOre, householdId: payment.householdId },
        { account: 'unallocated', amountOre: -amountOre, householdId },
      ],
    },
  ]);
  await allocatePayments(transaction, dependencies, [movedPayment], { usesPaymentDate: false });
  await settleBalances(transaction, dependencies, [payment.householdId]);
}

/**
 * Takes back a received payment and every part that was moved from it, which reopens what they settled.
 * The money goes to `reversalId`, the bank's outgoing payment, or else leaves the books. Returns the households.
 */
export async function withdrawPayment(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  originalPaymentId: string,
  { reversalId, date }: { reversalId?: string; date?: string } = {},
): Promise<(string | null)[]> {
  const payments = await transaction
    .selectFrom('payments')
    .selectAll()
    .select(selectRetainedOre().as('retainedOre'))
    .where((builder) =>
      builder('id', '=', originalPaymentId).or('originalPaymentId', '=', originalPaymentId),
    )
    .where('isPosted', '=', true)
    .where(selectRetainedOre(), '<>', 0)
    .execute();
  for (const payment of payments) {
    const { id: paymentId, associationId, householdId, retainedOre: amountOre } = payment;
    await revertResolutions(transaction, dependencies.clock, payment);
    await releaseAllocations(
      transaction,
      dependencies,
      await listAllocations(transaction, 'payments.id', paymentId),
    );
    await saveAdjustments(
      transaction,
      associationId,
      reversalId === undefined
        ? [{ paymentId, kind: 'undo', amountOre }]
        : [
            { paymentId, kind: 'reversal', amountOre },
            { paymentId: reversalId, kind: 'reversal', amountOre: -amountOre },
          ],
    );
    await postEntries(transaction, dependencies.clock, associationId, [
      {
        type: reversalId === undefined ? 'undo' : 'reversal_match',
        amountOre: -amountOre,
        date,
        paymentId,
        lines: [
          { account: 'unallocated', amountOre, householdId },
          {
            account:
              reversalId === undefined ? moneyAccountsByMethod[payment.method] : 'unallocated',
            amountOre: -amountOre,
          },
        ],
      },
    ]);
  }
  const householdIds = payments.map(({ householdId }) => householdId);
  await settleBalances(transaction, dependencies, householdIds);
  return householdIds;
}

/** Posts a possible duplicate as money of its own. It stays on the review list until it is allocated. */
export async function confirmSeparatePayment(
  transaction: Transaction,
  clock: Clock,
  payment: LedgerPayment,
): Promise<void> {
  await transaction
    .updateTable('payments')
    .set({ isPosted: true, matchingPaymentId: null, reviewReason: 'unallocated' })
    .where('id', '=', payment.id)
    .execute();
  await postEntries(transaction, clock, payment.associationId, [createPaymentEntry(payment)]);
}

/** Removes an unposted payment from the review list. A reversal of its bank transaction then applies to the payment that it repeats. */
export async function dismissPayment(
  transaction: Transaction,
  { id, matchingPaymentId, bankTransactionId }: LedgerPayment,
): Promise<void> {
  await transaction
    .updateTable('payments')
    .set({ reviewReason: null })
    .where('id', '=', id)
    .execute();
  await transaction
    .updateTable('payments')
    .set({ bankTransactionId })
    .where('id', '=', matchingPaymentId)
    .execute();
}

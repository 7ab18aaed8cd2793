import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import type {
  movePaymentEndpoint,
  resolveReviewItemsEndpoint,
} from '@brf/contract/workflows/accounting/payments';
import type { NotNull } from 'kysely';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { sumAmounts, takeAmounts } from '../../core/billing/amounts.ts';
import { publishBulkInvoiceChange } from '../../core/billing/invoices/invoice-events.ts';
import {
  listAllocations,
  releaseAllocations,
  type LedgerPayment,
} from '../../core/billing/ledger/allocations.ts';
import { announceCorrection } from '../../core/billing/ledger/balance-notifications.ts';
import { matchImportedPayouts } from '../../core/billing/ledger/bank-payouts.ts';
import {
  confirmSeparatePayment,
  dismissPayment,
  moveUnallocatedAmount,
  resolvePayment,
  revertResolutions,
  withdrawPayment,
} from '../../core/billing/ledger/correct-payments.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { assertSameContent } from '../../infrastructure/write-conflicts.ts';
import { assertAvailable } from './entry-checks.ts';
import { getHouseholdAccount } from './household-accounts.ts';
import { findStoredPayment } from './manual-payments.ts';
import { matchAssociationPayments } from './read-payments.ts';

async function lockPayment(
  transaction: Transaction,
  actor: MemberActor,
  paymentId: string,
): Promise<LedgerPayment & { paidOn: string }> {
  await lockLedger(transaction, actor.associationId);
  return transaction
    .selectFrom('payments')
    .selectAll()
    .where(matchAssociationPayments(actor))
    .where('id', '=', paymentId)
    .$narrowType<{ paidOn: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { paymentId }));
}

/** Allocating a possible duplicate confirms that it is money of its own. */
async function ensurePosted(
  transaction: Transaction,
  clock: Clock,
  payment: LedgerPayment,
): Promise<void> {
  if (payment.reviewReason === 'possible_duplicate') {
    await confirmSeparatePayment(transaction, clock, payment);
  } else if (!payment.isPosted) {
    throw new ApiError('PAYMENT_CHANGED', { paymentId: payment.id });
  }
}

async function assertTarget(
  transaction: Transaction,
  actor: MemberActor,
  householdId: string | null,
  invoiceId: string | null,
): Promise<void> {
  const account =
    householdId === null ? null : await getHouseholdAccount(transaction, actor, householdId);
  if (invoiceId !== null && !account?.openInvoices.some(({ id }) => id === invoiceId)) {
    throw new ApiError('NOT_FOUND', { invoiceId });
  }
}

export async function movePayment(
  dependencies: Dependencies,
  actor: MemberActor,
  {
    id,
    paymentId,
    amountOre,
    fromInvoiceId,
    householdId,
    toInvoiceId,
  }: ParsedInput<typeof movePaymentEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const payment = await lockPayment(transaction, actor, paymentId);
    const stored = await findStoredPayment(transaction, actor, id);
    if (stored !== undefined) {
      assertSameContent(
        {
          ...stored,
          paymentId: stored.sourcePaymentId,
          fromInvoiceId: stored.sourceInvoiceId,
          toInvoiceId: stored.invoiceId,
          amountOre: Math.abs(stored.amountOre),
        },
        {
          paymentId,
          amountOre,
          fromInvoiceId,
          householdId,
          toInvoiceId: stored.amountOre < 0 ? stored.invoiceId : toInvoiceId,
        },
      );
      return;
    }
    await assertTarget(transaction, actor, householdId, toInvoiceId);
    await ensurePosted(transaction, clock, payment);

    const allocations = (await listAllocations(transaction, 'payments.id', paymentId)).filter(
      ({ invoice }) => invoice.id === fromInvoiceId,
    );
    assertAvailable(
      amountOre,
      fromInvoiceId === null ? Math.abs(payment.unallocatedOre) : sumAmounts(allocations),
    );
    await releaseAllocations(transaction, dependencies, takeAmounts(allocations, amountOre));
    // A reversal keeps its invoice, which is the first to be reopened.
    const target =
      fromInvoiceId === null && payment.unallocatedOre < 0
        ? { amountOre: -amountOre, invoiceId: payment.invoiceId }
        : { amountOre, invoiceId: toInvoiceId };
    await moveUnallocatedAmount(transaction, dependencies, payment, {
      ...target,
      id,
      householdId,
      sourceInvoiceId: fromInvoiceId,
    });
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      'payment_moved',
      formatAmount(target.amountOre),
    );
    await announceCorrection(
      transaction,
      dependencies,
      actor.associationId,
      householdId === payment.householdId ? [] : [payment.householdId, householdId],
      target.amountOre < 0 ? 'reversal_match' : 'move',
    );
  });
}

export async function undoPayment(
  dependencies: Dependencies,
  actor: MemberActor,
  paymentId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const payment = await lockPayment(transaction, actor, paymentId);
    if (payment.method === 'provider') {
      throw new ApiError('PAYMENT_CHANGED', { paymentId });
    }
    if (!payment.isPosted) {
      await dismissPayment(transaction, payment);
    }
    const householdIds = await withdrawPayment(
      transaction,
      dependencies,
      payment.originalPaymentId ?? paymentId,
    );
    if (payment.needsReview || householdIds.length > 0) {
      await recordAuditEvent(
        transaction,
        dependencies.clock,
        actor,
        'payment_undone',
        formatAmount(payment.amountOre),
      );
      await announceCorrection(
        transaction,
        dependencies,
        actor.associationId,
        householdIds,
        'undo',
      );
    }
  });
}

export async function reopenPayment(
  dependencies: Dependencies,
  actor: MemberActor,
  paymentId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const payment = await lockPayment(transaction, actor, paymentId);
    await revertResolutions(transaction, clock, payment);
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      'payment_reopened',
      formatAmount(payment.amountOre),
    );
    await publishBulkInvoiceChange(transaction, actor.associationId);
  });
}

/** Skips a payment that no longer needs review. */
export async function resolveReviewItems(
  dependencies: Dependencies,
  actor: MemberActor,
  { paymentIds, resolution }: ParsedInput<typeof resolveReviewItemsEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    for (const paymentId of paymentIds) {
      const payment = await lockPayment(transaction, actor, paymentId);
      if (payment.needsReview) {
        await ensurePosted(transaction, clock, payment);
        await resolvePayment(transaction, clock, payment, resolution, payment.unallocatedOre);
        await recordAuditEvent(
          transaction,
          clock,
          actor,
          'review_item_resolved',
          formatAmount(payment.unallocatedOre),
        );
      }
    }
    await matchImportedPayouts(transaction, dependencies, actor.associationId);
    await publishBulkInvoiceChange(transaction, actor.associationId);
  });
}

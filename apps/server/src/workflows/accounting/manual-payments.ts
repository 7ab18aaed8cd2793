import { getRemainingOre } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import type { recordPaymentEndpoint } from '@brf/contract/workflows/accounting';
import type { recordHouseholdPaymentEndpoint } from '@brf/contract/workflows/accounting/household-accounts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { publishInvoiceChange } from '../../core/billing/invoices/invoice-events.ts';
import type { LedgerPayment } from '../../core/billing/ledger/allocations.ts';
import { announceCorrection } from '../../core/billing/ledger/balance-notifications.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import { recordPayments } from '../../core/billing/ledger/received-payments.ts';
import { getDebtorHouseholdId } from '../../core/billing/ledger/revenue-entries.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { assertSameContent } from '../../infrastructure/write-conflicts.ts';
import { assertAvailable, assertOpen, getBankInvoiceForUpdate } from './entry-checks.ts';
import { getHouseholdAccount } from './household-accounts.ts';

function assertNotFuture(paidOn: string, { today }: MemberActor): void {
  if (paidOn > today) {
    throw new ApiError('INVALID_INPUT', { paidOn, maxDate: today });
  }
}

export async function findStoredPayment(
  transaction: Transaction,
  actor: MemberActor,
  id: string,
): Promise<LedgerPayment | undefined> {
  const payment = await transaction
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (
    payment !== undefined &&
    (payment.associationId !== actor.associationId || !payment.isPosted)
  ) {
    throw new ApiError('NOT_FOUND', { id });
  }
  return payment;
}

export async function recordManualPayment(
  dependencies: Dependencies,
  actor: MemberActor,
  payment: ParsedInput<typeof recordPaymentEndpoint>,
): Promise<void> {
  const { id, invoiceId, amountOre, paidOn } = payment;
  assertNotFuture(paidOn, actor);
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getBankInvoiceForUpdate(transaction, actor, invoiceId);
    const storedPayment = await findStoredPayment(transaction, actor, id);
    if (storedPayment !== undefined) {
      assertSameContent(storedPayment, payment);
      return;
    }
    assertOpen(invoice);
    if (amountOre > getRemainingOre(invoice)) {
      throw new ApiError('PAYMENT_EXCEEDS_REMAINDER', {
        maxAmount: formatAmount(getRemainingOre(invoice)),
      });
    }
    await recordPayments(transaction, dependencies, actor.associationId, [
      { ...payment, method: 'manual', householdId: getDebtorHouseholdId(invoice) },
    ]);
    const subject = `${invoice.invoiceNumber}, ${formatAmount(amountOre)}`;
    await recordAuditEvent(transaction, dependencies.clock, actor, 'payment_recorded', subject);
    await publishInvoiceChange(transaction, invoice);
  });
}

export async function recordHouseholdPayment(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof recordHouseholdPaymentEndpoint>,
): Promise<void> {
  const { id, householdId, amountOre, paidOn, isRepayment } = input;
  assertNotFuture(paidOn, actor);
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, actor.associationId);
    const { apartmentNumber, creditOre } = await getHouseholdAccount(
      transaction,
      actor,
      householdId,
    );
    const storedPayment = await findStoredPayment(transaction, actor, id);
    if (storedPayment !== undefined) {
      assertSameContent(
        {
          ...storedPayment,
          amountOre: Math.abs(storedPayment.amountOre),
          isRepayment: storedPayment.amountOre < 0,
        },
        input,
      );
      return;
    }
    if (isRepayment) {
      assertAvailable(amountOre, creditOre);
    }
    await recordPayments(transaction, dependencies, actor.associationId, [
      {
        id,
        householdId,
        paidOn,
        method: 'manual',
        invoiceId: null,
        amountOre: isRepayment ? -amountOre : amountOre,
      },
    ]);
    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      isRepayment ? 'repayment_recorded' : 'payment_recorded',
      `${apartmentNumber}, ${formatAmount(amountOre)}`,
    );
    await announceCorrection(
      transaction,
      dependencies,
      actor.associationId,
      [householdId],
      isRepayment ? 'repayment' : 'manual',
    );
  });
}

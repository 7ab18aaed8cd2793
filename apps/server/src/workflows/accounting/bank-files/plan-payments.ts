import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import { sql, type NotNull } from 'kysely';
import { sumAmounts } from '../../../core/billing/amounts.ts';
import type { InvoiceRow } from '../../../core/billing/invoices/invoice-events.ts';
import {
  findOcrs,
  getHouseholdPrefix,
  HOUSEHOLD_PREFIX_LENGTH,
} from '../../../core/billing/invoices/ocr.ts';
import type { LedgerPayment } from '../../../core/billing/ledger/allocations.ts';
import { selectAdjustedOre } from '../../../core/billing/ledger/correct-payments.ts';
import type { NewPayment } from '../../../core/billing/ledger/received-payments.ts';
import { getDebtorHouseholdId } from '../../../core/billing/ledger/revenue-entries.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { iterateWithoutBlocking } from '../../../infrastructure/iterate-without-blocking.ts';
import type { PaymentShare } from './bank-file.ts';
import type { NewTransaction } from './plan-transactions.ts';

const MAX_REFERENCE_LENGTH = 500;
/** A manual payment within this many days of a bank payment can be the same one. */
const MANUAL_MATCH_DAYS = 10;

interface ReferenceIndex {
  invoicesByOcr: Map<string | null, InvoiceRow>;
  householdsByPrefix: Map<string, { id: string }[]>;
}

type PaymentTarget = Pick<NewPayment, 'householdId' | 'invoiceId' | 'reviewReason'>;

async function loadReferenceIndex(
  database: Database,
  associationId: string,
  transactions: NewTransaction[],
): Promise<ReferenceIndex> {
  const invoices = await database
    .selectFrom('invoices')
    .selectAll()
    .where('associationId', '=', associationId)
    .where('ocr', '=', sql<string>`any(${transactions.flatMap(({ ocrs }) => ocrs.split(' '))})`)
    .execute();
  const households = await database
    .selectFrom('households')
    .select('id')
    .where('associationId', '=', associationId)
    .execute();
  return {
    invoicesByOcr: new Map(invoices.map((invoice) => [invoice.ocr, invoice])),
    householdsByPrefix: Map.groupBy(households, ({ id }) => getHouseholdPrefix(id)),
  };
}

function findTarget(
  { invoicesByOcr, householdsByPrefix }: ReferenceIndex,
  ocr: string,
): PaymentTarget | undefined {
  const invoice = invoicesByOcr.get(ocr);
  if (invoice !== undefined) {
    // The reason applies if the invoice is one member's own, whose excess is not the household's credit.
    return {
      invoiceId: invoice.id,
      householdId: getDebtorHouseholdId(invoice),
      reviewReason: invoice.status === 'void' ? 'invoice_void' : 'overpayment',
    };
  }
  const [household, ...others] =
    householdsByPrefix.get(ocr.slice(0, HOUSEHOLD_PREFIX_LENGTH)) ?? [];
  return household !== undefined && others.length === 0
    ? { invoiceId: null, householdId: household.id }
    : undefined;
}

function getTarget(index: ReferenceIndex, reference: string): PaymentTarget {
  const [target, ...others] = findOcrs(reference).flatMap((ocr) => findTarget(index, ocr) ?? []);
  if (
    target !== undefined &&
    others.every(({ householdId }) => householdId === target.householdId)
  ) {
    return target;
  }
  return {
    householdId: null,
    invoiceId: null,
    reviewReason: target === undefined ? 'unknown_reference' : 'unclear_split',
  };
}

/** The payments total the transaction's amount. */
function splitTransaction(
  index: ReferenceIndex,
  { id: bankTransactionId, amountOre, bookedOn, payerName, shares, isReversal }: NewTransaction,
): NewPayment[] {
  function createPayment(share: PaymentShare, target: PaymentTarget): NewPayment {
    return {
      ...target,
      id: randomUUID(),
      method: 'bank',
      bankTransactionId,
      payerName,
      paidOn: bookedOn,
      amountOre: share.amountOre,
      reference: share.reference.slice(0, MAX_REFERENCE_LENGTH),
    };
  }

  const whole = { amountOre, reference: shares.map(({ reference }) => reference).join(', ') };
  if (isReversal) {
    const invoiceId = amountOre < 0 ? getTarget(index, whole.reference).invoiceId : null;
    return [createPayment(whole, { invoiceId, householdId: null, reviewReason: 'reversal' })];
  }
  if (sumAmounts(shares) !== amountOre || shares.some((share) => share.amountOre <= 0)) {
    return [
      createPayment(whole, {
        householdId: null,
        invoiceId: null,
        reviewReason: shares.length === 0 ? 'unknown_reference' : 'unclear_split',
      }),
    ];
  }
  return shares.map((share) => createPayment(share, getTarget(index, share.reference)));
}

/** The manual payments that no bank payment has been compared with, and that are not undone. */
function listUnmatchedManualPayments(
  database: Database,
  associationId: string,
  dates: string[],
): Promise<(LedgerPayment & { paidOn: string })[]> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('associationId', '=', associationId)
    .where(
      'paidOn',
      '>=',
      sql<string>`(select min(date) - ${MANUAL_MATCH_DAYS}::int from unnest(${dates}::date[]) as date)`,
    )
    .where('method', '=', 'manual')
    .where('originalPaymentId', 'is', null)
    .where('amountOre', '>', 0)
    .where(selectAdjustedOre('undo'), '=', 0)
    .where(
      'id',
      'not in',
      database
        .selectFrom('payments')
        .select('matchingPaymentId')
        .where('associationId', '=', associationId)
        .where('matchingPaymentId', 'is not', null),
    )
    .$narrowType<{ paidOn: NotNull }>()
    .execute();
}

function canBeSamePayment(
  manual: LedgerPayment & { paidOn: string },
  payment: NewPayment,
): boolean {
  const hasSameTarget =
    payment.householdId === null
      ? payment.invoiceId === null || payment.invoiceId === manual.invoiceId
      : payment.householdId === manual.householdId;
  return (
    hasSameTarget &&
    manual.amountOre === payment.amountOre &&
    manual.paidOn >= addDays(payment.paidOn, -MANUAL_MATCH_DAYS) &&
    manual.paidOn <= addDays(payment.paidOn, MANUAL_MATCH_DAYS)
  );
}

/** Assigns every öre to a household, an invoice or the review list. A possible duplicate has `matchingPaymentId`. */
export async function planPayments(
  database: Database,
  associationId: string,
  transactions: NewTransaction[],
): Promise<NewPayment[]> {
  const index = await loadReferenceIndex(database, associationId, transactions);
  const manualPayments = new Set(
    await listUnmatchedManualPayments(database, associationId, [
      ...new Set(transactions.map(({ bookedOn }) => bookedOn)),
    ]),
  );
  const payments: NewPayment[] = [];
  for await (const transaction of iterateWithoutBlocking(transactions)) {
    if (transaction.amountOre !== 0) {
      payments.push(...splitTransaction(index, transaction));
    }
  }
  // A payment with a known household is the likelier duplicate, so those are compared first.
  return payments
    .toSorted(
      (first, second) => Number(first.householdId === null) - Number(second.householdId === null),
    )
    .map((payment) => {
      const manualPayment = manualPayments
        .values()
        .find((manual) => canBeSamePayment(manual, payment));
      if (manualPayment === undefined) {
        return payment;
      }
      manualPayments.delete(manualPayment);
      return {
        ...payment,
        householdId: null,
        matchingPaymentId: manualPayment.id,
        reviewReason: 'possible_duplicate',
      };
    });
}

import type { Known } from '@brf/contract/protocol/unknown-values';
import type { ReviewItem } from '@brf/contract/workflows/accounting';
import { sumAmounts } from '../../core/billing/invoices/issue-invoices.ts';
import type { ReceivedPayment } from '../../core/billing/payments.ts';
import type { NewReviewItem } from '../../core/billing/review-items.ts';
import type { BankPayment, PaymentShare } from './read-bank-file.ts';

const MAX_REFERENCE_LENGTH = 500;

export interface InvoiceBalance {
  invoiceId: string;
  isVoid: boolean;
  remainingOre: number;
}

interface PaymentMatch {
  receivedPayments: ReceivedPayment[];
  reviewItems: NewReviewItem[];
}

/** A bank can pad an OCR reference with zeros, and a payer can type it in a message or with spaces. */
export function extractOcr(reference: string): string {
  return (/\d{11,}/.exec(reference)?.[0] ?? reference.replace(/\s/g, '')).replace(/^0+/, '');
}

function createReviewItem(
  { bookedOn, payerName }: BankPayment,
  { reference, amountOre }: PaymentShare,
  reason: Known<ReviewItem>['reason'],
  invoiceId: string | null = null,
): NewReviewItem {
  return {
    reason,
    invoiceId,
    amountOre,
    bookedOn,
    payerName,
    reference: reference.slice(0, MAX_REFERENCE_LENGTH),
  };
}

function createUnmatchedResult(reviewItem: NewReviewItem): PaymentMatch {
  return { receivedPayments: [], reviewItems: [reviewItem] };
}

function matchShare(
  payment: BankPayment,
  share: PaymentShare,
  balance: InvoiceBalance | undefined,
): PaymentMatch {
  if (balance === undefined) {
    return createUnmatchedResult(createReviewItem(payment, share, 'unknown_reference'));
  }
  const { invoiceId, isVoid, remainingOre } = balance;
  if (isVoid || remainingOre === 0) {
    const reason = isVoid ? 'invoice_void' : 'invoice_paid';
    return createUnmatchedResult(createReviewItem(payment, share, reason, invoiceId));
  }
  const amountOre = Math.min(share.amountOre, remainingOre);
  const excess = { ...share, amountOre: share.amountOre - amountOre };
  balance.remainingOre -= amountOre;
  return {
    receivedPayments: [{ invoiceId, method: 'bank', amountOre, paidOn: payment.bookedOn }],
    reviewItems:
      excess.amountOre > 0 ? [createReviewItem(payment, excess, 'overpayment', invoiceId)] : [],
  };
}

export function mergeMatches(matches: PaymentMatch[]): PaymentMatch {
  return {
    receivedPayments: matches.flatMap(({ receivedPayments }) => receivedPayments),
    reviewItems: matches.flatMap(({ reviewItems }) => reviewItems),
  };
}

/** Assigns every öre of `payment` to an invoice or the review list, and reduces the balances accordingly. */
export function matchBankPayment(
  payment: BankPayment,
  balancesByOcr: Map<string | null, InvoiceBalance>,
): PaymentMatch {
  const { amountOre, shares, isReversal } = payment;
  const wholePayment = {
    amountOre,
    reference: shares.map(({ reference }) => reference).join(', '),
  };
  if (isReversal) {
    const invoiceId = balancesByOcr.get(extractOcr(wholePayment.reference))?.invoiceId;
    return createUnmatchedResult(createReviewItem(payment, wholePayment, 'reversal', invoiceId));
  }
  if (shares.length === 0) {
    return createUnmatchedResult(createReviewItem(payment, wholePayment, 'unknown_reference'));
  }
  if (sumAmounts(shares) !== amountOre || shares.some((share) => share.amountOre <= 0)) {
    return createUnmatchedResult(createReviewItem(payment, wholePayment, 'unclear_split'));
  }
  return mergeMatches(
    shares.map((share) =>
      matchShare(payment, share, balancesByOcr.get(extractOcr(share.reference))),
    ),
  );
}

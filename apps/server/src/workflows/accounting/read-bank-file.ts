import { hash } from 'node:crypto';
import { MAX_LISTED_ROW_COUNT, type ImportResult } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import { sumAmounts } from '../../core/billing/invoices/issue-invoices.ts';
import { truncateText } from '../../infrastructure/spreadsheets/cells.ts';
import { parseCamtEntries, type CamtEntry, type CamtTransaction } from './camt-document.ts';

export interface PaymentShare {
  reference: string;
  amountOre: number;
}

export interface BankPayment {
  /** The same in every file that reports the payment. */
  fingerprint: string;
  amountOre: number;
  bookedOn: string;
  payerName: string;
  isReversal: boolean;
  /** The shares in the file. Their sum can differ from `amountOre`. */
  shares: PaymentShare[];
}

interface ReportedPayment extends Omit<BankPayment, 'fingerprint'> {
  transactionReference: string | undefined;
  entryReference: string | undefined;
}

export interface BankFile {
  payments: BankPayment[];
  ignoredCount: number;
  ignoredRows: ImportResult['ignoredRows'];
}

function readShares({ RmtInf }: CamtTransaction, amountOre: number): PaymentShare[] {
  const shares = (RmtInf?.Strd ?? []).map(({ CdtrRefInf, RfrdDocInf, RfrdDocAmt }) => ({
    reference: CdtrRefInf?.Ref ?? RfrdDocInf?.[0]?.Nb ?? '',
    amountOre: (RfrdDocAmt?.RmtdAmt?.ore ?? 0) - (RfrdDocAmt?.CdtNoteAmt?.ore ?? 0),
  }));
  // A credit note is a share of its own, which subtracts from the share with the same reference.
  const sharesByReference = Map.groupBy(
    shares.filter((share) => share.reference !== '' || share.amountOre !== 0),
    ({ reference }) => reference,
  );
  if (sharesByReference.size > 1) {
    return [...sharesByReference].map(([reference, group]) => ({
      reference,
      amountOre: sumAmounts(group),
    }));
  }
  const [reference] = sharesByReference.keys();
  return [{ reference: reference || (RmtInf?.Ustrd?.join(' ') ?? ''), amountOre }];
}

function readPayments(entry: CamtEntry, entryNumber: number): ReportedPayment[] {
  const bookedOn = entry.BookgDt ?? entry.ValDt;
  if (bookedOn === undefined) {
    throw new ApiError('BANK_FILE_INVALID', { entryNumber, element: 'BookgDt' });
  }
  const entryFields = {
    bookedOn,
    isReversal: entry.RvslInd,
    entryReference: entry.AcctSvcrRef ?? entry.NtryRef,
  };
  const transactions = entry.NtryDtls.flatMap(({ TxDtls }) => TxDtls);
  const payments = transactions.map((transaction) => {
    // The only transaction of an entry can omit its amount, or state it in the payer's currency.
    const amount =
      transactions.length === 1 ? entry.Amt : (transaction.Amt ?? transaction.AmtDtls?.TxAmt?.Amt);
    const amountOre = amount?.ore ?? 0;
    const payer = transaction.RltdPties?.Dbtr;
    return {
      ...entryFields,
      amountOre,
      payerName: payer?.Nm ?? payer?.Pty?.Nm ?? '',
      transactionReference: transaction.Refs?.AcctSvcrRef,
      shares: readShares(transaction, amountOre),
    };
  });
  if (sumAmounts(payments) === entry.Amt.ore) {
    return payments;
  }
  // The details are missing or contradict the booked amount, so the entry is one payment to review.
  const shares = payments.flatMap((payment) => payment.shares);
  return [
    {
      ...entryFields,
      amountOre: entry.Amt.ore,
      payerName: '',
      transactionReference: undefined,
      shares,
    },
  ];
}

/** The occurrence index distinguishes equal payments that have no bank reference of their own. */
function addFingerprints(payments: ReportedPayment[]): BankPayment[] {
  const occurrenceCounts = new Map<string, number>();
  return payments.map(({ transactionReference, entryReference, ...payment }) => {
    const key = JSON.stringify([
      transactionReference || entryReference,
      payment.bookedOn,
      payment.isReversal,
      payment.amountOre,
      payment.shares.map(({ reference }) => reference),
    ]);
    const occurrence = transactionReference ? 1 : (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    return { ...payment, fingerprint: hash('sha256', `${key}${occurrence}`) };
  });
}

function isPaymentEntry({ Sts, Amt, CdtDbtInd, RvslInd }: CamtEntry): boolean {
  return Sts === 'BOOK' && Amt.currency === 'SEK' && (CdtDbtInd === 'CRDT' || RvslInd);
}

function describeEntry({ BookgDt, ValDt, Amt, CdtDbtInd, Sts }: CamtEntry): string {
  const amount = `${CdtDbtInd === 'DBIT' ? '-' : ''}${(Amt.ore / 100).toFixed(2)} ${Amt.currency}`;
  return truncateText([BookgDt ?? ValDt, amount, Sts].filter(Boolean).join('; '));
}

/** A worker task. Reads the booked SEK credits and reversals, and lists the other entries. */
export function readBankFile(content: Uint8Array): BankFile {
  const entries = parseCamtEntries(content).map((entry, index) => ({
    entry,
    entryNumber: index + 1,
  }));
  const paymentEntries = entries.filter(({ entry }) => isPaymentEntry(entry));
  const ignoredEntries = entries.filter(({ entry }) => !isPaymentEntry(entry));
  return {
    payments: addFingerprints(
      paymentEntries.flatMap(({ entry, entryNumber }) => readPayments(entry, entryNumber)),
    ),
    ignoredCount: ignoredEntries.length,
    ignoredRows: ignoredEntries
      .slice(0, MAX_LISTED_ROW_COUNT)
      .map(({ entry, entryNumber }) => ({ rowNumber: entryNumber, text: describeEntry(entry) })),
  };
}

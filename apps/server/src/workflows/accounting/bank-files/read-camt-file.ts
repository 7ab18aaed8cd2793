import { MAX_LISTED_ROW_COUNT } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import { sumAmounts } from '../../../core/billing/amounts.ts';
import { findOcrs } from '../../../core/billing/invoices/ocr.ts';
import { truncateText } from '../../../infrastructure/spreadsheets/cells.ts';
import {
  createFingerprinter,
  type BankFile,
  type BankPayment,
  type PaymentShare,
} from './bank-file.ts';
import { parseCamtDocument, type CamtEntry, type CamtTransaction } from './camt-document.ts';

interface ReportedPayment extends Omit<BankPayment, 'fingerprint'> {
  /** The texts outside the remittance information, which can hold a reference too. */
  otherTexts: (string | undefined)[];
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
    isOutgoing: entry.CdtDbtInd === 'DBIT',
    depositOre: entry.Amt.ore,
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
      bankReference: transaction.Refs?.AcctSvcrRef ?? '',
      otherTexts: [
        ...(transaction.RmtInf?.Ustrd ?? []),
        ...(transaction.RmtInf?.Strd ?? []).flatMap(({ AddtlRmtInf }) => AddtlRmtInf),
        transaction.AddtlTxInf,
        transaction.Refs?.EndToEndId,
        transactions.length === 1 ? entry.AddtlNtryInf : undefined,
      ],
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
      bankReference: '',
      otherTexts: [entry.AddtlNtryInf],
      shares,
    },
  ];
}

/** Takes the reference from another text, if the payment has one share or none, and no valid reference. */
function completeShares({ shares, otherTexts, amountOre }: ReportedPayment): PaymentShare[] {
  const [share = { reference: '', amountOre }, ...otherShares] = shares;
  const texts = [share.reference, ...otherTexts].filter((text) => text !== undefined);
  const reference =
    texts.find((text) => findOcrs(text).length > 0) ??
    (shares.length === 0 ? texts.find(Boolean) : undefined);
  return otherShares.length > 0 || reference === undefined ? shares : [{ ...share, reference }];
}

function isPaymentEntry({ Sts, Amt, CdtDbtInd, RvslInd }: CamtEntry): boolean {
  return Sts === 'BOOK' && Amt.currency === 'SEK' && (CdtDbtInd === 'CRDT' || RvslInd);
}

function describeEntry({ BookgDt, ValDt, Amt, CdtDbtInd, Sts }: CamtEntry): string {
  const amount = `${CdtDbtInd === 'DBIT' ? '-' : ''}${(Amt.ore / 100).toFixed(2)} ${Amt.currency}`;
  return truncateText([BookgDt ?? ValDt, amount, Sts].filter(Boolean).join('; '));
}

export function readCamtFile(content: Uint8Array): BankFile {
  const { format, account, ...document } = parseCamtDocument(content);
  const entries = document.entries.map((entry, index) => ({
    entry,
    entryNumber: index + 1,
  }));
  const paymentEntries = entries.filter(({ entry }) => isPaymentEntry(entry));
  const ignoredEntries = entries.filter(({ entry }) => !isPaymentEntry(entry));
  const createFingerprint = createFingerprinter();
  const payments = paymentEntries.flatMap(({ entry, entryNumber }) =>
    readPayments(entry, entryNumber).map(({ otherTexts, ...payment }) => ({
      ...payment,
      shares: completeShares({ ...payment, otherTexts }),
      // Stored fingerprints depend on these values and their order.
      fingerprint: createFingerprint([
        payment.bankReference || (entry.AcctSvcrRef ?? entry.NtryRef),
        payment.bookedOn,
        payment.isReversal,
        payment.amountOre,
        payment.shares.map(({ reference }) => reference),
      ]),
    })),
  );
  const bankgiroNumbers = paymentEntries
    .flatMap(({ entry }) => entry.NtryDtls)
    .flatMap(({ TxDtls }) => TxDtls)
    .flatMap(({ RltdPties }) =>
      RltdPties?.CdtrAcct?.isBankgiro ? [RltdPties.CdtrAcct.digits] : [],
    );
  return {
    format,
    account,
    payments,
    bankgiroNumbers: [...new Set(bankgiroNumbers)],
    ignoredCount: ignoredEntries.length,
    ignoredRows: ignoredEntries
      .slice(0, MAX_LISTED_ROW_COUNT)
      .map(({ entry, entryNumber }) => ({ rowNumber: entryNumber, text: describeEntry(entry) })),
  };
}

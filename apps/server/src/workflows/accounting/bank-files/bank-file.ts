import { hash } from 'node:crypto';
import type { ImportResult } from '@brf/contract/core/spreadsheets';
import type { BankFileFormat } from '../../../infrastructure/database/schema.generated.ts';

export interface PaymentShare {
  reference: string;
  amountOre: number;
}

export interface BankPayment {
  /** The same each time that the same report is read. */
  fingerprint: string;
  amountOre: number;
  bookedOn: string;
  payerName: string;
  isReversal: boolean;
  /** The bank has taken the amount back. A reversed debit is incoming. */
  isOutgoing: boolean;
  /** The shares in the file. Their sum can differ from `amountOre`. */
  shares: PaymentShare[];
  /** The bank's id of the transaction, or empty. */
  bankReference: string;
  /** The total of the deposit that the payment is a part of. */
  depositOre: number;
}

export interface BankFile {
  format: BankFileFormat;
  /** Digits only. Empty if the file does not state it. */
  account: string;
  bankgiroNumbers: string[];
  payments: BankPayment[];
  ignoredCount: number;
  ignoredRows: ImportResult['ignoredRows'];
}

/** Returns a function that hashes `key` with its occurrence number, which distinguishes equal payments in one file. */
export function createFingerprinter(): (key: unknown[]) => string {
  const occurrenceCounts = new Map<string, number>();
  return (key) => {
    const text = JSON.stringify(key);
    const occurrence = (occurrenceCounts.get(text) ?? 0) + 1;
    occurrenceCounts.set(text, occurrence);
    return hash('sha256', `${text}${occurrence}`);
  };
}

export function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}

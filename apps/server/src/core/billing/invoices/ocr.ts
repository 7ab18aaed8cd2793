import { hash } from 'node:crypto';
import { computeLuhnDigit } from '@brf/contract/values/luhn';

/** Appends Bankgirot's length digit and check digit to `baseDigits`. */
export function createOcr(baseDigits: string): string {
  const digits = `${baseDigits}${(baseDigits.length + 2) % 10}`;
  return `${digits}${computeLuhnDigit(digits)}`;
}

export const HOUSEHOLD_PREFIX_LENGTH = 10;

/** The first digits of all of a household's references. No counter is involved, so a restored backup cannot reassign them. */
export function getHouseholdPrefix(householdId: string): string {
  return String(1e9 + (hash('sha256', householdId, 'buffer').readUIntBE(0, 6) % 9e9));
}

export function createHouseholdOcr(householdId: string): string {
  return createOcr(getHouseholdPrefix(householdId));
}

export function createInvoiceOcr(householdId: string, invoiceNumber: number): string {
  return createOcr(`${getHouseholdPrefix(householdId)}${invoiceNumber}`);
}

/** Returns the valid references in `text`. A bank can pad one with zeros, and a payer can type it with spaces. */
export function findOcrs(text: string): string[] {
  const numbers = [
    ...(text.match(/\d+/g) ?? []),
    ...(text.replace(/[\s-]/g, '').match(/\d+/g) ?? []),
  ];
  const ocrs = numbers
    .map((digits) => digits.replace(/^0+/, ''))
    .filter(
      (digits) =>
        digits.length >= 11 && digits.length <= 25 && createOcr(digits.slice(0, -2)) === digits,
    );
  return [...new Set(ocrs)];
}

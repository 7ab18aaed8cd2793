import { computeLuhnDigit } from '@brf/contract/values/luhn';

/** Appends Bankgirot's length digit and check digit to `baseDigits`. */
export function createOcr(baseDigits: string): string {
  const digits = `${baseDigits}${(baseDigits.length + 2) % 10}`;
  return `${digits}${computeLuhnDigit(digits)}`;
}

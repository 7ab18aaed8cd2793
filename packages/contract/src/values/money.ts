import { z } from 'zod';

/** The payment provider's minimum charge. */
export const MIN_PRICE_ORE = 300;
export const MAX_AMOUNT_ORE = 100_000_000;

export const amountOreSchema = z.int().min(0).max(MAX_AMOUNT_ORE);

/** A price is 0 or at least 3 kr. */
export const priceOreSchema = amountOreSchema.refine(
  (amountOre) => amountOre === 0 || amountOre >= MIN_PRICE_ORE,
);

/** Returns `4200,00`, for a spreadsheet cell or the clipboard. */
export function formatPlainAmount(amountOre: number): string {
  return (amountOre / 100).toFixed(2).replace('.', ',');
}

/** Returns `4 200,00`, with no-break spaces, in both languages. */
export function formatKronor(amountOre: number): string {
  const digits = formatPlainAmount(Math.abs(amountOre)).replace(/\B(?=(\d{3})+,)/g, '\u00A0');
  return `${amountOre < 0 ? '−' : ''}${digits}`;
}

/** Returns `4 200,00 kr`. */
export function formatAmount(amountOre: number): string {
  return `${formatKronor(amountOre)}\u00A0kr`;
}

/** Converts kronor as people type them, such as `4 200`, `4200,50` or `4200.50 kr`, to öre. Returns null for other text. */
export function parseAmount(text: string): number | null {
  const match = /^(\d{1,9})(?:[.,](\d{1,2}))?(?:kr|sek|:-)?$/i.exec(text.replace(/\s/g, ''));
  return match && Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}

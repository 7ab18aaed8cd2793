import type { BillingSettings } from '@brf/contract/core/billing-settings';
import { ledgerAccountSchema, type LedgerAccount } from '@brf/contract/core/ledger';
import type { Selectable } from 'kysely';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { RevenueLine } from '../ledger/revenue-entries.ts';

/** Half an öre rounds away from zero. */
export function computeIncludedVat(amountOre: number, vatPercent: number): number {
  return Math.sign(amountOre) * Math.round((Math.abs(amountOre) * vatPercent) / (100 + vatPercent));
}

/** Returns the VAT that is included in a line whose supply is on `date`. */
export function computeVat(
  { vatRegisteredFrom, vatRates }: BillingSettings,
  { account, amountOre }: { account: LedgerAccount | null; amountOre: number },
  date: string,
): { vatPercent: number; vatOre: number } {
  const rate = vatRates
    .filter((candidate) => candidate.account === account && candidate.startsOn <= date)
    .toSorted((first, second) => first.startsOn.localeCompare(second.startsOn))
    .at(-1);
  const vatPercent =
    vatRegisteredFrom !== null && vatRegisteredFrom <= date ? (rate?.percent ?? 0) : 0;
  return { vatPercent, vatOre: computeIncludedVat(amountOre, vatPercent) };
}

/** Splits a line into its revenue and its VAT. A purchase has neither. */
export function listRevenueLines({
  account,
  amountOre,
  vatPercent,
  vatOre,
}: Pick<
  Selectable<DB['invoiceLines']>,
  'account' | 'amountOre' | 'vatPercent' | 'vatOre'
>): RevenueLine[] {
  if (account === null) {
    return [];
  }
  const revenue = { account, amountOre: amountOre - vatOre };
  return vatPercent === 0
    ? [revenue]
    : [revenue, { account: ledgerAccountSchema.parse(`vat_${vatPercent}`), amountOre: vatOre }];
}

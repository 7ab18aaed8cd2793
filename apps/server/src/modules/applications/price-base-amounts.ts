import type { Database } from '../../infrastructure/database/database.ts';

interface PriceBaseAmount {
  year: number;
  amountOre: number;
}

/** Newest first. */
export function listPriceBaseAmounts(database: Database): Promise<PriceBaseAmount[]> {
  return database.selectFrom('priceBaseAmounts').selectAll().orderBy('year', 'desc').execute();
}

/** A year without an amount has the latest earlier one, or else the earliest. `date` can also be a month. */
export function getPriceBaseAmount(amounts: PriceBaseAmount[], date: string): PriceBaseAmount {
  const amount = amounts.find(({ year }) => year <= Number(date.slice(0, 4))) ?? amounts.at(-1);
  if (amount === undefined) {
    throw new Error('The table price_base_amounts is empty');
  }
  return amount;
}

export async function savePriceBaseAmount(
  database: Database,
  { year, amountOre }: PriceBaseAmount,
): Promise<void> {
  await database
    .insertInto('priceBaseAmounts')
    .values({ year, amountOre })
    .onConflict((conflict) => conflict.column('year').doUpdateSet({ amountOre }))
    .execute();
}

/** Rounded down to whole kronor, so that twelve months never exceed the yearly percentage. */
export function computeMonthlySubletFee({ amountOre }: PriceBaseAmount, percent: number): number {
  return Math.floor((amountOre * percent) / 100 / 12 / 100) * 100;
}

/** Rounded to whole kronor. */
export function computeTransferFee({ amountOre }: PriceBaseAmount, percent: number): number {
  return Math.round((amountOre * percent) / 100 / 100) * 100;
}

import type { Database } from '../../../infrastructure/database/database.ts';

export interface ReferenceRate {
  /** The first day of the half-year. */
  startsOn: string;
  percent: number;
}

export function getHalfYearStart(date: string): string {
  const year = date.slice(0, 4);
  return date < `${year}-07-01` ? `${year}-01-01` : `${year}-07-01`;
}

export function listReferenceRates(database: Database): Promise<ReferenceRate[]> {
  return database.selectFrom('referenceRates').selectAll().orderBy('startsOn', 'desc').execute();
}

export function findReferenceRate(rates: ReferenceRate[], date: string): ReferenceRate | undefined {
  const halfYearStart = getHalfYearStart(date);
  return rates.find(({ startsOn }) => startsOn === halfYearStart);
}

export async function saveReferenceRate(
  database: Database,
  { startsOn, percent }: ReferenceRate,
): Promise<void> {
  await database
    .insertInto('referenceRates')
    .values({ startsOn, percent })
    .onConflict((conflict) => conflict.column('startsOn').doUpdateSet({ percent }))
    .execute();
}

import { sql, type SelectQueryBuilder } from 'kysely';
import { hasNotMovedOutBy } from '../../core/households/occupancy.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

/** The whole calendar months in which a household lives in its apartment. */
export interface HouseholdPeriod {
  householdId: string;
  apartmentId: string;
  firstMonth: string;
  /** Exclusive. Null while no move-out is registered. */
  endMonth: string | null;
}

export function selectHouseholdPeriods(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'households', HouseholdPeriod> {
  return database
    .selectFrom('households')
    .select([
      'id as householdId',
      'apartmentId',
      sql<string>`to_char(starts_on - 1 + interval '1 month', 'YYYY-MM')`.as('firstMonth'),
      sql<string | null>`to_char(ends_on, 'YYYY-MM')`.as('endMonth'),
    ])
    .where('sublessorId', 'is', null)
    .where('associationId', '=', associationId);
}

/** The periods of the households that have not moved out by `today`. */
export function listCurrentPeriods(
  database: Database,
  associationId: string,
  today: string,
): Promise<HouseholdPeriod[]> {
  return selectHouseholdPeriods(database, associationId).where(hasNotMovedOutBy(today)).execute();
}

export function includesMonth(period: HouseholdPeriod, month: string): boolean {
  return month >= period.firstMonth && (period.endMonth === null || month < period.endMonth);
}

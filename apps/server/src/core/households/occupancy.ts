import { sql, type Expression, type RawBuilder } from 'kysely';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';

/** True if the enclosing query's `households` row occupies its apartment on `date`. */
export function isOccupyingOn(date: QueryValue<string>): RawBuilder<boolean> {
  return sql`daterange(households.starts_on, households.ends_on) @> ${date}::date`;
}

/** Like `isOccupyingOn`, but also true for a household that moves in later. */
export function hasNotMovedOutBy(date: QueryValue<string>): RawBuilder<boolean> {
  return sql`(not households.is_cancelled and (households.ends_on is null or households.ends_on > ${date}))`;
}

/** True if the household with `householdId` has ended by `date`. False if `householdId` is null. */
export function hasMovedOut(
  householdId: Expression<string | null>,
  date: QueryValue<string>,
): RawBuilder<boolean> {
  return sql`coalesce((select not ${hasNotMovedOutBy(date)} from households where households.id = ${householdId}), false)`;
}

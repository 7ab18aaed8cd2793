import { sql, type RawBuilder } from 'kysely';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';

/** True if the enclosing query's `households` row occupies its apartment on `date`. */
export function isOccupyingOn(date: QueryValue<string>): RawBuilder<boolean> {
  return sql`daterange(households.starts_on, households.ends_on) @> ${date}::date`;
}

/** Like `isOccupyingOn`, but also true for a household that moves in later. */
export function hasNotMovedOutBy(date: QueryValue<string>): RawBuilder<boolean> {
  return sql`(households.ends_on is null or households.ends_on > ${date})`;
}

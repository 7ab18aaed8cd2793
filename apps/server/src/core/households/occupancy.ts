import { sql, type Expression, type RawBuilder } from 'kysely';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';

// The first three conditions read the enclosing query's `households` row. A query that looks for an
// apartment's household uses the first two, which never match a sublet.

/** True for the owner's household on `date`. */
export function isOccupyingOn(date: QueryValue<string>): RawBuilder<boolean> {
  return sql`(households.sublessor_id is null and ${isWithinPeriod(date)})`;
}

/** Like `isOccupyingOn`, but also true for a household that moves in later. */
export function hasNotMovedOutBy(date: QueryValue<string>): RawBuilder<boolean> {
  return sql`(
    households.sublessor_id is null and not households.is_cancelled
    and (households.ends_on is null or households.ends_on > ${date})
  )`;
}

/** True for the owner's household and for a sublet on `date`. */
export function hasAccessOn(date: QueryValue<string>): RawBuilder<boolean> {
  return sql`(${isWithinPeriod(date)} and not ${hasMovedOut(sql.ref('households.sublessorId'), date)})`;
}

/** True if the household with `householdId`, or its sublessor, has ended by `date`. False for null. */
export function hasMovedOut(
  householdId: Expression<string | null>,
  date: QueryValue<string>,
): RawBuilder<boolean> {
  return sql`coalesce((
    select subject.is_cancelled or least(subject.ends_on, sublessor.ends_on) <= ${date}
    from households subject left join households sublessor on sublessor.id = subject.sublessor_id
    where subject.id = ${householdId}
  ), false)`;
}

/** True if the household with `householdId` is a sublet. False for null. */
export function isSublet(householdId: Expression<string | null>): RawBuilder<boolean> {
  return sql`((select subject.sublessor_id from households subject where subject.id = ${householdId}) is not null)`;
}

/** PostgreSQL expects `daterange @>` to match 0.5% of the rows, and then joins them in quadratic time. */
function isWithinPeriod(date: QueryValue<string>): RawBuilder<boolean> {
  return sql`(
    households.starts_on <= ${date} and (households.ends_on is null or households.ends_on > ${date})
  )`;
}

import { sql, type RawBuilder } from 'kysely';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

/** The date at `now` in the time zone of the enclosing query's `associations` row. */
export function selectLocalDate(now: QueryValue<Date>): RawBuilder<string> {
  return sql`(${now}::timestamptz at time zone associations.time_zone)::date`;
}

export type AssociationDay = Pick<MemberActor, 'associationId' | 'today'>;

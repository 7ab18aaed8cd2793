import { sql, type RawBuilder } from 'kysely';

/** The subquery hides the length of `ids`. PostgreSQL would otherwise plan again on every execution. */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql`any((select ${ids}::uuid[])::uuid[])`;
}

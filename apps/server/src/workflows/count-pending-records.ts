import { sql } from 'kysely';
import type { FeatureDefinition } from '../core/features/feature-definition.ts';
import type { PendingRecordKind, PendingScope } from '../core/features/pending-records.ts';
import type { Database } from '../infrastructure/database/database.ts';
import { features } from './features.ts';

/** Omits the kinds without records. One statement has one snapshot, so a concurrent status change hides no record. */
export async function countPendingRecords(
  database: Database,
  scope: PendingScope,
  countedFeatures: FeatureDefinition[] = features,
): Promise<Partial<Record<PendingRecordKind, number>>> {
  const kindQueries = countedFeatures
    .flatMap((feature) => feature.listPendingRecords?.(database, scope) ?? [])
    .map(({ kind, query }) => sql`select ${sql.lit(kind)} as kind from ${query} as records`);
  if (kindQueries.length === 0) {
    return {};
  }
  const { rows } = await sql<{ kind: PendingRecordKind; recordCount: number }>`
    select kind, count(*) as record_count
    from (${sql.join(kindQueries, sql` union all `)}) as kinds
    group by kind
  `.execute(database);
  return Object.fromEntries(rows.map(({ kind, recordCount }) => [kind, recordCount]));
}

import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import {
  openRecordKindSchema,
  openRecordRules,
  type listOpenRecordsEndpoint,
} from '@brf/contract/workflows/module-settings';
import type { Database } from '../../infrastructure/database/database.ts';
import { countPendingRecords } from '../count-pending-records.ts';
import { modules } from '../features.ts';

export async function listOpenRecords(
  database: Database,
  now: Date,
  associationId: string,
  module: ModuleName,
): Promise<EndpointResult<typeof listOpenRecordsEndpoint>> {
  const scope = { subject: 'association', now, associationId } as const;
  const counts = await countPendingRecords(database, scope, [modules[module]]);
  return openRecordKindSchema.options
    .map((kind) => ({ kind, recordCount: counts[kind] ?? 0, ...openRecordRules[kind] }))
    .filter(({ recordCount }) => recordCount > 0);
}

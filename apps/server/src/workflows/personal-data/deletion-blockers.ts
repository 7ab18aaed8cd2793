import { deletionBlockerSchema, type DeletionBlocker } from '@brf/contract/workflows/personal-data';
import { createDataSubject } from '../../core/features/personal-data-rules.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { countPendingRecords } from '../count-pending-records.ts';

export async function listDeletionBlockers(
  database: Database,
  now: Date,
  userId: string,
): Promise<DeletionBlocker[]> {
  const user = createDataSubject(database, userId);
  const counts = await countPendingRecords(database, { subject: 'user', now, user });
  return deletionBlockerSchema.options.filter((blocker) => blocker in counts);
}

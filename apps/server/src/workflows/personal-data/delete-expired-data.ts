import type { Dependencies } from '../../dependencies.ts';
import { deleteExpiredAttempts } from '../../infrastructure/attempt-limits.ts';
import { personalDataRules } from './personal-data-rules.ts';

export async function deleteExpiredData({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredAttempts(database, now);
  for (const rules of personalDataRules) {
    await rules.deleteExpiredRows?.(database, now);
  }
}

import { z } from 'zod';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';

export const syncConnectionJob = defineJob(
  'sync-lock-connection',
  z.object({ connectionId: z.uuid() }),
  { getGroupId: ({ connectionId }) => connectionId },
);

/** Call it after creating a keypad code or deleting a guest access, so that neither waits for the scheduled job. */
export async function enqueueKeypadCodeSync(
  transaction: Database,
  { jobQueue }: DatabaseDependencies,
  householdId: string,
): Promise<void> {
  const payloads = await transaction
    .selectFrom('keypadCodes')
    .innerJoin('locks', 'locks.id', 'keypadCodes.lockId')
    .innerJoin('lockConnections', 'lockConnections.id', 'locks.connectionId')
    .select('lockConnections.id as connectionId')
    .distinct()
    .where('keypadCodes.householdId', '=', householdId)
    .where((builder) => builder('guestAccessId', 'is', null).or('status', '=', 'setting'))
    .where('status', '<>', 'revoked')
    .execute();
  await jobQueue.enqueueJobs(transaction, syncConnectionJob, payloads);
}

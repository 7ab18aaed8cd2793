import { sql } from 'kysely';
import type { Dependencies } from '../../src/dependencies.ts';

/** Drains only the queues that have a due job, because a drain of all queues polls each after every job. */
export async function runDueJobs(
  { database, jobQueue }: Dependencies,
  jobClock: { now: () => number },
): Promise<void> {
  let jobCount;
  do {
    const { rows } = await sql<{ name: string; state: string }>`
      select distinct name, state from pgboss.job
      where state in ('created', 'retry', 'active') and start_after <= ${new Date(jobClock.now())}
    `.execute(database);
    // A running job can enqueue another and complete before its queue is drained.
    jobCount = rows.filter(({ state }) => state === 'active').length;
    for (const { name } of rows) {
      jobCount += await jobQueue.drainJobs({ name });
    }
  } while (jobCount > 0);
}

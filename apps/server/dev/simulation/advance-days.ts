import { CronExpressionParser } from 'cron-parser';
import { sql } from 'kysely';
import type { Dependencies } from '../../src/dependencies.ts';
import { DAY_MS, HOUR_MS } from '../../src/infrastructure/clock.ts';
import type { ScheduledJob } from '../../src/infrastructure/jobs/job-queue.ts';
import type { OffsetClock } from './offset-clock.ts';
import type { OffsetJobQueue } from './offset-job-queue.ts';
import { runDueJobs } from './run-due-jobs.ts';
import { saveOffsetMs } from './stored-offset.ts';

export interface SimulationDependencies extends Dependencies {
  clock: OffsetClock;
  jobQueue: OffsetJobQueue;
}

interface JobRun {
  job: ScheduledJob;
  timeMs: number;
}

/** Returns each job's first run on each UTC day between `startMs` and `endMs`, in time order. */
function listJobRuns(jobs: ScheduledJob[], startMs: number, endMs: number): JobRun[] {
  const runs = jobs.flatMap((job) => {
    const jobRuns: JobRun[] = [];
    let timeMs = getNextRunMs(job, startMs);
    while (timeMs <= endMs) {
      jobRuns.push({ job, timeMs });
      const lastMsOfDay = timeMs - (timeMs % DAY_MS) + DAY_MS - 1;
      timeMs = getNextRunMs(job, lastMsOfDay);
    }
    return jobRuns;
  });
  return runs.toSorted((first, second) => first.timeMs - second.timeMs);
}

function getNextRunMs({ cron }: ScheduledJob, afterMs: number): number {
  return CronExpressionParser.parse(cron, { currentDate: afterMs, tz: 'UTC' }).next().getTime();
}

/** Increases the offset, and brings delayed jobs and retries forward by the same duration. */
async function increaseOffset(
  { database, clock }: SimulationDependencies,
  offsetMs: number,
): Promise<void> {
  const durationMs = offsetMs - clock.offsetMs;
  if (durationMs <= 0) {
    return;
  }
  clock.offsetMs = offsetMs;
  await saveOffsetMs(database, offsetMs);
  await sql`
    update pgboss.job set start_after = start_after - ${durationMs} * interval '1 millisecond'
    where state < 'active'
  `.execute(database);
}

export async function advanceDays(
  dependencies: SimulationDependencies,
  dayCount: number,
): Promise<void> {
  const { database, clock, jobQueue } = dependencies;
  const durationMs = dayCount * DAY_MS;
  const finalOffsetMs = clock.offsetMs + durationMs;
  const startMs = clock.now().getTime();
  const runs = listJobRuns(jobQueue.scheduledJobs, startMs, startMs + durationMs);
  const runsByHour = Map.groupBy(runs, ({ timeMs }) => Math.floor(timeMs / HOUR_MS));

  for (const hourRuns of runsByHour.values()) {
    const lastRunMs = Math.max(...hourRuns.map(({ timeMs }) => timeMs));
    await increaseOffset(dependencies, lastRunMs - Date.now());
    await database.transaction().execute(async (transaction) => {
      for (const { job } of hourRuns) {
        await jobQueue.enqueueJob(transaction, job, {});
      }
    });
    await runDueJobs(dependencies, Date);
  }
  await increaseOffset(dependencies, finalOffsetMs);
  await runDueJobs(dependencies, Date);
}

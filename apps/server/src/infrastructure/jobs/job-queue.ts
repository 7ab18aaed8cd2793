import { redactSecrets } from '@brf/contract/values/redaction';
import type { PoolConfig } from 'pg';
import { fromKysely, PgBoss, type ConstructorOptions, type JobWithMetadata } from 'pg-boss';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { runAsWorkload } from '../database/driver/connection-pools.ts';

/** A failed job is retried 12 times. The delay doubles from about 10 seconds up to one hour. */
const QUEUE_OPTIONS = {
  retryLimit: 12,
  retryDelay: 10,
  retryBackoff: true,
  retryDelayMax: 3600,
  // Without a heartbeat, the job of a killed process would wait 15 minutes for its retry.
  heartbeatSeconds: 20,
  // The time that the operator has to retry a failed job.
  deleteAfterSeconds: 30 * 24 * 3600,
  notify: true,
};

// pg-boss passes its options to its pool.
const POOL_OPTIONS = { max: 3, query_timeout: 10_000 } satisfies PoolConfig;

/** This many groups can wait for an external service before another group is delayed. */
const DEFAULT_WORKER_COUNT = 8;

/** For the payload field that names a job's group. It is null in a job that was stored without it. */
export const groupIdSchema = z.uuid().nullable().default(null);

const jobErrorSchema = z.object({ message: z.string() }).catch({ message: 'Interrupted' });

interface FailedJob {
  id: string;
  name: string;
  failedAt: Date | null;
  error: string;
}

interface JobConcurrency<Payload> {
  /**
   * Returns the association, supplier or other party that the job is for. A process runs one job
   * per queue and group at a time, so a slow group cannot occupy the other workers.
   */
  getGroupId: (payload: Payload) => string | null;
  /** Per process. Lower it for a job that holds a database connection for most of its duration. */
  workerCount?: number;
}

/** The payload is stored in PostgreSQL, so it must hold no secret. */
export interface Job<Payload extends object> extends JobConcurrency<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface ScheduledJob extends Job<object> {
  /** A cron expression in UTC. */
  cron: string;
}

export function defineJob<Payload extends object>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  concurrency: JobConcurrency<Payload>,
): Job<Payload> {
  return { name, payloadSchema, ...concurrency };
}

export function defineScheduledJob(name: string, cron: string): ScheduledJob {
  return {
    ...defineJob<object>(name, z.object({}), { getGroupId: () => null, workerCount: 1 }),
    cron,
  };
}

function getGroup<Payload extends object>(
  job: Job<Payload>,
  payload: Payload,
): { id: string } | undefined {
  const id = job.getGroupId(payload);
  return id === null ? undefined : { id };
}

export interface JobQueueOptions extends ConstructorOptions {
  /** Runs before every job. If it throws, the attempt fails and is retried. */
  assertCanRunJobs?: () => Promise<void>;
  /** For the jobs that have no `workerCount`. */
  defaultWorkerCount?: number;
}

export interface EnqueueOptions {
  startAfter?: Date;
  /** Among a queue's due jobs, a higher priority runs first. The default is 0. */
  priority?: number;
}

/** It must be idempotent, because a job runs again after a crash. */
type JobHandler<Payload> = (payload: Payload, attempt: { isLastAttempt: boolean }) => Promise<void>;

export class JobQueue {
  readonly #boss: PgBoss;
  readonly #logger: Logger;
  readonly #assertCanRunJobs: JobQueueOptions['assertCanRunJobs'];
  readonly #defaultWorkerCount: number;
  readonly #scheduledJobNames = new Set<string>();

  constructor(
    databaseUrl: string,
    logger: Logger,
    { assertCanRunJobs, defaultWorkerCount = DEFAULT_WORKER_COUNT, ...options }: JobQueueOptions,
  ) {
    this.#assertCanRunJobs = assertCanRunJobs;
    this.#defaultWorkerCount = defaultWorkerCount;
    this.#logger = logger;
    this.#boss = new PgBoss({
      connectionString: databaseUrl,
      useListenNotify: true,
      ...POOL_OPTIONS,
      ...options,
    });
    this.#boss.on('error', (error) => logger.warn(`Job queue error: ${error.message}`));
  }

  async start(): Promise<void> {
    await this.#boss.start();
  }

  async stop(): Promise<void> {
    await this.#boss.stop();
  }

  /** The job exists only if `transaction` commits. */
  async enqueueJob<Payload extends object>(
    transaction: Database,
    job: Job<Payload>,
    payload: Payload,
    options: EnqueueOptions = {},
  ): Promise<void> {
    await this.#boss.send(job.name, payload, {
      ...options,
      group: getGroup(job, payload),
      db: fromKysely(transaction),
    });
  }

  /** Like `enqueueJob`, with one statement for any number of payloads. */
  async enqueueJobs<Payload extends object>(
    transaction: Database,
    job: Job<Payload>,
    payloads: Payload[],
    options: EnqueueOptions = {},
  ): Promise<void> {
    if (payloads.length > 0) {
      const jobs = payloads.map((data) => ({ ...options, group: getGroup(job, data), data }));
      await this.#boss.insert(job.name, jobs, { db: fromKysely(transaction) });
    }
  }

  /** A process that enqueues `job` without registering its handler calls this first. */
  async createQueue(job: { name: string }): Promise<void> {
    await this.#boss.createQueue(job.name, QUEUE_OPTIONS);
  }

  async registerJob<Payload extends object>(
    job: Job<Payload>,
    handleJob: JobHandler<Payload>,
  ): Promise<void> {
    await this.createQueue(job);
    await this.#boss.work(
      job.name,
      {
        includeMetadata: true,
        burstWhenBatchFull: true,
        localConcurrency: job.workerCount ?? this.#defaultWorkerCount,
        localGroupConcurrency: 1,
      },
      async (attempts: JobWithMetadata<unknown>[]) => {
        for (const { id, data, retryCount, retryLimit } of attempts) {
          const isLastAttempt = retryCount >= retryLimit;
          try {
            await runAsWorkload('background', async () => {
              await this.#assertCanRunJobs?.();
              await handleJob(job.payloadSchema.parse(data), { isLastAttempt });
            });
          } catch (error) {
            this.#logger[isLastAttempt ? 'error' : 'warn'](
              { err: error, jobName: job.name, jobId: id, retryCount },
              'Job failed',
            );
            throw error;
          }
        }
      },
    );
  }

  async registerScheduledJob(job: ScheduledJob, handleJob: () => Promise<void>): Promise<void> {
    await this.registerJob(job, handleJob);
    await this.#boss.schedule(job.name, job.cron, {});
    this.#scheduledJobNames.add(job.name);
  }

  /** Schedules are stored in the database, so one outlives its job's code. Call it once all jobs are registered. */
  async deleteUnregisteredSchedules(): Promise<void> {
    for (const { name } of await this.#boss.getSchedules()) {
      if (!this.#scheduledJobNames.has(name)) {
        await this.#boss.deleteQueue(name);
      }
    }
  }

  /** Returns the id of the newest job of each schedule, whichever process created it. */
  async listLatestScheduledJobIds(): Promise<string[]> {
    const schedules = await this.#boss.getSchedules();
    return schedules.flatMap(({ lastJobId }) => lastJobId ?? []);
  }

  /** Returns up to 1,000 jobs per queue that have exhausted their retries, or only the one with `jobId`. */
  async listFailedJobs(jobId?: string): Promise<FailedJob[]> {
    const queues = await this.#boss.getQueues();
    const jobsByQueue = await Promise.all(
      queues.map(({ name }) =>
        this.#boss.findJobs(name, { where: { id: jobId, state: 'failed' } }),
      ),
    );
    return jobsByQueue.flat().map(({ id, name, completedOn, output }) => ({
      id,
      name,
      failedAt: completedOn,
      error: redactSecrets(jobErrorSchema.parse(output).message),
    }));
  }

  async retryJob({ name, id }: FailedJob): Promise<void> {
    await this.#boss.retry(name, id);
  }

  /** Runs the due jobs in the queue of `job`, and returns their count. */
  async drainJobs(job: { name: string }): Promise<number> {
    const { processed, failed } = await this.#boss.drain(job.name);
    return processed + failed;
  }
}

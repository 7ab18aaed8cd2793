import { redactSecrets } from '@brf/contract/values/redaction';
import { fromKysely, PgBoss, type ConstructorOptions, type JobWithMetadata } from 'pg-boss';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../database/database.ts';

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

const jobErrorSchema = z.object({ message: z.string() }).catch({ message: 'Interrupted' });

interface FailedJob {
  id: string;
  name: string;
  failedAt: Date | null;
  error: string;
}

/** The payload is stored in PostgreSQL, so it must hold no secret. */
export interface Job<Payload extends object> {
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
): Job<Payload> {
  return { name, payloadSchema };
}

export function defineScheduledJob(name: string, cron: string): ScheduledJob {
  return { ...defineJob(name, z.object({})), cron };
}

interface EnqueueOptions {
  startAfter?: Date;
  /** Among a queue's due jobs, a higher priority runs first. The default is 0. */
  priority?: number;
}

/** It must be idempotent, because a job runs again after a crash. */
type JobHandler<Payload> = (payload: Payload, attempt: { isLastAttempt: boolean }) => Promise<void>;

export class JobQueue {
  readonly #boss: PgBoss;
  readonly #logger: Logger;

  constructor(databaseUrl: string, logger: Logger, options: ConstructorOptions = {}) {
    this.#logger = logger;
    this.#boss = new PgBoss({
      connectionString: databaseUrl,
      max: 3,
      useListenNotify: true,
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
    await this.#boss.send(job.name, payload, { ...options, db: fromKysely(transaction) });
  }

  /** Like `enqueueJob`, with one statement for any number of payloads. */
  async enqueueJobs<Payload extends object>(
    transaction: Database,
    job: Job<Payload>,
    payloads: Payload[],
    options: EnqueueOptions = {},
  ): Promise<void> {
    if (payloads.length > 0) {
      const jobs = payloads.map((data) => ({ ...options, data }));
      await this.#boss.insert(job.name, jobs, { db: fromKysely(transaction) });
    }
  }

  /** A process that enqueues `job` without registering its handler calls this first. */
  async createQueue(job: Job<object>): Promise<void> {
    await this.#boss.createQueue(job.name, QUEUE_OPTIONS);
  }

  async registerJob<Payload extends object>(
    job: Job<Payload>,
    handleJob: JobHandler<Payload>,
  ): Promise<void> {
    await this.createQueue(job);
    await this.#boss.work(
      job.name,
      { includeMetadata: true, burstWhenBatchFull: true },
      async (attempts: JobWithMetadata<unknown>[]) => {
        for (const { id, data, retryCount, retryLimit } of attempts) {
          const isLastAttempt = retryCount >= retryLimit;
          try {
            await handleJob(job.payloadSchema.parse(data), { isLastAttempt });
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
  async drainJobs(job: Job<object>): Promise<number> {
    const { processed, failed } = await this.#boss.drain(job.name);
    return processed + failed;
  }
}

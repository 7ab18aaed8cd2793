import type { Logger } from 'pino';
import { addMilliseconds } from '../../src/infrastructure/clock.ts';
import type { Database } from '../../src/infrastructure/database/database.ts';
import {
  JobQueue,
  type EnqueueOptions,
  type Job,
  type ScheduledJob,
} from '../../src/infrastructure/jobs/job-queue.ts';
import type { OffsetClock } from './offset-clock.ts';

/** pg-boss reads PostgreSQL's clock, so this queue converts `startAfter` to real time. */
export class OffsetJobQueue extends JobQueue {
  readonly scheduledJobs: ScheduledJob[] = [];
  readonly #clock: OffsetClock;

  constructor(databaseUrl: string, logger: Logger, clock: OffsetClock) {
    super(databaseUrl, logger, {});
    this.#clock = clock;
  }

  override enqueueJob<Payload extends object>(
    transaction: Database,
    job: Job<Payload>,
    payload: Payload,
    options: EnqueueOptions = {},
  ): Promise<void> {
    return super.enqueueJob(transaction, job, payload, this.#convertToRealTime(options));
  }

  override enqueueJobs<Payload extends object>(
    transaction: Database,
    job: Job<Payload>,
    payloads: Payload[],
    options: EnqueueOptions = {},
  ): Promise<void> {
    return super.enqueueJobs(transaction, job, payloads, this.#convertToRealTime(options));
  }

  override registerScheduledJob(job: ScheduledJob, handleJob: () => Promise<void>): Promise<void> {
    this.scheduledJobs.push(job);
    return super.registerScheduledJob(job, handleJob);
  }

  #convertToRealTime(options: EnqueueOptions): EnqueueOptions {
    return options.startAfter === undefined
      ? options
      : { ...options, startAfter: addMilliseconds(options.startAfter, -this.#clock.offsetMs) };
  }
}

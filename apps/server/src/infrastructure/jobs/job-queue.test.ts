import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, inject, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createTemporaryDatabase } from '../../../dev/databases.ts';
import { DAY_MS } from '../clock.ts';
import { connectDatabase } from '../database/database.ts';
import { assertClocksAgree } from './assert-clocks-agree.ts';
import { defineJob, defineScheduledJob, JobQueue } from './job-queue.ts';

const { url, dropDatabase } = await createTemporaryDatabase(inject('templateDatabaseName'));
const database = await connectDatabase(url, pino());
afterAll(async () => {
  await database.destroy();
  await dropDatabase();
});

/** Jobs of the group `hanging` do not finish until the test ends. */
async function startQueue({ clockOffsetMs }: { clockOffsetMs: number }) {
  const logLines: string[] = [];
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const jobQueue = new JobQueue(url, pino({}, { write: (line) => logLines.push(line) }), {
    schedule: false,
    assertCanRunJobs: () => assertClocksAgree(database, clock),
  });
  const job = defineJob(randomUUID(), z.object({ groupId: z.string() }), {
    getGroupId: ({ groupId }) => groupId,
  });
  const startedGroupIds: string[] = [];
  const testEnd = Promise.withResolvers<void>();
  await jobQueue.start();
  await jobQueue.registerJob(job, async ({ groupId }) => {
    startedGroupIds.push(groupId);
    if (groupId === 'hanging') {
      await testEnd.promise;
    }
  });
  onTestFinished(async () => {
    testEnd.resolve();
    await jobQueue.stop();
  });
  const enqueueJobs = (groupIds: string[]) =>
    jobQueue.enqueueJobs(
      database,
      job,
      groupIds.map((groupId) => ({ groupId })),
    );
  return { enqueueJobs, startedGroupIds, logLines };
}

async function startAndStopRelease(scheduledJobNames: string[]) {
  const jobQueue = new JobQueue(url, pino(), { schedule: false });
  await jobQueue.start();
  for (const name of scheduledJobNames) {
    await jobQueue.registerScheduledJob(defineScheduledJob(name, '0 * * * *'), async () => {});
  }
  await jobQueue.deleteUnregisteredSchedules();
  await jobQueue.stop();
}

test("a group's hanging jobs occupy one worker, and another group's job runs", async () => {
  const { enqueueJobs, startedGroupIds } = await startQueue({ clockOffsetMs: 0 });
  await enqueueJobs(Array(12).fill('hanging'));
  await expect.poll(() => startedGroupIds).toContain('hanging');

  await enqueueJobs(['other']);

  await expect.poll(() => startedGroupIds).toEqual(['hanging', 'other']);
});

test.each([365 * DAY_MS, -DAY_MS])(
  'refuses a job when the process clock is off by %i ms',
  async (clockOffsetMs) => {
    const { enqueueJobs, startedGroupIds, logLines } = await startQueue({ clockOffsetMs });

    await enqueueJobs(['other']);

    await expect.poll(() => logLines.join()).toContain('the clocks disagree');
    expect(startedGroupIds).toEqual([]);
  },
);

test('deletes the schedule of a job that is no longer registered', async () => {
  await startAndStopRelease(['kept', 'removed']);

  await startAndStopRelease(['kept']);

  const { rows } = await sql`select name from pgboss.schedule`.execute(database);
  expect(rows).toEqual([{ name: 'kept' }]);
});

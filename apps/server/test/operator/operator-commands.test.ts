import { randomUUID } from 'node:crypto';
import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { addMilliseconds, HOUR_MS } from '../../src/infrastructure/clock.ts';
import { defineJob } from '../../src/infrastructure/jobs/job-queue.ts';
import { runJobs, setServerTime } from '../clients/control-client.ts';
import { runCli } from '../clients/run-cli.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestResident,
  signInWithCode,
} from '../factories/members.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';

const ATTEMPT_COUNT = 13;
const { dependencies } = await setUpTestServer({ logger: pino({ enabled: false }) });

async function runNextAttempt() {
  await setServerTime(addMilliseconds(dependencies.clock.now(), 2 * HOUR_MS).toISOString());
  await runJobs();
}

/** Runs a job until it has exhausted its retries. A further attempt succeeds. */
async function createFailedJob() {
  const { jobQueue, database } = dependencies;
  const job = {
    ...defineJob(`job-${randomUUID()}`, z.object({}), { getGroupId: () => null }),
    attemptCount: 0,
  };
  // The CLI reads the system clock.
  await setServerTime(new Date().toISOString());
  await jobQueue.registerJob(job, async () => {
    job.attemptCount += 1;
    if (job.attemptCount <= ATTEMPT_COUNT) {
      throw new Error('Mailbox alva@example.com is full');
    }
  });
  await jobQueue.enqueueJob(database, job, {});
  for (let index = 0; index < ATTEMPT_COUNT; index += 1) {
    await runNextAttempt();
  }
  return job;
}

test('list-failed-jobs names the job and its redacted error', async () => {
  const { name } = await createFailedJob();

  const { jobs } = await runCli(['list-failed-jobs']);

  expect(jobs).toContainEqual(
    expect.objectContaining({ name, error: 'Mailbox [redacted] is full' }),
  );
});

test('retry-failed-jobs runs a failed job again', async () => {
  const job = await createFailedJob();

  await runCli(['retry-failed-jobs']);
  await runNextAttempt();

  expect(job.attemptCount).toBe(ATTEMPT_COUNT + 1);
  expect(await dependencies.jobQueue.listFailedJobs()).toEqual([]);
});

test('retry-failed-jobs refuses an unknown id', async () => {
  const jobId = randomUUID();

  await expect(runCli(['retry-failed-jobs', '--id', jobId])).rejects.toMatchObject({
    stderr: `No failed job has the id ${jobId}\n`,
  });
});

test("grant-admin promotes a resident's membership", async () => {
  const { association, email, apiClient, membershipId } = await createTestResident();

  await runCli(['grant-admin', '--association', association.id, '--email', email]);

  const { membership } = await apiClient.callEndpoint(getSessionEndpoint, {});
  expect(membership).toMatchObject({ id: membershipId, role: 'admin' });
});

test('grant-admin lets a person without an account sign in as admin', async () => {
  const { id } = await createTestAssociation();
  const email = createTestEmail();

  await runCli(['grant-admin', '--association', id, '--email', email]);

  const { apiClient } = await signInWithCode(email);
  const { membership } = await apiClient.callEndpoint(getSessionEndpoint, {});
  expect(membership).toMatchObject({ role: 'admin', association: { id } });
});

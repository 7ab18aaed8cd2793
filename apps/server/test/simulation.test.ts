import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import type { DevelopmentServer } from '../dev/create-development-server.ts';
import { createTemporaryDatabase } from '../dev/databases.ts';
import { createSimulationServer } from '../dev/simulation/create-simulation-server.ts';
import { addMilliseconds, DAY_MS } from '../src/infrastructure/clock.ts';
import { defineJob, defineScheduledJob } from '../src/infrastructure/jobs/job-queue.ts';

async function createDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.dropDatabase());
  return database.url;
}

async function startServer(databaseUrl: string) {
  const server = await createSimulationServer({
    databaseUrl,
    publicUrl: 'http://127.0.0.1',
    fileDirectory: tmpdir(),
  });
  onTestFinished(() => server.app.close());
  return server;
}

function submitForm({ controlApp }: DevelopmentServer, name: string, body: object) {
  return controlApp.inject({ method: 'POST', url: `/simulation/${name}`, body });
}

test('an advance runs scheduled and delayed jobs on their days, in order', async () => {
  const server = await startServer(await createDatabase());
  const { database, clock, jobQueue } = server.dependencies;
  await submitForm(server, 'days', { dayCount: 1 });
  const startTime = clock.now();
  const runs: string[] = [];
  const recordRun = (name: string) => async () => {
    runs.push(`${name} ${Math.round((clock.now().getTime() - startTime.getTime()) / DAY_MS)}`);
  };
  const earlierHour = (startTime.getUTCHours() + 22) % 24;
  const delayedJob = defineJob('delayed', z.object({}), { getGroupId: () => null });
  await jobQueue.registerScheduledJob(
    defineScheduledJob('daily', `0 ${earlierHour} * * *`),
    recordRun('daily'),
  );
  await jobQueue.registerJob(delayedJob, recordRun('delayed'));
  const startAfter = addMilliseconds(startTime, 2 * DAY_MS);
  await jobQueue.enqueueJob(database, delayedJob, {}, { startAfter });

  await submitForm(server, 'days', { dayCount: 2 });

  expect(runs).toEqual(['daily 1', 'daily 2', 'delayed 2']);
});

test('a restarted server keeps the advanced time', async () => {
  const databaseUrl = await createDatabase();
  const server = await startServer(databaseUrl);
  await submitForm(server, 'days', { dayCount: 1 });
  await server.app.close();

  const { app } = await startServer(databaseUrl);

  const { timeMs } = (await app.inject('/development/time')).json();
  expect((timeMs - Date.now()) / DAY_MS).toBeCloseTo(1);
});

test('adds an association with apartmentCount apartments', async () => {
  const server = await startServer(await createDatabase());

  const response = await submitForm(server, 'associations', {
    apartmentCount: 14,
    adminEmail: 'chair@example.com',
  });

  expect(response.statusCode).toBe(303);
  const { database } = server.dependencies;
  expect(await database.selectFrom('apartments').select('id').execute()).toHaveLength(14);
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { TestClock } from 'pg-boss';
import { pino } from 'pino';
import {
  createDevelopmentServer,
  type DevelopmentServer,
} from '../../dev/create-development-server.ts';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { applyDeviceLanguage } from '../../src/core/accounts/language.ts';
import { createSession } from '../../src/core/accounts/sessions.ts';
import { findOrCreateUser } from '../../src/core/accounts/users.ts';
import { createAssociation } from '../../src/core/associations/create-association.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { defineScheduledJob } from '../../src/infrastructure/jobs/job-queue.ts';
import { findFreePort } from './find-free-port.ts';

interface TestServerOptions {
  templateDatabaseName?: string;
  /** With `manual`, time moves only through `setTime`, and jobs run only through `runJobs`. */
  timeMode: 'manual' | 'real';
  overrides?: Partial<Dependencies>;
  addRoutes?: (server: DevelopmentServer) => Promise<void>;
}

/** Drains only the queues that have a due job, because a drain of all queues polls each after every job. */
async function runDueJobs({ database, jobQueue }: Dependencies, jobClock: { now: () => number }) {
  let jobCount;
  do {
    const { rows } = await sql<{ name: string; state: string }>`
      select distinct name, state from pgboss.job
      where state < 'completed' and start_after <= ${new Date(jobClock.now())}
    `.execute(database);
    // A running job can enqueue another and complete before its queue is drained.
    jobCount = rows.filter(({ state }) => state === 'active').length;
    for (const { name } of rows) {
      jobCount += await jobQueue.drainJobs(defineScheduledJob(name, ''));
    }
  } while (jobCount > 0);
}

/** Has the effect of a sign-in, without the e-mail code and its attempt limits. */
async function createTestSession(
  { database, clock }: Dependencies,
  { email, name }: { email: string; name?: string },
) {
  return database.transaction().execute(async (transaction) => {
    const userId = await findOrCreateUser(transaction, clock, email);
    if (name !== undefined) {
      await applyDeviceLanguage(transaction, userId, 'en');
      await transaction
        .updateTable('users')
        .set({ name, suggestedName: '' })
        .where('id', '=', userId)
        .execute();
    }
    return createSession(transaction, clock, { userId, deviceName: 'Test phone' });
  });
}

/** Starts the server with its fakes, on loopback, with a database and a file directory of its own. */
export async function startTestServer({
  templateDatabaseName,
  timeMode,
  overrides,
  addRoutes,
}: TestServerOptions) {
  const database = await createTemporaryDatabase(templateDatabaseName);
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'brf-files-'));
  const port = await findFreePort();
  const serverUrl = `http://127.0.0.1:${port}`;

  const jobClock = timeMode === 'manual' ? new TestClock() : undefined;
  let offsetMs = 0;
  let readCount = 0;
  // Manual time advances 1 ms per read, so that records sort in creation order.
  const readElapsedMs = () => (timeMode === 'manual' ? readCount++ : Date.now());
  const clock = { now: () => new Date(readElapsedMs() + offsetMs) };

  async function setTime(time: string) {
    offsetMs = Date.parse(time) - readElapsedMs();
    await jobClock?.setTime(time);
  }

  const logLines: string[] = [];
  const logger = pino({ level: 'warn' }, { write: (line) => logLines.push(line) });

  const { app, controlApp, dependencies, fakes } = await createDevelopmentServer({
    databaseUrl: database.url,
    publicUrl: serverUrl,
    fileDirectory,
    jobQueueOptions: { clock: jobClock, useListenNotify: timeMode === 'real', schedule: false },
    overrides: { clock, logger, ...overrides },
  });

  // The client side of these routes is control-client.ts.
  controlApp.post<{ Body: { name: string; adminEmail: string } }>('/associations', ({ body }) =>
    createAssociation(dependencies, body),
  );
  controlApp.post<{ Body: { time: string } }>('/time', ({ body }) => setTime(body.time));
  controlApp.post<{ Body: { name?: string } }>('/jobs', async ({ body }) => {
    if (body.name !== undefined) {
      await dependencies.jobQueue.enqueueJob(
        dependencies.database,
        defineScheduledJob(body.name, ''),
        {},
      );
    }
    await runDueJobs(dependencies, jobClock ?? Date);
  });
  controlApp.post<{ Body: { email: string; name?: string } }>('/sessions', ({ body }) =>
    createTestSession(dependencies, body),
  );
  controlApp.post<{ Body: { email: string } }>('/mails', ({ body }) =>
    fakes.mailer.requests.filter(({ to }) => to === body.email),
  );

  controlApp.post<{ Body: { time: string } }>('/reset', async ({ body }) => {
    Object.values(fakes).forEach((fake) => fake.resetBehaviour());
    logLines.length = 0;
    await setTime(body.time);
  });

  await addRoutes?.({ app, controlApp, dependencies, fakes });
  await app.listen({ host: '127.0.0.1', port });
  const controlUrl = await controlApp.listen({ host: '127.0.0.1', port: 0 });

  return {
    urls: { serverUrl, controlUrl, databaseUrl: database.url },
    dependencies,
    fakes,
    fileDirectory,
    /** The warnings and errors since the last reset. */
    logLines,
    async stopServer() {
      await app.close();
      await database.dropDatabase();
      await rm(fileDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

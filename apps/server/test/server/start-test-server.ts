import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TestClock } from 'pg-boss';
import {
  createDevelopmentServer,
  type DevelopmentServer,
} from '../../dev/create-development-server.ts';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { createAssociation } from '../../src/core/associations/create-association.ts';
import { sendNotificationMailJob } from '../../src/core/notifications/send-mail.ts';
import { deliverNotificationsJob } from '../../src/core/notifications/send-notifications.ts';
import { sendPushesJob } from '../../src/core/notifications/send-pushes.ts';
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

  const { app, controlApp, dependencies, fakes } = await createDevelopmentServer({
    databaseUrl: database.url,
    publicUrl: serverUrl,
    fileDirectory,
    jobQueueOptions: { clock: jobClock, useListenNotify: timeMode === 'real', schedule: false },
    overrides: { clock, ...overrides },
  });

  // The client side of these routes is control-client.ts.
  controlApp.post<{ Body: { name: string; adminEmail: string } }>('/associations', ({ body }) =>
    createAssociation(dependencies, body),
  );
  controlApp.post<{ Body: { time: string } }>('/time', async ({ body }) => {
    offsetMs = Date.parse(body.time) - readElapsedMs();
    await jobClock?.setTime(body.time);
  });
  controlApp.post<{ Body: { name?: string } }>('/jobs', async ({ body }) => {
    if (body.name !== undefined) {
      await dependencies.jobQueue.enqueueJob(
        dependencies.database,
        defineScheduledJob(body.name, ''),
        {},
      );
    }
    // A drain of all queues polls each of them after every job, so the busiest ones go first.
    for (const job of [deliverNotificationsJob, sendPushesJob, sendNotificationMailJob]) {
      await dependencies.jobQueue.drainJobs(job);
    }
    await dependencies.jobQueue.drainJobs();
  });
  controlApp.post('/reset-fakes', async () =>
    Object.values(fakes).forEach((fake) => fake.resetBehaviour()),
  );

  await addRoutes?.({ app, controlApp, dependencies, fakes });
  await app.listen({ host: '127.0.0.1', port });
  const controlUrl = await controlApp.listen({ host: '127.0.0.1', port: 0 });

  return {
    urls: { serverUrl, controlUrl, databaseUrl: database.url },
    dependencies,
    fakes,
    fileDirectory,
    async stopServer() {
      await app.close();
      await database.dropDatabase();
      await rm(fileDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

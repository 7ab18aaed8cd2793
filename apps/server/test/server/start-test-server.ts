import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TestClock } from 'pg-boss';
import { pino } from 'pino';
import {
  createDevelopmentServer,
  type DevelopmentServer,
} from '../../dev/create-development-server.ts';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { JobQueueOptions } from '../../src/infrastructure/jobs/job-queue.ts';
import { registerControlRoutes } from './control-routes.ts';
import { findFreePort } from './find-free-port.ts';

interface TestServerOptions {
  templateDatabaseName?: string;
  /** With `manual`, time moves only through `setTime`, and jobs run only through `runJobs`. */
  timeMode: 'manual' | 'real';
  jobQueueOptions?: JobQueueOptions;
  overrides?: Partial<Dependencies>;
  addRoutes?: (server: DevelopmentServer) => Promise<void>;
}

/** Starts the server with its fakes, on loopback, with a database and a file directory of its own. */
export async function startTestServer({
  templateDatabaseName,
  timeMode,
  jobQueueOptions,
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
    jobQueueOptions: {
      clock: jobClock,
      useListenNotify: timeMode === 'real',
      schedule: false,
      // With one connection, idle workers claim jobs in priority order instead of racing.
      max: 1,
      ...jobQueueOptions,
    },
    // Table tests send thousands of requests as one account.
    overrides: { clock, logger, maxRequestsPerMinute: 1_000_000, ...overrides },
  });

  registerControlRoutes(
    { app, controlApp, dependencies, fakes },
    { setTime, jobClock: jobClock ?? Date, logLines },
  );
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

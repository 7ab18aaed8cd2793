import {
  createTemplateDatabase,
  forkTestProcess,
} from '../../server/test/server/test-processes.ts';

/** Starts one server process, with a database of its own, per Jest worker. They stop when Jest exits. */
export default async function startWorkerServers({ maxWorkers }: { maxWorkers: number }) {
  const templateDatabaseName = await createTemplateDatabase();
  const serverUrls = await Promise.all(
    Array.from({ length: maxWorkers }, () =>
      forkTestProcess('apps/server/test/server/server-process.ts', [templateDatabaseName]),
    ),
  );
  process.env.TEST_SERVER_URLS = JSON.stringify(serverUrls);
}

// Creates a database with the tables and the job queues, sends its name to the parent, and drops it on disconnect.
import { tmpdir } from 'node:os';
import { createDevelopmentServer } from '../../dev/create-development-server.ts';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { exitWithError } from '../../src/infrastructure/exit-with-error.ts';

const database = await createTemporaryDatabase().catch(exitWithError);
process.once('disconnect', () => void database.dropDatabase());
const { app } = await createDevelopmentServer({
  databaseUrl: database.url,
  publicUrl: 'http://127.0.0.1',
  fileDirectory: tmpdir(),
  jobQueueOptions: { schedule: false },
});
await app.close();
process.send?.(database.name);

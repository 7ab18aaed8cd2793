import Fastify from 'fastify';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../../test/databases/database-proxy.ts';
import { createEmptyDatabase } from '../../../test/databases/empty-database.ts';
import { connectDatabase } from '../database/database.ts';
import { registerHealthRoutes } from './health-routes.ts';

test('/ready answers 503 without waiting for the query timeout', async () => {
  const { url, dropDatabase } = await createEmptyDatabase();
  onTestFinished(dropDatabase);
  using proxy = await startDatabaseProxy(url);
  const databaseLogLines: string[] = [];
  const database = await connectDatabase(
    proxy.url,
    pino({}, { write: (line) => databaseLogLines.push(line) }),
  );
  onTestFinished(() => database.destroy());
  const app = Fastify();
  registerHealthRoutes(app, database);
  expect((await app.inject('/ready')).statusCode).toBe(200);

  proxy.stallConnections();

  expect((await app.inject('/ready')).statusCode).toBe(503);
  // The query timeout would have logged a lost connection.
  expect(databaseLogLines).toEqual([]);
});

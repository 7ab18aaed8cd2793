import { AbortedTransactionError, sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/databases.ts';
import { startDatabaseProxy } from '../../../../test/databases/database-proxy.ts';
import { connectClient } from '../connect-client.ts';
import { connectDatabase, notifyAfterCommit, type Database } from '../database.ts';
import { runAsWorkload } from './connection-pools.ts';
import { NOTIFY_CHANNEL } from './connection.ts';

const logger = pino({ level: 'silent' });
const { url, dropDatabase } = await createTemporaryDatabase(inject('templateDatabaseName'));
const database = await connectDatabase(url, logger);
afterAll(async () => {
  await database.destroy();
  await dropDatabase();
});

async function collectPayloads() {
  const client = await connectClient(url);
  onTestFinished(() => client.end());
  const payloads: unknown[] = [];
  client.on('notification', ({ payload }) => payloads.push(payload));
  await client.query(`listen ${NOTIFY_CHANNEL}`);
  return payloads;
}

function commitPayload(target: Database, payload: string) {
  return target.transaction().execute((transaction) => notifyAfterCommit(transaction, [payload]));
}

test('a rollback undoes the statement that was pipelined with BEGIN', async () => {
  const transaction = await database.startTransaction().execute();
  await sql`create table rolled_back ()`.execute(transaction);

  await transaction.rollback().execute();

  await expect(sql`select from rolled_back`.execute(database)).rejects.toThrow('does not exist');
});

test('a transaction fails if its callback has caught a failed statement', async () => {
  const result = database.transaction().execute(async (transaction) => {
    await sql`select 1 / 0`.execute(transaction).catch(() => {});
  });

  await expect(result).rejects.toThrow(AbortedTransactionError);
});

test('applies the isolation level and the access mode', async () => {
  const { rows } = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((transaction) =>
      sql`select current_setting('transaction_isolation') as level,
        current_setting('transaction_read_only') as read_only`.execute(transaction),
    );

  expect(rows).toEqual([{ level: 'repeatable read', readOnly: 'on' }]);
});

test('sends the payloads of a commit, and not those of a rollback', async () => {
  const payloads = await collectPayloads();
  const transaction = await database.startTransaction().execute();
  await notifyAfterCommit(transaction, ['rolled back']);
  await transaction.rollback().execute();

  await commitPayload(database, 'committed');

  await expect.poll(() => payloads).toEqual(['committed']);
});

test('sends the pending payloads before the database is closed', async () => {
  const payloads = await collectPayloads();
  const closingDatabase = await connectDatabase(url, logger);
  await commitPayload(closingDatabase, 'first');
  await commitPayload(closingDatabase, 'second');

  await closingDatabase.destroy();

  await expect.poll(() => payloads).toEqual(['first', 'second']);
});

test('a prepared `select *` returns a column that was added later', async () => {
  await sql`create table widened as select 1 as id`.execute(database);
  const query = sql`select * from widened where id = ${1}`;
  await query.execute(database);

  await sql`alter table widened add column added_value integer default 2`.execute(database);

  expect((await query.execute(database)).rows).toEqual([{ id: 1, addedValue: 2 }]);
});

test('an added column fails only the first transaction with a prepared `select *`', async () => {
  await sql`create table extended as select 1 as id`.execute(database);
  const runTransaction = () =>
    database
      .transaction()
      .execute((transaction) => sql`select * from extended where id = ${1}`.execute(transaction));
  await runTransaction();

  await sql`alter table extended add column added_value integer default 2`.execute(database);

  await expect(runTransaction()).rejects.toThrow('cached plan must not change result type');
  expect((await runTransaction()).rows).toEqual([{ id: 1, addedValue: 2 }]);
});

test('an interactive query runs while 30 background transactions wait', async () => {
  const { promise: release, resolve: releaseTransactions } = Promise.withResolvers<void>();
  const transactions = Array.from({ length: 30 }, () =>
    runAsWorkload('background', () => database.transaction().execute(() => release)),
  );

  const { rows } = await sql`select 1 as value`.execute(database).finally(releaseTransactions);

  await Promise.all(transactions);
  expect(rows).toEqual([{ value: 1 }]);
});

test('one unanswered query replaces the connections of every pool', async () => {
  using proxy = await startDatabaseProxy(url);
  await using proxiedDatabase = await connectDatabase(proxy.url, logger);
  const executeQuery = () => sql`select 1 as value`.execute(proxiedDatabase);
  await Promise.all([executeQuery(), runAsWorkload('background', executeQuery)]);
  proxy.stallConnections();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  await Promise.all([
    expect(executeQuery()).rejects.toThrow('PostgreSQL did not respond in 10000 ms'),
    vi.advanceTimersByTimeAsync(10_000),
  ]);

  expect((await runAsWorkload('background', executeQuery)).rows).toEqual([{ value: 1 }]);
});

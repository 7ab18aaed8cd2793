import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { createBatchQuery } from './batch-query.ts';
import type { GetParameter } from './precompile-query.ts';

const { database } = (await setUpTestServer()).dependencies;

const loadEcho = createBatchQuery(
  { inputText: 'text' },
  (_database, getParameter: GetParameter<{ inputText: string }>) =>
    sql<{ text: string; transactionId: number }>`json_build_object(
      'text', ${getParameter('inputText')}, 'transaction_id', txid_current())`,
);

test('each concurrent call gets the result for its own values', async () => {
  const texts = Array.from({ length: 50 }, (_value, index) => `"å', ${index}`);

  const results = await Promise.all(texts.map((inputText) => loadEcho(database, { inputText })));

  expect(results.map(({ text }) => text)).toEqual(texts);
});

test('concurrent calls share one statement', async () => {
  const [first, second] = await Promise.all([
    loadEcho(database, { inputText: 'a' }),
    loadEcho(database, { inputText: 'b' }),
  ]);

  expect(second.transactionId).toBe(first.transactionId);
});

test('a later call with the same values reads the database again', async () => {
  const values = { inputText: 'a' };
  const first = await loadEcho(database, values);

  const second = await loadEcho(database, values);

  expect(second.transactionId).not.toBe(first.transactionId);
});

import { expect, test } from 'vitest';
import { iterateWithoutBlocking } from './iterate-without-blocking.ts';

const items = Array.from({ length: 2500 }, (_value, index) => index);

test('returns every item in order', async () => {
  expect(await Array.fromAsync(iterateWithoutBlocking(items))).toEqual(items);
});

test('a pending callback runs before the iteration ends', async () => {
  const events: string[] = [];
  setImmediate(() => events.push('callback'));

  await Array.fromAsync(iterateWithoutBlocking(items));

  expect(events).toEqual(['callback']);
});

import { pino } from 'pino';
import { expect, test } from 'vitest';
import { NotifyBuffer } from './notify-buffer.ts';

function createBuffer({ failureCount }: { failureCount: number }) {
  const sentBatches: string[][] = [];
  let attemptCount = 0;
  const buffer = new NotifyBuffer(
    async (payloads) => {
      attemptCount += 1;
      if (attemptCount <= failureCount) {
        throw new Error('Connection lost');
      }
      sentBatches.push(payloads);
    },
    pino({ level: 'silent' }),
  );
  return { buffer, sentBatches };
}

test('payloads that arrive during a send share the next one, without duplicates', async () => {
  const { buffer, sentBatches } = createBuffer({ failureCount: 0 });

  buffer.addPayloads(['posts']);
  buffer.addPayloads(['posts', 'news']);
  buffer.addPayloads(['news']);
  await buffer.close();

  expect(sentBatches).toEqual([['posts'], ['posts', 'news']]);
});

test('retries a failed send', async () => {
  const { buffer, sentBatches } = createBuffer({ failureCount: 1 });

  buffer.addPayloads(['posts']);

  await expect.poll(() => sentBatches).toEqual([['posts']]);
});

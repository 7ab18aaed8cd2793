import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpLockGateway } from './http-lock-gateway.ts';

const command = { lockId: 'L7', action: 'unlock', requestedBy: 'uid' } as const;

async function startGateway(status: number, body: unknown) {
  const requests: object[] = [];
  const app = Fastify({ forceCloseConnections: true });
  app.post('/commands', (request, reply) => {
    requests.push({ authorization: request.headers.authorization, body: request.body });
    return reply.code(status).header('location', '/commands').send(body);
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return {
    requests,
    gateway: createHttpLockGateway({ url: `${origin}/commands`, token: 'secret' }),
  };
}

test('posts the command as JSON with the bearer token', async () => {
  const { gateway, requests } = await startGateway(200, { result: 'ok', state: 'unlocked' });

  await gateway.sendCommand(command);

  expect(requests).toEqual([{ authorization: 'Bearer secret', body: command }]);
});

test.each([
  [200, { result: 'ok', state: 'unlocked' }, 'unlocked'],
  [200, { result: 'ok', state: 'locked' }, 'locked'],
  [200, { result: 'ok', state: 'jammed' }, 'jammed'],
  [200, { result: 'ok', state: 'locking' }, 'unavailable'],
  [200, { result: 'error', state: 'locked' }, 'unavailable'],
  [500, { result: 'ok', state: 'locked' }, 'unavailable'],
  [503, { result: 'error' }, 'unavailable'],
])('status %i with %j means %s', async (status, body, expectedState) => {
  const { gateway } = await startGateway(status, body);

  expect(await gateway.sendCommand(command)).toBe(expectedState);
});

test.each([200, 307, 401, 503])(
  'status %i without a valid body fails after one request',
  async (status) => {
    const { gateway, requests } = await startGateway(status, 'Not JSON');

    await expect(gateway.sendCommand(command)).rejects.toThrow();

    expect(requests).toHaveLength(1);
  },
);

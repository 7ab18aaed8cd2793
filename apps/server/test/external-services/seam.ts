import { randomBytes, randomUUID } from 'node:crypto';
import { createFake } from '@seamapi/fake-seam-connect';
import Fastify from 'fastify';
import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';
import { FakeService } from '../../dev/fakes/fake-service.ts';
import { createSeamLockVendor } from '../../src/integrations/lock-vendor/seam-lock-vendor.ts';

const COMMAND_PATH_PATTERN = /^\/locks\/(un)?lock_door/;

/**
 * Starts Seam's own fake and returns an adapter for it. The fake always responds at once, so a proxy
 * applies `service.behaviour`, records the commands, and calls `hooks.afterCommand`.
 */
export async function startFakeSeam(timeoutMs: number) {
  const fake = await createFake();
  const seed = await fake.seed();
  const fakeUrl = `http://127.0.0.1:${(await fake.startServer()).port}`;
  const service = new FakeService<string>();
  const hooks = { afterCommand() {} };

  const proxy = Fastify({ forceCloseConnections: true });
  proxy.all('*', async ({ url, method, headers, body }, reply) => {
    const isCommand = COMMAND_PATH_PATTERN.test(url);
    if (isCommand) {
      service.requests.push(url);
    }
    await service.applyBehaviour();
    const response = await fetch(fakeUrl + url, {
      method,
      headers: { authorization: String(headers.authorization), 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (isCommand) {
      hooks.afterCommand();
    }
    return reply
      .code(response.status)
      .type('application/json')
      .send(await response.text());
  });
  const endpoint = await proxy.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    await proxy.close();
    await fake.stopServer();
  });

  const webhookSecret = `whsec_${randomBytes(24).toString('base64')}`;
  const apiKey = seed.seam_apikey1_token;
  return {
    vendor: createSeamLockVendor({ apiKey, webhookSecret, endpoint, timeoutMs }),
    service,
    hooks,
    database: fake.database,

    async connectAccount(pageId: string) {
      await fetch(`${fakeUrl}/_fake/complete_connect_webview`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ connect_webview_id: pageId }),
      });
    },

    /** The fake delivers no webhooks, so this signs `event` as Seam's sender does. */
    signEvent: (event: object, sentAt = new Date()) => {
      const body = JSON.stringify(event);
      const id = randomUUID();
      const headers = {
        'svix-id': id,
        'svix-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'svix-signature': new Webhook(webhookSecret).sign(id, sentAt, body),
      };
      return { body, headers };
    },
  };
}

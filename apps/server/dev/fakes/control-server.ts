import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { loadTemplate, sendPage } from '../../src/infrastructure/http/pages.ts';
import { accountEventSchema } from './fake-accounts.ts';
import { chargeEventSchema } from './fake-charge.ts';
import { lockChangeSchema, type FakeLockVendor } from './fake-lock-vendor.ts';
import type { FakePaymentProvider } from './fake-payment-provider.ts';
import type { FakeService } from './fake-service.ts';

const renderControlPage = loadTemplate(new URL('control-page.eta', import.meta.url));

const behaviourSchema = z.object({
  delayMs: z.coerce.number().min(0).default(0),
  isFailing: z.union([z.boolean(), z.stringbool()]).default(false),
});

/** Shows what the fakes have received and sets their behaviour. It reveals sign-in codes: listen on loopback only. */
export async function createControlServer(
  fakes: Record<string, FakeService<unknown>> & {
    paymentProvider: FakePaymentProvider;
    lockVendor: FakeLockVendor;
  },
): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.get('/', (_request, reply) =>
    sendPage(reply, {
      language: 'en',
      title: 'Fake services',
      bodyHtml: renderControlPage({ fakes }),
    }),
  );
  for (const [name, fake] of Object.entries(fakes)) {
    app.get(`/fakes/${name}`, () => fake.requests);
    app.post(`/fakes/${name}`, (request, reply) => {
      fake.behaviour = behaviourSchema.parse(request.body);
      return reply.code(204).send();
    });
  }
  app.post('/charge-events', async (request, reply) => {
    await fakes.paymentProvider.applyChargeEvent(chargeEventSchema.parse(request.body));
    return reply.code(204).send();
  });
  app.post('/account-events', async (request, reply) => {
    await fakes.paymentProvider.applyAccountEvent(accountEventSchema.parse(request.body));
    return reply.code(204).send();
  });
  app.post('/lock-changes', async (request, reply) => {
    await fakes.lockVendor.applyLockChange(lockChangeSchema.parse(request.body));
    return reply.code(204).send();
  });
  return app;
}

import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { SUPPLIER_UPDATES_PATH } from '../../src/core/suppliers/webhooks.ts';
import { getLocalDate } from '../../src/infrastructure/calendar.ts';
import { createHttpSupplierWebhook } from '../../src/integrations/supplier-webhook/http-supplier-webhook.ts';
import type { WebhookTarget } from '../../src/integrations/supplier-webhook/supplier-webhook.ts';
import { FakeService } from './fake-service.ts';

const SECRET = `whsec_${Buffer.from('development-only-supplier-secret').toString('base64')}`;
const PORT_OFFSET = 2;

export const FAKE_QUOTE = {
  status: 'quoted',
  grossOre: 480_000,
  labourOre: 360_000,
  message: 'Priset gäller arbete, material och bortforsling.',
} as const;

const FAKE_CONFIRMATION = { status: 'confirmed', message: 'Vi kommer mellan 9 och 11.' };

const orderSchema = z.looseObject({
  type: z.enum(['service_order', 'grocery_order']),
  orderId: z.uuid(),
  status: z.string(),
  mode: z.string().optional(),
  preferredDate: z.string().optional(),
  createdAt: z.string().optional(),
  isSeriesEnded: z.boolean().optional(),
});
type ReceivedOrder = z.infer<typeof orderSchema>;

/** Only work that is ordered for the same day is invoiced. Other work stays open, so that cancelling it can be tried. */
function listUpdates(order: ReceivedOrder): object[] {
  const { status, mode, preferredDate = '', createdAt = '' } = order;
  if (order.isSeriesEnded === true) {
    return [];
  }
  switch (status) {
    case 'requested':
      return [FAKE_QUOTE];
    case 'accepted':
      return preferredDate <= getLocalDate(new Date(createdAt), 'Europe/Stockholm')
        ? [{ status: 'done' }]
        : [FAKE_CONFIRMATION];
    case 'placed':
      return ['acknowledged', 'packed', mode === 'delivery' ? 'out' : 'ready', 'completed'].map(
        (nextStatus) => ({ status: nextStatus }),
      );
    default:
      return [];
  }
}

/** An HTTP server on loopback that verifies signed orders and answers with signed updates. */
export class FakeSupplier extends FakeService<ReceivedOrder> {
  /** The delay before each update. */
  stepDelayMs = 10_000;
  readonly #app = Fastify({ forceCloseConnections: true });
  readonly #shutdown = new AbortController();
  readonly #publicUrl: string;

  constructor(publicUrl: string) {
    super();
    this.#publicUrl = publicUrl;
  }

  /** With `manual`, the supplier only records its orders. */
  getWebhookTarget(supplierId: string, mode: 'automatic' | 'manual'): WebhookTarget {
    return { url: `${this.#app.listeningOrigin}/${mode}/${supplierId}`, secret: SECRET };
  }

  async startServer(): Promise<void> {
    this.#app.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      (_request, body, done) => done(null, body),
    );
    this.#app.post<{ Body: string; Params: { mode: string; supplierId: string } }>(
      '/:mode/:supplierId',
      async ({ body, headers, params }, reply) => {
        const textHeaders = z.record(z.string(), z.string()).parse(headers);
        const order = orderSchema.parse(new Webhook(SECRET).verify(body, textHeaders));
        await this.applyBehaviour();
        this.requests.push(order);
        if (params.mode === 'automatic') {
          void this.#advanceOrder(params.supplierId, order);
        }
        return reply.code(204).send();
      },
    );
    // The development database stores the webhook URL, so the port should survive a restart.
    const port = Number(new URL(this.#publicUrl).port) + PORT_OFFSET;
    await this.#app
      .listen({ host: '127.0.0.1', port })
      .catch(() => this.#app.listen({ host: '127.0.0.1', port: 0 }));
  }

  async stopServer(): Promise<void> {
    this.#shutdown.abort();
    await this.#app.close();
  }

  async #advanceOrder(supplierId: string, order: ReceivedOrder): Promise<void> {
    const { type, orderId } = order;
    const target = {
      url: `${this.#publicUrl}${SUPPLIER_UPDATES_PATH}/${supplierId}`,
      secret: SECRET,
    };
    try {
      for (const update of listUpdates(order)) {
        await sleep(this.stepDelayMs, undefined, { signal: this.#shutdown.signal });
        await createHttpSupplierWebhook().sendMessage(target, { type, orderId, ...update });
      }
    } catch (error) {
      if (!this.#shutdown.signal.aborted) {
        console.log(`The fake supplier stopped advancing order ${orderId}: ${String(error)}`);
      }
    }
  }
}

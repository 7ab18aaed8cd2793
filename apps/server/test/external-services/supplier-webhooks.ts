import { setSupplierWebhook, SUPPLIER_UPDATES_PATH } from '../../src/core/suppliers/webhooks.ts';
import { createSignedHeaders } from '../../src/integrations/supplier-webhook/http-supplier-webhook.ts';
import { runJobs } from '../clients/control-client.ts';
import type { TestServer } from '../server/start-test-server.ts';

/** Points a supplier at the fake, and returns functions that act as that supplier. */
export async function attachTestWebhook(
  { dependencies, fakes }: TestServer,
  supplierId: string,
  mode: 'automatic' | 'manual' = 'manual',
) {
  const target = fakes.supplier.getWebhookTarget(supplierId, mode);
  await setSupplierWebhook(dependencies, supplierId, target);
  return {
    /** Runs the due jobs, then returns what the supplier has received about the order. */
    async listMessages(orderId: string) {
      await runJobs();
      return fakes.supplier.requests.filter((message) => message.orderId === orderId);
    },
    async postUpdate(update: object | string, { secret = target.secret, time = new Date() } = {}) {
      const body = typeof update === 'string' ? update : JSON.stringify(update);
      const response = await fetch(
        `${dependencies.publicUrl}${SUPPLIER_UPDATES_PATH}/${supplierId}`,
        {
          method: 'POST',
          headers: createSignedHeaders(secret, body, time),
          body,
        },
      );
      return response.ok ? { code: 'OK' } : response.json();
    },
  };
}

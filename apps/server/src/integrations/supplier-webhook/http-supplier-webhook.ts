import { createHmac } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type { SupplierWebhook } from './supplier-webhook.ts';

/** A resident waits for the response, so this is below the app's request timeout. */
const TIMEOUT_MS = 10_000;

/** Returns the Standard Webhooks headers. The id is a keyed hash of `body`, so a retry keeps it. */
export function createSignedHeaders(
  secret: string,
  body: string,
  time = new Date(),
): Record<string, string> {
  const messageId = `msg_${createHmac('sha256', secret).update(body).digest('hex').slice(0, 32)}`;
  return {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(time.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, time, body),
  };
}

export function createHttpSupplierWebhook(): SupplierWebhook {
  return {
    async sendMessage({ url, secret }, payload) {
      const body = JSON.stringify(payload);
      const response = await fetch(url, {
        method: 'POST',
        headers: createSignedHeaders(secret, body),
        body,
        // A redirect would send personal data to a URL that the operator has not approved.
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      // The response can echo the request, so it is never read.
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The supplier webhook returned status ${response.status}`);
      }
    },
  };
}

import type { Stripe } from 'stripe';
import { z } from 'zod';
import type { ProviderEvent } from './payment-provider.ts';
import { findChargeReference } from './stripe-charges.ts';

const envelopeSchema = z.object({
  object: z.string(),
  livemode: z.boolean(),
});

const accountNotificationSchema = z.object({
  related_object: z.object({ type: z.literal('v2.core.account'), id: z.string() }),
});

interface SignedWebhook {
  rawBody: Buffer;
  signature: string | string[];
}

function convertSnapshotEvent(event: Stripe.Event): ProviderEvent | null {
  const { object } = event.data;
  const accountId = event.account ?? null;
  if (object.object === 'checkout.session') {
    return { subject: 'payment', reference: object.id };
  }
  if (object.object === 'payout' && accountId !== null) {
    return { subject: 'bankPayout', accountId };
  }
  if (object.object === 'account') {
    return { subject: 'account', accountId: object.id };
  }
  const reference = findChargeReference(event);
  return reference === null ? null : { subject: 'charge', reference, accountId };
}

function convertThinEvent(notification: Stripe.V2.Core.EventNotification): ProviderEvent | null {
  const { data } = accountNotificationSchema.safeParse(notification);
  return data === undefined ? null : { subject: 'account', accountId: data.related_object.id };
}

function parseEvent(
  stripe: Stripe,
  { rawBody, signature }: SignedWebhook,
  secret: string,
  isThinEvent: boolean,
): ProviderEvent | null {
  return isThinEvent
    ? convertThinEvent(stripe.parseEventNotification(rawBody, signature, secret))
    : convertSnapshotEvent(stripe.webhooks.constructEvent(rawBody, signature, secret));
}

/** Each of Stripe's event destinations has its own secret. A live Connect destination also receives test events. */
export function verifyWebhook(
  stripe: Stripe,
  webhook: SignedWebhook,
  { secrets, isLiveMode }: { secrets: string[]; isLiveMode: boolean },
): ProviderEvent | null {
  const { object, livemode } = envelopeSchema.parse(JSON.parse(webhook.rawBody.toString()));
  const errors: unknown[] = [];
  for (const secret of secrets) {
    try {
      const event = parseEvent(stripe, webhook, secret, object === 'v2.core.event');
      return livemode === isLiveMode ? event : null;
    } catch (error) {
      errors.push(error);
    }
  }
  throw new AggregateError(errors, 'The signature matches no webhook secret');
}

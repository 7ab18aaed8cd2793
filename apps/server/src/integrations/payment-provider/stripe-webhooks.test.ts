import { Stripe } from 'stripe';
import { expect, test } from 'vitest';
import { createStripePaymentProvider } from './stripe-payment-provider.ts';

const provider = createStripePaymentProvider({
  secretKey: 'sk_live_local',
  webhookSecrets: ['whsec_platform', 'whsec_connect'],
});

function verifyEvent(fields: object, secret = 'whsec_connect') {
  const payload = JSON.stringify({ object: 'event', livemode: true, ...fields });
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret });
  return provider.verifyWebhook(Buffer.from(payload), { 'stripe-signature': signature });
}

const sessionEvent = { data: { object: { object: 'checkout.session', id: 'cs_1' } } };

test.each([
  ['checkout.session', { subject: 'payment', reference: 'id_1' }],
  ['refund', { subject: 'charge', reference: 'pi_1', accountId: 'acct_1' }],
  ['dispute', { subject: 'charge', reference: 'pi_1', accountId: 'acct_1' }],
  ['payout', { subject: 'bankPayout', accountId: 'acct_1' }],
  ['account', { subject: 'account', accountId: 'id_1' }],
  ['charge', null],
])('a connected account’s event about a %s gives %j', (object, expectedEvent) => {
  const data = { object: { object, id: 'id_1', payment_intent: 'pi_1' } };

  expect(verifyEvent({ account: 'acct_1', data })).toEqual(expectedEvent);
});

test('the platform’s refund event has no account', () => {
  const data = { object: { object: 'refund', payment_intent: 'pi_1' } };

  expect(verifyEvent({ data }, 'whsec_platform')).toMatchObject({ accountId: null });
});

test('a thin event names its account', () => {
  const event = verifyEvent({
    object: 'v2.core.event',
    type: 'v2.core.account[configuration.merchant].capability_status_updated',
    related_object: { id: 'acct_1', type: 'v2.core.account' },
  });

  expect(event).toEqual({ subject: 'account', accountId: 'acct_1' });
});

test('a live server ignores a test event', () => {
  expect(verifyEvent({ ...sessionEvent, livemode: false })).toBeNull();
});

test('an event that is signed with another secret is refused', () => {
  expect(() => verifyEvent(sessionEvent, 'whsec_other')).toThrow(/signature/);
});

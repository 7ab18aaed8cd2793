import { randomUUID } from 'node:crypto';
import { Stripe } from 'stripe';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startStripeServer } from '../../../test/external-services/stripe-server.ts';
import { createStripePaymentProvider } from './stripe-payment-provider.ts';

const WEBHOOK_SECRET = 'whsec_test';
const START_TIME = new Date('2027-02-01T08:00:00Z');

const { clientOptions, events, getPayment, stopServer } = await startStripeServer();
const provider = createStripePaymentProvider({
  secretKey: 'sk_test_local',
  webhookSecret: WEBHOOK_SECRET,
  clientOptions,
});
beforeEach(() => void events.splice(0));
afterAll(stopServer);

async function createOneOffInvoice() {
  const { reference } = await provider.createPayment({
    paymentId: randomUUID(),
    amountOre: 10_000,
    description: 'Sauna',
    returnUrl: 'https://brf.example.com/return-to-app',
  });
  return getPayment(reference);
}

function createEvent(type: string, object: string, intentId: string, offsetSeconds = 0) {
  return {
    id: randomUUID(),
    object: 'event',
    type,
    created: START_TIME.getTime() / 1000 + offsetSeconds,
    data: { object: { object, payment_intent: intentId } },
  };
}

test.each([
  ['refund.created', 'refund', { subject: 'charge', reference: 'pi_1' }],
  ['charge.dispute.closed', 'dispute', { subject: 'charge', reference: 'pi_1' }],
  ['charge.succeeded', 'charge', null],
])('a %s webhook about a %s gives %j', (type, object, expectedEvent) => {
  const payload = JSON.stringify(createEvent(type, object, 'pi_1'));
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: WEBHOOK_SECRET });

  const event = provider.verifyWebhook(Buffer.from(payload), { 'stripe-signature': signature });

  expect(event).toEqual(expectedEvent);
});

test.each([
  ['pending', 'pending'],
  ['requires_action', 'pending'],
  ['succeeded', 'succeeded'],
  ['failed', 'failed'],
  ['canceled', 'failed'],
])(
  'a dashboard refund with status %s is %s, without a transfer id',
  async (status, expectedStatus) => {
    const { id, refunds } = await createOneOffInvoice();
    refunds.push({ id: 're_1', amount: 4000, status, metadata: {} });

    const charge = await provider.findCharge(id);

    expect(charge?.refunds).toEqual([
      { reference: 're_1', transferId: null, status: expectedStatus, amountOre: 4000 },
    ]);
  },
);

test.each([
  { status: 'needs_response', amounts: [-10_000], chargedBackOre: 0 },
  { status: 'won', amounts: [-10_000, 10_000], chargedBackOre: 0 },
  { status: 'lost', amounts: [-10_000], chargedBackOre: 10_000 },
  { status: 'lost', amounts: [-10_000, 4000], chargedBackOre: 6000 },
  { status: 'prevented', amounts: [], chargedBackOre: 0 },
  { status: 'prevented', amounts: [-10_000], chargedBackOre: 10_000 },
])(
  'a $status dispute with balance transactions $amounts charges back $chargedBackOre öre',
  async ({ status, amounts, chargedBackOre }) => {
    const { id, disputes } = await createOneOffInvoice();
    disputes.push({ status, balance_transactions: amounts.map((amount) => ({ amount })) });

    expect(await provider.findCharge(id)).toMatchObject({ chargedBackOre });
  },
);

test('a refund is sent again after it has failed', async () => {
  const { id, refunds } = await createOneOffInvoice();
  const transferId = randomUUID();
  refunds.push({ id: 're_1', amount: 4000, status: 'failed', metadata: { transferId } });

  await provider.refundPayment({ transferId, paymentReference: id, amountOre: 4000 });

  expect(refunds.map(({ status }) => status)).toEqual(['failed', 'succeeded']);
});

test('the changed charges are those with a refund or dispute event since the start time', async () => {
  events.push(
    createEvent('refund.created', 'refund', 'pi_earlier', -1),
    createEvent('refund.created', 'refund', 'pi_refunded'),
    createEvent('refund.failed', 'refund', 'pi_refunded'),
    createEvent('charge.dispute.closed', 'dispute', 'pi_disputed'),
  );

  expect(await provider.listChangedCharges(START_TIME)).toEqual(['pi_refunded', 'pi_disputed']);
});

test('the changed charges cover every page of events', async () => {
  events.push(
    ...Array.from({ length: 101 }, (_, index) =>
      createEvent('refund.created', 'refund', `pi_${index}`),
    ),
  );

  expect(await provider.listChangedCharges(START_TIME)).toHaveLength(101);
});

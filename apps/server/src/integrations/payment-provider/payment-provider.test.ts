import { randomUUID } from 'node:crypto';
import { Stripe } from 'stripe';
import { afterAll, describe, expect, test } from 'vitest';
import { TEST_CARDS } from '../../../dev/fakes/fake-payment-provider-cards.ts';
import { FakePaymentProvider } from '../../../dev/fakes/fake-payment-provider.ts';
import {
  startStripeServer,
  STRIPE_FEE_ORE,
} from '../../../test/external-services/stripe-server.ts';
import { systemClock } from '../../infrastructure/clock.ts';
import { createStripePaymentProvider } from './stripe-payment-provider.ts';

const RETURN_URL = 'https://brf.example.com/return-to-app';
const WEBHOOK_SECRET = 'whsec_test';

const stripeServer = await startStripeServer();
afterAll(stripeServer.stopServer);

const fakeProvider = new FakePaymentProvider('https://brf.example.com', systemClock);
const fake = {
  name: 'the fake',
  provider: fakeProvider,
  feeOre: 0,
  submitPayment: (reference: string, result: 'succeeded' | 'processing') =>
    fakeProvider.submitCard(
      reference,
      { succeeded: TEST_CARDS.succeeds, processing: TEST_CARDS.delayed }[result],
    ),
  completeOnboarding: (accountId: string) => void fakeProvider.onboardings.delete(accountId),
  createWebhook: (reference: string) => fakeProvider.createWebhook({ reference }),
  listAmounts: (reference: string, type: 'refund' | 'payout' | 'payoutReversal') =>
    fakeProvider.requests
      .filter((entry) => entry.paymentReference === reference && entry.type === type)
      .map(({ amountOre }) => amountOre),
};

const stripe = {
  name: 'the Stripe adapter',
  provider: createStripePaymentProvider({
    secretKey: 'sk_test_local',
    webhookSecret: WEBHOOK_SECRET,
    clientOptions: stripeServer.clientOptions,
  }),
  feeOre: STRIPE_FEE_ORE,
  async submitPayment(reference, intentStatus) {
    Object.assign(stripeServer.getPayment(reference), { status: 'complete', intentStatus });
  },
  completeOnboarding: (accountId) => void stripeServer.activeAccountIds.add(accountId),
  createWebhook(reference) {
    const payload = JSON.stringify({
      object: 'event',
      type: 'checkout.session.completed',
      data: { object: { object: 'checkout.session', id: reference } },
    });
    const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: WEBHOOK_SECRET });
    return { payload, headers: { 'stripe-signature': signature } };
  },
  listAmounts(reference, type) {
    const { refunds, transfers, reversals } = stripeServer.getPayment(reference);
    return { refund: refunds, payout: transfers, payoutReversal: reversals }[type].map(
      ({ amount }) => amount,
    );
  },
} satisfies Omit<typeof fake, 'provider'> & { provider: unknown };

function createPaymentInput() {
  return {
    paymentId: randomUUID(),
    amountOre: 10_000,
    description: 'Sauna',
    returnUrl: RETURN_URL,
  };
}

/** Returns a transfer of the whole amount of a new, charged payment. */
async function createOneOffInvoicedPayment(subject: typeof fake | typeof stripe) {
  const { reference } = await subject.provider.createPayment(createPaymentInput());
  await subject.submitPayment(reference, 'succeeded');
  return { transferId: randomUUID(), paymentReference: reference, amountOre: 10_000 };
}

describe.each([fake, stripe])('$name', (subject) => {
  const { provider } = subject;

  test('creates one open payment per payment id', async () => {
    const input = createPaymentInput();

    const payment = await provider.createPayment(input);

    expect(await provider.createPayment(input)).toEqual(payment);
    expect(await provider.getPayment(payment.reference)).toEqual({
      status: 'open',
      amountOre: 10_000,
    });
  });

  test('a cancelled payment is failed', async () => {
    const { reference } = await provider.createPayment(createPaymentInput());

    await provider.cancelPayment(reference);
    await provider.cancelPayment(reference);

    expect(await provider.getPayment(reference)).toMatchObject({ status: 'failed' });
  });

  test.each(['processing', 'succeeded'] as const)(
    'cancelling leaves a payment %s',
    async (status) => {
      const { reference } = await provider.createPayment(createPaymentInput());
      await subject.submitPayment(reference, status);

      await provider.cancelPayment(reference);

      expect(await provider.getPayment(reference)).toMatchObject({ status });
    },
  );

  test('a refund that is repeated after the idempotency keys expire happens once', async () => {
    const refund = { ...(await createOneOffInvoicedPayment(subject)), amountOre: 4000 };

    await provider.refundPayment(refund);
    stripeServer.expireIdempotencyKeys();
    await provider.refundPayment(refund);

    expect(subject.listAmounts(refund.paymentReference, 'refund')).toEqual([4000]);
  });

  test('a repeated payout happens once, less the fee', async () => {
    const payout = await createOneOffInvoicedPayment(subject);

    await provider.createPayout(payout, 'account');
    stripeServer.expireIdempotencyKeys();
    await provider.createPayout(payout, 'account');

    expect(subject.listAmounts(payout.paymentReference, 'payout')).toEqual([
      10_000 - subject.feeOre,
    ]);
  });

  test('a payout that is repeated with a lower amount returns the amount that was sent', async () => {
    const payout = await createOneOffInvoicedPayment(subject);
    await provider.createPayout(payout, 'account');

    expect(await provider.createPayout({ ...payout, amountOre: 0 }, 'account')).toBe(10_000);
  });

  test('a charge lists the server’s refund with its reference and transfer id', async () => {
    const { transferId, paymentReference } = await createOneOffInvoicedPayment(subject);

    const reference = await provider.refundPayment({
      transferId,
      paymentReference,
      amountOre: 4000,
    });

    expect(await provider.findCharge(paymentReference)).toEqual({
      paymentReference,
      refunds: [{ reference, transferId, status: 'succeeded', amountOre: 4000 }],
      chargedBackOre: 0,
    });
  });

  test('a charge that belongs to no payment is null', async () => {
    expect(await provider.findCharge('unknown')).toBeNull();
  });

  test('a repeated payout reversal happens once', async () => {
    const payout = await createOneOffInvoicedPayment(subject);
    await provider.createPayout(payout, 'account');
    const reversal = { ...payout, transferId: randomUUID(), amountOre: 4000 };

    await provider.reversePayout(reversal);
    stripeServer.expireIdempotencyKeys();
    await provider.reversePayout(reversal);

    expect(subject.listAmounts(payout.paymentReference, 'payoutReversal')).toEqual([4000]);
  });

  test('a payee is onboarded only after completing the onboarding', async () => {
    const accountId = await provider.createPayeeAccount({
      payeeId: randomUUID(),
      isIndividual: true,
    });
    expect(await provider.createOnboardingUrl(accountId, RETURN_URL)).toContain(accountId);
    expect(await provider.isPayeeOnboarded(accountId)).toBe(false);

    subject.completeOnboarding(accountId);

    expect(await provider.isPayeeOnboarded(accountId)).toBe(true);
  });

  test('a signed webhook names its payment', () => {
    const { payload, headers } = subject.createWebhook('reference-1');

    expect(provider.verifyWebhook(Buffer.from(payload), headers)).toEqual({
      subject: 'payment',
      reference: 'reference-1',
    });
  });

  test('an altered webhook is refused', () => {
    const { payload, headers } = subject.createWebhook('reference-1');
    const alteredBody = Buffer.from(payload.replace('reference-1', 'reference-2'));

    expect(() => provider.verifyWebhook(alteredBody, headers)).toThrow(/signature/i);
  });
});

test('the Stripe adapter reports a delayed payment method that the bank refuses as failed', async () => {
  const { reference } = await stripe.provider.createPayment(createPaymentInput());

  Object.assign(stripeServer.getPayment(reference), {
    status: 'complete',
    intentStatus: 'requires_payment_method',
  });

  expect(await stripe.provider.getPayment(reference)).toMatchObject({ status: 'failed' });
});

test('the Stripe adapter reverses no more than was paid out', async () => {
  const payout = await createOneOffInvoicedPayment(stripe);
  await stripe.provider.createPayout(payout, 'account');

  await stripe.provider.reversePayout({ ...payout, transferId: randomUUID() });

  expect(stripe.listAmounts(payout.paymentReference, 'payoutReversal')).toEqual([
    10_000 - STRIPE_FEE_ORE,
  ]);
});

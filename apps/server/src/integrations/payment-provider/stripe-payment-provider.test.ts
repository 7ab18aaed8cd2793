import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createAccountInput,
  createPaymentInput,
  createTransferInput,
} from '../../../test/external-services/payment-provider-cases.ts';
import { startStripeServer } from '../../../test/external-services/stripe-server.ts';
import type { Payment } from '../../../test/external-services/stripe/stripe-state.ts';
import { ProviderRefusalError } from './payment-provider.ts';

const START_TIME = new Date('2027-02-01T08:00:00Z');

const { provider, state, router, stopServer } = await startStripeServer();
beforeEach(() => {
  state.events.splice(0);
  state.hasPlatformBalance = true;
});
afterAll(stopServer);

async function createActiveAccount(chargeType: 'direct' | 'held') {
  const accountId = await provider.createPayeeAccount(createAccountInput(chargeType));
  state.getAccount(accountId).capabilityStatus = 'active';
  return accountId;
}

async function createCharge(fields: Partial<Payment> = {}, accountId: string | null = null) {
  const { reference } = await provider.createPayment(createPaymentInput(accountId));
  const stored = state.getPayment(reference, accountId);
  Object.assign(stored, { status: 'complete', intentStatus: 'succeeded' }, fields);
  return { locator: { reference, accountId }, stored };
}

function createDispute(status: string, amounts: number[] = [-10_000]) {
  const transactions = amounts.map((amount, index) => ({ amount, fee: index === 0 ? 20_000 : 0 }));
  return { id: 'dp_1', status, amount: 10_000, balance_transactions: transactions };
}

function createEvent(type: string, object: string, intentId: string, offsetSeconds = 0) {
  return {
    id: randomUUID(),
    type,
    created: START_TIME.getTime() / 1000 + offsetSeconds,
    data: { object: { object, payment_intent: intentId } },
  };
}

test.each([
  ['requires_payment_method', 'failed'],
  ['processing', 'processing'],
] as const)('a completed session whose intent is %s is %s', async (intentStatus, status) => {
  const { locator } = await createCharge({ intentStatus });

  await provider.cancelPayment(locator);

  expect(await provider.getPayment(locator)).toMatchObject({ status });
});

test('a payment has no fee until it has a balance transaction', async () => {
  const { locator } = await createCharge({ hasBalanceTransaction: false });

  expect(await provider.getPayment(locator)).toMatchObject({ status: 'succeeded', feeOre: null });
});

describe('after the cause of a refusal is gone', () => {
  async function createRefusedRefund() {
    const { locator, stored } = await createCharge({ disputes: [createDispute('needs_response')] });
    const refund = createTransferInput(locator);
    await expect(provider.refundPayment(refund)).rejects.toThrow(ProviderRefusalError);
    stored.disputes = [];
    return refund;
  }

  test('the same attempt is refused again', async () => {
    await expect(provider.refundPayment(await createRefusedRefund())).rejects.toThrow('disputed');
  });

  test('the next attempt of a refund succeeds', async () => {
    const refund = await provider.refundPayment({ ...(await createRefusedRefund()), attempt: 1 });

    expect(refund.status).toBe('succeeded');
  });

  test('the next attempt of a transfer succeeds', async () => {
    const accountId = await createActiveAccount('held');
    const restoration = createTransferInput((await createCharge()).locator);
    state.hasPlatformBalance = false;
    await expect(provider.restorePayout(restoration, accountId)).rejects.toThrow(
      ProviderRefusalError,
    );
    state.hasPlatformBalance = true;

    await provider.restorePayout({ ...restoration, attempt: 1 }, accountId);

    expect(state.getTransferredOre(accountId)).toBe(10_000);
  });
});

test('status 500 is not a ProviderRefusalError, and the repeated call finds its effect', async () => {
  const { locator, stored } = await createCharge();
  const refund = createTransferInput(locator, 4000);
  router.failsAfterNextEffect = true;
  await expect(provider.refundPayment(refund)).rejects.not.toBeInstanceOf(ProviderRefusalError);

  await provider.refundPayment(refund);

  expect(stored.refunds).toHaveLength(1);
});

test.each([
  ['pending', 'pending'],
  ['requires_action', 'pending'],
  ['failed', 'failed'],
  ['canceled', 'failed'],
])('a refund with status %s is returned as %s', async (refundStatus, status) => {
  const { locator } = await createCharge({ refundStatus });

  expect(await provider.refundPayment(createTransferInput(locator))).toMatchObject({ status });
});

test.each([
  { attempt: 0, status: 'failed' },
  { attempt: 1, status: 'pending' },
])(
  'after a pending refund has failed, attempt $attempt is $status',
  async ({ attempt, status }) => {
    const { locator, stored } = await createCharge({ refundStatus: 'pending' });
    const refund = createTransferInput(locator);
    await provider.refundPayment(refund);
    stored.refunds[0].status = 'failed';

    expect(await provider.refundPayment({ ...refund, attempt })).toMatchObject({ status });
  },
);

test('a direct charge lists a dashboard refund without a transfer id', async () => {
  const refunds = [{ id: 're_1', amount: 4000, status: 'succeeded', metadata: {} }];
  const { locator } = await createCharge({ refunds }, await createActiveAccount('direct'));

  expect((await provider.findCharge(locator))?.refunds).toEqual([
    { reference: 're_1', transferId: null, status: 'succeeded', amountOre: 4000 },
  ]);
});

test('a charge that belongs to no payment is null', async () => {
  expect(await provider.findCharge({ reference: 'unknown', accountId: null })).toBeNull();
});

test.each([
  ['needs_response', [-10_000], { status: 'open', withdrawnOre: 10_000, feeOre: 20_000 }],
  ['warning_closed', [], { status: 'won', withdrawnOre: 0, feeOre: 0 }],
  ['won', [-10_000, 10_000], { status: 'won', withdrawnOre: 0 }],
  ['lost', [-10_000, 4000], { status: 'lost', withdrawnOre: 6000 }],
  ['prevented', [], { status: 'lost', withdrawnOre: 0 }],
])('a %s dispute with balance transactions %j is %j', async (status, amounts, expectedDispute) => {
  const { locator } = await createCharge({ disputes: [createDispute(status, amounts)] });

  expect((await provider.findCharge(locator))?.disputes).toMatchObject([expectedDispute]);
});

test('the changed charges are the account’s with a refund or dispute event since the start time', async () => {
  state.events.push(
    createEvent('refund.created', 'refund', 'pi_earlier', -1),
    createEvent('refund.created', 'refund', 'pi_refunded'),
    createEvent('refund.failed', 'refund', 'pi_refunded'),
    createEvent('charge.dispute.created', 'dispute', 'pi_disputed'),
    { ...createEvent('refund.created', 'refund', 'pi_direct'), account: 'acct_1' },
  );

  expect(await provider.listChangedCharges(null, START_TIME)).toEqual([
    'pi_refunded',
    'pi_disputed',
  ]);
  expect(await provider.listChangedCharges('acct_1', START_TIME)).toEqual(['pi_direct']);
});

test('the changed charges cover every page of events', async () => {
  state.events.push(
    ...Array.from({ length: 101 }, (_, index) =>
      createEvent('refund.created', 'refund', `pi_${index}`),
    ),
  );

  expect(await provider.listChangedCharges(null, START_TIME)).toHaveLength(101);
});

test('an account that the platform cannot access is inactive', async () => {
  expect(await provider.isAccountActive('acct_disconnected')).toBe(false);
});

test('the bank payouts omit one in transit', async () => {
  const accountId = await createActiveAccount('direct');
  const payout = { amount: 9670, currency: 'sek', arrival_date: START_TIME.getTime() / 1000 };
  state.getAccount(accountId).payouts = [
    { ...payout, id: 'po_1', status: 'paid', statement_descriptor: null },
    { ...payout, id: 'po_2', status: 'in_transit', statement_descriptor: null },
  ];

  expect(await provider.listBankPayouts(accountId, START_TIME)).toEqual([
    {
      reference: 'po_1',
      status: 'paid',
      amountOre: 9670,
      arrivedOn: '2027-02-01',
      descriptor: 'STRIPE',
    },
  ]);
});

import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import {
  ProviderRefusalError,
  type CreatedProviderPayment,
  type NewPayeeAccount,
  type NewProviderPayment,
  type PaymentProvider,
  type ProviderLocator,
  type ProviderTransfer,
} from '../../src/integrations/payment-provider/payment-provider.ts';

const RETURN_URL = 'https://brf.example.com/return-to-app';
const AMOUNT_ORE = 10_000;

type ChargeType = NewPayeeAccount['chargeType'];

/** A provider, and what a payer or a payee does on its pages. */
export interface ProviderSubject {
  provider: PaymentProvider;
  completeOnboarding(accountId: string, onboardingUrl: string): Promise<void>;
  /** Resolves when the payment has succeeded and has its fee. */
  completePayment(payment: CreatedProviderPayment & ProviderLocator): Promise<void>;
  /** Returns what the account has received through payouts and kept. */
  getPaidOutOre(accountId: string): Promise<number>;
  expireIdempotencyKeys(): void;
}

export function createPaymentInput(accountId: string | null): NewProviderPayment {
  return {
    paymentId: randomUUID(),
    accountId,
    amountOre: AMOUNT_ORE,
    description: 'Sauna',
    returnUrl: RETURN_URL,
  };
}

export function createAccountInput(chargeType: ChargeType): NewPayeeAccount {
  return { payeeId: randomUUID(), attempt: 0, chargeType, contactEmail: 'payee@example.com' };
}

export function createTransferInput(
  payment: ProviderLocator,
  amountOre = AMOUNT_ORE,
): ProviderTransfer {
  return { transferId: randomUUID(), attempt: 0, payment, amountOre };
}

/** Declares the behaviour that the fake, the adapter and Stripe's test mode must share. */
export function defineProviderCases(subject: ProviderSubject): void {
  const { provider } = subject;
  const accountIds = { direct: '', held: '' };

  function getChargedAccountId(chargeType: ChargeType) {
    return chargeType === 'direct' ? accountIds.direct : null;
  }

  async function createSucceededPayment(chargeType: ChargeType): Promise<ProviderLocator> {
    const accountId = getChargedAccountId(chargeType);
    const payment = await provider.createPayment(createPaymentInput(accountId));
    await subject.completePayment({ ...payment, accountId });
    return { reference: payment.reference, accountId };
  }

  /** Returns a function that gives the change in the seller's money since the payment. */
  async function createPaidOutPayment() {
    const earlierOre = await subject.getPaidOutOre(accountIds.held);
    const payout = createTransferInput(await createSucceededPayment('held'));
    await provider.createPayout(payout, accountIds.held);
    const { feeOre } = await provider.getPayment(payout.payment);
    return {
      payout,
      netOre: AMOUNT_ORE - Number(feeOre),
      getReceivedOre: async () => (await subject.getPaidOutOre(accountIds.held)) - earlierOre,
    };
  }

  beforeAll(async () => {
    for (const chargeType of ['direct', 'held'] as const) {
      const accountId = await provider.createPayeeAccount(createAccountInput(chargeType));
      const onboardingUrl = await provider.createOnboardingUrl(accountId, RETURN_URL);
      await subject.completeOnboarding(accountId, onboardingUrl);
      accountIds[chargeType] = accountId;
    }
  });

  for (const chargeType of ['direct', 'held'] as const) {
    test(`a ${chargeType} account is created once, and is inactive`, async () => {
      const input = createAccountInput(chargeType);

      const accountId = await provider.createPayeeAccount(input);

      expect(await provider.createPayeeAccount(input)).toBe(accountId);
      expect(await provider.isAccountActive(accountId)).toBe(false);
    });

    test(`a ${chargeType} account is active after its onboarding`, async () => {
      expect(await provider.isAccountActive(accountIds[chargeType])).toBe(true);
    });

    test(`a ${chargeType} account has a dashboard link`, async () => {
      const url = await provider.createDashboardUrl(accountIds[chargeType], RETURN_URL);

      expect(url).toMatch(/^https:/);
    });

    test(`a ${chargeType} payment is created once per payment id`, async () => {
      const input = createPaymentInput(getChargedAccountId(chargeType));

      const payment = await provider.createPayment(input);

      expect(await provider.createPayment(input)).toEqual(payment);
      expect(await provider.getPayment({ ...input, ...payment })).toEqual({
        status: 'open',
        amountOre: AMOUNT_ORE,
        feeOre: null,
      });
    });

    test(`a cancelled ${chargeType} payment is failed`, async () => {
      const input = createPaymentInput(getChargedAccountId(chargeType));
      const payment = { ...input, ...(await provider.createPayment(input)) };

      await provider.cancelPayment(payment);
      await provider.cancelPayment(payment);

      expect(await provider.getPayment(payment)).toMatchObject({ status: 'failed' });
    });

    test(`a repeated refund of a ${chargeType} payment happens once`, async () => {
      const input = createTransferInput(await createSucceededPayment(chargeType), 4000);

      const { reference } = await provider.refundPayment(input);
      subject.expireIdempotencyKeys();

      expect(await provider.refundPayment(input)).toMatchObject({
        reference,
        transferId: input.transferId,
        amountOre: 4000,
      });
    });
  }

  test('an inactive account takes no payment', async () => {
    const accountId = await provider.createPayeeAccount(createAccountInput('direct'));

    await expect(provider.createPayment(createPaymentInput(accountId))).rejects.toThrow(
      ProviderRefusalError,
    );
  });

  test('a succeeded payment has a fee, and cannot be cancelled', async () => {
    const payment = await createSucceededPayment('direct');

    await provider.cancelPayment(payment);

    const { status, feeOre } = await provider.getPayment(payment);
    expect(status).toBe('succeeded');
    expect(feeOre).toBeGreaterThan(0);
  });

  test('a direct charge does not exist on the platform’s account', async () => {
    const { reference } = await provider.createPayment(createPaymentInput(accountIds.direct));

    await expect(provider.getPayment({ reference, accountId: null })).rejects.toThrow(/no such/i);
  });

  test('a refund of more than the payment is a definite refusal', async () => {
    const input = createTransferInput(await createSucceededPayment('direct'), AMOUNT_ORE + 1);

    await expect(provider.refundPayment(input)).rejects.toThrow(ProviderRefusalError);
  });

  test('a repeated payout happens once, less the fee', async () => {
    const { payout, netOre, getReceivedOre } = await createPaidOutPayment();
    subject.expireIdempotencyKeys();

    const paidOutOre = await provider.createPayout({ ...payout, amountOre: 0 }, accountIds.held);

    expect(paidOutOre).toBe(AMOUNT_ORE);
    expect(await getReceivedOre()).toBe(netOre);
  });

  test('a repeated payout reversal happens once', async () => {
    const { payout, netOre, getReceivedOre } = await createPaidOutPayment();
    const reversal = createTransferInput(payout.payment, 4000);

    await provider.reversePayout(reversal);
    subject.expireIdempotencyKeys();
    await provider.reversePayout(reversal);

    expect(await getReceivedOre()).toBe(netOre - 4000);
  });

  test('a repeated payout restoration happens once', async () => {
    const { payout, netOre, getReceivedOre } = await createPaidOutPayment();
    await provider.reversePayout(createTransferInput(payout.payment, 4000));
    const restoration = createTransferInput(payout.payment, 4000);

    await provider.restorePayout(restoration, accountIds.held);
    subject.expireIdempotencyKeys();
    await provider.restorePayout(restoration, accountIds.held);

    expect(await getReceivedOre()).toBe(netOre);
  });

  test('a payout reversal takes at most the payout and its restorations', async () => {
    const { payout, getReceivedOre } = await createPaidOutPayment();
    await provider.reversePayout(createTransferInput(payout.payment, 4000));
    await provider.restorePayout(createTransferInput(payout.payment, 4000), accountIds.held);

    await provider.reversePayout(createTransferInput(payout.payment));

    expect(await getReceivedOre()).toBe(0);
  });
}

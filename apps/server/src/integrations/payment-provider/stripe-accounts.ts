import { hash } from 'node:crypto';
import { Stripe } from 'stripe';
import type { BankPayout, NewPayeeAccount } from './payment-provider.ts';
import {
  convertToUnixTime,
  getAccountClient,
  MAX_PAGE_SIZE,
  throwRequestError,
} from './stripe-requests.ts';

const DEFAULT_DESCRIPTOR = 'STRIPE';

const accountFieldsByChargeType: Record<
  NewPayeeAccount['chargeType'],
  Stripe.V2.Core.AccountCreateParams
> = {
  // The onboarding asks for the entity type, which differs between associations and suppliers.
  direct: {
    dashboard: 'full',
    identity: { country: 'se' },
    defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
    configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
  },
  held: {
    dashboard: 'express',
    identity: { country: 'se', entity_type: 'individual' },
    defaults: {
      responsibilities: { fees_collector: 'application', losses_collector: 'application' },
    },
    configuration: {
      recipient: { capabilities: { stripe_balance: { stripe_transfers: { requested: true } } } },
    },
  },
};

export async function createPayeeAccount(
  stripe: Stripe,
  { payeeId, attempt, chargeType, contactEmail }: NewPayeeAccount,
): Promise<string> {
  const account = await stripe.v2.core.accounts
    .create(
      {
        ...accountFieldsByChargeType[chargeType],
        contact_email: contactEmail ?? undefined,
        metadata: { payeeId },
      },
      // Stripe refuses a key that was used with another address, and another person can repeat the call.
      { idempotencyKey: `${payeeId}-${attempt}-${hash('sha256', contactEmail ?? '')}` },
    )
    .catch(throwRequestError);
  return account.id;
}

export async function createOnboardingUrl(
  stripe: Stripe,
  accountId: string,
  returnUrl: string,
): Promise<string> {
  const link = await stripe.v2.core.accountLinks.create({
    account: accountId,
    use_case: {
      type: 'account_onboarding',
      account_onboarding: { refresh_url: returnUrl, return_url: returnUrl },
    },
  });
  return link.url;
}

export async function createDashboardUrl(
  stripe: Stripe,
  accountId: string,
  returnUrl: string,
): Promise<string> {
  const link = await stripe.v2.core.accountLinks.create({
    account: accountId,
    use_case: { type: 'account_dashboard', account_dashboard: { refresh_url: returnUrl } },
  });
  return link.url;
}

export async function isAccountActive(stripe: Stripe, accountId: string): Promise<boolean> {
  try {
    const { closed, configuration } = await stripe.v2.core.accounts.retrieve(accountId, {
      include: ['configuration.merchant', 'configuration.recipient'],
    });
    const capability =
      configuration?.merchant?.capabilities?.card_payments ??
      configuration?.recipient?.capabilities?.stripe_balance?.stripe_transfers;
    return closed !== true && capability?.status === 'active';
  } catch (error) {
    // The owner can disconnect the account from the platform.
    if (error instanceof Stripe.errors.StripeError && [403, 404].includes(error.statusCode ?? 0)) {
      return false;
    }
    throw error;
  }
}

export async function listBankPayouts(
  stripe: Stripe,
  accountId: string,
  startTime: Date,
): Promise<BankPayout[]> {
  const payouts = await Array.fromAsync(
    getAccountClient(stripe, accountId).payouts.list({
      arrival_date: { gte: convertToUnixTime(startTime) },
      limit: MAX_PAGE_SIZE,
    }),
  );
  return payouts
    .filter(({ currency, status }) => currency === 'sek' && ['paid', 'failed'].includes(status))
    .map((payout) => ({
      reference: payout.id,
      status: payout.status === 'paid' ? 'paid' : 'failed',
      amountOre: payout.amount,
      arrivedOn: new Date(payout.arrival_date * 1000).toISOString().slice(0, 10),
      descriptor: payout.statement_descriptor || DEFAULT_DESCRIPTOR,
    }));
}

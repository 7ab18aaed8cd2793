import { randomUUID } from 'node:crypto';
import type { Stripe } from 'stripe';
import type { StripeRouter } from './stripe-router.ts';
import { StripeApiError, type Account, type StripeState } from './stripe-state.ts';

function renderConfiguration({ configuration, capabilityStatus: status }: Account) {
  return configuration === 'merchant'
    ? { merchant: { capabilities: { card_payments: { status } } } }
    : { recipient: { capabilities: { stripe_balance: { stripe_transfers: { status } } } } };
}

/** There is no route for Accounts v1. */
export function addAccountRoutes(router: StripeRouter, state: StripeState) {
  router.addPostRoute<Stripe.V2.Core.AccountCreateParams>('/v2/core/accounts', ({ body }) => {
    if (body.contact_email === undefined || body.defaults?.responsibilities === undefined) {
      throw new StripeApiError('contact_email and defaults.responsibilities are required');
    }
    const id = `acct_${randomUUID()}`;
    state.accounts.set(id, {
      configuration: body.configuration?.merchant === undefined ? 'recipient' : 'merchant',
      capabilityStatus: 'restricted',
      payouts: [],
    });
    return { id };
  });
  router.addPostRoute<Stripe.V2.Core.AccountLinkCreateParams>(
    '/v2/core/account_links',
    ({ body }) => {
      state.getAccount(body.account);
      return { url: `https://connect.example.com/${body.use_case.type}/${body.account}` };
    },
  );
  router.addGetRoute('/v2/core/accounts/:id', ({ params, query }) => {
    const account = state.getAccount(params.id);
    const isIncluded = Object.values(query)
      .flat()
      .includes(`configuration.${account.configuration}`);
    return { id: params.id, configuration: isIncluded ? renderConfiguration(account) : null };
  });
  router.addGetRoute('/v1/payouts', ({ accountId }) => ({
    data: state.getAccount(accountId ?? undefined).payouts,
    has_more: false,
  }));
}

import { Stripe } from 'stripe';
import { ProviderRefusalError } from './payment-provider.ts';

export const MAX_PAGE_SIZE = 100;

const REFUSAL_STATUS_CODES = [400, 402, 403, 404];

/** Returns a client that acts as the connected account, or as the platform if `accountId` is null. */
export function getAccountClient(stripe: Stripe, accountId: string | null): Stripe {
  return accountId === null
    ? stripe
    : stripe.withStripeContext(Stripe.StripeContext.parse(accountId));
}

export function convertToUnixTime(time: Date): number {
  return Math.floor(time.getTime() / 1000);
}

/**
 * Rethrows the error of a request that has an idempotency key. A rate limit or a key conflict says
 * nothing about an earlier request with that key, and a status 500 can follow an effect.
 */
export function throwRequestError(error: unknown): never {
  const isRefusal =
    error instanceof Stripe.errors.StripeError &&
    REFUSAL_STATUS_CODES.includes(error.statusCode ?? 0) &&
    !(error instanceof Stripe.errors.StripeIdempotencyError) &&
    !(error instanceof Stripe.errors.StripeRateLimitError);
  throw isRefusal ? new ProviderRefusalError(error.message, { cause: error }) : error;
}

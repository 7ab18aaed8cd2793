import type { PaymentProvider } from './payment-provider.ts';

export function createStripePaymentProvider(_options: {
  secretKey: string;
  webhookSecret: string;
}): PaymentProvider {
  return {};
}

import type { IncomingHttpHeaders } from 'node:http';

export const PROVIDER_TIMEOUT_MS = 6000;
export const PAYMENT_WEBHOOK_PATH = '/webhooks/payments';

export interface NewProviderPayment {
  /** The idempotency key. */
  paymentId: string;
  amountOre: number;
  description: string;
  returnUrl: string;
}

export interface CreatedProviderPayment {
  reference: string;
  /** The provider's hosted page or app link. */
  authorisationUrl: string;
}

export interface ProviderPayment {
  /** `open` awaits the payer and `processing` awaits the bank. `failed` includes cancelled and expired. */
  status: 'open' | 'processing' | 'succeeded' | 'failed';
  amountOre: number;
}

export interface ProviderTransfer {
  /** The idempotency key. */
  transferId: string;
  paymentReference: string;
  amountOre: number;
}

export interface NewPayeeAccount {
  /** The idempotency key. */
  payeeId: string;
  isIndividual: boolean;
}

/** Amounts are in SEK. Every call can be repeated without a second effect, and rejects on failure or timeout. */
export interface PaymentProvider {
  createPayment(payment: NewProviderPayment): Promise<CreatedProviderPayment>;
  getPayment(reference: string): Promise<ProviderPayment>;
  /** Has no effect unless the payment is `open`. */
  cancelPayment(reference: string): Promise<void>;
  refundPayment(refund: ProviderTransfer): Promise<void>;
  /** Sends the amount, less the provider's fee, to the payee. A payment has at most one payout. */
  createPayout(payout: ProviderTransfer, accountId: string): Promise<void>;
  /** Takes the amount back from the payment's payout, up to what remains of it. */
  reversePayout(reversal: ProviderTransfer): Promise<void>;
  /** Returns the account id. */
  createPayeeAccount(account: NewPayeeAccount): Promise<string>;
  createOnboardingUrl(accountId: string, returnUrl: string): Promise<string>;
  isPayeeOnboarded(accountId: string): Promise<boolean>;
  /** Returns the reference of the payment that the event concerns, or null. Throws if the signature is invalid. */
  verifyWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): string | null;
}

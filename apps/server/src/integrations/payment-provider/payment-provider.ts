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

export interface ProviderRefund {
  reference: string;
  /** Null if the refund was made outside this server. */
  transferId: string | null;
  /** A succeeded refund can still fail. `failed` is final, and includes cancelled. */
  status: 'pending' | 'succeeded' | 'failed';
  amountOre: number;
}

/** What has happened to the money of a succeeded payment. */
export interface ProviderCharge {
  paymentReference: string;
  refunds: ProviderRefund[];
  /** The total of the lost disputes. */
  chargedBackOre: number;
}

export interface ProviderEvent {
  /** `charge` if the event concerns a refund or a dispute. */
  subject: 'payment' | 'charge';
  reference: string;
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
  /** Returns null if the charge belongs to no payment. */
  findCharge(chargeReference: string): Promise<ProviderCharge | null>;
  /** Returns the references of the charges with a refund or dispute event at or after `startTime`. */
  listChangedCharges(startTime: Date): Promise<string[]>;
  /** Returns the refund's reference. Rejects until the refund has succeeded. */
  refundPayment(refund: ProviderTransfer): Promise<string>;
  /**
   * Sends the amount, less the provider's fee, to the payee. A payment has at most one payout.
   * Returns its amount before the fee, which is that of an earlier call if one took effect.
   */
  createPayout(payout: ProviderTransfer, accountId: string): Promise<number>;
  /** Takes the amount back from the payment's payout, up to what remains of it. */
  reversePayout(reversal: ProviderTransfer): Promise<void>;
  /** Returns the account id. */
  createPayeeAccount(account: NewPayeeAccount): Promise<string>;
  createOnboardingUrl(accountId: string, returnUrl: string): Promise<string>;
  isPayeeOnboarded(accountId: string): Promise<boolean>;
  /** Returns null if the event concerns no payment or charge. Throws if the signature is invalid. */
  verifyWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): ProviderEvent | null;
}

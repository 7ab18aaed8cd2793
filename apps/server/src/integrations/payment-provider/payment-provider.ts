import type { IncomingHttpHeaders } from 'node:http';

export const PROVIDER_TIMEOUT_MS = 6000;
export const PAYMENT_WEBHOOK_PATH = '/webhooks/payments';

/**
 * The request had no effect, and the provider repeats this answer for the same idempotency key.
 * After any other error the outcome is unknown, so the key must not change.
 */
export class ProviderRefusalError extends Error {}

/** Names a payment or a charge at the provider. */
export interface ProviderLocator {
  reference: string;
  /** The payee's account that it was charged on, or null for the platform's. */
  accountId: string | null;
}

export interface NewProviderPayment {
  /** The idempotency key. */
  paymentId: string;
  /** Null charges the platform's account. */
  accountId: string | null;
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
  /** Can be null for some time after the payment has succeeded. */
  feeOre: number | null;
}

export interface ProviderTransfer {
  /** With `attempt`, the idempotency key. */
  transferId: string;
  attempt: number;
  payment: ProviderLocator;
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

export interface ProviderDispute {
  reference: string;
  /** A lost dispute can still be won. */
  status: 'open' | 'lost' | 'won';
  amountOre: number;
  /** What the provider has withdrawn and not reinstated, without `feeOre`. */
  withdrawnOre: number;
  feeOre: number;
}

/** What has happened to the money of a succeeded payment. */
export interface ProviderCharge {
  paymentReference: string;
  refunds: ProviderRefund[];
  disputes: ProviderDispute[];
}

/** Money that the provider has sent from a payee's account to the payee's bank. */
export interface BankPayout {
  reference: string;
  /** A paid payout can still fail. */
  status: 'paid' | 'failed';
  amountOre: number;
  arrivedOn: string;
  /** The text that the bank shows. */
  descriptor: string;
}

export type ProviderEvent =
  | { subject: 'payment'; reference: string }
  /** A refund or a dispute. */
  | ({ subject: 'charge' } & ProviderLocator)
  | { subject: 'account' | 'bankPayout'; accountId: string };

export interface NewPayeeAccount {
  /** With `attempt`, the idempotency key. */
  payeeId: string;
  attempt: number;
  /** `direct` takes payments under its own name. `held` receives payouts of the platform's payments. */
  chargeType: 'direct' | 'held';
  contactEmail: string | null;
}

/** Amounts are in SEK. Every call can be repeated without a second effect, and rejects on failure or timeout. */
export interface PaymentProvider {
  createPayment(payment: NewProviderPayment): Promise<CreatedProviderPayment>;
  getPayment(payment: ProviderLocator): Promise<ProviderPayment>;
  /** Has no effect unless the payment is `open`. */
  cancelPayment(payment: ProviderLocator): Promise<void>;
  /** Returns null if the charge belongs to no payment. */
  findCharge(charge: ProviderLocator): Promise<ProviderCharge | null>;
  /** Returns the references of the account's charges with a refund or dispute event at or after `startTime`. */
  listChangedCharges(accountId: string | null, startTime: Date): Promise<string[]>;
  /** Returns the transfer's refund in its current status. Only a later `attempt` replaces a failed one. */
  refundPayment(refund: ProviderTransfer): Promise<ProviderRefund>;
  /**
   * Sends the amount of a payment on the platform's account, less the provider's fee, to the payee.
   * A payment has at most one payout. Returns its amount before the fee, which is that of an earlier
   * call if one took effect.
   */
  createPayout(payout: ProviderTransfer, accountId: string): Promise<number>;
  /** Takes the amount back from the payee, up to what the payee has of the payment. */
  reversePayout(reversal: ProviderTransfer): Promise<void>;
  /** Sends the whole amount to the payee, after a chargeback has been returned. */
  restorePayout(restoration: ProviderTransfer, accountId: string): Promise<void>;
  /** Returns those that were due at or after `startTime`, except the ones in transit. */
  listBankPayouts(accountId: string, startTime: Date): Promise<BankPayout[]>;
  /** Returns the account id. */
  createPayeeAccount(account: NewPayeeAccount): Promise<string>;
  createOnboardingUrl(accountId: string, returnUrl: string): Promise<string>;
  /** Returns a single-use link to the account's payouts, disputes and bank details. */
  createDashboardUrl(accountId: string, returnUrl: string): Promise<string>;
  /** False before the onboarding is approved, and while the account is restricted or closed. */
  isAccountActive(accountId: string): Promise<boolean>;
  /** Returns null if the event is of no interest. Throws if the signature is invalid. */
  verifyWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): ProviderEvent | null;
}

export const STRIPE_FEE_ORE = 330;

export interface Movement {
  id: string;
  amount: number;
  status: string;
  metadata: { transferId?: string; attempt?: string };
}

export interface Transfer extends Movement {
  destination: string;
  group: string;
  reversals: Movement[];
}

/** A Checkout Session, whose id also names its PaymentIntent, charge and transfer group. */
export interface Payment {
  id: string;
  accountId: string | null;
  amount: number;
  currency?: string;
  status: 'open' | 'complete' | 'expired';
  intentStatus: 'requires_payment_method' | 'processing' | 'succeeded';
  hasBalanceTransaction: boolean;
  /** The status of a new refund. */
  refundStatus: string;
  refunds: Movement[];
  disputes: {
    id: string;
    status: string;
    amount: number;
    balance_transactions: { amount: number; fee: number }[];
  }[];
}

export interface Account {
  configuration: 'merchant' | 'recipient';
  capabilityStatus: 'active' | 'restricted';
  payouts: object[];
}

export interface Event {
  id: string;
  type: string;
  created: number;
  account?: string;
  data: { object: object };
}

export class StripeApiError extends Error {
  readonly statusCode: number;
  readonly type: string;

  constructor(message: string, statusCode = 400, type = 'invalid_request_error') {
    super(message);
    this.statusCode = statusCode;
    this.type = type;
  }
}

export function sumMovements(movements: Movement[]): number {
  return movements
    .filter(({ status }) => status !== 'failed')
    .reduce((total, { amount }) => total + amount, 0);
}

export class StripeState {
  readonly payments = new Map<string, Payment>();
  readonly accounts = new Map<string, Account>();
  readonly transfers: Transfer[] = [];
  readonly events: Event[] = [];
  /** If false, Stripe refuses a transfer that has no source transaction. */
  hasPlatformBalance = true;

  /** An object exists only in the account that it was created in. */
  getPayment(id = '', accountId: string | null): Payment {
    const payment = this.payments.get(id);
    if (payment === undefined || payment.accountId !== accountId) {
      throw new StripeApiError(`No such object: ${id}`, 404);
    }
    return payment;
  }

  getAccount(id = ''): Account {
    const account = this.accounts.get(id);
    if (account === undefined) {
      throw new StripeApiError(`No access to account ${id}`, 403);
    }
    return account;
  }

  assertCapability(accountId: string, configuration: Account['configuration']): void {
    const account = this.getAccount(accountId);
    if (account.configuration !== configuration || account.capabilityStatus !== 'active') {
      throw new StripeApiError(`Account ${accountId} has no active ${configuration} capability`);
    }
  }

  /** Returns what the account has received through transfers and kept. */
  getTransferredOre(accountId: string): number {
    const transfers = this.transfers.filter(({ destination }) => destination === accountId);
    return sumMovements(transfers) - sumMovements(transfers.flatMap(({ reversals }) => reversals));
  }
}

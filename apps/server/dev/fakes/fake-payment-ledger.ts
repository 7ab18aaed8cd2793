import { randomUUID } from 'node:crypto';
import { estimatePaymentFeeOre, getNetOre } from '@brf/contract/core/billing';
import type { Clock } from '../../src/infrastructure/clock.ts';
import {
  ProviderRefusalError,
  type NewProviderPayment,
  type ProviderLocator,
  type ProviderRefund,
  type ProviderTransfer,
} from '../../src/integrations/payment-provider/payment-provider.ts';
import type { FakeAccounts } from './fake-accounts.ts';
import { FakeCharge, type ChargeMovement } from './fake-charge.ts';

type PayoutMovement = 'payout' | 'payoutReversal' | 'payoutRestoration';

/** The amount is the requested one. The accounts' balances are after the fees. */
export interface LedgerEntry {
  id: string;
  type: 'charge' | ChargeMovement | PayoutMovement;
  paymentReference: string;
  amountOre: number;
  time: Date;
}

const balanceSigns: Record<ChargeMovement, number> = {
  refund: -1,
  refundReturn: 1,
  chargeback: -1,
  chargebackReturn: 1,
};

/** Moves the money of the fake provider's succeeded payments. */
export class FakePaymentLedger {
  /** A charge has its payment's reference. */
  readonly #charges = new Map<string, FakeCharge>();
  /** What the payee has of each payment on the platform's account. */
  readonly #payouts = new Map<string, { accountId: string; netOre: number }>();
  readonly #resultsByKey = new Map<string, ProviderRefund | ProviderRefusalError>();
  readonly #entries: LedgerEntry[];
  readonly #accounts: FakeAccounts;
  readonly #clock: Clock;

  constructor(entries: LedgerEntry[], accounts: FakeAccounts, clock: Clock) {
    this.#entries = entries;
    this.#accounts = accounts;
    this.#clock = clock;
  }

  recordCharge(reference: string, { paymentId, accountId, amountOre }: NewProviderPayment): void {
    this.#addEntry({ id: paymentId, type: 'charge', paymentReference: reference, amountOre });
    this.#accounts.addToBalance(accountId, amountOre - estimatePaymentFeeOre(amountOre));
  }

  /** A payment from before a restart has no known amount, so its refunds have no limit. */
  getCharge({ reference, accountId }: ProviderLocator, chargedOre = Infinity): FakeCharge {
    const charge =
      this.#charges.get(reference) ??
      new FakeCharge(chargedOre, {
        recordMovement: (type, amountOre, transferId) => {
          const id = transferId ?? randomUUID();
          this.#addEntry({ id, type, paymentReference: reference, amountOre });
          this.#accounts.addToBalance(accountId, balanceSigns[type] * amountOre);
        },
        deductFee: (feeOre) => this.#accounts.addToBalance(accountId, -feeOre),
      });
    this.#charges.set(reference, charge);
    return charge;
  }

  /** As Stripe does, it answers a repeated key with the first refund or refusal. */
  createRefund(
    charge: FakeCharge,
    { transferId, attempt, amountOre }: ProviderTransfer,
  ): ProviderRefund {
    const key = `${transferId}-${attempt}-${amountOre}`;
    const earlierResult = this.#resultsByKey.get(key);
    if (earlierResult instanceof ProviderRefusalError) {
      throw earlierResult;
    }
    try {
      const refund = earlierResult ?? charge.createRefund(amountOre, transferId);
      this.#resultsByKey.set(key, refund);
      return refund;
    } catch (error) {
      if (error instanceof ProviderRefusalError) {
        this.#resultsByKey.set(key, error);
      }
      throw error;
    }
  }

  /** Returns the amount of the first call with the transfer's id. */
  sendPayout(
    type: 'payout' | 'payoutRestoration',
    transfer: ProviderTransfer,
    { accountId, feeOre }: { accountId: string; feeOre: number },
  ): number {
    const earlierEntry = this.#findEntry(transfer);
    if (earlierEntry !== undefined) {
      return earlierEntry.amountOre;
    }
    this.#accounts.assertActive(accountId);
    this.#recordPayout(type, transfer, accountId, getNetOre(transfer.amountOre, feeOre));
    return transfer.amountOre;
  }

  reversePayout(reversal: ProviderTransfer): void {
    if (this.#findEntry(reversal) === undefined) {
      const { accountId = null, netOre = 0 } = this.#payouts.get(reversal.payment.reference) ?? {};
      const reversedOre = Math.min(reversal.amountOre, netOre);
      this.#recordPayout('payoutReversal', reversal, accountId, -reversedOre);
    }
  }

  #recordPayout(
    type: PayoutMovement,
    { transferId: id, payment: { reference }, amountOre }: ProviderTransfer,
    accountId: string | null,
    changeOre: number,
  ): void {
    if (amountOre > 0) {
      this.#addEntry({ id, type, paymentReference: reference, amountOre });
    }
    if (accountId !== null) {
      const netOre = (this.#payouts.get(reference)?.netOre ?? 0) + changeOre;
      this.#payouts.set(reference, { accountId, netOre });
      this.#accounts.addToBalance(accountId, changeOre);
    }
  }

  #findEntry({ transferId }: ProviderTransfer): LedgerEntry | undefined {
    return this.#entries.find(({ id }) => id === transferId);
  }

  #addEntry(entry: Omit<LedgerEntry, 'time'>): void {
    this.#entries.push({ ...entry, time: this.#clock.now() });
  }
}

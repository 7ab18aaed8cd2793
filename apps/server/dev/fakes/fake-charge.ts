import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { sumAmounts } from '../../src/core/billing/amounts.ts';
import {
  ProviderRefusalError,
  type ProviderDispute,
  type ProviderRefund,
} from '../../src/integrations/payment-provider/payment-provider.ts';

const DISPUTE_FEE_ORE = 20_000;

/** A change that the account's owner or the payer's bank makes to a charge outside the server. */
export const chargeEventSchema = z.object({
  reference: z.string(),
  type: z.enum([
    'refund',
    'refundsDelayed',
    'refundSucceeded',
    'refundFailed',
    'disputeOpened',
    'disputeWon',
    'disputeLost',
  ]),
  /** The amount of a refund or a dispute. 0 means the charge's remaining amount. */
  amountOre: z.coerce.number().int().min(0).default(0),
  webhook: z.enum(['sent', 'lost']).default('sent'),
});
export type ChargeEvent = z.infer<typeof chargeEventSchema>;

export type ChargeMovement = 'refund' | 'refundReturn' | 'chargeback' | 'chargebackReturn';

interface ChargeListener {
  recordMovement(type: ChargeMovement, amountOre: number, transferId?: string | null): void;
  deductFee(feeOre: number): void;
}

/** The refunds and the disputes of one succeeded payment. */
export class FakeCharge {
  readonly refunds: ProviderRefund[] = [];
  readonly disputes: ProviderDispute[] = [];
  #delaysRefunds = false;
  readonly #amountOre: number;
  readonly #listener: ChargeListener;

  constructor(amountOre: number, listener: ChargeListener) {
    this.#amountOre = amountOre;
    this.#listener = listener;
  }

  /** It is idempotent unless `transferId` is null. */
  createRefund(amountOre: number, transferId: string | null): ProviderRefund {
    const earlierRefund = this.#listActiveRefunds().find(
      (refund) => transferId !== null && refund.transferId === transferId,
    );
    if (earlierRefund !== undefined) {
      return earlierRefund;
    }
    if (this.disputes.some(({ status }) => status === 'open')) {
      throw new ProviderRefusalError('A charge with an open dispute cannot be refunded');
    }
    if (amountOre === 0 || amountOre > this.#getRemainingOre()) {
      throw new ProviderRefusalError(
        `Cannot refund ${amountOre} öre of the remaining ${this.#getRemainingOre()}`,
      );
    }
    const reference = `refund-${randomUUID()}`;
    const refund: ProviderRefund = { reference, transferId, amountOre, status: 'pending' };
    this.refunds.push(refund);
    if (!this.#delaysRefunds) {
      this.#completePendingRefunds();
    }
    return refund;
  }

  applyEvent(event: ChargeEvent): void {
    const amountOre = event.amountOre || this.#getRemainingOre();
    switch (event.type) {
      case 'refund':
        this.createRefund(amountOre, null);
        break;
      case 'refundsDelayed':
        this.#delaysRefunds = true;
        break;
      case 'refundSucceeded':
        this.#completePendingRefunds();
        break;
      case 'refundFailed':
        this.#failLastRefund();
        break;
      case 'disputeOpened':
        this.#findOrOpenDispute(amountOre);
        break;
      case 'disputeWon':
        this.#winLastDispute();
        break;
      case 'disputeLost':
        Object.assign(this.#findOrOpenDispute(amountOre), {
          status: 'lost',
          withdrawnOre: amountOre,
        });
        this.#listener.recordMovement('chargeback', amountOre);
    }
  }

  #completePendingRefunds(): void {
    for (const refund of this.refunds.filter(({ status }) => status === 'pending')) {
      refund.status = 'succeeded';
      this.#listener.recordMovement('refund', refund.amountOre, refund.transferId);
    }
  }

  #failLastRefund(): void {
    const refund = this.#listActiveRefunds().at(-1);
    if (refund === undefined) {
      throw new Error('The charge has no pending or succeeded refund');
    }
    if (refund.status === 'succeeded') {
      this.#listener.recordMovement('refundReturn', refund.amountOre);
    }
    refund.status = 'failed';
  }

  #findOrOpenDispute(amountOre: number): ProviderDispute {
    const openDispute = this.disputes.find(({ status }) => status === 'open');
    if (openDispute !== undefined) {
      return openDispute;
    }
    const dispute: ProviderDispute = {
      reference: `dispute-${randomUUID()}`,
      status: 'open',
      amountOre,
      withdrawnOre: 0,
      feeOre: DISPUTE_FEE_ORE,
    };
    this.disputes.push(dispute);
    this.#listener.deductFee(DISPUTE_FEE_ORE);
    return dispute;
  }

  #winLastDispute(): void {
    const dispute = this.disputes.findLast(({ status }) => status !== 'won');
    if (dispute === undefined) {
      throw new Error('The charge has no open or lost dispute');
    }
    if (dispute.withdrawnOre > 0) {
      this.#listener.recordMovement('chargebackReturn', dispute.withdrawnOre);
    }
    Object.assign(dispute, { status: 'won', withdrawnOre: 0 });
  }

  #listActiveRefunds(): ProviderRefund[] {
    return this.refunds.filter(({ status }) => status !== 'failed');
  }

  #getRemainingOre(): number {
    const withdrawnOre = this.disputes.reduce((total, dispute) => total + dispute.withdrawnOre, 0);
    return Math.max(0, this.#amountOre - sumAmounts(this.#listActiveRefunds()) - withdrawnOre);
  }
}

import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { sumAmounts } from '../../src/core/billing/amounts.ts';
import type { ProviderRefund } from '../../src/integrations/payment-provider/payment-provider.ts';

/** A change that the operator or the payer's bank makes to a charge outside the server. */
export const chargeEventSchema = z.object({
  reference: z.string(),
  type: z.enum(['refund', 'refundFailed', 'disputeOpened', 'disputeWon', 'disputeLost']),
  /** The amount of a refund or a lost dispute. 0 means the charge's remaining amount. */
  amountOre: z.coerce.number().int().min(0).default(0),
  webhook: z.enum(['sent', 'lost']).default('sent'),
});
export type ChargeEvent = z.infer<typeof chargeEventSchema>;

type MovementListener = (
  type: 'refund' | 'refundReturn' | 'chargeback',
  amountOre: number,
  transferId?: string | null,
) => void;

/** The refunds and the dispute of one succeeded payment. */
export class FakeCharge {
  readonly refunds: ProviderRefund[] = [];
  chargedBackOre = 0;
  #hasOpenDispute = false;
  readonly #amountOre: number;
  readonly #recordMovement: MovementListener;

  constructor(amountOre: number, recordMovement: MovementListener) {
    this.#amountOre = amountOre;
    this.#recordMovement = recordMovement;
  }

  /** Returns the refund's reference. It is idempotent unless `transferId` is null. */
  createRefund(amountOre: number, transferId: string | null): string {
    const earlierRefund = this.#listSucceededRefunds().find(
      (refund) => transferId !== null && refund.transferId === transferId,
    );
    if (earlierRefund !== undefined) {
      return earlierRefund.reference;
    }
    if (this.#hasOpenDispute) {
      throw new Error('A charge with an open dispute cannot be refunded');
    }
    if (amountOre === 0 || amountOre > this.#getRemainingOre()) {
      throw new Error(`Cannot refund ${amountOre} öre of the remaining ${this.#getRemainingOre()}`);
    }
    const reference = `refund-${randomUUID()}`;
    this.refunds.push({ reference, transferId, amountOre, status: 'succeeded' });
    this.#recordMovement('refund', amountOre, transferId);
    return reference;
  }

  applyEvent(event: ChargeEvent): void {
    const amountOre = event.amountOre || this.#getRemainingOre();
    switch (event.type) {
      case 'refund':
        this.createRefund(amountOre, null);
        break;
      case 'refundFailed':
        this.#failLastRefund();
        break;
      case 'disputeOpened':
        this.#hasOpenDispute = true;
        break;
      case 'disputeWon':
        this.#hasOpenDispute = false;
        break;
      case 'disputeLost':
        this.#hasOpenDispute = false;
        this.chargedBackOre += amountOre;
        this.#recordMovement('chargeback', amountOre);
    }
  }

  #failLastRefund(): void {
    const refund = this.#listSucceededRefunds().at(-1);
    if (refund === undefined) {
      throw new Error('The charge has no succeeded refund');
    }
    refund.status = 'failed';
    this.#recordMovement('refundReturn', refund.amountOre);
  }

  #listSucceededRefunds(): ProviderRefund[] {
    return this.refunds.filter(({ status }) => status === 'succeeded');
  }

  #getRemainingOre(): number {
    const repaidOre = sumAmounts(this.#listSucceededRefunds()) + this.chargedBackOre;
    return Math.max(0, this.#amountOre - repaidOre);
  }
}

import { randomBytes, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { Clock } from '../../src/infrastructure/clock.ts';
import {
  PAYMENT_WEBHOOK_PATH,
  PROVIDER_TIMEOUT_MS,
  type CreatedProviderPayment,
  type NewPayeeAccount,
  type NewProviderPayment,
  type PaymentProvider,
  type ProviderCharge,
  type ProviderEvent,
  type ProviderPayment,
  type ProviderTransfer,
} from '../../src/integrations/payment-provider/payment-provider.ts';
import { FakeCharge, type ChargeEvent } from './fake-charge.ts';
import { TEST_CARDS } from './fake-payment-provider-cards.ts';
import { registerProviderPages } from './fake-payment-provider-pages.ts';
import { FakeService } from './fake-service.ts';

const DELAYED_CARD_DELAY_MS = 15_000;
const CHARGE_CHANGE_TYPES: LedgerEntry['type'][] = ['refund', 'refundReturn', 'chargeback'];

const eventSchema = z.object({
  subject: z.enum(['payment', 'charge']).default('payment'),
  reference: z.string(),
});
type PaymentEvent = z.input<typeof eventSchema> & Partial<ProviderPayment>;

interface LedgerEntry {
  id: string;
  type: 'charge' | 'refund' | 'refundReturn' | 'chargeback' | 'payout' | 'payoutReversal';
  paymentReference: string;
  amountOre: number;
  time: Date;
}

/** `requests` is the ledger of all money moved. The state is in memory, so a restart fails open payments. */
export class FakePaymentProvider extends FakeService<LedgerEntry> implements PaymentProvider {
  readonly payments = new Map<string, NewProviderPayment & ProviderPayment>();
  /** The return URL of each account whose onboarding is incomplete. */
  readonly onboardings = new Map<string, string>();
  /** A charge has its payment's reference. */
  readonly #charges = new Map<string, FakeCharge>();
  readonly #webhook = new Webhook(randomBytes(32).toString('base64'));
  readonly #publicUrl: string;
  readonly #clock: Clock;
  #app: FastifyInstance | null = null;

  constructor(publicUrl: string, clock: Clock) {
    super();
    this.#publicUrl = publicUrl;
    this.#clock = clock;
  }

  registerPages(app: FastifyInstance): void {
    this.#app = app;
    app.addHook('preClose', async () => {
      this.#app = null;
    });
    registerProviderPages(app, this);
  }

  override async applyBehaviour(): Promise<void> {
    if (this.behaviour.delayMs >= PROVIDER_TIMEOUT_MS) {
      await sleep(PROVIDER_TIMEOUT_MS);
      throw new Error(`FakePaymentProvider timed out after ${PROVIDER_TIMEOUT_MS} ms`);
    }
    await super.applyBehaviour();
  }

  async createPayment(payment: NewProviderPayment): Promise<CreatedProviderPayment> {
    await this.applyBehaviour();
    const reference = `payment-${payment.paymentId}`;
    if (!this.payments.has(reference)) {
      this.payments.set(reference, { ...payment, status: 'open' });
    }
    return { reference, authorisationUrl: `${this.#publicUrl}/fake-provider/pay/${reference}` };
  }

  async getPayment(reference: string): Promise<ProviderPayment> {
    await this.applyBehaviour();
    const payment = this.payments.get(reference);
    return { status: payment?.status ?? 'failed', amountOre: payment?.amountOre ?? 0 };
  }

  async cancelPayment(reference: string): Promise<void> {
    await this.applyBehaviour();
    const payment = this.payments.get(reference);
    if (payment?.status === 'open') {
      payment.status = 'failed';
    }
  }

  async findCharge(reference: string): Promise<ProviderCharge | null> {
    await this.applyBehaviour();
    if (!this.payments.has(reference)) {
      return null;
    }
    const { refunds, chargedBackOre } = this.#getCharge(reference);
    return { paymentReference: reference, refunds: structuredClone(refunds), chargedBackOre };
  }

  async listChangedCharges(startTime: Date): Promise<string[]> {
    await this.applyBehaviour();
    const references = this.requests
      .filter(({ type, time }) => CHARGE_CHANGE_TYPES.includes(type) && time >= startTime)
      .map(({ paymentReference }) => paymentReference);
    return [...new Set(references)];
  }

  async refundPayment({
    transferId,
    paymentReference,
    amountOre,
  }: ProviderTransfer): Promise<string> {
    await this.applyBehaviour();
    const reference = this.#getCharge(paymentReference).createRefund(amountOre, transferId);
    // As with Stripe, the webhook can arrive before the response.
    await this.sendWebhook({ subject: 'charge', reference: paymentReference });
    return reference;
  }

  createPayout(payout: ProviderTransfer): Promise<number> {
    return this.#recordTransfer('payout', payout);
  }

  async reversePayout(reversal: ProviderTransfer): Promise<void> {
    await this.#recordTransfer('payoutReversal', reversal);
  }

  async createPayeeAccount({ payeeId }: NewPayeeAccount): Promise<string> {
    await this.applyBehaviour();
    const accountId = `account-${payeeId}`;
    this.onboardings.set(accountId, this.#publicUrl);
    return accountId;
  }

  async createOnboardingUrl(accountId: string, returnUrl: string): Promise<string> {
    if (await this.isPayeeOnboarded(accountId)) {
      return returnUrl;
    }
    this.onboardings.set(accountId, returnUrl);
    return `${this.#publicUrl}/fake-provider/onboarding/${accountId}`;
  }

  async isPayeeOnboarded(accountId: string): Promise<boolean> {
    await this.applyBehaviour();
    return !this.onboardings.has(accountId);
  }

  verifyWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): ProviderEvent {
    const event = this.#webhook.verify(rawBody, z.record(z.string(), z.string()).parse(headers));
    return eventSchema.parse(event);
  }

  /** A card submitted for a `processing` payment decides its result. An unknown card is declined. */
  async submitCard(reference: string, cardNumber: string): Promise<void> {
    const payment = this.payments.get(reference);
    if (payment?.status !== 'open' && payment?.status !== 'processing') {
      return;
    }
    if (cardNumber === TEST_CARDS.delayed) {
      payment.status = 'processing';
      setTimeout(
        () => void this.submitCard(reference, TEST_CARDS.succeeds),
        DELAYED_CARD_DELAY_MS,
      ).unref();
    } else if (cardNumber === TEST_CARDS.succeeds || cardNumber === TEST_CARDS.losesWebhook) {
      payment.status = 'succeeded';
      const { paymentId: id, amountOre } = payment;
      this.#addLedgerEntry({ id, type: 'charge', paymentReference: reference, amountOre });
    } else {
      payment.status = 'failed';
    }
    if (cardNumber !== TEST_CARDS.losesWebhook) {
      await this.sendWebhook({ reference, status: payment.status, amountOre: payment.amountOre });
    }
  }

  async applyChargeEvent(event: ChargeEvent): Promise<void> {
    const { reference, webhook } = event;
    if (this.payments.get(reference)?.status !== 'succeeded') {
      throw new Error(`Payment ${reference} has not succeeded`);
    }
    this.#getCharge(reference).applyEvent(event);
    if (webhook === 'sent') {
      await this.sendWebhook({ subject: 'charge', reference });
    }
  }

  createWebhook(event: PaymentEvent): { payload: string; headers: Record<string, string> } {
    const eventId = randomUUID();
    const time = new Date();
    const payload = JSON.stringify(event);
    const headers = {
      'content-type': 'application/json',
      'webhook-id': eventId,
      'webhook-timestamp': String(Math.floor(time.getTime() / 1000)),
      'webhook-signature': this.#webhook.sign(eventId, time, payload),
    };
    return { payload, headers };
  }

  async sendWebhook(event: PaymentEvent): Promise<void> {
    await this.#app?.inject({
      method: 'POST',
      url: PAYMENT_WEBHOOK_PATH,
      ...this.createWebhook(event),
    });
  }

  #addLedgerEntry(entry: Omit<LedgerEntry, 'time'>): void {
    this.requests.push({ ...entry, time: this.#clock.now() });
  }

  /** A payment from before a restart has no known amount, so its refunds have no limit. */
  #getCharge(paymentReference: string): FakeCharge {
    const charge =
      this.#charges.get(paymentReference) ??
      new FakeCharge(
        this.payments.get(paymentReference)?.amountOre ?? Infinity,
        (type, amountOre, transferId) =>
          this.#addLedgerEntry({
            id: transferId ?? randomUUID(),
            type,
            paymentReference,
            amountOre,
          }),
      );
    this.#charges.set(paymentReference, charge);
    return charge;
  }

  /** Returns the amount of the first call with `transferId`. */
  async #recordTransfer(
    type: LedgerEntry['type'],
    { transferId, paymentReference, amountOre }: ProviderTransfer,
  ): Promise<number> {
    await this.applyBehaviour();
    const earlierEntry = this.requests.find(({ id }) => id === transferId);
    if (earlierEntry === undefined && amountOre > 0) {
      this.#addLedgerEntry({ id: transferId, type, paymentReference, amountOre });
    }
    return earlierEntry?.amountOre ?? amountOre;
  }
}

import { randomBytes, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import {
  PAYMENT_WEBHOOK_PATH,
  PROVIDER_TIMEOUT_MS,
  type CreatedProviderPayment,
  type NewPayeeAccount,
  type NewProviderPayment,
  type PaymentProvider,
  type ProviderPayment,
  type ProviderTransfer,
} from '../../src/integrations/payment-provider/payment-provider.ts';
import { TEST_CARDS } from './fake-payment-provider-cards.ts';
import { registerProviderPages } from './fake-payment-provider-pages.ts';
import { FakeService } from './fake-service.ts';

const DELAYED_CARD_DELAY_MS = 15_000;

type PaymentEvent = { reference: string } & Partial<ProviderPayment>;

interface LedgerEntry {
  id: string;
  type: 'charge' | 'refund' | 'payout' | 'payoutReversal';
  paymentReference: string;
  amountOre: number;
}

/** `requests` is the ledger of all money moved. The state is in memory, so a restart fails open payments. */
export class FakePaymentProvider extends FakeService<LedgerEntry> implements PaymentProvider {
  readonly payments = new Map<string, NewProviderPayment & ProviderPayment>();
  /** The return URL of each account whose onboarding is incomplete. */
  readonly onboardings = new Map<string, string>();
  readonly #webhook = new Webhook(randomBytes(32).toString('base64'));
  readonly #publicUrl: string;
  #app: FastifyInstance | null = null;

  constructor(publicUrl: string) {
    super();
    this.#publicUrl = publicUrl;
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

  refundPayment(refund: ProviderTransfer): Promise<void> {
    return this.#recordTransfer('refund', refund);
  }

  createPayout(payout: ProviderTransfer): Promise<void> {
    return this.#recordTransfer('payout', payout);
  }

  reversePayout(reversal: ProviderTransfer): Promise<void> {
    return this.#recordTransfer('payoutReversal', reversal);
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

  verifyWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): string {
    const event = this.#webhook.verify(rawBody, z.record(z.string(), z.string()).parse(headers));
    return z.object({ reference: z.string() }).parse(event).reference;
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
      this.requests.push({ id, type: 'charge', paymentReference: reference, amountOre });
    } else {
      payment.status = 'failed';
    }
    if (cardNumber !== TEST_CARDS.losesWebhook) {
      await this.sendWebhook({ reference, status: payment.status, amountOre: payment.amountOre });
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

  async #recordTransfer(
    type: LedgerEntry['type'],
    { transferId, paymentReference, amountOre }: ProviderTransfer,
  ): Promise<void> {
    await this.applyBehaviour();
    if (!this.requests.some(({ id }) => id === transferId)) {
      this.requests.push({ id: transferId, type, paymentReference, amountOre });
    }
  }
}

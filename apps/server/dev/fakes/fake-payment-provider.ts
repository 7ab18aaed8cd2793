import { randomBytes, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { estimatePaymentFeeOre } from '@brf/contract/core/billing';
import type { FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import type { Clock } from '../../src/infrastructure/clock.ts';
import {
  PAYMENT_WEBHOOK_PATH,
  PROVIDER_TIMEOUT_MS,
  type BankPayout,
  type CreatedProviderPayment,
  type NewPayeeAccount,
  type NewProviderPayment,
  type PaymentProvider,
  type ProviderCharge,
  type ProviderEvent,
  type ProviderLocator,
  type ProviderPayment,
  type ProviderRefund,
  type ProviderTransfer,
} from '../../src/integrations/payment-provider/payment-provider.ts';
import { FakeAccounts, type AccountEvent } from './fake-accounts.ts';
import type { ChargeEvent, FakeCharge } from './fake-charge.ts';
import { FakePaymentLedger, type LedgerEntry } from './fake-payment-ledger.ts';
import { TEST_CARDS } from './fake-payment-provider-cards.ts';
import { registerProviderPages } from './fake-payment-provider-pages.ts';
import { FakeService } from './fake-service.ts';

const DELAYED_CARD_DELAY_MS = 15_000;

const eventSchema = z.union([
  z.object({ subject: z.literal('payment').default('payment'), reference: z.string() }),
  z.object({
    subject: z.literal('charge'),
    reference: z.string(),
    accountId: z.string().nullable(),
  }),
  z.object({ subject: z.enum(['account', 'bankPayout']), accountId: z.string() }),
]);
type PaymentEvent = z.input<typeof eventSchema> & Partial<ProviderPayment>;

type FakePayment = NewProviderPayment & Pick<ProviderPayment, 'status'>;

/** `requests` is the ledger of all money moved. The state is in memory, so a restart fails open payments. */
export class FakePaymentProvider extends FakeService<LedgerEntry> implements PaymentProvider {
  readonly payments = new Map<string, FakePayment>();
  readonly accounts = new FakeAccounts();
  /** The time of each charge's latest refund or dispute event. */
  readonly chargeEventTimes = new Map<string, Date>();
  readonly #ledger: FakePaymentLedger;
  readonly #webhook = new Webhook(randomBytes(32).toString('base64'));
  readonly #publicUrl: string;
  readonly #clock: Clock;
  #app: FastifyInstance | null = null;

  constructor(publicUrl: string, clock: Clock) {
    super();
    this.#publicUrl = publicUrl;
    this.#clock = clock;
    this.#ledger = new FakePaymentLedger(this.requests, this.accounts, clock);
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
    this.accounts.assertActive(payment.accountId);
    const reference = `payment-${payment.paymentId}`;
    if (!this.payments.has(reference)) {
      this.payments.set(reference, { ...payment, status: 'open' });
    }
    return { reference, authorisationUrl: `${this.#publicUrl}/fake-provider/pay/${reference}` };
  }

  async getPayment(locator: ProviderLocator): Promise<ProviderPayment> {
    await this.applyBehaviour();
    const { status = 'failed', amountOre = 0 } = this.#findPayment(locator) ?? {};
    const feeOre = status === 'succeeded' ? estimatePaymentFeeOre(amountOre) : null;
    return { status, amountOre, feeOre };
  }

  async cancelPayment(locator: ProviderLocator): Promise<void> {
    await this.applyBehaviour();
    const payment = this.#findPayment(locator);
    if (payment?.status === 'open') {
      payment.status = 'failed';
    }
  }

  async findCharge(locator: ProviderLocator): Promise<ProviderCharge | null> {
    await this.applyBehaviour();
    if (this.#findPayment(locator) === undefined) {
      return null;
    }
    const { refunds, disputes } = this.#getCharge(locator);
    return structuredClone({ paymentReference: locator.reference, refunds, disputes });
  }

  async listChangedCharges(accountId: string | null, startTime: Date): Promise<string[]> {
    await this.applyBehaviour();
    return [...this.chargeEventTimes]
      .filter(([, time]) => time >= startTime)
      .map(([reference]) => reference)
      .filter((reference) => this.getLocator(reference).accountId === accountId);
  }

  async refundPayment(transfer: ProviderTransfer): Promise<ProviderRefund> {
    await this.applyBehaviour();
    const { payment } = transfer;
    const refund = { ...this.#ledger.createRefund(this.#getCharge(payment), transfer) };
    this.chargeEventTimes.set(payment.reference, this.#clock.now());
    // As with Stripe, the webhook can arrive before the response.
    await this.sendWebhook({ subject: 'charge', ...payment });
    return refund;
  }

  async createPayout(payout: ProviderTransfer, accountId: string): Promise<number> {
    const { feeOre } = await this.getPayment(payout.payment);
    return this.#ledger.sendPayout('payout', payout, { accountId, feeOre: feeOre ?? 0 });
  }

  async reversePayout(reversal: ProviderTransfer): Promise<void> {
    await this.applyBehaviour();
    this.#ledger.reversePayout(reversal);
  }

  async restorePayout(restoration: ProviderTransfer, accountId: string): Promise<void> {
    await this.applyBehaviour();
    this.#ledger.sendPayout('payoutRestoration', restoration, { accountId, feeOre: 0 });
  }

  async listBankPayouts(accountId: string, startTime: Date): Promise<BankPayout[]> {
    await this.applyBehaviour();
    const { bankPayouts } = this.accounts.getAccount(accountId);
    return structuredClone(bankPayouts.filter(({ arrivedOn }) => new Date(arrivedOn) >= startTime));
  }

  async createPayeeAccount({ payeeId, attempt }: NewPayeeAccount): Promise<string> {
    await this.applyBehaviour();
    const accountId = `account-${payeeId}-${attempt}`;
    this.accounts.createAccount(accountId);
    return accountId;
  }

  async createOnboardingUrl(accountId: string, returnUrl: string): Promise<string> {
    if (await this.isAccountActive(accountId)) {
      return returnUrl;
    }
    this.accounts.getAccount(accountId).returnUrl = returnUrl;
    return `${this.#publicUrl}/fake-provider/onboarding/${accountId}`;
  }

  async createDashboardUrl(accountId: string): Promise<string> {
    await this.applyBehaviour();
    return `${this.#publicUrl}/fake-provider/dashboard/${accountId}`;
  }

  async isAccountActive(accountId: string): Promise<boolean> {
    await this.applyBehaviour();
    return this.accounts.getAccount(accountId).isActive;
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
      this.#ledger.recordCharge(reference, payment);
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
    const locator = this.getLocator(reference);
    this.#getCharge(locator).applyEvent(event);
    this.chargeEventTimes.set(reference, this.#clock.now());
    if (webhook === 'sent') {
      await this.sendWebhook({ subject: 'charge', ...locator });
    }
  }

  async applyAccountEvent(event: AccountEvent): Promise<void> {
    const { accountId, type, webhook } = event;
    this.accounts.applyEvent(event, this.#clock.now().toISOString().slice(0, 10));
    if (webhook === 'sent') {
      const subject = type === 'restricted' || type === 'activated' ? 'account' : 'bankPayout';
      await this.sendWebhook({ subject, accountId });
    }
  }

  getLocator(reference: string): ProviderLocator {
    return { reference, accountId: this.payments.get(reference)?.accountId ?? null };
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

  /** Returns undefined for a payment from before a restart. */
  #findPayment({ reference, accountId }: ProviderLocator): FakePayment | undefined {
    const payment = this.payments.get(reference);
    if (payment !== undefined && payment.accountId !== accountId) {
      throw new Error(`No such payment in account ${accountId}: ${reference}`);
    }
    return payment;
  }

  #getCharge(locator: ProviderLocator): FakeCharge {
    return this.#ledger.getCharge(locator, this.#findPayment(locator)?.amountOre);
  }
}

import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { confirmPaymentEndpoint } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import { cancelBookingEndpoint, type Booking } from '@brf/contract/modules/bookings';
import { createOneOffInvoiceEndpoint } from '@brf/contract/modules/fees';
import { addDays } from '@brf/contract/values/dates';
import { recordHouseholdPaymentEndpoint } from '@brf/contract/workflows/accounting/household-accounts';
import { getProviderReference, TEST_CARDS } from '../../dev/fakes/fake-payment-provider-cards.ts';
import type { FakePaymentProvider } from '../../dev/fakes/fake-payment-provider.ts';
import { DAY_MS, HOUR_MS } from '../../src/infrastructure/clock.ts';
import { PAYMENT_WEBHOOK_PATH } from '../../src/integrations/payment-provider/payment-provider.ts';
import { createTestApiClient } from '../clients/api-client.ts';
import { startTestPayment } from '../factories/billing.ts';
import { createTestBooking } from '../factories/bookings.ts';
import { createTestPost } from '../factories/forum.ts';
import { createTestGroceryOrder } from '../factories/groceries.ts';
import type { TestResident, TestUser } from '../factories/members.ts';

const RETRY_DELAY_MS = 50;
const RETRY_TIMEOUT_MS = 30_000;
// Keeps a resident below the hourly posting limit.
const ROUND_DELAY_MS = 3000;
const SLOT_COUNT = 16;
const MIN_AMOUNT_ORE = 1000;
const MAX_AMOUNT_ORE = 50_000;
const EXPECTED_REFUSAL_CODES = ['SLOT_TAKEN', 'BOOKING_LIMIT_REACHED'];

interface WorkloadOptions {
  serverUrls: string[];
  provider: FakePaymentProvider;
  resource: { id: string };
  store: { id: string };
}

/** Residents who post, book, cancel, order and pay, and their treasurer, with a record of what the servers acknowledged. */
export class Workload {
  readonly postBodies: string[] = [];
  readonly bookingStatuses = new Map<string, Booking['status']>();
  readonly paidInvoiceIds: string[] = [];
  readonly paidOrderIds: string[] = [];
  readonly balancesOre = new Map<string, number>();
  readonly refusalCodes = new Set<string>();
  retryCount = 0;
  readonly #options: WorkloadOptions;

  constructor(options: WorkloadOptions) {
    this.#options = options;
  }

  async runResident(member: TestResident, stopSignal: AbortSignal) {
    const resident = { ...member, apiClient: this.createRetryingClient(member) };
    const bookingIds: string[] = [];
    while (!stopSignal.aborted) {
      await Promise.all([
        this.#createPost(resident),
        this.#bookSlot(resident, bookingIds),
        this.#orderGroceries(resident),
        this.#issueInvoiceAndRecordPayment(resident),
      ]);
      await sleep(ROUND_DELAY_MS / 2 + randomInt(ROUND_DELAY_MS));
    }
  }

  #chooseServerUrl() {
    return this.#options.serverUrls[randomInt(this.#options.serverUrls.length)];
  }

  /** Retries a request after no response or a 5xx status. */
  createRetryingClient({ token, apiClient }: TestUser, serverUrl?: string): TestUser['apiClient'] {
    return {
      ...apiClient,
      callEndpoint: async (endpoint, input) => {
        const timeoutSignal = AbortSignal.timeout(RETRY_TIMEOUT_MS);
        while (true) {
          try {
            return await createTestApiClient(
              token,
              serverUrl ?? this.#chooseServerUrl(),
            ).callEndpoint(endpoint, input);
          } catch (error) {
            if (timeoutSignal.aborted || (error instanceof ApiError && error.status < 500)) {
              throw error;
            }
            this.retryCount += 1;
            await sleep(RETRY_DELAY_MS);
          }
        }
      },
    };
  }

  async #createPost(resident: TestResident) {
    const body = `Post ${randomUUID()}`;
    await createTestPost(resident, { body });
    this.postBodies.push(body);
  }

  /** Books and pays one of a few contested slots. At the limit, cancels the oldest booking instead. */
  async #bookSlot(resident: TestResident, bookingIds: string[]) {
    const firstSlotMs = (Math.floor(Date.now() / DAY_MS) + 3) * DAY_MS + 4 * HOUR_MS;
    const startsAt = new Date(firstSlotMs + randomInt(SLOT_COUNT) * HOUR_MS).toISOString();
    try {
      const booking = await createTestBooking(resident, this.#options.resource, startsAt);
      await this.#payInvoice(resident, String(booking.invoiceId));
      this.bookingStatuses.set(booking.id, 'confirmed');
      bookingIds.push(booking.id);
    } catch (error) {
      if (!(error instanceof ApiError && EXPECTED_REFUSAL_CODES.includes(error.code))) {
        throw error;
      }
      this.refusalCodes.add(error.code);
      if (error.code === 'BOOKING_LIMIT_REACHED') {
        const bookingId = String(bookingIds.shift());
        await resident.apiClient.callEndpoint(cancelBookingEndpoint, { bookingId });
        this.bookingStatuses.set(bookingId, 'cancelled');
      }
    }
  }

  async #orderGroceries(resident: TestResident) {
    const order = await createTestGroceryOrder({ resident, store: this.#options.store });
    await this.#payInvoice(resident, order.invoiceId);
    this.paidOrderIds.push(order.id);
  }

  /** The amounts differ, so the household alternates between debt and credit. */
  async #issueInvoiceAndRecordPayment({ association, apartment, householdId }: TestResident) {
    const apiClient = this.createRetryingClient(association.admin);
    const today = new Date().toISOString().slice(0, 10);
    const invoicedOre = randomInt(MIN_AMOUNT_ORE, MAX_AMOUNT_ORE);
    const paidOre = randomInt(MIN_AMOUNT_ORE, MAX_AMOUNT_ORE);
    await Promise.all([
      apiClient.callEndpoint(createOneOffInvoiceEndpoint, {
        id: randomUUID(),
        apartmentId: apartment.id,
        description: 'Extra key',
        amountOre: invoicedOre,
        dueDate: addDays(today, 30),
      }),
      apiClient.callEndpoint(recordHouseholdPaymentEndpoint, {
        id: randomUUID(),
        householdId,
        amountOre: paidOre,
        paidOn: today,
        isRepayment: false,
      }),
    ]);
    const previousOre = this.balancesOre.get(householdId) ?? 0;
    this.balancesOre.set(householdId, previousOre + invoicedOre - paidOre);
  }

  async #payInvoice(resident: TestResident, invoiceId: string) {
    const reference = getProviderReference(await startTestPayment(resident, invoiceId));
    // The provider's own webhook would go to the set-up server. This one races the confirmation, and may be lost.
    await this.#options.provider.submitCard(reference, TEST_CARDS.losesWebhook);
    await Promise.all([
      Promise.allSettled([
        fetch(this.#chooseServerUrl() + PAYMENT_WEBHOOK_PATH, { method: 'POST', body: reference }),
      ]),
      resident.apiClient.callEndpoint(confirmPaymentEndpoint, { invoiceId }),
    ]);
    this.paidInvoiceIds.push(invoiceId);
  }
}

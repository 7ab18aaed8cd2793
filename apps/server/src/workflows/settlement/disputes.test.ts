import { confirmSaleDeliveryEndpoint } from '@brf/contract/modules/marketplace/sales';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { pino } from 'pino';
import { describe, expect, test, vi } from 'vitest';
import { getProviderReference } from '../../../dev/fakes/fake-payment-provider-cards.ts';
import { runJobs, setServerTime } from '../../../test/clients/control-client.ts';
import { listLedgerViolations } from '../../../test/databases/ledger-violations.ts';
import { recordTestPayment } from '../../../test/factories/accounting.ts';
import {
  completeTestPayment,
  getTestInvoice,
  listTestLedgerEntries,
  onboardTestAssociation,
  sendTestChargeEvent,
} from '../../../test/factories/billing.ts';
import { createTestBooking, createTestResource } from '../../../test/factories/bookings.ts';
import { getTestAccount, sumTestAccounts } from '../../../test/factories/ledger.ts';
import { createTestPaidSale } from '../../../test/factories/marketplace.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import {
  createInvoicedServiceOrder,
  getTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import { createTestPaidFee } from '../../../test/factories/settlement.ts';
import { callBilling } from '../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { refundInvoice } from '../../core/billing/invoices/invoices.ts';
import { settleCharge } from './settle-charge.ts';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });
const provider = server.fakes.paymentProvider;

async function loseAndWinDispute(url: string) {
  await sendTestChargeEvent(url, 'disputeLost');
  await sendTestChargeEvent(url, 'disputeWon');
}

async function createPaidBooking() {
  const resident = await createTestResident();
  const { association } = resident;
  await onboardTestAssociation(association);
  const resource = await createTestResource(association, { priceOre: 10_000 });
  const { invoiceId } = await createTestBooking(resident, resource);
  const url = await completeTestPayment(resident, String(invoiceId));
  return { association, url };
}

describe('an opened dispute', () => {
  test('notifies the treasurers once', async () => {
    const { admin, url } = await createTestPaidFee();

    await sendTestChargeEvent(url, 'disputeOpened');
    await sendTestChargeEvent(url, 'disputeOpened');

    expect(await listTestNotifications(admin)).toMatchObject([
      {
        title: 'A card payment is disputed',
        body: expect.stringContaining('Answer in your account'),
      },
    ]);
  });

  test('is a board task', async () => {
    const { admin, url } = await createTestPaidFee();

    await sendTestChargeEvent(url, 'disputeOpened');

    const tasks = await admin.apiClient.callEndpoint(listBoardTasksEndpoint, {});
    expect(JSON.stringify(tasks)).toContain('Disputed card payments');
  });

  test('notifies a seller that the operator answers it', async () => {
    const { owner, paymentUrl } = await createTestPaidSale();

    await sendTestChargeEvent(paymentUrl, 'disputeOpened');

    expect(await listTestNotifications(owner)).toContainEqual(
      expect.objectContaining({ body: expect.stringContaining('The operator answers') }),
    );
  });
});

describe('a lost dispute that is later won', () => {
  test('pays the reopened fee', async () => {
    const { url, getInvoice } = await createTestPaidFee();

    await loseAndWinDispute(url);

    expect(await getInvoice()).toMatchObject({ status: 'paid', paidOre: 420_000, refunds: [] });
  });

  test('notifies the payer and the treasurers', async () => {
    const { admin, resident, url } = await createTestPaidFee();

    await loseAndWinDispute(url);

    expect(await listTestNotifications(resident)).toContainEqual(
      expect.objectContaining({ title: 'Your bank has changed its decision on a payment' }),
    );
    expect(await listTestNotifications(admin)).toContainEqual(
      expect.objectContaining({ title: 'A disputed payment has come back' }),
    );
  });

  test('becomes credit if the fee has been paid again', async () => {
    const { admin, resident, invoiceId, url } = await createTestPaidFee();
    await sendTestChargeEvent(url, 'disputeLost');
    await recordTestPayment(admin, invoiceId, 420_000);

    await sendTestChargeEvent(url, 'disputeWon');

    expect(await getTestAccount(resident)).toMatchObject({ creditOre: 420_000 });
  });

  test('sends the refund that the chargeback had replaced', async () => {
    const { invoiceId, url, listLedgerAmounts } = await createTestPaidFee();
    await sendTestChargeEvent(url, 'disputeOpened');
    await callBilling(server, refundInvoice, invoiceId, 20_000);

    await loseAndWinDispute(url);

    expect(await listLedgerAmounts('refund')).toEqual([20_000]);
  });

  test('stays won when an outdated response reports it as lost', async () => {
    const { url, getInvoice } = await createTestPaidFee();
    const locator = provider.getLocator(getProviderReference(url));
    await sendTestChargeEvent(url, 'disputeLost');
    const outdatedCharge = await provider.findCharge(locator);
    await sendTestChargeEvent(url, 'disputeWon');
    vi.spyOn(provider, 'findCharge').mockResolvedValueOnce(outdatedCharge);

    await settleCharge(server.dependencies, locator);

    expect(await getInvoice()).toMatchObject({ status: 'paid' });
  });

  test('restores the revenue of a booking that has ended', async () => {
    const { association, url } = await createPaidBooking();
    await setServerTime('2027-02-03T08:00:00Z');

    await loseAndWinDispute(url);

    expect(await sumTestAccounts(association.admin)).toMatchObject({ 3990: -10_000, 2890: 0 });
    expect(await listLedgerViolations(server.dependencies.database)).toEqual([]);
  });

  test('refunds a booking that the chargeback has cancelled', async () => {
    const { url } = await createPaidBooking();

    await loseAndWinDispute(url);

    expect(await listTestLedgerEntries(url)).toContainEqual({ type: 'refund', amountOre: 10_000 });
    expect(await listLedgerViolations(server.dependencies.database)).toEqual([]);
  });

  test('pays a service order again', async () => {
    const { resident, orderId, invoiceId } = await createInvoicedServiceOrder();

    await loseAndWinDispute(await completeTestPayment(resident, invoiceId));

    expect(await getTestServiceOrder(resident, orderId)).toMatchObject({
      status: 'paid',
    });
  });

  test('pays the seller of a completed sale again, less the fee', async () => {
    const { neighbour, saleId, invoiceId, paymentUrl } = await createTestPaidSale();
    await neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });
    await runJobs();

    await loseAndWinDispute(paymentUrl);

    expect(await getTestInvoice(neighbour, invoiceId)).toMatchObject({ status: 'paid' });
    expect(await listTestLedgerEntries(paymentUrl)).toContainEqual({
      type: 'payoutRestoration',
      amountOre: 49_070,
    });
  });

  test('refunds the buyer of a sale that the chargeback has cancelled', async () => {
    const { paymentUrl } = await createTestPaidSale();

    await loseAndWinDispute(paymentUrl);

    expect((await listTestLedgerEntries(paymentUrl)).at(-1)).toEqual({
      type: 'refund',
      amountOre: 50_000,
    });
  });
});

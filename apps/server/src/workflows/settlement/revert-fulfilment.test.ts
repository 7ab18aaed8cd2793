import { confirmSaleDeliveryEndpoint } from '@brf/contract/modules/marketplace/sales';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../test/clients/control-client.ts';
import {
  getTestInvoice,
  listTestLedgerEntries,
  sendTestChargeEvent,
} from '../../../test/factories/billing.ts';
import { createTestPaidSale, getTestSale } from '../../../test/factories/marketplace.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a charged-back purchase counts as refunded', async () => {
  const { neighbour, invoiceId, paymentUrl } = await createTestPaidSale();

  await sendTestChargeEvent(paymentUrl, 'disputeLost');

  expect(await getTestInvoice(neighbour, invoiceId)).toMatchObject({ status: 'refunded' });
});

test("the admins' notification omits the purchase's description", async () => {
  const { admin, paymentUrl } = await createTestPaidSale();

  await sendTestChargeEvent(paymentUrl, 'disputeLost');

  expect(await listTestNotifications(admin)).toMatchObject([
    { body: expect.stringMatching(/^A resident’s purchase: 500,00/), path: 'admin/accounting' },
  ]);
});

test('a full external refund cancels an uncompleted sale', async () => {
  const { owner, saleId, paymentUrl } = await createTestPaidSale();

  await sendTestChargeEvent(paymentUrl, 'refund');

  expect(await getTestSale(owner, saleId)).toMatchObject({ status: 'refunded' });
});

test('a partial external refund reduces the seller’s later payout', async () => {
  const { neighbour, saleId, paymentUrl } = await createTestPaidSale();
  await sendTestChargeEvent(paymentUrl, 'refund', { amountOre: 10_000 });

  await neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });
  await runJobs();

  expect(await listTestLedgerEntries(paymentUrl)).toContainEqual({
    type: 'payout',
    amountOre: 40_000,
  });
});

test('the seller is notified of a chargeback after the sale is completed', async () => {
  const { owner, neighbour, saleId, paymentUrl } = await createTestPaidSale();
  await neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });

  await sendTestChargeEvent(paymentUrl, 'disputeLost');

  expect(await listTestNotifications(owner)).toContainEqual(
    expect.objectContaining({ title: 'A buyer has got money back' }),
  );
});

test('a seller who has moved out is notified of a chargeback by e-mail', async () => {
  const { owner, neighbour, saleId, paymentUrl } = await createTestPaidSale();
  await neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });
  await scheduleTestMoveOut(owner);

  await sendTestChargeEvent(paymentUrl, 'disputeLost');
  await runJobs();

  expect(await listMails(owner.email)).toContainEqual(
    expect.objectContaining({ subject: expect.stringContaining('A buyer has got money back') }),
  );
});

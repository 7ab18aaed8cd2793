import { getSessionEndpoint } from '@brf/contract/core/accounts';
import {
  confirmSaleDeliveryEndpoint,
  refundSaleEndpoint,
} from '@brf/contract/modules/marketplace/sales';
import {
  listDeletionBlockersEndpoint,
  type DeletionBlocker,
} from '@brf/contract/workflows/personal-data';
import { expect, test } from 'vitest';
import { runJobs, setServerTime } from '../../../test/clients/control-client.ts';
import { startTestPayment } from '../../../test/factories/billing.ts';
import { createTestFeeInvoice } from '../../../test/factories/fees.ts';
import {
  createGroceryCustomer,
  createPaidGroceryOrder,
} from '../../../test/factories/groceries.ts';
import { createTestGymResident, startTestGymSubscription } from '../../../test/factories/gym.ts';
import {
  createTestLoan,
  createTestPaidSale,
  createTestReservation,
} from '../../../test/factories/marketplace.ts';
import { createTestAssociation, createTestResidentAdmin } from '../../../test/factories/members.ts';
import { deleteTestAccount } from '../../../test/factories/personal-data.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function describeRefusal(blocker: DeletionBlocker) {
  return { code: 'ACCOUNT_DELETION_BLOCKED', details: { blockers: [blocker] } };
}

test('being the last admin blocks deletion, and the attempt changes nothing', async () => {
  const { admin } = await createTestAssociation();
  const session = await admin.apiClient.callEndpoint(getSessionEndpoint, {});

  await expect(deleteTestAccount(admin)).rejects.toMatchObject(describeRefusal('last_admin'));

  expect(await admin.apiClient.callEndpoint(getSessionEndpoint, {})).toEqual(session);
});

test('of two admins who delete their accounts concurrently, one remains', async () => {
  const association = await createTestAssociation();
  const admins = [association.admin, await createTestResidentAdmin(association)];

  const results = await countResults(admins.map(deleteTestAccount));

  expect(results).toEqual({ OK: 1, ACCOUNT_DELETION_BLOCKED: 1 });
});

test("the household's open fee does not block deletion", async () => {
  const { resident } = await createTestFeeInvoice();

  expect(await resident.apiClient.callEndpoint(listDeletionBlockersEndpoint, {})).toEqual([]);
});

test('a pending payment blocks deletion', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  await startTestPayment(resident, invoiceId);

  await expect(deleteTestAccount(resident)).rejects.toMatchObject(
    describeRefusal('pending_payment'),
  );
});

test('an unpaid personal invoice blocks deletion', async () => {
  const resident = await createTestGymResident();
  await startTestGymSubscription(resident);

  await expect(deleteTestAccount(resident)).rejects.toMatchObject(
    describeRefusal('unpaid_invoice'),
  );
});

test('a reservation blocks deletion for the seller', async () => {
  const { owner } = await createTestReservation();

  await expect(deleteTestAccount(owner)).rejects.toMatchObject(describeRefusal('open_trade'));
});

test.each(['owner', 'neighbour'] as const)(
  'a paid sale blocks deletion for the %s',
  async (party) => {
    const sale = await createTestPaidSale();

    await expect(deleteTestAccount(sale[party])).rejects.toMatchObject(
      describeRefusal('open_trade'),
    );
  },
);

test('an undelivered grocery order blocks deletion', async () => {
  const customer = await createGroceryCustomer();
  await createPaidGroceryOrder(customer);

  await expect(deleteTestAccount(customer.resident)).rejects.toMatchObject(
    describeRefusal('open_trade'),
  );
});

test('a pending refund blocks deletion', async () => {
  const { owner, neighbour, saleId } = await createTestPaidSale();
  await owner.apiClient.callEndpoint(refundSaleEndpoint, { saleId });

  await expect(deleteTestAccount(neighbour)).rejects.toMatchObject(
    describeRefusal('pending_refund'),
  );
});

test('a pending payout blocks deletion', async () => {
  const { owner, neighbour, saleId } = await createTestPaidSale();
  await neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });

  await expect(deleteTestAccount(owner)).rejects.toMatchObject(describeRefusal('pending_payout'));
});

test('a completed payout does not block deletion', async () => {
  const { owner, neighbour, saleId } = await createTestPaidSale();
  await neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });
  await runJobs();

  await expect(deleteTestAccount(owner)).resolves.toBeUndefined();
});

test('a borrower cannot delete the account during a loan', async () => {
  const { neighbour } = await createTestLoan();
  await setServerTime('2027-02-03T12:00:00Z');

  await expect(deleteTestAccount(neighbour)).rejects.toMatchObject(describeRefusal('open_loan'));
});

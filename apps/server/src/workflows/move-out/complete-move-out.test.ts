import { randomUUID } from 'node:crypto';
import { createHouseholdInviteEndpoint, redeemInviteEndpoint } from '@brf/contract/core/households';
import { getConsumptionEndpoint, getLeaderboardEndpoint } from '@brf/contract/modules/consumption';
import { listDocumentsEndpoint } from '@brf/contract/modules/documents';
import { listOwnFaultsEndpoint } from '@brf/contract/modules/faults';
import { listLockEventsEndpoint } from '@brf/contract/modules/locks';
import { listPayoutsEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import {
  getTestInvoice,
  listTestInvoices,
  onboardTestAssociation,
  payTestInvoice,
} from '../../../test/factories/billing.ts';
import { createTestBooking, createTestResource } from '../../../test/factories/bookings.ts';
import {
  createMonthRows,
  createTestMeteredResident,
  importTestReadings,
} from '../../../test/factories/consumption.ts';
import { createTestHouseholdDocument } from '../../../test/factories/documents.ts';
import { createTestFault } from '../../../test/factories/faults.ts';
import { createTestFeeInvoice } from '../../../test/factories/fees.ts';
import { createTestGymResident, startTestGymSubscription } from '../../../test/factories/gym.ts';
import { getTestAccount } from '../../../test/factories/ledger.ts';
import {
  addTestDoor,
  approveTestDevice,
  createTestDoor,
  createTestGuestAccess,
  sendTestCommand,
  unlockWithGuestCode,
} from '../../../test/factories/locks.ts';
import {
  createTestPaidSale,
  createTradersAndListing,
  getTestListing,
} from '../../../test/factories/marketplace.ts';
import { createTestResident, createTestUser } from '../../../test/factories/members.ts';
import { scheduleTestMoveOut, sellTestApartment } from '../../../test/factories/move-out.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { issueGymInvoicesJob } from '../../modules/gym/jobs.ts';
import { payOutDueSalesJob } from '../../modules/marketplace/jobs.ts';

const server = await setUpTestServer();

test('a later paid booking is refunded', async () => {
  const seller = await createTestResident();
  await onboardTestAssociation(seller.association);
  const { invoiceId } = await createTestBooking(
    seller,
    await createTestResource(seller.association, { priceOre: 5000 }),
  );
  await payTestInvoice(seller, invoiceId);

  await scheduleTestMoveOut(seller);

  expect(await getTestInvoice(seller, invoiceId)).toMatchObject({ status: 'refunded' });
});

test('listings are closed', async () => {
  const { owner, neighbour, listingId } = await createTradersAndListing('give');

  await scheduleTestMoveOut(owner);

  expect(await getTestListing(neighbour, listingId)).toMatchObject({ status: 'closed' });
});

test('the gym subscription is not invoiced again', async () => {
  const seller = await createTestGymResident();
  await startTestGymSubscription(seller);

  await scheduleTestMoveOut(seller);
  await setServerTime('2027-03-01T09:00:00Z');
  await runScheduledJob(issueGymInvoicesJob);

  expect(await listTestInvoices(seller)).toMatchObject([{ month: '2027-02' }]);
});

test('recurring cleaning is cancelled', async () => {
  const customer = await createServiceCustomer();
  await createTestServiceOrder(customer, { intervalWeeks: 1 });

  await scheduleTestMoveOut(customer.resident);

  const statuses = await server.dependencies.database
    .selectFrom('serviceOrders')
    .select('status')
    .distinct()
    .where('membershipId', '=', customer.resident.membershipId)
    .execute();
  expect(statuses).toEqual([{ status: 'cancelled' }]);
});

test('an open fee for a later month is voided and reissued to the buyer', async () => {
  const { resident: seller, invoiceId } = await createTestFeeInvoice();

  const buyer = await sellTestApartment(seller);

  expect(await getTestInvoice(seller, invoiceId)).toMatchObject({ status: 'void' });
  expect(await listTestInvoices(buyer)).toMatchObject([{ month: '2027-03', amountOre: 420_000 }]);
});

test("a paid fee for a later month becomes the seller's credit", async () => {
  const { resident: seller, invoiceId } = await createTestFeeInvoice();
  await payTestInvoice(seller, invoiceId);

  await scheduleTestMoveOut(seller);

  expect(await getTestAccount(seller)).toMatchObject({ creditOre: 420_000 });
});

test('an earlier invoice stays with the seller, who can pay it after signing in again', async () => {
  const { resident: seller, invoiceId } = await createTestFeeInvoice();
  await setServerTime('2027-03-02T09:00:00Z');

  const buyer = await sellTestApartment(seller, '2027-03-02');

  expect(await listTestInvoices(buyer)).toEqual([]);
  expect(await payTestInvoice(await createTestUser(seller), invoiceId)).toMatchObject({
    status: 'paid',
  });
});

test('the seller still receives and sees a payout', async () => {
  const { owner } = await createTestPaidSale();
  await scheduleTestMoveOut(owner);
  await setServerTime('2027-02-16T09:00:00Z');

  await runScheduledJob(payOutDueSalesJob);

  expect(await owner.apiClient.callEndpoint(listPayoutsEndpoint, {})).toMatchObject({
    items: [{ paidOutAt: expect.stringContaining('2027-02-16') }],
  });
});

test("the seller's unused invite stops working without the job", async () => {
  const seller = await createTestResident();
  const invite = await seller.apiClient.callEndpoint(createHouseholdInviteEndpoint, {
    id: randomUUID(),
  });
  await scheduleTestMoveOut(seller, '2027-02-02');
  await setServerTime('2027-02-02T09:00:00Z');

  await expect(
    (await createTestUser()).apiClient.callEndpoint(redeemInviteEndpoint, invite),
  ).rejects.toMatchObject({ code: 'INVITE_INVALID' });
});

test("the seller's guest code stops working without the job", async () => {
  const door = await createTestDoor();
  const { code } = await createTestGuestAccess(door, { end: { durationHours: 72 } });
  await scheduleTestMoveOut(door.resident, '2027-02-02');
  await setServerTime('2027-02-02T09:00:00Z');

  expect(await unlockWithGuestCode(code)).toMatchObject({ status: 403 });
});

test("the seller's door activation code approves no device", async () => {
  const door = await createTestDoor();

  const buyer = await sellTestApartment(door.resident);

  await expect(approveTestDevice(buyer, door.activationCode)).rejects.toMatchObject({
    code: 'ACTIVATION_CODE_INVALID',
  });
});

test('the buyer sees none of the door log', async () => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'unlock');

  const { resident: buyer } = await addTestDoor(await sellTestApartment(door.resident));

  expect(await buyer.apiClient.callEndpoint(listLockEventsEndpoint, {})).toMatchObject({
    items: [],
  });
});

test('the buyer sees only the documents that stay with the apartment', async () => {
  const seller = await createTestResident();
  await createTestHouseholdDocument(seller, { title: 'Insurance' });
  await createTestHouseholdDocument(seller, { title: 'Floor plan', staysWithApartment: true });

  const buyer = await sellTestApartment(seller);

  expect(
    await buyer.apiClient.callEndpoint(listDocumentsEndpoint, { scope: 'apartment' }),
  ).toMatchObject({ items: [{ title: 'Floor plan' }] });
});

test('the buyer sees no earlier fault report', async () => {
  const seller = await createTestResident();
  await createTestFault(seller);

  const buyer = await sellTestApartment(seller);

  expect(await buyer.apiClient.callEndpoint(listOwnFaultsEndpoint, {})).toMatchObject({
    items: [],
  });
});

test('the buyer sees no earlier consumption or points', async () => {
  const seller = await createTestMeteredResident();
  await importTestReadings(seller, createMonthRows('2027-01', [1, 2, 3, 4, 5]));

  const { apiClient } = await sellTestApartment(seller);

  const { water } = await apiClient.callEndpoint(getConsumptionEndpoint, {});
  const { rows } = await apiClient.callEndpoint(getLeaderboardEndpoint, {});
  expect(water.filter(({ value }) => value !== null)).toEqual([]);
  expect(rows.filter(({ isOwn }) => isOwn)).toMatchObject([{ points: 0 }]);
});

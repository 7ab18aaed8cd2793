import { redeemInviteEndpoint } from '@brf/contract/core/households';
import { listOwnListingsEndpoint, removeListingEndpoint } from '@brf/contract/modules/marketplace';
import { cancelReservationEndpoint } from '@brf/contract/modules/marketplace/sales';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../../test/clients/control-client.ts';
import {
  getTestInvoice,
  listTestInvoices,
  payTestInvoice,
  startTestPayment,
  submitTestCard,
} from '../../../../test/factories/billing.ts';
import {
  createTestPaidSale,
  createTestReservation,
  createTradersAndListing,
  executeTestTransfers,
  getTestListing,
  getTestSale,
  reserveTestListing,
  setTestListingPrice,
} from '../../../../test/factories/marketplace.ts';
import {
  createTestInvite,
  createTestResident,
  setTestModuleEnabled,
} from '../../../../test/factories/members.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { releaseExpiredReservationsJob } from '../jobs.ts';

await setUpTestServer();

const AFTER_EXPIRY_TIME = '2027-02-01T08:10:01Z';

test('of two concurrent buyers, one gets the reservation and the other LISTING_RESERVED', async () => {
  const { neighbour, listingId } = await createTradersAndListing('sell');
  const buyers = [neighbour, await createTestResident(neighbour.association)];

  const results = await countResults(buyers.map((buyer) => reserveTestListing(buyer, listingId)));

  expect(results).toEqual({ OK: 1, LISTING_RESERVED: 1 });
});

test('a buyer who reserves again gets the same reservation', async () => {
  const { neighbour, listingId, saleId } = await createTestReservation();

  expect(await reserveTestListing(neighbour, listingId)).toMatchObject({ id: saleId });
});

test('an unpaid reservation expires', async () => {
  const { neighbour, listingId, saleId, invoiceId } = await createTestReservation();
  await setServerTime(AFTER_EXPIRY_TIME);

  await runScheduledJob(releaseExpiredReservationsJob);

  expect(await getTestSale(neighbour, saleId)).toMatchObject({ status: 'expired' });
  expect(await getTestInvoice(neighbour, invoiceId)).toMatchObject({ status: 'void' });
  expect(await getTestListing(neighbour, listingId)).toMatchObject({ status: 'active' });
});

test.each([
  { time: '2027-02-01T08:09:59Z', expected: { LISTING_RESERVED: 1 } },
  { time: AFTER_EXPIRY_TIME, expected: { OK: 1 } },
])('a reservation lasts 10 minutes even if no job runs: $time', async ({ time, expected }) => {
  const { owner, listingId } = await createTestReservation();
  const secondBuyer = await createTestResident(owner.association);
  await setServerTime(time);

  expect(await countResults([reserveTestListing(secondBuyer, listingId)])).toEqual(expected);
});

test('a payment that succeeds after the reservation has expired is refunded', async () => {
  const { neighbour, listingId, invoiceId } = await createTestReservation();
  const paymentUrl = await startTestPayment(neighbour, invoiceId);
  await submitTestCard(paymentUrl, 'delayed');
  await setServerTime(AFTER_EXPIRY_TIME);
  await runScheduledJob(releaseExpiredReservationsJob);

  await submitTestCard(paymentUrl);

  expect(await executeTestTransfers(paymentUrl)).toEqual(['charge', 'refund']);
  expect(await getTestListing(neighbour, listingId)).toMatchObject({ status: 'active' });
});

test('a late payment is refunded even before the expiry job has run', async () => {
  const { neighbour, invoiceId } = await createTestReservation();
  const paymentUrl = await startTestPayment(neighbour, invoiceId);
  await setServerTime(AFTER_EXPIRY_TIME);

  await submitTestCard(paymentUrl);

  expect(await executeTestTransfers(paymentUrl)).toEqual(['charge', 'refund']);
});

test('nobody can buy their own item', async () => {
  const { owner, listingId } = await createTradersAndListing('sell');

  await expect(reserveTestListing(owner, listingId)).rejects.toMatchObject({
    code: 'LISTING_OWNED_BY_CALLER',
  });
});

test('nobody can buy their own item through a second apartment', async () => {
  const { owner, listingId } = await createTradersAndListing('sell');
  const invite = await createTestInvite(owner.association);
  await owner.apiClient.callEndpoint(redeemInviteEndpoint, invite);

  const response = reserveTestListing(owner, listingId);

  await expect(response).rejects.toMatchObject({ code: 'LISTING_OWNED_BY_CALLER' });
  expect(await owner.apiClient.callEndpoint(listOwnListingsEndpoint, {})).toMatchObject({
    items: [],
  });
});

test('a changed price is reported before any invoice is issued', async () => {
  const { owner, neighbour, listingId } = await createTradersAndListing('sell');
  await setTestListingPrice(owner, listingId, 60_000);

  const response = reserveTestListing(neighbour, listingId);

  await expect(response).rejects.toMatchObject({
    code: 'LISTING_PRICE_CHANGED',
    details: { price: '600,00\u00A0kr' },
  });
  expect(await listTestInvoices(neighbour)).toEqual([]);
});

test('the price cannot change during a reservation', async () => {
  const { owner, listingId } = await createTestReservation();

  await expect(setTestListingPrice(owner, listingId, 60_000)).rejects.toMatchObject({
    code: 'LISTING_STATUS_CONFLICT',
  });
});

test('a sold item cannot be bought', async () => {
  const { owner, listingId } = await createTestPaidSale();

  const response = reserveTestListing(await createTestResident(owner.association), listingId);

  await expect(response).rejects.toMatchObject({ code: 'LISTING_UNAVAILABLE' });
});

test('cancelling a reservation makes the listing active', async () => {
  const { neighbour, listingId, saleId } = await createTestReservation();

  await neighbour.apiClient.callEndpoint(cancelReservationEndpoint, { saleId });

  expect(await getTestListing(neighbour, listingId)).toMatchObject({ status: 'active' });
});

test('a buyer cannot cancel after paying', async () => {
  const { neighbour, saleId } = await createTestPaidSale();

  const response = neighbour.apiClient.callEndpoint(cancelReservationEndpoint, { saleId });

  await expect(response).rejects.toMatchObject({ code: 'SALE_STATUS_CONFLICT' });
});

test('removing a reserved listing voids its invoice', async () => {
  const { admin, neighbour, listingId, invoiceId } = await createTestReservation();

  await admin.apiClient.callEndpoint(removeListingEndpoint, { listingId });

  expect(await getTestInvoice(neighbour, invoiceId)).toMatchObject({ status: 'void' });
});

test('a payment is settled while the module is disabled', async () => {
  const { admin, neighbour, saleId, invoiceId } = await createTestReservation();
  await setTestModuleEnabled(admin, 'marketplace', false);

  await payTestInvoice(neighbour, invoiceId);

  expect(await getTestSale(neighbour, saleId)).toMatchObject({ status: 'paid' });
});

import { cancelBookingEndpoint } from '@brf/contract/modules/bookings';
import { createApartmentBookingEndpoint } from '@brf/contract/modules/bookings/admin';
import { issueFeeInvoicesEndpoint } from '@brf/contract/modules/fees';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import { listTestInvoices, onboardTestAssociation } from '../../../test/factories/billing.ts';
import {
  createResidentAndResource,
  createSlotInput,
  createTestBooking,
  createTestResource,
} from '../../../test/factories/bookings.ts';
import { createTestFeePayer, setTestFee } from '../../../test/factories/fees.ts';
import type { TestResident } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const FEE_ORE = 420_000;
const PRICE_ORE = 5000;

async function createNoticeBooking() {
  const resident = await createTestFeePayer();
  await setTestFee(resident);
  const resource = await createTestResource(resident.association, {
    priceOre: PRICE_ORE,
    isBilledOnNotice: true,
    maxAdvanceDays: 90,
  });
  const { id: bookingId } = await createTestBooking(resident, resource, '2027-03-20T10:00:00Z');
  const cancelBooking = () => resident.apiClient.callEndpoint(cancelBookingEndpoint, { bookingId });
  return { resident, cancelBooking };
}

/** Issues next month's notices, and returns the amounts of all of the resident's invoices. */
async function issueNotices(resident: TestResident) {
  await resident.association.admin.apiClient.callEndpoint(issueFeeInvoicesEndpoint, {});
  return (await listTestInvoices(resident)).map(({ amountOre }) => amountOre);
}

test('a price on the notice is billed without a payment provider', async () => {
  const { resident } = await createNoticeBooking();

  expect(await issueNotices(resident)).toEqual([FEE_ORE + PRICE_ORE]);
});

test('a cancellation before the notice removes the item', async () => {
  const { resident, cancelBooking } = await createNoticeBooking();

  expect(await cancelBooking()).toMatchObject({ repaymentKind: 'removed', repaidOre: PRICE_ORE });
  expect(await issueNotices(resident)).toEqual([FEE_ORE]);
});

test('a cancellation after the notice is credited once on the next one', async () => {
  const { resident, cancelBooking } = await createNoticeBooking();
  await issueNotices(resident);

  const [booking] = await Promise.all([cancelBooking(), cancelBooking()]);
  await setServerTime('2027-03-01T08:00:00Z');

  expect(booking).toMatchObject({ repaymentKind: 'credited', repaidOre: PRICE_ORE });
  expect(await issueNotices(resident)).toEqual([FEE_ORE + PRICE_ORE, FEE_ORE - PRICE_ORE]);
});

test("the board's booking of a resource that is paid in the app goes on the notice", async () => {
  const resident = await createTestFeePayer();
  const { association, apartment } = resident;
  await onboardTestAssociation(association);
  const resource = await createTestResource(association, { priceOre: PRICE_ORE });

  await association.admin.apiClient.callEndpoint(createApartmentBookingEndpoint, {
    ...createSlotInput(resource),
    apartmentId: apartment.id,
  });

  expect(await issueNotices(resident)).toEqual([PRICE_ORE]);
});

test('a price on the notice requires the fees module', async () => {
  await expect(
    createResidentAndResource({ priceOre: PRICE_ORE, isBilledOnNotice: true }),
  ).rejects.toMatchObject({ code: 'NOTICE_BILLING_UNAVAILABLE' });
});

import { getInvoiceEndpoint } from '@brf/contract/core/billing';
import {
  cancelBookingEndpoint,
  createBookingEndpoint,
  getBookingEndpoint,
  type ResourceFields,
} from '@brf/contract/modules/bookings';
import { expect, test } from 'vitest';
import { runJobs, runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import {
  onboardTestAssociation,
  payTestInvoice,
  startTestPayment,
  submitTestCard,
} from '../../../test/factories/billing.ts';
import {
  createResidentAndResource,
  createSlotInput,
  createTestBlock,
  createTestBooking,
  createTestResource,
  NIGHTS_SCHEDULE,
} from '../../../test/factories/bookings.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { releaseExpiredHoldsJob } from './jobs.ts';

await setUpTestServer();

const AFTER_HOLD_TIME = '2027-02-01T08:10:01Z';

async function createPaidResource(fields: Partial<ResourceFields> = {}) {
  const resident = await createTestResident();
  await onboardTestAssociation(resident.association);
  return {
    resident,
    resource: await createTestResource(resident.association, { priceOre: 5000, ...fields }),
  };
}

async function createHold() {
  const { resident, resource } = await createPaidResource({ maxActivePerHousehold: 1 });
  const { id: bookingId, invoiceId } = await createTestBooking(resident, resource);
  const getInvoice = () => resident.apiClient.callEndpoint(getInvoiceEndpoint, { invoiceId });
  return { resident, resource, bookingId, invoiceId, getInvoice };
}

test('a price requires that the association can be paid', async () => {
  await expect(createResidentAndResource({ priceOre: 5000 })).rejects.toMatchObject({
    code: 'PAYEE_NOT_ONBOARDED',
  });
});

test('payment confirms a held booking', async () => {
  const { resident, bookingId, invoiceId } = await createHold();

  await payTestInvoice(resident, invoiceId);

  expect(await resident.apiClient.callEndpoint(getBookingEndpoint, { bookingId })).toMatchObject({
    status: 'confirmed',
  });
});

test('refuses a repeated request after its hold has expired', async () => {
  const { resident, resource } = await createPaidResource();
  const input = createSlotInput(resource);
  await resident.apiClient.callEndpoint(createBookingEndpoint, input);

  await setServerTime(AFTER_HOLD_TIME);

  await expect(resident.apiClient.callEndpoint(createBookingEndpoint, input)).rejects.toMatchObject(
    { code: 'NO_LONGER_ACTIVE' },
  );
});

test('a stay is priced per night', async () => {
  const { resident, resource } = await createPaidResource({ schedule: NIGHTS_SCHEDULE });

  const booking = await resident.apiClient.callEndpoint(createBookingEndpoint, {
    ...createSlotInput(resource, '2027-02-05T14:00:00Z'),
    endsAt: '2027-02-07T11:00:00Z',
  });

  expect(booking).toMatchObject({ status: 'held', priceOre: 10_000 });
});

test('a held booking counts towards the limit, which the refusal names', async () => {
  const { resident, resource } = await createHold();

  await expect(createTestBooking(resident, resource, '2027-02-02T10:00:00Z')).rejects.toMatchObject(
    { code: 'BOOKING_LIMIT_REACHED', details: { limit: 1 } },
  );
});

test.each([
  { time: '2027-02-01T08:09:59Z', expected: { SLOT_TAKEN: 1 } },
  { time: AFTER_HOLD_TIME, expected: { OK: 1 } },
])(
  'a hold lasts 10 minutes even if no job runs: $time gives $expected',
  async ({ time, expected }) => {
    const { resident, resource } = await createHold();
    const neighbour = await createTestResident(resident.association);
    await setServerTime(time);

    expect(await countResults([createTestBooking(neighbour, resource)])).toEqual(expected);
  },
);

test('the job voids the invoice of an expired hold', async () => {
  const { getInvoice } = await createHold();
  await setServerTime(AFTER_HOLD_TIME);

  await runScheduledJob(releaseExpiredHoldsJob);

  expect(await getInvoice()).toMatchObject({ status: 'void' });
});

test('a payment that succeeds after the hold was released is refunded, and the resident is notified', async () => {
  const { resident, resource, invoiceId, getInvoice } = await createHold();
  const payment = await startTestPayment(resident, invoiceId);
  await setServerTime(AFTER_HOLD_TIME);
  await createTestBooking(await createTestResident(resident.association), resource);

  await submitTestCard(payment);
  await runJobs();

  expect(await getInvoice()).toMatchObject({ refunds: [{ amountOre: 5000, status: 'succeeded' }] });
  expect(await listTestNotifications(resident)).toContainEqual(
    expect.objectContaining({ category: 'payments' }),
  );
});

test('a paid booking cancelled in time is refunded once', async () => {
  const { resident, bookingId, invoiceId, getInvoice } = await createHold();
  await payTestInvoice(resident, invoiceId);

  await Promise.all(
    [1, 2].map(() => resident.apiClient.callEndpoint(cancelBookingEndpoint, { bookingId })),
  );
  await runJobs();

  expect(await getInvoice()).toMatchObject({ refunds: [{ amountOre: 5000, status: 'succeeded' }] });
});

test('a block refunds a paid booking', async () => {
  const { resident, resource, bookingId, invoiceId, getInvoice } = await createHold();
  await payTestInvoice(resident, invoiceId);

  await createTestBlock(resident.association, resource, [bookingId]);

  expect(await getInvoice()).toMatchObject({ refunds: [{ amountOre: 5000 }] });
});

import { getBookingEndpoint } from '@brf/contract/modules/bookings';
import {
  cancelBookingAsAdminEndpoint,
  createApartmentBookingEndpoint,
  deleteBlockEndpoint,
  listResourceBookingsEndpoint,
  previewBlockEndpoint,
  updateResourceEndpoint,
} from '@brf/contract/modules/bookings/admin';
import { expect, test } from 'vitest';
import { onboardTestAssociation } from '../../../../test/factories/billing.ts';
import {
  createBlockInput,
  createResidentAndResource,
  createSlotInput,
  createTestBlock,
  createTestBooking,
  getTestSlot,
  NIGHTS_SCHEDULE,
} from '../../../../test/factories/bookings.ts';
import { createTestApartment } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a block preview lists only the affected bookings', async () => {
  const { resident, resource } = await createResidentAndResource();
  const booking = await createTestBooking(resident, resource);
  await createTestBooking(resident, resource, '2027-02-01T19:00:00Z');

  const bookings = await resident.association.admin.apiClient.callEndpoint(
    previewBlockEndpoint,
    createBlockInput(resource),
  );

  expect(bookings).toMatchObject([
    { id: booking.id, apartmentNumber: resident.apartment.apartmentNumber },
  ]);
});

test('a block does not cancel a booking that its preview did not list', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBooking(resident, resource);

  await expect(createTestBlock(resident.association, resource, [])).rejects.toMatchObject({
    code: 'BLOCK_PREVIEW_OUTDATED',
  });
});

test('a block cancels the booking and notifies the household of the reason', async () => {
  const { resident, resource } = await createResidentAndResource();
  const booking = await createTestBooking(resident, resource);

  await createTestBlock(resident.association, resource, [booking.id]);

  expect(
    await resident.apiClient.callEndpoint(getBookingEndpoint, { bookingId: booking.id }),
  ).toMatchObject({ status: 'cancelled' });
  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'blocked' });
  expect(await listTestNotifications(resident)).toMatchObject([
    { body: expect.stringContaining('Heater repair') },
  ]);
});

test('a blocked slot cannot be booked', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBlock(resident.association, resource);

  await expect(createTestBooking(resident, resource)).rejects.toMatchObject({ code: 'SLOT_TAKEN' });
});

test('deleting a block frees its slots', async () => {
  const { resident, resource } = await createResidentAndResource();
  const block = await createTestBlock(resident.association, resource);

  await resident.association.admin.apiClient.callEndpoint(deleteBlockEndpoint, {
    blockId: block.id,
  });

  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'free' });
});

test('an admin books for an apartment that has no account', async () => {
  const { resident, resource } = await createResidentAndResource();
  const { apiClient } = resident.association.admin;
  const { id: apartmentId, apartmentNumber } = await createTestApartment(resident.association);

  await apiClient.callEndpoint(createApartmentBookingEndpoint, {
    ...createSlotInput(resource),
    apartmentId,
  });

  expect(
    await apiClient.callEndpoint(listResourceBookingsEndpoint, { resourceId: resource.id }),
  ).toMatchObject({ items: [{ apartmentNumber, status: 'confirmed' }] });
});

test('an admin can cancel after the deadline', async () => {
  const { resident, resource } = await createResidentAndResource({ cancelHours: 48 });
  const booking = await createTestBooking(resident, resource);

  await resident.association.admin.apiClient.callEndpoint(cancelBookingAsAdminEndpoint, {
    bookingId: booking.id,
  });

  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'free' });
});

test.each([
  { priceOre: 9000 },
  { cancelHours: 72 },
  { schedule: NIGHTS_SCHEDULE },
  { isArchived: true },
])('the change %j leaves an existing booking unchanged', async (change) => {
  const { resident, resource } = await createResidentAndResource();
  await onboardTestAssociation(resident.association);
  const booking = await createTestBooking(resident, resource);

  await resident.association.admin.apiClient.callEndpoint(updateResourceEndpoint, {
    ...resource,
    ...change,
    resourceId: resource.id,
  });

  expect(
    await resident.apiClient.callEndpoint(getBookingEndpoint, { bookingId: booking.id }),
  ).toMatchObject(booking);
});

test('an archived resource cannot be booked', async () => {
  const { resident, resource } = await createResidentAndResource({ isArchived: true });

  await expect(createTestBooking(resident, resource)).rejects.toMatchObject({
    code: 'SLOT_NOT_OFFERED',
  });
});

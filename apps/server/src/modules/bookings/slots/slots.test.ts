import {
  finishBookingEndpoint,
  getBookingOverviewEndpoint,
  getResourceEndpoint,
  listSlotsEndpoint,
  setWaitlistEntryEndpoint,
} from '@brf/contract/modules/bookings';
import {
  downloadWeekSheetEndpoint,
  updateResourceEndpoint,
} from '@brf/contract/modules/bookings/admin';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../../test/clients/control-client.ts';
import {
  ALL_DAY_SCHEDULE,
  createResidentAndResource,
  createSlotInput,
  createTestBlock,
  createTestBooking,
  createTestResource,
  getTestSlot,
} from '../../../../test/factories/bookings.ts';
import { createTestResident } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createGroup() {
  const { resident, resource } = await createResidentAndResource({ groupName: 'Laundry' });
  const secondRoom = await createTestResource(resident.association, {
    groupName: 'Laundry',
    maxActivePerHousehold: 1,
  });
  return { resident, resource, secondRoom };
}

async function createBookingInProgress() {
  const { resident, resource } = await createResidentAndResource({ maxActivePerHousehold: 1 });
  const neighbour = await createTestResident(resident.association);
  const { id: bookingId } = await createTestBooking(resident, resource);
  await setServerTime('2027-02-01T17:20:00Z');
  const finishBooking = () => resident.apiClient.callEndpoint(finishBookingEndpoint, { bookingId });
  return { resident, neighbour, resource, finishBooking };
}

test('saving a room copies its limit to the group', async () => {
  const { resident, resource } = await createGroup();

  expect(
    await resident.apiClient.callEndpoint(getResourceEndpoint, { resourceId: resource.id }),
  ).toMatchObject({ maxActivePerHousehold: 1 });
});

test('concurrent bookings in two rooms of a group share one limit', async () => {
  const { resident, resource, secondRoom } = await createGroup();

  const results = await countResults(
    [resource, secondRoom].map((room) => createTestBooking(resident, room)),
  );

  expect(results).toEqual({ OK: 1, BOOKING_LIMIT_REACHED: 1 });
});

test("a week lists the slots of the group's rooms, and of no other resource", async () => {
  const { resident, resource } = await createGroup();
  await createTestResource(resident.association);

  const { slots } = await resident.apiClient.callEndpoint(listSlotsEndpoint, {
    resourceId: resource.id,
    date: '2027-02-02',
    dayCount: 7,
  });

  expect(slots).toHaveLength(2 * 7 * 24);
});

test('finishing early frees the slot for a neighbour', async () => {
  const { neighbour, resource, finishBooking } = await createBookingInProgress();

  await finishBooking();

  await expect(createTestBooking(neighbour, resource)).resolves.toMatchObject({
    status: 'confirmed',
  });
});

test('finishing early frees the limit', async () => {
  const { resident, resource, finishBooking } = await createBookingInProgress();

  await finishBooking();

  await expect(
    createTestBooking(resident, resource, '2027-02-02T10:00:00Z'),
  ).resolves.toMatchObject({ status: 'confirmed' });
});

test('finishing early notifies the waitlist', async () => {
  const { neighbour, resource, finishBooking } = await createBookingInProgress();
  await neighbour.apiClient.callEndpoint(setWaitlistEntryEndpoint, {
    ...createSlotInput(resource),
    isWaitlisted: true,
  });

  await finishBooking();

  expect(await listTestNotifications(neighbour)).toHaveLength(1);
});

test('refuses to finish a booking that has not started', async () => {
  const { resident, resource } = await createResidentAndResource();
  const { id: bookingId } = await createTestBooking(resident, resource);

  await expect(
    resident.apiClient.callEndpoint(finishBookingEndpoint, { bookingId }),
  ).rejects.toMatchObject({ code: 'BOOKING_NOT_IN_PROGRESS' });
});

test('after a schedule change, an own booking is one slot with its own times', async () => {
  const { resident, resource } = await createResidentAndResource();
  const { startsAt, endsAt } = await createTestBooking(resident, resource);
  await resident.association.admin.apiClient.callEndpoint(updateResourceEndpoint, {
    ...resource,
    resourceId: resource.id,
    schedule: { ...resource.schedule, slotMinutes: 40 },
  });

  const { slots } = await resident.apiClient.callEndpoint(listSlotsEndpoint, {
    resourceId: resource.id,
    date: '2027-02-01',
  });

  expect(slots.filter(({ status }) => status === 'own')).toMatchObject([{ startsAt, endsAt }]);
});

test('a blocked slot has the reason', async () => {
  const { resident, resource } = await createResidentAndResource();

  await createTestBlock(resident.association, resource);

  expect(await getTestSlot(resident, resource)).toMatchObject({ blockReason: 'Heater repair' });
});

test('the overview has the reason of a resource that is closed throughout', async () => {
  const periods = [{ weekdays: [1], openFrom: '13:00', openTo: '15:00' }];
  const { resident, resource } = await createResidentAndResource({
    schedule: { type: 'fixedPeriods', periods },
    maxAdvanceDays: 3,
  });
  await createTestBlock(resident.association, resource);

  const { resources } = await resident.apiClient.callEndpoint(getBookingOverviewEndpoint, {});

  expect(resources).toMatchObject([{ nextFreeSlot: null, blockReason: 'Heater repair' }]);
});

test("the overview lists the member's waitlist entries", async () => {
  const { resident, resource } = await createResidentAndResource();
  await resident.apiClient.callEndpoint(setWaitlistEntryEndpoint, {
    ...createSlotInput(resource),
    isWaitlisted: true,
  });

  const { waitlistEntries } = await resident.apiClient.callEndpoint(getBookingOverviewEndpoint, {});

  expect(waitlistEntries).toMatchObject([
    { resourceName: 'Sauna', startsAt: '2027-02-01T17:00:00.000Z' },
  ]);
});

test('the week sheet has the week number and the reason of a block', async () => {
  const { resident, resource } = await createResidentAndResource({ schedule: ALL_DAY_SCHEDULE });
  await createTestBlock(resident.association, resource);

  const { content } = await resident.association.admin.apiClient.downloadFile(
    downloadWeekSheetEndpoint,
    { resourceId: resource.id, date: '2027-02-03' },
  );

  expect(await readPdfPages(content)).toEqual([expect.stringMatching(/Week 5.*Heater\s+repair/s)]);
});

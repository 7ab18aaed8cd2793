import {
  cancelBookingEndpoint,
  getBookingOverviewEndpoint,
  setWaitlistEntryEndpoint,
} from '@brf/contract/modules/bookings';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import {
  createResidentAndResource,
  createSlotInput,
  createTestBooking,
  createTestResource,
  getTestSlot,
} from '../../../test/factories/bookings.ts';
import { createTestHouseholdMember, createTestResident } from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { sendBookingRemindersJob } from './jobs.ts';

await setUpTestServer();

test('a taken slot reveals nothing about its holder', async () => {
  const { resident, resource } = await createResidentAndResource();
  const { startsAt, endsAt } = await createTestBooking(resident, resource);

  const slot = await getTestSlot(await createTestResident(resident.association), resource);

  expect(slot).toEqual({
    resourceId: resource.id,
    startsAt,
    endsAt,
    status: 'taken',
    isWaitlisted: false,
  });
});

test('any household member can cancel', async () => {
  const { resident, resource } = await createResidentAndResource();
  const booking = await createTestBooking(resident, resource);
  const partner = await createTestHouseholdMember(resident);

  await partner.apiClient.callEndpoint(cancelBookingEndpoint, { bookingId: booking.id });

  expect(await getTestSlot(resident, resource)).toMatchObject({ status: 'free' });
});

test('refuses a cancellation after the deadline', async () => {
  const { resident, resource } = await createResidentAndResource({ cancelHours: 2 });
  const booking = await createTestBooking(resident, resource, '2027-02-01T17:00:00Z');
  await setServerTime('2027-02-01T15:01:00Z');

  await expect(
    resident.apiClient.callEndpoint(cancelBookingEndpoint, { bookingId: booking.id }),
  ).rejects.toMatchObject({ code: 'CANCEL_DEADLINE_PASSED' });
});

test('the cancellation deadline counts elapsed hours across a daylight saving change', async () => {
  const { resident, resource } = await createResidentAndResource({
    cancelHours: 24,
    maxAdvanceDays: 90,
  });

  expect(await createTestBooking(resident, resource, '2027-03-28T10:00:00Z')).toMatchObject({
    cancelDeadline: '2027-03-27T10:00:00.000Z',
  });
});

test('the overview lists the most recently used resource first', async () => {
  const { resident, resource } = await createResidentAndResource({ name: 'Sauna' });
  await createTestResource(resident.association, { name: 'Gym' });
  await createTestBooking(
    resident,
    await createTestResource(resident.association, { name: 'Laundry' }),
  );
  await createTestBooking(resident, resource);

  const { resources } = await resident.apiClient.callEndpoint(getBookingOverviewEndpoint, {});

  expect(resources.map(({ name }) => name)).toEqual(['Sauna', 'Laundry', 'Gym']);
});

test('the next free slot skips a booked one', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBooking(resident, resource, '2027-02-01T09:00:00Z');

  const { resources } = await resident.apiClient.callEndpoint(getBookingOverviewEndpoint, {});

  expect(resources).toMatchObject([{ nextFreeSlot: { startsAt: '2027-02-01T10:00:00.000Z' } }]);
});

test('Home shows the next booking', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBooking(resident, resource, '2027-02-03T10:00:00Z');
  const nextBooking = await createTestBooking(resident, resource, '2027-02-02T10:00:00Z');

  expect(await resident.apiClient.callEndpoint(getHomeEndpoint, {})).toMatchObject({
    bookings: [nextBooking],
  });
});

test.each([
  { time: '2027-02-01T15:55:00Z', expectedCount: 0 },
  { time: '2027-02-01T16:00:00Z', expectedCount: 1 },
])(
  'one reminder is sent an hour before the start: $time gives $expectedCount',
  async ({ time, expectedCount }) => {
    const { resident, resource } = await createResidentAndResource();
    await createTestBooking(resident, resource, '2027-02-01T17:00:00Z');
    await setServerTime(time);

    await runScheduledJob(sendBookingRemindersJob);
    await runScheduledJob(sendBookingRemindersJob);

    expect(await listTestNotifications(resident)).toHaveLength(expectedCount);
  },
);

test('the waitlist is notified when the slot becomes free', async () => {
  const { resident, resource } = await createResidentAndResource();
  const booking = await createTestBooking(resident, resource);
  const neighbour = await createTestResident(resident.association);
  await neighbour.apiClient.callEndpoint(setWaitlistEntryEndpoint, {
    ...createSlotInput(resource),
    isWaitlisted: true,
  });

  await resident.apiClient.callEndpoint(cancelBookingEndpoint, { bookingId: booking.id });

  expect(await listTestNotifications(neighbour)).toMatchObject([
    { path: `resources/${resource.id}?date=2027-02-01` },
  ]);
});

test('the waitlist is not notified when another slot becomes free', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBooking(resident, resource);
  const otherBooking = await createTestBooking(resident, resource, '2027-02-01T18:00:00Z');
  const neighbour = await createTestResident(resident.association);
  await neighbour.apiClient.callEndpoint(setWaitlistEntryEndpoint, {
    ...createSlotInput(resource),
    isWaitlisted: true,
  });

  await resident.apiClient.callEndpoint(cancelBookingEndpoint, { bookingId: otherBooking.id });

  expect(await listTestNotifications(neighbour)).toEqual([]);
});

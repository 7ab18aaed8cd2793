import { cancelBookingEndpoint, createBookingEndpoint } from '@brf/contract/modules/bookings';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import {
  createResidentAndResource,
  createSlotInput,
  createTestBooking,
  NIGHTS_SCHEDULE,
} from '../../../test/factories/bookings.ts';
import { createTestHouseholdMember, createTestResident } from '../../../test/factories/members.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('100 concurrent requests for one slot give one booking', async () => {
  const { resident, resource } = await createResidentAndResource();
  const neighbours = await Promise.all(
    Array.from({ length: 25 }, () => createTestResident(resident.association)),
  );

  const results = await countResults(
    Array.from({ length: 100 }, (_value, index) =>
      createTestBooking(neighbours[index % 25], resource),
    ),
  );

  expect(results).toEqual({ OK: 1, SLOT_TAKEN: 99 });
});

test("concurrent requests for a household's last allowed booking create one", async () => {
  const { resident, resource } = await createResidentAndResource();
  const partner = await createTestHouseholdMember(resident);
  await createTestBooking(resident, resource);

  const results = await countResults([
    createTestBooking(resident, resource, '2027-02-02T10:00:00Z'),
    createTestBooking(partner, resource, '2027-02-03T10:00:00Z'),
  ]);

  expect(results).toEqual({ OK: 1, BOOKING_LIMIT_REACHED: 1 });
});

test('a past booking does not count towards the limit', async () => {
  const { resident, resource } = await createResidentAndResource({ maxActivePerHousehold: 1 });
  const booking = await createTestBooking(resident, resource);
  await setServerTime(booking.endsAt);

  await expect(
    createTestBooking(resident, resource, '2027-02-02T10:00:00Z'),
  ).resolves.toMatchObject({ status: 'confirmed' });
});

test('a cancelled booking does not count towards the limit', async () => {
  const { resident, resource } = await createResidentAndResource({ maxActivePerHousehold: 1 });
  const booking = await createTestBooking(resident, resource);
  await resident.apiClient.callEndpoint(cancelBookingEndpoint, { bookingId: booking.id });

  await expect(createTestBooking(resident, resource)).resolves.toMatchObject({
    status: 'confirmed',
  });
});

test('a repeated request returns the same booking', async () => {
  const { resident, resource } = await createResidentAndResource({ maxActivePerHousehold: 1 });
  const input = createSlotInput(resource);
  const booking = await resident.apiClient.callEndpoint(createBookingEndpoint, input);

  expect(await resident.apiClient.callEndpoint(createBookingEndpoint, input)).toEqual(booking);
});

test('adjacent bookings do not conflict', async () => {
  const { resident, resource } = await createResidentAndResource();
  const booking = await createTestBooking(resident, resource);

  await expect(createTestBooking(resident, resource, booking.endsAt)).resolves.toMatchObject({
    status: 'confirmed',
  });
});

test.each([
  ['a shifted slot', '2027-02-02T10:30:00Z', '2027-02-02T11:30:00Z'],
  ['two slots', '2027-02-02T10:00:00Z', '2027-02-02T12:00:00Z'],
  ['a slot that has ended', '2027-02-01T06:00:00Z', '2027-02-01T07:00:00Z'],
  ['a slot beyond maxAdvanceDays', '2027-03-04T10:00:00Z', '2027-03-04T11:00:00Z'],
])('refuses %s', async (_problem, startsAt, endsAt) => {
  const { resident, resource } = await createResidentAndResource({ maxAdvanceDays: 30 });

  const response = resident.apiClient.callEndpoint(createBookingEndpoint, {
    ...createSlotInput(resource),
    startsAt,
    endsAt,
  });

  await expect(response).rejects.toMatchObject({ code: 'SLOT_NOT_OFFERED' });
});

test.each([
  { endsAt: '2027-02-08T11:00:00Z', expected: { OK: 1 } },
  { endsAt: '2027-02-09T11:00:00Z', expected: { SLOT_NOT_OFFERED: 1 } },
])(
  'a stay from 5 February has at most 3 nights: $endsAt gives $expected',
  async ({ endsAt, expected }) => {
    const { resident, resource } = await createResidentAndResource({ schedule: NIGHTS_SCHEDULE });

    const response = resident.apiClient.callEndpoint(createBookingEndpoint, {
      ...createSlotInput(resource, '2027-02-05T14:00:00Z'),
      endsAt,
    });

    expect(await countResults([response])).toEqual(expected);
  },
);

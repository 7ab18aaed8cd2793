import { randomUUID } from 'node:crypto';
import {
  createBookingEndpoint,
  listSlotsEndpoint,
  type ResourceFields,
} from '@brf/contract/modules/bookings';
import { createBlockEndpoint, createResourceEndpoint } from '@brf/contract/modules/bookings/admin';
import { WEEKDAYS } from '@brf/contract/values/dates';
import { createTestResident, type TestAssociation, type TestUser } from './members.ts';

export const NIGHTS_SCHEDULE = {
  type: 'nights',
  checkIn: '15:00',
  checkOut: '12:00',
  maxNightCount: 3,
} as const;

export const ALL_DAY_SCHEDULE = {
  type: 'fixedPeriods' as const,
  periods: [{ weekdays: WEEKDAYS, openFrom: '00:00', openTo: '00:00' }],
};

/** By default, a free sauna with a slot every hour of every day. */
export function createTestResource(
  { admin }: TestAssociation,
  fields: Partial<ResourceFields> = {},
) {
  return admin.apiClient.callEndpoint(createResourceEndpoint, {
    id: randomUUID(),
    name: 'Sauna',
    kind: 'sauna',
    schedule: {
      type: 'equalSlots',
      slotMinutes: 60,
      periods: [{ weekdays: WEEKDAYS, openFrom: '00:00', openTo: '00:00' }],
    },
    priceOre: 0,
    maxAdvanceDays: 30,
    cancelHours: 2,
    houseRules: '',
    isArchived: false,
    ...fields,
  });
}

export async function createResidentAndResource(fields: Partial<ResourceFields> = {}) {
  const resident = await createTestResident();
  return { resident, resource: await createTestResource(resident.association, fields) };
}

/** One hour, by default from 18:00 local time on the day that server tests start. */
export function createSlotInput(resource: { id: string }, startsAt = '2027-02-01T17:00:00Z') {
  return {
    id: randomUUID(),
    resourceId: resource.id,
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 3_600_000).toISOString(),
  };
}

export function createTestBooking(member: TestUser, resource: { id: string }, startsAt?: string) {
  return member.apiClient.callEndpoint(createBookingEndpoint, createSlotInput(resource, startsAt));
}

/** Returns the default slot of `createSlotInput`, as `member` sees it. */
export async function getTestSlot(member: TestUser, resource: { id: string }) {
  const { slots } = await member.apiClient.callEndpoint(listSlotsEndpoint, {
    resourceId: resource.id,
    date: '2027-02-01',
  });
  return slots.find(({ startsAt }) => startsAt === '2027-02-01T17:00:00.000Z');
}

/** Covers the default slot of `createSlotInput`. */
export function createBlockInput(resource: { id: string }, confirmedBookingIds: string[] = []) {
  return {
    id: randomUUID(),
    resourceId: resource.id,
    startDate: '2027-02-01',
    startTime: '12:00',
    endDate: '2027-02-01',
    endTime: '20:00',
    reason: 'Heater repair',
    confirmedBookingIds,
  };
}

export async function createTestBlock(
  { admin }: TestAssociation,
  resource: { id: string },
  confirmedBookingIds?: string[],
) {
  const input = createBlockInput(resource, confirmedBookingIds);
  await admin.apiClient.callEndpoint(createBlockEndpoint, input);
  return input;
}

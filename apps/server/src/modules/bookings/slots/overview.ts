import type { getBookingOverviewEndpoint } from '@brf/contract/modules/bookings';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { sql } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { selectHouseholdBookings } from '../bookings.ts';
import { selectResources } from '../resources.ts';
import { hasPairedScreen } from '../wall-screen/wall-screens.ts';
import { selectRoomEntries } from './room-entries.ts';
import type { Interval, LocalTime } from './schedule.ts';
import { listRoomSlots, type RoomCalendar, type SlotRow } from './slots.ts';
import { listWaitlistEntries } from './waitlist.ts';

function getAvailability(
  room: RoomCalendar,
  localTime: LocalTime,
): { nextFreeSlot: Interval | null; blockReason: string | null } {
  const unavailableSlots: SlotRow[] = [];
  for (let dayIndex = 0; dayIndex <= room.maxAdvanceDays; dayIndex += 1) {
    const slots = listRoomSlots(room, [addDays(localTime.today, dayIndex)], localTime).filter(
      ({ startsAt }) => startsAt > localTime.now,
    );
    const nextFreeSlot = slots.find(({ status }) => status === 'free');
    if (nextFreeSlot !== undefined) {
      return { nextFreeSlot, blockReason: null };
    }
    unavailableSlots.push(...slots);
  }
  const blockReason = unavailableSlots.some(({ status }) => status === 'taken')
    ? undefined
    : unavailableSlots.find(({ status }) => status === 'blocked')?.blockReason;
  return { nextFreeSlot: null, blockReason: blockReason ?? null };
}

export async function getBookingOverview(
  { database, clock }: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getBookingOverviewEndpoint>> {
  const now = clock.now();
  const resources = await selectResources(database, actor)
    .select(
      selectRoomEntries({ ...actor, now, startsAt: now, endsAt: sql`'infinity'` }).as('entries'),
    )
    .where('isArchived', '=', false)
    .orderBy(
      (builder) =>
        builder
          .selectFrom('bookings')
          .select((bookings) => bookings.fn.max('createdAt').as('lastBookedAt'))
          .where('householdId', '=', actor.householdId)
          .whereRef('resourceId', '=', 'resources.id'),
      (order) => order.desc().nullsLast(),
    )
    .orderBy('name')
    .execute();
  return {
    bookings: await selectHouseholdBookings(database, now, actor.householdId).execute(),
    resources: resources.map((resource) => ({
      ...resource,
      ...getAvailability(resource, { ...actor, now }),
    })),
    waitlistEntries: await listWaitlistEntries(database, now, actor.membershipId),
    hasWallScreen: await hasPairedScreen(database, actor.associationId),
  };
}

import type {
  getBookingOverviewEndpoint,
  listSlotsEndpoint,
  Resource,
} from '@brf/contract/bookings';
import { addDays, listMonthDates } from '@brf/contract/dates';
import type { EndpointResult, ParsedInput } from '@brf/contract/endpoint';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { isBookingActive, selectHouseholdBookings } from './bookings.ts';
import { getResource, selectResources } from './resources.ts';
import { areOverlapping, listOfferedSlots, type Interval, type LocalTime } from './schedule.ts';

type SlotResult = EndpointResult<typeof listSlotsEndpoint>['slots'][number];

interface CalendarEntry extends Interval {
  type: 'own' | 'taken' | 'blocked' | 'waitlisted';
  resourceId: string;
  bookingId: string | null;
}

/** Lists the bookings, blocks and the actor's waitlist entries in `interval`, and all of the household's active bookings. */
async function listCalendarEntries(
  database: Database,
  now: Date,
  actor: MemberActor,
  resourceIds: string[],
  interval: Interval,
): Promise<CalendarEntry[]> {
  const isInInterval = sql`starts_at < ${interval.endsAt} and ends_at > ${interval.startsAt}`;
  const isOwn = sql`household_id = ${actor.householdId}`;
  const { rows } = await sql<CalendarEntry>`
    select resource_id, starts_at, ends_at, id as booking_id,
      case when ${isOwn} then 'own' else 'taken' end as type
    from bookings
    where resource_id = any(${resourceIds}) and ${isBookingActive(now)} and (${isOwn} or ${isInInterval})
    union all
    select resource_id, starts_at, ends_at, null, 'blocked' from resource_blocks
    where resource_id = any(${resourceIds}) and ${isInInterval}
    union all
    select resource_id, starts_at, ends_at, null, 'waitlisted' from waitlist_entries
    where membership_id = ${actor.membershipId} and resource_id = any(${resourceIds}) and ${isInInterval}
  `.execute(database);
  return rows;
}

function addSlotStatus(slot: Interval, entries: CalendarEntry[]): SlotResult {
  const findEntry = (type: CalendarEntry['type']): CalendarEntry | undefined =>
    entries.find((entry) => entry.type === type && areOverlapping(entry, slot));
  const status = (['own', 'blocked', 'taken'] as const).find(findEntry) ?? 'free';
  return {
    ...slot,
    status,
    bookingId: findEntry('own')?.bookingId ?? undefined,
    isWaitlisted: findEntry('waitlisted') !== undefined,
  };
}

export async function listSlots(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { resourceId, date }: ParsedInput<typeof listSlotsEndpoint>,
): Promise<EndpointResult<typeof listSlotsEndpoint>> {
  const now = clock.now();
  const resource = await getResource(database, actor, resourceId);
  const dates = resource.schedule.type === 'nights' ? listMonthDates(date.slice(0, 7)) : [date];
  const slots = dates.flatMap((slotDate) =>
    listOfferedSlots(resource, slotDate, { ...actor, now }),
  );
  const entries = await listCalendarEntries(database, now, actor, [resourceId], {
    startsAt: slots[0]?.startsAt ?? now,
    endsAt: slots.at(-1)?.endsAt ?? now,
  });
  return {
    slots: slots.map((slot) => addSlotStatus(slot, entries)),
    activeBookingCount: entries.filter(({ type }) => type === 'own').length,
  };
}

function findNextFreeSlot(
  resource: Resource,
  entries: CalendarEntry[],
  localTime: LocalTime,
): Interval | null {
  for (let dayIndex = 0; dayIndex <= resource.maxAdvanceDays; dayIndex += 1) {
    const freeSlot = listOfferedSlots(resource, addDays(localTime.today, dayIndex), localTime).find(
      (slot) => slot.startsAt > localTime.now && addSlotStatus(slot, entries).status === 'free',
    );
    if (freeSlot !== undefined) {
      return freeSlot;
    }
  }
  return null;
}

export async function getBookingOverview(
  { database, clock }: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getBookingOverviewEndpoint>> {
  const now = clock.now();
  const resources = await selectResources(database, actor)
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
  // The last bookable night ends on the day after the booking window.
  const dayCount = Math.max(0, ...resources.map(({ maxAdvanceDays }) => maxAdvanceDays)) + 3;
  const entries = await listCalendarEntries(
    database,
    now,
    actor,
    resources.map(({ id }) => id),
    { startsAt: now, endsAt: addMilliseconds(now, dayCount * DAY_MS) },
  );
  const entriesByResource = Map.groupBy(entries, ({ resourceId }) => resourceId);
  return {
    bookings: await selectHouseholdBookings(database, now, actor.householdId).execute(),
    resources: resources.map((resource) => ({
      ...resource,
      nextFreeSlot: findNextFreeSlot(resource, entriesByResource.get(resource.id) ?? [], {
        ...actor,
        now,
      }),
    })),
  };
}

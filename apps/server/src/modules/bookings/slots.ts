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
import {
  precompileQuery,
  type GetParameter,
} from '../../infrastructure/database/precompile-query.ts';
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

interface CalendarFilter extends Interval, Pick<MemberActor, 'householdId' | 'membershipId'> {
  resourceIds: string[];
  now: Date;
}

/** Lists the bookings, blocks and the actor's waitlist entries in `interval`, and all of the household's active bookings. */
const calendarEntriesQuery = precompileQuery(
  (database, getParameter: GetParameter<CalendarFilter>) => {
    const isForResource = sql<boolean>`resource_id = any(${getParameter('resourceIds')})`;
    const isInInterval = sql<boolean>`starts_at < ${getParameter('endsAt')} and ends_at > ${getParameter('startsAt')}`;
    const isOwn = sql`household_id = ${getParameter('householdId')}`;
    const entries = sql<CalendarEntry>`(
      select resource_id, starts_at, ends_at, id as booking_id,
        case when ${isOwn} then 'own' else 'taken' end as type
      from bookings where ${isBookingActive(getParameter('now'))} and (${isOwn} or ${isInInterval})
      union all
      select resource_id, starts_at, ends_at, null, 'blocked' from resource_blocks where ${isInInterval}
      union all
      select resource_id, starts_at, ends_at, null, 'waitlisted' from waitlist_entries
      where membership_id = ${getParameter('membershipId')} and ${isInInterval}
    )`;
    return database
      .selectFrom(entries.as('entries'))
      .select(['type', 'resourceId', 'bookingId', 'startsAt', 'endsAt'])
      .where(isForResource);
  },
);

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
  const entries = await calendarEntriesQuery.execute(database, {
    ...actor,
    now,
    resourceIds: [resourceId],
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
  const entries = await calendarEntriesQuery.execute(database, {
    ...actor,
    now,
    resourceIds: resources.map(({ id }) => id),
    startsAt: now,
    endsAt: addMilliseconds(now, dayCount * DAY_MS),
  });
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

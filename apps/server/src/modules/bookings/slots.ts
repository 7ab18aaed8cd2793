import { ApiError } from '@brf/contract/errors';
import type {
  getBookingOverviewEndpoint,
  listSlotsEndpoint,
  Resource,
} from '@brf/contract/modules/bookings';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { addDays, listMonthDates } from '@brf/contract/values/dates';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../dependencies.ts';
import { createBatchQuery } from '../../infrastructure/database/batch-query.ts';
import type { GetParameter } from '../../infrastructure/database/precompile-query.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectHouseholdBookings } from './bookings.ts';
import { selectCalendarEntries, type CalendarEntry } from './calendar-entries.ts';
import { selectResources } from './resources.ts';
import { listOfferedSlots, type Interval, type LocalTime } from './schedule.ts';

type SlotResult = EndpointResult<typeof listSlotsEndpoint>['slots'][number];

interface CalendarRequest extends Pick<
  MemberActor,
  'associationId' | 'householdId' | 'membershipId'
> {
  resourceId: string;
  date: string;
  now: Date;
}

const loadResourceCalendar = createBatchQuery(
  {
    associationId: 'uuid',
    householdId: 'uuid',
    membershipId: 'uuid',
    resourceId: 'uuid',
    date: 'date',
    now: 'timestamptz',
  },
  (database, getParameter: GetParameter<CalendarRequest>) => {
    // Wide enough for the day, or for the month of nights, in any time zone.
    const marginDays = sql`case when schedule ->> 'type' = 'nights' then 33 else 2 end`;
    const entries = selectCalendarEntries({
      householdId: getParameter('householdId'),
      membershipId: getParameter('membershipId'),
      now: getParameter('now'),
      startsAt: sql`${getParameter('date')}::date - ${marginDays} + 1`,
      endsAt: sql`${getParameter('date')}::date + ${marginDays}`,
    });
    return jsonObjectFrom(
      selectResources(database, { associationId: getParameter('associationId') })
        .select(entries.as('entries'))
        .where('id', '=', getParameter('resourceId')),
    );
  },
);

function addSlotStatus({ startsAt, endsAt }: Interval, entries: CalendarEntry[]): SlotResult {
  const slotEntries = entries.filter(
    ({ startMs, endMs }) => startMs < endsAt.getTime() && startsAt.getTime() < endMs,
  );
  const findEntry = (type: CalendarEntry['type']): CalendarEntry | undefined =>
    slotEntries.find((entry) => entry.type === type);
  return {
    startsAt,
    endsAt,
    status: (['own', 'blocked', 'taken'] as const).find(findEntry) ?? 'free',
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
  const { associationId, householdId, membershipId } = actor;
  const resource = await loadResourceCalendar(database, {
    associationId,
    householdId,
    membershipId,
    resourceId,
    date,
    now,
  });
  if (resource === null) {
    throw new ApiError('NOT_FOUND', { resourceId });
  }
  const dates = resource.schedule.type === 'nights' ? listMonthDates(date.slice(0, 7)) : [date];
  const slots = dates.flatMap((slotDate) =>
    listOfferedSlots(resource, slotDate, { ...actor, now }),
  );
  return {
    slots: slots.map((slot) => addSlotStatus(slot, resource.entries)),
    activeBookingCount: resource.entries.filter(({ type }) => type === 'own').length,
  };
}

function findNextFreeSlot(
  resource: Known<Resource>,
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
    .select(
      selectCalendarEntries({ ...actor, now, startsAt: now, endsAt: sql`'infinity'` }).as(
        'entries',
      ),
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
      nextFreeSlot: findNextFreeSlot(resource, resource.entries, {
        ...actor,
        now,
      }),
    })),
  };
}

import { ApiError } from '@brf/contract/errors';
import type { listSlotsEndpoint, Resource, Slot } from '@brf/contract/modules/bookings';
import { sharesView } from '@brf/contract/modules/bookings/week-table';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { addDays, listMonthDates } from '@brf/contract/values/dates';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../../dependencies.ts';
import { createBatchQuery } from '../../../infrastructure/database/batch-query.ts';
import type { GetParameter } from '../../../infrastructure/database/precompile-query.ts';
import { selectGroupIds, selectResources } from '../resources.ts';
import { selectRoomEntries, type RoomEntry } from './room-entries.ts';
import { listOfferedSlots, type Interval, type LocalTime } from './schedule.ts';

export interface SlotRow extends Interval, Omit<Known<Slot>, keyof Interval> {}

interface ViewerIds {
  associationId: string;
  householdId: string | null;
  membershipId: string | null;
}

/** Without a household, no slot is `own`. */
export interface SlotViewer extends ViewerIds, Omit<LocalTime, 'now'> {}

type SlotsInput = ParsedInput<typeof listSlotsEndpoint>;

const loadGroupCalendar = createBatchQuery(
  {
    associationId: 'uuid',
    householdId: 'uuid',
    membershipId: 'uuid',
    resourceId: 'uuid',
    date: 'date',
    dayCount: 'integer',
    now: 'timestamptz',
  },
  (database, getParameter: GetParameter<ViewerIds & SlotsInput & { now: Date }>) => {
    // Wide enough for the days, or for the month of nights, in any time zone.
    const marginDays = sql`case when schedule ->> 'type' = 'nights' then 32 else 2 end`;
    const entries = selectRoomEntries({
      householdId: getParameter('householdId'),
      membershipId: getParameter('membershipId'),
      now: getParameter('now'),
      startsAt: sql`${getParameter('date')}::date - ${marginDays} + 1`,
      endsAt: sql`${getParameter('date')}::date + ${getParameter('dayCount')} + ${marginDays}`,
    });
    return jsonArrayFrom(
      selectResources(database, { associationId: getParameter('associationId') })
        .select(entries.as('entries'))
        .where('id', 'in', selectGroupIds(getParameter('resourceId')))
        .orderBy('name'),
    );
  },
);

export type RoomCalendar = Known<Resource> & { entries: RoomEntry[] };

function createSlot(room: RoomCalendar, { startsAt, endsAt }: Interval): SlotRow {
  const slotEntries = room.entries.filter(
    ({ startMs, endMs }) => startMs < endsAt.getTime() && startsAt.getTime() < endMs,
  );
  const findEntry = (type: RoomEntry['type']): RoomEntry | undefined =>
    slotEntries.find((entry) => entry.type === type);
  const status = (['own', 'blocked', 'taken'] as const).find(findEntry) ?? 'free';
  return {
    resourceId: room.id,
    startsAt,
    endsAt,
    status,
    bookingId: findEntry('own')?.bookingId ?? undefined,
    blockReason:
      status === 'blocked' ? (findEntry('blocked')?.blockReason ?? undefined) : undefined,
    isWaitlisted: findEntry('waitlisted') !== undefined,
  };
}

/** After a schedule change, an own booking can overlap several slots. It replaces them, with its own times. */
function mergeOwnSlots(room: RoomCalendar, slots: SlotRow[]): SlotRow[] {
  return slots.flatMap((slot, index) => {
    if (slot.bookingId === undefined) {
      return [slot];
    }
    const booking = room.entries.find(({ bookingId }) => bookingId === slot.bookingId);
    return booking === undefined || slots[index - 1]?.bookingId === slot.bookingId
      ? []
      : [{ ...slot, startsAt: new Date(booking.startMs), endsAt: new Date(booking.endMs) }];
  });
}

export function listRoomSlots(
  room: RoomCalendar,
  dates: string[],
  localTime: LocalTime,
): SlotRow[] {
  const slots = dates
    .flatMap((date) => listOfferedSlots(room, date, localTime))
    .map((interval) => createSlot(room, interval));
  return room.schedule.type === 'nights' ? slots : mergeOwnSlots(room, slots);
}

export async function listSlots(
  { database, clock }: Dependencies,
  { associationId, householdId, membershipId, today, timeZone }: SlotViewer,
  input: SlotsInput,
): Promise<{ slots: SlotRow[]; activeBookingCount: number }> {
  const { resourceId, date, dayCount } = input;
  const now = clock.now();
  const group = await loadGroupCalendar(database, {
    ...input,
    associationId,
    householdId,
    membershipId,
    now,
  });
  const resource = group.find(({ id }) => id === resourceId);
  if (resource === undefined) {
    throw new ApiError('NOT_FOUND', { resourceId });
  }
  const dates =
    resource.schedule.type === 'nights'
      ? listMonthDates(date.slice(0, 7))
      : Array.from({ length: dayCount }, (_value, dayIndex) => addDays(date, dayIndex));
  return {
    slots: group
      .filter((room) => sharesView(resource, room))
      .flatMap((room) => listRoomSlots(room, dates, { now, today, timeZone })),
    activeBookingCount: group.flatMap(({ entries }) => entries).filter(({ type }) => type === 'own')
      .length,
  };
}

import { addDays } from '../../values/dates.ts';
import type { Resource, Slot } from '../bookings.ts';

export const DAYS_PER_WEEK = 7;

type Room = Pick<Resource, 'id' | 'groupName' | 'schedule'>;

/** A stay is chosen in a month of its own, so it shares only the limit with its group. */
export function sharesView(first: Room, second: Room): boolean {
  const hasNights = first.schedule.type === 'nights' || second.schedule.type === 'nights';
  const isSameGroup = first.groupName !== '' && first.groupName === second.groupName;
  return first.id === second.id || (isSameGroup && !hasNights);
}

/** Groups `rooms` by the view that they share, and keeps their order. */
export function groupByView<R extends Room>(rooms: R[]): [R, ...R[]][] {
  const views: [R, ...R[]][] = [];
  for (const room of rooms) {
    const view = views.find(([firstRoom]) => sharesView(firstRoom, room));
    if (view === undefined) {
      views.push([room]);
    } else {
      view.push(room);
    }
  }
  return views;
}

export function getViewName([room, ...otherRooms]: [Resource, ...Resource[]]): string {
  return otherRooms.length > 0 ? room.groupName : room.name;
}

/** The same hours of one day, in every room. */
export interface WeekCell<S = Slot> {
  /** The slot that the cell shows and that a tap selects: an own one, else a free one. */
  slot: S;
  slots: S[];
  freeCount: number;
}

export interface WeekTable<S = Slot> {
  /** One per column. */
  hours: string[];
  /** A cell is null if no room offers those hours on that day. */
  days: { date: string; cells: (WeekCell<S> | null)[] }[];
}

const STATUS_PRIORITY: Slot['status'][] = ['own', 'free', 'taken', 'blocked', 'unknown'];

function createCell<S extends Pick<Slot, 'status'>>(slots: S[]): WeekCell<S> | null {
  const [slot] = STATUS_PRIORITY.flatMap((status) =>
    slots.filter((candidate) => candidate.status === status),
  );
  const freeCount = slots.filter(({ status }) => status === 'free').length;
  return slot === undefined ? null : { slot, slots, freeCount };
}

/** Arranges `slots` in seven rows from `firstDate`. `locateSlot` returns a slot's row and column. */
export function buildWeekTable<S extends Pick<Slot, 'status'>>(
  slots: S[],
  firstDate: string,
  locateSlot: (slot: S) => { date: string; hours: string },
): WeekTable<S> {
  const slotsByPosition = new Map<string, S[]>();
  const distinctHours = new Set<string>();
  for (const slot of slots) {
    const { date, hours } = locateSlot(slot);
    const position = `${date} ${hours}`;
    slotsByPosition.set(position, [...(slotsByPosition.get(position) ?? []), slot]);
    distinctHours.add(hours);
  }
  // Hermes has no `toSorted`.
  const hours = Array.from(distinctHours);
  hours.sort();
  const days = Array.from({ length: DAYS_PER_WEEK }, (_value, dayIndex) => {
    const date = addDays(firstDate, dayIndex);
    const cells = hours.map((column) => createCell(slotsByPosition.get(`${date} ${column}`) ?? []));
    return { date, cells };
  });
  return { hours, days };
}

/** Returns `08–11` for `08:00–11:00`. */
export function shortenHours(hours: string): string {
  return hours.replaceAll(':00', '');
}

/** Merges consecutive slots that have the same block reason. `slots` are one room's, in order. */
export function listClosures<Time extends string | Date>(
  slots: { startsAt: Time; endsAt: Time; blockReason?: string }[],
): { reason: string; startsAt: Time; endsAt: Time }[] {
  const closures: { reason: string; startsAt: Time; endsAt: Time }[] = [];
  for (const [index, { blockReason: reason, startsAt, endsAt }] of slots.entries()) {
    if (reason === undefined) {
      continue;
    }
    const lastClosure = closures.at(-1);
    if (lastClosure !== undefined && slots[index - 1]?.blockReason === reason) {
      lastClosure.endsAt = endsAt;
    } else {
      closures.push({ reason, startsAt, endsAt });
    }
  }
  return closures;
}

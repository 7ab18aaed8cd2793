import type { Language } from '@brf/contract/values/fields';
import { formatClockTime, formatLocalTime, getLocalDate } from '../../infrastructure/calendar.ts';
import type { Interval } from './slots/schedule.ts';

const en = {
  titles: {
    reminderTitle: 'You have a booking coming up',
    slotFreeTitle: 'A slot you were waiting for is free',
    cancelledTitle: 'The board has cancelled a booking',
    shortenedTitle: 'The board has shortened a stay',
    paymentReturnedTitle: 'A booking is cancelled because its payment has gone back',
    bookedTitle: 'The board has made a booking for you',
    holdExpiredTitle: 'An unpaid booking has been released',
  },
  formatNightCount: (count: number): string => (count === 1 ? '1 night' : `${count} nights`),
  formatPriceOnNotice: (amount: string): string => `${amount} is added to the monthly notice.`,
  formatRepayment: {
    refunded: (amount: string): string => `A refund of ${amount} has been ordered.`,
    removed: (amount: string): string => `${amount} has been taken off the coming monthly notice.`,
    credited: (amount: string): string => `${amount} is credited on the next monthly notice.`,
  },
  statuses: { free: 'Free', own: 'Yours', taken: 'Booked', blocked: 'Closed' },
  formatFreeCount: (count: number): string => `${count} free`,
  formatClosure: (name: string, time: string, reason: string): string =>
    `${name} is closed ${time}: ${reason}`,
  formatWeekNumber: (weekNumber: number): string => `Week ${weekNumber}`,
  formatSheetHint: (time: string): string =>
    `Printed ${time}. Writing on this sheet does not book a slot. Book in the app, on the screen if there is one, or through the board.`,
};

const sv: typeof en = {
  titles: {
    reminderTitle: 'Du har snart en bokad tid',
    slotFreeTitle: 'En tid som du bevakar är ledig',
    cancelledTitle: 'Styrelsen har avbokat en tid',
    shortenedTitle: 'Styrelsen har kortat en vistelse',
    paymentReturnedTitle: 'En tid är avbokad eftersom betalningen har gått tillbaka',
    bookedTitle: 'Styrelsen har bokat en tid åt er',
    holdExpiredTitle: 'En obetald bokning har släppts',
  },
  formatNightCount: (count) => (count === 1 ? '1 natt' : `${count} nätter`),
  formatPriceOnNotice: (amount) => `${amount} läggs på månadsavin.`,
  formatRepayment: {
    refunded: (amount) => `En återbetalning på ${amount} är beställd.`,
    removed: (amount) => `${amount} har tagits bort från den kommande månadsavin.`,
    credited: (amount) => `${amount} dras av på nästa månadsavi.`,
  },
  statuses: { free: 'Ledig', own: 'Er tid', taken: 'Bokad', blocked: 'Stängt' },
  formatFreeCount: (count) => `${count} lediga`,
  formatClosure: (name, time, reason) => `${name} har stängt ${time}: ${reason}`,
  formatWeekNumber: (weekNumber) => `Vecka ${weekNumber}`,
  formatSheetHint: (time) =>
    `Utskrivet ${time}. Det går inte att boka genom att skriva på bladet. Boka i appen, på skärmen om det finns en, eller genom styrelsen.`,
};

export const bookingsTranslations = { en, sv };

/** Returns `Mon 1 Feb, 18:00–19:00`, or both days if they differ. */
export function formatInterval(
  { startsAt, endsAt }: Interval,
  timeZone: string,
  language: Language,
): string {
  const start = formatLocalTime(startsAt, timeZone, language);
  return getLocalDate(startsAt, timeZone) === getLocalDate(endsAt, timeZone)
    ? `${start}–${formatClockTime(endsAt, timeZone)}`
    : `${start} – ${formatLocalTime(endsAt, timeZone, language)}`;
}

export function describeSlot(
  slot: Interval & { resourceName: string; timeZone: string; nightCount?: number | null },
  language: Language,
): string {
  const text = `${slot.resourceName}, ${formatInterval(slot, slot.timeZone, language)}`;
  return slot.nightCount
    ? `${text} (${bookingsTranslations[language].formatNightCount(slot.nightCount)})`
    : text;
}

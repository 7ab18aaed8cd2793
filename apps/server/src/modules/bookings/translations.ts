import type { Language } from '@brf/contract/values/fields';
import { formatLocalTime } from '../../infrastructure/calendar.ts';

const en = {
  reminderTitle: 'You have a booking coming up',
  slotFreeTitle: 'A slot you were waiting for is free',
  cancelledTitle: 'The board has cancelled a booking',
  bookedTitle: 'The board has made a booking for you',
  holdExpiredTitle: 'An unpaid booking has been released',
  refundNote: 'Anything you have paid is refunded.',
};

const sv: typeof en = {
  reminderTitle: 'Du har snart en bokad tid',
  slotFreeTitle: 'En tid som du bevakar är ledig',
  cancelledTitle: 'Styrelsen har avbokat en tid',
  bookedTitle: 'Styrelsen har bokat en tid åt er',
  holdExpiredTitle: 'En obetald bokning har släppts',
  refundNote: 'Det ni har betalat får ni tillbaka.',
};

export const bookingsTranslations = { en, sv };

export function describeSlot(
  slot: { resourceName: string; startsAt: Date; timeZone: string },
  language: Language,
): string {
  return `${slot.resourceName}, ${formatLocalTime(slot.startsAt, slot.timeZone, language)}`;
}

import { z } from 'zod';

/** What a calendar entry is about. It selects the icon in the app. */
export const calendarEntryKindSchema = z.enum([
  'event',
  'meeting',
  'news',
  'booking',
  'inspection',
]);
export type CalendarEntryKind = z.infer<typeof calendarEntryKindSchema>;

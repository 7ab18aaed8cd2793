import { z } from 'zod';
import { calendarEntryKindSchema } from '../core/calendar-entries.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { idSchema, timestampSchema } from '../values/fields.ts';

const agendaEntrySchema = z.object({
  /** The id of the record that `path` opens. */
  id: idSchema,
  kind: allowUnknown(calendarEntryKindSchema),
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  location: z.string(),
  /** The deep link path of the screen to open, without a leading slash. */
  path: z.string(),
});
export type AgendaEntry = z.infer<typeof agendaEntrySchema>;

/** The caller's calendar for one year from today, earliest start first. */
export const getAgendaEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/calendar',
  access: 'resident',
  topics: ['events', 'meetings', 'news', 'bookings', 'inspections', 'session'],
  input: z.object({}),
  output: z.array(agendaEntrySchema),
});

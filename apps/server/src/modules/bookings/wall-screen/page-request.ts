import { createTextSchema, idSchema, timestampInputSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import { PIN_LENGTH } from './pins.ts';

const tokenSchema = z.string().regex(/^[\w-]{1,100}$/);

/** The page keeps no state on the server, so each form repeats the fields that the next step needs. */
export const pageRequestSchema = z.object({
  screenToken: tokenSchema.optional(),
  sessionToken: tokenSchema.optional(),
  action: z.enum([
    'showWeek',
    'pair',
    'chooseSlot',
    'book',
    'listBookings',
    'cancel',
    'finish',
    'signOut',
  ]),
  code: createTextSchema(40).optional(),
  apartmentNumber: createTextSchema(40).optional(),
  pin: createTextSchema(40).optional(),
  newPin: z.string().length(PIN_LENGTH).regex(/^\d+$/).optional(),
  /** The first room of the view. */
  resourceId: idSchema.optional(),
  weekIndex: z.coerce.number().int().min(0).max(53).default(0),
  startsAt: timestampInputSchema.optional(),
  endsAt: timestampInputSchema.optional(),
  bookingId: idSchema.optional(),
});
export type PageRequest = z.infer<typeof pageRequestSchema>;

import { createGuestAccessEndpoint } from '@brf/contract/modules/locks';
import { dateSchema, timeSchema } from '@brf/contract/values/fields';
import { z } from 'zod';

export const guestFormSchema = createGuestAccessEndpoint.input
  .pick({ lockId: true, guestName: true })
  .extend({
    startsNow: z.boolean(),
    date: dateSchema,
    time: timeSchema,
    /** A number is in hours. */
    duration: z.union([z.int(), z.literal('untilEnd')]),
    endDate: dateSchema,
    endTime: timeSchema,
    hasKeypadCode: z.boolean(),
  });
export type GuestFormValues = z.output<typeof guestFormSchema>;

import { z } from 'zod';
import { homeInvoicesSchema } from '../core/billing.ts';
import { homeBookingsSchema } from '../modules/bookings.ts';
import { homeFaultsSchema } from '../modules/faults.ts';
import { postSchema } from '../modules/forum.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';

/** Includes the whole item, so that it opens offline. */
const newsSummarySchema = postSchema.extend({ excerpt: z.string() });
export type NewsSummary = z.infer<typeof newsSummarySchema>;

const setupProgressSchema = z.object({
  hasOrganisationNumber: z.boolean(),
  hasChosenModules: z.boolean(),
  hasApartments: z.boolean(),
  hasInvites: z.boolean(),
  hasNews: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

export const getHomeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/home',
  access: 'member',
  topics: [
    'session',
    'news',
    'apartments',
    'invites',
    'notifications',
    'faults',
    'billing',
    'bookings',
  ],
  input: z.object({}),
  output: z.object({
    /** The latest news item, followed by those that are pinned or whose period has not ended. */
    news: z.array(newsSummarySchema),
    faults: homeFaultsSchema,
    invoices: homeInvoicesSchema,
    bookings: homeBookingsSchema,
    unreadNotificationCount: z.int(),
    /** Null unless the member is an admin. */
    setupProgress: setupProgressSchema.nullable(),
  }),
});

import { z } from 'zod';
import { homeInvoicesSchema } from '../core/billing.ts';
import { taskKindSchema } from '../core/tasks.ts';
import { homeBookingsSchema } from '../modules/bookings.ts';
import { homeFaultsSchema } from '../modules/faults.ts';
import { postSchema } from '../modules/forum.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { dateSchema, idSchema, timeSchema } from '../values/fields.ts';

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

const homeTaskSchema = z.object({
  /** The id of the record that `path` opens. */
  id: idSchema,
  kind: allowUnknown(taskKindSchema),
  /** These three are in the reader's language. */
  title: z.string(),
  subtitle: z.string(),
  /** Names what the member must do. Null if the task only informs. */
  actionLabel: z.string().nullable(),
  /** Orders the tasks among Home's other rows. */
  dueOn: dateSchema,
  /** Set for an appointment on `dueOn`. The app shows the day and this time before `subtitle`. */
  startTime: timeSchema.optional(),
  path: z.string(),
});
export type HomeTask = z.infer<typeof homeTaskSchema>;

export const getHomeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/home',
  access: 'member',
  topics: [
    'session',
    'news',
    'apartments',
    'invites',
    'applications',
    'meetings',
    'spaces',
    'notifications',
    'faults',
    'inspections',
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
    tasks: z.array(homeTaskSchema),
    unreadNotificationCount: z.int(),
    /** Null unless the member is an admin. */
    setupProgress: setupProgressSchema.nullable(),
  }),
});

import { z } from 'zod';
import { taskKindSchema } from '../core/tasks.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { dateSchema, idSchema, searchSchema, timestampSchema } from '../values/fields.ts';

const boardTaskSchema = z.object({
  kind: allowUnknown(taskKindSchema),
  /** In the account's language, so that an installed app can show a task that a later server adds. */
  title: z.string(),
  /** Null if the task is one record, which the title names. */
  count: z.int().nullable(),
  amountOre: z.int().nullable(),
  waitingSince: timestampSchema.nullable(),
  dueOn: dateSchema.nullable(),
  isUrgent: z.boolean(),
  /** The deep link path of the screen to open, without a leading slash. */
  path: z.string(),
});
export type TranslatedBoardTask = z.infer<typeof boardTaskSchema>;

/** Lists only the tasks that the caller's permissions cover. */
export const listBoardTasksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/board/tasks',
  access: 'open_board_area',
  topics: [
    'session',
    'accounting',
    'apartments',
    'applications',
    'meetings',
    'billing',
    'contentReports',
    'deliveries',
    'duties',
    'events',
    'faults',
    'fees',
    'inspections',
    'members',
    'messages',
    'payees',
    'sales',
    'spaces',
  ],
  input: z.object({}),
  output: z.object({
    /** Urgent tasks first, then the oldest. */
    waitingTasks: z.array(boardTaskSchema),
    /** The nearest date first. */
    upcomingTasks: z.array(boardTaskSchema),
  }),
});

const searchResultSchema = z.object({
  id: idSchema,
  apartmentId: idSchema,
  apartmentNumber: z.string(),
  streetAddress: z.string(),
  /** Empty if the result is the apartment itself. */
  name: z.string(),
  hasMovedOut: z.boolean(),
});
export type BoardSearchResult = z.infer<typeof searchResultSchema>;

/** Finds apartments, then the persons and accounts in them. It never returns a protected identity. */
export const searchBoardEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/board/search',
  access: 'read_registers',
  isHeavy: true,
  topics: ['apartments', 'members', 'registers'],
  input: z.object({ search: searchSchema, cursor: cursorSchema }),
  output: createPageSchema(searchResultSchema),
});

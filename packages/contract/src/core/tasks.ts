import { z } from 'zod';

/** What a task on Home or under the Board tab is about. It selects the icon in the app. */
export const taskKindSchema = z.enum([
  'fault',
  'finance',
  'household',
  'office',
  'moderation',
  'message',
  'letter',
  'event',
  'application',
  'space',
  'meeting',
  'inspection',
  'other',
]);
export type TaskKind = z.infer<typeof taskKindSchema>;

import { z } from 'zod';

/** What a task is about. It selects the icon in the app. */
export const boardTaskKindSchema = z.enum([
  'fault',
  'finance',
  'household',
  'office',
  'moderation',
  'message',
  'letter',
  'event',
  'other',
]);
export type BoardTaskKind = z.infer<typeof boardTaskKindSchema>;

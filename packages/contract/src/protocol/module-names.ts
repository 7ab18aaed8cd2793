import { z } from 'zod';

export const moduleNameSchema = z.enum([
  'forum',
  'documents',
  'contacts',
  'messages',
  'applications',
  'meetings',
  'spaces',
  'events',
  'faults',
  'inspections',
  'duties',
  'bookings',
  'fees',
  'gym',
  'marketplace',
  'service-orders',
  'groceries',
  'locks',
  'consumption',
]);
export type ModuleName = z.infer<typeof moduleNameSchema>;

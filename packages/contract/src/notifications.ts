import { z } from 'zod';

export type NotificationsTopic = 'notifications';

export const notificationsErrors = {} as const;

export const notificationCategorySchema = z.enum([
  'news',
  'replies',
  'posts',
  'faults',
  'payments',
  'bookings',
  'locks',
  'consumption',
  'marketplace',
  'orders',
  'account',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

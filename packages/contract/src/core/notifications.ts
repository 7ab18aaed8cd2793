import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { defineLink } from '../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { createTextSchema, idSchema, timestampSchema } from '../values/fields.ts';

export const inboxLink = defineLink('notifications');

export const notificationsErrors = {
  NOTIFICATION_CATEGORY_REQUIRED: [409, 'Security notifications cannot be disabled'],
} as const;

export const notificationCategorySchema = z.enum([
  'news',
  'replies',
  'posts',
  'messages',
  'applications',
  'events',
  'faults',
  'inspections',
  'payments',
  'bookings',
  'locks',
  'consumption',
  'marketplace',
  'orders',
  'account',
  // The weekly e-mail to officers.
  'board_summary',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

export function isSecurityCategory(category: NotificationCategory): boolean {
  return category === 'locks' || category === 'account';
}

/** The data of a push, which identifies the screen to open. */
export const pushTargetSchema = z.object({
  notificationId: idSchema,
  membershipId: idSchema,
  path: z.string(),
});
export type PushTarget = z.infer<typeof pushTargetSchema>;

const notificationSchema = z.object({
  id: idSchema,
  category: allowUnknown(notificationCategorySchema),
  /** The deep link path of the screen to open, without a leading slash. */
  path: z.string(),
  title: z.string(),
  body: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type InboxNotification = z.infer<typeof notificationSchema>;

/** Newest first. */
export const listNotificationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/notifications',
  access: 'member',
  topics: ['notifications'],
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(notificationSchema),
});

export const markNotificationReadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/notifications/:notificationId/read',
  access: 'member',
  topics: ['notifications'],
  input: z.object({ notificationId: idSchema }),
  output: z.void(),
});

/** With `path`, marks only the notifications that open that screen. */
export const markAllNotificationsReadEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/notifications/read',
  access: 'member',
  topics: ['notifications'],
  input: z.object({ path: createTextSchema(200).optional() }),
  output: z.void(),
});

const notificationPreferenceSchema = z.object({
  category: notificationCategorySchema,
  isEnabled: z.boolean(),
});
export type NotificationPreference = z.infer<typeof notificationPreferenceSchema>;

export const listNotificationPreferencesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/notification-preferences',
  access: 'member',
  topics: ['notificationPreferences'],
  input: z.object({}),
  output: z.array(
    notificationPreferenceSchema.extend({ category: allowUnknown(notificationCategorySchema) }),
  ),
});

export const setNotificationPreferenceEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/notification-preferences/:category',
  access: 'member',
  topics: ['notificationPreferences'],
  input: notificationPreferenceSchema,
  output: z.void(),
});

/** Moves the token from any other session to the caller's. */
export const registerPushTokenEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/session/push-token',
  access: 'user',
  input: z.object({
    pushToken: z
      .string()
      .max(200)
      .regex(/^Expo(nent)?PushToken\[[!-~]+\]$/),
  }),
  output: z.void(),
});

import * as notifications from '@brf/contract/core/notifications';
import { createTestNews } from '../../factories/forum.ts';
import { listTestNotifications } from '../../factories/notifications.ts';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(notifications.listNotificationsEndpoint, { access: 'member' }),
  defineCase(notifications.markAllNotificationsReadEndpoint, { access: 'member' }),
  defineCase(notifications.markNotificationReadEndpoint, {
    access: 'member',
    isPrivate: true,
    async createInput(owner) {
      await createTestNews(owner.association);
      const [notification] = await listTestNotifications(owner);
      return { notificationId: String(notification?.id) };
    },
  }),
  defineCase(notifications.listNotificationPreferencesEndpoint, { access: 'member' }),
  defineCase(notifications.setNotificationPreferenceEndpoint, { access: 'member' }),
  defineCase(notifications.registerPushTokenEndpoint, { access: 'user' }),
];

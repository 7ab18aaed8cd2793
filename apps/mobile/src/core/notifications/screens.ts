import { inboxLink } from '@brf/contract/core/notifications';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { InboxScreen } from './inbox-screen.tsx';
import { NotificationSettingsScreen } from './notification-settings-screen.tsx';

export type NotificationsParamList = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: ScreenDefinitions<NotificationsParamList> = {
  Inbox: {
    component: InboxScreen,
    titleKey: 'notifications.title',
    path: inboxLink.pattern,
    access: 'member',
  },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    titleKey: 'notifications.settings',
    path: 'me/notifications',
    access: 'member',
  },
};

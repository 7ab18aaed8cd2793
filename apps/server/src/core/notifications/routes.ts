import {
  listNotificationPreferencesEndpoint,
  listNotificationsEndpoint,
  markAllNotificationsReadEndpoint,
  markNotificationReadEndpoint,
  registerPushTokenEndpoint,
  setNotificationPreferenceEndpoint,
} from '@brf/contract/core/notifications';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './inbox.ts';
import { listPreferences, setPreference } from './preferences.ts';
import { registerPushToken } from './push-tokens.ts';

export function registerNotificationsRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listNotificationsEndpoint, ({ actor, input }) =>
    listNotifications(dependencies, actor, input.cursor),
  );
  router.registerRoute(markNotificationReadEndpoint, ({ actor, input }) =>
    markNotificationRead(dependencies, actor, input.notificationId),
  );
  router.registerRoute(markAllNotificationsReadEndpoint, ({ actor, input }) =>
    markAllNotificationsRead(dependencies, actor, input.path),
  );
  router.registerRoute(listNotificationPreferencesEndpoint, ({ actor }) =>
    listPreferences(dependencies, actor),
  );
  router.registerRoute(setNotificationPreferenceEndpoint, ({ actor, input }) =>
    setPreference(dependencies, actor, input),
  );
  router.registerRoute(registerPushTokenEndpoint, ({ actor, input }) =>
    registerPushToken(dependencies, actor, input.pushToken),
  );
}

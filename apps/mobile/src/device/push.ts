import { pushTargetSchema, type PushTarget } from '@brf/contract/core/notifications';
import * as Notifications from 'expo-notifications';

export interface Push {
  hasPermission: () => Promise<boolean>;
  /**
   * Shows the system's prompt, unless the permission is granted or permanently denied. Android
   * shows `channelName` in its settings.
   */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Requires a network connection. */
  getPushToken: () => Promise<string>;
  /** Dismisses the displayed pushes and unregisters the device from the push service. */
  stopPushes: () => Promise<void>;
  /** Calls `onTap` for the push that started the app, if any, and for each later tap. Returns a function that unsubscribes. */
  subscribeToTaps: (onTap: (target: PushTarget) => void) => () => void;
}

// Without a handler, a push is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const expoPush: Push = {
  async hasPermission() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted;
  },

  async requestPermission(channelName) {
    // Android shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });

    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async getPushToken() {
    const { data } = await Notifications.getExpoPushTokenAsync();
    return data;
  },

  async stopPushes() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.unregisterForNotificationsAsync();
  },

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const target = pushTargetSchema.safeParse(response?.notification.request.content.data);
      if (target.success) {
        Notifications.clearLastNotificationResponse();
        onTap(target.data);
      }
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

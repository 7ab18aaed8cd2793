import { pushTargetSchema, type PushTarget } from '@brf/contract/core/notifications';
import * as Notifications from 'expo-notifications';

export interface Push {
  hasPermission: () => Promise<boolean>;
  /** Android shows neither a push nor the permission prompt without its channels. Its settings list `names`. */
  createChannels: (names: { signedIn: string; signedOut: string }) => Promise<void>;
  /** Shows the system's prompt, unless the permission is granted or permanently denied. */
  requestPermission: () => Promise<boolean>;
  /** Requires a network connection. */
  getPushToken: () => Promise<string>;
  /** Dismisses the displayed pushes and unregisters the device from the push service. */
  stopPushes: () => Promise<void>;
  /** Calls `onTap` for the push that started the app, if any, and for each later tap. Returns a function that unsubscribes. */
  subscribeToTaps: (onTap: (target: PushTarget) => void) => () => void;
}

/** The Android channel that the server's pushes name. */
const PUSH_CHANNEL_ID = 'default';
/** `defaultChannel` in app.config.ts. Firebase uses it for a push whose own channel does not exist. */
const BLOCKED_CHANNEL_ID = 'signed-out';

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

  async createChannels(names) {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name: names.signedIn,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync(BLOCKED_CHANNEL_ID, {
      name: names.signedOut,
      importance: Notifications.AndroidImportance.NONE,
    });
  },

  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async getPushToken() {
    const { data } = await Notifications.getExpoPushTokenAsync();
    return data;
  },

  async stopPushes() {
    // Android cannot unregister offline. Without this channel, a later push goes to the blocked one.
    await Notifications.deleteNotificationChannelAsync(PUSH_CHANNEL_ID);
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

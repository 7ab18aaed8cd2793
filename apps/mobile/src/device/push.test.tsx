import { expoPush } from './push.ts';

const CHANNEL_NAMES = { signedIn: 'Notifications', signedOut: 'After signing out' };
const mockImportanceByChannelId = new Map();

// Android 13 without a connection. It reports the permission as denied until it has been requested.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high', NONE: 'none' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id: string, { importance }: { importance: string }) =>
    mockImportanceByChannelId.set(id, importance),
  deleteNotificationChannelAsync: async (id: string) => mockImportanceByChannelId.delete(id),
  getPermissionsAsync: async () => ({ status: 'denied', granted: false }),
  requestPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  async dismissAllNotificationsAsync() {},
  async setAutoServerRegistrationEnabledAsync() {},
  unregisterForNotificationsAsync: () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE')),
}));

test('the push permission is requested although its initial status is denied', async () => {
  expect(await expoPush.requestPermission()).toBe(true);
});

test('stopPushes leaves only the blocked channel although the unregistration fails', async () => {
  await expoPush.createChannels(CHANNEL_NAMES);

  await expect(expoPush.stopPushes()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

  expect(Object.fromEntries(mockImportanceByChannelId)).toEqual({ 'signed-out': 'none' });
});

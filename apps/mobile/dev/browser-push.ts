import type { Push } from '../src/device/push.ts';

const pushToken = `ExponentPushToken[browser-${crypto.randomUUID()}]`;

/** The development server's control page lists the pushes that are sent to the token. */
export const browserPush: Push = {
  hasPermission: async () => true,
  async createChannels() {},
  requestPermission: async () => true,
  getPushToken: async () => pushToken,
  async stopPushes() {},
  subscribeToTaps: () => () => {},
};

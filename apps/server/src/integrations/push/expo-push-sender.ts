import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { PushFailure, PushSender } from './push-sender.ts';

// Expo's `message` contains the push token, so only the code is kept.
function convertToFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'Unknown';
  if (errorCode === 'DeviceNotRegistered') {
    return { status: 'unregistered', errorCode };
  }
  return { status: errorCode === 'MessageRateExceeded' ? 'rateLimited' : 'rejected', errorCode };
}

export function createExpoPushSender({
  accessToken,
}: {
  accessToken: string | undefined;
}): PushSender {
  const expo = new Expo({ accessToken });
  return {
    async sendPushes(pushes) {
      const tickets = await expo.sendPushNotificationsAsync(
        pushes.map(({ pushToken, title, target }) => ({
          to: pushToken,
          title,
          data: target,
          // The Android channel that the app creates.
          channelId: 'default',
          sound: 'default',
          priority: 'high',
        })),
      );
      return tickets.map((ticket) =>
        ticket.status === 'ok'
          ? { status: 'accepted', receiptId: ticket.id }
          : convertToFailure(ticket),
      );
    },
    async getReceipts(receiptIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds);
      return new Map(
        Object.entries(receipts).map(([receiptId, receipt]) => [
          receiptId,
          receipt.status === 'ok' ? { status: 'delivered' } : convertToFailure(receipt),
        ]),
      );
    },
  };
}

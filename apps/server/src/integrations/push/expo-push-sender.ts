import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { Agent } from 'undici';
import type { PushFailure, PushSender } from './push-sender.ts';

const TIMEOUT_MS = 10_000;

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
  timeoutMs = TIMEOUT_MS,
}: {
  accessToken: string | undefined;
  timeoutMs?: number;
}): PushSender {
  // The SDK has no timeout option, and the default of `fetch` is 5 minutes.
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });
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

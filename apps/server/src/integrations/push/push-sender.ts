import type { PushTarget } from '@brf/contract/core/notifications';

export const MAX_PUSH_BATCH_SIZE = 100;

export interface Push {
  pushToken: string;
  title: string;
  target: PushTarget;
}

export interface PushFailure {
  status: 'unregistered' | 'rateLimited' | 'rejected';
  /** The push service's own code. */
  errorCode: string;
}

export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Sends at most `MAX_PUSH_BATCH_SIZE` pushes. The tickets have the order of `pushes`. */
  sendPushes: (pushes: Push[]) => Promise<PushTicket[]>;
  /** The result omits the receipts that are not available yet. */
  getReceipts: (receiptIds: string[]) => Promise<Map<string, PushReceipt>>;
}

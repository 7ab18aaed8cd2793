import type { NotificationCategory } from '@brf/contract/core/notifications';

/** The recipient is waiting for it, or has a deadline. */
const URGENT = 2;
/** Its recipients are a whole association. */
const BROADCAST = 1;
/** The fee run and the reminders send it in every association at the same time. */
const BULK = 0;

const PRIORITIES: Record<NotificationCategory, number> = {
  locks: URGENT,
  account: URGENT,
  consumption: URGENT,
  faults: URGENT,
  bookings: URGENT,
  marketplace: URGENT,
  orders: URGENT,
  replies: URGENT,
  messages: URGENT,
  applications: BROADCAST,
  events: BROADCAST,
  inspections: BROADCAST,
  news: BROADCAST,
  posts: BROADCAST,
  payments: BULK,
  board_summary: BULK,
};

/** Returns the job priority of a batch, which is that of its most urgent notification. */
export function getDeliveryPriority(notifications: { category: NotificationCategory }[]): number {
  return Math.max(BULK, ...notifications.map(({ category }) => PRIORITIES[category]));
}

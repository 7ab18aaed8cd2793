import type { AccountingTopic } from './accounting.ts';
import type { BillingTopic } from './billing.ts';
import type { BookingsTopic } from './bookings.ts';
import type { ConsumptionTopic } from './consumption.ts';
import type { ContactsTopic } from './contacts.ts';
import type { DocumentsTopic } from './documents.ts';
import type { FaultsTopic } from './faults.ts';
import type { FeesTopic } from './fees.ts';
import type { GroceriesTopic } from './groceries.ts';
import type { GymTopic } from './gym.ts';
import type { LocksTopic } from './locks.ts';
import type { MarketplaceTopic } from './marketplace.ts';
import type { ModerationTopic } from './moderation.ts';
import type { NotificationsTopic } from './notifications.ts';
import type { ServiceOrdersTopic } from './service-orders.ts';
import type { SuppliersTopic } from './suppliers.ts';

export type Topic =
  | 'session'
  | 'apartments'
  | 'members'
  | 'invites'
  | 'news'
  | 'posts'
  | 'post'
  | 'comments'
  | NotificationsTopic
  | FaultsTopic
  | DocumentsTopic
  | ContactsTopic
  | BillingTopic
  | FeesTopic
  | GymTopic
  | AccountingTopic
  | BookingsTopic
  | LocksTopic
  | ConsumptionTopic
  | MarketplaceTopic
  | SuppliersTopic
  | ServiceOrdersTopic
  | GroceriesTopic
  | ModerationTopic;

/**
 * A live update. It carries no content: the app refetches the endpoints that list `topic`.
 * With `id`, it refetches only the requests whose input contains that id.
 */
export interface Change {
  topic: Topic;
  id?: string;
}

export interface ServerEvents {
  change: (change: Change) => void;
  /** The server may have missed changes, so the app refetches everything. */
  resync: () => void;
}

import type { BillingTopic } from '../core/billing.ts';
import type { NotificationsTopic } from '../core/notifications.ts';
import type { SuppliersTopic } from '../core/suppliers.ts';
import type { BookingsTopic } from '../modules/bookings.ts';
import type { ConsumptionTopic } from '../modules/consumption.ts';
import type { ContactsTopic } from '../modules/contacts.ts';
import type { DocumentsTopic } from '../modules/documents.ts';
import type { FaultsTopic } from '../modules/faults.ts';
import type { FeesTopic } from '../modules/fees.ts';
import type { GroceriesTopic } from '../modules/groceries.ts';
import type { GymTopic } from '../modules/gym.ts';
import type { LocksTopic } from '../modules/locks.ts';
import type { MarketplaceTopic } from '../modules/marketplace.ts';
import type { ServiceOrdersTopic } from '../modules/service-orders.ts';
import type { AccountingTopic } from '../workflows/accounting.ts';
import type { ModerationTopic } from '../workflows/moderation.ts';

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

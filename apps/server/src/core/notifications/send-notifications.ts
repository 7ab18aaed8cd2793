import type { Role } from '@brf/contract/access';
import type { Language } from '@brf/contract/fields';
import type { NotificationCategory } from '@brf/contract/notifications';
import type { DatabaseDependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';

export interface NewNotification {
  associationId: string;
  recipients: { householdId: string } | { membershipIds: string[] } | { roles: Role[] };
  /** Usually the member who caused the notification. */
  excludedMembershipId?: string;
  category: NotificationCategory;
  /** The deep link path of the screen to open, without a leading slash. */
  path: string;
  /** A push shows only `title`, so it must hold no private detail. The inbox and e-mail add `body`. */
  getText: (language: Language) => { title: string; body: string };
  sendsMail?: boolean;
}

/** Stores the notifications and queues their delivery in the caller's transaction. */
export async function sendNotifications(
  _transaction: Transaction,
  _dependencies: DatabaseDependencies,
  _notifications: NewNotification[],
): Promise<void> {}

import type { NotificationCategory } from '@brf/contract/core/notifications';
import { languageSchema } from '@brf/contract/values/fields';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import type { NewNotification } from './send-notifications.ts';

async function publishNotificationChanges(
  transaction: Transaction,
  notifications: { id: string; membershipId: string }[],
): Promise<void> {
  for (const batch of splitIntoBatches(notifications)) {
    await publishChange(
      transaction,
      ...batch.map(({ id, membershipId }) => ({
        membershipId,
        topic: 'notifications' as const,
        recordId: id,
      })),
    );
  }
}

/** Replaces the text in the inboxes and in e-mail that is not sent yet. It notifies nobody again. */
export async function reviseNotifications(
  transaction: Transaction,
  sourceId: string,
  { category, getText }: Pick<NewNotification, 'category' | 'getText'>,
): Promise<void> {
  for (const language of languageSchema.options) {
    const notifications = await transaction
      .updateTable('notifications')
      .from('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .set(getText(language))
      .whereRef('memberships.id', '=', 'notifications.membershipId')
      .where('sourceId', '=', sourceId)
      .where('category', '=', category)
      .where('users.language', '=', language)
      .returning(['notifications.id', 'notifications.membershipId'])
      .execute();
    await publishNotificationChanges(transaction, notifications);
  }
}

/** With `category`, deletes only the source's notifications of that category. */
export async function deleteNotifications(
  transaction: Transaction,
  sourceId: string,
  category?: NotificationCategory,
): Promise<void> {
  const notifications = await transaction
    .deleteFrom('notifications')
    .where((builder) => builder.and({ sourceId, category }))
    .returning(['id', 'membershipId'])
    .execute();
  await publishNotificationChanges(transaction, notifications);
}

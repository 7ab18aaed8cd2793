import { randomUUID } from 'node:crypto';
import type { NotificationCategory } from '@brf/contract/core/notifications';
import type { LinkPath } from '@brf/contract/protocol/links';
import { idSchema, type Language } from '@brf/contract/values/fields';
import type { Insertable } from 'kysely';
import { z } from 'zod';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { defineJob, groupIdSchema } from '../../infrastructure/jobs/job-queue.ts';
import { publishChangeToAudiences } from '../../infrastructure/realtime/publish.ts';
import { getDeliveryPriority } from './delivery-priority.ts';
import { isCategoryEnabled } from './preferences.ts';
import {
  findRecipients,
  loadRecipientIndex,
  pickOneRecipientPerUser,
  type Recipient,
  type RecipientFilter,
} from './recipients.ts';

export const deliverNotificationsJob = defineJob(
  'deliver-notifications',
  z.object({ notificationIds: z.array(idSchema), associationId: groupIdSchema }),
  { getGroupId: ({ associationId }) => associationId, workerCount: 2 },
);

export interface NewNotification extends RecipientFilter {
  /** A member who has disabled it gets no push. The inbox and e-mail are not affected. */
  category: NotificationCategory;
  /** The deep link path of the screen to open, without a leading slash. */
  path: LinkPath;
  /** A push shows only `title`, so it must hold no private detail. The inbox and e-mail add `body`. */
  getText: (language: Language) => { title: string; body: string };
  /** The member whose name is in the text. Deleting that account deletes the notification. */
  subjectMembershipId?: string;
  /** The record that the text is about, for `reviseNotifications` and `deleteNotifications`. */
  sourceId?: string;
  sendsMail?: boolean;
}

/** Every membership gets a row in its inbox, but a user gets at most one push and one e-mail. */
function createRows(
  notification: NewNotification,
  recipients: Recipient[],
  createdAt: Date,
): Insertable<DB['notifications']>[] {
  const { associationId, category, path, subjectMembershipId, sourceId } = notification;
  const pushRecipients = pickOneRecipientPerUser(
    recipients.filter(({ preferences }) => isCategoryEnabled(preferences, category)),
  );
  // A former resident has no inbox.
  const mailRecipients = pickOneRecipientPerUser(
    recipients.filter(({ role }) => notification.sendsMail || role === 'former_resident'),
  );
  return recipients.map((recipient) => {
    const { title, body } = notification.getText(recipient.language);
    return {
      id: randomUUID(),
      associationId,
      membershipId: recipient.membershipId,
      category,
      path,
      title,
      body,
      subjectMembershipId,
      sourceId,
      sendsPush: pushRecipients.has(recipient),
      sendsMail: mailRecipients.has(recipient),
      createdAt,
    };
  });
}

/** Stores the notifications and queues their delivery in the caller's transaction. */
export async function sendNotifications(
  transaction: Transaction,
  { jobQueue, clock }: DatabaseDependencies,
  notifications: NewNotification[],
): Promise<void> {
  const now = clock.now();
  const recipientIndex = await loadRecipientIndex(transaction, now, notifications);
  const rows = notifications.flatMap((notification) =>
    createRows(notification, findRecipients(recipientIndex, notification), now),
  );

  for (const batch of splitIntoBatches(rows)) {
    await transaction.insertInto('notifications').values(batch).execute();
    await jobQueue.enqueueJob(
      transaction,
      deliverNotificationsJob,
      // A batch of reminders can span associations. It counts for the first.
      {
        notificationIds: batch.map(({ id }) => id),
        associationId: batch[0]?.associationId ?? null,
      },
      { priority: getDeliveryPriority(batch) },
    );
    await publishChangeToAudiences(
      transaction,
      batch.map(({ membershipId }) => ({ membershipId })),
      { topic: 'notifications' },
    );
  }
}

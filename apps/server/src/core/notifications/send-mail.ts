import { idSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, groupIdSchema } from '../../infrastructure/jobs/job-queue.ts';
import { notificationsTranslations } from './translations.ts';

/** The notice of an immediate move-out, and news of open orders, sales and their payments. */
const FORMER_MEMBER_CATEGORIES = ['account', 'orders', 'marketplace', 'payments'] as const;

export const sendNotificationMailJob = defineJob(
  'send-notification-mail',
  z.object({ notificationId: idSchema, associationId: groupIdSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

export async function sendNotificationMail(
  { database, mailer }: Dependencies,
  notificationId: string,
): Promise<void> {
  const notification = await database
    .selectFrom('notifications')
    .innerJoin('associations', 'associations.id', 'notifications.associationId')
    .innerJoin('memberships', 'memberships.id', 'notifications.membershipId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['title', 'body', 'email', 'language', 'associations.name as associationName'])
    .where('notifications.id', '=', notificationId)
    .where((builder) =>
      builder('memberships.endedAt', 'is', null).or('category', 'in', FORMER_MEMBER_CATEGORIES),
    )
    .executeTakeFirst();
  if (notification === undefined) {
    return;
  }

  const { title, body, email, language, associationName } = notification;
  await mailer.sendMail({
    to: email,
    subject: `${associationName}: ${title}`,
    text: `${body}\n\n${notificationsTranslations[language].formatMailFooter(associationName)}`,
  });
}

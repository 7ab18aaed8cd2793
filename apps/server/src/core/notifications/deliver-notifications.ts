import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { MAX_PUSH_BATCH_SIZE } from '../../integrations/push/push-sender.ts';
import { getDeliveryPriority } from './delivery-priority.ts';
import { sendNotificationMailJob } from './send-mail.ts';
import { sendPushesJob } from './send-pushes.ts';

/** A push goes to every phone of the user, whichever membership the phone has open. */
async function enqueuePushes(
  transaction: Transaction,
  { jobQueue, clock }: Dependencies,
  notificationIds: string[],
): Promise<void> {
  const deliveries = await transaction
    .selectFrom('notifications')
    .innerJoin('memberships', 'memberships.id', 'notifications.membershipId')
    .innerJoin('sessions', 'sessions.userId', 'memberships.userId')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select([
      'notifications.id as notificationId',
      'notifications.associationId',
      'pushTokens.sessionId',
      'category',
    ])
    .where('notifications.id', 'in', notificationIds)
    .where('notifications.sendsPush', '=', true)
    .where('sessions.expiresAt', '>', clock.now())
    .execute();
  for (let index = 0; index < deliveries.length; index += MAX_PUSH_BATCH_SIZE) {
    const batch = deliveries.slice(index, index + MAX_PUSH_BATCH_SIZE);
    await jobQueue.enqueueJob(
      transaction,
      sendPushesJob,
      { deliveries: batch, resendCount: 0 },
      { priority: getDeliveryPriority(batch) },
    );
  }
}

/** Creates one job per e-mail and per batch of pushes, so that a failure repeats only that request. */
export async function deliverNotifications(
  dependencies: Dependencies,
  notificationIds: string[],
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const notifications = await transaction
      .updateTable('notifications')
      .set({ isDispatched: true })
      .where('id', 'in', notificationIds)
      .where('isDispatched', '=', false)
      .returning(['id', 'associationId', 'category', 'sendsMail'])
      .execute();
    if (notifications.length === 0) {
      return;
    }

    await enqueuePushes(
      transaction,
      dependencies,
      notifications.map(({ id }) => id),
    );
    const mails = notifications.filter(({ sendsMail }) => sendsMail);
    await dependencies.jobQueue.enqueueJobs(
      transaction,
      sendNotificationMailJob,
      mails.map(({ id, associationId }) => ({ notificationId: id, associationId })),
      { priority: getDeliveryPriority(mails) },
    );
  });
}

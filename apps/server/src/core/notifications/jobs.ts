import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { deliverNotifications } from './deliver-notifications.ts';
import { deleteOldNotifications } from './inbox.ts';
import { sendNotificationMail, sendNotificationMailJob } from './send-mail.ts';
import { deliverNotificationsJob } from './send-notifications.ts';
import {
  checkPushReceipts,
  checkPushReceiptsJob,
  sendPushes,
  sendPushesJob,
} from './send-pushes.ts';

export const deleteOldNotificationsJob = defineScheduledJob(
  'delete-old-notifications',
  '20 2 * * *',
);

export async function registerNotificationsJobs(dependencies: Dependencies): Promise<void> {
  const { jobQueue } = dependencies;
  await jobQueue.registerJob(checkPushReceiptsJob, (batch) =>
    checkPushReceipts(dependencies, batch),
  );
  await jobQueue.registerJob(sendPushesJob, (batch) => sendPushes(dependencies, batch));
  await jobQueue.registerJob(sendNotificationMailJob, ({ notificationId }) =>
    sendNotificationMail(dependencies, notificationId),
  );
  await jobQueue.registerJob(deliverNotificationsJob, ({ notificationIds }) =>
    deliverNotifications(dependencies, notificationIds),
  );
  await jobQueue.registerScheduledJob(deleteOldNotificationsJob, () =>
    deleteOldNotifications(dependencies),
  );
}

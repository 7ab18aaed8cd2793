import type { Dependencies } from '../../dependencies.ts';
import { defineScheduledJob } from '../../infrastructure/jobs/job-queue.ts';
import { copyDeliveryStates } from './notices/delivery-record.ts';

export const copyNoticeDeliveriesJob = defineScheduledJob('copy-notice-deliveries', '40 3 * * *');

export function registerMeetingsJobs({ database, jobQueue }: Dependencies): Promise<void> {
  return jobQueue.registerScheduledJob(copyNoticeDeliveriesJob, () => copyDeliveryStates(database));
}

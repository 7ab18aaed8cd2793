import type { Dependencies } from '../../dependencies.ts';
import type { FeatureDefinition } from '../features/feature-definition.ts';
import { listLetterTasks } from './board-tasks.ts';
import { deliveryPersonalDataRules } from './personal-data.ts';
import { registerDeliveryRoutes } from './routes.ts';
import { sendNoticeMail, sendNoticeMailJob } from './send-notice-mail.ts';

function registerDeliveryJobs(dependencies: Dependencies): Promise<void> {
  return dependencies.jobQueue.registerJob(sendNoticeMailJob, ({ deliveryId }, attempt) =>
    sendNoticeMail(dependencies, deliveryId, attempt),
  );
}

export const deliveryFeature: FeatureDefinition = {
  registerRoutes: registerDeliveryRoutes,
  registerJobs: registerDeliveryJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: listLetterTasks,
  // `selectWaitingLetters` checks the household's dates.
  endHousehold: null,
  endMembership: null,
  personalDataRules: deliveryPersonalDataRules,
};

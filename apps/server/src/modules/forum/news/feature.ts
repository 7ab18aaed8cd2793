import type { FeatureDefinition } from '../../../core/features/feature-definition.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { listDatedNews } from './read-news.ts';
import { publishNewsJob, publishScheduledNews } from './scheduled-news.ts';

function registerNewsJobs(dependencies: Dependencies): Promise<void> {
  return dependencies.jobQueue.registerJob(publishNewsJob, (publication) =>
    publishScheduledNews(dependencies, publication),
  );
}

/** News stays available while the forum module is disabled. That module has its routes and personal data. */
export const newsFeature: FeatureDefinition = {
  registerRoutes: null,
  registerJobs: registerNewsJobs,
  listCalendarEntries: listDatedNews,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: null,
};

import {
  approvePayeeChangeEndpoint,
  cancelPayeeChangeEndpoint,
  listPayeeChangesEndpoint,
} from '@brf/contract/core/payee-changes';
import { defineScheduledJob } from '../../../infrastructure/jobs/job-queue.ts';
import type { FeatureDefinition } from '../../features/feature-definition.ts';
import { sendPayeeChangeMail, sendPayeeChangeMailJob } from './announce-payee-change.ts';
import { registerPayeeChangePage } from './cancel-page.ts';
import { applyDuePayeeChanges, approvePayeeChange, cancelPayeeChange } from './payee-changes.ts';
import { listPayeeChanges, listPayeeChangeTasks } from './read-payee-changes.ts';

export const applyPayeeChangesJob = defineScheduledJob('apply-payee-changes', '*/10 * * * *');

export const payeeChangesFeature: FeatureDefinition = {
  registerRoutes(router, dependencies) {
    router.registerRoute(listPayeeChangesEndpoint, ({ actor }) =>
      listPayeeChanges(dependencies, actor),
    );
    router.registerRoute(approvePayeeChangeEndpoint, ({ actor, input }) =>
      approvePayeeChange(dependencies, actor, input.changeId),
    );
    router.registerRoute(cancelPayeeChangeEndpoint, ({ actor, input }) =>
      cancelPayeeChange(dependencies, actor, input.changeId),
    );
    registerPayeeChangePage(router.app, dependencies);
  },
  async registerJobs(dependencies) {
    const { jobQueue } = dependencies;
    await jobQueue.registerScheduledJob(applyPayeeChangesJob, () =>
      applyDuePayeeChanges(dependencies),
    );
    await jobQueue.registerJob(sendPayeeChangeMailJob, (mail) =>
      sendPayeeChangeMail(dependencies, mail),
    );
  },
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: listPayeeChangeTasks,
  endHousehold: null,
  endMembership: null,
  personalDataRules: {
    selectExportedRows: (database, user) => ({
      payeeChanges: database
        .selectFrom('payeeChanges')
        .selectAll()
        .where('requesterUserId', '=', user.userId),
    }),
    eraseRows: null,
    erasedTopics: [],
    deleteExpiredRows: null,
  },
};

import type { FeatureDefinition } from '../features/feature-definition.ts';
import { registerBankIdRoutes } from './routes.ts';

export const bankIdFeature: FeatureDefinition = {
  registerRoutes: registerBankIdRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: {
    selectExportedRows: (database, user) => ({
      bankIdLinks: database
        .selectFrom('bankIdLinks')
        .select('linkedAt')
        .where('userId', '=', user.userId),
    }),
    async eraseRows(transaction, user) {
      await transaction.deleteFrom('bankIdLinks').where('userId', '=', user.userId).execute();
    },
    erasedTopics: [],
    async deleteExpiredRows(database, now) {
      await database.deleteFrom('bankIdAttempts').where('expiresAt', '<=', now).execute();
    },
  },
};

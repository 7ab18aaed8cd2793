import type { FeatureDefinition } from '../features/feature-definition.ts';
import { deleteExpiredPageLinks } from './page-links.ts';

export const pageLinksFeature: FeatureDefinition = {
  registerRoutes: null,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: {
    selectExportedRows: () => ({}),
    eraseRows: null,
    erasedTopics: [],
    deleteExpiredRows: deleteExpiredPageLinks,
  },
};

import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { listMarketplaceBoardTasks } from './board-tasks.ts';
import { closeMemberListings } from './end-membership.ts';
import { registerMarketplaceJobs } from './jobs.ts';
import { listPendingMarketplaceRecords } from './pending-records.ts';
import { marketplacePersonalDataRules } from './personal-data.ts';
import { registerMarketplaceRoutes } from './routes.ts';

export const marketplaceModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerMarketplaceRoutes,
  registerJobs: registerMarketplaceJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: listPendingMarketplaceRecords,
  listBoardTasks: listMarketplaceBoardTasks,
  endHousehold: null,
  endMembership: closeMemberListings,
  disableModule: null,
  personalDataRules: marketplacePersonalDataRules,
};

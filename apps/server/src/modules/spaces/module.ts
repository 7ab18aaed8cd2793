import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { endHouseholdSpaces } from './edit-contracts.ts';
import { registerSpacesJobs } from './jobs.ts';
import { withdrawAllOffers } from './offers.ts';
import { spacesPersonalDataRules } from './personal-data.ts';
import { registerSpacesRoutes } from './routes.ts';
import { listSpacesBoardTasks, listSpacesHomeTasks } from './tasks.ts';

export const spacesModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerSpacesRoutes,
  registerJobs: registerSpacesJobs,
  listCalendarEntries: null,
  listHomeTasks: listSpacesHomeTasks,
  listPendingRecords: null,
  listBoardTasks: listSpacesBoardTasks,
  endHousehold: endHouseholdSpaces,
  endMembership: null,
  disableModule: withdrawAllOffers,
  personalDataRules: spacesPersonalDataRules,
};

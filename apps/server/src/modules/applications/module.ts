import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { cancelHouseholdTransfers } from './apartment-transfers/transfer-status.ts';
import { registerApplicationsJobs } from './jobs.ts';
import { deleteHouseholdNoiseNotice } from './noise-notices.ts';
import { applicationsPersonalDataRules } from './personal-data.ts';
import { syncSubletFees } from './requests/sublet-fees.ts';
import { withdrawHouseholdApplications } from './requests/withdraw-application.ts';
import { registerApplicationsRoutes } from './routes.ts';
import { listApplicationsBoardTasks, listApplicationsHomeTasks } from './tasks.ts';

export const applicationsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerApplicationsRoutes,
  registerJobs: registerApplicationsJobs,
  listCalendarEntries: null,
  listHomeTasks: listApplicationsHomeTasks,
  listPendingRecords: null,
  listBoardTasks: listApplicationsBoardTasks,
  async endHousehold(transaction, { clock }, household) {
    await syncSubletFees(transaction, household);
    await cancelHouseholdTransfers(transaction, clock, household);
    await withdrawHouseholdApplications(transaction, clock, household);
    await deleteHouseholdNoiseNotice(transaction, household.id);
  },
  endMembership: null,
  disableModule: null,
  personalDataRules: applicationsPersonalDataRules,
};

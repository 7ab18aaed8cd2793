import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import {
  revokeAssociationDoorAccess,
  revokeHouseholdDoorAccess,
  revokeMemberDoorAccess,
} from './access/revoke-door-access.ts';
import { registerLocksJobs } from './jobs.ts';
import { listPendingDoorRecords } from './pending-records.ts';
import { locksPersonalDataRules } from './personal-data.ts';
import { registerLocksRoutes } from './routes.ts';

export const locksModule: ModuleDefinition = {
  requiredService: 'lockService',
  registerRoutes: registerLocksRoutes,
  registerJobs: registerLocksJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: listPendingDoorRecords,
  listBoardTasks: null,
  endHousehold: revokeHouseholdDoorAccess,
  endMembership: revokeMemberDoorAccess,
  disableModule: revokeAssociationDoorAccess,
  personalDataRules: locksPersonalDataRules,
};

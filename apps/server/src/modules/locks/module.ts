import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { revokeAllGuestAccesses } from './guests/guest-accesses.ts';
import { registerLocksJobs } from './jobs.ts';
import { locksPersonalDataRules } from './personal-data.ts';
import { revokeActivationCode, revokeMemberDoorAccess } from './access/revoke-door-access.ts';
import { registerLocksRoutes } from './routes.ts';

export const locksModule: ModuleDefinition = {
  requiredService: 'lockGateway',
  registerRoutes: registerLocksRoutes,
  registerJobs: registerLocksJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: revokeActivationCode,
  endMembership: revokeMemberDoorAccess,
  disableModule: revokeAllGuestAccesses,
  personalDataRules: locksPersonalDataRules,
};

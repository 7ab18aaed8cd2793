import type { FeatureDefinition } from '../features/feature-definition.ts';
import { listHouseholdsBoardTasks } from './board-tasks.ts';
import { revokeHouseholdInvites, revokeMemberInvites } from './invites/revoke-invites.ts';
import { registerHouseholdsJobs } from './jobs.ts';
import { recordLastMember } from './last-member.ts';
import { householdsPersonalDataRules } from './personal-data.ts';
import { registerHouseholdsRoutes } from './routes.ts';

export const householdsFeature: FeatureDefinition = {
  registerRoutes: registerHouseholdsRoutes,
  registerJobs: registerHouseholdsJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: listHouseholdsBoardTasks,
  endHousehold: revokeHouseholdInvites,
  async endMembership(transaction, dependencies, membership) {
    await revokeMemberInvites(transaction, dependencies, membership);
    await recordLastMember(transaction, dependencies, membership);
  },
  personalDataRules: householdsPersonalDataRules,
};

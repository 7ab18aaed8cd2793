import type { FeatureDefinition } from '../features/feature-definition.ts';
import { householdsPersonalDataRules } from './personal-data.ts';
import { revokeHouseholdInvites, revokeMemberInvites } from './revoke-invites.ts';
import { registerHouseholdsRoutes } from './routes.ts';

export const householdsFeature: FeatureDefinition = {
  registerRoutes: registerHouseholdsRoutes,
  registerJobs: null,
  listPendingRecords: null,
  endHousehold: revokeHouseholdInvites,
  endMembership: revokeMemberInvites,
  personalDataRules: householdsPersonalDataRules,
};

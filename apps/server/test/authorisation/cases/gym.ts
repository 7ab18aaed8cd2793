import * as gym from '@brf/contract/modules/gym';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(gym.getGymEndpoint, { access: 'resident_or_auditor', module: 'gym' }),
  defineCase(gym.startGymSubscriptionEndpoint, { access: 'household', module: 'gym' }),
  defineCase(gym.cancelGymSubscriptionEndpoint, { access: 'household', module: 'gym' }),
  defineCase(gym.setGymPriceEndpoint, { access: 'manage_finance', module: 'gym' }),
  defineCase(gym.listGymSubscribersEndpoint, { access: 'read_finance', module: 'gym' }),
  defineCase(gym.endGymSubscriptionEndpoint, {
    access: 'manage_finance',
    module: 'gym',
    createInput: async ({ membershipId }) => ({ membershipId }),
  }),
];

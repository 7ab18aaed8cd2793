import * as accounts from '@brf/contract/accounts';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(accounts.requestSignInCodeEndpoint, { access: 'public' }),
  defineCase(accounts.signInEndpoint, { access: 'public' }),
  defineCase(accounts.getSessionEndpoint, { access: 'user' }),
  defineCase(accounts.signOutEndpoint, { access: 'user' }),
  defineCase(accounts.updateNameEndpoint, { access: 'user' }),
  defineCase(accounts.switchMembershipEndpoint, {
    access: 'user',
    isPrivate: true,
    createInput: async ({ membershipId }) => ({ membershipId }),
  }),
];

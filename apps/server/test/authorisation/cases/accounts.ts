import * as accounts from '@brf/contract/core/accounts';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(accounts.requestSignInCodeEndpoint, { access: 'public' }),
  defineCase(accounts.signInEndpoint, { access: 'public' }),
  defineCase(accounts.getSessionEndpoint, { access: 'user' }),
  defineCase(accounts.signOutEndpoint, { access: 'user' }),
  defineCase(accounts.updateNameEndpoint, { access: 'user' }),
  defineCase(accounts.updateProfileEndpoint, { access: 'user' }),
  defineCase(accounts.chooseLanguageEndpoint, { access: 'user' }),
  defineCase(accounts.reportDeviceLanguageEndpoint, { access: 'user' }),
  defineCase(accounts.listDevicesEndpoint, { access: 'user' }),
  ...[accounts.getDeviceEndpoint, accounts.signOutDeviceEndpoint].map((endpoint) =>
    defineCase(endpoint, {
      access: 'user',
      isPrivate: true,
      async createInput({ apiClient }) {
        const { items } = await apiClient.callEndpoint(accounts.listDevicesEndpoint, {});
        return { sessionId: String(items[0]?.id) };
      },
    }),
  ),
  defineCase(accounts.switchMembershipEndpoint, {
    access: 'user',
    isPrivate: true,
    createInput: async ({ membershipId }) => ({ membershipId }),
  }),
];

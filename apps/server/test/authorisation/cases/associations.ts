import * as associations from '@brf/contract/core/associations';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { listOpenRecordsEndpoint } from '@brf/contract/workflows/module-settings';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(getHomeEndpoint, { access: 'member' }),
  defineCase(associations.updateAssociationEndpoint, { access: 'manage_registers' }),
  defineCase(associations.setModuleEnabledEndpoint, { access: 'manage_modules' }),
  defineCase(listOpenRecordsEndpoint, { access: 'manage_modules' }),
  defineCase(associations.listMembersEndpoint, { access: 'read_registers' }),
  defineCase(associations.appointOfficerEndpoint, { access: 'manage_roles' }),
  defineCase(associations.changeRoleEndpoint, {
    access: 'manage_roles',
    createInput: async ({ membershipId }) => ({ membershipId, role: 'resident' }),
  }),
];

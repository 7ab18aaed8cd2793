import { randomUUID } from 'node:crypto';
import { issueSubletActivationCodeEndpoint } from '@brf/contract/modules/locks';
import {
  createBoardSubletInviteEndpoint,
  createOwnSubletInviteEndpoint,
  createSubletEndpoint,
  listApartmentSubletsEndpoint,
  listOwnSubletsEndpoint,
  setSubletEndEndpoint,
} from '@brf/contract/workflows/sublets';
import { addTestDoor } from '../../factories/locks.ts';
import { createTestApartment, type TestResident } from '../../factories/members.ts';
import { createTestSublet } from '../../factories/sublets.ts';
import { defineCase } from '../authorisation-case.ts';

async function createSubletIdInput(owner: TestResident) {
  return { subletId: (await createTestSublet(owner)).id };
}

export const cases = [
  defineCase(listOwnSubletsEndpoint, { access: 'owner_household' }),
  defineCase(listApartmentSubletsEndpoint, {
    access: 'read_registers',
    createInput: async ({ apartment }) => ({ apartmentId: apartment.id }),
  }),
  defineCase(createSubletEndpoint, { access: 'manage_registers', createInput: createTestSublet }),
  defineCase(setSubletEndEndpoint, {
    access: 'manage_registers',
    createInput: async (owner) => ({ ...(await createSubletIdInput(owner)), endsOn: '2027-06-01' }),
  }),
  defineCase(createBoardSubletInviteEndpoint, {
    access: 'manage_registers',
    async createInput({ association }) {
      const sublet = await createTestSublet({
        association,
        apartment: await createTestApartment(association),
      });
      return { id: randomUUID(), subletId: sublet.id };
    },
  }),
  defineCase(createOwnSubletInviteEndpoint, {
    access: 'owner_household',
    isPrivate: true,
    createInput: async (owner) => ({ ...(await createSubletIdInput(owner)), id: randomUUID() }),
  }),
  defineCase(issueSubletActivationCodeEndpoint, {
    access: 'owner_household',
    module: 'locks',
    isPrivate: true,
    prepareCaller: addTestDoor,
    createInput: createSubletIdInput,
  }),
];

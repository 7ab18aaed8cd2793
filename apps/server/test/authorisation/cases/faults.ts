import { randomUUID } from 'node:crypto';
import * as faults from '@brf/contract/modules/faults';
import * as caretakers from '@brf/contract/modules/faults/caretakers';
import { createTestFault, inviteTestCaretaker } from '../../factories/faults.ts';
import { uploadTestPhoto } from '../../factories/files.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput(owner: TestResident) {
  const photo = await uploadTestPhoto(owner);
  const fault = await createTestFault(owner, { photoIds: [photo.id] });
  return {
    id: randomUUID(),
    faultId: fault.id,
    fileId: photo.id,
    variant: 'full',
    body: 'Text',
    status: 'resolved',
    allowsServiceKey: true,
    assigneeMembershipId: owner.membershipId,
  } as const;
}

const member = { access: 'member', module: 'faults' } as const;
const staff = { module: 'faults' } as const;
const admin = { module: 'faults' } as const;
const privateFault = { ...member, isPrivate: true, createInput };

export const cases = [
  defineCase(faults.listApartmentFaultsEndpoint, {
    access: 'handle_faults',
    module: 'faults',
    async createInput(owner) {
      await createTestFault(owner);
      return { apartmentId: owner.apartment.id };
    },
  }),
  defineCase(faults.listOwnFaultsEndpoint, { access: 'resident', module: 'faults' }),
  defineCase(faults.getFaultEndpoint, privateFault),
  defineCase(faults.downloadFaultPhotoEndpoint, privateFault),
  defineCase(faults.listFaultEventsEndpoint, privateFault),
  defineCase(faults.withdrawFaultEndpoint, privateFault),
  defineCase(faults.createFaultMessageEndpoint, privateFault),
  defineCase(faults.setServiceKeyPermissionEndpoint, { ...privateFault, access: 'household' }),
  defineCase(faults.createFaultEndpoint, {
    ...privateFault,
    createInput: async (owner) => ({
      ...(await createTestFault(owner)),
      location: 'apartment' as const,
      photoIds: [],
    }),
  }),
  defineCase(faults.listCommonFaultsEndpoint, member),
  defineCase(faults.setFaultFollowedEndpoint, {
    ...member,
    createInput: async (owner) => ({
      faultId: (await createTestFault(owner, { location: 'common' })).id,
      isFollowed: true,
    }),
  }),
  defineCase(faults.listFaultQueueEndpoint, { ...staff, access: 'handle_faults' }),
  defineCase(faults.listFaultAssigneesEndpoint, { ...staff, access: 'handle_faults' }),
  defineCase(faults.setFaultStatusEndpoint, { ...staff, access: 'handle_faults', createInput }),
  defineCase(faults.assignFaultEndpoint, { ...staff, access: 'handle_faults', createInput }),
  defineCase(caretakers.listCaretakersEndpoint, { ...admin, access: 'manage_roles' }),
  defineCase(caretakers.inviteCaretakerEndpoint, { ...admin, access: 'manage_roles' }),
  defineCase(caretakers.removeCaretakerEndpoint, {
    ...admin,
    access: 'manage_roles',
    createInput: async ({ association }) => ({
      membershipId: (await inviteTestCaretaker(association)).id,
    }),
  }),
];

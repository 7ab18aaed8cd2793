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
const staff = { access: 'staff', module: 'faults' } as const;
const admin = { access: 'admin', module: 'faults' } as const;
const privateFault = { ...member, isPrivate: true, createInput };

export const cases = [
  defineCase(faults.listOwnFaultsEndpoint, { access: 'resident', module: 'faults' }),
  defineCase(faults.getFaultEndpoint, privateFault),
  defineCase(faults.downloadFaultPhotoEndpoint, privateFault),
  defineCase(faults.listFaultEventsEndpoint, privateFault),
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
  defineCase(faults.listFaultQueueEndpoint, staff),
  defineCase(faults.listFaultAssigneesEndpoint, staff),
  defineCase(faults.setFaultStatusEndpoint, { ...staff, createInput }),
  defineCase(faults.assignFaultEndpoint, { ...staff, createInput }),
  defineCase(caretakers.listCaretakersEndpoint, admin),
  defineCase(caretakers.inviteCaretakerEndpoint, admin),
  defineCase(caretakers.removeCaretakerEndpoint, {
    ...admin,
    createInput: async ({ association }) => ({
      membershipId: (await inviteTestCaretaker(association)).id,
    }),
  }),
];

import { randomUUID } from 'node:crypto';
import * as faults from '@brf/contract/modules/faults';
import * as caretakers from '@brf/contract/modules/faults/caretakers';
import * as handling from '@brf/contract/modules/faults/handling';
import * as timeline from '@brf/contract/modules/faults/timeline';
import {
  createTestFault,
  createTestFaultMessage,
  inviteTestCaretaker,
} from '../../factories/faults.ts';
import { uploadTestPhoto } from '../../factories/files.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput(owner: TestResident) {
  const photo = await uploadTestPhoto(owner);
  const fault = await createTestFault(owner, { photoIds: [photo.id] });
  return {
    faultId: fault.id,
    fileId: photo.id,
    variant: 'full',
    status: 'resolved',
    allowsServiceKey: true,
    assigneeMembershipId: owner.membershipId,
  } as const;
}

async function createEntryInput(owner: TestResident) {
  const photo = await uploadTestPhoto(owner);
  const fault = await createTestFault(owner);
  return {
    id: randomUUID(),
    faultId: fault.id,
    entryId: await createTestFaultMessage(owner, fault, { photoIds: [photo.id] }),
    fileId: photo.id,
    variant: 'full' as const,
    kind: 'message' as const,
    body: 'Text',
    photoIds: [],
    attachmentIds: [],
  };
}

async function createHandlingInput(owner: TestResident) {
  return {
    faultId: (await createTestFault(owner)).id,
    targetFaultId: (await createTestFault(owner)).id,
    name: 'Rör AB',
    email: 'jour@example.com',
  };
}

const member = { access: 'member', module: 'faults' } as const;
const staff = { module: 'faults' } as const;
const admin = { module: 'faults' } as const;
const privateFault = { ...member, isPrivate: true, createInput };
const privateEntry = { ...privateFault, createInput: createEntryInput };
const handledFault = {
  ...staff,
  access: 'handle_faults',
  createInput: createHandlingInput,
} as const;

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
  defineCase(faults.withdrawFaultEndpoint, privateFault),
  defineCase(timeline.listFaultEntriesEndpoint, privateEntry),
  defineCase(timeline.createFaultEntryEndpoint, privateEntry),
  defineCase(timeline.removeFaultEntryEndpoint, privateEntry),
  defineCase(timeline.downloadFaultEntryFileEndpoint, privateEntry),
  defineCase(faults.setServiceKeyPermissionEndpoint, privateFault),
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
  defineCase(faults.getCommonFaultEndpoint, {
    ...member,
    createInput: async (owner) => ({
      faultId: (await createTestFault(owner, { location: 'common' })).id,
    }),
  }),
  defineCase(faults.createStaffFaultEndpoint, {
    ...staff,
    access: 'handle_faults',
    createInput: async ({ householdId }) => ({
      id: randomUUID(),
      householdId,
      callerName: '',
      contactPhone: '',
      locationDetail: '',
      category: 'heating' as const,
      description: 'Text',
      isUrgent: false,
      allowsServiceKey: false,
      photoIds: [],
    }),
  }),
  defineCase(handling.mergeFaultEndpoint, handledFault),
  defineCase(handling.undoFaultMergeEndpoint, handledFault),
  defineCase(handling.forwardFaultEndpoint, handledFault),
  defineCase(handling.endFaultForwardingEndpoint, handledFault),
  defineCase(faults.listFaultQueueEndpoint, {
    ...staff,
    access: 'handle_faults',
    createInput: async (owner) => ({ excludedFaultId: (await createTestFault(owner)).id }),
  }),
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

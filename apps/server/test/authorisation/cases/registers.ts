import * as registers from '@brf/contract/core/registers';
import { createTestResident, type TestResident } from '../../factories/members.ts';
import { createTestEntry, createTestPledge } from '../../factories/registers.ts';
import { defineCase } from '../authorisation-case.ts';

async function createApartmentInput({ apartment }: TestResident) {
  return { apartmentId: apartment.id };
}

async function createPersonId(resident: TestResident) {
  const entry = await createTestEntry(resident);
  const { apiClient } = resident.association.admin;
  return (await apiClient.callEndpoint(registers.getRegisterEntryEndpoint, entry)).personId;
}

const entryCase = { access: 'manage_registers', createInput: createTestEntry } as const;
const pledgeCase = { access: 'manage_registers', createInput: createTestPledge } as const;

export const cases = [
  defineCase(registers.getApartmentRegisterEndpoint, {
    access: 'read_registers',
    createInput: createApartmentInput,
  }),
  defineCase(registers.getRegisterEntryEndpoint, entryCase),
  defineCase(registers.createRegisterEntryEndpoint, entryCase),
  defineCase(registers.updateRegisterEntryEndpoint, entryCase),
  defineCase(registers.deleteRegisterEntryEndpoint, entryCase),
  defineCase(registers.linkAccountEndpoint, {
    access: 'manage_registers',
    createInput: async (owner) => ({
      ...(await createTestEntry(owner)),
      membershipId: owner.membershipId,
    }),
  }),
  defineCase(registers.getOwnNoticeConsentEndpoint, { access: 'owner_household' }),
  defineCase(registers.setOwnNoticeConsentEndpoint, { access: 'owner_household' }),
  defineCase(registers.recordNoticeConsentEndpoint, {
    access: 'manage_registers',
    createInput: async (owner) => ({ ...(await createTestEntry(owner)), hasConsented: true }),
  }),
  defineCase(registers.createPersonalInviteEndpoint, entryCase),
  defineCase(registers.listOwnersEndpoint, { access: 'read_registers' }),
  defineCase(registers.mergePersonsEndpoint, {
    access: 'manage_registers',
    createInput: async (owner) => ({
      personId: await createPersonId(owner),
      duplicateId: await createPersonId(await createTestResident(owner.association)),
    }),
  }),
  defineCase(registers.getRegisterSummaryEndpoint, { access: 'read_registers' }),
  defineCase(registers.getPledgeEndpoint, pledgeCase),
  defineCase(registers.createPledgeEndpoint, pledgeCase),
  defineCase(registers.updatePledgeEndpoint, pledgeCase),
  defineCase(registers.deletePledgeEndpoint, pledgeCase),
  defineCase(registers.downloadMemberRegisterEndpoint, { access: 'read_registers' }),
  defineCase(registers.downloadApartmentRegisterEndpoint, { access: 'read_registers' }),
  defineCase(registers.downloadApartmentExtractEndpoint, {
    access: 'read_registers',
    createInput: createApartmentInput,
  }),
  defineCase(registers.downloadOwnExtractEndpoint, { access: 'owner_household' }),
];

import { randomUUID } from 'node:crypto';
import * as moveOut from '@brf/contract/workflows/move-out';
import { createTestHouseholdMember, type TestResident } from '../../factories/members.ts';
import { scheduleTestMoveOut } from '../../factories/move-out.ts';
import { defineCase } from '../authorisation-case.ts';

async function createInput({ apartment }: TestResident) {
  return { id: randomUUID(), apartmentId: apartment.id, moveOutDate: '2027-03-01' };
}

async function createScheduledInput(owner: TestResident) {
  await scheduleTestMoveOut(owner, '2027-03-01');
  return createInput(owner);
}

export const cases = [
  defineCase(moveOut.getMoveOutEndpoint, { access: 'read_registers', createInput }),
  defineCase(moveOut.previewMoveOutEndpoint, { access: 'manage_registers', createInput }),
  defineCase(moveOut.scheduleMoveOutEndpoint, { access: 'manage_registers', createInput }),
  defineCase(moveOut.undoMoveOutEndpoint, {
    access: 'manage_registers',
    createInput: createScheduledInput,
  }),
  defineCase(moveOut.changeMoveOutDateEndpoint, {
    access: 'manage_registers',
    createInput: createScheduledInput,
  }),
  defineCase(moveOut.leaveHouseholdEndpoint, { access: 'household' }),
  defineCase(moveOut.removeMemberEndpoint, {
    access: 'manage_registers',
    createInput: async (owner) => ({
      membershipId: (await createTestHouseholdMember(owner)).membershipId,
    }),
  }),
  defineCase(moveOut.listPayoutsEndpoint, { access: 'payer' }),
];

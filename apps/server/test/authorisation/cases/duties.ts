import * as duties from '@brf/contract/modules/duties';
import { completeTestDuty, createCompletionInput, createTestDuty } from '../../factories/duties.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

const createDutyInput = ({ association }: TestResident) => createTestDuty(association);

async function createCompletedInput(owner: TestResident) {
  return completeTestDuty(owner, await createDutyInput(owner));
}

const board = { access: 'manage_facilities', module: 'duties' } as const;

export const cases = [
  defineCase(duties.listDutiesEndpoint, board),
  defineCase(duties.listDutyHandlersEndpoint, board),
  defineCase(duties.getDutyEndpoint, { ...board, createInput: createDutyInput }),
  defineCase(duties.createDutyEndpoint, { ...board, createInput: createDutyInput }),
  defineCase(duties.updateDutyEndpoint, { ...board, createInput: createDutyInput }),
  defineCase(duties.deleteDutyEndpoint, { ...board, createInput: createDutyInput }),
  defineCase(duties.listDutyCompletionsEndpoint, { ...board, createInput: createDutyInput }),
  defineCase(duties.completeDutyEndpoint, {
    ...board,
    createInput: async (owner) => createCompletionInput(owner, await createDutyInput(owner)),
  }),
  defineCase(duties.undoDutyCompletionEndpoint, { ...board, createInput: createCompletedInput }),
  defineCase(duties.downloadDutyProtocolEndpoint, { ...board, createInput: createCompletedInput }),
];

import { randomUUID } from 'node:crypto';
import * as spaces from '@brf/contract/modules/spaces';
import type { TestResident } from '../../factories/members.ts';
import { assignTestSpace, createTestOffer, createTestSpace } from '../../factories/spaces.ts';
import { defineCase } from '../authorisation-case.ts';

function createSpaceInput({ association }: TestResident) {
  return createTestSpace(association, { spaceNumber: randomUUID().slice(0, 8) });
}

async function createContractInput(owner: TestResident) {
  const contract = await assignTestSpace(owner, await createSpaceInput(owner));
  return { ...contract, endsOn: '2027-06-01', hasGivenNotice: true };
}

const createApartmentInput = async ({ apartment }: TestResident) => ({
  apartmentId: apartment.id,
  type: 'garage' as const,
  joinedOn: '2020-01-01',
});

const owner = { access: 'owner_household', module: 'spaces' } as const;
const board = { access: 'manage_registers', module: 'spaces' } as const;

export const cases = [
  defineCase(spaces.getOwnSpacesEndpoint, owner),
  defineCase(spaces.setOwnQueueEntryEndpoint, owner),
  defineCase(spaces.answerOwnOfferEndpoint, {
    ...owner,
    isPrivate: true,
    createInput: createTestOffer,
  }),
  defineCase(spaces.setOwnNoticeEndpoint, {
    ...owner,
    isPrivate: true,
    createInput: createContractInput,
  }),
  defineCase(spaces.listSpacesEndpoint, { ...board, createInput: createApartmentInput }),
  defineCase(spaces.getSpaceEndpoint, { ...board, createInput: createSpaceInput }),
  defineCase(spaces.createSpaceEndpoint, { ...board, createInput: createSpaceInput }),
  defineCase(spaces.updateSpaceEndpoint, { ...board, createInput: createSpaceInput }),
  defineCase(spaces.deleteSpaceEndpoint, { ...board, createInput: createSpaceInput }),
  defineCase(spaces.listConvertibleExtrasEndpoint, { ...board, createInput: createApartmentInput }),
  defineCase(spaces.assignSpaceEndpoint, { ...board, createInput: createContractInput }),
  defineCase(spaces.setContractEndEndpoint, { ...board, createInput: createContractInput }),
  defineCase(spaces.recordOfferAnswerEndpoint, { ...board, createInput: createTestOffer }),
  defineCase(spaces.listSpaceQueueEndpoint, board),
  defineCase(spaces.setQueueEntryEndpoint, { ...board, createInput: createApartmentInput }),
  defineCase(spaces.getSpaceSettingsEndpoint, board),
  defineCase(spaces.updateSpaceSettingsEndpoint, board),
  defineCase(spaces.importSpacesEndpoint, board),
  defineCase(spaces.importSpaceQueueEndpoint, board),
];

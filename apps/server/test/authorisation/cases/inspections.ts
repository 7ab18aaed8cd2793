import * as inspections from '@brf/contract/modules/inspections';
import { reportRemarkEndpoint } from '@brf/contract/workflows/inspection-faults';
import {
  createTestRemark,
  createTestRound,
  getTestVisit,
  VISIT_PERIOD,
} from '../../factories/inspections.ts';
import type { TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createRoundInput({ association }: TestResident) {
  return { ...(await createTestRound(association)).input, isFinished: false };
}

async function createVisitInput(owner: TestResident) {
  const visit = await getTestVisit(await createTestRound(owner.association), owner);
  return {
    ...VISIT_PERIOD,
    visitId: visit.id,
    householdId: String(visit.householdId),
    answer: 'at_home' as const,
    note: '',
  };
}

async function createRemarkInput(owner: TestResident) {
  const { visitId, fileId } = await createTestRemark(owner);
  return { visitId, fileId, variant: 'full' as const, category: 'ventilation' as const };
}

const household = { access: 'household', module: 'inspections' } as const;
const staff = { access: 'handle_faults', module: 'inspections' } as const;
const board = { access: 'manage_facilities', module: 'inspections' } as const;

export const cases = [
  defineCase(inspections.listOwnVisitsEndpoint, household),
  defineCase(inspections.getOwnVisitEndpoint, {
    ...household,
    isPrivate: true,
    createInput: createVisitInput,
  }),
  defineCase(inspections.answerOwnVisitEndpoint, {
    ...household,
    isPrivate: true,
    createInput: createVisitInput,
  }),
  defineCase(inspections.downloadOwnVisitPhotoEndpoint, {
    ...household,
    isPrivate: true,
    createInput: createRemarkInput,
  }),
  defineCase(inspections.listRoundsEndpoint, staff),
  defineCase(inspections.getRoundEndpoint, { ...staff, createInput: createRoundInput }),
  defineCase(inspections.createRoundEndpoint, { ...board, createInput: createRoundInput }),
  defineCase(inspections.updateRoundEndpoint, { ...board, createInput: createRoundInput }),
  defineCase(inspections.cancelRoundEndpoint, { ...board, createInput: createRoundInput }),
  defineCase(inspections.setRoundFinishedEndpoint, { ...staff, createInput: createRoundInput }),
  defineCase(inspections.resendInspectorLinkEndpoint, { ...staff, createInput: createRoundInput }),
  defineCase(inspections.downloadRoundReportEndpoint, { ...staff, createInput: createRoundInput }),
  defineCase(inspections.listRoundVisitsEndpoint, { ...staff, createInput: createRoundInput }),
  defineCase(inspections.getRoundVisitEndpoint, { ...staff, createInput: createVisitInput }),
  defineCase(inspections.recordAnswerEndpoint, { ...staff, createInput: createVisitInput }),
  defineCase(inspections.downloadVisitPhotoEndpoint, { ...staff, createInput: createRemarkInput }),
  defineCase(reportRemarkEndpoint, { ...staff, createInput: createRemarkInput }),
];

import { randomUUID } from 'node:crypto';
import { uploadBoardFileEndpoint } from '@brf/contract/core/files';
import {
  completeDutyEndpoint,
  createDutyEndpoint,
  type DutyFields,
} from '@brf/contract/modules/duties';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { TEST_PDF } from './files.ts';
import type { TestAssociation, TestUser } from './members.ts';

/** By default, a yearly duty that is due a month after the tests' start time. */
export async function createTestDuty({ admin }: TestAssociation, fields: Partial<DutyFields> = {}) {
  const duty = {
    id: randomUUID(),
    title: 'Lift inspection',
    note: '',
    intervalMonthCount: 12,
    hasFixedDate: false,
    lastDoneOn: '2026-03-01',
    dueOn: '2027-03-01',
    responsibleId: null,
    ...fields,
  };
  await admin.apiClient.callEndpoint(createDutyEndpoint, duty);
  return { ...duty, dutyId: duty.id, version: FIRST_VERSION };
}

export async function createCompletionInput(
  { apiClient }: TestUser,
  { dutyId, dueOn }: { dutyId: string; dueOn: string },
) {
  const file = await apiClient.uploadFile(
    uploadBoardFileEndpoint,
    { name: 'Protocol.pdf' },
    TEST_PDF,
  );
  return { id: randomUUID(), dutyId, dueOn, doneOn: '2027-01-31', fileId: file.id };
}

export async function completeTestDuty(
  officer: TestUser,
  duty: { dutyId: string; dueOn: string },
  fields: object = {},
) {
  const input = { ...(await createCompletionInput(officer, duty)), ...fields };
  await officer.apiClient.callEndpoint(completeDutyEndpoint, input);
  return { completionId: input.id };
}

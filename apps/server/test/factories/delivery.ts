import {
  createLetterBatchEndpoint,
  downloadLetterBatchEndpoint,
  listWaitingLettersEndpoint,
  markLettersDeliveredEndpoint,
} from '@brf/contract/core/delivery';
import type { ApartmentFields } from '@brf/contract/core/households';
import {
  getApartmentRegisterEndpoint,
  type RegisterEntryFields,
} from '@brf/contract/core/registers';
import { createTestApartment, type TestAssociation } from './members.ts';
import { createTestEntry } from './registers.ts';

/** Creates an apartment without an account, with one register entry per item of `persons`. */
export async function createTestHousehold(
  association: TestAssociation,
  persons: Partial<RegisterEntryFields>[],
  fields: Partial<ApartmentFields> = {},
) {
  const apartment = await createTestApartment(association, fields);
  const { households } = await association.admin.apiClient.callEndpoint(
    getApartmentRegisterEndpoint,
    { apartmentId: apartment.id },
  );
  const entries = [];
  for (const person of persons) {
    entries.push(await createTestEntry({ association, householdId: households[0].id }, person));
  }
  return { association, apartment, householdId: households[0].id, entries };
}

/** An address that `FakeMailer` refuses. */
export const REFUSED_EMAIL = 'omar@refused.example';

export async function listTestLetters({ admin }: TestAssociation) {
  const { items } = await admin.apiClient.callEndpoint(listWaitingLettersEndpoint, {});
  return items;
}

export function createTestLetterBatch({ admin }: TestAssociation) {
  return admin.apiClient.callEndpoint(createLetterBatchEndpoint, {});
}

/** Prints the unprinted letters, and returns the PDF. */
export async function printTestLetters(association: TestAssociation) {
  const batch = await createTestLetterBatch(association);
  const { content } = await association.admin.apiClient.downloadFile(
    downloadLetterBatchEndpoint,
    batch,
  );
  return content;
}

/** Puts the unprinted letters in a batch, and marks it as delivered. */
export async function deliverTestLetters(association: TestAssociation) {
  await association.admin.apiClient.callEndpoint(
    markLettersDeliveredEndpoint,
    await createTestLetterBatch(association),
  );
}

import { randomUUID } from 'node:crypto';
import { createApartmentInviteEndpoint, redeemInviteEndpoint } from '@brf/contract/core/households';
import {
  deleteDocumentEndpoint,
  downloadDocumentEndpoint,
  listApartmentDocumentsEndpoint,
  listDocumentFoldersEndpoint,
  listDocumentsEndpoint,
  updateDocumentEndpoint,
  type BinderDocument,
  type DocumentFields,
} from '@brf/contract/modules/documents';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { expect, test } from 'vitest';
import {
  createDocumentInput,
  createTestApartmentDocument,
  createTestAssociationDocument,
  createTestHouseholdDocument,
} from '../../../test/factories/documents.ts';
import { TEST_PDF } from '../../../test/factories/files.ts';
import {
  createTestAssociation,
  createTestResident,
  createTestUser,
  type TestResident,
  type TestUser,
} from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const { dependencies } = await setUpTestServer();

const NOT_FOUND = { code: 'NOT_FOUND' };

async function listTitles(member: TestUser, input: EndpointInput<typeof listDocumentsEndpoint>) {
  const { items } = await member.apiClient.callEndpoint(listDocumentsEndpoint, input);
  return items.map(({ title }) => title);
}

async function downloadContent(member: TestUser, { id: documentId }: BinderDocument) {
  const { content } = await member.apiClient.downloadFile(downloadDocumentEndpoint, { documentId });
  return content;
}

function updateDocument(
  member: TestUser,
  document: BinderDocument,
  fields: Partial<DocumentFields>,
) {
  return member.apiClient.callEndpoint(updateDocumentEndpoint, {
    ...document,
    ...fields,
    documentId: document.id,
  });
}

function deleteDocument(member: TestUser, { id: documentId }: BinderDocument) {
  return member.apiClient.callEndpoint(deleteDocumentEndpoint, { documentId });
}

/** Ends the seller's household today and returns a member of the next one. */
async function createBuyer({ association, apartment, householdId }: TestResident) {
  const { database } = dependencies;
  const apartmentId = apartment.id;
  await database
    .updateTable('households')
    .set({ endsOn: '2027-02-01' })
    .where('id', '=', householdId)
    .execute();
  await database
    .insertInto('households')
    .values({ associationId: association.id, apartmentId, startsOn: '2027-02-01' })
    .execute();
  const invite = await association.admin.apiClient.callEndpoint(createApartmentInviteEndpoint, {
    id: randomUUID(),
    apartmentId,
  });
  const buyer = await createTestUser();
  await buyer.apiClient.callEndpoint(redeemInviteEndpoint, invite);
  return buyer;
}

test('search matches a title regardless of letter case and Unicode form', async () => {
  const resident = await createTestResident();
  await createTestAssociationDocument(resident.association, {
    title: 'Årsredovisning'.normalize('NFD'),
  });
  await createTestAssociationDocument(resident.association, { title: 'Stadgar' });

  expect(await listTitles(resident, { scope: 'association', search: 'års' })).toEqual([
    'Årsredovisning',
  ]);
});

test('an admin renames a document and moves it to another folder', async () => {
  const association = await createTestAssociation();
  const { admin } = association;
  const document = await createTestAssociationDocument(association, { folder: 'Drafts' });

  await updateDocument(admin, document, { title: 'Final', folder: 'Rules' });

  expect(await listTitles(admin, { scope: 'association', folder: 'Rules' })).toEqual(['Final']);
  expect(
    await admin.apiClient.callEndpoint(listDocumentFoldersEndpoint, { scope: 'association' }),
  ).toEqual(['Rules']);
});

test('a repeated request creates one document', async () => {
  const resident = await createTestResident();
  const input = await createDocumentInput(resident);

  await Promise.all([
    createTestHouseholdDocument(resident, input),
    createTestHouseholdDocument(resident, input),
  ]);

  expect(await listTitles(resident, { scope: 'apartment' })).toHaveLength(1);
});

test("only the apartment's residents can open the board's apartment document", async () => {
  const resident = await createTestResident();
  const neighbour = await createTestResident(resident.association);

  const document = await createTestApartmentDocument(resident);

  expect(await downloadContent(resident, document)).toEqual(TEST_PDF);
  await expect(downloadContent(resident.association.admin, document)).rejects.toMatchObject(
    NOT_FOUND,
  );
  await expect(downloadContent(neighbour, document)).rejects.toMatchObject(NOT_FOUND);
});

test("an admin lists the board's apartment document without its file", async () => {
  const resident = await createTestResident();
  await createTestApartmentDocument(resident, { title: 'Contract' });

  const { items } = await resident.association.admin.apiClient.callEndpoint(listDocumentsEndpoint, {
    scope: 'managed',
  });

  expect(items).toMatchObject([{ title: 'Contract', file: null }]);
});

test("a resident cannot list other apartments' documents", async () => {
  await expect(listTitles(await createTestResident(), { scope: 'managed' })).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test("an admin deletes the board's apartment document", async () => {
  const resident = await createTestResident();
  const document = await createTestApartmentDocument(resident);

  await deleteDocument(resident.association.admin, document);

  await expect(downloadContent(resident, document)).rejects.toMatchObject(NOT_FOUND);
});

test("a resident cannot delete the board's documents", async () => {
  const resident = await createTestResident();
  const apartmentDocument = await createTestApartmentDocument(resident);
  const associationDocument = await createTestAssociationDocument(resident.association);

  await expect(deleteDocument(resident, apartmentDocument)).rejects.toMatchObject(NOT_FOUND);
  await expect(deleteDocument(resident, associationDocument)).rejects.toMatchObject(NOT_FOUND);
});

test("an admin does not see a resident's own document", async () => {
  const resident = await createTestResident();
  const { admin } = resident.association;

  const document = await createTestHouseholdDocument(resident, {
    folder: 'Loans',
    staysWithApartment: true,
  });

  expect(await listTitles(admin, { scope: 'managed' })).toEqual([]);
  expect(
    await admin.apiClient.callEndpoint(listDocumentFoldersEndpoint, { scope: 'managed' }),
  ).toEqual([]);
  await expect(deleteDocument(admin, document)).rejects.toMatchObject(NOT_FOUND);
});

test("a resident's own document is not in the audit log", async () => {
  await createTestHouseholdDocument(await createTestResident(), { title: 'Private title' });

  const events = await dependencies.database.selectFrom('auditEvents').select('subject').execute();

  expect(JSON.stringify(events)).not.toContain('Private title');
});

test("the title of an apartment's document is not in the audit log", async () => {
  await createTestApartmentDocument(await createTestResident(), { title: 'Second warning' });

  const events = await dependencies.database.selectFrom('auditEvents').select('subject').execute();

  expect(JSON.stringify(events)).not.toContain('Second warning');
});

test('a buyer gets only the documents that stay with the apartment', async () => {
  const seller = await createTestResident();
  await createTestApartmentDocument(seller, { title: 'Floor plan', staysWithApartment: true });
  await createTestApartmentDocument(seller, { title: 'Letter' });
  await createTestHouseholdDocument(seller, { title: 'Manual', staysWithApartment: true });
  const mortgage = await createTestHouseholdDocument(seller, { title: 'Mortgage' });

  const buyer = await createBuyer(seller);

  expect(await listTitles(buyer, { scope: 'apartment' })).toEqual(['Floor plan', 'Manual']);
  await expect(downloadContent(buyer, mortgage)).rejects.toMatchObject(NOT_FOUND);
});

test("an admin cannot make the seller's private document visible to the buyer", async () => {
  const seller = await createTestResident();
  const document = await createTestApartmentDocument(seller);
  await createBuyer(seller);

  await expect(
    updateDocument(seller.association.admin, document, { staysWithApartment: true }),
  ).rejects.toMatchObject(NOT_FOUND);
});

test('folder names that differ only in case are one folder', async () => {
  const resident = await createTestResident();
  await createTestHouseholdDocument(resident, { folder: 'Årsmöten' });
  await createTestHouseholdDocument(resident, { folder: 'årsmöten' });

  expect(
    await resident.apiClient.callEndpoint(listDocumentFoldersEndpoint, { scope: 'apartment' }),
  ).toEqual(['Årsmöten']);
});

test('search matches the folder name', async () => {
  const resident = await createTestResident();
  await createTestHouseholdDocument(resident, { folder: 'Protokoll', title: 'Mars' });

  expect(await listTitles(resident, { scope: 'apartment', search: 'protokoll' })).toEqual(['Mars']);
});

test('a household is notified of a document that the board files for it', async () => {
  const resident = await createTestResident();

  await createTestApartmentDocument(resident);

  expect(await listTestNotifications(resident)).toMatchObject([
    { title: 'The board has filed a document for you' },
  ]);
});

test("an apartment's documents exclude the household's own and other apartments'", async () => {
  const resident = await createTestResident();
  await createTestApartmentDocument(resident, { title: 'Floor plan' });
  await createTestHouseholdDocument(resident, { title: 'Mortgage' });
  await createTestApartmentDocument(await createTestResident(resident.association));

  const { items } = await resident.association.admin.apiClient.callEndpoint(
    listApartmentDocumentsEndpoint,
    { apartmentId: resident.apartment.id },
  );

  expect(items).toMatchObject([{ title: 'Floor plan' }]);
});

import { readdir } from 'node:fs/promises';
import { getSessionEndpoint, updateProfileEndpoint } from '@brf/contract/core/accounts';
import {
  getPostEndpoint,
  listCommentsEndpoint,
  setHeartEndpoint,
} from '@brf/contract/modules/forum';
import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import { listMails, runJobs, runScheduledJob } from '../../../test/clients/control-client.ts';
import { listMatchingTables } from '../../../test/databases/list-matching-tables.ts';
import { getTestInvoice, payTestInvoice } from '../../../test/factories/billing.ts';
import { createTestHouseholdDocument } from '../../../test/factories/documents.ts';
import { createTestFault, createTestFaultMessage } from '../../../test/factories/faults.ts';
import { createTestFeeInvoice } from '../../../test/factories/fees.ts';
import { uploadTestDocument, uploadTestPhoto } from '../../../test/factories/files.ts';
import {
  createTestComment,
  createTestNews,
  createTestPost,
} from '../../../test/factories/forum.ts';
import { addTestDoor, createTestGuestAccess } from '../../../test/factories/locks.ts';
import {
  createTestListing,
  createTestListingMessage,
  createTestThread,
  createTestTraders,
} from '../../../test/factories/marketplace.ts';
import {
  createTestAssociation,
  createTestHouseholdMember,
  createTestResident,
  createTestResidentAdmin,
  createTestUser,
} from '../../../test/factories/members.ts';
import {
  createAuthorAndReader,
  reportTestContent,
  setTestSuspended,
} from '../../../test/factories/moderation.ts';
import { deleteTestAccount } from '../../../test/factories/personal-data.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { deleteUnusedFilesJob } from '../../core/files/jobs.ts';

const server = await setUpTestServer();
const { database } = server.dependencies;

/** The resident's name and every text of theirs contain "Zorn". */
async function createActiveResident() {
  const owner = await createTestResident(
    await createTestAssociation({ modules: ['marketplace', 'locks'] }),
  );
  const resident = await createTestHouseholdMember(owner, 'Emma Zorn');
  await resident.apiClient.callEndpoint(updateProfileEndpoint, {
    name: 'Emma Zorn',
    phone: '0701740605',
  });
  const post = await createTestPost(resident, { body: 'A post by Zorn' });
  await createTestComment(resident, await createTestPost(owner), 'A comment by Zorn');
  await createTestListing(resident, 'sell', { title: 'Zorn’s sofa', description: 'Call Zorn' });
  const { threadId } = await createTestThread({ owner, neighbour: resident });
  await createTestListingMessage(resident, threadId, 'A message from Zorn');
  await createTestHouseholdDocument(resident, { title: 'Zorn’s loan' });
  await createTestGuestAccess(await addTestDoor(resident), {
    guestName: 'Mrs Zorn',
  });
  await reportTestContent(owner, 'post', post.id);
  await setTestSuspended(resident);
  return resident;
}

test("leaves none of the user's details or texts in any table", async () => {
  const resident = await createActiveResident();
  const pattern = `Zorn|46701740605|${resident.email}`;
  expect(await listMatchingTables(database, pattern)).toHaveLength(11);

  await deleteTestAccount(resident);

  expect(await listMatchingTables(database, pattern)).toEqual([]);
});

test('deletes photos and private documents from storage', async () => {
  const { owner } = await createTestTraders();
  const photos = await Promise.all(Array.from({ length: 4 }, () => uploadTestPhoto(owner)));
  const document = await uploadTestDocument(owner);
  await createTestPost(owner, { photoIds: [photos[0].id] });
  await createTestFault(owner, { photoIds: [photos[1].id] });
  await createTestListing(owner, 'give', { photoIds: [photos[2].id] });
  await createTestHouseholdDocument(owner, { fileId: document.id });

  await deleteTestAccount(owner);
  await runScheduledJob(deleteUnusedFilesJob);

  const storedPaths = String(await readdir(server.fileDirectory, { recursive: true }));
  expect([...photos, document].filter(({ id }) => storedPaths.includes(id))).toEqual([]);
});

test("replaces posts and comments with placeholders and keeps a neighbour's reply", async () => {
  const { author, reader, post } = await createAuthorAndReader();
  await createTestComment(author, post);
  await createTestComment(reader, post, 'A reply');

  await deleteTestAccount(author);

  const erasedPost = await reader.apiClient.callEndpoint(getPostEndpoint, { postId: post.id });
  const { items } = await reader.apiClient.callEndpoint(listCommentsEndpoint, { postId: post.id });
  expect(erasedPost).toMatchObject({ status: 'erased', body: '', authorName: 'Raderat konto' });
  expect(items).toMatchObject([{ body: 'A reply' }, { status: 'erased', body: '' }]);
});

test("subtracts the user's hearts and comments from a post's counts", async () => {
  const { author, reader, post } = await createAuthorAndReader();
  await reader.apiClient.callEndpoint(setHeartEndpoint, { postId: post.id, isHearted: true });
  await createTestComment(reader, post);
  await createTestComment(author, post);

  await deleteTestAccount(reader);

  expect(await author.apiClient.callEndpoint(getPostEndpoint, { postId: post.id })).toMatchObject({
    heartCount: 0,
    commentCount: 1,
  });
});

test('keeps the news that an admin wrote', async () => {
  const association = await createTestAssociation();
  const otherAdmin = await createTestResidentAdmin(association);
  const photo = await uploadTestPhoto(association.admin);
  const { id: postId } = await createTestNews(association, { photoIds: [photo.id] });

  await deleteTestAccount(association.admin);

  expect(await otherAdmin.apiClient.callEndpoint(getPostEndpoint, { postId })).toMatchObject({
    title: 'Annual meeting',
    photos: [photo],
  });
});

test('keeps a fault report and deletes the messages in it', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident, { description: 'The radiator is cold' });
  const messageId = await createTestFaultMessage(resident, fault);

  await deleteTestAccount(resident);

  expect(await listMatchingTables(database, 'The radiator is cold')).toContain('faults');
  expect(await listMatchingTables(database, `${messageId}.*A message`)).toEqual([]);
});

test('keeps an invoice and its payment', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  const partner = await createTestHouseholdMember(resident);
  await payTestInvoice(resident, invoiceId);

  await deleteTestAccount(resident);

  expect(await getTestInvoice(partner, invoiceId)).toMatchObject({
    status: 'paid',
    payments: [{ amountOre: 420_000 }],
  });
});

test('cancels an open service order, erases its details and notifies the supplier', async () => {
  const customer = await createServiceCustomer();
  const { id } = await createTestServiceOrder(customer);

  await deleteTestAccount(customer.resident);
  await runJobs();

  const order = await database
    .selectFrom('serviceOrders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const mails = await listMails(customer.supplier.email);
  expect(order).toMatchObject({ status: 'cancelled', description: '', personalIdHash: null });
  expect(mails.at(-1)?.subject).toMatch(/avbok|avbeställ/i);
});

test('accepted work blocks the deletion from its date', async () => {
  const customer = await createServiceCustomer();
  await createTestServiceOrder(customer, { preferredDate: '2027-02-01' });

  await expect(deleteTestAccount(customer.resident)).rejects.toMatchObject({
    details: { blockers: ['open_trade'] },
  });
});

test("ends the sessions on the user's other devices", async () => {
  const user = await createTestUser();
  const otherDevice = await createTestUser({ email: user.email });

  await deleteTestAccount(user);

  await expect(otherDevice.apiClient.callEndpoint(getSessionEndpoint, {})).rejects.toMatchObject({
    code: 'UNAUTHENTICATED',
  });
});

test('gives the same address an empty account afterwards', async () => {
  const resident = await createTestResident();
  await deleteTestAccount(resident);

  const { apiClient } = await createTestUser({ email: resident.email });

  expect(await apiClient.callEndpoint(getSessionEndpoint, {})).toMatchObject({ memberships: [] });
});

test('deletes the account of a former resident', async () => {
  const formerMember = await createTestHouseholdMember(await createTestResident());
  await formerMember.apiClient.callEndpoint(leaveHouseholdEndpoint, {});

  await deleteTestAccount(formerMember);

  expect(await listMatchingTables(database, formerMember.email)).toEqual([]);
});

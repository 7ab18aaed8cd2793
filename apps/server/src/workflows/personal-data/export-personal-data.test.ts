import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import { describe, expect, test } from 'vitest';
import {
  createTestMeteredResident,
  importTestReadings,
} from '../../../test/factories/consumption.ts';
import { createTestApartmentDocument } from '../../../test/factories/documents.ts';
import { createTestFeePayer, createTestOneOffInvoice } from '../../../test/factories/fees.ts';
import { TEST_PDF, uploadTestDocument, uploadTestPhoto } from '../../../test/factories/files.ts';
import { createTestPost } from '../../../test/factories/forum.ts';
import {
  createGroceryCustomer,
  createPaidGroceryOrder,
} from '../../../test/factories/groceries.ts';
import { createTestListingMessage, createTestThread } from '../../../test/factories/marketplace.ts';
import {
  createTestHouseholdMember,
  createTestResident,
  createTestUser,
} from '../../../test/factories/members.ts';
import {
  blockTestUser,
  createAuthorAndReader,
  reportTestContent,
} from '../../../test/factories/moderation.ts';
import { exportTestData } from '../../../test/factories/personal-data.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

describe('the export contains', () => {
  test('the profile of a user without a membership', async () => {
    const user = await createTestUser();

    const { tables } = await exportTestData(user);

    expect(tables.users).toMatchObject([{ email: user.email, name: 'Test User' }]);
    expect(tables.sessions).toMatchObject([{ deviceName: 'Test phone' }]);
  });

  test('a post and its photo', async () => {
    const resident = await createTestResident();
    const photo = await uploadTestPhoto(resident);
    await createTestPost(resident, { photoIds: [photo.id] });

    const { tables, files } = await exportTestData(resident);

    expect(tables.posts).toMatchObject([{ body: 'Hello, neighbours' }]);
    expect(Object.keys(files)).toContainEqual(
      expect.stringMatching(`^files/${photo.id}-.*\\.jpg$`),
    );
  });

  test("a document's bytes, under a name that cannot leave the directory", async () => {
    const resident = await createTestResident();
    const content = Buffer.concat([TEST_PDF, Buffer.alloc(300_000, 'abcdefg')]);
    const document = await uploadTestDocument(resident, '../..\\Köpeavtal.pdf', content);

    const { files } = await exportTestData(resident);

    expect(content.equals(files[`files/${document.id}-.._.._Köpeavtal.pdf`])).toBe(true);
  });

  test('a document that the board addressed to the household', async () => {
    const resident = await createTestResident();
    await createTestApartmentDocument(resident, { title: 'A letter' });

    const { tables, files } = await exportTestData(resident);

    expect(tables.documents).toMatchObject([{ title: 'A letter' }]);
    expect(Object.keys(files)).toContainEqual(expect.stringContaining('Minutes.pdf'));
  });

  test('an order with its items, invoice and payment', async () => {
    const customer = await createGroceryCustomer();
    await createPaidGroceryOrder(customer);

    const { tables } = await exportTestData(customer.resident);

    expect(tables.groceryOrderItems).toHaveLength(2);
    expect(tables.invoices).toMatchObject([{ kind: 'grocery', amountOre: 7200 }]);
    expect(tables.payments).toMatchObject([{ status: 'succeeded' }]);
  });

  test("only the household's own meter readings", async () => {
    const resident = await createTestMeteredResident('2026-12-01');
    await importTestReadings(resident, [
      '1;water;2026-11;9',
      '1;water;2026-12;5',
      '2;water;2026-12;7',
    ]);

    const { tables } = await exportTestData(resident);

    expect(tables.meterReadings).toMatchObject([{ month: '2026-12', valueThousandths: 5000 }]);
  });

  test('only the household invoices from before the member left', async () => {
    const resident = await createTestFeePayer();
    const formerMember = await createTestHouseholdMember(resident);
    await createTestOneOffInvoice(resident, { description: 'Before' });
    await formerMember.apiClient.callEndpoint(leaveHouseholdEndpoint, {});
    await createTestOneOffInvoice(resident, { description: 'After' });

    const { tables } = await exportTestData(formerMember);

    expect(tables.invoices).toMatchObject([{ description: 'Before' }]);
  });

  test("only the user's own messages", async () => {
    const { owner, neighbour, threadId } = await createTestThread();
    await createTestListingMessage(neighbour, threadId, 'A question');
    await createTestListingMessage(owner, threadId, 'An answer');

    const { tables } = await exportTestData(owner);

    expect(tables.listingMessages).toMatchObject([{ body: 'An answer' }]);
  });
});

describe('the export omits', () => {
  test("a household member's details and purchases", async () => {
    const customer = await createGroceryCustomer();
    await createPaidGroceryOrder(customer);

    const { tables, text } = await exportTestData(
      await createTestHouseholdMember(customer.resident),
    );

    expect(tables.invoices).toEqual([]);
    expect(text).not.toContain(customer.resident.email);
  });

  test('who has reported or blocked the user', async () => {
    const { author, reader, post } = await createAuthorAndReader();
    await reportTestContent(reader, 'post', post.id);
    await blockTestUser(reader, author);

    const { tables } = await exportTestData(author);

    expect(tables).toMatchObject({ contentReports: [], userBlocks: [] });
  });

  test("what an admin has uploaded to a household's binder", async () => {
    const resident = await createTestResident();
    await createTestApartmentDocument(resident);

    const { files, tables } = await exportTestData(resident.association.admin);

    expect(Object.keys(files)).toEqual(['README.txt', 'data.json']);
    expect(tables.documents).toEqual([]);
  });
});

test('a user can export five times an hour', async () => {
  const user = await createTestUser();

  const results = await countResults(Array.from({ length: 6 }, () => exportTestData(user)));

  expect(results).toEqual({ OK: 5, TOO_MANY_ATTEMPTS: 1 });
});

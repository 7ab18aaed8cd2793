import { randomUUID } from 'node:crypto';
import { meLink } from '@brf/contract/core/accounts';
import {
  getPrintQueueEndpoint,
  listWaitingLettersEndpoint,
  markLettersDeliveredEndpoint,
} from '@brf/contract/core/delivery';
import type { RegisterEntryFields } from '@brf/contract/core/registers';
import { deleteNewsEndpoint, removePostEndpoint } from '@brf/contract/modules/forum';
import { expect, test } from 'vitest';
import {
  createTestHousehold,
  createTestLetterBatch,
  listTestLetters,
  printTestLetters,
} from '../../../test/factories/delivery.ts';
import { uploadTestDocument } from '../../../test/factories/files.ts';
import {
  createTestNews,
  getTestDeliveryReport,
  updateTestNews,
} from '../../../test/factories/forum.ts';
import { createTestAssociation, createTestOfficer } from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import { importTestRegister } from '../../../test/factories/registers.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { assertAccess } from '../../infrastructure/http/actor.ts';
import { findActor } from '../accounts/find-actor.ts';
import { listLetterTasks } from './board-tasks.ts';
import { deliverNotices } from './deliver-notices.ts';
import type { Notice } from './notice.ts';
import { deliveryPersonalDataRules } from './personal-data.ts';

const { dependencies } = await setUpTestServer();

const isImportant = true;

async function createWaitingLetter(...persons: Partial<RegisterEntryFields>[]) {
  const association = await createTestAssociation();
  const household = await createTestHousehold(association, persons, { apartmentNumber: '1203' });
  const news = await createTestNews(association, { isImportant });
  return { ...household, news, apiClient: association.admin.apiClient };
}

test('one PDF has the letters of every notice, by entrance and floor', async () => {
  const association = await createTestAssociation();
  await importTestRegister(association, [
    'Lägenhetsnummer;Adress;Våning',
    '1;Lindvägen 10;1',
    '2;Lindvägen 2;3',
    '3;Lindvägen 2;1',
  ]);
  await createTestNews(association, { isImportant });
  await createTestNews(association, { isImportant });

  const pages = await readPdfPages(await printTestLetters(association));

  expect(pages.map((page) => page.match(/Lägenhet (\d)/)?.[1]).join('')).toBe('332211');
});

test('the second page of the queue continues the first', async () => {
  const association = await createTestAssociation();
  const numbers = Array.from(
    { length: 52 },
    (_value, index) => `${index + 1};Lindvägen ${index + 1}`,
  );
  await importTestRegister(association, ['Lägenhetsnummer;Adress', ...numbers]);
  await createTestNews(association, { isImportant });
  const { apiClient } = association.admin;

  const { nextCursor } = await apiClient.callEndpoint(listWaitingLettersEndpoint, {});
  const { items } = await apiClient.callEndpoint(listWaitingLettersEndpoint, {
    cursor: String(nextCursor),
  });

  expect(items.map(({ apartmentNumber }) => apartmentNumber)).toEqual(['51', '52']);
});

test('a letter to an owner who lives elsewhere has their postal address', async () => {
  const { association } = await createWaitingLetter({
    name: 'Sven Ek',
    postalAddress: 'Hamngatan 3, 621 57 Visby',
  });

  const [page] = await readPdfPages(await printTestLetters(association));

  expect(page).toMatch(/Sven Ek\sHamngatan 3\s621 57 Visby/);
});

test('neither the queue nor the letter names a protected identity', async () => {
  const { association } = await createWaitingLetter({
    name: 'Sven Ek',
    postalAddress: 'Visby',
    isProtected: true,
  });

  const [page] = await readPdfPages(await printTestLetters(association));

  expect(page).toContain('Lägenhet 1203');
  expect(page + JSON.stringify(await listTestLetters(association))).not.toMatch(/Sven|Visby/);
});

test('a letter says how to get its attachment', async () => {
  const { association } = await createTestHousehold(await createTestAssociation(), []);
  const file = await uploadTestDocument(association.admin);
  await createTestNews(association, { isImportant, attachmentIds: [file.id] });

  const [page] = await readPdfPages(await printTestLetters(association));

  expect(page).toContain(`Bilagor som inte följer med: ${file.name}`);
});

test('marking a batch as delivered leaves a letter that arrived later', async () => {
  const { association, apiClient, news } = await createWaitingLetter();
  const batch = await createTestLetterBatch(association);
  await createTestNews(association, { isImportant, title: 'Later news' });

  await apiClient.callEndpoint(markLettersDeliveredEndpoint, batch);

  expect(await listTestLetters(association)).toMatchObject([{ heading: 'Later news' }]);
  expect(await getTestDeliveryReport(association, news)).toMatchObject({ letterDeliveredCount: 1 });
});

test('concurrent requests put a letter in one batch', async () => {
  const { association, apiClient } = await createWaitingLetter();

  const results = await Promise.allSettled([1, 2, 3].map(() => createTestLetterBatch(association)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await apiClient.callEndpoint(getPrintQueueEndpoint, {})).toMatchObject({
    unprintedCount: 0,
    batches: [{ letterCount: 1 }],
  });
});

test('a printed letter must be printed again after its text is edited', async () => {
  const { association, news } = await createWaitingLetter();
  await createTestLetterBatch(association);

  await updateTestNews(association, news, { title: 'New date' });

  expect(await listTestLetters(association)).toMatchObject([
    { heading: 'New date', isPrinted: false },
  ]);
});

test('a printed letter stays printed after an edit that does not change it', async () => {
  const { association, news } = await createWaitingLetter();
  await createTestLetterBatch(association);

  await updateTestNews(association, news, { isPinned: true });

  expect(await listTestLetters(association)).toMatchObject([{ isPrinted: true }]);
});

test.each([deleteNewsEndpoint, removePostEndpoint])(
  '$method $path withdraws the waiting letters',
  async (endpoint) => {
    const { association, apiClient, news } = await createWaitingLetter();

    await apiClient.callEndpoint(endpoint, { postId: news.id });

    expect(await listTestLetters(association)).toEqual([]);
  },
);

test('a letter to a household that has moved out leaves the queue', async () => {
  const household = await createWaitingLetter();

  await scheduleTestMoveOut(household);

  expect(await listTestLetters(household.association)).toEqual([]);
  expect(await getTestDeliveryReport(household.association, household.news)).toMatchObject({
    movedOutCount: 1,
    letterWaitingCount: 0,
  });
});

test('a letter that requires manage_finance is hidden from a board member', async () => {
  const { association, householdId } = await createTestHousehold(await createTestAssociation(), []);
  const boardMember = await createTestOfficer(association, 'board_member');
  const notice: Notice = {
    associationId: association.id,
    sourceId: randomUUID(),
    addressees: { householdIds: [householdId], to: 'residents' },
    permission: 'manage_finance',
    category: 'payments',
    path: meLink.buildPath({}),
    getText: () => ({ title: 'Reminder', body: '4 200 kr' }),
    letter: { heading: 'Reminder', blocks: [] },
    attachmentIds: [],
  };

  await dependencies.database
    .transaction()
    .execute((transaction) => deliverNotices(transaction, dependencies, [notice]));

  expect(await listTestLetters(association)).toMatchObject([{ heading: 'Reminder' }]);
  expect(await boardMember.apiClient.callEndpoint(listWaitingLettersEndpoint, {})).toMatchObject({
    items: [],
  });
});

test('a delivery is deleted after a year', async () => {
  const { association } = await createWaitingLetter();

  await deliveryPersonalDataRules.deleteExpiredRows?.(
    dependencies.database,
    new Date('2028-02-02'),
  );

  expect(await listTestLetters(association)).toEqual([]);
});

test('waiting letters are a task for the board', async () => {
  const { association } = await createWaitingLetter();
  const actor = await findActor(dependencies, association.admin.token);
  assertAccess(actor, 'manage_content');

  const tasks = await listLetterTasks(dependencies.database, {
    ...actor,
    now: dependencies.clock.now(),
  });

  expect(tasks).toMatchObject([{ kind: 'letter', count: 1, path: 'admin/letters' }]);
});

import { markAllNotificationsReadEndpoint } from '@brf/contract/core/notifications';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../../test/clients/control-client.ts';
import {
  createTestHousehold,
  deliverTestLetters,
  listTestLetters,
  printTestLetters,
} from '../../../../test/factories/delivery.ts';
import {
  createTestNews,
  getTestDeliveryReport,
  updateTestNews,
} from '../../../../test/factories/forum.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestHouseholdMember,
  createTestResident,
} from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const isImportant = true;

test('a correction notifies the same audience again', async () => {
  const insider = await createTestResident();
  const { association, apartment } = insider;
  const outsider = await createTestResident(association);
  const news = await createTestNews(association, {
    audience: { type: 'apartments', ids: [apartment.id] },
  });
  await insider.apiClient.callEndpoint(markAllNotificationsReadEndpoint, {});

  await updateTestNews(association, news, { title: 'New date', isCorrection: true });

  expect(await listTestNotifications(insider)).toMatchObject([
    { title: 'Correction from the board', body: 'New date', isRead: false },
  ]);
  expect(await listTestNotifications(outsider)).toEqual([]);
});

test('a repeated correction request sends nothing', async () => {
  const email = createTestEmail();
  const { association } = await createTestHousehold(await createTestAssociation(), [{ email }]);
  const news = await createTestNews(association, { isImportant });
  await updateTestNews(association, news, { title: 'New date', isCorrection: true });
  await runJobs();

  await updateTestNews(association, news, { title: 'New date', isCorrection: true });
  await runJobs();

  expect(await listMails(email)).toMatchObject([{ subject: 'Brf Test: Rättelse från styrelsen' }]);
});

test('a correction queues a new letter after the first was delivered', async () => {
  const { association } = await createTestHousehold(await createTestAssociation(), []);
  const news = await createTestNews(association, { isImportant });
  await deliverTestLetters(association);

  await updateTestNews(association, news, { title: 'New date', isCorrection: true });

  expect(await readPdfPages(await printTestLetters(association))).toEqual([
    expect.stringMatching(/New date.*Rättelse från styrelsen/s),
  ]);
});

test('news that is no longer important has no waiting letters', async () => {
  const { association } = await createTestHousehold(await createTestAssociation(), []);
  const news = await createTestNews(association, { isImportant });

  await updateTestNews(association, news, { isImportant: false });

  expect(await listTestLetters(association)).toEqual([]);
});

test('a household counts once as having opened the news', async () => {
  const resident = await createTestResident();
  const partner = await createTestHouseholdMember(resident);
  const news = await createTestNews(resident.association, { isImportant });

  await resident.apiClient.callEndpoint(markAllNotificationsReadEndpoint, {
    path: `posts/${news.id}`,
  });
  await partner.apiClient.callEndpoint(markAllNotificationsReadEndpoint, {
    path: `posts/${news.id}`,
  });

  expect(await getTestDeliveryReport(resident.association, news)).toMatchObject({ openedCount: 1 });
});

test('marking the whole inbox as read does not count as opening the news', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association, { isImportant });

  await resident.apiClient.callEndpoint(markAllNotificationsReadEndpoint, {});

  expect(await getTestDeliveryReport(resident.association, news)).toMatchObject({
    appCount: 1,
    openedCount: 0,
  });
});

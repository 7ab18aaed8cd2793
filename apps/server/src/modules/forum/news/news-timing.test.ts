import { getPostEndpoint } from '@brf/contract/modules/forum';
import { downloadPosterEndpoint } from '@brf/contract/modules/forum/news-delivery';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { expect, test } from 'vitest';
import { runJobs, setServerTime } from '../../../../test/clients/control-client.ts';
import { listTestLetters } from '../../../../test/factories/delivery.ts';
import { createTestNews, TEST_PERIOD, updateTestNews } from '../../../../test/factories/forum.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
  type TestUser,
} from '../../../../test/factories/members.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  registerTestPushToken,
} from '../../../../test/factories/notifications.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { findActor } from '../../../core/accounts/find-actor.ts';
import { assertAccess } from '../../../infrastructure/http/actor.ts';
import { listDatedNews } from './read-news.ts';

const { dependencies } = await setUpTestServer();

const publicationTime = { date: '2027-02-01', time: '18:00' };
const PUBLICATION_TIMESTAMP = '2027-02-01T17:00:00Z';

async function listHomeTitles({ apiClient }: TestUser) {
  const { news } = await apiClient.callEndpoint(getHomeEndpoint, {});
  return news.map(({ title }) => title);
}

async function runJobsAt(time: string) {
  await setServerTime(time);
  await runJobs();
}

test('Home lists every pinned item', async () => {
  const resident = await createTestResident();
  for (const title of ['A', 'B', 'C', 'D']) {
    await createTestNews(resident.association, { title, isPinned: true });
  }

  expect(await listHomeTitles(resident)).toEqual(['D', 'C', 'B', 'A']);
});

test('newer news does not displace an item whose period has not ended', async () => {
  const resident = await createTestResident();
  await createTestNews(resident.association, { title: 'Water', period: TEST_PERIOD });
  await createTestNews(resident.association, { title: 'Newer' });

  await setServerTime('2027-02-02T10:59:00Z');

  expect(await listHomeTitles(resident)).toEqual(['Newer', 'Water']);
});

test('pinned news leaves Home when its period ends', async () => {
  const resident = await createTestResident();
  await createTestNews(resident.association, { isPinned: true, period: TEST_PERIOD });

  await setServerTime('2027-02-02T11:00:00Z');

  expect(await listHomeTitles(resident)).toEqual([]);
});

test.each([
  { time: '2027-03-02T08:00:00Z', expectedTitles: ['Welcome'] },
  { time: '2027-03-04T08:00:00Z', expectedTitles: [] },
])(
  'at $time, Home lists $expectedTitles of the news from 1 February',
  async ({ time, expectedTitles }) => {
    const resident = await createTestResident();
    await createTestNews(resident.association, { title: 'Welcome' });

    await setServerTime(time);

    expect(await listHomeTitles(resident)).toEqual(expectedTitles);
  },
);

test('a period that ends before it starts is refused', async () => {
  const period = { start: TEST_PERIOD.end, end: TEST_PERIOD.start };

  await expect(createTestNews(await createTestAssociation(), { period })).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
});

test("listDatedNews lists the member's news that overlaps the range", async () => {
  const { association, token } = await createTestResident();
  const otherApartment = await createTestApartment(association);
  const laterPeriod = {
    start: { date: '2027-02-03', time: '00:00' },
    end: { date: '2027-02-03', time: '06:00' },
  };
  const news = await createTestNews(association, { period: TEST_PERIOD });
  await createTestNews(association, { period: laterPeriod });
  await createTestNews(association, {
    period: TEST_PERIOD,
    audience: { type: 'apartments', ids: [otherApartment.id] },
  });
  const actor = await findActor(dependencies, token);
  assertAccess(actor, 'resident');

  const datedNews = await listDatedNews(dependencies, actor, {
    startsAt: new Date('2027-02-01T23:00:00Z'),
    endsAt: new Date('2027-02-02T23:00:00Z'),
  });

  expect(datedNews).toMatchObject([{ id: news.id }]);
});

test('scheduled news does not exist for a resident before its publication time', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association, { publicationTime });

  await runJobsAt('2027-02-01T16:59:00Z');

  await expect(
    resident.apiClient.callEndpoint(getPostEndpoint, { postId: news.id }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  expect(await listTestNotifications(resident)).toEqual([]);
});

test('scheduled news is published and delivered once, with its latest text', async () => {
  const resident = await createTestResident();
  await createTestApartment(resident.association);
  const pushToken = await registerTestPushToken(resident);
  const news = await createTestNews(resident.association, { publicationTime, isImportant: true });
  await updateTestNews(resident.association, news, { title: 'Edited' });

  await runJobsAt(PUBLICATION_TIMESTAMP);

  expect(await listHomeTitles(resident)).toEqual(['Edited']);
  expect(await deliverTestPushes(pushToken)).toHaveLength(1);
  expect(await listTestLetters(resident.association)).toMatchObject([{ heading: 'Edited' }]);
});

test('postponed news is not published at its former time', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association, { publicationTime });
  await updateTestNews(resident.association, news, { publicationTime: TEST_PERIOD.start });

  await runJobsAt(PUBLICATION_TIMESTAMP);

  expect(await listHomeTitles(resident)).toEqual([]);
});

test('removing the publication time publishes the news at once', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association, { publicationTime });

  await updateTestNews(resident.association, news, { publicationTime: null });

  expect(await listTestNotifications(resident)).toMatchObject([{ path: `posts/${news.id}` }]);
});

test('a publication time in the past is refused', async () => {
  await expect(
    createTestNews(await createTestAssociation(), {
      publicationTime: { date: '2027-02-01', time: '08:59' },
    }),
  ).rejects.toMatchObject({ code: 'PUBLICATION_TIME_PASSED' });
});

test('a poster has the headline and the period', async () => {
  const association = await createTestAssociation();
  const news = await createTestNews(association, { period: TEST_PERIOD });

  const { content } = await association.admin.apiClient.downloadFile(downloadPosterEndpoint, {
    postId: news.id,
  });

  expect(await readPdfPages(content)).toEqual([
    expect.stringMatching(/Annual meeting.*Tisdag 2 februari.*09:00.*12:00/s),
  ]);
});

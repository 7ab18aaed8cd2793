import { randomUUID } from 'node:crypto';
import { changeRoleEndpoint } from '@brf/contract/core/associations';
import {
  deleteNewsEndpoint,
  listNewsEndpoint,
  listPostsEndpoint,
  setHeartEndpoint,
} from '@brf/contract/modules/forum';
import { previewAudienceEndpoint } from '@brf/contract/modules/forum/news-delivery';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Endpoint } from '@brf/contract/protocol/endpoint';
import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { runJobs, setServerTime } from '../../../../test/clients/control-client.ts';
import { connectTestSocket } from '../../../../test/clients/socket-client.ts';
import { contractEndpoints } from '../../../../test/contract-endpoints.ts';
import {
  createTestHousehold,
  printTestLetters,
  REFUSED_EMAIL,
} from '../../../../test/factories/delivery.ts';
import { uploadTestDocument } from '../../../../test/factories/files.ts';
import {
  createTestComment,
  createTestNews,
  createTestPost,
  getTestDeliveryReport,
  getTestEntranceAudience,
  TEST_PERIOD,
  updateTestNews,
} from '../../../../test/factories/forum.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestResident,
  createTestResidentOfficer,
  type TestAssociation,
  type TestUser,
} from '../../../../test/factories/members.ts';
import { sellTestApartment } from '../../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { createTestEntry } from '../../../../test/factories/registers.ts';
import { createTestSublet, createTestSubtenant } from '../../../../test/factories/sublets.ts';
import { createSampleValue } from '../../../../test/malformed-input/sample-input.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const streetAddress = 'Lindvägen 12B';

/** Creates 28 apartments: 19 with an account, 4 with an e-mail address, 1 with a refused one, and 4 with neither. */
async function createEntrance(association: TestAssociation) {
  const residents = await Promise.all(
    Array.from({ length: 19 }, () => createTestResident(association, { streetAddress })),
  );
  const emails = [...Array.from({ length: 4 }, createTestEmail), REFUSED_EMAIL, '', '', '', ''];
  for (const email of emails) {
    await createTestHousehold(association, [{ email }], { streetAddress });
  }
  return residents;
}

async function publishEntranceNotice() {
  const association = await createTestAssociation({ modules: moduleNameSchema.options });
  const outsider = await createTestResident(association, { streetAddress: 'Lindvägen 12A' });
  const [insider] = await createEntrance(association);
  const audience = await getTestEntranceAudience(association, streetAddress);
  const preview = await association.admin.apiClient.callEndpoint(previewAudienceEndpoint, {
    type: 'entrances',
    ids: audience.ids.join(),
  });
  const file = await uploadTestDocument(association.admin);
  const news = await createTestNews(association, {
    title: 'Water shut-off',
    isImportant: true,
    isPinned: true,
    audience,
    attachmentIds: [file.id],
  });
  const comment = await createTestComment(insider, news);
  await runJobs();
  return { association, outsider, insider, preview, news, file, comment };
}

describe('a notice to one entrance of 28 apartments', () => {
  let notice: Awaited<ReturnType<typeof publishEntranceNotice>>;
  beforeAll(async () => {
    notice = await publishEntranceNotice();
  });

  /** Sends valid input that refers to the news, its comment or its file, wherever the endpoint takes such an id. */
  function sendRequest(caller: TestUser, endpoint: Endpoint) {
    const { news, comment, file } = notice;
    const values = {
      id: randomUUID(),
      postId: news.id,
      sourceId: news.id,
      commentId: comment.id,
      fileId: file.id,
      contentType: 'comment',
      contentId: comment.id,
    };
    const knownValues = Object.entries(values).filter(([name]) => name in endpoint.input.shape);
    const input = Object.assign(
      {},
      createSampleValue(endpoint.input),
      Object.fromEntries(knownValues),
    );
    return caller.apiClient.sendRequest(endpoint, input);
  }

  test('shows the split before it is sent', () => {
    expect(notice.preview.report).toMatchObject({
      householdCount: 28,
      appCount: 19,
      mailPendingCount: 5,
      letterWaitingCount: 4,
    });
  });

  test('is accounted for in all 28, including the refused e-mail', async () => {
    expect(await getTestDeliveryReport(notice.association, notice.news)).toEqual({
      householdCount: 28,
      appCount: 19,
      mailSentCount: 4,
      mailPendingCount: 0,
      letterWaitingCount: 5,
      letterDeliveredCount: 0,
      movedOutCount: 0,
      openedCount: 0,
      mailRefusedCount: 1,
    });
    expect(await readPdfPages(await printTestLetters(notice.association))).toHaveLength(5);
  });

  test.each(
    contractEndpoints.filter(({ endpoint }) =>
      ['postId', 'commentId', 'fileId', 'contentId', 'sourceId'].some(
        (name) => name in endpoint.input.shape,
      ),
    ),
  )('$name refuses its ids from a resident of another entrance', async ({ endpoint }) => {
    const isResidentEndpoint = hasAccess(endpoint.access, {
      role: 'resident',
      householdId: notice.outsider.householdId,
    });

    const response = await sendRequest(notice.outsider, endpoint);

    expect(await response.json()).toMatchObject({
      code: isResidentEndpoint ? 'NOT_FOUND' : 'FORBIDDEN',
    });
  });

  async function listRevealingEndpoints(caller: TestUser) {
    const names = [];
    for (const { name, endpoint } of contractEndpoints.filter(
      (item) => item.endpoint.method === 'GET',
    )) {
      const response = await sendRequest(caller, endpoint);
      const text = await response.text();
      if (response.ok && (text.includes(notice.news.id) || text.includes('Water shut-off'))) {
        names.push(name);
      }
    }
    return names;
  }

  test('is in the responses to a resident of the entrance', async () => {
    expect(await listRevealingEndpoints(notice.insider)).toEqual(
      expect.arrayContaining([
        'getHomeEndpoint',
        'listPostsEndpoint',
        'listNewsEndpoint',
        'listNotificationsEndpoint',
      ]),
    );
  });

  test('is in no response to a resident of another entrance', async () => {
    expect(await listRevealingEndpoints(notice.outsider)).toEqual([]);
  });

  test('is in no response to an auditor who lives in another entrance', async () => {
    expect(
      await listRevealingEndpoints(await createTestResidentOfficer(notice.association, 'auditor')),
    ).toEqual([]);
  });

  test('matches no search by a resident of another entrance', async () => {
    expect(
      await notice.outsider.apiClient.callEndpoint(listPostsEndpoint, { search: 'shut-off' }),
    ).toMatchObject({ items: [] });
  });
});

async function listNewsIds({ apiClient }: TestUser) {
  const { items } = await apiClient.callEndpoint(listNewsEndpoint, {});
  return items.map(({ id }) => id);
}

test('live updates about news reach only its audience', async () => {
  const insider = await createTestResident();
  const { association } = insider;
  const insiderSocket = await connectTestSocket(insider);
  const outsiderSocket = await connectTestSocket(await createTestResident(association));

  const news = await createTestNews(association, {
    audience: { type: 'apartments', ids: [insider.apartment.id] },
  });
  await createTestComment(insider, news);
  await insider.apiClient.callEndpoint(setHeartEndpoint, { postId: news.id, isHearted: true });
  await updateTestNews(association, news, { title: 'New date' });
  await association.admin.apiClient.callEndpoint(deleteNewsEndpoint, { postId: news.id });
  // Changes arrive in order, so this one marks the end.
  await createTestPost(insider);

  await vi.waitFor(() =>
    expect(insiderSocket.changes).toContainEqual({ topic: 'news', recordId: news.id }),
  );
  await vi.waitFor(() => expect(outsiderSocket.changes).toEqual([{ topic: 'posts' }]));
});

test('news to owners reaches an unlinked account of the household, and not its subtenant', async () => {
  const owner = await createTestResident();
  await createTestEntry(owner);
  const subtenant = await createTestSubtenant(owner);

  const news = await createTestNews(owner.association, {
    isImportant: true,
    audience: { type: 'owners', ids: [] },
  });

  expect(await listTestNotifications(owner)).toContainEqual(
    expect.objectContaining({ path: `posts/${news.id}` }),
  );
  expect(await listNewsIds(subtenant)).toEqual([]);
});

test('the preview for owners names the apartments that have no owner on record', async () => {
  const association = await createTestAssociation();
  await createTestHousehold(association, [{ relation: 'owner' }], { apartmentNumber: '1' });
  await createTestHousehold(association, [{ relation: 'co_resident' }], { apartmentNumber: '2' });

  expect(
    await association.admin.apiClient.callEndpoint(previewAudienceEndpoint, { type: 'owners' }),
  ).toMatchObject({ apartmentNumbersWithoutOwner: ['2'] });
});

test('a sublet is a household of its own in the report', async () => {
  const owner = await createTestResident();
  await createTestSublet(owner);

  const news = await createTestNews(owner.association, { isImportant: true });

  expect(await getTestDeliveryReport(owner.association, news)).toMatchObject({
    appCount: 1,
    letterWaitingCount: 1,
  });
});

test("a buyer sees earlier news to the entrance, and not news to the seller's apartment", async () => {
  const seller = await createTestResident(undefined, { streetAddress });
  const { association, apartment } = seller;
  await createTestNews(association, { audience: { type: 'apartments', ids: [apartment.id] } });
  const entranceNews = await createTestNews(association, {
    audience: await getTestEntranceAudience(association, streetAddress),
  });

  await setServerTime('2027-02-02T08:00:00Z');
  const buyer = await sellTestApartment(seller, '2027-02-02');

  expect(await listNewsIds(buyer)).toEqual([entranceNews.id]);
});

test('an edit that omits the audience and the period keeps them', async () => {
  const association = await createTestAssociation();
  const news = await createTestNews(association, {
    audience: { type: 'owners', ids: [] },
    period: TEST_PERIOD,
  });

  expect(await updateTestNews(association, news, { title: 'New date' })).toMatchObject({
    audienceType: 'owners',
    endsAt: '2027-02-02T11:00:00.000Z',
  });
});

test('the audience of published news cannot change', async () => {
  const association = await createTestAssociation();
  const news = await createTestNews(association, { audience: { type: 'owners', ids: [] } });

  await expect(
    updateTestNews(association, news, { audience: { type: 'all', ids: [] } }),
  ).rejects.toMatchObject({ code: 'NEWS_ALREADY_PUBLISHED' });
});

test("another association's apartment is refused as an audience", async () => {
  const { apartment } = await createTestResident();

  await expect(
    createTestNews(await createTestAssociation(), {
      audience: { type: 'apartments', ids: [apartment.id] },
    }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a reply does not notify a former board member who is outside the audience', async () => {
  const insider = await createTestResident();
  const { association } = insider;
  const boardMember = await createTestResidentOfficer(association, 'board_member');
  const news = await createTestNews(association, {
    audience: { type: 'apartments', ids: [insider.apartment.id] },
  });
  await createTestComment(boardMember, news);
  await association.admin.apiClient.callEndpoint(changeRoleEndpoint, {
    membershipId: boardMember.membershipId,
    role: 'resident',
  });

  await createTestComment(insider, news);

  expect(await listTestNotifications(boardMember)).not.toContainEqual(
    expect.objectContaining({ category: 'replies' }),
  );
});

import { randomUUID } from 'node:crypto';
import { listEntrancesEndpoint } from '@brf/contract/core/entrances';
import {
  createCommentEndpoint,
  createNewsEndpoint,
  createPostEndpoint,
  updateNewsEndpoint,
  type Post,
} from '@brf/contract/modules/forum';
import { getNewsDetailsEndpoint } from '@brf/contract/modules/forum/news-delivery';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import type { TestAssociation, TestUser } from './members.ts';

export function createTestPost(
  author: TestUser,
  fields: Partial<EndpointInput<typeof createPostEndpoint>> = {},
) {
  return author.apiClient.callEndpoint(createPostEndpoint, {
    id: randomUUID(),
    category: 'general',
    body: 'Hello, neighbours',
    photoIds: [],
    ...fields,
  });
}

export function createTestNews(
  association: TestAssociation,
  fields: Partial<EndpointInput<typeof createNewsEndpoint>> = {},
) {
  return association.admin.apiClient.callEndpoint(createNewsEndpoint, {
    id: randomUUID(),
    title: 'Annual meeting',
    body: 'The meeting is on 12 May.',
    isPinned: false,
    photoIds: [],
    attachmentIds: [],
    ...fields,
  });
}

export function createTestComment(author: TestUser, post: { id: string }, body = 'A comment') {
  return author.apiClient.callEndpoint(createCommentEndpoint, {
    id: randomUUID(),
    postId: post.id,
    body,
  });
}

export function updateTestNews(
  { admin }: TestAssociation,
  news: Post,
  fields: Partial<EndpointInput<typeof updateNewsEndpoint>>,
) {
  return admin.apiClient.callEndpoint(updateNewsEndpoint, {
    ...news,
    postId: news.id,
    title: news.title ?? '',
    photoIds: [],
    attachmentIds: [],
    ...fields,
  });
}

export async function getTestEntranceAudience({ admin }: TestAssociation, streetAddress: string) {
  const entrances = await admin.apiClient.callEndpoint(listEntrancesEndpoint, {});
  const ids = entrances
    .filter((entrance) => entrance.streetAddress === streetAddress)
    .map(({ id }) => id);
  return { type: 'entrances' as const, ids };
}

export async function getTestDeliveryReport({ admin }: TestAssociation, news: Post) {
  const { report } = await admin.apiClient.callEndpoint(getNewsDetailsEndpoint, {
    postId: news.id,
  });
  return report;
}

/** The day after the one on which server tests start. */
export const TEST_PERIOD = {
  start: { date: '2027-02-02', time: '09:00' },
  end: { date: '2027-02-02', time: '12:00' },
};

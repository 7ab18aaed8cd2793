import { randomUUID } from 'node:crypto';
import * as forum from '@brf/contract/modules/forum';
import {
  downloadPosterEndpoint,
  getNewsDetailsEndpoint,
  previewAudienceEndpoint,
} from '@brf/contract/modules/forum/news-delivery';
import { uploadTestPhoto } from '../../factories/files.ts';
import { createTestComment, createTestNews, createTestPost } from '../../factories/forum.ts';
import { createTestApartment, type TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createPostInput(owner: TestResident) {
  const photo = await uploadTestPhoto(owner);
  const { id } = await createTestPost(owner, { body: 'Text', photoIds: [photo.id] });
  return {
    id,
    postId: id,
    fileId: photo.id,
    variant: 'full',
    category: 'general',
    body: 'Text',
    photoIds: [photo.id],
    isHearted: true,
    isBookmarked: true,
  };
}

async function createNewsInput({ association }: TestResident) {
  const news = await createTestNews(association);
  return { ...news, postId: news.id, photoIds: [], attachmentIds: [] };
}

async function createCommentInput(owner: TestResident) {
  const comment = await createTestComment(owner, await createTestPost(owner));
  return { commentId: comment.id, body: 'Text' };
}

const resident = { access: 'resident', module: 'forum' } as const;
const admin = { module: 'forum' } as const;

export const cases = [
  defineCase(forum.listPostsEndpoint, resident),
  defineCase(forum.getPostEndpoint, { access: 'resident', createInput: createPostInput }),
  defineCase(forum.downloadPostFileEndpoint, { access: 'resident', createInput: createPostInput }),
  defineCase(forum.createPostEndpoint, {
    ...resident,
    isPrivate: true,
    createInput: createPostInput,
  }),
  defineCase(forum.updatePostEndpoint, {
    ...resident,
    isPrivate: true,
    createInput: createPostInput,
  }),
  defineCase(forum.deletePostEndpoint, {
    ...resident,
    isPrivate: true,
    createInput: createPostInput,
  }),
  defineCase(forum.removePostEndpoint, {
    ...admin,
    access: 'moderate_content',
    createInput: createPostInput,
  }),
  defineCase(forum.setHeartEndpoint, { ...resident, createInput: createPostInput }),
  defineCase(forum.setBookmarkEndpoint, { ...resident, createInput: createPostInput }),
  defineCase(forum.listNewsEndpoint, { access: 'resident' }),
  defineCase(forum.createNewsEndpoint, {
    access: 'manage_content',
    createInput: async (owner) => ({
      ...(await createNewsInput(owner)),
      id: randomUUID(),
      photoIds: [(await uploadTestPhoto(owner)).id],
    }),
  }),
  defineCase(forum.updateNewsEndpoint, { access: 'manage_content', createInput: createNewsInput }),
  defineCase(forum.deleteNewsEndpoint, { access: 'manage_content', createInput: createNewsInput }),

  defineCase(getNewsDetailsEndpoint, { access: 'manage_content', createInput: createNewsInput }),
  defineCase(downloadPosterEndpoint, { access: 'manage_content', createInput: createNewsInput }),
  defineCase(previewAudienceEndpoint, {
    access: 'manage_content',
    createInput: async ({ association }) => ({
      type: 'apartments' as const,
      ids: (await createTestApartment(association)).id,
    }),
  }),

  defineCase(forum.listCommentsEndpoint, { ...resident, createInput: createPostInput }),
  defineCase(forum.createCommentEndpoint, { ...resident, createInput: createPostInput }),
  defineCase(forum.updateCommentEndpoint, {
    ...resident,
    isPrivate: true,
    createInput: createCommentInput,
  }),
  defineCase(forum.deleteCommentEndpoint, {
    ...resident,
    isPrivate: true,
    createInput: createCommentInput,
  }),
  defineCase(forum.removeCommentEndpoint, {
    ...admin,
    access: 'moderate_content',
    createInput: createCommentInput,
  }),
];

import { uploadDocumentFileEndpoint, uploadPhotoEndpoint } from '@brf/contract/core/files';
import type { TestUser } from './members.ts';

/** A PNG image of 4 by 3 pixels. */
export const TEST_IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWP4z8AARwgWOgcA9TEL9UV+YsgAAAAASUVORK5CYII=',
  'base64',
);
export const TEST_PDF = Buffer.from('%PDF-1.7\n%%EOF\n');

export function uploadTestPhoto(member: TestUser, content: Uint8Array | string = TEST_IMAGE) {
  return member.apiClient.uploadFile(uploadPhotoEndpoint, {}, content);
}

export function uploadTestDocument(
  member: TestUser,
  name = 'Minutes.pdf',
  content: Uint8Array | string = TEST_PDF,
) {
  return member.apiClient.uploadFile(uploadDocumentFileEndpoint, { name }, content);
}

import {
  deleteAccountEndpoint,
  exportPersonalDataEndpoint,
} from '@brf/contract/workflows/personal-data';
import { strFromU8, unzipSync } from 'fflate';
import type { TestUser } from './members.ts';

/** Returns the archive's files by path, and `data.json` both as text and parsed. */
export async function exportTestData({ apiClient }: TestUser) {
  const { content } = await apiClient.downloadFile(exportPersonalDataEndpoint, {});
  const files = unzipSync(content);
  const text = strFromU8(files['data.json']);
  return { files, text, tables: JSON.parse(text) };
}

export function deleteTestAccount({ apiClient }: TestUser) {
  return apiClient.callEndpoint(deleteAccountEndpoint, {});
}

import { downloadPostFileEndpoint } from '@brf/contract/forum';
import type { DraftFile } from '../files/use-file-uploader.ts';
import { useFileUrl } from '../files/use-file-url.ts';

/** Returns a function that converts a post's stored files to form values. */
export function usePostDraftFiles(
  postId: string,
): (files: { id: string; name?: string }[]) => DraftFile[] {
  const getFileUrl = useFileUrl(downloadPostFileEndpoint);
  return (files) =>
    files.map(({ id, name = '' }) => ({
      id,
      name,
      uri: getFileUrl({ postId, fileId: id, variant: 'thumbnail' }),
    }));
}

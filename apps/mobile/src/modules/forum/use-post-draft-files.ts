import { downloadPostFileEndpoint } from '@brf/contract/modules/forum';
import type { DraftFile } from '../../core/files/use-file-uploader.ts';
import { useFileUrl } from '../../core/files/use-file-url.ts';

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

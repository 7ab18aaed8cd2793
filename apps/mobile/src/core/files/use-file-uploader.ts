import { uploadDocumentFileEndpoint, uploadPhotoEndpoint } from '@brf/contract/core/files';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { useEndpointUpload } from '../../api/mutations.ts';
import type { LocalFile } from '../../device/files.ts';

/** Files in a form: already on the server, with an id, or picked on the phone. */
export const draftFilesSchema = z.array(
  z.union([
    z.object({ id: z.string(), uri: z.string(), name: z.string() }),
    z.object({ uri: z.string(), name: z.string(), contentType: z.string(), sizeBytes: z.number() }),
  ]),
);
export type DraftFile = z.infer<typeof draftFilesSchema>[number];

type UploadFile = (
  file: LocalFile,
  onProgress: (fraction: number) => void,
) => Promise<{ id: string }>;

interface FileUploader {
  /** Uploads the new files and returns every file's id, in order. */
  uploadPhotos: (files: DraftFile[]) => Promise<string[]>;
  uploadDocuments: (files: DraftFile[]) => Promise<string[]>;
  /** Between 0 and 1 during an upload, and otherwise null. */
  uploadProgress: number | null;
}

/** A retry uploads only the files that have not succeeded yet. */
export function useFileUploader(): FileUploader {
  const uploadPhoto = useEndpointUpload(uploadPhotoEndpoint);
  const uploadDocument = useEndpointUpload(uploadDocumentFileEndpoint);
  const fileIdsByUri = useRef(new Map<string, string>());
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  async function getFileId(
    file: DraftFile,
    uploadFile: UploadFile,
    onProgress: (fraction: number) => void,
  ): Promise<string> {
    if ('id' in file) {
      return file.id;
    }
    onProgress(0);
    const fileId = fileIdsByUri.current.get(file.uri) ?? (await uploadFile(file, onProgress)).id;
    fileIdsByUri.current.set(file.uri, fileId);
    return fileId;
  }

  async function uploadFiles(files: DraftFile[], uploadFile: UploadFile): Promise<string[]> {
    const fileIds: string[] = [];
    try {
      for (const [index, file] of files.entries()) {
        fileIds.push(
          await getFileId(file, uploadFile, (fraction) =>
            setUploadProgress((index + fraction) / files.length),
          ),
        );
      }
    } finally {
      setUploadProgress(null);
    }
    return fileIds;
  }

  return {
    uploadPhotos: (files) =>
      uploadFiles(files, (file, onProgress) => uploadPhoto({}, file, onProgress)),
    uploadDocuments: (files) =>
      uploadFiles(files, (file, onProgress) =>
        uploadDocument({ name: file.name }, file, onProgress),
      ),
    uploadProgress,
  };
}

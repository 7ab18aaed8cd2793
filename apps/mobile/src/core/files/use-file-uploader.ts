import {
  uploadBoardFileEndpoint,
  uploadDocumentFileEndpoint,
  uploadPhotoEndpoint,
} from '@brf/contract/core/files';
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
  uploadPhotos: (files: DraftFile[], recordId: string) => Promise<string[]>;
  uploadDocuments: (files: DraftFile[], recordId: string) => Promise<string[]>;
  uploadBoardFiles: (files: DraftFile[], recordId: string) => Promise<string[]>;
  /** Between 0 and 1 during an upload, and otherwise null. */
  uploadProgress: number | null;
}

/** A retry uploads only the files that have not succeeded yet. An upload belongs to one `recordId`. */
export function useFileUploader(): FileUploader {
  const uploadPhoto = useEndpointUpload(uploadPhotoEndpoint);
  const uploadDocument = useEndpointUpload(uploadDocumentFileEndpoint);
  const uploadBoardFile = useEndpointUpload(uploadBoardFileEndpoint);
  const fileIdsByKey = useRef(new Map<string, string>());
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  async function getFileId(
    file: DraftFile,
    recordId: string,
    uploadFile: UploadFile,
    onProgress: (fraction: number) => void,
  ): Promise<string> {
    if ('id' in file) {
      return file.id;
    }
    onProgress(0);
    const key = `${recordId}:${file.uri}`;
    const fileId = fileIdsByKey.current.get(key) ?? (await uploadFile(file, onProgress)).id;
    fileIdsByKey.current.set(key, fileId);
    return fileId;
  }

  async function uploadFiles(
    files: DraftFile[],
    recordId: string,
    uploadFile: UploadFile,
  ): Promise<string[]> {
    const fileIds: string[] = [];
    try {
      for (const [index, file] of files.entries()) {
        fileIds.push(
          await getFileId(file, recordId, uploadFile, (fraction) =>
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
    uploadPhotos: (files, recordId) =>
      uploadFiles(files, recordId, (file, onProgress) => uploadPhoto({}, file, onProgress)),
    uploadDocuments: (files, recordId) =>
      uploadFiles(files, recordId, (file, onProgress) =>
        uploadDocument({ name: file.name }, file, onProgress),
      ),
    uploadBoardFiles: (files, recordId) =>
      uploadFiles(files, recordId, (file, onProgress) =>
        uploadBoardFile({ name: file.name }, file, onProgress),
      ),
    uploadProgress,
  };
}

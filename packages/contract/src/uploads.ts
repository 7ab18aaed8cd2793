import { ApiError } from './errors.ts';

/** The server detects the real type from the bytes. */
export const UPLOAD_CONTENT_TYPE = 'application/octet-stream';

export function assertFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new ApiError('FILE_TOO_LARGE', { maxMegabytes: maxBytes / (1024 * 1024) });
  }
}

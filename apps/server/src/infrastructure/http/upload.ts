import type { Readable } from 'node:stream';
import { ApiError } from '@brf/contract/errors';
import { assertFileSize, UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import type { FastifyRequest } from 'fastify';
import { spoolToFile } from './spool-to-file.ts';

/** Bounds the temporary files of one account. */
const MAX_OPEN_UPLOAD_COUNT = 30;

export type UploadStream = AsyncIterable<Buffer>;

/** Fails with FILE_TOO_LARGE once `message` exceeds `maxBytes`. */
export async function* readChunks(message: Readable, maxBytes: number): UploadStream {
  // Destroying the request would close the socket before the error response is sent.
  const chunks: AsyncIterable<Buffer> = message.iterator({ destroyOnReturn: false });
  let sizeBytes = 0;
  try {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      assertFileSize(sizeBytes, maxBytes);
      yield chunk;
    }
  } catch (cause) {
    throw message.readableAborted
      ? new ApiError('UPLOAD_INTERRUPTED', { sizeBytes }, { cause })
      : cause;
  } finally {
    message.resume();
  }
}

/** Returns the request body as a stream that fails once it exceeds `maxBytes`. */
function readUpload(request: FastifyRequest, maxBytes: number): UploadStream {
  if (request.headers['content-type'] !== UPLOAD_CONTENT_TYPE) {
    throw new ApiError('INVALID_INPUT', { expectedContentType: UPLOAD_CONTENT_TYPE });
  }
  assertFileSize(Number(request.headers['content-length'] ?? 0), maxBytes);
  return readChunks(request.raw, maxBytes);
}

export class UploadReceiver {
  readonly #openUploads = new Set<{ accountKey: string }>();

  /** Receives the whole body into a temporary file, which exists until `handleUpload` ends. */
  async receiveUpload<Result>(
    request: FastifyRequest,
    { accountKey, maxBytes }: { accountKey: string; maxBytes: number },
    handleUpload: (upload: UploadStream) => Promise<Result>,
  ): Promise<Result> {
    const ownUploads = [...this.#openUploads].filter((upload) => upload.accountKey === accountKey);
    if (ownUploads.length >= MAX_OPEN_UPLOAD_COUNT) {
      throw new ApiError('TOO_MANY_REQUESTS', { retryAfterSeconds: 60 });
    }

    const openUpload = { accountKey };
    this.#openUploads.add(openUpload);
    try {
      await using upload = await spoolToFile(readUpload(request, maxBytes));
      return await handleUpload(upload);
    } finally {
      this.#openUploads.delete(openUpload);
    }
  }
}

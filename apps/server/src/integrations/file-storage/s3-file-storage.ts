import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NotFound,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { FileStorage } from './file-storage.ts';

export interface S3Options {
  /** Undefined for Amazon S3. */
  endpoint: string | undefined;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs?: number;
}

export interface S3FileStorage extends FileStorage {
  /** Returns null if the object does not exist. */
  findFileSize: (key: string) => Promise<number | null>;
}

export function createS3FileStorage({
  endpoint,
  region,
  bucket,
  timeoutMs = 10_000,
  ...credentials
}: S3Options): S3FileStorage {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Other vendors than Amazon reject or store the SDK's default checksum encoding.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: timeoutMs,
      socketTimeout: timeoutMs,
      // A download holds its socket until the phone has read it, so slow phones must not use up a pool.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async writeFile(key, content) {
      let sizeBytes = 0;
      async function* countBytes(): AsyncGenerator<Uint8Array> {
        for await (const chunk of Buffer.isBuffer(content) ? [content] : content) {
          sizeBytes += chunk.length;
          yield chunk;
        }
      }
      await new Upload({
        client,
        params: { Bucket: bucket, Key: key, Body: Readable.from(countBytes()) },
      }).done();
      return { sizeBytes };
    },

    async openFile(key) {
      const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
      if (!(Body instanceof Readable)) {
        throw new TypeError(`The response for object ${key} has no body`);
      }
      return Body;
    },

    async deleteFile(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },

    async findFileSize(key) {
      try {
        const { ContentLength = null } = await client.send(
          new HeadObjectCommand({ Bucket: bucket, Key: key }),
        );
        return ContentLength;
      } catch (error) {
        if (error instanceof NotFound) {
          return null;
        }
        throw error;
      }
    },
  };
}

import { BOARD_DOCUMENT_CONTENT_TYPES, DOCUMENT_CONTENT_TYPES } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import { fileTypeFromBuffer } from 'file-type';
import type { FileKind } from '../../infrastructure/database/schema.generated.ts';
import type { requiresPassword } from '../../infrastructure/pdf/requires-password.ts';
import { defineWorkerTask } from '../../infrastructure/workers/worker-pool.ts';

const PDF_CONTENT_TYPE = 'application/pdf';
/** Viewers accept a PDF whose header is anywhere within this many bytes. */
const PDF_HEADER_SEARCH_BYTES = 1024;

const requiresPasswordInWorker = defineWorkerTask<typeof requiresPassword>(
  new URL('../../infrastructure/pdf/requires-password.ts', import.meta.url),
  'requiresPassword',
);

async function detectContentType(content: Buffer): Promise<string> {
  const fileType = await fileTypeFromBuffer(content);
  const hasPdfHeader = content.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');
  return fileType?.mime ?? (hasPdfHeader ? PDF_CONTENT_TYPE : 'unknown');
}

export type DocumentKind = Exclude<FileKind, 'photo'>;

const rulesByKind = {
  document: { contentTypes: DOCUMENT_CONTENT_TYPES, errorCode: 'DOCUMENT_TYPE_UNSUPPORTED' },
  board_document: {
    contentTypes: BOARD_DOCUMENT_CONTENT_TYPES,
    errorCode: 'BOARD_DOCUMENT_TYPE_UNSUPPORTED',
  },
} as const;

/** Throws unless `content` is a readable file of a type that `kind` allows. */
export async function inspectDocument(
  content: Buffer,
  kind: DocumentKind,
): Promise<{ contentType: string }> {
  const contentType = await detectContentType(content);
  const { contentTypes, errorCode } = rulesByKind[kind];
  if (!contentTypes.includes(contentType)) {
    throw new ApiError(errorCode, { contentType });
  }
  // The trailer's /Encrypt key is never compressed, so a PDF without it needs no parsing.
  const isEncryptedPdf = contentType === PDF_CONTENT_TYPE && content.includes('/Encrypt');
  if (isEncryptedPdf && (await requiresPasswordInWorker(content))) {
    throw new ApiError('PDF_PASSWORD_REQUIRED');
  }
  return { contentType };
}

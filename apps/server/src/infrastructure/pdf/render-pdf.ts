import { ApiError } from '@brf/contract/errors';
import type { FileResponse } from '../http/router.ts';
import { defineWorkerTask } from '../workers/worker-pool.ts';
import type { compilePdf } from './compile-pdf.ts';
import type { PrintedDocument } from './printed-document.ts';

/** Bounds the time that the main thread spends cloning the documents. */
const MAX_DOCUMENT_COUNT = 5000;

const compilePdfInWorker = defineWorkerTask<typeof compilePdf>(
  new URL('compile-pdf.ts', import.meta.url),
  'compilePdf',
  { timeoutMs: 60_000 },
);

/** Renders an A4 file in which each document starts a page. */
export async function renderPdf(
  title: string,
  documents: PrintedDocument[],
): Promise<FileResponse & { content: Buffer }> {
  if (documents.length > MAX_DOCUMENT_COUNT) {
    throw new ApiError('FILE_TOO_COMPLEX', { maxDocumentCount: MAX_DOCUMENT_COUNT });
  }
  const content = Buffer.from(await compilePdfInWorker(title, documents));
  return { name: `${title}.pdf`, contentType: 'application/pdf', content };
}

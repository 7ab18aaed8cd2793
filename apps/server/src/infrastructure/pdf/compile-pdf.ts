import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ApiError } from '@brf/contract/errors';
import { PDFDocument } from '@cantoo/pdf-lib';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import QRCode from 'qrcode';
import { formatPrintableText, isRightToLeft } from './printable-text.ts';
import type { Block, PrintedDocument } from './printed-document.ts';

// Typst is native code, so the worker's limits do not stop it. It needs up to 1.5 kB of memory per
// character of JSON, and these lengths bound each call.
const BATCH_JSON_LENGTH = 50_000;
const MAX_DOCUMENT_JSON_LENGTH = 200_000;

const FONT_URLS = [
  import.meta.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  import.meta.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  import.meta
    .resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  import.meta.resolve('@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf'),
  import.meta
    .resolve('@expo-google-fonts/noto-sans-ethiopic/400Regular/NotoSansEthiopic_400Regular.ttf'),
  import.meta.resolve('@expo-google-fonts/noto-sans-ethiopic/700Bold/NotoSansEthiopic_700Bold.ttf'),
  import.meta.resolve('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf'),
  import.meta.resolve('@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf'),
];

const compiler = NodeCompiler.create({
  workspace: import.meta.dirname,
  fontArgs: [{ fontBlobs: FONT_URLS.map((url) => readFileSync(new URL(url))) }],
});

/** Adds the values that layout.typ cannot compute. */
async function prepareBlock(block: Block): Promise<object[]> {
  if (block.type === 'paragraph') {
    return block.text
      .split(/\n\s*\n/)
      .map((text) => ({ ...block, text, isRightToLeft: isRightToLeft(text) }));
  }
  if (block.type === 'qrCode') {
    return [{ ...block, svg: await QRCode.toString(block.content, { type: 'svg', margin: 2 }) }];
  }
  return [block];
}

async function serialiseDocument(document: PrintedDocument): Promise<string> {
  const blocks = await Promise.all(document.blocks.map(prepareBlock));
  const json = JSON.stringify({ ...document, blocks: blocks.flat() }, (key, value: unknown) =>
    typeof value === 'string' && key !== 'svg' ? formatPrintableText(value) : value,
  );
  if (json.length > MAX_DOCUMENT_JSON_LENGTH) {
    throw new ApiError('FILE_TOO_COMPLEX', { maxDocumentLength: MAX_DOCUMENT_JSON_LENGTH });
  }
  return json;
}

async function* serialiseInBatches(documents: PrintedDocument[]): AsyncGenerator<string[]> {
  let batch: string[] = [];
  for (const document of documents) {
    const json = await serialiseDocument(document);
    if (batch.length > 0 && batch.join().length + json.length > BATCH_JSON_LENGTH) {
      yield batch;
      batch = [];
    }
    batch.push(json);
  }
  yield batch;
}

function compileBatch(batch: string[]): Buffer {
  const content = compiler.pdf(
    {
      mainFilePath: path.join(import.meta.dirname, 'layout.typ'),
      inputs: { documents: `[${batch.join()}]` },
    },
    { pdfTags: false },
  );
  compiler.evictCache(0);
  return content;
}

/** A worker task. */
export async function compilePdf(title: string, documents: PrintedDocument[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  for await (const batch of serialiseInBatches(documents)) {
    const batchPdf = await PDFDocument.load(compileBatch(batch));
    for (const page of await pdf.copyPages(batchPdf, batchPdf.getPageIndices())) {
      pdf.addPage(page);
    }
  }
  return pdf.save({ useObjectStreams: false });
}

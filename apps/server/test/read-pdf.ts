import { extractText, extractTextItems } from 'unpdf';

const MM_PER_POINT = 25.4 / 72;
const A4_HEIGHT_MM = 297;

export async function readPdfPages(content: Buffer) {
  const { text } = await extractText(new Uint8Array(content));
  return text;
}

/** Returns the texts of the first page, each with the position where its baseline starts. */
export async function readPdfTextItems(content: Buffer) {
  const { items } = await extractTextItems(new Uint8Array(content));
  return items[0].map(({ str, x, y }) => ({
    text: str,
    leftMm: Math.round(x * MM_PER_POINT),
    topMm: Math.round(A4_HEIGHT_MM - y * MM_PER_POINT),
  }));
}

import { extractText } from 'unpdf';

export async function readPdfPages(content: Buffer) {
  const { text } = await extractText(new Uint8Array(content));
  return text;
}

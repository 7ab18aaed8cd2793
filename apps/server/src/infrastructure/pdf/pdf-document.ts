import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import type { FileResponse } from '../http/router.ts';

export type PdfDocument = PDFKit.PDFDocument;

export const PDF_COLOURS = { text: '#1A211E', textMuted: '#59625D', primary: '#17604A' };

// The standard PDF fonts lack letters such as Ł and Ş.
const FONT_PATHS = {
  regular: fileURLToPath(
    import.meta.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  ),
  bold: fileURLToPath(import.meta.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
};

/** The fonts have no emoji, and would print a box for each. */
export function removeEmoji(text: string): string {
  return text.replace(/\p{RGI_Emoji}/gv, '');
}

/** Renders an A4 document in which each item starts a page. The fonts are `regular` and `bold`. */
export async function renderPdf<Item>(
  title: string,
  items: Item[],
  drawPage: (document: PdfDocument, item: Item) => void,
): Promise<FileResponse> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 64,
    autoFirstPage: false,
    info: { Title: title },
  });
  document.registerFont('regular', FONT_PATHS.regular).registerFont('bold', FONT_PATHS.bold);
  const content = buffer(document);
  for (const item of items) {
    drawPage(document.addPage().font('regular').fontSize(12).fillColor(PDF_COLOURS.text), item);
    await yieldToEventLoop();
  }
  document.end();
  return { name: `${title}.pdf`, contentType: 'application/pdf', content: await content };
}

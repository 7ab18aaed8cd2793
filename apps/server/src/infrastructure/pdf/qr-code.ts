import QRCode from 'qrcode';
import type { PdfDocument } from './pdf-document.ts';

/** Draws `text` as a vector QR code. Coordinates and `size` are in points. */
export function drawQrCode(
  document: PdfDocument,
  text: string,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const { modules } = QRCode.create(text);
  document
    .save()
    .translate(x, y)
    .scale(size / modules.size);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column) === 1) {
        document.rect(column, row, 1, 1);
      }
    }
  }
  document.fill('black').restore();
}

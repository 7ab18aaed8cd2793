import { getRemainingOre } from '@brf/contract/core/billing';
import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import type { Dependencies } from '../../../dependencies.ts';
import { formatDate, getLocalDate } from '../../../infrastructure/calendar.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import {
  PDF_COLOURS,
  removeEmoji,
  renderPdf,
  type PdfDocument,
} from '../../../infrastructure/pdf/pdf-document.ts';
import { billingTranslations } from '../translations.ts';
import { formatInvoiceTitle } from './invoice-title.ts';
import { getInvoice, type InvoiceResult } from './read-invoices.ts';

const VALUE_WIDTH = 190;
const ROW_GAP = 6;

type Row = [label: string, value: string | null];

/** Draws a rule, then each row that has a value. */
function drawRows(document: PdfDocument, rows: Row[], font: 'regular' | 'bold' = 'regular'): void {
  const { left } = document.page.margins;
  const right = document.page.width - document.page.margins.right;
  const filledRows = rows.flatMap(([label, value]) => (value ? [{ label, value }] : []));
  if (filledRows.length === 0) {
    return;
  }
  document.moveDown(0.5).moveTo(left, document.y).lineTo(right, document.y);
  document.lineWidth(0.5).stroke(PDF_COLOURS.textMuted).moveDown().font(font);
  for (const { label, value } of filledRows) {
    if (document.y + 2 * document.currentLineHeight() > document.page.maxY()) {
      document.addPage();
    }
    const top = document.y;
    document.text(value, right - VALUE_WIDTH, top, { width: VALUE_WIDTH, align: 'right' });
    const valueBottom = document.y;
    document.text(removeEmoji(label), left, top, { width: right - left - VALUE_WIDTH });
    document.y = Math.max(document.y, valueBottom) + ROW_GAP;
  }
}

function listPaymentRows({ payments, refunds }: InvoiceResult, language: Language): Row[] {
  const texts = billingTranslations[language].pdf;
  return [
    ...payments.map(({ method, paidOn, amountOre }): Row => [
      `${texts.methods[method]} ${formatDate(paidOn, language)}`,
      formatAmount(amountOre),
    ]),
    ...refunds.map(({ status, isChargeback, amountOre }): Row => [
      isChargeback
        ? texts.chargedBack
        : texts[status === 'succeeded' ? 'refunded' : 'refundPending'],
      formatAmount(-amountOre),
    ]),
  ];
}

export function drawInvoice(
  document: PdfDocument,
  invoice: InvoiceResult,
  { language, timeZone }: Pick<MemberActor, 'language' | 'timeZone'>,
): void {
  const texts = billingTranslations[language].pdf;
  const title = formatInvoiceTitle(invoice, language);
  document
    .font('bold')
    .fontSize(26)
    .fillColor(PDF_COLOURS.primary)
    .text(texts.headings[invoice.status]);
  document
    .fontSize(14)
    .fillColor(PDF_COLOURS.text)
    .moveDown(0.5)
    .text(removeEmoji(invoice.payeeName));
  document.font('regular').fontSize(12).text(removeEmoji(title)).moveDown();

  drawRows(document, [
    [texts.apartment, [invoice.apartmentNumber, invoice.streetAddress].filter(Boolean).join(', ')],
    [texts.invoiceNumber, String(invoice.invoiceNumber)],
    [texts.invoiceDate, formatDate(getLocalDate(invoice.createdAt, timeZone), language)],
    [texts.organisationNumber, invoice.organisationNumber],
  ]);
  drawRows(
    document,
    invoice.lines.map(({ description, amountOre }) => [
      description === invoice.description ? title : description,
      formatAmount(amountOre),
    ]),
  );
  drawRows(document, [[texts.total, formatAmount(invoice.amountOre)]], 'bold');
  drawRows(document, listPaymentRows(invoice, language));
  if (invoice.status === 'open') {
    const paymentInstructions: Row[] = [
      [texts.amountDue, formatAmount(getRemainingOre(invoice))],
      [texts.dueDate, formatDate(invoice.dueDate, language)],
      [texts.bankgiro, invoice.ocr === null ? null : invoice.bankgiro],
      [texts.ocr, invoice.ocr],
    ];
    drawRows(document, paymentInstructions, 'bold');
  }
}

export async function downloadInvoice(
  dependencies: Dependencies,
  actor: MemberActor,
  invoiceId: string,
): Promise<FileResponse> {
  const invoice = await getInvoice(dependencies, actor, invoiceId);
  const heading = billingTranslations[actor.language].pdf.headings[invoice.status];
  return renderPdf(`${heading} ${invoice.invoiceNumber}`, [invoice], (document) =>
    drawInvoice(document, invoice, actor),
  );
}

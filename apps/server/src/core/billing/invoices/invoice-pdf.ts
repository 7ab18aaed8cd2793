import { getRemainingOre } from '@brf/contract/core/billing';
import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import type { Dependencies } from '../../../dependencies.ts';
import { formatDate, getLocalDate } from '../../../infrastructure/calendar.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import type { Block, Field, Letter } from '../../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../../infrastructure/pdf/render-pdf.ts';
import { ledgerTranslations } from '../ledger/translations.ts';
import { billingTranslations } from '../translations.ts';
import { formatInvoiceTitle } from './invoice-title.ts';
import { getInvoice, type InvoiceResult } from './read-invoices.ts';

function listPaymentFields(
  { credits, payments, refunds }: InvoiceResult,
  language: Language,
): Field[] {
  const texts = billingTranslations[language].pdf;
  return [
    ...credits.map(({ isWriteOff, reason, amountOre }) => ({
      label: `${ledgerTranslations[language].entryTypes[isWriteOff ? 'write_off' : 'credit']}: ${reason}`,
      value: formatAmount(amountOre),
    })),
    ...payments.map(({ method, paidOn, amountOre }) => ({
      label: `${texts.methods[method]} ${formatDate(paidOn, language)}`,
      value: formatAmount(amountOre),
    })),
    ...refunds.map(({ status, isChargeback, amountOre }) => ({
      label: isChargeback
        ? texts.chargedBack
        : texts[status === 'succeeded' ? 'refunded' : 'refundPending'],
      value: formatAmount(-amountOre),
    })),
  ];
}

function createPaymentAction(invoice: InvoiceResult, language: Language): Letter['action'] {
  const texts = billingTranslations[language].pdf;
  const bankFields =
    invoice.ocr === null
      ? []
      : [
          { label: texts.bankgiro, value: invoice.bankgiro },
          { label: texts.ocr, value: invoice.ocr },
        ];
  return {
    text: texts.formatPayBy(formatDate(invoice.dueDate, language)),
    fields: [
      { label: texts.amountDue, value: formatAmount(getRemainingOre(invoice)) },
      ...bankFields.filter(({ value }) => value !== ''),
    ],
  };
}

export function createInvoiceLetter(
  invoice: InvoiceResult,
  { language, timeZone }: Pick<MemberActor, 'language' | 'timeZone'>,
): Letter {
  const { apartmentNumber, streetAddress, organisationNumber } = invoice;
  const texts = billingTranslations[language].pdf;
  const title = formatInvoiceTitle(invoice, language);
  const invoiceDate = formatDate(getLocalDate(invoice.createdAt, timeZone), language);
  const lineFields = invoice.lines.map(({ description, amountOre }) => ({
    label: description === invoice.description ? title : description,
    value: formatAmount(amountOre),
  }));
  const blocks = [
    { type: 'fields', fields: lineFields },
    {
      type: 'fields',
      fields: [{ label: texts.total, value: formatAmount(invoice.amountOre) }],
      isBold: true,
    },
    { type: 'fields', fields: listPaymentFields(invoice, language) },
  ] satisfies Block[];
  return {
    language,
    sender: {
      name: invoice.payeeName,
      lines: organisationNumber ? [`${texts.organisationNumber} ${organisationNumber}`] : [],
    },
    recipient: {
      name: apartmentNumber === null ? '' : `${texts.apartment} ${apartmentNumber}`,
      lines: streetAddress === null ? [] : [streetAddress],
    },
    heading: texts.headings[invoice.status],
    subtitle: `${title}\n${texts.invoiceNumber} ${invoice.invoiceNumber} · ${texts.invoiceDate} ${invoiceDate}`,
    action: invoice.status === 'open' ? createPaymentAction(invoice, language) : undefined,
    blocks: blocks.filter(({ fields }) => fields.length > 0),
    contact: texts.formatContact(invoice.payeeName),
  };
}

export async function downloadInvoice(
  dependencies: Dependencies,
  actor: MemberActor,
  invoiceId: string,
): Promise<FileResponse> {
  const invoice = await getInvoice(dependencies, actor, invoiceId);
  const heading = billingTranslations[actor.language].pdf.headings[invoice.status];
  return renderPdf(`${heading} ${invoice.invoiceNumber}`, [createInvoiceLetter(invoice, actor)]);
}

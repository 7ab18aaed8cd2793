import { getRemainingOre, summariseVat } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import { formatDate, getLocalDate } from '../../../infrastructure/calendar.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import type { Block, Field, Letter } from '../../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../../infrastructure/pdf/render-pdf.ts';
import type { AssociationDay } from '../../associations/local-date.ts';
import { selectBalanceOre } from '../ledger/balance-notifications.ts';
import { getDebtorHouseholdId } from '../ledger/revenue-entries.ts';
import { ledgerTranslations } from '../ledger/translations.ts';
import { billingTranslations } from '../translations.ts';
import { isAwaitingBankImport } from './awaiting-bank-import.ts';
import { formatInvoiceTitle } from './invoice-title.ts';
import { matchVisibleInvoices, selectInvoices, type InvoiceResult } from './read-invoices.ts';

type PrintedInvoice = InvoiceResult & {
  ownerNames: string[];
  balanceOre: number | null;
  /** False while no bank file covers the due date of one of the household's overdue invoices. */
  isBalanceCurrent: boolean;
  supplierOrganisationNumber: string | null;
};

/** The caller adds the access filter. */
export function selectPrintedInvoices(
  database: Database,
  context: AssociationDay,
): SelectQueryBuilder<DB, 'invoices', PrintedInvoice> {
  return selectInvoices({ database, paymentProvider: null }, context).select([
    sql<string[]>`array(
      select name from household_persons join persons on persons.id = person_id
      where household_id = invoices.household_id and relation = 'owner' and not is_protected
        and daterange(starts_on, ends_on) @> invoices.due_date
      order by name
    )`.as('ownerNames'),
    sql<
      number | null
    >`(select ${selectBalanceOre()} from households where id = invoices.household_id)`.as(
      'balanceOre',
    ),
    sql<boolean>`invoices.household_id not in (
      select household_id from invoices
      where payee_id = ${context.associationId} and household_id is not null
        and status = 'open' and due_date < ${context.today} and ${isAwaitingBankImport()}
    )`.as('isBalanceCurrent'),
    sql<
      string | null
    >`(select organisation_number from suppliers where payee_id = invoices.payee_id)`.as(
      'supplierOrganisationNumber',
    ),
  ]);
}

function listVatFields(
  { lines }: InvoiceResult,
  organisationNumber: string | null,
  language: Language,
): Field[] {
  const texts = billingTranslations[language].pdf;
  const fields = summariseVat(lines).map(({ percent, vatOre, netOre }) => ({
    label: texts.formatVat(percent, formatAmount(netOre)),
    value: formatAmount(vatOre),
  }));
  return fields.length > 0 && organisationNumber
    ? [...fields, { label: texts.vatNumber, value: `SE${organisationNumber.replace('-', '')}01` }]
    : fields;
}

/** The UsingQR code that Swedish bank apps scan. */
function listQrBlocks(invoice: InvoiceResult, language: Language): Block[] {
  const { status, ocr, bankgiro, payeeName, organisationNumber, dueDate } = invoice;
  if (status !== 'open' || ocr === null || bankgiro === '') {
    return [];
  }
  const fields = {
    uqr: 1,
    tp: 1,
    nme: payeeName,
    cid: organisationNumber ?? '',
    iref: ocr,
    ddt: dueDate.replaceAll('-', ''),
    due: getRemainingOre(invoice) / 100,
    pt: 'BG',
    acc: bankgiro,
  };
  const content = JSON.stringify(fields).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const texts = billingTranslations[language].pdf;
  return [
    {
      type: 'qrCode',
      content,
      label: texts.amountDue,
      value: formatAmount(getRemainingOre(invoice)),
      hint: texts.scanHint,
    },
  ];
}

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
    text: texts[invoice.isOverdue ? 'formatOverdue' : 'formatPayBy'](
      formatDate(invoice.dueDate, language),
    ),
    fields: [
      { label: texts.amountDue, value: formatAmount(getRemainingOre(invoice)) },
      ...bankFields.filter(({ value }) => value !== ''),
    ],
  };
}

export function createInvoiceLetter(
  invoice: PrintedInvoice,
  { language, timeZone }: Pick<MemberActor, 'language' | 'timeZone'>,
): Letter {
  const { apartmentNumber, streetAddress, buyerName } = invoice;
  const organisationNumber = invoice.supplierOrganisationNumber ?? invoice.organisationNumber;
  const texts = billingTranslations[language].pdf;
  const title = formatInvoiceTitle(invoice, language);
  const invoiceDate = formatDate(getLocalDate(invoice.createdAt, timeZone), language);
  const lineFields = invoice.lines.map(({ description, amountOre }) => ({
    label: description === invoice.description ? title : description,
    value: formatAmount(amountOre),
  }));
  const names =
    buyerName === null ? invoice.ownerNames.join(', ') : `${texts.customer}: ${buyerName}`;
  const hasBalance =
    invoice.status === 'open' && invoice.isBalanceCurrent && getDebtorHouseholdId(invoice) !== null;
  const balanceFields = hasBalance
    ? [{ label: texts.balance, value: formatAmount(invoice.balanceOre ?? 0) }]
    : [];
  const blocks = [
    { type: 'fields', fields: lineFields },
    {
      type: 'fields',
      fields: [{ label: texts.total, value: formatAmount(invoice.amountOre) }],
      isBold: true,
    },
    {
      type: 'fields',
      fields: [
        ...listVatFields(invoice, organisationNumber, language),
        ...listPaymentFields(invoice, language),
        ...balanceFields,
      ],
    },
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
    subtitle: `${[title, names].filter(Boolean).join(' · ')}\n${texts.invoiceNumber} ${invoice.invoiceNumber} · ${texts.invoiceDate} ${invoiceDate}`,
    action: invoice.status === 'open' ? createPaymentAction(invoice, language) : undefined,
    blocks: [
      ...blocks.filter(({ fields }) => fields.length > 0),
      ...listQrBlocks(invoice, language),
    ],
    contact: texts.formatContact(invoice.payeeName),
  };
}

export async function downloadInvoice(
  dependencies: Dependencies,
  actor: MemberActor,
  invoiceId: string,
): Promise<FileResponse> {
  const invoice = await selectPrintedInvoices(dependencies.database, actor)
    .where(matchVisibleInvoices(actor))
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { invoiceId }));
  const heading = billingTranslations[actor.language].pdf.headings[invoice.status];
  return renderPdf(`${heading} ${invoice.invoiceNumber}`, [createInvoiceLetter(invoice, actor)]);
}

import type { InvoiceKind, InvoiceSummary } from '@brf/contract/core/billing';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sharedTranslations } from '@brf/contract/translations';
import type { Language } from '@brf/contract/values/fields';
import { formatMonth } from '../../../infrastructure/calendar.ts';

/** Returns text such as `Monthly fee March 2027`. An invoice stores it in Swedish, the language of the accounts. */
export function formatRecurringTitle(kind: InvoiceKind, month: string, language: Language): string {
  return `${sharedTranslations[language].invoiceKinds[kind]} ${formatMonth(month, language)}`;
}

export function formatInvoiceTitle(
  invoice: Pick<Known<InvoiceSummary>, 'kind' | 'month' | 'isRecurring' | 'description'>,
  language: Language,
): string {
  return invoice.isRecurring
    ? formatRecurringTitle(invoice.kind, invoice.month, language)
    : invoice.description;
}

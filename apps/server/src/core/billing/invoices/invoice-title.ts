import type { InvoiceKind, InvoiceSummary } from '@brf/contract/core/billing';
import type { Language } from '@brf/contract/values/fields';
import { formatMonth } from '../../../infrastructure/calendar.ts';
import { billingTranslations } from '../translations.ts';

/** Returns text such as `Monthly fee March 2027`. An invoice stores it in Swedish, the language of the accounts. */
export function formatRecurringTitle(kind: InvoiceKind, month: string, language: Language): string {
  const texts = billingTranslations[language];
  return `${kind === 'gym' ? texts.gymMembership : texts.monthlyFee} ${formatMonth(month, language)}`;
}

export function formatInvoiceTitle(
  invoice: Pick<InvoiceSummary, 'kind' | 'month' | 'isRecurring' | 'description'>,
  language: Language,
): string {
  return invoice.isRecurring
    ? formatRecurringTitle(invoice.kind, invoice.month, language)
    : invoice.description;
}

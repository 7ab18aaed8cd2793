import type { InvoiceSummary } from '@brf/contract/core/billing';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';

interface InvoiceTexts {
  /** `March`, with the year unless it is the current one. */
  formatMonth: (month: string) => string;
  formatTitle: (invoice: InvoiceSummary) => string;
  /** `due 31 Jan` or `was due 31 Jan`, with no-break spaces. */
  formatDue: (invoice: InvoiceSummary) => string;
}

export function useInvoiceTexts(): InvoiceTexts {
  const { t } = useTranslation();
  const { formatDate, formatDateWith, getToday } = useFormatters();

  function formatMonth(month: string): string {
    const isCurrentYear = month.slice(0, 4) === getToday().slice(0, 4);
    return formatDateWith(`${month}-01`, {
      month: 'long',
      year: isCurrentYear ? undefined : 'numeric',
    });
  }

  function formatTitle({ kind, month, isRecurring, description }: InvoiceSummary): string {
    return isRecurring && kind !== 'unknown'
      ? `${t(`billing.kinds.${kind}`)} ${formatMonth(month)}`
      : description;
  }

  function formatDue({ isOverdue, dueDate }: InvoiceSummary): string {
    const key = isOverdue ? 'billing.overdueSince' : 'billing.due';
    return t(key, { date: formatDate(dueDate) }).replaceAll(' ', '\u00A0');
  }

  return { formatMonth, formatTitle, formatDue };
}

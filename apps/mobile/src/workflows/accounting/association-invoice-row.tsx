import { getRemainingOre } from '@brf/contract/core/billing';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import type { listAssociationInvoicesEndpoint } from '@brf/contract/workflows/accounting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceBadge } from '../../core/billing/invoice-parts.tsx';
import { useInvoiceTexts } from '../../core/billing/use-invoice-texts.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { ListRow } from '../../ui/lists/list-row.tsx';

export type AssociationInvoiceSummary = EndpointOutput<
  typeof listAssociationInvoicesEndpoint
>['items'][number];

interface AssociationInvoiceRowProps {
  invoice: AssociationInvoiceSummary;
  onPress?: () => void;
}

export function AssociationInvoiceRow({ invoice, onPress }: AssociationInvoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTitle } = useInvoiceTexts();
  const { apartmentNumber } = invoice;
  const amountOre = invoice.status === 'open' ? getRemainingOre(invoice) : invoice.amountOre;
  return (
    <ListRow
      title={
        apartmentNumber === null ? t('billing.invoice') : t('common.apartment', { apartmentNumber })
      }
      subtitle={joinDetails(
        formatTitle(invoice),
        formatAmount(amountOre),
        invoice.isOverdue && invoice.remindedAt !== null && t('billing.reminded'),
      )}
      trailing={<InvoiceBadge invoice={invoice} />}
      onPress={onPress}
    />
  );
}

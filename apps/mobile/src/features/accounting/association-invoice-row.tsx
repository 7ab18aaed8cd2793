import type { listAssociationInvoicesEndpoint } from '@brf/contract/accounting';
import { getRemainingOre } from '@brf/contract/billing';
import type { EndpointOutput } from '@brf/contract/endpoint';
import { formatAmount } from '@brf/contract/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { InvoiceBadge } from '../billing/invoice-parts.tsx';
import { useInvoiceTexts } from '../billing/use-invoice-texts.ts';

interface AssociationInvoiceRowProps {
  invoice: EndpointOutput<typeof listAssociationInvoicesEndpoint>['items'][number];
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
      subtitle={joinDetails(formatTitle(invoice), formatAmount(amountOre))}
      trailing={<InvoiceBadge invoice={invoice} />}
      onPress={onPress}
    />
  );
}

import { getRemainingOre, type HomeInvoices } from '@brf/contract/core/billing';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { useInvoiceTexts } from './use-invoice-texts.ts';

export function HomeInvoiceRow({ invoice }: { invoice: HomeInvoices[number] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTitle, formatDue } = useInvoiceTexts();
  return (
    <ListRow
      icon={ReceiptText}
      tone={invoice.isOverdue ? 'danger' : 'primary'}
      title={formatAmount(getRemainingOre(invoice))}
      subtitle={joinDetails(formatTitle(invoice), formatDue(invoice))}
      trailing={<Badge label={t('billing.pay')} tone={invoice.isOverdue ? 'danger' : 'primary'} />}
      onPress={() => navigation.navigate('Payment', { invoiceId: invoice.id })}
    />
  );
}

import { listInvoicesEndpoint, type Invoice } from '@brf/contract/core/billing';
import { getOwnBalanceEndpoint } from '@brf/contract/core/ledger';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { InvoiceBadge, InvoiceCard } from './invoice-parts.tsx';
import { useInvoiceTexts } from './use-invoice-texts.ts';

const filters = ['open', 'history'] as const;

function OpenInvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <InvoiceCard invoice={invoice}>
      <DetailRow
        label={t('billing.dueDate')}
        value={formatDate(invoice.dueDate)}
        valueColour={invoice.isOverdue ? 'danger' : 'text'}
      />
      <Button
        label={t('billing.pay')}
        onPress={() => navigation.navigate('Payment', { invoiceId: invoice.id })}
      />
    </InvoiceCard>
  );
}

function HistoryRow({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatTitle } = useInvoiceTexts();
  return (
    <ListRow
      title={formatTitle(invoice)}
      subtitle={joinDetails(
        formatAmount(invoice.amountOre),
        invoice.paidOn && `${t('billing.receipt')} ${formatDate(invoice.paidOn)}`,
      )}
      trailing={<InvoiceBadge invoice={invoice} />}
      onPress={() => navigation.navigate('Payment', { invoiceId: invoice.id })}
    />
  );
}

function StatementLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balanceOre = useEndpointQuery(getOwnBalanceEndpoint, {}).data?.balance?.balanceOre;
  if (balanceOre === undefined) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={Scale}
        title={t('billing.statement')}
        subtitle={`${t(balanceOre < 0 ? 'billing.inCredit' : 'billing.balanceDue')} ${formatAmount(Math.abs(balanceOre))}`}
        onPress={() => navigation.navigate('Statement')}
      />
    </ListGroup>
  );
}

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof filters)[number]>('open');
  const query = usePagedQuery(listInvoicesEndpoint, { filter });
  const isHistory = filter === 'history';
  return (
    <Screen>
      <PagedList
        query={query}
        layout={isHistory ? 'rows' : 'cards'}
        header={
          <>
            <StatementLink />
            <SegmentedControl
              options={filters.map((value) => ({ value, label: t(`billing.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(invoice) =>
          isHistory ? <HistoryRow invoice={invoice} /> : <OpenInvoiceCard invoice={invoice} />
        }
        empty={{
          icon: isHistory ? ReceiptText : CircleCheck,
          title: t(`billing.empty.${filter}.title`),
          message: t(`billing.empty.${filter}.message`),
        }}
      />
    </Screen>
  );
}

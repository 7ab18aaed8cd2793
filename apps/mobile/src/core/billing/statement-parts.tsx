import type { StatementRow } from '@brf/contract/core/ledger';
import { formatAmount } from '@brf/contract/values/money';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Text } from '../../ui/content/text.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList, type PagedQueryState } from '../../ui/lists/paged-list.tsx';

export function BalanceRow({ balanceOre }: { balanceOre: number }): ReactNode {
  const { t } = useTranslation();
  const hasCredit = balanceOre < 0;
  return (
    <DetailRow
      isTotal
      label={t(hasCredit ? 'billing.inCredit' : 'billing.balanceDue')}
      value={formatAmount(Math.abs(balanceOre))}
      valueColour={hasCredit ? 'primary' : 'text'}
    />
  );
}

interface StatementListProps {
  query: PagedQueryState<StatementRow>;
  header: ReactNode;
  /** Returns undefined if the row opens nothing. */
  getRowAction: (row: StatementRow) => (() => void) | undefined;
}

export function StatementList({ query, header, getRowAction }: StatementListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <PagedList
      query={query}
      layout="rows"
      header={header}
      renderItem={(row) => (
        <ListRow
          title={row.title}
          subtitle={joinDetails(formatDate(row.date), row.note)}
          onPress={getRowAction(row)}
          trailing={
            <Text variant="label" colour={row.amountOre < 0 ? 'primary' : 'text'}>
              {formatAmount(row.amountOre)}
            </Text>
          }
        />
      )}
      empty={{
        icon: ReceiptText,
        title: t('billing.noStatementRows'),
        message: t('billing.noStatementRowsHint'),
      }}
    />
  );
}

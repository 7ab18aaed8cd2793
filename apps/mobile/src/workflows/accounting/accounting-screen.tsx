import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { addMonths } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import {
  downloadNoticesEndpoint,
  getMonthOverviewEndpoint,
  type MonthOverview,
} from '@brf/contract/workflows/accounting';
import { getArrearsEndpoint } from '@brf/contract/workflows/accounting/household-accounts';
import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useIsModuleEnabled } from '../../api/session-context.ts';
import { useOpenFile } from '../../core/files/use-open-file.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { ProgressBar } from '../../ui/feedback/progress-bar.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { MonthStepper } from '../../ui/inputs/month-stepper.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

interface OverviewProps {
  month: string;
  overview: MonthOverview;
}

const ARREARS_NAMES = ['upTo30DaysOre', 'upTo90DaysOre', 'olderOre'] as const;

const ledgerItems: MenuItem[] = [
  { screen: 'Balances', titleKey: 'accounting.accounts.title', icon: Scale },
  { screen: 'AssociationPayments', titleKey: 'accounting.payments.title', icon: HandCoins },
  { screen: 'AccountNumbers', titleKey: 'accounting.accountNumbers', icon: Hash },
  { screen: 'ImportOpeningBalances', titleKey: 'accounting.opening.title', icon: FileInput },
];

function ArrearsCard(arrears: EndpointOutput<typeof getArrearsEndpoint>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { totalOre, invoiceCount } = arrears;
  return (
    <Card>
      <DetailRow
        isTotal
        label={t('accounting.overdue')}
        value={formatAmount(totalOre)}
        valueColour={totalOre > 0 ? 'danger' : 'text'}
      />
      {ARREARS_NAMES.filter((name) => arrears[name] > 0).map((name) => (
        <DetailRow
          key={name}
          label={t(`accounting.arrears.${name}`)}
          value={formatAmount(arrears[name])}
        />
      ))}
      {invoiceCount > 0 && (
        <TextButton
          label={t('accounting.showOverdue', { count: invoiceCount })}
          onPress={() => navigation.navigate('OverdueInvoices')}
        />
      )}
    </Card>
  );
}

function MonthTotals({ month, overview }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invoicedOre, paidOre, paidCount, invoiceCount } = overview;
  return (
    <Card>
      <DetailRow isTotal label={t('accounting.invoiced')} value={formatAmount(invoicedOre)} />
      <DetailRow label={t('accounting.paid')} value={formatAmount(paidOre)} valueColour="primary" />

      {invoiceCount > 0 && (
        <ProgressBar
          label={t('accounting.paidProgress', { paidCount, invoiceCount })}
          fraction={paidCount / invoiceCount}
        />
      )}
      <Button
        label={t('accounting.showInvoices')}
        onPress={() => navigation.navigate('AssociationInvoices', { month, filter: 'all' })}
      />
    </Card>
  );
}

function TreasurerMenu({ month, overview }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNotices = useOpenFile(downloadNoticesEndpoint);
  const { failedTransferCount, reviewItemCount } = overview;
  return (
    <ListGroup>
      {failedTransferCount > 0 && (
        <RequiresAccess access="manage_finance">
          <ListRow
            icon={TriangleAlert}
            tone="danger"
            title={t('accounting.transfers.title')}
            trailing={<Badge tone="danger" label={String(failedTransferCount)} />}
            onPress={() => navigation.navigate('FailedTransfers')}
          />
        </RequiresAccess>
      )}
      <RequiresAccess access="manage_finance">
        <ListRow
          icon={Landmark}
          title={t('accounting.bankImport.title')}
          onPress={() => navigation.navigate('ImportBankFile')}
        />
      </RequiresAccess>
      <ListRow
        icon={ListChecks}
        title={t('accounting.review.title')}
        trailing={
          reviewItemCount > 0 ? <Badge tone="warning" label={String(reviewItemCount)} /> : undefined
        }
        onPress={() => navigation.navigate('ReviewItems')}
      />

      <ListRow
        icon={Printer}
        title={t('accounting.notices')}
        subtitle={t('accounting.noticesHint')}
        onPress={() => openNotices({ month }, `${t('accounting.notices')} ${month}.pdf`)}
      />
      <ListRow
        icon={FileSpreadsheet}
        title={t('accounting.export.title')}
        onPress={() => navigation.navigate('ExportAccounts')}
      />
    </ListGroup>
  );
}

export function AccountingScreen(): ReactNode {
  const { getToday } = useFormatters();
  // Fees are paid in advance, so the invoices being collected are next month's.
  const monthOffset = useIsModuleEnabled('fees') ? 1 : 0;
  const [month, setMonth] = useState(() => addMonths(getToday().slice(0, 7), monthOffset));
  const query = useEndpointQuery(getMonthOverviewEndpoint, { month });
  const arrearsQuery = useEndpointQuery(getArrearsEndpoint, {});
  return (
    <ScrollScreen onRefresh={() => Promise.all([query.refetch(), arrearsQuery.refetch()])}>
      <QueryView query={arrearsQuery}>{(arrears) => <ArrearsCard {...arrears} />}</QueryView>
      <MonthStepper month={month} onChange={setMonth} />
      <QueryView query={query}>
        {(overview) => (
          <>
            <MonthTotals month={month} overview={overview} />
            <TreasurerMenu month={month} overview={overview} />
          </>
        )}
      </QueryView>
      <Menu items={ledgerItems} />
    </ScrollScreen>
  );
}

import {
  getFeeScheduleEndpoint,
  issueFeeInvoicesEndpoint,
  listApartmentFeesEndpoint,
} from '@brf/contract/modules/fees';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useInvoiceTexts } from '../../core/billing/use-invoice-texts.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

const feeItems: MenuItem[] = [
  { screen: 'FeeRun', titleKey: 'fees.run.title', icon: CalendarClock },
  { screen: 'ImportFees', titleKey: 'fees.import', icon: FileSpreadsheet },
  { screen: 'AdjustFees', titleKey: 'fees.adjust', icon: Percent },
  { screen: 'DistributeFees', titleKey: 'fees.distribute', icon: ChartPie },
];

function PendingInvoicesNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useInvoiceTexts();
  const { confirmAction, showSuccess } = useFeedback();
  const { data: schedule } = useEndpointQuery(getFeeScheduleEndpoint, {});
  const issueInvoices = useEndpointMutation(issueFeeInvoicesEndpoint);
  if (schedule === undefined || schedule.pendingInvoiceCount === 0) {
    return null;
  }
  const month = formatMonth(schedule.nextMonth);

  async function confirmAndIssue(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('fees.issueQuestion', { month }),
      message: t('fees.issueWarning'),
      confirmLabel: t('fees.issueNow'),
    });
    if (isConfirmed) {
      await issueInvoices({});
      showSuccess(t('fees.issued'));
    }
  }

  return (
    <Notice
      tone="primary"
      message={t('fees.pending', { month, invoiceCount: schedule.pendingInvoiceCount })}
      action={{ label: t('fees.issueNow'), onPress: confirmAndIssue }}
    />
  );
}

export function FeesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useInvoiceTexts();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listApartmentFeesEndpoint, { search });

  const header = (
    <>
      <RequiresAccess access="manage_finance">
        <PendingInvoicesNotice />
      </RequiresAccess>
      <Menu items={feeItems} />
      <SearchInput onSearch={setSearch} />
    </>
  );

  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        renderItem={({ id, apartmentNumber, latestRate }) => (
          <ListRow
            title={t('common.apartment', { apartmentNumber })}
            subtitle={
              latestRate === null
                ? t('fees.noFee')
                : `${formatAmount(latestRate.amountOre)} ${t('fees.from', { month: formatMonth(latestRate.startMonth) })}`
            }
            onPress={() => navigation.navigate('ApartmentFees', { apartmentId: id })}
          />
        )}
        isFiltered={search !== ''}
        empty={{
          icon: DoorClosed,
          title: t('households.noApartments'),
          message: t('households.noApartmentsHint'),
          action: {
            label: t('households.apartments'),
            onPress: () => navigation.navigate('Apartments'),
          },
        }}
      />
    </Screen>
  );
}

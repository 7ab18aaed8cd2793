import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import type { getHomeEndpoint } from '@brf/contract/workflows/home';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasAccess } from '../../api/session-context.ts';
import { HomeInvoiceRow } from '../../core/billing/home-invoice-row.tsx';
import { BookingRow } from '../../modules/bookings/booking-row.tsx';
import { FaultsHomeRows } from '../../modules/faults/home-rows.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { isSetupComplete } from '../board/setup-checklist.tsx';
import { HomeTaskRow } from './home-tasks.tsx';

type Home = EndpointOutput<typeof getHomeEndpoint>;

interface DatedRow {
  /** A date or a UTC timestamp. Both sort as text. */
  deadline: string;
  row: ReactNode;
}

function listDatedRows({ invoices, bookings, tasks }: Home): DatedRow[] {
  return [
    ...tasks.map((task) => ({
      deadline: task.dueOn,
      row: <HomeTaskRow key={task.id} task={task} />,
    })),
    ...invoices.map((invoice) => ({
      deadline: invoice.dueDate,
      row: <HomeInvoiceRow key={invoice.id} invoice={invoice} />,
    })),
    ...bookings.map((booking) => ({
      deadline: (booking.status === 'held' && booking.holdExpiresAt) || booking.startsAt,
      row: <BookingRow key={booking.id} booking={booking} />,
    })),
  ].sort((first, second) => first.deadline.localeCompare(second.deadline));
}

/** The member's open items: urgent faults, then everything with a deadline, then the other faults. */
export function AttentionList({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOfficer = useHasAccess('open_board_area');
  const faults = home.faults?.openFaults ?? [];
  const datedRows = listDatedRows(home);
  const needsSetup = home.setupProgress !== null && !isSetupComplete(home.setupProgress);
  if (!needsSetup && faults.length === 0 && datedRows.length === 0) {
    // Something can be waiting for an officer under the Board tab.
    return isOfficer ? null : (
      <ListGroup>
        <ListRow icon={CircleCheck} title={t('home.nothingToDo')} />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      {needsSetup && (
        <ListRow
          icon={ListChecks}
          tone="warning"
          title={t('home.continueSetup')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Board' })}
        />
      )}
      <FaultsHomeRows faults={faults.filter(({ isUrgent }) => isUrgent)} />
      {datedRows.map(({ row }) => row)}
      <FaultsHomeRows faults={faults.filter(({ isUrgent }) => !isUrgent)} />
    </ListGroup>
  );
}

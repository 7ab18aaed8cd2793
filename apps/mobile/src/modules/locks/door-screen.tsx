import {
  getDoorEndpoint,
  listGuestAccessesEndpoint,
  listLockEventsEndpoint,
  type Door,
} from '@brf/contract/modules/locks';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { ActivationForm } from './activation-form.tsx';
import { GuestsSection } from './guests-section.tsx';
import { LockCard } from './lock-card.tsx';
import { RecentEventsSection } from './lock-events.tsx';

/** A guest's window starts and ends without a live update. */
const GUESTS_REFETCH_INTERVAL_MS = 60_000;

const menuItems: MenuItem[] = [
  { screen: 'ApprovedDevices', titleKey: 'locks.approvedDevices', icon: Smartphone },
];

/** Renders `children` below the locks, once the phone is approved. */
function DoorContent({ door, children }: { door: Door; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (!door.hasLocks) {
    return (
      <EmptyState icon={KeyRound} title={t('locks.noLocks')} message={t('locks.noLocksHint')} />
    );
  }
  if (!door.isDeviceApproved) {
    return <ActivationForm />;
  }
  return (
    <>
      {door.locks.map((lock) => (
        <LockCard key={lock.id} lock={lock} />
      ))}
      {children}
    </>
  );
}

export function DoorScreen(): ReactNode {
  const query = useEndpointQuery(getDoorEndpoint, {});
  const guestsQuery = useEndpointQuery(
    listGuestAccessesEndpoint,
    {},
    { refetchInterval: GUESTS_REFETCH_INTERVAL_MS },
  );
  const eventsQuery = usePagedQuery(listLockEventsEndpoint, {});
  return (
    <QueryScreen
      query={query}
      onRefresh={() => Promise.all([guestsQuery.refetch(), eventsQuery.refetch()])}
    >
      {(door) => (
        <DoorContent door={door}>
          <GuestsSection query={guestsQuery} />
          <RecentEventsSection query={eventsQuery} />
          <Menu items={menuItems} />
        </DoorContent>
      )}
    </QueryScreen>
  );
}

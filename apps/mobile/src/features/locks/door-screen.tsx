import { getDoorEndpoint, type Door } from '@brf/contract/locks';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryScreen } from '../../ui/scroll-screen.tsx';
import { ActivationForm } from './activation-form.tsx';
import { GuestsSection } from './guests-section.tsx';
import { LockCard } from './lock-card.tsx';
import { RecentEventsSection } from './lock-events.tsx';

const menuItems: MenuItem[] = [
  { screen: 'ApprovedDevices', titleKey: 'locks.approvedDevices', icon: Smartphone },
];

function DoorContent({ door }: { door: Door }): ReactNode {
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
      <GuestsSection />
      <RecentEventsSection />
      <Menu items={menuItems} />
    </>
  );
}

export function DoorScreen(): ReactNode {
  const query = useEndpointQuery(getDoorEndpoint, {});
  return <QueryScreen query={query}>{(door) => <DoorContent door={door} />}</QueryScreen>;
}

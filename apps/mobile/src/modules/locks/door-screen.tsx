import {
  getDoorEndpoint,
  issueSubletActivationCodeEndpoint,
  listGuestAccessesEndpoint,
  listLockEventsEndpoint,
  type Door,
} from '@brf/contract/modules/locks';
import { listOwnSubletsEndpoint, type Sublet } from '@brf/contract/workflows/sublets';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { ActivationCodeButton } from './activation-code-button.tsx';
import { ActivationForm } from './activation-form.tsx';
import { GuestsSection } from './guests-section.tsx';
import { LockCard } from './lock-card.tsx';
import { RecentEventsSection } from './lock-events.tsx';

/** A guest's window starts and ends without a live update. */
const GUESTS_REFETCH_INTERVAL_MS = 60_000;

const menuItems: MenuItem[] = [
  { screen: 'ApprovedDevices', titleKey: 'locks.approvedDevices', icon: Smartphone },
];

function SubletCodeButtons({ sublets }: { sublets: Sublet[] }): ReactNode {
  const { t } = useTranslation();
  const issueCode = useEndpointMutation(issueSubletActivationCodeEndpoint);
  return sublets.map(({ id, subtenantName: name }) => (
    <ActivationCodeButton
      key={id}
      label={t('locks.subletCode', { name })}
      hint={t('locks.subletCodeHint')}
      issueCode={() => issueCode({ subletId: id })}
    />
  ));
}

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
  const { t } = useTranslation();
  const query = useEndpointQuery(getDoorEndpoint, {});
  const guestsQuery = useEndpointQuery(
    listGuestAccessesEndpoint,
    {},
    { refetchInterval: GUESTS_REFETCH_INTERVAL_MS },
  );
  const subletsQuery = useEndpointQuery(
    listOwnSubletsEndpoint,
    {},
    { enabled: useHasAccess('owner_household') },
  );
  const eventsQuery = usePagedQuery(listLockEventsEndpoint, {});
  return (
    <QueryScreen
      query={query}
      onRefresh={() => Promise.all([guestsQuery.refetch(), eventsQuery.refetch()])}
    >
      {(door) => (
        <DoorContent door={door}>
          {door.isSublet ? (
            <Notice message={t('errors.DOOR_SUBLET')} />
          ) : (
            <GuestsSection query={guestsQuery} />
          )}
          <SubletCodeButtons sublets={subletsQuery.data ?? []} />
          <RecentEventsSection query={eventsQuery} />
          <Menu items={menuItems} />
        </DoorContent>
      )}
    </QueryScreen>
  );
}

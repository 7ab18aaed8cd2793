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
import { joinDetails } from '../../i18n/join-details.ts';
import { Menu } from '../../navigation/menu.tsx';
import type { MenuItem } from '../../navigation/screen-definition.ts';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { ActivationCodeButton } from './access/activation-code-button.tsx';
import { ActivationForm } from './access/activation-form.tsx';
import { getScopeLabel } from './access/scope-label.ts';
import { ConnectionsSection } from './connections/connections-section.tsx';
import { GuestsSection } from './guests/guests-section.tsx';
import { LockCard } from './lock-card.tsx';
import { RecentEventsSection } from './lock-events.tsx';

/** A guest's window starts and ends without a live update. */
const GUESTS_REFETCH_INTERVAL_MS = 60_000;

const menuItems: MenuItem[] = [
  { screen: 'ApprovedDevices', titleKey: 'locks.approvedDevices', icon: Smartphone },
];

function SubletCodeButtons({ door, sublets }: { door: Door; sublets: Sublet[] }): ReactNode {
  const { t } = useTranslation();
  const issueCode = useEndpointMutation(issueSubletActivationCodeEndpoint);
  const scopes = door.approvedScopes;
  return sublets.flatMap(({ id, subtenantName: name }) =>
    scopes.map(({ connectionId }) => (
      <ActivationCodeButton
        key={`${id}:${connectionId}`}
        label={joinDetails(t('locks.subletCode', { name }), getScopeLabel(scopes, connectionId))}
        hint={t('locks.subletCodeHint')}
        issueCode={() => issueCode({ subletId: id, connectionId })}
      />
    )),
  );
}

interface DoorContentProps {
  door: Door;
  canConnect: boolean;
  children: ReactNode;
}

/** Renders `children` below the locks, once the phone is approved. */
function DoorContent({ door, canConnect, children }: DoorContentProps): ReactNode {
  const { t } = useTranslation();
  if (!door.hasLocks) {
    return (
      <EmptyState
        icon={KeyRound}
        title={t('locks.noLocks')}
        message={t(canConnect ? 'locks.noLocksConnectHint' : 'locks.noLocksHint')}
      />
    );
  }
  if (!door.isDeviceApproved) {
    return <ActivationForm hint={t('locks.approvePhoneHint')} />;
  }
  return (
    <>
      {door.locks.map((lock) => (
        <LockCard key={lock.id} lock={lock} />
      ))}
      {children}
      {door.hasUnapprovedLocks && <ActivationForm hint={t('locks.otherLocksHint')} />}
    </>
  );
}

export function DoorScreen(): ReactNode {
  const { t } = useTranslation();
  const isOwner = useHasAccess('owner_household');
  const query = useEndpointQuery(getDoorEndpoint, {});
  const guestsQuery = useEndpointQuery(
    listGuestAccessesEndpoint,
    {},
    { refetchInterval: GUESTS_REFETCH_INTERVAL_MS },
  );
  const subletsQuery = useEndpointQuery(listOwnSubletsEndpoint, {}, { enabled: isOwner });
  const eventsQuery = usePagedQuery(listLockEventsEndpoint, {});
  return (
    <QueryScreen
      query={query}
      onRefresh={() => Promise.all([guestsQuery.refetch(), eventsQuery.refetch()])}
    >
      {(door) => (
        <>
          <DoorContent door={door} canConnect={isOwner && door.hasLockVendor}>
            {door.isSublet ? (
              <Notice message={t('errors.DOOR_SUBLET')} />
            ) : (
              <GuestsSection query={guestsQuery} revokedCodes={door.revokedKeypadCodes} />
            )}
            <SubletCodeButtons door={door} sublets={subletsQuery.data ?? []} />
            <RecentEventsSection query={eventsQuery} />
            <Menu items={menuItems} />
          </DoorContent>
          {isOwner && door.hasLockVendor && <ConnectionsSection door={door} />}
        </>
      )}
    </QueryScreen>
  );
}

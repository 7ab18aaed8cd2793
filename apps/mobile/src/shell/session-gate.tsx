import { getSessionEndpoint, type Session } from '@brf/contract/core/accounts';
import { hasAccess } from '@brf/contract/protocol/access';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useIsOffline } from '../api/api-context.tsx';
import { useLiveUpdates } from '../api/live-updates.ts';
import { useEndpointQuery } from '../api/queries.ts';
import { SessionContext, SignOutContext, useSession } from '../api/session-context.ts';
import { NameScreen } from '../core/accounts/name-screen.tsx';
import { useAccountLanguage } from '../core/accounts/use-account-language.ts';
import { usePushRegistration } from '../core/notifications/push-registration.ts';
import { useOpenTappedPush, type TappedPush } from '../core/notifications/tapped-push.ts';
import { useLivePostUpdates } from '../modules/forum/queries.ts';
import type { LinkQueue } from '../navigation/link-queue.ts';
import { ScreenLoader } from '../ui/screens/scroll-screen.tsx';
import { FirstJoinScreen } from './first-join-screen.tsx';
import { Navigator } from './navigator.tsx';

const OFFLINE_POLL_INTERVAL_MS = 5000;

interface SessionGateProps {
  /** The membership that the query cache belongs to. */
  membershipId: string | null;
  linkQueue: LinkQueue;
  tappedPush: TappedPush;
  /** `hasLostAccess` is true if the previous membership has ended. */
  onMembershipChange: (membershipId: string | null, hasLostAccess: boolean) => void;
  onSignOut: () => Promise<void>;
}

/** The push permission is requested here, once the user has joined an association. */
function MemberScreens({ linkQueue }: { linkQueue: LinkQueue }): ReactNode {
  usePushRegistration();
  return <Navigator linkQueue={linkQueue} />;
}

function SessionScreens({
  linkQueue,
  tappedPush,
}: Pick<SessionGateProps, 'linkQueue' | 'tappedPush'>): ReactNode {
  const { user, membership } = useSession();
  useAccountLanguage();
  useOpenTappedPush(tappedPush, linkQueue);
  if (user.name === '') {
    return <NameScreen />;
  }
  return membership === null ? (
    <FirstJoinScreen linkQueue={linkQueue} />
  ) : (
    <MemberScreens linkQueue={linkQueue} />
  );
}

function getActiveMembershipId({ membership }: Session): string | null {
  return membership !== null && hasAccess('member', membership) ? membership.id : null;
}

/** Loads the session, then shows the remaining first-time step or the app's screens. */
export function SessionGate({
  membershipId,
  linkQueue,
  tappedPush,
  onMembershipChange,
  onSignOut,
}: SessionGateProps): ReactNode {
  const isOffline = useIsOffline();
  const query = useEndpointQuery(
    getSessionEndpoint,
    {},
    { refetchInterval: isOffline && OFFLINE_POLL_INTERVAL_MS },
  );
  useLiveUpdates();
  useLivePostUpdates();

  const currentMembershipId =
    query.data === undefined ? membershipId : getActiveMembershipId(query.data);
  const hasMembershipChanged = currentMembershipId !== membershipId;
  const hasLostAccess =
    membershipId !== null &&
    query.data?.memberships.some(({ id, isActive }) => id === membershipId && isActive) === false;
  const reportMembershipChange = useEffectEvent(onMembershipChange);
  useEffect(() => {
    if (hasMembershipChanged) {
      reportMembershipChange(currentMembershipId, hasLostAccess);
    }
  }, [hasMembershipChanged, currentMembershipId, hasLostAccess]);

  if (hasMembershipChanged) {
    return null;
  }
  return (
    <ScreenLoader query={query}>
      {(session) => (
        <SessionContext value={session}>
          <SignOutContext value={onSignOut}>
            <SessionScreens linkQueue={linkQueue} tappedPush={tappedPush} />
          </SignOutContext>
        </SessionContext>
      )}
    </ScreenLoader>
  );
}

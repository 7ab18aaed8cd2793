import { getSessionEndpoint, signOutEndpoint, type Session } from '@brf/contract/accounts';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useIsOffline } from '../api/api-context.tsx';
import { useLiveUpdates } from '../api/live-updates.ts';
import { useEndpointMutation } from '../api/mutations.ts';
import { useEndpointQuery } from '../api/queries.ts';
import { SessionContext, SignOutContext } from '../api/session-context.ts';
import { NameScreen } from '../features/accounts/name-screen.tsx';
import { useLivePostUpdates } from '../features/forum/queries.ts';
import { FirstJoinScreen } from '../features/households/first-join-screen.tsx';
import { ScreenLoader } from '../ui/scroll-screen.tsx';
import type { LinkQueue } from './link-queue.ts';
import { Navigator } from './navigator.tsx';

const OFFLINE_POLL_INTERVAL_MS = 5000;

interface SessionGateProps {
  /** The membership that the query cache belongs to. */
  membershipId: string | null;
  linkQueue: LinkQueue;
  onMembershipChange: (membershipId: string | null) => void;
  onSignedOut: () => Promise<void>;
}

function SessionScreens({
  session,
  linkQueue,
}: {
  session: Session;
  linkQueue: LinkQueue;
}): ReactNode {
  if (session.user.name === '') {
    return <NameScreen />;
  }
  return session.membership === null ? (
    <FirstJoinScreen linkQueue={linkQueue} />
  ) : (
    <Navigator linkQueue={linkQueue} />
  );
}

/** Loads the session, then shows the remaining first-time step or the app's screens. */
export function SessionGate({
  membershipId,
  linkQueue,
  onMembershipChange,
  onSignedOut,
}: SessionGateProps): ReactNode {
  const isOffline = useIsOffline();
  const query = useEndpointQuery(
    getSessionEndpoint,
    {},
    { refetchInterval: isOffline && OFFLINE_POLL_INTERVAL_MS },
  );
  const revokeSession = useEndpointMutation(signOutEndpoint);
  useLiveUpdates();
  useLivePostUpdates();

  const currentMembershipId =
    query.data === undefined ? membershipId : (query.data.membership?.id ?? null);
  const hasMembershipChanged = currentMembershipId !== membershipId;
  const reportMembershipChange = useEffectEvent(onMembershipChange);
  useEffect(() => {
    if (hasMembershipChanged) {
      reportMembershipChange(currentMembershipId);
    }
  }, [hasMembershipChanged, currentMembershipId]);

  async function signOut(): Promise<void> {
    // The phone erases its token and data even if the server is unreachable.
    await Promise.allSettled([revokeSession({})]);
    await onSignedOut();
  }

  if (hasMembershipChanged) {
    return null;
  }
  return (
    <ScreenLoader query={query}>
      {(session) => (
        <SessionContext value={session}>
          <SignOutContext value={signOut}>
            <SessionScreens session={session} linkQueue={linkQueue} />
          </SignOutContext>
        </SessionContext>
      )}
    </ScreenLoader>
  );
}

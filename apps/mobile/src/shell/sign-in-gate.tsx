import { BANK_ID_URL_PREFIX } from '@brf/contract/core/bank-id';
import { joinLink } from '@brf/contract/core/households';
import { LOCK_ACCOUNT_RESULT_URL } from '@brf/contract/modules/locks';
import { APP_URL_PREFIX, INVITE_PATH_PREFIX } from '@brf/contract/protocol/links';
import { useEffect, useState, type ReactNode } from 'react';
import { ApiProvider } from '../api/api-context.tsx';
import { QueryCacheProvider } from '../api/query-cache.tsx';
import { useCredentials } from '../api/use-credentials.ts';
import { useSessionRevocation } from '../core/accounts/session-revocation.ts';
import { SignInScreen } from '../core/accounts/sign-in-screen.tsx';
import { useTappedPush } from '../core/notifications/tapped-push.ts';
import { useDeviceServices } from '../device/device-services.ts';
import { LinkQueue } from '../navigation/link-queue.ts';
import { SessionGate } from './session-gate.tsx';

/** Shows Sign-in without credentials. Other credentials get a new connection and a new query cache. */
export function SignInGate({ serverUrl }: { serverUrl: string }): ReactNode {
  const { links, push } = useDeviceServices();
  const { credentials, saveCredentials, eraseCredentials } = useCredentials();
  const [linkQueue] = useState(() => new LinkQueue());
  useEffect(
    () =>
      links.subscribeToUrls((url) => {
        const inviteUrlPrefix = serverUrl + INVITE_PATH_PREFIX;
        if (url.startsWith(inviteUrlPrefix)) {
          const [code = ''] = url.slice(inviteUrlPrefix.length).split(/[/?#]/);
          linkQueue.pushUrl(APP_URL_PREFIX + joinLink.buildPath({ code }));
        } else if (
          ![BANK_ID_URL_PREFIX, LOCK_ACCOUNT_RESULT_URL].some((prefix) => url.startsWith(prefix))
        ) {
          linkQueue.pushUrl(url);
        }
      }),
    [links, linkQueue, serverUrl],
  );
  const tappedPush = useTappedPush();
  const queueRevocation = useSessionRevocation(serverUrl);

  async function signOut(token: string): Promise<void> {
    await queueRevocation(token);
    // Android needs a connection to unregister. The queued revocation covers a failure.
    void Promise.allSettled([push.stopPushes()]);
    await eraseCredentials();
  }

  if (credentials === undefined) {
    return null;
  }
  return (
    <ApiProvider
      key={`${credentials?.token}:${credentials?.membershipId}`}
      serverUrl={serverUrl}
      token={credentials?.token ?? null}
      onUnauthenticated={() => void eraseCredentials()}
    >
      {credentials === null ? (
        <SignInScreen onSignedIn={saveCredentials} />
      ) : (
        <QueryCacheProvider membershipId={credentials.membershipId}>
          <SessionGate
            membershipId={credentials.membershipId}
            linkQueue={linkQueue}
            tappedPush={tappedPush}
            onMembershipChange={(membershipId, hasLostAccess) =>
              void saveCredentials(
                { ...credentials, membershipId },
                { erasesStoredData: hasLostAccess },
              )
            }
            onSignOut={() => signOut(credentials.token)}
          />
        </QueryCacheProvider>
      )}
    </ApiProvider>
  );
}

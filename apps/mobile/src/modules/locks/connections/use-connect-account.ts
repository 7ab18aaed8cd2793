import {
  completeLockConnectionEndpoint,
  LOCK_ACCOUNT_RESULT_URL,
  startLockConnectionEndpoint,
} from '@brf/contract/modules/locks';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useAuthSession } from '../../../navigation/use-auth-session.ts';

/** Returns a function that opens the vendor's page. `onConnected` receives the activation code. */
export function useConnectAccount(onConnected: (code: string) => void): () => Promise<void> {
  const startConnection = useEndpointMutation(startLockConnectionEndpoint);
  const completeConnection = useEndpointMutation(completeLockConnectionEndpoint);
  const openAuthSession = useAuthSession(LOCK_ACCOUNT_RESULT_URL, async (resultCode) =>
    onConnected((await completeConnection({ resultCode })).code),
  );
  return async () => openAuthSession((await startConnection({})).url);
}

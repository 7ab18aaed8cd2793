import { signOutEndpoint } from '@brf/contract/core/accounts';
import { hasErrorCode } from '@brf/contract/errors';
import { useEffect, useState } from 'react';
import { ApiClient } from '../../api/api-client.ts';
import { useDeviceServices, type DeviceServices } from '../../device/device-services.ts';
import type { SecureStorage } from '../../device/storage.ts';

const PENDING_TOKENS_KEY = 'signed-out-tokens';
const RETRY_INTERVAL_MS = 5000;

async function loadPendingTokens(secureStorage: SecureStorage): Promise<string[]> {
  const text = await secureStorage.getItem(PENDING_TOKENS_KEY);
  return text?.split(' ') ?? [];
}

function storePendingTokens(secureStorage: SecureStorage, tokens: string[]): Promise<void> {
  return tokens.length === 0
    ? secureStorage.removeItem(PENDING_TOKENS_KEY)
    : secureStorage.setItem(PENDING_TOKENS_KEY, tokens.join(' '));
}

/** Rejects if a session is still pending afterwards. */
async function revokePendingSessions(
  { secureStorage, files }: DeviceServices,
  serverUrl: string,
): Promise<void> {
  for (const token of await loadPendingTokens(secureStorage)) {
    const apiClient = new ApiClient({
      serverUrl,
      token,
      files,
      onReachabilityChange() {},
      onUnauthenticated() {},
    });
    await apiClient.callEndpoint(signOutEndpoint, {}).catch((error: unknown) => {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) {
        throw error;
      }
    });
    const pendingTokens = await loadPendingTokens(secureStorage);
    await storePendingTokens(
      secureStorage,
      pendingTokens.filter((pendingToken) => pendingToken !== token),
    );
  }
}

/**
 * Returns a function that queues a session for revocation, which also stops its pushes. The request
 * is retried, across restarts too, so that a sign-out made offline still reaches the server.
 */
export function useSessionRevocation(serverUrl: string): (token: string) => Promise<void> {
  const deviceServices = useDeviceServices();
  const { secureStorage } = deviceServices;
  const [latestToken, setLatestToken] = useState<string>();

  useEffect(() => {
    const retryTimer = setInterval(attemptRevocation, RETRY_INTERVAL_MS);
    function attemptRevocation(): void {
      revokePendingSessions(deviceServices, serverUrl).then(
        () => clearInterval(retryTimer),
        // The timer makes the next attempt.
        () => {},
      );
    }
    attemptRevocation();
    return () => clearInterval(retryTimer);
  }, [deviceServices, serverUrl, latestToken]);

  return async (token) => {
    await storePendingTokens(secureStorage, [...(await loadPendingTokens(secureStorage)), token]);
    setLatestToken(token);
  };
}

import { ApiError } from '@brf/contract/errors';
import {
  getDoorEndpoint,
  getTargetState,
  LOCK_COMMAND_TIMEOUT_MS,
  sendLockCommandEndpoint,
  type Door,
  type Lock,
  type LockAction,
  type LockEvent,
} from '@brf/contract/modules/locks';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context.tsx';
import { getQueryKey, refetchChanges } from '../../api/queries.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { useDeviceAuthentication } from './use-device-authentication.ts';

/** Slightly longer than the server's timeout, so that the server's result normally arrives first. */
const RESULT_TIMEOUT_MS = LOCK_COMMAND_TIMEOUT_MS + 1000;

/** A request that times out, or fails without a 4xx error, may still have reached the lock. */
async function waitForResult(
  request: Promise<{ result: LockEvent['result'] }>,
): Promise<LockEvent['result']> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<LockEvent['result']>((resolve) => {
    timer = setTimeout(() => resolve('no_response'), RESULT_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request.then(({ result }) => result), timeout]);
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) {
      throw error;
    }
    return 'no_response';
  } finally {
    clearTimeout(timer);
  }
}

/** Returns a function that authenticates the user and sends one command. */
export function useLockCommand({ id: lockId, name }: Lock): (action: LockAction) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const authenticateUser = useDeviceAuthentication();

  // The refetch can fail, and the cache must not keep the state from before the command.
  async function cacheResult(action: LockAction, latestResult: LockEvent['result']): Promise<void> {
    const queryKey = getQueryKey(getDoorEndpoint);
    const changes: Partial<Lock> =
      latestResult === 'ok'
        ? { latestResult, state: getTargetState(action), confirmedAt: new Date().toISOString() }
        : { latestResult, state: 'unknown' };
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Door>(
      queryKey,
      (door) =>
        door && {
          ...door,
          locks: door.locks.map((lock) => (lock.id === lockId ? { ...lock, ...changes } : lock)),
        },
    );
  }

  return async (action) => {
    if (!(await authenticateUser(t(`locks.authenticationReasons.${action}`, { name })))) {
      return;
    }
    const result = await waitForResult(
      apiClient.callEndpoint(sendLockCommandEndpoint, { id: system.createUuid(), lockId, action }),
    );
    system.playHaptic(result === 'ok' ? 'success' : 'error');
    await cacheResult(action, result);
    void refetchChanges(queryClient, [{ topic: 'locks' }]);
  };
}

import { registerPushTokenEndpoint } from '@brf/contract/core/notifications';
import { ApiError } from '@brf/contract/errors';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountStorage } from '../../api/account-storage.ts';
import { useIsOffline } from '../../api/api-context.tsx';
import { useEndpointMutation } from '../../api/mutations.ts';
import { subscribeToResume } from '../../app-state.ts';
import { useDeviceServices } from '../../device/device-services.ts';

const PERMISSION_REQUESTED_KEY = 'push-permission-requested';

/** The app already shows a lost connection or session. Other errors come from the phone's push service. */
function logDeviceError(error: unknown): void {
  if (!(error instanceof ApiError)) {
    console.warn('Push registration failed', error);
  }
}

/** Runs `task` when it becomes enabled and whenever the app returns to the foreground, which also retries a failure. */
function useForegroundTask(task: () => Promise<void>, isEnabled = true): void {
  const runTask = useEffectEvent(() => void task().catch(logDeviceError));
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    runTask();
    return subscribeToResume(() => runTask());
  }, [isEnabled]);
}

/** Requests the permission once, then reads it again on every resume. Undefined until the request resolves. */
export function useIsPushPermitted(): boolean | undefined {
  const { t } = useTranslation();
  const { push, keyValueStorage } = useDeviceServices();
  const storage = useAccountStorage(keyValueStorage);
  const [isPermitted, setIsPermitted] = useState<boolean>();

  // Android 13 reports the permission as denied before the first request, so the app records the request.
  async function getPermission(): Promise<boolean> {
    if ((await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null) {
      return push.hasPermission();
    }
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return push.requestPermission();
  }

  useForegroundTask(async () => {
    await push.createChannels({
      signedIn: t('notifications.title'),
      signedOut: t('notifications.signedOutChannel'),
    });
    setIsPermitted(await getPermission());
  });
  return isPermitted;
}

/** Registers the device's push token with the current session. */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const isPermitted = useIsPushPermitted();
  const isOffline = useIsOffline();
  const registerPushToken = useEndpointMutation(registerPushTokenEndpoint);
  useForegroundTask(
    async () => registerPushToken({ pushToken: await push.getPushToken() }),
    isPermitted === true && !isOffline,
  );
}

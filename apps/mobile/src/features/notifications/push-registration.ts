import { ApiError } from '@brf/contract/errors';
import { registerPushTokenEndpoint } from '@brf/contract/notifications';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useIsOffline } from '../../api/api-context.tsx';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useDeviceServices } from '../../device/device-services.ts';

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
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        runTask();
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** Undefined until the user has answered. It follows changes in the device settings. */
export function useIsPushPermitted(): boolean | undefined {
  const { t } = useTranslation();
  const { push } = useDeviceServices();
  const [isPermitted, setIsPermitted] = useState<boolean>();
  useForegroundTask(async () =>
    setIsPermitted(await push.requestPermission(t('notifications.title'))),
  );
  return isPermitted;
}

/** Gives the phone's push token to the current session. */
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

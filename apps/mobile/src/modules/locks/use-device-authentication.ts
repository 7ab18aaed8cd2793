import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/device-services.ts';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';

/** Returns a function that resolves to true once the user has passed the phone's screen lock. */
export function useDeviceAuthentication(): (reason: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { deviceAuthentication, links, system } = useDeviceServices();
  const { confirmAction } = useFeedback();

  async function requestScreenLock(): Promise<void> {
    if (links.openScreenLockSettings === null) {
      system.showAlert(t('locks.screenLockRequired'), t('locks.screenLockHint'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('locks.screenLockRequired'),
      message: t('locks.screenLockHint'),
      confirmLabel: t('locks.openSettings'),
    });
    if (isConfirmed) {
      await links.openScreenLockSettings();
    }
  }

  return async (reason) => {
    const result = await deviceAuthentication.authenticateUser(reason, t('common.cancel'));
    if (result === 'no-screen-lock') {
      await requestScreenLock();
    }
    return result === 'authenticated';
  };
}

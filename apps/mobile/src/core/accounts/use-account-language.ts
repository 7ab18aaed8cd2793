import { reportDeviceLanguageEndpoint } from '@brf/contract/core/accounts';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useSession } from '../../api/session-context.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { selectLanguage } from '../../i18n/select-language.ts';

/** Applies the user's chosen language. Without a choice, it sends the device language to the server. */
export function useAccountLanguage(): void {
  const { i18n } = useTranslation();
  const { system } = useDeviceServices();
  const { language, hasChosenLanguage } = useSession().user;
  const deviceLanguage = selectLanguage(system.getLanguageCodes());
  const reportDeviceLanguage = useEffectEvent(useEndpointMutation(reportDeviceLanguageEndpoint));
  const applyLanguage = useEffectEvent((code: string) => void i18n.changeLanguage(code));

  useLayoutEffect(() => {
    if (!hasChosenLanguage || language === 'unknown') {
      return undefined;
    }
    applyLanguage(language);
    return () => applyLanguage(deviceLanguage);
  }, [hasChosenLanguage, language, deviceLanguage]);

  const isServerOutdated = !hasChosenLanguage && language !== deviceLanguage;
  useEffect(() => {
    if (isServerOutdated) {
      // After a failure, the next start of the app reports it again.
      void Promise.allSettled([reportDeviceLanguage({ language: deviceLanguage })]);
    }
  }, [isServerOutdated, deviceLanguage]);
}

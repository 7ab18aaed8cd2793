import {
  getBankIdAvailabilityEndpoint,
  signInWithBankIdEndpoint,
} from '@brf/contract/core/bank-id';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context.tsx';
import type { Credentials } from '../../api/use-credentials.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { selectLanguage } from '../../i18n/select-language.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { useBankId } from './use-bank-id.ts';

/** Renders nothing unless the server has BankID. */
export function BankIdSignInButton({
  onSignedIn,
}: {
  onSignedIn: (credentials: Credentials) => Promise<void>;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const apiClient = useApiClient();
  const { system } = useDeviceServices();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    // The query cache belongs to a session. Without a connection, the e-mail step reports the error.
    apiClient.callEndpoint(getBankIdAvailabilityEndpoint, {}).then(
      (bankId) => setIsAvailable(bankId.isAvailable),
      () => setIsAvailable(false),
    );
  }, [apiClient]);
  const startBankId = useBankId(async (result) =>
    onSignedIn(
      await apiClient.callEndpoint(signInWithBankIdEndpoint, {
        ...result,
        language: selectLanguage([i18n.language]),
        deviceName: system.deviceName,
      }),
    ),
  );
  return (
    isAvailable && <Button variant="secondary" label={t('bankId.signIn')} onPress={startBankId} />
  );
}

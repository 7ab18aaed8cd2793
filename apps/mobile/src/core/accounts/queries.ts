import { requestSignInCodeEndpoint, signInEndpoint } from '@brf/contract/core/accounts';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context.tsx';
import type { Credentials } from '../../api/use-credentials.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { selectLanguage } from '../../i18n/select-language.ts';

interface SignInRequests {
  requestCode: (email: string) => Promise<void>;
  signIn: (email: string, code: string) => Promise<Credentials>;
}

/** These requests precede the query cache, so they use the client directly. */
export function useSignInRequests(): SignInRequests {
  const apiClient = useApiClient();
  const { system } = useDeviceServices();
  const language = selectLanguage([useTranslation().i18n.language]);
  return {
    requestCode: (email) => apiClient.callEndpoint(requestSignInCodeEndpoint, { email, language }),
    signIn: (email, code) =>
      apiClient.callEndpoint(signInEndpoint, {
        email,
        code,
        language,
        deviceName: system.deviceName,
      }),
  };
}

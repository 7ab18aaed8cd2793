import {
  BANK_ID_RESULT_URL,
  startBankIdEndpoint,
  type BankIdResult,
} from '@brf/contract/core/bank-id';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { useApiClient } from '../../api/api-context.tsx';
import { useDeviceServices } from '../../device/device-services.ts';
import { useAction } from '../../ui/buttons/use-action.ts';

/**
 * Returns a function that opens BankID in the browser. The result arrives as an app link, which on
 * Android can come after the browser has reported that it was dismissed.
 */
export function useBankId(
  onResult: (result: BankIdResult) => Promise<unknown>,
): () => Promise<void> {
  const apiClient = useApiClient();
  const { links } = useDeviceServices();
  const attemptTokenRef = useRef<string | null>(null);
  const { runAction: handleUrl } = useAction(async (url: string | null) => {
    const attemptToken = attemptTokenRef.current;
    const resultCode = url?.split(`${BANK_ID_RESULT_URL}?resultCode=`)[1];
    if (attemptToken !== null && resultCode !== undefined) {
      attemptTokenRef.current = null;
      await onResult({ attemptToken, resultCode });
    }
  });
  const handleLateUrl = useEffectEvent(handleUrl);
  useEffect(() => links.subscribeToUrls((url) => handleLateUrl(url)), [links]);

  return async () => {
    const { attemptToken, url } = await apiClient.callEndpoint(startBankIdEndpoint, {
      platform: Platform.OS === 'android' ? 'android' : 'ios',
    });
    attemptTokenRef.current = attemptToken;
    handleUrl(await links.openAuthSession(url, BANK_ID_RESULT_URL));
  };
}

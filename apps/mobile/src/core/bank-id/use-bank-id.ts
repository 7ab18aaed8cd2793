import {
  BANK_ID_RESULT_URL,
  startBankIdEndpoint,
  type BankIdResult,
} from '@brf/contract/core/bank-id';
import { useRef } from 'react';
import { Platform } from 'react-native';
import { useApiClient } from '../../api/api-context.tsx';
import { useAuthSession } from '../../navigation/use-auth-session.ts';

/** Returns a function that opens BankID in the browser. */
export function useBankId(
  onResult: (result: BankIdResult) => Promise<unknown>,
): () => Promise<void> {
  const apiClient = useApiClient();
  const attemptTokenRef = useRef('');
  const openAuthSession = useAuthSession(BANK_ID_RESULT_URL, (resultCode) =>
    onResult({ attemptToken: attemptTokenRef.current, resultCode }),
  );

  return async () => {
    const { attemptToken, url } = await apiClient.callEndpoint(startBankIdEndpoint, {
      platform: Platform.OS === 'android' ? 'android' : 'ios',
    });
    attemptTokenRef.current = attemptToken;
    await openAuthSession(url);
  };
}

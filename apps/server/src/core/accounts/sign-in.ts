import {
  newDeviceLink,
  type requestSignInCodeEndpoint,
  type signInEndpoint,
} from '@brf/contract/core/accounts';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Language } from '@brf/contract/values/fields';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { notifyOtherDevices } from './devices.ts';
import { redeemEmailCode, sendEmailCode } from './email-codes.ts';
import { applyDeviceLanguage } from './language.ts';
import { createSession, type NewSession } from './sessions.ts';
import { accountsTranslations } from './translations.ts';
import { findOrCreateUser } from './users.ts';

export function requestSignInCode(
  dependencies: Dependencies,
  { email, language }: ParsedInput<typeof requestSignInCodeEndpoint>,
  ipAddress: string,
): Promise<void> {
  return sendEmailCode(dependencies, { email, purpose: 'signIn' }, { language, ipAddress });
}

/** The caller has authenticated the user. */
export async function signInDevice(
  transaction: Transaction,
  dependencies: Dependencies,
  {
    language,
    ...device
  }: { userId: string; deviceName: string; language: Language; isBankIdVerified?: boolean },
): Promise<NewSession> {
  const { userId, deviceName } = device;
  await applyDeviceLanguage(transaction, userId, language);
  const session = await createSession(transaction, dependencies.clock, device);
  const { sessionId } = session;
  await notifyOtherDevices(
    transaction,
    dependencies,
    { userId, sessionId },
    {
      path: newDeviceLink.buildPath({ sessionId }),
      getText: (readerLanguage) => ({
        title: accountsTranslations[readerLanguage].newDeviceTitle,
        body: accountsTranslations[readerLanguage].formatNewDevice(deviceName),
      }),
    },
  );
  return session;
}

export function signIn(
  dependencies: Dependencies,
  { email, code, language, deviceName }: ParsedInput<typeof signInEndpoint>,
): Promise<NewSession> {
  const { clock } = dependencies;
  return redeemEmailCode(dependencies, { email, code, purpose: 'signIn' }, async (transaction) => {
    const userId = await findOrCreateUser(transaction, clock, email);
    return signInDevice(transaction, dependencies, { userId, deviceName, language });
  });
}

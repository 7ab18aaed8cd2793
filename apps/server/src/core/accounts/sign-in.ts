import type { requestSignInCodeEndpoint, signInEndpoint } from '@brf/contract/core/accounts';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../dependencies.ts';
import { redeemEmailCode, sendEmailCode } from './email-codes.ts';
import { applyDeviceLanguage } from './language.ts';
import { createSession, type NewSession } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

export function requestSignInCode(
  dependencies: Dependencies,
  { email, language }: ParsedInput<typeof requestSignInCodeEndpoint>,
  ipAddress: string,
): Promise<void> {
  return sendEmailCode(dependencies, { email, purpose: 'signIn' }, { language, ipAddress });
}

export function signIn(
  dependencies: Dependencies,
  { email, code, language, deviceName }: ParsedInput<typeof signInEndpoint>,
): Promise<NewSession> {
  const { clock } = dependencies;
  return redeemEmailCode(dependencies, { email, code, purpose: 'signIn' }, async (transaction) => {
    const userId = await findOrCreateUser(transaction, clock, email);
    await applyDeviceLanguage(transaction, userId, language);
    return createSession(transaction, clock, { userId, deviceName });
  });
}

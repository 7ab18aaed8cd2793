import type { BankIdResult } from '@brf/contract/core/bank-id';
import { ApiError } from '@brf/contract/errors';
import { createTextSchema } from '@brf/contract/values/fields';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import { addMilliseconds, MINUTE_MS } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { Actor } from '../../infrastructure/http/actor.ts';
import { generateToken, hashCode, hashToken } from '../../infrastructure/secrets.ts';
import type { IdentityRequest } from '../../integrations/identity-provider/identity-provider.ts';
import { lockSession } from '../accounts/sessions.ts';

const ATTEMPT_LIFETIME_MS = 10 * MINUTE_MS;
const ATTEMPTS_PER_IP_ADDRESS = { name: 'bank-id-attempts', maxCountPerHour: 300 };

export async function startBankId(
  dependencies: Dependencies,
  actor: Actor | null,
  { platform, ipAddress }: Pick<IdentityRequest, 'platform'> & { ipAddress: string },
): Promise<{ attemptToken: string; url: string }> {
  const { database, clock, identityProvider, logger } = dependencies;
  if (identityProvider === null) {
    throw new ApiError('BANK_ID_UNAVAILABLE');
  }
  await recordAttempt(dependencies, ATTEMPTS_PER_IP_ADDRESS, ipAddress);
  const checks = { state: generateToken(), nonce: generateToken(), codeVerifier: generateToken() };
  const url = await identityProvider
    .createAuthorisationUrl({ ...checks, platform })
    .catch((cause: unknown) => {
      logger.warn({ err: cause }, 'Identity broker request failed');
      throw new ApiError('BANK_ID_UNAVAILABLE', {}, { cause });
    });

  const attemptToken = generateToken();
  await database.transaction().execute(async (transaction) => {
    if (actor !== null) {
      await lockSession(transaction, actor.sessionId);
    }
    await transaction
      .insertInto('bankIdAttempts')
      .values({
        ...checks,
        tokenHash: hashToken(attemptToken),
        sessionId: actor?.sessionId ?? null,
        expiresAt: addMilliseconds(clock.now(), ATTEMPT_LIFETIME_MS),
      })
      .execute();
  });
  return { attemptToken, url };
}

/** Stores the outcome of the attempt that `callbackUrl` names, once. Returns the code that the app needs to use it. */
export async function recordCallback(
  { database, clock, identityProvider, logger, secretKey }: Dependencies,
  callbackUrl: URL,
): Promise<string> {
  const resultCode = generateToken();
  const attempt = await database
    .updateTable('bankIdAttempts')
    .set({ resultCodeHash: hashToken(resultCode) })
    .where(
      'state',
      '=',
      createTextSchema(100).catch('').parse(callbackUrl.searchParams.get('state')),
    )
    .where('resultCodeHash', 'is', null)
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirst();
  if (attempt === undefined || identityProvider === null) {
    return resultCode;
  }
  const outcome = await identityProvider.getPersonalIdNumber(callbackUrl, attempt).then(
    (number) => ({
      personalIdHash: number === null ? null : hashCode(secretKey, `bank-id:${number}`),
    }),
    (error: unknown) => {
      logger.warn({ err: error }, 'Identity broker request failed');
      return { isBrokerUnavailable: true };
    },
  );
  await database
    .updateTable('bankIdAttempts')
    .set(outcome)
    .where('state', '=', attempt.state)
    .execute();
  return resultCode;
}

/** Returns the HMAC of the identified personal ID number. `sessionId` is null for a sign-in. */
export async function consumeAttempt(
  transaction: Transaction,
  now: Date,
  sessionId: string | null,
  { attemptToken, resultCode }: BankIdResult,
): Promise<Buffer> {
  const attempt = await transaction
    .deleteFrom('bankIdAttempts')
    .where('tokenHash', '=', hashToken(attemptToken))
    .where('resultCodeHash', '=', hashToken(resultCode))
    .where('sessionId', 'is not distinct from', sessionId)
    .where('expiresAt', '>', now)
    .returning(['personalIdHash', 'isBrokerUnavailable'])
    .executeTakeFirst();
  if (!attempt?.personalIdHash) {
    throw new ApiError(attempt?.isBrokerUnavailable ? 'BANK_ID_UNAVAILABLE' : 'BANK_ID_FAILED');
  }
  return attempt.personalIdHash;
}

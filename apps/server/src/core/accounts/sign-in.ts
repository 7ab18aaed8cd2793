import { timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  type requestSignInCodeEndpoint,
  type signInEndpoint,
} from '@brf/contract/accounts';
import type { ParsedInput } from '@brf/contract/endpoint';
import { ApiError } from '@brf/contract/errors';
import type { Dependencies } from '../../dependencies.ts';
import { limitFailures, recordAttempt } from '../../infrastructure/attempt-limits.ts';
import { addMilliseconds, MINUTE_MS } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { generateNumericCode, hashCode } from '../../infrastructure/secrets.ts';
import { applyDeviceLanguage } from './language.ts';
import { createSession, type NewSession } from './sessions.ts';
import { accountsTranslations } from './translations.ts';
import { findOrCreateUser } from './users.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const SENDS_PER_EMAIL = { name: 'sign-in-sends', maxCountPerHour: 10 };
const SENDS_PER_IP_ADDRESS = { name: 'sign-in-sends-per-ip', maxCountPerHour: 1000 };
const FAILURES_PER_EMAIL = { name: 'sign-in-failures', maxCountPerHour: 10 };

/** It never reads `users`, so the response cannot reveal whether the address has an account. */
export async function requestSignInCode(
  dependencies: Dependencies,
  { email, language }: ParsedInput<typeof requestSignInCodeEndpoint>,
  ipAddress: string,
): Promise<void> {
  const { database, clock, mailer, secretKey } = dependencies;
  await recordAttempt(dependencies, SENDS_PER_IP_ADDRESS, ipAddress);
  await recordAttempt(dependencies, SENDS_PER_EMAIL, email);

  const code = generateNumericCode(SIGN_IN_CODE_LENGTH);
  const values = {
    codeHash: hashCode(secretKey, code),
    failureCount: 0,
    expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MS),
  };
  await database
    .insertInto('signInCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();

  // Sent during the request, because a job would store the plain code in its payload.
  const texts = accountsTranslations[language];
  try {
    await mailer.sendMail({
      to: email,
      subject: texts.formatSignInSubject(code),
      text: texts.formatSignInText(code),
    });
  } catch (cause) {
    throw new ApiError('MAIL_UNAVAILABLE', {}, { cause });
  }
}

/** Deletes the code if `codeHash` matches, and counts a failure if it does not. */
async function consumeCode(
  transaction: Transaction,
  now: Date,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const storedCode = await transaction
    .selectFrom('signInCodes')
    .select(['codeHash', 'failureCount'])
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .where('failureCount', '<', MAX_ATTEMPTS_PER_CODE)
    .forUpdate()
    .executeTakeFirst();
  if (storedCode === undefined) {
    return false;
  }
  if (!timingSafeEqual(storedCode.codeHash, codeHash)) {
    await transaction
      .updateTable('signInCodes')
      .set({ failureCount: storedCode.failureCount + 1 })
      .where('email', '=', email)
      .execute();
    return false;
  }
  await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
}

export async function signIn(
  dependencies: Dependencies,
  { email, code, language, deviceName }: ParsedInput<typeof signInEndpoint>,
): Promise<NewSession> {
  const { database, clock, secretKey } = dependencies;
  return limitFailures(dependencies, FAILURES_PER_EMAIL, email, async () => {
    const session = await database.transaction().execute(async (transaction) => {
      if (!(await consumeCode(transaction, clock.now(), email, hashCode(secretKey, code)))) {
        // Throwing here would roll back the failure count.
        return null;
      }
      const userId = await findOrCreateUser(transaction, clock, email);
      await applyDeviceLanguage(transaction, userId, language);
      return createSession(transaction, clock, { userId, deviceName });
    });
    if (session === null) {
      throw new ApiError('SIGN_IN_CODE_INVALID');
    }
    return session;
  });
}

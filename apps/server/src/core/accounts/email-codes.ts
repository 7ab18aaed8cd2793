import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@brf/contract/core/accounts';
import { ApiError } from '@brf/contract/errors';
import type { Language } from '@brf/contract/values/fields';
import type { Dependencies } from '../../dependencies.ts';
import { limitFailures, recordAttempt } from '../../infrastructure/attempt-limits.ts';
import { addMilliseconds, MINUTE_MS } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { generateNumericCode, hashCode } from '../../infrastructure/secrets.ts';
import { accountsTranslations } from './translations.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const SENDS_PER_EMAIL = { name: 'sign-in-sends', maxCountPerHour: 10 };
const SENDS_PER_IP_ADDRESS = { name: 'sign-in-sends-per-ip', maxCountPerHour: 1000 };
const FAILURES_PER_EMAIL = { name: 'sign-in-failures', maxCountPerHour: 10 };

/** An address has one code at a time. The code is valid only for the same purpose and user. */
interface CodeScope {
  email: string;
  purpose: keyof typeof accountsTranslations.en.codeMails;
  userId?: string;
}

function hashScopedCode(
  secretKey: string,
  { purpose, userId = '' }: CodeScope,
  code: string,
): Buffer {
  return hashCode(secretKey, `${purpose}:${userId}:${code}`);
}

/** It never reads `users`, so the response cannot reveal whether the address has an account. */
export async function sendEmailCode(
  dependencies: Dependencies,
  scope: CodeScope,
  { language, ipAddress }: { language: Language; ipAddress: string },
): Promise<void> {
  const { database, clock, mailer, secretKey } = dependencies;
  const { email, purpose } = scope;
  await recordAttempt(dependencies, SENDS_PER_IP_ADDRESS, ipAddress);
  await recordAttempt(dependencies, SENDS_PER_EMAIL, email);

  const code = generateNumericCode(SIGN_IN_CODE_LENGTH);
  const values = {
    codeHash: hashScopedCode(secretKey, scope, code),
    failureCount: 0,
    expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MS),
  };
  await database
    .insertInto('signInCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();

  // Sent during the request, because a job would store the plain code in its payload.
  const { formatSubject, formatText } = accountsTranslations[language].codeMails[purpose];
  try {
    await mailer.sendMail({
      to: email,
      subject: formatSubject(code),
      text: `${formatText(code)} ${accountsTranslations[language].codeFooter}`,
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

/** Consumes the code and runs `operation` in one transaction. If `operation` throws, the code stays valid. */
export function redeemEmailCode<Result>(
  dependencies: Dependencies,
  { code, ...scope }: CodeScope & { code: string },
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { database, clock, secretKey } = dependencies;
  const codeHash = hashScopedCode(secretKey, scope, code);
  return limitFailures(dependencies, FAILURES_PER_EMAIL, scope.email, async () => {
    const redemption = await database.transaction().execute(async (transaction) => {
      if (!(await consumeCode(transaction, clock.now(), scope.email, codeHash))) {
        // Throwing here would roll back the failure count.
        return null;
      }
      return { result: await operation(transaction) };
    });
    if (redemption === null) {
      throw new ApiError('SIGN_IN_CODE_INVALID');
    }
    return redemption.result;
  });
}

import { timingSafeEqual } from 'node:crypto';
import { LONG_SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '@brf/contract/core/accounts';
import { ApiError } from '@brf/contract/errors';
import type { Language } from '@brf/contract/values/fields';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../infrastructure/clock.ts';
import {
  acquireTransactionLock,
  type Transaction,
} from '../../infrastructure/database/database.ts';
import { generateNumericCode, hashCode } from '../../infrastructure/secrets.ts';
import { accountsTranslations } from './translations.ts';

// Anyone can request codes for an address and guess them. After a few requests or wrong guesses, the
// address therefore gets long codes, which need no limit on guesses and so cannot be blocked.

const SHORT_CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_SHORT_CODE_FAILURE_COUNT = 5;
const MAX_SHORT_CODE_COUNT = 5;
const MAX_SEND_COUNT = 10;
const SENDS_PER_IP_ADDRESS = { name: 'sign-in-sends-per-ip', maxCountPerHour: 1000 };

/** An address has one code per purpose at a time. The code is valid only for the same user. */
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

/** Replaces the stored code. A long one is valid for as long as `MAX_SEND_COUNT` can refuse the next. */
async function issueCode(
  transaction: Transaction,
  { clock, secretKey }: Dependencies,
  scope: CodeScope,
): Promise<{ code: string; isLong: boolean }> {
  const { email, purpose } = scope;
  await acquireTransactionLock(transaction, `email-code:${email}`);
  const now = clock.now();
  const { failureCount = 0, sendCount = 0 } =
    (await transaction
      .selectFrom('signInCodes')
      .select(['failureCount', 'sendCount'])
      .where((builder) => builder.and({ email, purpose }))
      .where('countedUntil', '>', now)
      .forUpdate()
      .executeTakeFirst()) ?? {};
  if (sendCount >= MAX_SEND_COUNT) {
    throw new ApiError('TOO_MANY_EMAIL_CODES');
  }

  const isLong = failureCount >= MAX_SHORT_CODE_FAILURE_COUNT || sendCount >= MAX_SHORT_CODE_COUNT;
  const code = generateNumericCode(isLong ? LONG_SIGN_IN_CODE_LENGTH : SIGN_IN_CODE_LENGTH);
  const values = {
    codeHash: hashScopedCode(secretKey, scope, code),
    isLong,
    failureCount,
    sendCount: sendCount + 1,
    expiresAt: addMilliseconds(now, isLong ? HOUR_MS : SHORT_CODE_LIFETIME_MS),
    countedUntil: addMilliseconds(now, HOUR_MS),
  };
  await transaction
    .insertInto('signInCodes')
    .values({ email, purpose, ...values })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
  return { code: isLong ? code.replace(/\d{4}(?=\d)/g, '$& ') : code, isLong };
}

/** It never reads `users`, so the response cannot reveal whether the address has an account. */
export async function sendEmailCode(
  dependencies: Dependencies,
  scope: CodeScope,
  { language, ipAddress }: { language: Language; ipAddress: string },
): Promise<void> {
  const { database, mailer } = dependencies;
  await recordAttempt(dependencies, SENDS_PER_IP_ADDRESS, ipAddress);
  const { code, isLong } = await database
    .transaction()
    .execute((transaction) => issueCode(transaction, dependencies, scope));

  // Sent during the request, because a job would store the plain code in its payload.
  const texts = accountsTranslations[language];
  const { formatSubject, formatText } = texts.codeMails[scope.purpose];
  try {
    await mailer.sendMail({
      to: scope.email,
      subject: formatSubject(code),
      text: `${formatText(code)} ${isLong ? texts.longCodeValidity : texts.codeValidity}\n\n${texts.codeFooter}`,
    });
  } catch (cause) {
    throw new ApiError('MAIL_UNAVAILABLE', {}, { cause });
  }
}

/** Deletes the code and its counts if `codeHash` matches, and counts a failure if it does not. */
async function consumeCode(
  transaction: Transaction,
  now: Date,
  { email, purpose }: CodeScope,
  codeHash: Buffer,
): Promise<boolean> {
  const storedCode = await transaction
    .selectFrom('signInCodes')
    .select(['codeHash', 'failureCount'])
    .where((builder) => builder.and({ email, purpose }))
    .where('expiresAt', '>', now)
    .where((builder) =>
      builder('isLong', '=', true).or('failureCount', '<', MAX_SHORT_CODE_FAILURE_COUNT),
    )
    .forUpdate()
    .executeTakeFirst();
  if (storedCode === undefined) {
    return false;
  }
  if (!timingSafeEqual(storedCode.codeHash, codeHash)) {
    await transaction
      .updateTable('signInCodes')
      .set({ failureCount: storedCode.failureCount + 1 })
      .where((builder) => builder.and({ email, purpose }))
      .execute();
    return false;
  }
  await transaction
    .deleteFrom('signInCodes')
    .where((builder) => builder.and({ email, purpose }))
    .execute();
  return true;
}

/** Consumes the code and runs `operation` in one transaction. If `operation` throws, the code stays valid. */
export async function redeemEmailCode<Result>(
  { database, clock, secretKey }: Dependencies,
  { code, ...scope }: CodeScope & { code: string },
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const codeHash = hashScopedCode(secretKey, scope, code);
  const redemption = await database.transaction().execute(async (transaction) => {
    if (!(await consumeCode(transaction, clock.now(), scope, codeHash))) {
      // Throwing here would roll back the failure count.
      return null;
    }
    return { result: await operation(transaction) };
  });
  if (redemption === null) {
    throw new ApiError('SIGN_IN_CODE_INVALID');
  }
  return redemption.result;
}

import { ApiError } from '@brf/contract/errors';
import { lockSession } from '../../../core/accounts/sessions.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import { addMilliseconds, MINUTE_MS } from '../../../infrastructure/clock.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { HouseholdActor } from '../../../infrastructure/http/actor.ts';
import { processConcurrently } from '../../../infrastructure/jobs/process-concurrently.ts';
import { generateToken, hashToken } from '../../../infrastructure/secrets.ts';
import { callLockVendor, ignoreVendorFailure } from './call-lock-vendor.ts';

export const RETURN_PATH_PREFIX = '/lock-accounts/return/';

const ATTEMPT_LIFETIME_MS = 30 * MINUTE_MS;
const ATTEMPTS_PER_HOUSEHOLD = { name: 'lock-connections-per-household', maxCountPerHour: 10 };

export async function startConnection(
  dependencies: Dependencies,
  { householdId, sessionId }: HouseholdActor,
): Promise<{ url: string }> {
  const { database, clock, publicUrl } = dependencies;
  await recordAttempt(dependencies, ATTEMPTS_PER_HOUSEHOLD, householdId);
  const returnToken = generateToken();
  const page = await callLockVendor(dependencies, (vendor) =>
    vendor.createConnectPage(publicUrl + RETURN_PATH_PREFIX + returnToken),
  );
  await database.transaction().execute(async (transaction) => {
    await lockSession(transaction, sessionId);
    await transaction
      .insertInto('lockConnectionAttempts')
      .values({
        sessionId,
        vendorPageId: page.id,
        returnTokenHash: hashToken(returnToken),
        expiresAt: addMilliseconds(clock.now(), ATTEMPT_LIFETIME_MS),
      })
      .execute();
  });
  return { url: page.url };
}

/**
 * Returns the result code for the browser that comes back from the vendor's page. The code is valid
 * only if this is the link's sole visit and an account is already connected. Whoever started the
 * attempt can therefore neither fetch a code in advance nor poll for one.
 */
export async function recordReturn(
  dependencies: Dependencies,
  returnToken: string,
): Promise<string> {
  const { database } = dependencies;
  const resultCode = generateToken();
  const attempt = await database
    .selectFrom('lockConnectionAttempts')
    .select(['id', 'vendorPageId'])
    .where('returnTokenHash', '=', hashToken(returnToken))
    .executeTakeFirst();
  if (attempt === undefined) {
    return resultCode;
  }

  const accountId = await callLockVendor(dependencies, (vendor) =>
    vendor.findConnectedAccountId(attempt.vendorPageId),
  ).catch(ignoreVendorFailure);
  await database.transaction().execute(async (transaction) => {
    const stored = await transaction
      .selectFrom('lockConnectionAttempts')
      .select('hasReturned')
      .where('id', '=', attempt.id)
      .forUpdate()
      .executeTakeFirst();
    const isValid = stored?.hasReturned === false && accountId !== null;
    await transaction
      .updateTable('lockConnectionAttempts')
      .set({ hasReturned: true, resultCodeHash: isValid ? hashToken(resultCode) : null })
      .where('id', '=', attempt.id)
      .execute();
  });
  return resultCode;
}

/** Invalidates `resultCode`, and returns the id of the vendor's page that it was issued for. */
export async function consumeResultCode(
  database: Database,
  now: Date,
  sessionId: string,
  resultCode: string,
): Promise<string> {
  const { vendorPageId } = await database
    .updateTable('lockConnectionAttempts')
    .set({ resultCodeHash: null })
    .where('resultCodeHash', '=', hashToken(resultCode))
    .where('sessionId', '=', sessionId)
    .where('expiresAt', '>', now)
    .returning('vendorPageId')
    .executeTakeFirstOrThrow(() => new ApiError('LOCK_CONNECTION_FAILED'));
  return vendorPageId;
}

async function deleteAttempt(
  dependencies: Dependencies,
  { id, vendorPageId }: { id: string; vendorPageId: string },
): Promise<void> {
  const { database } = dependencies;
  await callLockVendor(dependencies, async (vendor) => {
    const accountId = await vendor.findConnectedAccountId(vendorPageId);
    const connection = await database
      .selectFrom('lockConnections')
      .select('id')
      .where('vendorAccountId', '=', accountId)
      .executeTakeFirst();
    if (accountId !== null && connection === undefined) {
      await vendor.deleteAccount(accountId);
    }
    await vendor.deleteConnectPage(vendorPageId);
  });
  await database.deleteFrom('lockConnectionAttempts').where('id', '=', id).execute();
}

/** Also deletes the vendor's page, and an account that was connected on it but belongs to no household. */
export async function deleteExpiredConnectionAttempts(dependencies: Dependencies): Promise<void> {
  // The extra minute lets a completion that started just before the expiry save its connection.
  const attempts = await dependencies.database
    .selectFrom('lockConnectionAttempts')
    .select(['id', 'vendorPageId'])
    .where('expiresAt', '<=', addMilliseconds(dependencies.clock.now(), -MINUTE_MS))
    .execute();
  await processConcurrently(attempts, (attempt) =>
    deleteAttempt(dependencies, attempt).catch(ignoreVendorFailure),
  );
}

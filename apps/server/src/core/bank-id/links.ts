import {
  bankIdLink,
  type BankIdResult,
  type getBankIdLinkEndpoint,
  type signInWithBankIdEndpoint,
} from '@brf/contract/core/bank-id';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { Actor } from '../../infrastructure/http/actor.ts';
import { endBankIdSessions, markSessionVerified, notifyOtherDevices } from '../accounts/devices.ts';
import type { NewSession } from '../accounts/sessions.ts';
import { signInDevice } from '../accounts/sign-in.ts';
import { lockUser } from '../accounts/users.ts';
import { consumeAttempt } from './attempts.ts';
import { bankIdTranslations } from './translations.ts';

const UNDO_PERIOD_MS = 7 * DAY_MS;

export function signInWithBankId(
  dependencies: Dependencies,
  { language, deviceName, ...result }: ParsedInput<typeof signInWithBankIdEndpoint>,
): Promise<NewSession> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const personalIdHash = await consumeAttempt(
      transaction,
      dependencies.clock.now(),
      null,
      result,
    );
    // The lock makes a concurrent unlinking wait, and then end the new session.
    const { userId } = await transaction
      .selectFrom('bankIdLinks')
      .select('userId')
      .where('personalIdHash', '=', personalIdHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new ApiError('BANK_ID_NOT_LINKED'));
    return signInDevice(transaction, dependencies, {
      userId,
      deviceName,
      language,
      isBankIdVerified: true,
    });
  });
}

function announceLinkChange(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: Actor,
  change: 'linked' | 'unlinked',
): Promise<void> {
  return notifyOtherDevices(transaction, dependencies, actor, {
    path: bankIdLink.buildPath({}),
    getText: (language) => bankIdTranslations[language][change],
    sendsMail: true,
  });
}

export async function linkBankId(
  dependencies: Dependencies,
  actor: Actor,
  result: BankIdResult,
): Promise<void> {
  const { userId, sessionId } = actor;
  await dependencies.database.transaction().execute(async (transaction) => {
    const now = dependencies.clock.now();
    await lockUser(transaction, actor);
    const personalIdHash = await consumeAttempt(transaction, now, sessionId, result);
    const link = await transaction
      .selectFrom('bankIdLinks')
      .select('personalIdHash')
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (link !== undefined && !link.personalIdHash.equals(personalIdHash)) {
      throw new ApiError('BANK_ID_MISMATCH');
    }
    if (link === undefined) {
      const sessionCreatedAt = transaction
        .selectFrom('sessions')
        .select('createdAt')
        .where('id', '=', sessionId);
      await transaction
        .insertInto('bankIdLinks')
        .values({ userId, personalIdHash, linkedAt: now, sessionCreatedAt })
        .onConflict((conflict) => conflict.doNothing())
        .returning('userId')
        .executeTakeFirstOrThrow(() => new ApiError('BANK_ID_TAKEN'));
      await announceLinkChange(transaction, dependencies, actor, 'linked');
    }
    await markSessionVerified(transaction, actor);
  });
}

/** An officer's link can be removed only with BankID, or for a week by a session that is older than the one that made it. */
export async function getBankIdLink(
  database: Database,
  { clock, identityProvider }: Dependencies,
  { userId, sessionId }: Actor,
): Promise<EndpointResult<typeof getBankIdLinkEndpoint>> {
  const { linkedAt, isBankIdVerified, isOlderSession, isOfficer } = await database
    .selectFrom('sessions')
    .leftJoin('bankIdLinks', 'bankIdLinks.userId', 'sessions.userId')
    .select([
      'linkedAt',
      'isBankIdVerified',
      sql<boolean>`created_at < session_created_at`.as('isOlderSession'),
      sql<boolean>`exists (select from role_assignments where user_id = ${userId} and role <> 'caretaker')`.as(
        'isOfficer',
      ),
    ])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('UNAUTHENTICATED'));
  const canUndo =
    linkedAt !== null && isOlderSession && clock.now() < addMilliseconds(linkedAt, UNDO_PERIOD_MS);
  return {
    isAvailable: identityProvider !== null,
    linkedAt,
    isSessionVerified: isBankIdVerified,
    canUnlink: linkedAt !== null && (isBankIdVerified || canUndo || !isOfficer),
  };
}

export async function deleteBankIdLink(
  transaction: Transaction,
  userId: string,
  excludedSessionId: string | null,
): Promise<void> {
  await transaction.deleteFrom('bankIdLinks').where('userId', '=', userId).execute();
  await endBankIdSessions(transaction, userId, excludedSessionId);
}

export async function unlinkBankId(dependencies: Dependencies, actor: Actor): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, actor);
    const { linkedAt, canUnlink } = await getBankIdLink(transaction, dependencies, actor);
    if (linkedAt === null) {
      return;
    }
    if (!canUnlink) {
      throw new ApiError('BANK_ID_REQUIRED');
    }
    await announceLinkChange(transaction, dependencies, actor, 'unlinked');
    await deleteBankIdLink(transaction, actor.userId, actor.sessionId);
  });
}

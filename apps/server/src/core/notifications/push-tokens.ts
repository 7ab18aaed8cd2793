import type { Dependencies } from '../../dependencies.ts';
import { acquireTransactionLock } from '../../infrastructure/database/database.ts';
import type { Actor } from '../../infrastructure/http/actor.ts';
import { lockSession } from '../accounts/sessions.ts';

/** A token belongs to one session, so a phone never receives the pushes of its previous account. */
export async function registerPushToken(
  { database }: Dependencies,
  { sessionId }: Actor,
  pushToken: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockSession(transaction, sessionId);
    await acquireTransactionLock(transaction, `push-token:${pushToken}`);
    await transaction.deleteFrom('pushTokens').where('pushToken', '=', pushToken).execute();
    await transaction
      .insertInto('pushTokens')
      .values({ sessionId, pushToken })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ pushToken }))
      .execute();
  });
}

import type { Database } from '../../src/infrastructure/database/database.ts';
import { hashToken } from '../../src/infrastructure/secrets.ts';
import { callDuringTransaction } from './call-during-transaction.ts';

/** Commits the session's deletion once the request is authenticated and waits for the session's row lock. */
export async function callDuringSignOut(
  database: Database,
  { token }: { token: string },
  sendRequest: () => Promise<unknown>,
) {
  await callDuringTransaction(
    database,
    (transaction) =>
      transaction.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute(),
    sendRequest,
  );
}

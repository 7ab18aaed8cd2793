import type { Dependencies } from '../../../dependencies.ts';
import { addMilliseconds, HOUR_MS } from '../../../infrastructure/clock.ts';
import { processConcurrently } from '../../../infrastructure/jobs/process-concurrently.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { selectLiveKeypadCodes } from '../guests/keypad-codes.ts';
import { hasOpenGuestAccess } from '../guests/open-guest-accesses.ts';
import { syncKeypadCodes } from '../guests/sync-keypad-codes.ts';
import { callLockVendor, ignoreVendorFailure } from './call-lock-vendor.ts';
import { saveVendorReport } from './lock-reports.ts';

interface Connection {
  id: string;
  householdId: string;
  vendorAccountId: string;
}

async function refreshLocks(dependencies: Dependencies, connection: Connection): Promise<void> {
  const { database, clock } = dependencies;
  const fetchedAt = clock.now();
  const locks = await callLockVendor(dependencies, (vendor) =>
    vendor.listLocks(connection.vendorAccountId),
  );
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('lockConnections')
      .set({ syncedAt: fetchedAt })
      .where('id', '=', connection.id)
      .execute();
    for (const lock of locks) {
      await saveVendorReport(transaction, fetchedAt, lock);
    }
    await publishChange(transaction, { householdId: connection.householdId, topic: 'locks' });
  });
}

/** Waits for the keypad codes, because the vendor cannot remove a code once the account is deleted. */
async function deleteConnection(dependencies: Dependencies, connection: Connection): Promise<void> {
  const { database, clock } = dependencies;
  const liveCode = await selectLiveKeypadCodes(database, clock.now())
    .where('locks.connectionId', '=', connection.id)
    .executeTakeFirst();
  if (liveCode !== undefined) {
    return;
  }
  await callLockVendor(dependencies, (vendor) => vendor.deleteAccount(connection.vendorAccountId));
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('lockConnections').where('id', '=', connection.id).execute();
    await publishChange(transaction, { householdId: connection.householdId, topic: 'locks' });
  });
}

export async function syncConnection(
  dependencies: Dependencies,
  connectionId: string,
): Promise<void> {
  const connection = await dependencies.database
    .selectFrom('lockConnections')
    .select(['id', 'householdId', 'vendorAccountId', 'endedAt'])
    .where('id', '=', connectionId)
    .executeTakeFirst();
  if (connection === undefined) {
    return;
  }
  await syncKeypadCodes(dependencies, connectionId);
  if (connection.endedAt === null) {
    await refreshLocks(dependencies, connection);
  } else {
    await deleteConnection(dependencies, connection);
  }
}

/** Syncs each connection that has ended, has an unconfirmed keypad code, or was last synced an hour ago. */
export async function syncDueConnections(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const unconfirmedCodes = selectLiveKeypadCodes(database, now)
    .clearSelect()
    .select('locks.connectionId')
    .where((builder) =>
      builder('status', '<>', 'set').or(builder.not(hasOpenGuestAccess(database, now))),
    );
  const connections = await database
    .selectFrom('lockConnections')
    .select('id')
    .where((builder) =>
      builder('endedAt', 'is not', null)
        .or('syncedAt', '<=', addMilliseconds(now, -HOUR_MS))
        .or('id', 'in', unconfirmedCodes),
    )
    .execute();
  await processConcurrently(connections, ({ id }) =>
    syncConnection(dependencies, id).catch(ignoreVendorFailure),
  );
}

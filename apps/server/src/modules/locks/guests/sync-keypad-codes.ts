import type { Dependencies } from '../../../dependencies.ts';
import type { KeypadCodeStatus } from '../../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import type {
  LockVendor,
  VendorKeypadCode,
} from '../../../integrations/lock-vendor/lock-vendor.ts';
import { callLockVendor, ignoreVendorFailure } from '../connections/call-lock-vendor.ts';
import { selectLiveKeypadCodes, type LiveKeypadCode } from './keypad-codes.ts';
import { hasOpenGuestAccess } from './open-guest-accesses.ts';

type SyncedCode = LiveKeypadCode & { isAccessOpen: boolean };

async function findVendorCode(
  vendor: LockVendor,
  { id, vendorLockId, vendorCodeId }: SyncedCode,
): Promise<VendorKeypadCode | undefined> {
  const codes = await vendor.listKeypadCodes(vendorLockId);
  return codes.find((code) => code.id === vendorCodeId || code.reference === id);
}

/** Requests the removal of a code whose access has ended. Returns null while that is unconfirmed. */
async function reconcileCode(
  vendor: LockVendor,
  code: SyncedCode,
): Promise<KeypadCodeStatus | null> {
  const vendorCode = await findVendorCode(vendor, code);
  if (code.isAccessOpen) {
    return vendorCode === undefined || vendorCode.status === 'removing'
      ? 'failed'
      : vendorCode.status;
  }
  if (vendorCode === undefined) {
    return 'revoked';
  }
  if (vendorCode.status !== 'removing') {
    await vendor.deleteKeypadCode(vendorCode.id);
  }
  return (await findVendorCode(vendor, code)) === undefined ? 'revoked' : null;
}

async function saveStatus(
  { database, clock }: Dependencies,
  { id, householdId }: SyncedCode,
  status: KeypadCodeStatus,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('keypadCodes')
      .set({ status, revokedAt: status === 'revoked' ? clock.now() : null })
      .where('id', '=', id)
      .where('status', '<>', 'revoked')
      .execute();
    await publishChange(transaction, { householdId, topic: 'guest-accesses' });
  });
}

/** A code whose vendor call fails delays no other code, and `syncDueConnections` retries it. */
export async function syncKeypadCodes(
  dependencies: Dependencies,
  connectionId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const codes = await selectLiveKeypadCodes(database, now)
    .select(hasOpenGuestAccess(database, now).as('isAccessOpen'))
    .where('locks.connectionId', '=', connectionId)
    .where((builder) => builder('creatingUntil', 'is', null).or('creatingUntil', '<=', now))
    .execute();
  for (const code of codes) {
    const status = await callLockVendor(dependencies, (vendor) =>
      reconcileCode(vendor, code),
    ).catch(ignoreVendorFailure);
    if (status !== null) {
      await saveStatus(dependencies, code, status);
    }
  }
}

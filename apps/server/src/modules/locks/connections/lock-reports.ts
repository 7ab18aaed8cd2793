import type { Database } from '../../../infrastructure/database/database.ts';
import type { VendorLock } from '../../../integrations/lock-vendor/lock-vendor.ts';

// Reports can arrive in any order, so each is saved only if no later one is stored.

export async function saveReportedState(
  database: Database,
  reportedAt: Date,
  vendorLockId: string,
  isLocked: boolean,
): Promise<void> {
  await database
    .updateTable('locks')
    .set({ isReportedLocked: isLocked, stateReportedAt: reportedAt })
    .where('vendorLockId', '=', vendorLockId)
    .where((builder) =>
      builder('stateReportedAt', 'is', null).or('stateReportedAt', '<=', reportedAt),
    )
    .execute();
}

export async function saveReportedBattery(
  database: Database,
  reportedAt: Date,
  vendorLockId: string,
  batteryPercent: number,
): Promise<void> {
  await database
    .updateTable('locks')
    .set({ batteryPercent, batteryReportedAt: reportedAt })
    .where('vendorLockId', '=', vendorLockId)
    .where((builder) =>
      builder('batteryReportedAt', 'is', null).or('batteryReportedAt', '<=', reportedAt),
    )
    .execute();
}

/**
 * Saves a lock from the vendor's list, which corrects what a lost event left stale. An unchanged
 * state keeps its time, because the vendor's cached value must not override a failed command.
 */
export async function saveVendorReport(
  database: Database,
  fetchedAt: Date,
  { id, hasKeypad, isLocked, batteryPercent }: VendorLock,
): Promise<void> {
  const stored = await database
    .updateTable('locks')
    .set({ hasKeypad })
    .where('vendorLockId', '=', id)
    .returning('isReportedLocked')
    .executeTakeFirst();
  if (isLocked !== null && isLocked !== stored?.isReportedLocked) {
    await saveReportedState(database, fetchedAt, id, isLocked);
  }
  if (batteryPercent !== null) {
    await saveReportedBattery(database, fetchedAt, id, batteryPercent);
  }
}

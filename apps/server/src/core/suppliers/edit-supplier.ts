import type { AuditAction } from '@brf/contract/audit-log';
import { ApiError } from '@brf/contract/errors';
import type { DatabaseDependencies } from '../../dependencies.ts';
import {
  acquireTransactionLock,
  type Database,
  type Transaction,
} from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChangeToAudiences } from '../../infrastructure/realtime/publish.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';
import { getAssociationSupplier, getSupplier, type SupplierRow } from './read-suppliers.ts';

/** The operator acts for no single association. */
export type SupplierEditor = MemberActor | 'operator';

export async function lockSupplier(transaction: Transaction, supplierId: string): Promise<void> {
  await acquireTransactionLock(transaction, `supplier:${supplierId}`);
}

/** Publishes to every association that uses the supplier. */
export async function publishSupplierChange(
  transaction: Transaction,
  supplierId: string,
): Promise<void> {
  const audiences = await transaction
    .selectFrom('associationSuppliers')
    .select('associationId')
    .where('supplierId', '=', supplierId)
    .execute();
  await publishChangeToAudiences(transaction, audiences, { topic: 'suppliers' });
  await publishChangeToAudiences(transaction, audiences, { topic: 'contacts' });
}

export async function getEditableSupplier(
  database: Database,
  editor: SupplierEditor,
  supplierId: string,
): Promise<SupplierRow> {
  if (editor === 'operator') {
    return getSupplier(database, supplierId);
  }
  const supplier = await getAssociationSupplier(database, editor, supplierId);
  if (supplier.isShared) {
    throw new ApiError('SUPPLIER_SHARED', { supplierId });
  }
  return supplier;
}

/** Runs `applyEdit` in a transaction that checks access, publishes the change and audits an admin's action. */
export async function editSupplier<Result>(
  { database, clock }: DatabaseDependencies,
  editor: SupplierEditor,
  { supplierId, action }: { supplierId: string; action: AuditAction },
  applyEdit: (transaction: Transaction, supplier: SupplierRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockSupplier(transaction, supplierId);
    const supplier = await getEditableSupplier(transaction, editor, supplierId);
    const result = await applyEdit(transaction, supplier);
    if (editor !== 'operator') {
      await recordAuditEvent(transaction, clock, editor, action, supplier.name);
    }
    await publishSupplierChange(transaction, supplierId);
    return result;
  });
}

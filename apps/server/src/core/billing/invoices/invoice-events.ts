import type { Selectable } from 'kysely';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';

export type InvoiceRow = Selectable<DB['invoices']>;

export async function publishInvoiceChange(
  transaction: Transaction,
  { associationId, payeeId, householdId, buyerMembershipId }: InvoiceRow,
): Promise<void> {
  if (buyerMembershipId !== null) {
    await publishChange(transaction, { membershipId: buyerMembershipId, topic: 'billing' });
  } else if (householdId !== null) {
    await publishChange(transaction, { householdId, topic: 'billing' });
  }
  if (payeeId === associationId) {
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'accounting' });
  }
}

/** Replaces a live update per invoice after bulk work. */
export async function publishBulkInvoiceChange(
  transaction: Transaction,
  associationId: string,
): Promise<void> {
  await publishChange(transaction, { associationId, topic: 'billing' });
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'accounting' });
}

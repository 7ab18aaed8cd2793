import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';

export function publishDeliveryChange(
  transaction: Transaction,
  associationId: string,
): Promise<void> {
  return publishChange(transaction, { staffOfAssociationId: associationId, topic: 'deliveries' });
}

import { OPEN_SERVICE_STATUSES } from '@brf/contract/modules/service-orders';
import type { SelectQueryBuilder } from 'kysely';
import type { DataSubject, PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { cancelLockedOrder } from './order-status.ts';
import { lockUserOrders, selectServiceOrders } from './orders.ts';

function selectOwnOrderIds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'serviceOrders', { id: string }> {
  return database
    .selectFrom('serviceOrders')
    .select('id')
    .where('membershipId', 'in', user.membershipIds);
}

async function cancelOpenServiceOrders(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  await lockUserOrders(transaction, userId);
  const orders = await selectServiceOrders(transaction)
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_SERVICE_STATUSES)
    .where('isSent', '=', true)
    .execute();
  for (const order of orders) {
    await cancelLockedOrder(transaction, dependencies, order, 'membership_ended');
  }
}

export const serviceOrdersPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    serviceOrders: database
      .selectFrom('serviceOrders')
      .select([
        'id',
        'associationId',
        'membershipId',
        'householdId',
        'supplierId',
        'status',
        'serviceName',
        'labourPercent',
        'deductionType',
        'description',
        'preferredDate',
        'grossOre',
        'labourOre',
        'deductionOre',
        'deductionDate',
        'cancelReason',
        'isOwnershipConfirmed',
        'confirmedAt',
        'supplierRemindedAt',
        'disputedAt',
        'invoiceId',
        'firstOrderId',
        'intervalWeeks',
        'isSent',
        'createdAt',
      ])
      .where('membershipId', 'in', user.membershipIds),
    serviceSeries: database
      .selectFrom('serviceSeries')
      .selectAll()
      .where('firstOrderId', 'in', selectOwnOrderIds(database, user)),
  }),
  async eraseRows(transaction, user, dependencies) {
    await cancelOpenServiceOrders(transaction, dependencies, user.userId);
    await transaction
      .deleteFrom('serviceSeries')
      .where('firstOrderId', 'in', selectOwnOrderIds(transaction, user))
      .execute();
    await transaction
      .updateTable('serviceOrders')
      .set({ description: '', personalIdHash: null })
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

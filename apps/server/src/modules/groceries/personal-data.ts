import type { SelectQueryBuilder } from 'kysely';
import type { DataSubject, PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

function selectOwnOrderIds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'groceryOrders', { id: string }> {
  return database
    .selectFrom('groceryOrders')
    .select('id')
    .where('membershipId', 'in', user.membershipIds);
}

export const groceriesPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    groceryOrders: database
      .selectFrom('groceryOrders')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
    groceryOrderItems: database
      .selectFrom('groceryOrderItems')
      .selectAll()
      .where('orderId', 'in', selectOwnOrderIds(database, user)),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .updateTable('groceryOrders')
      .set({ note: '' })
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

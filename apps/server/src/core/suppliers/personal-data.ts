import type { PersonalDataRules } from '../features/personal-data-rules.ts';

export const suppliersPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    orderMessages: database
      .selectFrom('orderMessages')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .deleteFrom('orderMessages')
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

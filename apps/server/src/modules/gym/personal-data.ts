import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';

export const gymPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    gymSubscriptions: database
      .selectFrom('gymSubscriptions')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .deleteFrom('gymSubscriptions')
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

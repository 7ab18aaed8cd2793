import type { PersonalDataRules } from '../features/personal-data-rules.ts';

export const userBlocksPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    userBlocks: database
      .selectFrom('userBlocks')
      .selectAll()
      .where('blockerUserId', '=', user.userId),
  }),
  async eraseRows(transaction, user) {
    await transaction.deleteFrom('userBlocks').where('blockerUserId', '=', user.userId).execute();
    await transaction.deleteFrom('userBlocks').where('blockedUserId', '=', user.userId).execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

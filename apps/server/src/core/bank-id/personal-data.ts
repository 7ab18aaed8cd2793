import type { PersonalDataRules } from '../features/personal-data-rules.ts';

export const bankIdPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    bankIdLinks: database
      .selectFrom('bankIdLinks')
      .select('linkedAt')
      .where('userId', '=', user.userId),
  }),
  async eraseRows(transaction, user) {
    await transaction.deleteFrom('bankIdLinks').where('userId', '=', user.userId).execute();
  },
  erasedTopics: [],
  async deleteExpiredRows(database, now) {
    await database.deleteFrom('bankIdAttempts').where('expiresAt', '<=', now).execute();
  },
};

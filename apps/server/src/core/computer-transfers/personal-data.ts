import type { PersonalDataRules } from '../features/personal-data-rules.ts';

export const computerTransfersPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    computerTransfers: database
      .selectFrom('computerTransfers')
      .select(['membershipId', 'direction', 'path', 'fileName', 'expiresAt'])
      .where('membershipId', 'in', user.membershipIds),
  }),
  // The rows are deleted with the user's sessions.
  eraseRows: null,
  erasedTopics: [],
  async deleteExpiredRows(database, now) {
    await database.deleteFrom('computerTransfers').where('expiresAt', '<=', now).execute();
  },
};

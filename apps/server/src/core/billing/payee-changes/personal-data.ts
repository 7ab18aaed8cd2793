import type { PersonalDataRules } from '../../features/personal-data-rules.ts';

export const payeeChangesPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    payeeChanges: database
      .selectFrom('payeeChanges')
      .selectAll()
      .where('requesterUserId', '=', user.userId),
  }),
  eraseRows: null,
  erasedTopics: [],
  deleteExpiredRows: null,
};

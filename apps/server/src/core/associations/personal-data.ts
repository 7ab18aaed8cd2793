import type { PersonalDataRules } from '../features/personal-data-rules.ts';

export const associationsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    associations: database
      .selectFrom('associations')
      .selectAll()
      .where('id', 'in', user.associationIds),
  }),
  eraseRows: null,
  erasedTopics: [],
  deleteExpiredRows: null,
};

import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';

export const dutiesPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    duties: database
      .selectFrom('duties')
      .select(['id', 'title', 'dueOn'])
      .where('responsibleId', 'in', user.membershipIds),
  }),
  eraseRows: null,
  erasedTopics: [],
  deleteExpiredRows: null,
};

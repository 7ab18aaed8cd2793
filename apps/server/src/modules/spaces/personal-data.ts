import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';

export const spacesPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    spaceContracts: database
      .selectFrom('spaceContracts')
      .select(['id', 'spaceId', 'startsOn', 'endsOn'])
      .where('householdId', 'in', user.householdIds),
    spaceQueueEntries: database
      .selectFrom('spaceQueueEntries')
      .select(['type', 'joinedOn'])
      .where('householdId', 'in', user.householdIds),
  }),
  eraseRows: null,
  erasedTopics: [],
  deleteExpiredRows: null,
};

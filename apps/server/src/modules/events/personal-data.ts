import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';

/** A sign-up belongs to the household and names no person, so an account deletion leaves it. */
export const eventsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    eventSignUps: database
      .selectFrom('eventSignUps')
      .innerJoin('events', 'events.id', 'eventSignUps.eventId')
      .select(['title', 'startsAt', 'personCount', 'eventSignUps.createdAt'])
      .where('householdId', 'in', user.householdIds.where('endedAt', 'is', null)),
  }),
  eraseRows: null,
  erasedTopics: [],
  deleteExpiredRows: null,
};

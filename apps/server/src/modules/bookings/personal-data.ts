import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';

export const bookingsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    bookings: database
      .selectFrom('bookings')
      .selectAll()
      .where('creatorMembershipId', 'in', user.membershipIds),
    bookingPins: database
      .selectFrom('bookingPins')
      .select(['householdId', 'creatorMembershipId'])
      .where('creatorMembershipId', 'in', user.membershipIds),
    waitlistEntries: database
      .selectFrom('waitlistEntries')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .deleteFrom('waitlistEntries')
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: [],
  async deleteExpiredRows(database, now) {
    await database.deleteFrom('waitlistEntries').where('endsAt', '<=', now).execute();
    await database
      .deleteFrom('wallScreens')
      .where('tokenHash', 'is', null)
      .where('codeExpiresAt', '<=', now)
      .execute();
  },
};

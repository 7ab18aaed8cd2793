import { sql, type Expression } from 'kysely';
import type { DataSubject, PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import type { Database } from '../../infrastructure/database/database.ts';

/** The whole months in which the household lived in the apartment, until the membership ended. */
function selectOwnMeterReadings(database: Database, user: DataSubject): Expression<object> {
  const firstMonth = sql<string>`to_char(households.starts_on - 1 + interval '1 month', 'YYYY-MM')`;
  const endDate = sql<string | null>`least(households.ends_on, memberships.ended_at::date)`;
  return database
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'memberships.householdId')
    .innerJoin('meterReadings', 'meterReadings.apartmentId', 'households.apartmentId')
    .selectAll('meterReadings')
    .distinct()
    .where('memberships.userId', '=', user.userId)
    .where('households.sublessorId', 'is', null)
    .where('month', '>=', firstMonth)
    .where((builder) =>
      builder(endDate, 'is', null).or('month', '<', sql<string>`to_char(${endDate}, 'YYYY-MM')`),
    );
}

export const consumptionPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    meterReadings: selectOwnMeterReadings(database, user),
    leaderboardNames: database
      .selectFrom('leaderboardNames')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .deleteFrom('leaderboardNames')
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

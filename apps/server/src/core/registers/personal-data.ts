import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { DataSubject, PersonalDataRules } from '../features/personal-data-rules.ts';
import { deleteEntries } from './save-entries.ts';

/** The statutory period for which the member register keeps someone who has left. */
const RETENTION_YEARS = 7;

/** The persons that the user's current memberships are linked to. */
export function selectLinkedPersonIds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'memberships', { personId: string | null }> {
  return database
    .selectFrom('memberships')
    .select('personId')
    .where('userId', '=', user.userId)
    .where('endedAt', 'is', null);
}

/** The registers are statutory, so an account deletion keeps them. It withdraws the consent to electronic notices. */
export const registersPersonalDataRules: PersonalDataRules = {
  selectExportedRows(database, user) {
    const personIds = selectLinkedPersonIds(database, user);
    return {
      persons: database.selectFrom('persons').selectAll().where('id', 'in', personIds),
      householdPersons: database
        .selectFrom('householdPersons')
        .selectAll()
        .where('personId', 'in', personIds),
    };
  },
  async eraseRows(transaction, user) {
    await transaction
      .updateTable('persons')
      .set({ noticeConsentOn: null })
      .where('id', 'in', user.membershipIds.clearSelect().select('personId'))
      .execute();
  },
  erasedTopics: [],
  async deleteExpiredRows(database, now) {
    const exitDate = sql<Date>`least(household_persons.ends_on, households.ends_on)`;
    const entries = await database
      .selectFrom('householdPersons')
      .innerJoin('households', 'households.id', 'householdPersons.householdId')
      .select('householdPersons.id')
      .where((builder) =>
        builder('isCancelled', '=', true).or(
          exitDate,
          '<',
          sql<Date>`${now}::timestamptz - make_interval(years => ${RETENTION_YEARS})`,
        ),
      )
      .execute();
    await deleteEntries(
      database,
      entries.map(({ id }) => id),
    );
  },
};

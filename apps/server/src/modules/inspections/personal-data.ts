import { sql } from 'kysely';
import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';

/** An answer is the record of a consent, and is needed for a while after the visit. */
const ANSWER_RETENTION_MS = 365 * DAY_MS;

export const inspectionsPersonalDataRules: PersonalDataRules = {
  selectExportedRows(database, user) {
    // A member who has left the household does not get its later results.
    const visits = database
      .selectFrom('inspectionVisits')
      // Only for speed: an array makes PostgreSQL use the index.
      .where('resultHouseholdId', '=', sql<string>`any(array${user.householdIds})`)
      .where((builder) =>
        builder.exists(
          builder
            .selectFrom('memberships')
            .where('userId', '=', user.userId)
            .whereRef('householdId', '=', 'resultHouseholdId')
            .where(sql<boolean>`(ended_at is null or ended_at > result_on)`),
        ),
      );
    return {
      inspectionRequests: database
        .selectFrom('inspectionRequests')
        .select(['visitId', 'answer', 'note', 'isRecordedByBoard'])
        .where('membershipId', 'in', user.membershipIds),
      inspectionVisits: visits.select(['id', 'result', 'resultOn', 'remark', 'photoId']),
      files: database.selectFrom('files').selectAll().where('id', 'in', visits.select('photoId')),
    };
  },
  async eraseRows(transaction, user) {
    await transaction
      .updateTable('inspectionRequests')
      .set({ note: '' })
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: ['inspections'],
  async deleteExpiredRows(database, now) {
    const cutoffDate = getLocalDate(addMilliseconds(now, -ANSWER_RETENTION_MS), 'UTC');
    await database
      .deleteFrom('inspectionRequests')
      .using(['inspectionVisits', 'inspectionWindows'])
      .whereRef('inspectionVisits.id', '=', 'inspectionRequests.visitId')
      .whereRef('inspectionWindows.id', '=', 'inspectionVisits.windowId')
      .where('date', '<', cutoffDate)
      .execute();
  },
};

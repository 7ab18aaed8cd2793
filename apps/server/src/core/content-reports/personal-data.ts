import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { PersonalDataRules } from '../features/personal-data-rules.ts';

const UNRESOLVED_REPORT_RETENTION_MS = 365 * DAY_MS;

export const contentReportsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    contentReports: database
      .selectFrom('contentReports')
      .select([
        'id',
        'associationId',
        'reporterMembershipId',
        'authorMembershipId',
        'contentType',
        'contentId',
        'reason',
        'note',
        'createdAt',
      ])
      .where('reporterMembershipId', 'in', user.membershipIds)
      .where('associationId', 'in', user.associationIds),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .deleteFrom('contentReports')
      .where('authorMembershipId', 'in', user.membershipIds)
      .where('associationId', 'in', user.associationIds)
      .execute();
    await transaction
      .updateTable('contentReports')
      .set({ note: '' })
      .where('reporterMembershipId', 'in', user.membershipIds)
      .where('associationId', 'in', user.associationIds)
      .execute();
  },
  erasedTopics: ['contentReports'],
  async deleteExpiredRows(database, now) {
    await database
      .deleteFrom('contentReports')
      .where('createdAt', '<=', addMilliseconds(now, -UNRESOLVED_REPORT_RETENTION_MS))
      .execute();
  },
};

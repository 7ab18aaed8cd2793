import type { Expression, Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { DataSubject, PersonalDataRules } from '../features/personal-data-rules.ts';

/** The files that the user uploaded among `fileIds`. The export includes the content of each row of `files`. */
export function selectOwnFiles(
  database: Database,
  user: DataSubject,
  fileIds: Expression<string>,
): SelectQueryBuilder<DB, 'files', Selectable<DB['files']>> {
  return database
    .selectFrom('files')
    .selectAll()
    .where('uploaderMembershipId', 'in', user.membershipIds)
    .where('id', 'in', fileIds);
}

/** The feature that refers to an attached file exports and erases it. */
export const filesPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    files: database
      .selectFrom('files')
      .selectAll()
      .where('uploaderMembershipId', 'in', user.membershipIds)
      .where('status', '=', 'uploaded'),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .updateTable('files')
      .set({ status: 'deleted' })
      .where('uploaderMembershipId', 'in', user.membershipIds)
      .where('status', '=', 'uploaded')
      .execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

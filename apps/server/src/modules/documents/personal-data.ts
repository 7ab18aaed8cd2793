import { sql, type SelectQueryBuilder } from 'kysely';
import { deleteDocumentRows } from '../../core/binder/save-documents.ts';
import type { DataSubject, PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import { selectOwnFiles } from '../../core/files/personal-data.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

/** The documents that the board addressed to the user's household before the membership ended. */
function selectReceivedDocuments(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'documents' | 'memberships', object> {
  return database
    .selectFrom('documents')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.associationId', '=', 'documents.associationId')
        .onRef('memberships.householdId', '=', 'documents.householdId'),
    )
    .distinct()
    .where('memberships.userId', '=', user.userId)
    .where('documents.isFromBoard', '=', true)
    .where('documents.createdAt', '<', sql<Date>`coalesce(memberships.ended_at, 'infinity')`);
}

export const documentsPersonalDataRules: PersonalDataRules = {
  selectExportedRows(database, user) {
    const received = selectReceivedDocuments(database, user);
    const uploads = database
      .selectFrom('documents')
      .where('uploaderMembershipId', 'in', user.membershipIds);
    // What an admin uploads to an apartment's binder is that household's data.
    const ownFileIds = uploads
      .select('fileId')
      .where((builder) => builder('isFromBoard', '=', false).or('apartmentId', 'is', null));
    return {
      documents: uploads
        .selectAll()
        .where('isFromBoard', '=', false)
        .unionAll(received.selectAll('documents')),
      files: selectOwnFiles(database, user, ownFileIds.$asScalar()).union(
        database.selectFrom('files').selectAll().where('id', 'in', received.select('fileId')),
      ),
    };
  },
  async eraseRows(transaction, user) {
    // A document without a household stays with the apartment.
    const documents = await transaction
      .selectFrom('documents')
      .select('id')
      .where('uploaderMembershipId', 'in', user.membershipIds)
      .where('isFromBoard', '=', false)
      .where('householdId', 'is not', null)
      .execute();
    await deleteDocumentRows(
      transaction,
      documents.map(({ id }) => id),
    );
  },
  erasedTopics: ['documents'],
  deleteExpiredRows: null,
};

import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { DataSubject, PersonalDataRules } from '../features/personal-data-rules.ts';
import { selectOwnFiles } from '../files/personal-data.ts';
import { eraseTimelineTexts } from './write-timelines.ts';

const EXPORTED_COLUMNS = [
  'id',
  'timelineId',
  'body',
  'isRemoved',
  'eventType',
  'createdAt',
] as const;

/** What the user wrote for the board, notes included, is about other people and belongs to the association. */
export function selectPersonalMessages(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'timelineEntries', object> {
  return database
    .selectFrom('timelineEntries')
    .where('authorMembershipId', 'in', user.membershipIds)
    .where('kind', '=', 'message')
    .where('isFromBoard', '=', false);
}

export const timelinesPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    timelineEntries: selectPersonalMessages(database, user)
      .select(EXPORTED_COLUMNS)
      .unionAll(
        database
          .selectFrom('timelineEntries')
          .select(EXPORTED_COLUMNS)
          .where('subjectMembershipId', 'in', user.membershipIds),
      ),
    files: selectOwnFiles(
      database,
      user,
      database
        .selectFrom('timelineFiles')
        .select('fileId')
        .where('entryId', 'in', selectPersonalMessages(database, user).select('id'))
        .$asScalar(),
    ),
  }),
  async eraseRows(transaction, user) {
    const messages = await selectPersonalMessages(transaction, user).select('id').execute();
    await eraseTimelineTexts(
      transaction,
      messages.map(({ id }) => id),
    );
  },
  // The feature that owns a timeline lists its topic.
  erasedTopics: [],
  deleteExpiredRows: null,
};

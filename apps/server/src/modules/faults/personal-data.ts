import { DELETED_USER_NAME } from '@brf/contract/core/accounts';
import type { SelectQueryBuilder } from 'kysely';
import {
  type DataSubject,
  type PersonalDataRules,
} from '../../core/features/personal-data-rules.ts';
import { detachFiles } from '../../core/files/files.ts';
import { selectOwnFiles } from '../../core/files/personal-data.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

/** A staff report is about other people and belongs to the association. */
function selectOwnFaultIds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'faults', { id: string }> {
  return database
    .selectFrom('faults')
    .select('id')
    .where('reporterMembershipId', 'in', user.membershipIds)
    .where('isStaffReport', '=', false);
}

/** `core/timelines` exports and erases the messages. */
export const faultsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    caretakers: database
      .selectFrom('caretakers')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
    faults: database
      .selectFrom('faults')
      .selectAll()
      .where('id', 'in', selectOwnFaultIds(database, user)),
    faultPhotos: database
      .selectFrom('faultPhotos')
      .selectAll()
      .where('faultId', 'in', selectOwnFaultIds(database, user)),
    files: selectOwnFiles(
      database,
      user,
      database.selectFrom('faultPhotos').select('fileId').$asScalar(),
    ),
    faultFollowers: database
      .selectFrom('faultFollowers')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .deleteFrom('faultFollowers')
      .where('membershipId', 'in', user.membershipIds)
      .execute();
    await transaction
      .updateTable('faults')
      .set({ contactPhone: '' })
      .where('id', 'in', selectOwnFaultIds(transaction, user))
      .execute();
    const photos = await transaction
      .deleteFrom('faultPhotos')
      .where('faultId', 'in', selectOwnFaultIds(transaction, user))
      .returning('fileId')
      .execute();
    await detachFiles(
      transaction,
      photos.map(({ fileId }) => fileId),
    );
    await transaction
      .updateTable('faults')
      .set({ assigneeMembershipId: null })
      .where('assigneeMembershipId', 'in', user.membershipIds)
      .execute();
    await transaction
      .updateTable('caretakers')
      .set({ name: DELETED_USER_NAME })
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: ['faults'],
  deleteExpiredRows: null,
};

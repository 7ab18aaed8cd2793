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

function selectOwnFaultIds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'faults', { id: string }> {
  return database
    .selectFrom('faults')
    .select('id')
    .where('reporterMembershipId', 'in', user.membershipIds);
}

export const faultsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    caretakers: database
      .selectFrom('caretakers')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
    faults: database
      .selectFrom('faults')
      .selectAll()
      .where('reporterMembershipId', 'in', user.membershipIds),
    faultPhotos: database
      .selectFrom('faultPhotos')
      .selectAll()
      .where('faultId', 'in', selectOwnFaultIds(database, user)),
    files: selectOwnFiles(
      database,
      user,
      database.selectFrom('faultPhotos').select('fileId').$asScalar(),
    ),
    faultEvents: database
      .selectFrom('faultEvents')
      .selectAll()
      .where('authorMembershipId', 'in', user.membershipIds),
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
    // An event without a status is a message.
    await transaction
      .deleteFrom('faultEvents')
      .where('authorMembershipId', 'in', user.membershipIds)
      .where('status', 'is', null)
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

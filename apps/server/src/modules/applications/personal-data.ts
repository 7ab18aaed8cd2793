import type { NotNull } from 'kysely';
import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import { detachFiles } from '../../core/files/files.ts';
import { selectOwnFiles } from '../../core/files/personal-data.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';

/** A refusal can be appealed, so its buyers' details outlast it. */
const UNCOMPLETED_TRANSFER_LIFETIME_MS = 365 * DAY_MS;

/** `core/timelines` exports and erases the messages. A transfer belongs to the association's registers. */
export const applicationsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    applications: database
      .selectFrom('applications')
      .selectAll()
      .where('applicantMembershipId', 'in', user.membershipIds),
    files: selectOwnFiles(
      database,
      user,
      database
        .selectFrom('apartmentTransfers')
        .select('agreementFileId')
        .where('householdId', 'in', user.householdIds)
        .$narrowType<{ agreementFileId: NotNull }>()
        .$asScalar(),
    ),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .updateTable('applications')
      .set({ description: '' })
      .where('applicantMembershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: ['applications'],
  deleteExpiredRows: (database, now) =>
    database.transaction().execute(async (transaction) => {
      const transfers = await transaction
        .deleteFrom('apartmentTransfers')
        .where('status', 'in', ['refused', 'cancelled'])
        .where('createdAt', '<', addMilliseconds(now, -UNCOMPLETED_TRANSFER_LIFETIME_MS))
        .returning('agreementFileId')
        .execute();
      await detachFiles(
        transaction,
        transfers.flatMap(({ agreementFileId }) => agreementFileId ?? []),
      );
    }),
};

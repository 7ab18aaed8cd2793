import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';
import { selectPersonalMessages } from '../../core/timelines/personal-data.ts';

/** `core/timelines` exports and erases the messages. */
export const messagesPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    messageThreads: database
      .selectFrom('messageThreads')
      .select(['id', 'timelineId', 'subject', 'createdAt'])
      .where('timelineId', 'in', selectPersonalMessages(database, user).select('timelineId')),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .updateTable('messageThreads')
      .set({ assigneeMembershipId: null })
      .where('assigneeMembershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: ['messages'],
  deleteExpiredRows: null,
};

import { DELETED_USER_NAME } from '@brf/contract/core/accounts';
import { type PersonalDataRules } from '../features/personal-data-rules.ts';

export const auditLogPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    auditEvents: database
      .selectFrom('auditEvents')
      .select(['id', 'associationId', 'actorMembershipId', 'action', 'createdAt'])
      .where('actorMembershipId', 'in', user.membershipIds)
      .where('associationId', 'in', user.associationIds),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .updateTable('auditEvents')
      .set({ subject: DELETED_USER_NAME })
      .where('subjectMembershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

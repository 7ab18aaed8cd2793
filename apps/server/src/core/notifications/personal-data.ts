import type { PersonalDataRules } from '../features/personal-data-rules.ts';

export const notificationsPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    notifications: database
      .selectFrom('notifications')
      .select([
        'id',
        'associationId',
        'membershipId',
        'category',
        'path',
        'sourceId',
        'title',
        'body',
        'sendsPush',
        'sendsMail',
        'isDispatched',
        'isRead',
        'isOpened',
        'createdAt',
      ])
      .where('membershipId', 'in', user.membershipIds),
    notificationPreferences: database
      .selectFrom('notificationPreferences')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
    pushTokens: database
      .selectFrom('pushTokens')
      .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
      .select('sessionId')
      .where('sessions.userId', '=', user.userId),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .deleteFrom('notificationPreferences')
      .where('membershipId', 'in', user.membershipIds)
      .execute();
    await transaction
      .deleteFrom('notifications')
      .where('membershipId', 'in', user.membershipIds)
      .execute();
    await transaction
      .deleteFrom('notifications')
      .where('subjectMembershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: ['notifications'],
  deleteExpiredRows: null,
};

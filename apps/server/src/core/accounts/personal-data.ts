import { DELETED_USER_NAME } from '@brf/contract/core/accounts';
import { type PersonalDataRules } from '../features/personal-data-rules.ts';
import { deleteExpiredFormerOfficers } from './roles/recent-officers.ts';

export const accountsPersonalDataRules: PersonalDataRules = {
  selectExportedRows(database, user) {
    const account = database.selectFrom('users').where('id', '=', user.userId);
    return {
      users: account.selectAll(),
      memberships: database.selectFrom('memberships').selectAll().where('userId', '=', user.userId),
      roleAssignments: database
        .selectFrom('roleAssignments')
        .selectAll()
        .where('userId', '=', user.userId),
      formerOfficers: database
        .selectFrom('formerOfficers')
        .selectAll()
        .where('userId', '=', user.userId),
      sessions: database
        .selectFrom('sessions')
        .select(['id', 'userId', 'membershipId', 'deviceName', 'createdAt', 'expiresAt'])
        .where('userId', '=', user.userId),
      signInCodes: database
        .selectFrom('signInCodes')
        .select(['email', 'failureCount', 'expiresAt'])
        .where('email', '=', account.select('email')),
    };
  },
  async eraseRows(transaction, user) {
    const email = transaction.selectFrom('users').select('email').where('id', '=', user.userId);
    await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
    await transaction.deleteFrom('formerOfficers').where('userId', '=', user.userId).execute();
    await transaction.deleteFrom('sessions').where('userId', '=', user.userId).execute();
    await transaction
      .updateTable('memberships')
      .set({ personId: null, isListed: false, showsEmail: false, showsPhone: false })
      .where('userId', '=', user.userId)
      .execute();
    await transaction
      .updateTable('users')
      .set({
        // This is not an address, so nobody can sign in to the row.
        email: `deleted-${user.userId}`,
        name: DELETED_USER_NAME,
        suggestedName: '',
        phone: '',
        language: 'sv',
        hasChosenLanguage: false,
      })
      .where('id', '=', user.userId)
      .execute();
  },
  erasedTopics: [],
  async deleteExpiredRows(database, now) {
    await deleteExpiredFormerOfficers(database, now);
    await database.deleteFrom('signInCodes').where('countedUntil', '<=', now).execute();
    await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  },
};

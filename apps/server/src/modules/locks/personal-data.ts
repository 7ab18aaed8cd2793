import type { PersonalDataRules } from '../../core/features/personal-data-rules.ts';

export const locksPersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    approvedDevices: database
      .selectFrom('approvedDevices')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
    guestAccesses: database
      .selectFrom('guestAccesses')
      .select([
        'id',
        'associationId',
        'householdId',
        'lockId',
        'creatorMembershipId',
        'guestName',
        'validFrom',
        'validTo',
      ])
      .where('creatorMembershipId', 'in', user.membershipIds),
    lockConnections: database
      .selectFrom('lockConnections')
      .select(['id', 'associationId', 'householdId', 'membershipId', 'connectedAt', 'endedAt'])
      .where('membershipId', 'in', user.membershipIds),
    lockEvents: database
      .selectFrom('lockEvents')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .deleteFrom('guestAccesses')
      .where('creatorMembershipId', 'in', user.membershipIds)
      .execute();
    await transaction
      .deleteFrom('approvedDevices')
      .where('membershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: [],
  deleteExpiredRows: null,
};

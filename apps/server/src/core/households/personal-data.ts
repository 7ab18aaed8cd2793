import { sql } from 'kysely';
import type { PersonalDataRules } from '../features/personal-data-rules.ts';

export const householdsPersonalDataRules: PersonalDataRules = {
  selectExportedRows(database, user) {
    const households = database.selectFrom('households').where('id', 'in', user.householdIds);
    return {
      households: households.selectAll(),
      joinRequests: database
        .selectFrom('joinRequests')
        .selectAll()
        .where('userId', '=', user.userId),
      invites: database
        .selectFrom('invites')
        .select([
          'id',
          'associationId',
          'householdId',
          'creatorMembershipId',
          'issuer',
          'createdAt',
          'expiresAt',
          'usedAt',
          'revokedAt',
        ])
        .where('creatorMembershipId', 'in', user.membershipIds)
        .where('associationId', 'in', user.associationIds),
      apartments: database
        .selectFrom('apartments')
        .selectAll()
        .where('id', 'in', households.select('apartmentId')),
    };
  },
  async eraseRows(transaction, user) {
    await transaction.deleteFrom('joinRequests').where('userId', '=', user.userId).execute();
  },
  erasedTopics: [],
  async deleteExpiredRows(database, now) {
    await database.deleteFrom('joinRequests').where('expiresAt', '<=', now).execute();
    await database
      .deleteFrom('invites')
      .where('expiresAt', '<=', now)
      // The admin's setup checklist reads whether an invite exists, so the latest one stays.
      .where(
        sql<boolean>`exists (
          select from invites later
          where later.association_id = invites.association_id
            and (later.expires_at, later.id) > (invites.expires_at, invites.id)
        )`,
      )
      .execute();
  },
};

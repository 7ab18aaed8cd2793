import { householdLink } from '@brf/contract/core/households';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { addHouseholdMember, updateMembership } from '../../accounts/memberships.ts';
import { sendNotifications } from '../../notifications/send-notifications.ts';
import { householdsTranslations } from '../translations.ts';

export interface NewMember {
  associationId: string;
  householdId: string;
  userId: string;
  /** The person of a personal invite. */
  personId: string | null;
}

async function announceNewMember(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, householdId }: NewMember,
  membershipId: string,
): Promise<void> {
  const { userId, name, email } = await transaction
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'name', 'email'])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow();
  await sendNotifications(transaction, dependencies, [
    {
      associationId,
      recipients: { householdId },
      excludedUserId: userId,
      category: 'account',
      path: householdLink.buildPath({}),
      subjectMembershipId: membershipId,
      sendsMail: true,
      getText: (language) => ({
        title: householdsTranslations[language].newMemberTitle,
        body: householdsTranslations[language].formatNewMember(name, email),
      }),
    },
  ]);
}

/** Returns the membership's id. The caller has locked the household. */
export async function admitMember(
  transaction: Transaction,
  dependencies: Dependencies,
  newMember: NewMember,
): Promise<string> {
  const { associationId, householdId, userId, personId } = newMember;
  const linkedMember = await transaction
    .selectFrom('memberships')
    .select('id')
    .where('householdId', '=', householdId)
    .where('personId', '=', personId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  const membershipId = await addHouseholdMember(
    transaction,
    dependencies.clock.now(),
    userId,
    newMember,
  );
  if (linkedMember === undefined) {
    await updateMembership(transaction, membershipId, { personId });
  }
  await transaction
    .deleteFrom('joinRequests')
    .where('householdId', '=', householdId)
    .where('userId', '=', userId)
    .execute();

  await announceNewMember(transaction, dependencies, newMember, membershipId);
  await publishChange(
    transaction,
    { householdId, topic: 'members' },
    { staffOfAssociationId: associationId, topic: 'members' },
  );
  return membershipId;
}

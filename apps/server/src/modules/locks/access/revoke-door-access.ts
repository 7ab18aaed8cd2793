import { inboxLink } from '@brf/contract/core/notifications';
import type { MembershipRow } from '../../../core/accounts/memberships.ts';
import type { EndedHousehold } from '../../../core/households/household-succession.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { endConnections } from '../connections/end-connections.ts';
import { enqueueKeypadCodeSync } from '../connections/sync-job.ts';
import { selectOpenGuestAccesses } from '../guests/open-guest-accesses.ts';
import { locksTranslations } from '../translations.ts';

export async function revokeMemberDoorAccess(
  transaction: Transaction,
  dependencies: Dependencies,
  { id: membershipId, householdId }: MembershipRow,
): Promise<void> {
  await endConnections(transaction, dependencies, 'membershipId', membershipId);
  await transaction
    .deleteFrom('guestAccesses')
    .where('creatorMembershipId', '=', membershipId)
    .execute();
  await transaction
    .deleteFrom('approvedDevices')
    .where('membershipId', '=', membershipId)
    .execute();
  if (householdId !== null) {
    await enqueueKeypadCodeSync(transaction, dependencies, householdId);
    await publishChange(transaction, { householdId, topic: 'guest-accesses' });
  }
}

export async function revokeHouseholdDoorAccess(
  transaction: Transaction,
  dependencies: Dependencies,
  { id: householdId }: EndedHousehold,
): Promise<void> {
  await endConnections(transaction, dependencies, 'householdId', householdId);
  await transaction
    .deleteFrom('doorActivationCodes')
    .where('householdId', '=', householdId)
    .execute();
}

/** The operator's locks keep their approved devices and activation codes. */
export async function revokeAssociationDoorAccess(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  const households = await selectOpenGuestAccesses(transaction, dependencies.clock.now())
    .clearSelect()
    .clearOrderBy()
    .select('guestAccesses.householdId')
    .where('guestAccesses.associationId', '=', associationId)
    .union(
      transaction
        .selectFrom('lockConnections')
        .select('householdId')
        .where('associationId', '=', associationId)
        .where('endedAt', 'is', null),
    )
    .execute();
  await sendNotifications(
    transaction,
    dependencies,
    households.map(({ householdId }) => ({
      associationId,
      recipients: { householdId },
      category: 'locks',
      path: inboxLink.buildPath({}),
      getText: (language) => locksTranslations[language].doorDisabled,
    })),
  );
  await endConnections(transaction, dependencies, 'associationId', associationId);
  await transaction
    .deleteFrom('guestAccesses')
    .where('associationId', '=', associationId)
    .execute();
}

import { householdLink } from '@brf/contract/core/households';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { sendNotifications, type NewNotification } from '../notifications/send-notifications.ts';

/** Sends a push and an e-mail. It reaches a household before its move-in, but not after its end. */
export async function notifyHousehold(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, householdId }: { associationId: string; householdId: string },
  content: Pick<NewNotification, 'getText' | 'subjectMembershipId'>,
): Promise<void> {
  await sendNotifications(
    transaction,
    dependencies,
    [{ householdId }, { futureHouseholdId: householdId }].map((recipients) => ({
      associationId,
      recipients,
      category: 'account',
      path: householdLink.buildPath({}),
      sendsMail: true,
      ...content,
    })),
  );
}

import { randomUUID } from 'node:crypto';
import { householdLink } from '@brf/contract/core/households';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { deliverNotices } from '../delivery/deliver-notices.ts';
import { createPlainContent } from '../delivery/notice.ts';
import { sendNotifications, type NewNotification } from '../notifications/send-notifications.ts';

async function hasOnlyOwnersWithoutApp(
  transaction: Transaction,
  householdId: string,
): Promise<boolean> {
  const members = transaction
    .selectFrom('memberships')
    .where('memberships.householdId', '=', householdId)
    .where('endedAt', 'is', null);
  const owner = await transaction
    .selectFrom('householdPersons')
    .select('id')
    .where('householdId', '=', householdId)
    .where('relation', '=', 'owner')
    .where((builder) => builder.not(builder.exists(members)))
    .executeTakeFirst();
  return owner !== undefined;
}

/**
 * Sends a push and an e-mail, or an e-mail or a letter to owners without the app. It reaches a household
 * before its move-in, but not after its end.
 */
export async function notifyHousehold(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, householdId }: { associationId: string; householdId: string },
  content: Pick<NewNotification, 'getText' | 'subjectMembershipId'>,
): Promise<void> {
  const notification = {
    associationId,
    category: 'account' as const,
    path: householdLink.buildPath({}),
    sendsMail: true,
    ...content,
  };
  if (await hasOnlyOwnersWithoutApp(transaction, householdId)) {
    await deliverNotices(transaction, dependencies, [
      {
        ...notification,
        ...createPlainContent(content.getText),
        sourceId: randomUUID(),
        addressees: { householdIds: [householdId], to: 'residents' },
        permission: 'manage_content',
      },
    ]);
    return;
  }
  await sendNotifications(transaction, dependencies, [
    { ...notification, recipients: { householdId } },
    { ...notification, recipients: { futureHouseholdId: householdId } },
  ]);
}

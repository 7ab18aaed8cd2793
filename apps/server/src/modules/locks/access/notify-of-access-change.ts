import { doorLink } from '@brf/contract/modules/locks';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { HouseholdActor } from '../../../infrastructure/http/actor.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { locksTranslations } from '../translations.ts';

/** Notifies the household, also by e-mail, that the actor has changed who can open its door. */
export async function notifyOfAccessChange(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, householdId, membershipId, sessionId }: HouseholdActor,
  change: keyof typeof locksTranslations.en.accessChanges,
): Promise<void> {
  const { name, deviceName } = await transaction
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.name', 'sessions.deviceName'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow();
  await sendNotifications(transaction, dependencies, [
    {
      associationId,
      recipients: { householdId },
      category: 'locks',
      path: doorLink.buildPath({}),
      subjectMembershipId: membershipId,
      getText(language) {
        const { title, formatBody } = locksTranslations[language].accessChanges[change];
        return { title, body: formatBody(name, deviceName) };
      },
      sendsMail: true,
    },
  ]);
  await publishChange(transaction, { householdId, topic: 'approved-devices' });
}

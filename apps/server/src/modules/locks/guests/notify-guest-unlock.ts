import { doorLink } from '@brf/contract/modules/locks';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { locksTranslations } from '../translations.ts';

interface GuestUnlock {
  associationId: string;
  householdId: string;
  guestName: string;
  lockName: string;
  method: keyof typeof locksTranslations.en.formatGuestUnlock;
}

export async function notifyGuestUnlock(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, householdId, guestName, lockName, method }: GuestUnlock,
): Promise<void> {
  await sendNotifications(transaction, dependencies, [
    {
      associationId,
      recipients: { householdId },
      category: 'locks',
      path: doorLink.buildPath({}),
      getText: (language) => ({
        title: locksTranslations[language].guestUnlocks,
        body: locksTranslations[language].formatGuestUnlock[method](guestName, lockName),
      }),
    },
  ]);
}

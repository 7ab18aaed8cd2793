import { groceryOrderLink } from '@brf/contract/modules/groceries';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { formatLocalTime } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { GroceryOrderRow } from './orders/orders.ts';
import { groceriesTranslations } from './translations.ts';

export async function notifyResident(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  order: GroceryOrderRow,
  titleKey: keyof typeof groceriesTranslations.en.notifications,
): Promise<void> {
  await sendNotifications(transaction, dependencies, [
    {
      associationId: order.associationId,
      recipients: { partyMembershipIds: [order.membershipId] },
      category: 'orders',
      path: groceryOrderLink.buildPath({ orderId: order.id }),
      getText: (language) => ({
        title: groceriesTranslations[language].notifications[titleKey],
        body: `${order.storeName} · ${formatLocalTime(order.windowStart, order.timeZone, language)}`,
      }),
    },
  ]);
}

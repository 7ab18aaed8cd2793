import { serviceOrderLink } from '@brf/contract/modules/service-orders';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { ServiceOrderRow } from './orders.ts';
import { serviceOrdersTranslations } from './translations.ts';

export type ResidentEvent = keyof typeof serviceOrdersTranslations.en.notifications;

export async function notifyResident(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  order: ServiceOrderRow,
  event: ResidentEvent,
): Promise<void> {
  await sendNotifications(transaction, dependencies, [
    {
      associationId: order.associationId,
      recipients: { partyMembershipIds: [order.membershipId] },
      category: 'orders',
      path: serviceOrderLink.buildPath({ orderId: order.id }),
      getText: (language) => ({
        title: serviceOrdersTranslations[language].notifications[event],
        body: `${order.serviceName} · ${order.supplierName} · ${formatDate(order.preferredDate, language)}`,
      }),
    },
  ]);
}

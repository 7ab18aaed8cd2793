import { invoiceLink } from '@brf/contract/core/billing';
import { serviceOrderLink } from '@brf/contract/modules/service-orders';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { ServiceOrderRow } from './orders.ts';
import { serviceOrdersTranslations } from './translations.ts';

export async function notifyResident(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  order: ServiceOrderRow,
  titleKey: keyof typeof serviceOrdersTranslations.en.notifications,
): Promise<void> {
  await sendNotifications(transaction, dependencies, [
    {
      associationId: order.associationId,
      recipients: { membershipIds: [order.membershipId] },
      category: 'orders',
      // The invoice stays reachable while the module is disabled.
      path:
        order.invoiceId === null
          ? serviceOrderLink.buildPath({ orderId: order.id })
          : invoiceLink.buildPath({ invoiceId: order.invoiceId }),
      getText: (language) => ({
        title: serviceOrdersTranslations[language].notifications[titleKey],
        body: `${order.serviceName} · ${order.supplierName} · ${formatDate(order.preferredDate, language)}`,
      }),
    },
  ]);
}

import { ApiError } from '@brf/contract/errors';
import type { ServiceOrderStatus } from '@brf/contract/modules/service-orders';
import { addDays } from '@brf/contract/values/dates';
import { computeLabourOre, getDeductionDate } from '@brf/contract/values/tax-deduction';
import type { ServiceOrderUpdate } from '@brf/contract/workflows/supplier-updates';
import { createInvoice } from '../../core/billing/invoices/invoices.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate, getLocalDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { notifyResident } from './notifications.ts';
import { lockServiceOrder, updateServiceOrder, type ServiceOrderRow } from './orders.ts';
import { getRequiredPrice, priceWork } from './pricing.ts';
import { markOrderSent } from './send-new-order.ts';
import { cancelSeries } from './series.ts';
import { serviceOrdersTranslations } from './translations.ts';

const PAYMENT_TERM_DAYS = 10;

type Quote = Extract<ServiceOrderUpdate, { status: 'quoted' }>;

export const supplierTransitions: Record<ServiceOrderStatus, ServiceOrderUpdate['status'][]> = {
  requested: ['quoted', 'cancelled'],
  quoted: ['cancelled'],
  accepted: ['done', 'cancelled'],
  done: [],
  paid: [],
  cancelled: [],
};

function getQuotedLabourOre(order: ServiceOrderRow, quote: Quote): number {
  return quote.labourOre ?? computeLabourOre(quote.grossOre, order.labourPercent);
}

/** A repeated update can arrive after a later status change. */
function isRepeatedUpdate(order: ServiceOrderRow, update: ServiceOrderUpdate): boolean {
  switch (update.status) {
    case 'quoted':
      return (
        order.grossOre === update.grossOre && order.labourOre === getQuotedLabourOre(order, update)
      );
    case 'done':
      return order.status === 'done' || order.status === 'paid';
    case 'cancelled':
      return order.status === 'cancelled';
  }
}

async function saveQuote(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
  quote: Quote,
): Promise<void> {
  const today = getLocalDate(dependencies.clock.now(), order.timeZone);
  const { grossOre, labourOre, deductionOre } = await priceWork(transaction, dependencies, {
    ...order,
    grossOre: quote.grossOre,
    labourOre: getQuotedLabourOre(order, quote),
    date: getDeductionDate(order.preferredDate, today),
  });
  await updateServiceOrder(transaction, order, { grossOre, labourOre, deductionOre });
  await notifyResident(transaction, dependencies, order, 'quoted');
}

async function invoiceOrder(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
): Promise<void> {
  const { grossOre, deductionOre } = getRequiredPrice(order);
  // Invoice lines are stored in Swedish, the language of the accounts.
  const deductionText = serviceOrdersTranslations.sv.formatDeduction(
    order.deductionType.toUpperCase(),
  );
  const lines = [
    {
      description: `${order.serviceName} ${formatDate(order.preferredDate, 'sv')}`,
      amountOre: grossOre,
    },
    { description: deductionText, amountOre: -deductionOre },
  ];
  const { id: invoiceId } = await createInvoice(transaction, dependencies, {
    associationId: order.associationId,
    payeeId: order.payeeId,
    kind: 'service',
    householdId: order.householdId,
    buyerMembershipId: order.membershipId,
    description: order.serviceName,
    lines: lines.filter(({ amountOre }) => amountOre !== 0),
    dueDate: addDays(getLocalDate(dependencies.clock.now(), order.timeZone), PAYMENT_TERM_DAYS),
  });
  await updateServiceOrder(transaction, order, { invoiceId });
  await notifyResident(transaction, dependencies, { ...order, invoiceId }, 'done');
}

/** A supplier that declines the first order of a series declines the series. */
async function handleDecline(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
): Promise<void> {
  if (order.firstOrderId === order.id) {
    await cancelSeries(transaction, dependencies, order);
  }
  await notifyResident(transaction, dependencies, order, 'cancelled');
}

export async function applyServiceOrderUpdate(
  dependencies: Dependencies,
  supplierId: string,
  update: ServiceOrderUpdate,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const order = await lockServiceOrder(transaction, { supplierId }, update.orderId);
    if (isRepeatedUpdate(order, update)) {
      return;
    }
    const allowedStatuses = supplierTransitions[order.status];
    if (!allowedStatuses.includes(update.status)) {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status, allowedStatuses });
    }

    await markOrderSent(transaction, dependencies, order);
    await updateServiceOrder(transaction, order, {
      status: update.status,
      supplierMessage: update.message,
    });
    if (update.status === 'quoted') {
      await saveQuote(transaction, dependencies, order, update);
    } else if (update.status === 'done') {
      await invoiceOrder(transaction, dependencies, order);
    } else {
      await handleDecline(transaction, dependencies, order);
    }
  });
}

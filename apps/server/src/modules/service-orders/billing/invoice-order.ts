import { addDays } from '@brf/contract/values/dates';
import { createInvoice } from '../../../core/billing/invoices/invoices.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { formatDate, getLocalDate } from '../../../infrastructure/calendar.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { notifyResident } from '../notifications.ts';
import { updateServiceOrder } from '../order-status.ts';
import type { ServiceOrderRow } from '../orders.ts';
import { serviceOrdersTranslations } from '../translations.ts';
import { getRequiredPrice } from './pricing.ts';

const PAYMENT_TERM_DAYS = 10;
const VAT_PERCENT = 25;

/** Invoices a locked order. The deduction does not reduce the VAT. */
export async function invoiceOrder(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
): Promise<void> {
  const { grossOre, labourOre, deductionOre } = getRequiredPrice(order);
  // Invoice lines are stored in Swedish, the language of the accounts.
  const texts = serviceOrdersTranslations.sv.invoice;
  const work = `${order.serviceName} ${formatDate(order.preferredDate, 'sv')}`;
  const vatPercent = order.isVatRegistered ? VAT_PERCENT : 0;
  const lines = [
    { description: `${texts.labour}: ${work}`, amountOre: labourOre, vatPercent },
    { description: `${texts.otherCosts}: ${work}`, amountOre: grossOre - labourOre, vatPercent },
    {
      description: texts.formatDeduction(order.deductionType.toUpperCase()),
      amountOre: -deductionOre,
    },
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
  await updateServiceOrder(transaction, order, { status: 'done', invoiceId });
  await notifyResident(transaction, dependencies, order, 'done');
}

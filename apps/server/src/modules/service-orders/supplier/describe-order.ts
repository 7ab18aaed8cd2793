import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import {
  getCustomer,
  listCustomerFacts,
  listMessageFacts,
  type Customer,
} from '../../../core/suppliers/customer.ts';
import { listOrderMessages, type OrderMessageRow } from '../../../core/suppliers/order-messages.ts';
import type { OrderDescription, OrderFact } from '../../../core/suppliers/send-order.ts';
import { formatDate, formatLocalTime } from '../../../infrastructure/calendar.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { getStoredPrice } from '../billing/pricing.ts';
import { getAnswerDueAt, type ServiceOrderRow } from '../orders.ts';
import { serviceOrdersTranslations } from '../translations.ts';

export type SupplierNotice = keyof typeof serviceOrdersTranslations.en.notices;

export interface MessageOptions {
  /** The reason for a message that is no status change. */
  notice?: SupplierNotice | undefined;
  personalIdNumber?: string | undefined;
}

interface OrderDetails extends ServiceOrderRow {
  customer: Customer;
  messages: OrderMessageRow[];
  /** The supplier's claim to Skatteverket states it. */
  paidOn: string | null;
}

export async function loadOrderDetails(
  database: Database,
  order: ServiceOrderRow,
): Promise<OrderDetails> {
  const invoice = await database
    .selectFrom('invoices')
    .select('paidOn')
    .where('id', '=', order.invoiceId)
    .executeTakeFirst();
  return {
    ...order,
    customer: await getCustomer(database, order),
    messages: await listOrderMessages(database, order),
    paidOn: order.status === 'paid' ? (invoice?.paidOn ?? null) : null,
  };
}

function listPriceFacts(order: OrderDetails, language: Language): OrderFact[] {
  const { labels } = serviceOrdersTranslations[language];
  const price = getStoredPrice(order);
  if (price === null) {
    return [];
  }
  return [
    [labels.gross, formatAmount(price.grossOre)],
    [labels.labour, formatAmount(price.labourOre)],
    [labels.deduction, order.deductionType === 'none' ? '' : formatAmount(price.deductionOre)],
    [labels.pay, formatAmount(price.payOre)],
    [labels.paidOn, order.paidOn === null ? '' : formatDate(order.paidOn, language)],
  ];
}

function getStatusInstruction(order: ServiceOrderRow, language: Language): string {
  const { instructions, cancelReasons, formatDisputeInstruction } =
    serviceOrdersTranslations[language];
  const answerDueAt = getAnswerDueAt(order);
  if (answerDueAt !== null) {
    return formatDisputeInstruction(formatLocalTime(answerDueAt, order.timeZone, language));
  }
  return order.cancelReason === null
    ? instructions[order.status]
    : cancelReasons[order.cancelReason];
}

export function describeServiceOrder(
  order: OrderDetails,
  language: Language,
  { notice, personalIdNumber = '' }: MessageOptions = {},
): OrderDescription {
  const { labels, statuses, notices, formatInterval } = serviceOrdersTranslations[language];
  const { id, deductionType, intervalWeeks, firstOrderId, customer } = order;
  const date = formatDate(order.preferredDate, language);
  const { title, instruction } =
    notice === undefined
      ? { title: statuses[order.status], instruction: getStatusInstruction(order, language) }
      : notices[notice];
  return {
    title: `${title}: ${order.serviceName}, ${date}`,
    instruction,
    facts: [
      [labels.preferredDate, date],
      [labels.interval, intervalWeeks === null ? '' : formatInterval(intervalWeeks)],
      [labels.description, order.description],
      ...listMessageFacts(order.messages, language),
      ...listCustomerFacts(customer, language),
      [labels.deductionType, deductionType === 'none' ? '' : deductionType.toUpperCase()],
      [labels.personalIdNumber, personalIdNumber],
      [labels.ownership, order.isOwnershipConfirmed ? labels.ownershipConfirmed : ''],
      [labels.organisationNumber, deductionType === 'rot' ? customer.organisationNumber : ''],
      ...listPriceFacts(order, language),
      [labels.orderId, id],
      [labels.firstOrderId, firstOrderId === id ? '' : (firstOrderId ?? '')],
    ],
  };
}

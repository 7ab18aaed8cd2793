import { randomUUID } from 'node:crypto';
import type { createServiceOrderEndpoint } from '@brf/contract/modules/service-orders';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { createServiceOrder } from '../../src/modules/service-orders/create-order.ts';
import { getServiceOrder } from '../../src/modules/service-orders/read-orders.ts';
import { applyServiceOrderUpdate } from '../../src/modules/service-orders/supplier/apply-supplier-update.ts';
import { FAKE_QUOTE } from '../fakes/fake-supplier.ts';
import { payDemoInvoice } from './billing.ts';
import type { DemoContext } from './demo-context.ts';

/** One of the Swedish Tax Agency's test numbers. */
const PERSONAL_ID_NUMBER = '198501012382';

type OrderFields = Omit<
  ParsedInput<typeof createServiceOrderEndpoint>,
  'id' | 'supplierId' | 'serviceId' | 'claimsDeduction' | 'isOwnershipConfirmed'
>;

async function orderService(
  { dependencies, resident }: DemoContext,
  serviceName: string,
  fields: OrderFields,
): Promise<{ supplierId: string; orderId: string }> {
  const service = await dependencies.database
    .selectFrom('supplierServices')
    .select(['supplierId', 'id as serviceId'])
    .where('name', '=', serviceName)
    .executeTakeFirstOrThrow();
  const order = await createServiceOrder(dependencies, resident, {
    id: randomUUID(),
    claimsDeduction: true,
    isOwnershipConfirmed: true,
    personalIdNumber: PERSONAL_ID_NUMBER,
    ...service,
    ...fields,
  });
  return { supplierId: service.supplierId, orderId: order.id };
}

async function seedCleaningSeries(context: DemoContext): Promise<void> {
  const { dependencies, resident } = context;
  const { supplierId, orderId } = await orderService(context, 'Hemstädning', {
    preferredDate: resident.today,
    description: 'Tre rum och kök. Vi har katt.',
    intervalWeeks: 1,
    expectedPayOre: 50_000,
  });
  await applyServiceOrderUpdate(dependencies, supplierId, {
    type: 'service_order',
    orderId,
    status: 'done',
    message: '',
  });
  const { invoiceId } = await getServiceOrder(dependencies, resident, orderId);
  if (invoiceId !== null) {
    await payDemoInvoice(context, resident, invoiceId);
  }
}

async function seedQuote(context: DemoContext): Promise<void> {
  const { supplierId, orderId } = await orderService(context, 'Platsbyggd förvaring', {
    preferredDate: addDays(context.resident.today, 18),
    description: 'Tre hyllplan i nischen i hallen, cirka 90 cm breda.',
    intervalWeeks: null,
    expectedPayOre: null,
  });
  await applyServiceOrderUpdate(context.dependencies, supplierId, {
    type: 'service_order',
    orderId,
    ...FAKE_QUOTE,
  });
}

export async function seedServiceOrders(context: DemoContext): Promise<void> {
  await seedCleaningSeries(context);
  await seedQuote(context);
}

import {
  cancelServiceOrderEndpoint,
  serviceOrderStatusSchema,
  type ServiceOrderStatus,
} from '@brf/contract/modules/service-orders';
import { expect, test } from 'vitest';
import { runJobs, runScheduledJob, setServerTime } from '../../../test/clients/control-client.ts';
import { listTestInvoices, payTestInvoice } from '../../../test/factories/billing.ts';
import type { TestResident } from '../../../test/factories/members.ts';
import {
  createInvoicedServiceOrder,
  createServiceCustomer,
  createTestServiceOrder,
  disputeTestServiceOrder,
  getTestServiceOrder,
  invoiceTestOrder,
} from '../../../test/factories/service-orders.ts';
import { listSupplierMails, submitOrderPage } from '../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { endOverdueServiceOrdersJob } from './jobs.ts';

await setUpTestServer();

interface TestOrder {
  resident: TestResident;
  supplier: { email: string };
  orderId: string;
}

/** The order's date is 8 February. */
async function createOrder(priceOre: number | null): Promise<TestOrder> {
  const customer = await createServiceCustomer({ priceOre });
  const { id: orderId } = await createTestServiceOrder(customer);
  return { ...customer, orderId };
}

const createOrderByStatus: Record<ServiceOrderStatus, () => Promise<TestOrder>> = {
  requested: () => createOrder(null),
  async quoted() {
    const order = await createOrder(null);
    await submitOrderPage(order.supplier, order.orderId, { status: 'quoted', gross: '4500' });
    return order;
  },
  accepted: () => createOrder(100_000),
  done: () => createInvoicedServiceOrder(),
  async disputed() {
    const order = await createInvoicedServiceOrder();
    await disputeTestServiceOrder(order.resident, order.orderId);
    return order;
  },
  async paid() {
    const order = await createInvoicedServiceOrder();
    await payTestInvoice(order.resident, order.invoiceId);
    return order;
  },
  async cancelled() {
    const order = await createOrder(100_000);
    await order.resident.apiClient.callEndpoint(cancelServiceOrderEndpoint, {
      orderId: order.orderId,
    });
    return order;
  },
};

/** `lastMail` is the start of the subject of the supplier's last e-mail. */
const outcomes: Record<ServiceOrderStatus, { order: object; debtOre: number[]; lastMail: string }> =
  {
    requested: {
      order: { status: 'cancelled', cancelReason: 'unquoted' },
      debtOre: [],
      lastMail: 'Avbokad',
    },
    quoted: {
      order: { status: 'cancelled', cancelReason: 'quote_expired' },
      debtOre: [],
      lastMail: 'Avbokad',
    },
    accepted: {
      order: { status: 'cancelled', cancelReason: 'uninvoiced' },
      debtOre: [],
      lastMail: 'Avbokad',
    },
    done: { order: { status: 'done' }, debtOre: [50_000], lastMail: 'Obetald faktura' },
    disputed: {
      order: { status: 'cancelled', cancelReason: 'dispute_unanswered' },
      debtOre: [],
      lastMail: 'Avbokad',
    },
    paid: { order: { status: 'paid', refunds: [] }, debtOre: [], lastMail: 'Betald' },
    cancelled: {
      order: { status: 'cancelled', cancelReason: 'resident' },
      debtOre: [],
      lastMail: 'Avbokad',
    },
  };

async function runJobAt(time: string) {
  await setServerTime(time);
  await runScheduledJob(endOverdueServiceOrdersJob);
  await runJobs();
}

test.each(serviceOrderStatusSchema.options)(
  'the outcome of a %s order if nobody acts',
  async (status) => {
    const { resident, supplier, orderId } = await createOrderByStatus[status]();

    await runJobAt('2027-03-15T12:00:00Z');
    await runJobAt('2027-04-14T13:00:00Z');

    const mails = await listSupplierMails(supplier, orderId);
    expect({
      order: await getTestServiceOrder(resident, orderId),
      debtOre: (await listTestInvoices(resident)).map(({ amountOre }) => amountOre),
      lastMail: mails.at(-1)?.subject.split(':')[0],
    }).toMatchObject(outcomes[status]);
  },
);

test.each([
  ['quoted', '2027-02-08T22:30:00Z'],
  ['disputed', '2027-02-14T12:00:00Z'],
] as const)('a %s order is unchanged at %s', async (status, time) => {
  const { resident, orderId } = await createOrderByStatus[status]();

  await runJobAt(time);

  expect(await getTestServiceOrder(resident, orderId)).toMatchObject({ status });
});

test('uninvoiced work can be invoiced from the link in its reminder', async () => {
  const { resident, supplier, orderId } = await createOrderByStatus.accepted();
  await runJobAt('2027-04-01T12:00:00Z');

  await invoiceTestOrder(supplier, orderId);

  expect(await getTestServiceOrder(resident, orderId)).toMatchObject({ status: 'done' });
});

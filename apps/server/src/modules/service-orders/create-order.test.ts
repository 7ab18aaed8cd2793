import { randomUUID } from 'node:crypto';
import { updateAssociationEndpoint } from '@brf/contract/core/associations';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { runJobs, setFakeBehaviour, setServerTime } from '../../../test/clients/control-client.ts';
import { attachTestWebhook } from '../../../test/external-services/supplier-webhooks.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
  listTestServiceOrders,
  TEST_PERSONAL_ID_NUMBER,
} from '../../../test/factories/service-orders.ts';
import { listSupplierMails } from '../../../test/factories/suppliers.ts';
import { countResults } from '../../../test/results.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const logLines: string[] = [];
const server = await setUpTestServer({
  logger: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
});

/** Returns every row of every table, including the job queue's. */
async function dumpDatabase() {
  const { rows } = await sql<{ content: string }>`
    select query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '')::text as content
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(server.dependencies.database);
  return rows.map(({ content }) => content).join('\n');
}

async function createFailedOrder() {
  const customer = await createServiceCustomer();
  const webhook = await attachTestWebhook(server, customer.supplier.id);
  const id = randomUUID();
  await setFakeBehaviour('supplier', { isFailing: true });
  const error = await createTestServiceOrder(customer, { id }).catch((cause: unknown) => cause);
  await setFakeBehaviour('supplier', { isFailing: false });
  return { customer, webhook, id, error };
}

test('a fixed-price order is accepted without a quote', async () => {
  const order = await createTestServiceOrder(await createServiceCustomer());

  expect(order).toMatchObject({
    status: 'accepted',
    price: { grossOre: 100_000, deductionOre: 50_000, payOre: 50_000 },
  });
});

test('a ROT order carries the ID number, organisation number and apartment number', async () => {
  const customer = await createServiceCustomer({ deductionType: 'rot', priceOre: null });
  const webhook = await attachTestWebhook(server, customer.supplier.id);

  const order = await createTestServiceOrder(customer, { personalIdNumber: '850101 2382' });

  expect(await webhook.listMessages(order.id)).toMatchObject([
    {
      status: 'requested',
      personalIdNumber: TEST_PERSONAL_ID_NUMBER,
      organisationNumber: '769600-0004',
      address: {
        streetAddress: 'Lindvägen 2',
        apartmentNumber: customer.resident.apartment.apartmentNumber,
      },
      contact: { email: customer.resident.email },
    },
  ]);
});

test.each([
  ['rut', 1],
  ['none', 0],
] as const)(
  'with deduction %s, %i e-mails hold the ID number',
  async (deductionType, mailCount) => {
    const customer = await createServiceCustomer({ deductionType, priceOre: null });

    await createTestServiceOrder(customer);

    expect(await listSupplierMails(customer.supplier, TEST_PERSONAL_ID_NUMBER)).toHaveLength(
      mailCount,
    );
  },
);

test('the plain ID number is in no table, job, log or response', async () => {
  const { error } = await createFailedOrder();
  const order = await createTestServiceOrder(await createServiceCustomer(), { intervalWeeks: 1 });
  await runJobs();

  const text = [await dumpDatabase(), ...logLines, JSON.stringify([order, error])].join('\n');

  expect(text).toContain('Three rooms and a kitchen');
  expect(text).toContain('Sending an order failed');
  expect(text).not.toMatch(/850101\W?2382/);
});

test('an order that does not reach the supplier fails and is not listed', async () => {
  const { customer, error } = await createFailedOrder();

  expect(error).toMatchObject({ code: 'SUPPLIER_UNREACHABLE' });
  expect(await listTestServiceOrders(customer.resident)).toEqual([]);
});

test('sending a failed order again creates one order, which is not withdrawn', async () => {
  const { customer, webhook, id } = await createFailedOrder();

  await createTestServiceOrder(customer, { id });
  await setServerTime('2027-02-01T08:06:00Z');

  expect(await webhook.listMessages(id)).toMatchObject([{ status: 'accepted' }]);
  expect(await listTestServiceOrders(customer.resident)).toMatchObject([
    { id, status: 'accepted' },
  ]);
});

test('a failed order that is not sent again is withdrawn from the supplier', async () => {
  const { webhook, id } = await createFailedOrder();

  await setServerTime('2027-02-01T08:06:00Z');

  expect(await webhook.listMessages(id)).toMatchObject([{ status: 'cancelled' }]);
});

test('repeated requests send the order once', async () => {
  const customer = await createServiceCustomer();
  const id = randomUUID();

  await countResults([1, 2, 3].map(() => createTestServiceOrder(customer, { id })));
  await createTestServiceOrder(customer, { id });

  expect(await listSupplierMails(customer.supplier, id)).toHaveLength(1);
});

test.each([
  [{ preferredDate: '2027-01-31' }, 'SERVICE_DATE_INVALID'],
  [{ personalIdNumber: undefined }, 'INVALID_INPUT'],
  [{ personalIdNumber: '19850101-2383' }, 'INVALID_INPUT'],
  [{ intervalWeeks: 1 }, 'INVALID_INPUT'],
  [{ expectedPayOre: 100 }, 'SERVICE_PRICE_CHANGED'],
] as const)('refuses an order with %o', async (fields, code) => {
  const customer = await createServiceCustomer({ allowsRecurrence: false });

  await expect(createTestServiceOrder(customer, fields)).rejects.toMatchObject({ code });
});

test('a ROT order requires the organisation number', async () => {
  const customer = await createServiceCustomer({ deductionType: 'rot', priceOre: null });
  await customer.association.admin.apiClient.callEndpoint(updateAssociationEndpoint, {
    version: 2,
    name: 'Brf Test',
    organisationNumber: '',
    timeZone: 'Europe/Stockholm',
  });

  await expect(createTestServiceOrder(customer)).rejects.toMatchObject({
    code: 'ORGANISATION_NUMBER_MISSING',
  });
});

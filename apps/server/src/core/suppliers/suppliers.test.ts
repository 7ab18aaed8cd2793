import {
  createSupplierEndpoint,
  listSuppliersEndpoint,
  removeSupplierEndpoint,
  updateSupplierEndpoint,
} from '@brf/contract/core/suppliers';
import { listContactsEndpoint } from '@brf/contract/modules/contacts';
import { listServiceSuppliersEndpoint } from '@brf/contract/modules/service-orders';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../test/clients/control-client.ts';
import { runCli, writeTemporaryFile } from '../../../test/clients/run-cli.ts';
import { createTestStore } from '../../../test/factories/groceries.ts';
import {
  createTestAssociation,
  createTestEmail,
  setTestModuleEnabled,
} from '../../../test/factories/members.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import {
  createSupplierInput,
  createTestService,
  getSupplierPageUrl,
  requestSupplierPage,
} from '../../../test/factories/suppliers.ts';
import { callDuringTransaction } from '../../../test/scenarios/call-during-transaction.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { getOperatorActor } from '../associations/operator.ts';
import { sendOnboardingMail } from './onboarding.ts';
import { shareSupplier } from './suppliers.ts';
import { webhookUrlSchema } from './webhooks.ts';

const { dependencies, fakes } = await setUpTestServer();

async function createSharedSupplier() {
  const customer = await createServiceCustomer();
  const otherAssociation = await createTestAssociation();
  const operator = await getOperatorActor(dependencies, otherAssociation.id);
  await shareSupplier(dependencies, operator, customer.supplier.id);
  return { ...customer, otherAssociation };
}

test('the onboarding mail names the association that added the supplier', async () => {
  const { admin } = await createTestAssociation();
  const { email } = await admin.apiClient.callEndpoint(
    createSupplierEndpoint,
    createSupplierInput(),
  );

  await runJobs();

  expect(await listMails(email)).toMatchObject([{ text: expect.stringContaining('Brf Test') }]);
});

test('residents see only the suppliers that have completed onboarding', async () => {
  const { association, resident, supplier } = await createServiceCustomer();
  await association.admin.apiClient.callEndpoint(createSupplierEndpoint, createSupplierInput());

  const { items } = await resident.apiClient.callEndpoint(listServiceSuppliersEndpoint, {});

  expect(items).toMatchObject([{ id: supplier.id, services: [{ priceOre: 100_000 }] }]);
});

test('a category filter excludes the other suppliers', async () => {
  const { resident } = await createServiceCustomer();

  const page = await resident.apiClient.callEndpoint(listServiceSuppliersEndpoint, {
    category: 'plumbing',
  });

  expect(page.items).toEqual([]);
});

test('a new e-mail address revokes the onboarding link of the old one', async () => {
  const { admin } = await createTestAssociation();
  const supplier = await admin.apiClient.callEndpoint(
    createSupplierEndpoint,
    createSupplierInput(),
  );
  const oldUrl = await getSupplierPageUrl(supplier, '/onboarding/');

  await admin.apiClient.callEndpoint(updateSupplierEndpoint, {
    ...supplier,
    supplierId: supplier.id,
    email: createTestEmail(),
  });

  expect(await requestSupplierPage(oldUrl)).toMatchObject({ status: 404 });
});

test('an onboarding link that is stored after a change of address goes to the new one', async () => {
  const { admin } = await createTestAssociation();
  const { id } = await admin.apiClient.callEndpoint(createSupplierEndpoint, createSupplierInput());
  await runJobs();
  const email = createTestEmail();

  await callDuringTransaction(
    dependencies.database,
    async (transaction) => {
      await sql`lock table page_links`.execute(transaction);
      await transaction.updateTable('suppliers').set({ email }).where('id', '=', id).execute();
    },
    () => sendOnboardingMail(dependencies, id),
  );

  expect(await listMails(email)).toMatchObject([{ text: expect.stringContaining('/onboarding/') }]);
});

test('an association links at most one store', async () => {
  const association = await createTestAssociation({ modules: ['groceries'] });
  await createTestStore(association);

  await expect(createTestStore(association)).rejects.toMatchObject({
    code: 'STORE_ALREADY_LINKED',
  });
});

test('a removed supplier takes no new orders', async () => {
  const customer = await createServiceCustomer();

  await customer.association.admin.apiClient.callEndpoint(removeSupplierEndpoint, {
    supplierId: customer.supplier.id,
  });

  await expect(createTestServiceOrder(customer)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('an admin cannot edit a shared supplier', async () => {
  const { association, supplier } = await createSharedSupplier();

  await expect(createTestService(association, supplier.id)).rejects.toMatchObject({
    code: 'SUPPLIER_SHARED',
  });
});

test('removing a shared supplier leaves it in the other association', async () => {
  const { association, otherAssociation, supplier } = await createSharedSupplier();

  await association.admin.apiClient.callEndpoint(removeSupplierEndpoint, {
    supplierId: supplier.id,
  });

  const { items } = await otherAssociation.admin.apiClient.callEndpoint(listSuppliersEndpoint, {});
  expect(items).toMatchObject([{ id: supplier.id }]);
});

test.each([
  [true, ['Example Cleaning']],
  [false, []],
])(
  'with the module enabled: %s, contacts lists the suppliers %j',
  async (isEnabled, expectedNames) => {
    const { association, resident } = await createServiceCustomer();
    await setTestModuleEnabled(association.admin, 'service-orders', isEnabled);

    const { items } = await resident.apiClient.callEndpoint(listContactsEndpoint, {});

    expect(items.map(({ name }) => name)).toEqual(expectedNames);
  },
);

test('the CLI shares a supplier', async () => {
  const { supplier } = await createServiceCustomer();
  const { id, admin } = await createTestAssociation();

  await runCli(['share-supplier', '--supplier', supplier.id, '--association', id]);

  const { items } = await admin.apiClient.callEndpoint(listSuppliersEndpoint, {});
  expect(items).toMatchObject([{ id: supplier.id, isShared: true }]);
});

test('the CLI edits the price list of a shared supplier', async () => {
  const { resident, supplier, service } = await createSharedSupplier();
  const filePath = writeTemporaryFile(
    'service.json',
    JSON.stringify({ ...service, priceOre: 9900 }),
  );

  await runCli(['save-service', '--supplier', supplier.id, filePath]);

  const { items } = await resident.apiClient.callEndpoint(listServiceSuppliersEndpoint, {});
  expect(items).toMatchObject([{ services: [{ priceOre: 9900 }] }]);
});

test('a webhook that the CLI attaches receives the orders', async () => {
  const customer = await createServiceCustomer();
  const { url, secret } = fakes.supplier.getWebhookTarget(customer.supplier.id, 'manual');
  await runCli(['set-supplier-webhook', '--supplier', customer.supplier.id, '--url', url], {
    SECRET_KEY: dependencies.secretKey,
    WEBHOOK_SECRET: secret,
  });

  const order = await createTestServiceOrder(customer);

  expect(fakes.supplier.requests).toMatchObject([{ orderId: order.id }]);
});

test('a webhook URL without TLS is refused off loopback', () => {
  expect(webhookUrlSchema.safeParse('http://supplier.example/orders').success).toBe(false);
});

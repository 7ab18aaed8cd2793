import {
  confirmSaleDeliveryEndpoint,
  decideSaleDisputeEndpoint,
  refundSaleEndpoint,
} from '@brf/contract/modules/marketplace/sales';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import { listTestLedgerEntries } from '../../../../test/factories/billing.ts';
import {
  createTestDispute,
  createTestPaidSale,
  createTestTraders,
  executeTestTransfers,
  getTestListing,
} from '../../../../test/factories/marketplace.ts';
import {
  createTestHouseholdMember,
  createTestResidentAdmin,
  setTestModuleEnabled,
  type TestUser,
} from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { payOutDueSalesJob } from '../jobs.ts';
import { endOverdueSales } from './paid-sales.ts';

const { dependencies } = await setUpTestServer();

const PAYOUT_TIME = '2027-02-15T08:00:01Z';

function confirmDelivery(member: TestUser, saleId: string) {
  return member.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });
}

function refundSale(member: TestUser, saleId: string) {
  return member.apiClient.callEndpoint(refundSaleEndpoint, { saleId });
}

function decideDispute(admin: TestUser, saleId: string, decision: 'refund' | 'payout') {
  return admin.apiClient.callEndpoint(decideSaleDisputeEndpoint, { saleId, decision });
}

test('the seller is notified of a payment', async () => {
  const { owner, saleId } = await createTestPaidSale();

  expect(await listTestNotifications(owner)).toMatchObject([
    { title: 'You have sold an item', path: `sales/${saleId}` },
  ]);
});

test.each([
  { time: '2027-02-15T07:59:59Z', expected: ['charge'] },
  { time: PAYOUT_TIME, expected: ['charge', 'payout'] },
])('the seller is paid out automatically after 14 days: $time', async ({ time, expected }) => {
  const { paymentUrl } = await createTestPaidSale();
  await setServerTime(time);

  await runScheduledJob(payOutDueSalesJob);

  expect(await executeTestTransfers(paymentUrl)).toEqual(expected);
});

test("a sale that fails does not stop another association's payout", async () => {
  const { database } = dependencies;
  const failingSale = await createTestPaidSale();
  const { paymentUrl } = await createTestPaidSale();
  await sql`alter table sales add constraint failure check (id <> ${sql.lit(failingSale.saleId)}) not valid`.execute(
    database,
  );
  onTestFinished(() => database.schema.alterTable('sales').dropConstraint('failure').execute());
  await setServerTime(PAYOUT_TIME);

  await expect(endOverdueSales(dependencies)).rejects.toThrow('violates check constraint');

  expect(await executeTestTransfers(paymentUrl)).toEqual(['charge', 'payout']);
});

test('concurrent confirmations and the automatic payout give exactly one payout', async () => {
  const { neighbour, saleId, paymentUrl } = await createTestPaidSale();
  await setServerTime(PAYOUT_TIME);

  await Promise.all([
    confirmDelivery(neighbour, saleId),
    confirmDelivery(neighbour, saleId),
    runScheduledJob(payOutDueSalesJob),
  ]);

  expect(await executeTestTransfers(paymentUrl)).toEqual(['charge', 'payout']);
});

test('a concurrent confirmation and refund give a payout or a refund, never both', async () => {
  const { owner, neighbour, saleId, paymentUrl } = await createTestPaidSale();

  const results = await countResults([
    confirmDelivery(neighbour, saleId),
    refundSale(owner, saleId),
  ]);

  expect(results).toEqual({ OK: 1, SALE_STATUS_CONFLICT: 1 });
  expect(await executeTestTransfers(paymentUrl)).toEqual([
    'charge',
    expect.stringMatching(/^(payout|refund)$/),
  ]);
});

test('a seller who cancels refunds the whole price', async () => {
  const { owner, saleId, paymentUrl } = await createTestPaidSale();

  await refundSale(owner, saleId);
  await runJobs();

  expect(await listTestLedgerEntries(paymentUrl)).toEqual([
    { type: 'charge', amountOre: 50_000 },
    { type: 'refund', amountOre: 50_000 },
  ]);
});

test('a refund closes the listing', async () => {
  const { owner, saleId, listingId } = await createTestPaidSale();

  await refundSale(owner, saleId);

  expect(await getTestListing(owner, listingId)).toMatchObject({ status: 'closed' });
});

test('the seller cannot confirm delivery', async () => {
  const { owner, saleId } = await createTestPaidSale();

  await expect(confirmDelivery(owner, saleId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the buyer cannot refund', async () => {
  const { neighbour, saleId } = await createTestPaidSale();

  await expect(refundSale(neighbour, saleId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a reported problem suspends the automatic payout', async () => {
  const { paymentUrl } = await createTestDispute();
  await setServerTime(PAYOUT_TIME);

  await runScheduledJob(payOutDueSalesJob);

  expect(await executeTestTransfers(paymentUrl)).toEqual(['charge']);
});

test('admins are notified of a reported problem', async () => {
  const { admin, saleId } = await createTestDispute();

  expect(await listTestNotifications(admin)).toMatchObject([
    { path: `admin/sale-disputes/${saleId}` },
  ]);
});

test.each([
  { party: 'owner', resolveDispute: refundSale, expected: 'refund' },
  { party: 'neighbour', resolveDispute: confirmDelivery, expected: 'payout' },
] as const)(
  'the $party ends a dispute with a $expected, even while the module is disabled',
  async ({ party, resolveDispute, expected }) => {
    const dispute = await createTestDispute();
    await setTestModuleEnabled(dispute.admin, 'marketplace', false);

    await resolveDispute(dispute[party], dispute.saleId);

    expect(await executeTestTransfers(dispute.paymentUrl)).toEqual(['charge', expected]);
  },
);

test.each(['refund', 'payout'] as const)(
  'an admin decides on a %s, even while the module is disabled',
  async (decision) => {
    const { admin, saleId, paymentUrl } = await createTestDispute();
    await setTestModuleEnabled(admin, 'marketplace', false);

    await decideDispute(admin, saleId, decision);

    expect(await executeTestTransfers(paymentUrl)).toEqual(['charge', decision]);
  },
);

test.each(['owner', 'neighbour'] as const)(
  'an admin who is the %s in a sale cannot decide its dispute',
  async (party) => {
    const traders = await createTestTraders();
    const admin = await createTestResidentAdmin(traders.owner.association);
    const { saleId } = await createTestDispute({ ...traders, [party]: admin });

    await expect(decideDispute(admin, saleId, 'payout')).rejects.toMatchObject({
      code: 'SALE_DISPUTE_INVOLVES_CALLER',
    });
  },
);

test('an admin who lives with the buyer cannot decide the dispute', async () => {
  const { owner } = await createTestTraders();
  const admin = await createTestResidentAdmin(owner.association);
  const neighbour = await createTestHouseholdMember(admin);
  const { saleId } = await createTestDispute({ owner, neighbour });

  await expect(decideDispute(admin, saleId, 'refund')).rejects.toMatchObject({
    code: 'SALE_DISPUTE_INVOLVES_CALLER',
  });
});

test('an admin cannot decide a sale without a reported problem', async () => {
  const { admin, saleId } = await createTestPaidSale();

  await expect(decideDispute(admin, saleId, 'refund')).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

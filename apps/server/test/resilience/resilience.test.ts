import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/infrastructure/clock.ts';
import { setServerTime, setTestServerUrls } from '../clients/control-client.ts';
import { connectTestSocket } from '../clients/socket-client.ts';
import { holdPayeePayments } from '../databases/held-payments.ts';
import { listLedgerViolations } from '../databases/ledger-violations.ts';
import { onboardTestAssociation } from '../factories/billing.ts';
import { createTestResource } from '../factories/bookings.ts';
import { createTestPost } from '../factories/forum.ts';
import { createTestStore } from '../factories/groceries.ts';
import { getTestAccount } from '../factories/ledger.ts';
import { createTestAssociation, createTestResident } from '../factories/members.ts';
import { startTestServer } from '../server/start-test-server.ts';
import { injectFailures, terminateConnections, waitUntilJobsFinish } from './failures.ts';
import { startKillableServer } from './killable-server.ts';
import { addRemoteServiceRoute } from './remote-services.ts';
import { Workload } from './workload.ts';

const RUN_TIMEOUT_MS = 480_000;
const RESIDENT_COUNT = 6;
const BOOKING_LIMIT = 2;
const WINDOW_CAPACITY = 500;
const LIVE_UPDATE_TIMEOUT_MS = 3000;

// This server creates the data and hosts the fakes. Afterwards it gets no request and runs no job.
const setupServer = await startTestServer({
  timeMode: 'manual',
  overrides: { logger: pino({ level: 'error' }) },
  addRoutes: addRemoteServiceRoute,
});
afterAll(() => setupServer.stopServer());
setTestServerUrls(setupServer.urls);
// Its job clock is frozen, so it must be ahead for the jobs of the set-up to be due.
await setServerTime(new Date(Date.now() + MINUTE_MS).toISOString());
const { database } = setupServer.dependencies;
const { paymentProvider: provider, mailer } = setupServer.fakes;

const association = await createTestAssociation({ modules: ['groceries', 'fees'] });
await onboardTestAssociation(association);
// The bookings then have payouts and reversals, and the store has direct charges.
await holdPayeePayments(setupServer.dependencies.database, association.id);
const store = await createTestStore(association, WINDOW_CAPACITY);
const resource = await createTestResource(association, {
  priceOre: 10_000,
  maxActivePerHousehold: BOOKING_LIMIT,
});
const residents = await Promise.all(
  Array.from({ length: RESIDENT_COUNT }, () => createTestResident(association)),
);

const servers = await Promise.all([
  startKillableServer(setupServer),
  startKillableServer(setupServer),
]);
afterAll(() => Promise.allSettled(servers.map((server) => server.killProcess())));
setTestServerUrls({ ...setupServer.urls, serverUrl: servers[0].url });
const workload = new Workload({
  serverUrls: servers.map(({ url }) => url),
  provider,
  resource,
  store,
});

beforeAll(async () => {
  const stopController = new AbortController();
  await Promise.all([
    injectFailures(servers, database).finally(() => stopController.abort()),
    ...residents.map((resident) => workload.runResident(resident, stopController.signal)),
  ]);
  await waitUntilJobsFinish(database);
  console.log({
    postCount: workload.postBodies.length,
    bookingCount: workload.bookingStatuses.size,
    orderCount: workload.paidOrderIds.length,
    ledgerEntryCount: provider.requests.length,
    retryCount: workload.retryCount,
  });
}, RUN_TIMEOUT_MS);

function listProviderEntries(type: string) {
  return provider.requests
    .filter((entry) => entry.type === type)
    .map(({ id, amountOre }) => ({ id, amountOre }))
    .toSorted((first, second) => first.id.localeCompare(second.id));
}

function createPostOnSecondServer() {
  const [author] = residents;
  return createTestPost({
    ...author,
    apiClient: workload.createRetryingClient(author, servers[1].url),
  });
}

test('the run had interrupted requests, refused bookings and every kind of transfer', () => {
  expect(workload.retryCount).toBeGreaterThan(0);
  expect(workload.refusalCodes.size).toBe(2);
  expect(new Set(provider.requests.map(({ type }) => type)).size).toBe(4);
});

test('every acknowledged post exists once', async () => {
  const posts = await database.selectFrom('posts').select('body').execute();

  expect(posts.map(({ body }) => body).toSorted()).toEqual(workload.postBodies.toSorted());
});

test('every acknowledged booking exists once, with its acknowledged status', async () => {
  const bookings = await database.selectFrom('bookings').select(['id', 'status']).execute();

  expect(new Map(bookings.map(({ id, status }) => [id, status]))).toEqual(workload.bookingStatuses);
});

test('every acknowledged payment exists once', async () => {
  const payments = await database
    .selectFrom('payments')
    .select('invoiceId')
    .where('status', '=', 'succeeded')
    .where('method', '=', 'provider')
    .execute();

  expect(payments.map(({ invoiceId }) => String(invoiceId)).toSorted()).toEqual(
    workload.paidInvoiceIds.toSorted(),
  );
});

test('the ledger keeps its invariants', async () => {
  expect(await listLedgerViolations(database)).toEqual([]);
});

test.each(residents.map((resident, index) => ({ resident, index })))(
  "household $index's balance equals its acknowledged invoices minus its payments",
  async ({ resident }) => {
    const account = await getTestAccount(resident);

    expect(account.balanceOre).toBe(workload.balancesOre.get(resident.householdId));
  },
);

test('no bookings overlap', async () => {
  const { rows } = await sql`select first.id from bookings first join bookings second
    on first.id < second.id and first.starts_at < second.ends_at and second.starts_at < first.ends_at
    where first.status <> 'cancelled' and second.status <> 'cancelled'`.execute(database);

  expect(rows).toEqual([]);
});

test('no household exceeds its booking limit', async () => {
  const { rows } = await sql`select household_id from bookings where status <> 'cancelled'
    group by household_id having count(*) > ${BOOKING_LIMIT}`.execute(database);

  expect(rows).toEqual([]);
});

test("the provider's charges equal the database's", async () => {
  const payments = await database
    .selectFrom('payments')
    .select(['id', 'amountOre'])
    .where('status', '=', 'succeeded')
    .where('method', '=', 'provider')
    .orderBy('id')
    .execute();

  expect(listProviderEntries('charge')).toEqual(payments);
});

test.each([
  ['refund', 'refund'],
  ['payout', 'payout'],
  ['payoutReversal', 'payout_reversal'],
] as const)("the provider's %s entries equal the database's", async (type, kind) => {
  const transfers = await database
    .selectFrom('transfers')
    .select(['id', 'amountOre', 'status'])
    .where('kind', '=', kind)
    // A refund can reduce an unsent payout to 0, which moves no money.
    .where('amountOre', '>', 0)
    .orderBy('id')
    .execute();

  expect(transfers).toEqual(
    listProviderEntries(type).map((entry) => ({ ...entry, status: 'succeeded' })),
  );
});

test('every paid grocery order reached the store', () => {
  const storeMails = mailer.requests.filter(({ to }) => to === store.email);

  const missingOrderIds = workload.paidOrderIds.filter(
    (orderId) => !storeMails.some(({ text }) => text.includes(orderId)),
  );

  expect(missingOrderIds).toEqual([]);
});

test('a post on one process reaches a client of the other within 3 seconds', async () => {
  const { changes } = await connectTestSocket(residents[1]);

  await createPostOnSecondServer();

  await expect
    .poll(() => changes, { timeout: LIVE_UPDATE_TIMEOUT_MS })
    .toContainEqual({ topic: 'posts' });
});

test('a post reaches the other process within 3 seconds after its LISTEN connection was lost', async () => {
  const { socket, changes } = await connectTestSocket(residents[1]);
  const resyncEvent = new Promise((resolve) => {
    socket.once('resync', resolve);
  });
  const startTimeMs = performance.now();
  await terminateConnections(database);
  await resyncEvent;

  await createPostOnSecondServer();

  await expect.poll(() => changes).toContainEqual({ topic: 'posts' });
  expect(performance.now() - startTimeMs).toBeLessThan(LIVE_UPDATE_TIMEOUT_MS);
});

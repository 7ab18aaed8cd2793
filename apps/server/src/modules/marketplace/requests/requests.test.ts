import { randomUUID } from 'node:crypto';
import { createListingEndpoint, setListingClosedEndpoint } from '@brf/contract/modules/marketplace';
import {
  declineListingRequestEndpoint,
  listListingRequestsEndpoint,
  markLoanReturnedEndpoint,
  withdrawListingRequestEndpoint,
  type LoanPeriod,
} from '@brf/contract/modules/marketplace/requests';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../../test/clients/control-client.ts';
import {
  approveTestRequest,
  createTestLoan,
  createTestLoanRequest,
  createTestRequest,
  createTestTraders,
  createTradersAndListing,
  getTestListing,
  LISTING_FIELDS,
  LOAN_PERIOD,
} from '../../../../test/factories/marketplace.ts';
import { createTestResident, type TestUser } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { sendLoanRemindersJob } from '../jobs.ts';

// Lending and giving need no payment provider.
const server = await setUpTestServer({ paymentProvider: null });

const REMINDER_TIME = '2027-02-05T08:00:00Z';

async function createCompetingRequests(type: 'lend' | 'give', loanPeriod: LoanPeriod | null) {
  const { owner, neighbour, listingId } = await createTradersAndListing(type);
  const secondNeighbour = await createTestResident(owner.association);
  const firstId = await createTestRequest(neighbour, listingId, loanPeriod);
  const secondId = await createTestRequest(secondNeighbour, listingId, loanPeriod);
  return { owner, secondNeighbour, listingId, firstId, secondId };
}

async function listReminders(member: TestUser) {
  const notifications = await listTestNotifications(member);
  return notifications.filter(({ title }) => title === 'Time to return what you borrowed');
}

test('two concurrent approvals give one approved loan', async () => {
  const { owner, firstId, secondId } = await createCompetingRequests('lend', LOAN_PERIOD);

  const results = await countResults([
    approveTestRequest(owner, firstId),
    approveTestRequest(owner, secondId),
  ]);

  expect(results).toEqual({ OK: 1, LOAN_ALREADY_APPROVED: 1 });
});

test('a database constraint rejects a second approved loan', async () => {
  const { listingId } = await createCompetingRequests('lend', LOAN_PERIOD);

  const update = server.dependencies.database
    .updateTable('listingRequests')
    .set({ status: 'approved' })
    .where('listingId', '=', listingId)
    .execute();

  await expect(update).rejects.toMatchObject({ constraint: 'listing_requests_one_approved' });
});

test('nobody can borrow their own item', async () => {
  const { owner, listingId } = await createTradersAndListing('lend');

  await expect(createTestRequest(owner, listingId, LOAN_PERIOD)).rejects.toMatchObject({
    code: 'LISTING_OWNED_BY_CALLER',
  });
});

test.each([
  { startsOn: '2027-01-31', endsOn: '2027-02-02', code: 'LOAN_DATES_INVALID' },
  { startsOn: '2027-02-02', endsOn: '2100-01-01', code: 'LOAN_DATES_INVALID' },
  { startsOn: '2027-02-03', endsOn: '2027-02-02', code: 'INVALID_INPUT' },
])('refuses a loan from $startsOn to $endsOn', async ({ code, ...loanPeriod }) => {
  const { neighbour, listingId } = await createTradersAndListing('lend');

  await expect(createTestRequest(neighbour, listingId, loanPeriod)).rejects.toMatchObject({ code });
});

test('a neighbour has one open request per listing', async () => {
  const { neighbour, listingId } = await createTestLoanRequest();

  await expect(createTestRequest(neighbour, listingId, LOAN_PERIOD)).rejects.toMatchObject({
    code: 'LISTING_REQUEST_EXISTS',
  });
});

test('a neighbour sees only their own request', async () => {
  const { secondNeighbour, listingId, secondId } = await createCompetingRequests('give', null);

  const { openRequests } = await getTestListing(secondNeighbour, listingId);

  expect(openRequests).toMatchObject([{ id: secondId }]);
});

test('the borrower is notified of a declined request', async () => {
  const { owner, neighbour, requestId } = await createTestLoanRequest();

  await owner.apiClient.callEndpoint(declineListingRequestEndpoint, { requestId });

  expect(await listTestNotifications(neighbour)).toMatchObject([
    { title: 'Your request was declined' },
  ]);
});

test('withdrawing an approved loan before it starts makes the listing active', async () => {
  const { neighbour, listingId, requestId } = await createTestLoan();

  await neighbour.apiClient.callEndpoint(withdrawListingRequestEndpoint, { requestId });

  expect(await getTestListing(neighbour, listingId)).toMatchObject({ status: 'active' });
});

test('a loan that has started cannot be withdrawn', async () => {
  const { neighbour, requestId } = await createTestLoan();
  await setServerTime('2027-02-03T08:00:00Z');

  const response = neighbour.apiClient.callEndpoint(withdrawListingRequestEndpoint, { requestId });

  await expect(response).rejects.toMatchObject({ code: 'LISTING_REQUEST_STATUS_CONFLICT' });
});

test('a returned loan makes the listing active', async () => {
  const { owner, listingId, requestId } = await createTestLoan();

  await owner.apiClient.callEndpoint(markLoanReturnedEndpoint, { requestId });

  expect(await getTestListing(owner, listingId)).toMatchObject({ status: 'active' });
});

test.each([
  { time: '2027-02-05T07:59:00Z', expectedCount: 0 },
  { time: REMINDER_TIME, expectedCount: 1 },
])(
  'the borrower is reminded once, at 09:00 on the due date: $time',
  async ({ time, expectedCount }) => {
    const { neighbour } = await createTestLoan();
    await setServerTime(time);

    await runScheduledJob(sendLoanRemindersJob);
    await runScheduledJob(sendLoanRemindersJob);

    expect(await listReminders(neighbour)).toHaveLength(expectedCount);
  },
);

test('a returned loan gives no reminder', async () => {
  const { owner, neighbour, requestId } = await createTestLoan();
  await owner.apiClient.callEndpoint(markLoanReturnedEndpoint, { requestId });
  await setServerTime(REMINDER_TIME);

  await runScheduledJob(sendLoanRemindersJob);

  expect(await listReminders(neighbour)).toEqual([]);
});

test('approving a request for a gift notifies the other requesters', async () => {
  const { owner, secondNeighbour, listingId, firstId } = await createCompetingRequests(
    'give',
    null,
  );

  await approveTestRequest(owner, firstId);

  expect(await getTestListing(secondNeighbour, listingId)).toMatchObject({
    status: 'given',
    openRequests: [],
  });
  expect(await listTestNotifications(secondNeighbour)).toMatchObject([
    { body: '“Plant” went to another neighbour.' },
  ]);
});

test('closing a listing declines its pending requests', async () => {
  const { owner, neighbour, listingId } = await createTestLoanRequest();

  await owner.apiClient.callEndpoint(setListingClosedEndpoint, { listingId, isClosed: true });

  const { items } = await neighbour.apiClient.callEndpoint(listListingRequestsEndpoint, {});
  expect(items).toMatchObject([{ status: 'declined' }]);
});

test('selling requires a payment provider', async () => {
  const { owner } = await createTestTraders();

  const response = owner.apiClient.callEndpoint(createListingEndpoint, {
    id: randomUUID(),
    ...LISTING_FIELDS.sell,
  });

  await expect(response).rejects.toMatchObject({ code: 'PAYMENT_PROVIDER_MISSING' });
});

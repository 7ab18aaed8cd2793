import {
  cancelLoanEndpoint,
  declineListingRequestEndpoint,
  listListingRequestsEndpoint,
  markLoanReturnedEndpoint,
  withdrawListingRequestEndpoint,
} from '@brf/contract/modules/marketplace/requests';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../../test/clients/control-client.ts';
import {
  createTestLoan,
  createTestLoanRequest,
  createTestRequest,
  createTradersAndListing,
  getTestListing,
} from '../../../../test/factories/marketplace.ts';
import { scheduleTestMoveOut } from '../../../../test/factories/move-out.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import type { ListingRequestStatus } from '../../../infrastructure/database/schema.generated.ts';
import { endOverdueRequestsJob } from '../jobs.ts';

await setUpTestServer();

type TestRequest = Awaited<ReturnType<typeof createTestLoanRequest>>;

interface TimeoutCase {
  createRequest: () => Promise<TestRequest>;
  expectedStatuses: [request: ListingRequestStatus, listing: string];
}

async function runJobAt(time: string) {
  await setServerTime(time);
  await runScheduledJob(endOverdueRequestsJob);
}

async function getStatuses({ owner, listingId }: Pick<TestRequest, 'owner' | 'listingId'>) {
  const { items } = await owner.apiClient.callEndpoint(listListingRequestsEndpoint, {});
  return [items[0]?.status, (await getTestListing(owner, listingId)).status];
}

async function applyAction(
  trade: TestRequest,
  party: 'owner' | 'neighbour',
  endpoint:
    | typeof cancelLoanEndpoint
    | typeof declineListingRequestEndpoint
    | typeof markLoanReturnedEndpoint
    | typeof withdrawListingRequestEndpoint,
) {
  await trade[party].apiClient.callEndpoint(endpoint, { requestId: trade.requestId });
  return trade;
}

async function passDeadline(trade: TestRequest) {
  await runJobAt('2027-03-07T12:00:00Z');
  return trade;
}

const cases: Record<ListingRequestStatus, TimeoutCase> = {
  pending: { createRequest: createTestLoanRequest, expectedStatuses: ['expired', 'active'] },
  approved: { createRequest: createTestLoan, expectedStatuses: ['unreturned', 'closed'] },
  declined: {
    createRequest: async () =>
      applyAction(await createTestLoanRequest(), 'owner', declineListingRequestEndpoint),
    expectedStatuses: ['declined', 'active'],
  },
  withdrawn: {
    createRequest: async () =>
      applyAction(await createTestLoan(), 'neighbour', withdrawListingRequestEndpoint),
    expectedStatuses: ['withdrawn', 'active'],
  },
  cancelled: {
    createRequest: async () => applyAction(await createTestLoan(), 'owner', cancelLoanEndpoint),
    expectedStatuses: ['cancelled', 'active'],
  },
  returned: {
    createRequest: async () =>
      applyAction(await createTestLoan(), 'owner', markLoanReturnedEndpoint),
    expectedStatuses: ['returned', 'active'],
  },
  expired: {
    createRequest: async () => passDeadline(await createTestLoanRequest()),
    expectedStatuses: ['expired', 'active'],
  },
  unreturned: {
    createRequest: async () => passDeadline(await createTestLoan()),
    expectedStatuses: ['unreturned', 'closed'],
  },
};

test.each(Object.entries(cases))(
  'the outcome of a %s loan request if nobody acts',
  async (_status, { createRequest, expectedStatuses }) => {
    const trade = await createRequest();

    await runJobAt('2027-03-08T12:00:00Z');

    expect(await getStatuses(trade)).toEqual(expectedStatuses);
  },
);

test('a loan stays open for 30 days after its last day', async () => {
  const trade = await createTestLoan();

  await runJobAt('2027-03-06T12:00:00Z');

  expect(await getStatuses(trade)).toEqual(['approved', 'lent']);
});

test('an unanswered request for a gift expires after 30 days', async () => {
  const trade = await createTradersAndListing('give');
  await createTestRequest(trade.neighbour, trade.listingId);

  await runJobAt('2027-03-04T12:00:00Z');

  expect(await getStatuses(trade)).toEqual(['expired', 'active']);
});

test.each([
  ['2027-02-02T12:00:00Z', '2027-02-03'],
  ['2027-02-03T12:00:00Z', null],
])('at %s, a loan from 3 February has reservedFrom %s', async (time, reservedFrom) => {
  const { owner, listingId } = await createTestLoan();

  await setServerTime(time);

  expect(await getTestListing(owner, listingId)).toMatchObject({ reservedFrom });
});

test('the owner cannot cancel a loan after its first day', async () => {
  const trade = await createTestLoan();

  await setServerTime('2027-02-04T12:00:00Z');

  await expect(applyAction(trade, 'owner', cancelLoanEndpoint)).rejects.toMatchObject({
    code: 'LISTING_REQUEST_STATUS_CONFLICT',
  });
});

test("a loan that has not started ends with the borrower's membership", async () => {
  const trade = await createTestLoan();

  await scheduleTestMoveOut(trade.neighbour);

  expect(await getStatuses(trade)).toEqual(['withdrawn', 'active']);
});

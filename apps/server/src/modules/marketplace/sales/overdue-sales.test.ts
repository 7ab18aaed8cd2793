import {
  cancelReservationEndpoint,
  confirmSaleDeliveryEndpoint,
  refundSaleEndpoint,
} from '@brf/contract/modules/marketplace/sales';
import { expect, test } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import {
  createTestDispute,
  createTestPaidSale,
  createTestReservation,
  getTestSale,
} from '../../../../test/factories/marketplace.ts';
import type { TestResident } from '../../../../test/factories/members.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import type { SaleStatus } from '../../../infrastructure/database/schema.generated.ts';
import { payOutDueSalesJob, releaseExpiredReservationsJob } from '../jobs.ts';

await setUpTestServer();

interface TimeoutCase {
  createSale: () => Promise<{ neighbour: TestResident; saleId: string }>;
  expectedSale: object;
}

async function runJobsAt(time: string) {
  await setServerTime(time);
  await runScheduledJob(releaseExpiredReservationsJob);
  await runScheduledJob(payOutDueSalesJob);
  await runJobs();
}

const NO_TRANSFER = { payoutStatus: null, refunds: [] };
const PAID_OUT = { status: 'completed', payoutStatus: 'succeeded', refunds: [] };
const REFUNDED = {
  status: 'refunded',
  payoutStatus: null,
  refunds: [{ status: 'succeeded', amountOre: 50_000 }],
};

const cases: Record<SaleStatus, TimeoutCase> = {
  reserved: {
    createSale: createTestReservation,
    expectedSale: { status: 'expired', ...NO_TRANSFER },
  },
  paid: { createSale: createTestPaidSale, expectedSale: PAID_OUT },
  disputed: { createSale: createTestDispute, expectedSale: REFUNDED },
  expired: {
    async createSale() {
      const sale = await createTestReservation();
      await runJobsAt('2027-02-02T12:00:00Z');
      return sale;
    },
    expectedSale: { status: 'expired', ...NO_TRANSFER },
  },
  cancelled: {
    async createSale() {
      const sale = await createTestReservation();
      await sale.neighbour.apiClient.callEndpoint(cancelReservationEndpoint, {
        saleId: sale.saleId,
      });
      return sale;
    },
    expectedSale: { status: 'cancelled', ...NO_TRANSFER },
  },
  completed: {
    async createSale() {
      const sale = await createTestPaidSale();
      await sale.neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, {
        saleId: sale.saleId,
      });
      return sale;
    },
    expectedSale: PAID_OUT,
  },
  refunded: {
    async createSale() {
      const sale = await createTestPaidSale();
      await sale.owner.apiClient.callEndpoint(refundSaleEndpoint, { saleId: sale.saleId });
      return sale;
    },
    expectedSale: REFUNDED,
  },
};

test.each(Object.entries(cases))(
  'the outcome of a %s sale if nobody acts',
  async (_status, { createSale, expectedSale }) => {
    const { neighbour, saleId } = await createSale();

    await runJobsAt('2027-03-04T12:00:00Z');

    expect(await getTestSale(neighbour, saleId)).toMatchObject(expectedSale);
  },
);

test('a payout is pending until its transfer has been sent', async () => {
  const { neighbour, saleId } = await cases.completed.createSale();

  expect(await getTestSale(neighbour, saleId)).toMatchObject({
    status: 'completed',
    payoutStatus: 'pending',
  });
});

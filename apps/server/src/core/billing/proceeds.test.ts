import { expect, test } from 'vitest';
import { sendTestChargeEvent } from '../../../test/factories/billing.ts';
import { createTestPaidSale, getTestSale } from '../../../test/factories/marketplace.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a seller sees the provider’s fee and the net amount', async () => {
  const { owner, saleId } = await createTestPaidSale();

  expect(await getTestSale(owner, saleId)).toMatchObject({
    proceeds: { feeOre: 930, netOre: 49_070, isEstimate: false },
  });
});

test('a partial refund reduces the net amount', async () => {
  const { owner, saleId, paymentUrl } = await createTestPaidSale();

  await sendTestChargeEvent(paymentUrl, 'refund', { amountOre: 10_000 });

  expect(await getTestSale(owner, saleId)).toMatchObject({ proceeds: { netOre: 39_070 } });
});

test('the buyer does not see the seller’s proceeds', async () => {
  const { neighbour, saleId } = await createTestPaidSale();

  expect(await getTestSale(neighbour, saleId)).toMatchObject({ proceeds: null });
});

import { expect, test } from 'vitest';
import {
  createServiceCustomer,
  createTestServiceOrder,
} from '../../../../test/factories/service-orders.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a buyer who declines the deduction pays the gross price', async () => {
  const customer = await createServiceCustomer();

  const order = await createTestServiceOrder(customer, {
    claimsDeduction: false,
    personalIdNumber: undefined,
    expectedPayOre: 100_000,
  });

  expect(order).toMatchObject({ deductionType: 'none', price: { payOre: 100_000 } });
});

test('a buyer who turns 18 in the year of the work gets the deduction', async () => {
  const order = await createTestServiceOrder(await createServiceCustomer(), {
    personalIdNumber: '200912312386',
  });

  expect(order.price?.deductionOre).toBe(50_000);
});

test('a buyer who turns 18 in the next year gets no deduction', async () => {
  const request = createTestServiceOrder(await createServiceCustomer(), {
    personalIdNumber: '201001012382',
  });

  await expect(request).rejects.toMatchObject({ code: 'DEDUCTION_AGE_INVALID' });
});

test('ROT requires confirmed ownership', async () => {
  const customer = await createServiceCustomer({ deductionType: 'rot', priceOre: null });

  const request = createTestServiceOrder(customer, { isOwnershipConfirmed: false });

  await expect(request).rejects.toMatchObject({ code: 'ROT_OWNERSHIP_REQUIRED' });
});

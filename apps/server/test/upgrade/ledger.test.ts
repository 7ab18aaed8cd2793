import { getAssociationInvoiceEndpoint } from '@brf/contract/workflows/accounting';
import { getPaymentEndpoint } from '@brf/contract/workflows/accounting/payments';
import { expect, test } from 'vitest';
import { listLedgerViolations } from '../databases/ledger-violations.ts';
import { listTestReviewItems } from '../factories/accounting.ts';
import { moveTestPayment } from '../factories/ledger.ts';
import { setUpUpgradedServer } from './set-up-upgraded-server.ts';

const { server, getUser } = await setUpUpgradedServer('format-1');
const treasurer = getUser('treasurer');

test('the migrated records satisfy the invariants', async () => {
  expect(await listLedgerViolations(server.dependencies.database)).toEqual([]);
});

test('no review item has become credit', async () => {
  expect(
    await server.dependencies.database
      .selectFrom('payments')
      .select('id')
      .where('householdId', 'is not', null)
      .where('unallocatedOre', '<>', 0)
      .execute(),
  ).toEqual([]);
});

test('an item that repeats a payment is not new money, and a reversal is outgoing', async () => {
  const items = await listTestReviewItems(treasurer);

  const entries = await server.dependencies.database
    .selectFrom('journalEntries')
    .select('amountOre')
    .where(
      'paymentId',
      'in',
      items.map(({ id }) => id),
    )
    .orderBy('amountOre')
    .execute();

  expect(entries.map(({ amountOre }) => amountOre)).toEqual([-420_000, 80_000, 100_000, 420_000]);
});

test('confirming a migrated reversal reopens its invoice', async () => {
  const [{ id: paymentId, amountOre, invoiceId }] = (await listTestReviewItems(treasurer)).filter(
    ({ isOutgoing }) => isOutgoing,
  );
  const { suggestions } = await treasurer.apiClient.callEndpoint(getPaymentEndpoint, { paymentId });

  await moveTestPayment(treasurer, { paymentId, amountOre, householdId: suggestions[0].id });

  expect(
    await treasurer.apiClient.callEndpoint(getAssociationInvoiceEndpoint, {
      invoiceId: String(invoiceId),
    }),
  ).toMatchObject({ status: 'open', paidOre: 0 });
});

import { getPaymentSettingsEndpoint } from '@brf/contract/core/billing';
import { expect, test } from 'vitest';
import { refundInvoice } from '../../src/core/billing/invoices/invoices.ts';
import { runJobs } from '../clients/control-client.ts';
import { listTestLedgerEntries, onboardTestAssociation } from '../factories/billing.ts';
import { callBilling } from '../scenarios/billing-operations.ts';
import { setUpUpgradedServer } from './set-up-upgraded-server.ts';

const { server, getUser } = await setUpUpgradedServer('format-1');
const { database } = server.dependencies;

test('only sellers stay active, and every account is kept', async () => {
  const payees = await database
    .selectFrom('payees')
    .innerJoin('payeeAccounts', 'payeeAccounts.payeeId', 'payees.id')
    .select(['kind', 'status', 'chargeType'])
    .distinct()
    .orderBy('kind')
    .execute();

  expect(payees).toEqual([
    { kind: 'association', status: 'restricted', chargeType: 'held' },
    { kind: 'seller', status: 'active', chargeType: 'held' },
    { kind: 'supplier', status: 'restricted', chargeType: 'held' },
  ]);
});

test('a paid-out payment is refunded, and its payout is reversed', async () => {
  const { invoiceId, providerReference } = await database
    .selectFrom('payments')
    .innerJoin('transfers', 'transfers.paymentId', 'payments.id')
    .innerJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .select(['invoices.id as invoiceId', 'payments.providerReference'])
    .where('invoices.kind', '=', 'fee')
    .where('invoices.status', '=', 'paid')
    .where('transfers.kind', '=', 'payout')
    .where('transfers.status', '=', 'succeeded')
    .executeTakeFirstOrThrow();

  await callBilling(server, refundInvoice, invoiceId, 1000);
  await runJobs();

  expect(await listTestLedgerEntries(String(providerReference))).toEqual(
    expect.arrayContaining([
      { type: 'refund', amountOre: 1000 },
      { type: 'payoutReversal', amountOre: 1000 },
    ]),
  );
});

test('an association takes payments after a new onboarding', async () => {
  const admin = getUser('treasurer');

  await onboardTestAssociation({ admin });

  expect(await admin.apiClient.callEndpoint(getPaymentSettingsEndpoint, {})).toMatchObject({
    onboardingStatus: 'completed',
  });
});

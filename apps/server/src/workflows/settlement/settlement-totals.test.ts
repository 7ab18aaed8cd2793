import {
  confirmPaymentEndpoint,
  estimatePaymentFeeOre,
  getNetOre,
  startPaymentEndpoint,
} from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import * as fc from 'fast-check';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import type { ChargeEvent } from '../../../dev/fakes/fake-charge.ts';
import {
  getProviderReference,
  type TestCard,
} from '../../../dev/fakes/fake-payment-provider-cards.ts';
import {
  resetServer,
  runJobs,
  runScheduledJob,
  setFakeBehaviour,
} from '../../../test/clients/control-client.ts';
import { holdPayeePayments } from '../../../test/databases/held-payments.ts';
import { listLedgerViolations } from '../../../test/databases/ledger-violations.ts';
import { recordTestPayment, retryTestTransfers } from '../../../test/factories/accounting.ts';
import {
  getTestAccountId,
  getTestInvoice,
  listTestLedgerEntries,
  sendTestChargeEvent,
  submitTestCard,
} from '../../../test/factories/billing.ts';
import { createTestFeeInvoice, createTestOneOffInvoice } from '../../../test/factories/fees.ts';
import { callBilling } from '../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { sumAmounts } from '../../core/billing/amounts.ts';
import { refundInvoice, voidOrRefundInvoice } from '../../core/billing/invoices/invoices.ts';
import { reconcileChargesJob, reconcilePaymentsJob } from './jobs.ts';

const server = await setUpTestServer({ logger: pino({ level: 'error' }) });
const directPayee = await createTestFeeInvoice();
const heldPayee = await createTestFeeInvoice();
await holdPayeePayments(server.dependencies.database, heldPayee.resident.association.id);

type Parties = Pick<typeof directPayee, 'resident' | 'admin'>;

interface Scenario extends Parties {
  invoiceId: string;
  /** Every authorisation URL that the payer has received. */
  urls: Set<string>;
}

function submitCards({ urls }: Scenario, card: TestCard) {
  return Promise.all([...urls].map((url) => submitTestCard(url, card)));
}

async function startPayment({ resident, invoiceId, urls }: Scenario) {
  const { authorisationUrl } = await resident.apiClient.callEndpoint(startPaymentEndpoint, {
    invoiceId,
  });
  if (authorisationUrl !== null) {
    urls.add(authorisationUrl);
  }
}

async function payInvoice(scenario: Scenario) {
  await startPayment(scenario);
  await submitCards(scenario, 'succeeds');
}

/** The provider refuses an event that the payment's state does not allow. */
function sendChargeEvents(
  { urls }: Scenario,
  type: ChargeEvent['type'],
  fields?: Partial<ChargeEvent>,
) {
  return Promise.allSettled([...urls].map((url) => sendTestChargeEvent(url, type, fields)));
}

type Action = (scenario: Scenario) => Promise<unknown>;

const paymentActions: Record<string, Action> = {
  startPayment,
  approveCard: (scenario) => submitCards(scenario, 'succeeds'),
  declineCard: (scenario) => submitCards(scenario, 'declined'),
  delayCard: (scenario) => submitCards(scenario, 'delayed'),
  loseWebhook: (scenario) => submitCards(scenario, 'losesWebhook'),
  repeatWebhooks: ({ urls }) =>
    Promise.all(
      [...urls].map((url) =>
        server.fakes.paymentProvider.sendWebhook({ reference: getProviderReference(url) }),
      ),
    ),
  confirmPayment: ({ resident, invoiceId }) =>
    resident.apiClient.callEndpoint(confirmPaymentEndpoint, { invoiceId }),
};

const chargeActions: Record<string, Action> = {
  refundExternally: (scenario) => sendChargeEvents(scenario, 'refund', { amountOre: 9000 }),
  loseRefundWebhook: (scenario) =>
    sendChargeEvents(scenario, 'refund', { amountOre: 7000, webhook: 'lost' }),
  failRefund: (scenario) => sendChargeEvents(scenario, 'refundFailed'),
  loseFailureWebhook: (scenario) => sendChargeEvents(scenario, 'refundFailed', { webhook: 'lost' }),
  openDispute: (scenario) => sendChargeEvents(scenario, 'disputeOpened'),
  loseDispute: (scenario) => sendChargeEvents(scenario, 'disputeLost'),
  winDispute: (scenario) => sendChargeEvents(scenario, 'disputeWon'),
  delayRefunds: (scenario) => sendChargeEvents(scenario, 'refundsDelayed'),
};

const commonActions: Record<string, Action> = {
  payInvoice,
  recordBankPayment: ({ admin, invoiceId }) => recordTestPayment(admin, invoiceId, 12_500),
  voidOrRefund: ({ invoiceId }) => callBilling(server, voidOrRefundInvoice, invoiceId),
  refundPart: ({ invoiceId }) => callBilling(server, refundInvoice, invoiceId, 10_000),
  stopProvider: () => setFakeBehaviour('paymentProvider', { isFailing: true }),
  restoreProvider: () => setFakeBehaviour('paymentProvider', { isFailing: false }),
  runJobs,
};

function ignoreRefusal(error: unknown) {
  if (!(error instanceof ApiError) || error.status >= 500) {
    throw error;
  }
}

/** The actions of one step run concurrently. */
async function runScenario({ resident, admin }: Parties, steps: Action[][]) {
  await resetServer('2027-02-01T08:00:00Z');
  // Each scenario rewinds the clock, so it needs an empty ledger and a rewound event cursor.
  server.fakes.paymentProvider.requests.splice(0);
  server.fakes.paymentProvider.chargeEventTimes.clear();
  await runScheduledJob(reconcileChargesJob);
  const scenario = {
    resident,
    admin,
    invoiceId: (await createTestOneOffInvoice(resident)).id,
    urls: new Set<string>(),
  };
  await startPayment(scenario);
  for (const step of steps) {
    await Promise.all(step.map((runAction) => runAction(scenario).catch(ignoreRefusal)));
  }
  await resetServer('2027-02-01T09:00:00Z');
  await runScheduledJob(reconcilePaymentsJob);
  await sendChargeEvents(scenario, 'disputeWon');
  await runScheduledJob(reconcileChargesJob);
  await resetServer('2027-02-01T10:00:00Z');
  await retryTestTransfers(admin);
  await sendChargeEvents(scenario, 'refundSucceeded');
  return scenario;
}

/** Returns what the provider has kept of each succeeded payment, and the payment's fee. */
async function listRetainedAmounts({ urls }: Scenario) {
  const ledgers = await Promise.all([...urls].map(listTestLedgerEntries));
  return ledgers.map((ledger) => {
    const sumEntries = (...types: string[]) =>
      sumAmounts(ledger.filter(({ type }) => types.includes(type)));
    return {
      amountOre:
        sumEntries('charge', 'refundReturn', 'chargebackReturn') -
        sumEntries('refund', 'chargeback'),
      feeOre: estimatePaymentFeeOre(sumEntries('charge')),
    };
  });
}

function getBalanceOre({ resident }: Parties) {
  const accountId = getTestAccountId(resident.association.id);
  return server.fakes.paymentProvider.accounts.getAccount(accountId).balanceOre;
}

async function getClearingOre({ resident }: Parties) {
  const lines = await server.dependencies.database
    .selectFrom('journalLines')
    .select('amountOre')
    .where('associationId', '=', resident.association.id)
    .where('account', '=', 'provider_clearing')
    .execute();
  return sumAmounts(lines);
}

test.each([
  { name: 'an open payment', isHeld: false, firstStep: [], actions: paymentActions },
  { name: 'a direct charge', isHeld: false, firstStep: [payInvoice], actions: chargeActions },
  { name: 'a held charge', isHeld: true, firstStep: [payInvoice], actions: chargeActions },
])(
  'the provider’s net totals equal the recorded total after any actions on $name',
  { timeout: 120_000 },
  async ({ isHeld, firstStep, actions }) => {
    const action = fc.constantFrom(...Object.values({ ...actions, ...commonActions }));
    const stepLists = fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), {
      minLength: 3,
      maxLength: 8,
    });

    const property = fc.asyncProperty(stepLists, async (steps) => {
      const earlierHeldOre = getBalanceOre(heldPayee);
      const scenario = await runScenario(isHeld ? heldPayee : directPayee, [firstStep, ...steps]);

      const { paidOre, refundedOre, payments } = await getTestInvoice(
        scenario.resident,
        scenario.invoiceId,
      );
      const manualOre = sumAmounts(payments.filter(({ method }) => method === 'manual'));
      const recordedOre = paidOre - manualOre - refundedOre;
      const retainedAmounts = await listRetainedAmounts(scenario);
      const netAmounts = retainedAmounts.map((kept) => ({
        amountOre: getNetOre(kept.amountOre, kept.feeOre),
      }));
      expect(sumAmounts(retainedAmounts)).toBe(recordedOre);
      expect(getBalanceOre(heldPayee) - earlierHeldOre).toBe(isHeld ? sumAmounts(netAmounts) : 0);
      expect(await getClearingOre(directPayee)).toBe(getBalanceOre(directPayee));
      expect(await listLedgerViolations(server.dependencies.database)).toEqual([]);
    });

    await fc.assert(property, { seed: 4200, numRuns: 20 });
  },
);

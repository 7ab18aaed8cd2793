import { confirmPaymentEndpoint, startPaymentEndpoint } from '@brf/contract/billing';
import { ApiError } from '@brf/contract/errors';
import * as fc from 'fast-check';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import {
  getProviderReference,
  type TestCard,
} from '../../../dev/fakes/fake-payment-provider-cards.ts';
import { callBilling } from '../../../test/billing-operations.ts';
import {
  resetServer,
  runJobs,
  runScheduledJob,
  setFakeBehaviour,
} from '../../../test/control-client.ts';
import { recordTestPayment } from '../../../test/factories/accounting.ts';
import {
  getTestInvoice,
  listTestLedgerEntries,
  submitTestCard,
} from '../../../test/factories/billing.ts';
import { createTestCharge, createTestFeeInvoice } from '../../../test/factories/fees.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { refundInvoice, voidOrRefundInvoice } from '../../core/billing/invoices.ts';
import { sumAmounts } from '../../core/billing/issue-invoices.ts';
import { reconcilePaymentsJob } from './jobs.ts';

const server = await setUpTestServer({ logger: pino({ level: 'error' }) });
const { resident, admin } = await createTestFeeInvoice();

interface Scenario {
  invoiceId: string;
  /** Every authorisation URL that the payer has received. */
  urls: Set<string>;
}

function submitCards({ urls }: Scenario, card: TestCard) {
  return Promise.all([...urls].map((url) => submitTestCard(url, card)));
}

async function startPayment({ invoiceId, urls }: Scenario) {
  const { authorisationUrl } = await resident.apiClient.callEndpoint(startPaymentEndpoint, {
    invoiceId,
  });
  if (authorisationUrl !== null) {
    urls.add(authorisationUrl);
  }
}

type Action = (scenario: Scenario) => Promise<unknown>;

const actions: Record<string, Action> = {
  startPayment,
  pay: (scenario) => startPayment(scenario).then(() => submitCards(scenario, 'succeeds')),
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
  confirmPayment: ({ invoiceId }) =>
    resident.apiClient.callEndpoint(confirmPaymentEndpoint, { invoiceId }),
  recordBankPayment: ({ invoiceId }) => recordTestPayment(admin, invoiceId, 12_500),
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
async function runScenario(steps: Action[][]) {
  await resetServer('2027-02-01T08:00:00Z');
  const scenario = { invoiceId: (await createTestCharge(resident)).id, urls: new Set<string>() };
  await startPayment(scenario);
  for (const step of steps) {
    await Promise.all(step.map((runAction) => runAction(scenario).catch(ignoreRefusal)));
  }
  await resetServer('2027-02-01T09:00:00Z');
  await runScheduledJob(reconcilePaymentsJob);
  return scenario;
}

test(
  'the provider’s net total equals the recorded total after any sequence of actions',
  { timeout: 120_000 },
  async () => {
    const action = fc.constantFrom(...Object.values(actions));
    const stepLists = fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), {
      minLength: 3,
      maxLength: 8,
    });

    const property = fc.asyncProperty(stepLists, async (steps) => {
      const { invoiceId, urls } = await runScenario(steps);

      const ledger = (await Promise.all([...urls].map(listTestLedgerEntries))).flat();
      const { charge = [], refund = [] } = Object.groupBy(ledger, ({ type }) => type);
      const { paidOre, refundedOre, payments } = await getTestInvoice(resident, invoiceId);
      const manualOre = sumAmounts(payments.filter(({ method }) => method === 'manual'));
      expect(sumAmounts(charge) - sumAmounts(refund)).toBe(paidOre - manualOre - refundedOre);
    });

    await fc.assert(property, { seed: 4200, numRuns: 60 });
  },
);

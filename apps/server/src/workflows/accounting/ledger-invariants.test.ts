import { randomUUID } from 'node:crypto';
import { ApiError } from '@brf/contract/errors';
import { listAssociationInvoicesEndpoint } from '@brf/contract/workflows/accounting';
import { closePeriodEndpoint } from '@brf/contract/workflows/accounting/exports';
import {
  getPaymentEndpoint,
  resolveReviewItemsEndpoint,
  undoPaymentEndpoint,
} from '@brf/contract/workflows/accounting/payments';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBankFile, type BankFileEntry } from '../../../dev/fakes/bank-file.ts';
import { listLedgerViolations } from '../../../test/databases/ledger-violations.ts';
import { importTestBankFile, voidTestInvoice } from '../../../test/factories/accounting.ts';
import {
  completeTestPayment,
  getTestAccountId,
  listTestInvoices,
  sendTestAccountEvent,
  sendTestChargeEvent,
} from '../../../test/factories/billing.ts';
import { createTestFeeInvoice, createTestOneOffInvoice } from '../../../test/factories/fees.ts';
import {
  creditTestInvoice,
  getTestAccount,
  moveTestPayment,
  recordTestHouseholdPayment,
  sumTestAccounts,
} from '../../../test/factories/ledger.ts';
import {
  createTestResident,
  type TestResident,
  type TestUser,
} from '../../../test/factories/members.ts';
import { sellTestApartment } from '../../../test/factories/move-out.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const { dependencies, fakes } = await setUpTestServer();

interface Scenario {
  admin: TestUser;
  residents: TestResident[];
  bankEntries: BankFileEntry[];
  authorisationUrls: string[];
}

interface Step {
  scenario: Scenario;
  resident: TestResident;
  index: number;
  amountOre: number;
}

function getProviderAccount(associationId: string) {
  return fakes.paymentProvider.accounts.getAccount(getTestAccountId(associationId));
}

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

async function pickInvoiceId({ scenario, index }: Step) {
  const { items } = await scenario.admin.apiClient.callEndpoint(listAssociationInvoicesEndpoint, {
    filter: 'all',
  });
  return items[index % items.length].id;
}

async function pickPayment({ scenario: { admin }, resident, index }: Step) {
  const payments = await dependencies.database
    .selectFrom('journalEntries')
    .select('paymentId')
    .where('associationId', '=', resident.association.id)
    .where('paymentId', 'is not', null)
    .orderBy('sequence')
    .execute();
  return admin.apiClient.callEndpoint(getPaymentEndpoint, {
    paymentId: pickItem(payments, index)?.paymentId ?? randomUUID(),
  });
}

function importEntry({ scenario }: Step, entry: BankFileEntry) {
  const transactions = entry.transactions.map((transaction) => ({
    ...transaction,
    bankReference: `R${scenario.bankEntries.length}`,
  }));
  scenario.bankEntries.push({ ...entry, transactions });
  return importTestBankFile(scenario.admin, createBankFile(scenario.bankEntries.slice(-2)));
}

const actions: Record<string, (step: Step) => Promise<unknown>> = {
  issueInvoice: ({ resident }) => createTestOneOffInvoice(resident),
  async payByBank(step) {
    const { ocr } = await getTestAccount(step.resident);
    await importEntry(step, {
      bookedOn: '2027-01-30',
      transactions: [{ amountOre: step.amountOre, references: ocr }],
    });
  },
  payWithoutReference: (step) =>
    importEntry(step, { transactions: [{ amountOre: step.amountOre, payerName: 'EK, BO' }] }),
  reverseBankPayment: (step) =>
    importEntry(step, {
      transactions: pickItem(step.scenario.bankEntries, step.index)?.transactions ?? [
        { amountOre: step.amountOre },
      ],
      direction: 'DBIT',
      isReversal: true,
    }),
  async payByCard({ scenario, resident, index }) {
    const invoice = pickItem(await listTestInvoices(resident), index);
    scenario.authorisationUrls.push(
      await completeTestPayment(resident, invoice?.id ?? randomUUID()),
    );
  },
  // The provider refuses an event that the payment's state does not allow.
  refundCardPayments: ({ scenario }) =>
    Promise.allSettled(
      scenario.authorisationUrls.map((url) =>
        sendTestChargeEvent(url, 'refund', { amountOre: 9000 }),
      ),
    ),
  chargeBack: ({ scenario }) =>
    Promise.allSettled(
      scenario.authorisationUrls.map(async (url) => {
        await sendTestChargeEvent(url, 'disputeOpened');
        await sendTestChargeEvent(url, 'disputeLost');
      }),
    ),
  returnChargeback: ({ scenario }) =>
    Promise.allSettled(
      scenario.authorisationUrls.map((url) => sendTestChargeEvent(url, 'disputeWon')),
    ),
  async payOutToBank(step) {
    const { id: associationId } = step.resident.association;
    const { balanceOre } = getProviderAccount(associationId);
    if (balanceOre <= 0) {
      return;
    }
    const reports = [
      () => sendTestAccountEvent(associationId, 'bankPayoutPaid'),
      () =>
        importEntry(step, {
          transactions: [{ amountOre: balanceOre, payerName: 'TEST PROVIDER' }],
        }),
    ];
    for (const sendReport of step.index % 2 === 0 ? reports : reports.toReversed()) {
      await sendReport();
    }
  },
  recordPayment: ({ resident, amountOre }) => recordTestHouseholdPayment(resident, amountOre),
  repayCredit: async ({ resident, amountOre }) =>
    recordTestHouseholdPayment(
      resident,
      Math.min(amountOre, (await getTestAccount(resident)).creditOre),
      true,
    ),
  creditInvoice: async (step) =>
    creditTestInvoice(step.scenario.admin, await pickInvoiceId(step), step.amountOre),
  writeOff: async (step) =>
    creditTestInvoice(step.scenario.admin, await pickInvoiceId(step), step.amountOre, true),
  voidInvoice: async (step) => voidTestInvoice(step.scenario.admin, await pickInvoiceId(step)),
  async movePayment(step) {
    const {
      id: paymentId,
      allocations: [allocation],
      amountOre,
    } = await pickPayment(step);
    await moveTestPayment(step.scenario.admin, {
      paymentId,
      fromInvoiceId: allocation?.invoiceId ?? null,
      amountOre: Math.min(step.amountOre, allocation?.amountOre ?? amountOre),
      householdId: step.index % 4 === 0 ? null : step.resident.householdId,
    });
  },
  undoPayment: async (step) =>
    step.scenario.admin.apiClient.callEndpoint(undoPaymentEndpoint, {
      paymentId: (await pickPayment(step)).id,
    }),
  markAsOtherIncome: async (step) =>
    step.scenario.admin.apiClient.callEndpoint(resolveReviewItemsEndpoint, {
      paymentIds: [(await pickPayment(step)).id],
      resolution: 'other_income',
    }),
  moveOut: async ({ scenario, resident }) =>
    scenario.residents.push(await sellTestApartment(resident)),
};

function ignoreRefusal(error: unknown) {
  if (!(error instanceof ApiError) || error.status >= 500) {
    throw error;
  }
}

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(actions)),
  index: fc.nat(50),
  amountOre: fc.constantFrom(333, 12_500, 420_000, 500_000),
});

test(
  'the invariants hold after each of any steps, and a closed period does not change',
  { timeout: 120_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }),
      async (steps) => {
        const { admin, resident } = await createTestFeeInvoice();
        const scenario = {
          admin,
          residents: [resident, await createTestResident(resident.association)],
          bankEntries: [],
          authorisationUrls: [],
        };
        await admin.apiClient.callEndpoint(closePeriodEndpoint, { endDate: '2027-01-31' });

        for (const { name, ...step } of steps) {
          await actions[name]({
            ...step,
            scenario,
            resident: scenario.residents[step.index % scenario.residents.length],
          }).catch(ignoreRefusal);
          expect(await listLedgerViolations(dependencies.database)).toEqual([]);
        }
        const { 1686: clearingOre = 0 } = await sumTestAccounts(admin);
        expect(clearingOre).toBe(getProviderAccount(resident.association.id).balanceOre);
        expect(await sumTestAccounts(admin, '2027-01-01', '2027-01-31')).toEqual({});
      },
    );

    await fc.assert(property, { seed: 23, numRuns: 12, endOnFailure: true });
  },
);

import { createInvoice } from '../../src/core/billing/invoices/invoices.ts';
import type { InvoiceDraft } from '../../src/core/billing/invoices/issue-invoices.ts';
import { startPayeeOnboarding } from '../../src/core/billing/payees/payee-accounts.ts';
import { refreshOnboardingStatus } from '../../src/core/billing/payees/payee-status.ts';
import { createPayee } from '../../src/core/billing/payees/payees.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { Transaction } from '../../src/infrastructure/database/database.ts';
import { completeTestOnboarding } from '../factories/billing.ts';
import type { TestResident } from '../factories/members.ts';
import type { TestServer } from '../server/start-test-server.ts';

/** Calls a function of core/billing in a transaction, as a module does. */
export function callBilling<Arguments extends unknown[], Result>(
  { dependencies }: TestServer,
  operation: (
    transaction: Transaction,
    dependencies: Dependencies,
    ...operationArguments: Arguments
  ) => Promise<Result>,
  ...operationArguments: Arguments
) {
  return dependencies.database
    .transaction()
    .execute((transaction) => operation(transaction, dependencies, ...operationArguments));
}

/** Creates an invoice of 500 kr from a new, onboarded seller, and returns its id. */
export async function createPurchaseInvoice(
  server: TestServer,
  buyer: TestResident,
  fields: Partial<InvoiceDraft> = {},
) {
  const { dependencies } = server;
  const payee = await createPayee(dependencies.database, { kind: 'seller', name: 'Nils Berg' });
  const { onboardingUrl } = await startPayeeOnboarding(dependencies, payee.id);
  await completeTestOnboarding(onboardingUrl);
  await refreshOnboardingStatus(dependencies, payee.id);
  const { id } = await callBilling(server, createInvoice, {
    associationId: buyer.association.id,
    payeeId: payee.id,
    kind: 'market',
    householdId: null,
    buyerMembershipId: buyer.membershipId,
    description: 'Bookcase',
    lines: [{ description: 'Bookcase', amountOre: 50_000 }],
    dueDate: '2027-02-01',
    ...fields,
  });
  return id;
}

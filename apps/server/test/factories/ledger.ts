import { randomUUID } from 'node:crypto';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { creditInvoiceEndpoint } from '@brf/contract/workflows/accounting';
import { exportSieEndpoint } from '@brf/contract/workflows/accounting/exports';
import {
  getHouseholdAccountEndpoint,
  importOpeningBalancesEndpoint,
  recordHouseholdPaymentEndpoint,
} from '@brf/contract/workflows/accounting/household-accounts';
import { movePaymentEndpoint } from '@brf/contract/workflows/accounting/payments';
import iconv from 'iconv-lite';
import type { TestResident, TestUser } from './members.ts';

export function getTestAccount({ association, householdId }: TestResident) {
  return association.admin.apiClient.callEndpoint(getHouseholdAccountEndpoint, { householdId });
}

export async function creditTestInvoice(
  admin: TestUser,
  invoiceId: string,
  amountOre: number,
  isWriteOff = false,
) {
  const input = { id: randomUUID(), invoiceId, amountOre, reason: 'No hot water', isWriteOff };
  await admin.apiClient.callEndpoint(creditInvoiceEndpoint, input);
  return input;
}

export async function recordTestHouseholdPayment(
  { association, householdId }: TestResident,
  amountOre: number,
  isRepayment = false,
) {
  const input = { id: randomUUID(), householdId, amountOre, paidOn: '2027-02-01', isRepayment };
  await association.admin.apiClient.callEndpoint(recordHouseholdPaymentEndpoint, input);
  return input;
}

export async function moveTestPayment(
  admin: TestUser,
  fields: { paymentId: string; amountOre: number } & Partial<
    EndpointInput<typeof movePaymentEndpoint>
  >,
) {
  const input = {
    id: randomUUID(),
    fromInvoiceId: null,
    householdId: null,
    toInvoiceId: null,
    ...fields,
  };
  await admin.apiClient.callEndpoint(movePaymentEndpoint, input);
  return input;
}

export async function exportTestSie(
  admin: TestUser,
  startDate = '2026-01-01',
  endDate = '2027-12-31',
) {
  const { content } = await admin.apiClient.downloadFile(exportSieEndpoint, { startDate, endDate });
  return iconv.decode(content, 'cp437');
}

/** Returns the net debit in öre per account number. */
export async function sumTestAccounts(admin: TestUser, startDate?: string, endDate?: string) {
  const totals: Record<string, number> = {};
  for (const [, account, amount] of (await exportTestSie(admin, startDate, endDate)).matchAll(
    /^ +#TRANS (\d+) \{\} (\S+)/gm,
  )) {
    totals[account] = (totals[account] ?? 0) + Math.round(Number(amount) * 100);
  }
  return totals;
}

/** Imports a debt of 9,000 kr that was due on 31 December 2026. */
export async function importTestArrears({ association, apartment }: TestResident) {
  await association.admin.apiClient.uploadFile(
    importOpeningBalancesEndpoint,
    { mode: 'save' },
    `apartmentNumber;balance;dueDate\n${apartment.apartmentNumber};9000;2026-12-31`,
  );
}

import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import {
  importBankFileEndpoint,
  listFailedTransfersEndpoint,
  recordPaymentEndpoint,
  retryTransferEndpoint,
  voidInvoiceEndpoint,
} from '@brf/contract/workflows/accounting';
import { listReviewItemsEndpoint } from '@brf/contract/workflows/accounting/payments';
import { createBankFile, type BankFileTransaction } from '../../dev/fakes/bank-file.ts';
import { runJobs, setFakeBehaviour, setServerTime } from '../clients/control-client.ts';
import type { TestUser } from './members.ts';

const JOB_ATTEMPT_COUNT = 13;

export function importTestBankFile(admin: TestUser, content: string) {
  return admin.apiClient.uploadFile(importBankFileEndpoint, { mode: 'save' }, content);
}

export function importTestBankPayments(
  admin: TestUser,
  transactions: BankFileTransaction[],
  bookedOn?: string,
) {
  return importTestBankFile(admin, createBankFile([{ transactions, bookedOn }]));
}

export async function listTestReviewItems(admin: TestUser) {
  const { items } = await admin.apiClient.callEndpoint(listReviewItemsEndpoint, {});
  return items;
}

export async function recordTestPayment(admin: TestUser, invoiceId: string, amountOre: number) {
  const payment = { id: randomUUID(), invoiceId, amountOre, paidOn: '2027-02-01' };
  await admin.apiClient.callEndpoint(recordPaymentEndpoint, payment);
  return payment;
}

export async function voidTestInvoice(admin: TestUser, invoiceId: string) {
  await admin.apiClient.callEndpoint(voidInvoiceEndpoint, { invoiceId, reason: 'Wrong amount' });
}

export async function listTestFailedTransfers(admin: TestUser) {
  const { items } = await admin.apiClient.callEndpoint(listFailedTransfersEndpoint, {});
  return items;
}

/**
 * Fails every attempt of the queued refunds and payouts, which advances the clock to 2027-02-14.
 * Returns the admin's list.
 */
export async function failTestTransfers(admin: TestUser) {
  await setFakeBehaviour('paymentProvider', { isFailing: true });
  for (let attempt = 1; attempt <= JOB_ATTEMPT_COUNT; attempt += 1) {
    await setServerTime(`${addDays('2027-02-01', attempt)}T08:00:00Z`);
    await runJobs();
  }
  await setFakeBehaviour('paymentProvider', { isFailing: false });
  return listTestFailedTransfers(admin);
}

/** Retries every failed refund and payout, and runs the jobs. */
export async function retryTestTransfers(admin: TestUser) {
  for (const { id } of await listTestFailedTransfers(admin)) {
    await admin.apiClient.callEndpoint(retryTransferEndpoint, { transferId: id });
  }
  await runJobs();
}

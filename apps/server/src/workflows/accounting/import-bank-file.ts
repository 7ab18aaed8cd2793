import { getRemainingOre } from '@brf/contract/core/billing';
import type { ImportMode } from '@brf/contract/core/spreadsheets';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { formatAmount } from '@brf/contract/values/money';
import type { BankImport } from '@brf/contract/workflows/accounting';
import { sql } from 'kysely';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { publishBulkInvoiceChange } from '../../core/billing/invoices/invoice-events.ts';
import { sumAmounts } from '../../core/billing/invoices/issue-invoices.ts';
import { recordReceivedPayments } from '../../core/billing/payments.ts';
import { addReviewItems } from '../../core/billing/review-items.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import {
  acquireTransactionLock,
  type Transaction,
} from '../../infrastructure/database/database.ts';
import type { AdminOrOperator } from '../../infrastructure/http/actor.ts';
import { defineWorkerTask } from '../../infrastructure/workers/worker-pool.ts';
import {
  extractOcr,
  matchBankPayment,
  mergeMatches,
  type InvoiceBalance,
} from './match-bank-payment.ts';
import type { BankPayment, readBankFile } from './read-bank-file.ts';

const readBankFileInWorker = defineWorkerTask<typeof readBankFile>(
  new URL('read-bank-file.ts', import.meta.url),
  'readBankFile',
);

async function removeImportedPayments(
  transaction: Transaction,
  associationId: string,
  payments: BankPayment[],
): Promise<BankPayment[]> {
  const paymentsByFingerprint = new Map(payments.map((payment) => [payment.fingerprint, payment]));
  const importedPayments = await transaction
    .selectFrom('importedBankPayments')
    .select('fingerprint')
    .where('associationId', '=', associationId)
    .where('fingerprint', '=', sql<string>`any(${[...paymentsByFingerprint.keys()]})`)
    .execute();
  for (const { fingerprint } of importedPayments) {
    paymentsByFingerprint.delete(fingerprint);
  }
  return [...paymentsByFingerprint.values()];
}

async function markImported(
  transaction: Transaction,
  associationId: string,
  payments: BankPayment[],
): Promise<void> {
  for (const batch of splitIntoBatches(payments)) {
    await transaction
      .insertInto('importedBankPayments')
      .values(batch.map(({ fingerprint }) => ({ associationId, fingerprint })))
      .execute();
  }
}

async function lockInvoiceBalances(
  transaction: Transaction,
  associationId: string,
  payments: BankPayment[],
): Promise<Map<string | null, InvoiceBalance>> {
  const ocrs = payments.flatMap(({ shares }) =>
    shares.map(({ reference }) => extractOcr(reference)),
  );
  const invoices = await transaction
    .selectFrom('invoices')
    .select(['id', 'ocr', 'status', 'amountOre', 'paidOre'])
    .where('associationId', '=', associationId)
    .where('ocr', '=', sql<string>`any(${ocrs})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(
    invoices.map((invoice) => [
      invoice.ocr,
      {
        invoiceId: invoice.id,
        isVoid: invoice.status === 'void',
        remainingOre: getRemainingOre(invoice),
      },
    ]),
  );
}

function isCredit({ isReversal }: BankPayment): boolean {
  return !isReversal;
}

export async function importBankFile(
  dependencies: DatabaseDependencies,
  actor: AdminOrOperator,
  content: Buffer,
  mode: ImportMode,
): Promise<Known<BankImport>> {
  const { associationId } = actor;
  const { payments, ignoredCount, ignoredRows } = await readBankFileInWorker(content);
  const credits = payments.filter(isCredit);
  return dependencies.database.transaction().execute(async (transaction) => {
    await acquireTransactionLock(transaction, `bank-import:${associationId}`);
    const newPayments = await removeImportedPayments(transaction, associationId, payments);
    const balances = await lockInvoiceBalances(transaction, associationId, newPayments);
    const matches = newPayments.map((payment) => ({
      ...payment,
      ...matchBankPayment(payment, balances),
    }));
    const newCredits = matches.filter(isCredit);

    if (mode === 'save' && matches.length > 0) {
      const { receivedPayments, reviewItems } = mergeMatches(matches);
      await markImported(transaction, associationId, newPayments);
      await recordReceivedPayments(transaction, dependencies, associationId, receivedPayments);
      await addReviewItems(transaction, associationId, reviewItems);
      const subject = formatAmount(sumAmounts(newCredits));
      await recordAuditEvent(transaction, dependencies.clock, actor, 'bank_file_imported', subject);
      await publishBulkInvoiceChange(transaction, associationId);
    }
    const matchedCount = newCredits.filter(({ reviewItems }) => reviewItems.length === 0).length;
    return {
      paymentCount: credits.length,
      totalOre: sumAmounts(credits),
      matchedCount,
      unmatchedCount: newCredits.length - matchedCount,
      duplicateCount: credits.length - newCredits.length,
      reversalCount: matches.length - newCredits.length,
      ignoredCount,
      changeCount: matches.length,
      ignoredColumns: [],
      missingColumns: [],
      ignoredRows,
      ignoredRowCount: ignoredCount,
    };
  });
}

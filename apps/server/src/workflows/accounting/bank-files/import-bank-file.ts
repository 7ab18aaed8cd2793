import type { ImportMode } from '@brf/contract/core/spreadsheets';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { formatAmount } from '@brf/contract/values/money';
import type { BankImport } from '@brf/contract/workflows/accounting';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import { sumAmounts } from '../../../core/billing/amounts.ts';
import { publishBulkInvoiceChange } from '../../../core/billing/invoices/invoice-events.ts';
import { findPayoutMatches, savePayoutMatches } from '../../../core/billing/ledger/bank-payouts.ts';
import { lockLedger } from '../../../core/billing/ledger/journal.ts';
import { insertPayments, recordPayments } from '../../../core/billing/ledger/received-payments.ts';
import { getBankgiro } from '../../../core/billing/ledger/statement.ts';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { AdminOrOperator } from '../../../infrastructure/http/actor.ts';
import { defineWorkerTask } from '../../../infrastructure/workers/worker-pool.ts';
import { applyReversals } from './apply-reversals.ts';
import { removeNonDigits, type BankFile } from './bank-file.ts';
import { planPayments } from './plan-payments.ts';
import { planTransactions, saveTransactions } from './plan-transactions.ts';
import type { readBankFile } from './read-bank-file.ts';

const readBankFileInWorker = defineWorkerTask<typeof readBankFile>(
  new URL('read-bank-file.ts', import.meta.url),
  'readBankFile',
);

/** An IBAN, and a number with or without its clearing number, end with the same digits. */
const COMPARED_DIGIT_COUNT = 7;

async function findOtherAccount(
  database: Database,
  associationId: string,
  { account, bankgiroNumbers }: BankFile,
): Promise<string | null> {
  const bankgiro = removeNonDigits(await getBankgiro(database, associationId));
  if (bankgiro !== '' && bankgiroNumbers.length > 0) {
    return bankgiroNumbers.find((digits) => Number(digits) !== Number(bankgiro)) ?? null;
  }
  const earlier = await database
    .selectFrom('bankTransactions')
    .select('account')
    .distinct()
    .where('associationId', '=', associationId)
    .where('account', '<>', '')
    .execute();
  const isKnown = earlier.some((row) => row.account.endsWith(account.slice(-COMPARED_DIGIT_COUNT)));
  return earlier.length === 0 || isKnown ? null : account;
}

export async function importBankFile(
  dependencies: DatabaseDependencies,
  actor: AdminOrOperator,
  content: Buffer,
  mode: ImportMode,
): Promise<Known<BankImport>> {
  const { associationId } = actor;
  const file = await readBankFileInWorker(content);
  const credits = file.payments.filter(({ isReversal }) => !isReversal);

  return dependencies.database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const otherAccount = await findOtherAccount(transaction, associationId, file);
    const plan = await planTransactions(transaction, associationId, file);
    const payoutMatches = await findPayoutMatches(
      transaction,
      associationId,
      plan.newTransactions
        .filter(({ ocrs, isReversal }) => ocrs === '' && !isReversal)
        .map(({ id, amountOre, bookedOn, payerName, shares }) => ({
          bankTransactionId: id,
          amountOre,
          paidOn: bookedOn,
          payerName,
          reference: shares.map(({ reference }) => reference).join(' '),
        })),
    );
    const payoutIds = new Set(payoutMatches.map(({ bankTransactionId }) => bankTransactionId));
    const payments = await planPayments(
      transaction,
      associationId,
      plan.newTransactions.filter(({ id }) => !payoutIds.has(id)),
    );
    const newCredits = plan.newTransactions.filter(({ isReversal }) => !isReversal);

    if (mode === 'save' && plan.newFingerprints.length > 0) {
      const { held = [], accepted = [] } = Object.groupBy(payments, ({ matchingPaymentId }) =>
        matchingPaymentId === undefined ? 'accepted' : 'held',
      );
      await saveTransactions(transaction, dependencies, associationId, file, plan);
      await savePayoutMatches(transaction, payoutMatches);
      await insertPayments(transaction, dependencies.clock, associationId, held, {
        isPosted: false,
      });
      await recordPayments(transaction, dependencies, associationId, accepted);
      await applyReversals(transaction, dependencies, associationId);
      await recordAuditEvent(
        transaction,
        dependencies.clock,
        actor,
        'bank_file_imported',
        formatAmount(sumAmounts(newCredits)),
      );
      await publishBulkInvoiceChange(transaction, associationId);
    }

    const unmatchedIds = new Set(
      payments
        .filter(
          ({ householdId, invoiceId, matchingPaymentId }) =>
            (householdId ?? invoiceId) === null || matchingPaymentId !== undefined,
        )
        .map(({ bankTransactionId }) => bankTransactionId),
    );
    const unmatchedCount = newCredits.filter(({ id }) => unmatchedIds.has(id)).length;
    return {
      paymentCount: credits.length,
      totalOre: sumAmounts(credits),
      matchedCount: newCredits.length - unmatchedCount,
      unmatchedCount,
      duplicateCount: credits.length - newCredits.length,
      reversalCount: plan.newTransactions.length - newCredits.length,
      changeCount: plan.newTransactions.length,
      otherAccount,
      ignoredCount: file.ignoredCount,
      ignoredColumns: [],
      missingColumns: [],
      ignoredRows: file.ignoredRows,
      ignoredRowCount: file.ignoredCount,
    };
  });
}

import { randomUUID } from 'node:crypto';
import { sql, type Selectable } from 'kysely';
import { findOcrs } from '../../../core/billing/invoices/ocr.ts';
import { withdrawPayment } from '../../../core/billing/ledger/correct-payments.ts';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { BankFileFormat, DB } from '../../../infrastructure/database/schema.generated.ts';
import { iterateWithoutBlocking } from '../../../infrastructure/iterate-without-blocking.ts';
import { matchReviewItems } from '../read-payments.ts';
import type { BankFile, BankPayment, PaymentShare } from './bank-file.ts';
import { matchReports, type TransactionReport } from './match-reports.ts';

export interface NewTransaction extends TransactionReport {
  id: string;
  fingerprint: string;
  isReversal: boolean;
  shares: PaymentShare[];
}

export interface TransactionPlan {
  newTransactions: NewTransaction[];
  newFingerprints: string[];
  /** The unallocated payments that `newTransactions` report in more detail. */
  replacedPayments: { id: string; bankTransactionId: string; paidOn: string }[];
  /** The stored transactions that the file repeats. */
  repeatedIds: string[];
}

type StoredTransaction = Selectable<DB['bankTransactions']> & {
  unallocatedPaymentId: string | null;
};

function convertToTransaction(
  { isOutgoing, ...payment }: BankPayment,
  format: BankFileFormat,
): NewTransaction {
  const ocrs = new Set(payment.shares.flatMap(({ reference }) => findOcrs(reference)));
  return {
    ...payment,
    format,
    id: randomUUID(),
    amountOre: isOutgoing ? -payment.amountOre : payment.amountOre,
    ocrs: [...ocrs].toSorted().join(' '),
  };
}

function listStoredTransactions(
  database: Database,
  associationId: string,
  dates: string[],
): Promise<StoredTransaction[]> {
  return database
    .selectFrom('bankTransactions')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('payments')
        .select('id')
        .whereRef('bankTransactionId', '=', 'bankTransactions.id')
        .whereRef('unallocatedOre', '=', 'bankTransactions.amountOre')
        .where(matchReviewItems())
        .where('isPosted', '=', true)
        .limit(1)
        .as('unallocatedPaymentId'),
    )
    .where('associationId', '=', associationId)
    .where('bookedOn', '=', sql<string>`any(${[...new Set(dates)]})`)
    .where('isReplaced', '=', false)
    .orderBy('id')
    .execute();
}

/** Decides which of the file's payments are new money. The caller has locked the ledger. */
export async function planTransactions(
  database: Database,
  associationId: string,
  { format, payments }: BankFile,
): Promise<TransactionPlan> {
  const reports = await Array.fromAsync(iterateWithoutBlocking(payments), (payment) =>
    convertToTransaction(payment, format),
  );
  const fileFingerprints = new Set(reports.map(({ fingerprint }) => fingerprint));
  const importedRows = await database
    .selectFrom('importedBankPayments')
    .select('fingerprint')
    .where('associationId', '=', associationId)
    .where('fingerprint', '=', sql<string>`any(${[...fileFingerprints]})`)
    .execute();
  const importedFingerprints = new Set(importedRows.map(({ fingerprint }) => fingerprint));
  const unseenReports = reports.filter(({ fingerprint }) => !importedFingerprints.has(fingerprint));
  const stored = await listStoredTransactions(
    database,
    associationId,
    unseenReports.map(({ bookedOn }) => bookedOn),
  );
  const storedFingerprints = new Set(stored.map(({ fingerprint }) => fingerprint));

  // A bank notifies a payment once. A statement lists whole days, so its imported rows still claim their transactions.
  const isStatement = format !== 'camt054';
  const importedReports = reports.filter(
    ({ fingerprint }) =>
      isStatement && importedFingerprints.has(fingerprint) && !storedFingerprints.has(fingerprint),
  );
  const matches = matchReports(
    stored.filter(
      ({ fingerprint, isNotified }) =>
        !fileFingerprints.has(fingerprint) && (isStatement || !isNotified),
    ),
    [...importedReports, ...unseenReports],
  );

  const replacedPayments: TransactionPlan['replacedPayments'] = [];
  const repeatedReports = new Set<NewTransaction>();
  for (const {
    storedReports: [first, ...others],
    newReports,
  } of matches) {
    const addsDetail =
      others.length === 0 &&
      first?.ocrs === '' &&
      (newReports.length > 1 || newReports.some(({ ocrs }) => ocrs !== ''));
    const isUnseen = newReports.every(({ fingerprint }) => !importedFingerprints.has(fingerprint));
    if (addsDetail && isUnseen && first.unallocatedPaymentId !== null) {
      replacedPayments.push({
        id: first.unallocatedPaymentId,
        bankTransactionId: first.id,
        paidOn: first.bookedOn,
      });
    } else {
      newReports.forEach((report) => repeatedReports.add(report));
    }
  }
  return {
    newTransactions: unseenReports.filter((report) => !repeatedReports.has(report)),
    newFingerprints: unseenReports.map(({ fingerprint }) => fingerprint),
    replacedPayments,
    repeatedIds: matches.flatMap(({ storedReports }) => storedReports.map(({ id }) => id)),
  };
}

export async function saveTransactions(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  { format, account }: BankFile,
  plan: TransactionPlan,
): Promise<void> {
  const isNotified = format === 'camt054';
  for (const batch of splitIntoBatches(plan.newFingerprints)) {
    await transaction
      .insertInto('importedBankPayments')
      .values(batch.map((fingerprint) => ({ associationId, fingerprint })))
      .execute();
  }
  for (const batch of splitIntoBatches(plan.newTransactions)) {
    await transaction
      .insertInto('bankTransactions')
      .values(
        batch.map(({ shares: _shares, isReversal: _isReversal, ...report }) => ({
          ...report,
          associationId,
          account,
          isNotified,
        })),
      )
      .execute();
  }
  if (isNotified) {
    await transaction
      .updateTable('bankTransactions')
      .set({ isNotified })
      .where('id', '=', matchAnyId(plan.repeatedIds))
      .execute();
  }
  for (const { id, bankTransactionId, paidOn } of plan.replacedPayments) {
    await transaction
      .updateTable('bankTransactions')
      .set({ isReplaced: true })
      .where('id', '=', bankTransactionId)
      .execute();
    await withdrawPayment(transaction, dependencies, id, { date: paidOn });
  }
}

import type { EntryType } from '@brf/contract/core/ledger';
import { formatPlainAmount } from '@brf/contract/values/money';
import { ledgerTranslations } from '../../../core/billing/ledger/translations.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import { BYTE_ORDER_MARK, encodeCsvRows } from '../../../infrastructure/spreadsheets/encode-csv.ts';
import { accountingTranslations } from '../translations.ts';
import { readJournal, type ExportedEntry, type Period } from './read-journal.ts';

/** These entries move an amount between the association's own accounts. */
const INTERNAL_TYPES = new Set<EntryType>(['allocation', 'accrual']);

function createRow({ invoice, ...entry }: ExportedEntry, { language }: MemberActor): unknown[] {
  const texts = accountingTranslations[language];
  return [
    entry.date,
    ledgerTranslations[language].entryTypes[entry.type],
    invoice?.invoiceNumber,
    invoice && texts.kinds[invoice.kind],
    entry.apartmentNumber && texts.formatApartment(entry.apartmentNumber),
    invoice?.buyerName ?? entry.payerName,
    invoice?.description,
    invoice?.dueDate,
    formatPlainAmount(entry.amountOre),
  ];
}

export async function exportAccounts(
  { database }: Dependencies,
  actor: MemberActor,
  period: Period,
): Promise<FileResponse> {
  const { startDate, endDate } = period;

  const texts = accountingTranslations[actor.language];
  const chunks = [Buffer.from(BYTE_ORDER_MARK), encodeCsvRows([texts.columns])];
  await database.transaction().execute(async (transaction) => {
    for await (const entries of readJournal(transaction, actor.associationId, period)) {
      const rows = entries
        .filter(({ type }) => !INTERNAL_TYPES.has(type))
        .map((entry) => createRow(entry, actor));
      if (rows.length > 0) {
        chunks.push(encodeCsvRows(rows));
      }
    }
  });
  return {
    name: `${texts.accounts} ${startDate} ${endDate}.csv`,
    contentType: 'text/csv',
    content: Buffer.concat(chunks),
  };
}

import iconv from 'iconv-lite';
import { ledgerTranslations } from '../../../core/billing/ledger/translations.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { AdminOrOperator } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import { accountingTranslations } from '../translations.ts';
import { readJournal, type ExportedEntry, type Period } from './read-journal.ts';

const MAX_TEXT_LENGTH = 100;

/** A field cannot hold a control character, and a backslash could escape its closing quotation mark. */
function quoteText(text: string): string {
  const safeText = text
    .normalize()
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(/\p{Dash}/gu, '-')
    .replaceAll('\\', '/')
    .slice(0, MAX_TEXT_LENGTH);
  return `"${safeText.replaceAll('"', String.raw`\"`)}"`;
}

function formatSieDate(date: string): string {
  return date.replaceAll('-', '');
}

function createTransactionRecords({
  invoice,
  apartmentNumber,
  note,
  lines,
}: ExportedEntry): string[] {
  const texts = accountingTranslations.sv;
  const details = [
    invoice && `${ledgerTranslations.sv.entryTypes.invoice} ${invoice.invoiceNumber}`,
    apartmentNumber && texts.formatApartment(apartmentNumber),
    note || invoice?.description,
  ];
  const text = quoteText(details.filter(Boolean).join(', '));
  return lines.map(
    ({ accountNumber, amountOre }) =>
      `   #TRANS ${accountNumber} {} ${(amountOre / 100).toFixed(2)} "" ${text}`,
  );
}

/** Returns an SIE 4I file in Swedish, with one voucher per day and type of entry. */
export async function exportSie(
  database: Database,
  { associationId, today }: AdminOrOperator,
  period: Period,
): Promise<FileResponse & { content: Buffer; voucherCount: number }> {
  const { name, organisationNumber } = await database
    .selectFrom('associations')
    .select(['name', 'organisationNumber'])
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow();
  const recordsByVoucher = new Map<string, string[]>();
  await database.transaction().execute(async (transaction) => {
    for await (const entries of readJournal(transaction, associationId, period)) {
      for (const entry of entries) {
        const voucher = `#VER "" "" ${formatSieDate(entry.date)} ${quoteText(ledgerTranslations.sv.entryTypes[entry.type])}`;
        const records = recordsByVoucher.get(voucher) ?? [];
        records.push(...createTransactionRecords(entry));
        recordsByVoucher.set(voucher, records);
      }
    }
  });

  const records = [
    '#FLAGGA 0',
    '#PROGRAM "Min BRF" 2',
    '#FORMAT PC8',
    `#GEN ${formatSieDate(today)}`,
    '#SIETYP 4',
    ...(organisationNumber ? [`#ORGNR ${organisationNumber}`] : []),
    `#FNAMN ${quoteText(name)}`,
    ...[...recordsByVoucher].flatMap(([voucher, transactions]) => [
      voucher,
      '{',
      transactions.join('\r\n'),
      '}',
    ]),
  ];
  return {
    name: `${accountingTranslations.sv.accounts} ${period.startDate} ${period.endDate}.si`,
    contentType: 'application/octet-stream',
    content: iconv.encode(`${records.join('\r\n')}\r\n`, 'cp437'),
    voucherCount: recordsByVoucher.size,
  };
}

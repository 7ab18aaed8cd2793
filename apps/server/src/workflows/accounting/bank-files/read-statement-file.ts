import {
  createCellError,
  createValueError,
  type Cell,
} from '../../../infrastructure/spreadsheets/cells.ts';
import { parseDateCell } from '../../../infrastructure/spreadsheets/date-cells.ts';
import type { Column } from '../../../infrastructure/spreadsheets/find-header.ts';
import { parseNumberCell } from '../../../infrastructure/spreadsheets/number-cells.ts';
import {
  readSpreadsheet,
  type SpreadsheetRow,
} from '../../../infrastructure/spreadsheets/read-spreadsheet.ts';
import {
  createFingerprinter,
  removeNonDigits,
  type BankFile,
  type BankPayment,
} from './bank-file.ts';

const MAX_AMOUNT_KRONOR = 1e10;

type StatementColumnName =
  'date' | 'amount' | 'reference' | 'text' | 'message' | 'sender' | 'name' | 'currency' | 'account';

/** The headers of Swedbank, SEB, Handelsbanken and Nordea. */
const STATEMENT_COLUMNS: Column<StatementColumnName>[] = [
  {
    name: 'date',
    aliases: ['Bokföringsdag', 'Bokföringsdatum', 'Bokfdag', 'Bokförd', 'Reskontradatum'],
    fallbackAliases: ['Datum'],
    isRequired: true,
  },
  { name: 'amount', aliases: ['Belopp', 'Insättningar', 'Insättningar/uttag'], isRequired: true },
  { name: 'reference', aliases: ['Referens'], fallbackAliases: ['OCR'], isRequired: false },
  {
    name: 'text',
    aliases: [],
    fallbackAliases: ['Beskrivning', 'Rubrik', 'Transaktion'],
    isRequired: false,
  },
  { name: 'message', aliases: ['Meddelande'], isRequired: false },
  { name: 'sender', aliases: ['Avsändare'], isRequired: false },
  { name: 'name', aliases: ['Namn'], isRequired: false },
  { name: 'currency', aliases: ['Valuta'], isRequired: false },
  { name: 'account', aliases: ['Kontonr', 'Kontonummer'], isRequired: false },
];
const TEXT_COLUMN_NAMES = ['reference', 'message', 'text', 'name', 'sender'] as const;

/** A pending row has a word such as "Reserverat", or nothing, in place of its date. */
function isBookedCredit({ getCell }: SpreadsheetRow<StatementColumnName>): boolean {
  return (
    /\d/.test(getCell('date').value) &&
    ['', 'SEK'].includes(getCell('currency').value) &&
    getCell('amount').value !== '' &&
    parseNumberCell(getCell('amount')) >= 0.01
  );
}

function parseAmountCell(cell: Cell): number {
  const kronor = parseNumberCell(cell);
  if (kronor >= MAX_AMOUNT_KRONOR) {
    throw createValueError(cell);
  }
  // Banks write 349 kr as 349.000, but none writes three decimals after a comma.
  if (/^\d{1,3},\d{3}$/.test(cell.value)) {
    throw createCellError('CELL_NUMBER_AMBIGUOUS', cell);
  }
  return Math.round(kronor * 100);
}

export async function readStatementFile(content: Uint8Array): Promise<BankFile> {
  const { rows, createReport } = await readSpreadsheet({ content }, STATEMENT_COLUMNS);
  const creditRows = rows.filter(isBookedCredit);
  const createFingerprint = createFingerprinter();
  const payments = creditRows.map(({ getCell }): BankPayment => {
    const bookedOn = parseDateCell(getCell('date'));
    const amountOre = parseAmountCell(getCell('amount'));
    const reference = [...new Set(TEXT_COLUMN_NAMES.map((name) => getCell(name).value))]
      .filter(Boolean)
      .join(', ');
    return {
      fingerprint: createFingerprint([bookedOn, amountOre, reference]),
      bookedOn,
      amountOre,
      depositOre: amountOre,
      shares: [{ reference, amountOre }],
      payerName: '',
      bankReference: '',
      isReversal: false,
      isOutgoing: false,
    };
  });
  const { ignoredRows, ignoredRowCount } = createReport(creditRows);
  const accountRow = ignoredRows.find(({ text }) => /^konto(nummer|nr)?:?;/i.test(text));
  const account = removeNonDigits(rows[0]?.getCell('account').value || (accountRow?.text ?? ''));
  return {
    format: 'spreadsheet',
    account,
    bankgiroNumbers: [],
    payments,
    ignoredRows,
    ignoredCount: ignoredRowCount,
  };
}

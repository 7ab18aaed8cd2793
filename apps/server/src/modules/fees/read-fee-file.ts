import { apartmentFieldsSchema } from '@brf/contract/core/households';
import type { ColumnName } from '@brf/contract/core/spreadsheets';
import { normaliseApartmentNumber } from '../../core/households/apartments/apartment-number.ts';
import { APARTMENT_NUMBER_COLUMN } from '../../core/households/apartments/read-apartment-file.ts';
import { parseCell } from '../../infrastructure/spreadsheets/cells.ts';
import { parseMonthCell } from '../../infrastructure/spreadsheets/date-cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import type { Column } from '../../infrastructure/spreadsheets/find-header.ts';
import { parsePriceCell } from '../../infrastructure/spreadsheets/number-cells.ts';
import {
  readSpreadsheet,
  type SpreadsheetFile,
  type SpreadsheetReport,
} from '../../infrastructure/spreadsheets/read-spreadsheet.ts';

const EXTRA_COLUMNS = [
  { name: 'parking', aliases: ['Parkering', 'Parkeringsavgift'], isRequired: false },
  { name: 'garage', aliases: ['Garageavgift'], isRequired: false },
  { name: 'storage', aliases: ['Förråd', 'Förrådsavgift'], isRequired: false },
  { name: 'broadband', aliases: ['Bredband'], isRequired: false },
  { name: 'otherExtra', aliases: ['Tillägg'], isRequired: false },
] satisfies Column<ColumnName>[];

export interface FeeFileRow {
  /** Omits the empty cells. */
  extras: { name: (typeof EXTRA_COLUMNS)[number]['name']; amountOre: number }[];
  rowNumber: number;
  apartmentNumber: string;
  amountOre: number;
  startMonth: string | undefined;
}

/** A worker task. */
export async function readFeeFile(
  file: SpreadsheetFile,
): Promise<{ rows: FeeFileRow[]; report: SpreadsheetReport }> {
  const { rows, createReport } = await readSpreadsheet(file, [
    APARTMENT_NUMBER_COLUMN,
    ...EXTRA_COLUMNS,
    {
      name: 'monthlyFee',
      aliases: [
        'Månadsavgift',
        'Månadsavgift (kr)',
        'Avgift',
        'Avgift (kr)',
        'Belopp',
        'Fee',
        'Amount',
      ],
      isRequired: true,
    },
    {
      name: 'startMonth',
      aliases: ['Startmånad', 'Från månad', 'Gäller från', 'Från', 'Fr.o.m.', 'Månad', 'Month'],
      isRequired: false,
    },
  ]);
  const fees = rows.map(({ rowNumber, getCell }) => ({
    rowNumber,
    apartmentNumber: parseCell(
      getCell('apartmentNumber'),
      apartmentFieldsSchema.shape.apartmentNumber,
    ),
    amountOre: parsePriceCell(getCell('monthlyFee')),
    extras: EXTRA_COLUMNS.filter(({ name }) => getCell(name).value !== '').map(({ name }) => ({
      name,
      amountOre: parsePriceCell(getCell(name)),
    })),
    startMonth:
      getCell('startMonth').value === '' ? undefined : parseMonthCell(getCell('startMonth')),
  }));
  const uniqueRows = removeDuplicateRows(fees, (row) =>
    normaliseApartmentNumber(row.apartmentNumber),
  );
  return { rows: uniqueRows, report: createReport(uniqueRows) };
}

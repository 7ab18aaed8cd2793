import { apartmentFieldsSchema } from '@brf/contract/core/households';
import { formatAmount, MAX_AMOUNT_ORE } from '@brf/contract/values/money';
import { normaliseApartmentNumber } from '../../core/households/apartments/apartment-number.ts';
import { APARTMENT_NUMBER_COLUMN } from '../../core/households/apartments/read-apartment-file.ts';
import { createValueError, parseCell, type Cell } from '../../infrastructure/spreadsheets/cells.ts';
import { parseDateCell } from '../../infrastructure/spreadsheets/date-cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import { parseKronorCell } from '../../infrastructure/spreadsheets/number-cells.ts';
import {
  readSpreadsheet,
  type SpreadsheetFile,
  type SpreadsheetReport,
} from '../../infrastructure/spreadsheets/read-spreadsheet.ts';

export interface OpeningRow {
  rowNumber: number;
  apartmentNumber: string;
  balanceOre: number;
  dueDate: string | undefined;
}

function parseBalanceCell(cell: Cell): number {
  const balanceOre = parseKronorCell(cell);
  if (Math.abs(balanceOre) > MAX_AMOUNT_ORE) {
    throw createValueError(cell, `±${formatAmount(MAX_AMOUNT_ORE)}`);
  }
  return balanceOre;
}

/** A worker task. */
export async function readOpeningFile(
  file: SpreadsheetFile,
): Promise<{ rows: OpeningRow[]; report: SpreadsheetReport }> {
  const { rows, createReport } = await readSpreadsheet(file, [
    APARTMENT_NUMBER_COLUMN,
    {
      name: 'balance',
      aliases: ['Saldo', 'Ingående saldo', 'Skuld'],
      fallbackAliases: ['Belopp'],
      isRequired: true,
    },
    { name: 'dueDate', aliases: ['Förfallodag', 'Förfallodatum'], isRequired: false },
  ]);
  const balances = rows
    .filter(({ getCell }) => getCell('balance').value !== '')
    .map(({ rowNumber, getCell }) => ({
      rowNumber,
      apartmentNumber: parseCell(
        getCell('apartmentNumber'),
        apartmentFieldsSchema.shape.apartmentNumber,
      ),
      balanceOre: parseBalanceCell(getCell('balance')),
      dueDate: getCell('dueDate').value === '' ? undefined : parseDateCell(getCell('dueDate')),
    }));
  const uniqueRows = removeDuplicateRows(balances, (row) =>
    normaliseApartmentNumber(row.apartmentNumber),
  );
  return { rows: uniqueRows, report: createReport(uniqueRows) };
}

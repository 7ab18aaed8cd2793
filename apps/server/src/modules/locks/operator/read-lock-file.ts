import { apartmentNumberSchema } from '@brf/contract/core/households';
import { createTextSchema } from '@brf/contract/values/fields';
import { normaliseApartmentNumber } from '../../../core/households/apartments/apartment-number.ts';
import { APARTMENT_NUMBER_COLUMN } from '../../../core/households/apartments/read-apartment-file.ts';
import { parseCell } from '../../../infrastructure/spreadsheets/cells.ts';
import { removeDuplicateRows } from '../../../infrastructure/spreadsheets/duplicate-rows.ts';
import {
  readSpreadsheet,
  type SpreadsheetFile,
  type SpreadsheetReport,
} from '../../../infrastructure/spreadsheets/read-spreadsheet.ts';

const lockIdSchema = createTextSchema(100);
const lockNameSchema = createTextSchema(60);

export interface LockFileRow {
  rowNumber: number;
  normalisedNumber: string;
  gatewayLockId: string;
  name: string;
}

/** A worker task. */
export async function readLockFile(
  file: SpreadsheetFile,
): Promise<{ rows: LockFileRow[]; report: SpreadsheetReport<string> }> {
  const { rows, createReport } = await readSpreadsheet(file, [
    APARTMENT_NUMBER_COLUMN,
    { name: 'lockId', aliases: ['Lås-id'], isRequired: true },
    { name: 'name', aliases: ['Namn'], isRequired: true },
  ]);
  const locks = rows.map(({ rowNumber, getCell }) => ({
    rowNumber,
    normalisedNumber: normaliseApartmentNumber(
      parseCell(getCell('apartmentNumber'), apartmentNumberSchema),
    ),
    gatewayLockId: parseCell(getCell('lockId'), lockIdSchema),
    name: parseCell(getCell('name'), lockNameSchema),
  }));
  const uniqueRows = removeDuplicateRows(locks, (lock) => lock.gatewayLockId);
  return { rows: uniqueRows, report: createReport(uniqueRows) };
}

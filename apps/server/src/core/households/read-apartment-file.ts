import { apartmentFieldsSchema } from '@brf/contract/core/households';
import { parseCell, type Cell } from '../../infrastructure/spreadsheets/cells.ts';
import { parseDateCell } from '../../infrastructure/spreadsheets/date-cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import type { Column } from '../../infrastructure/spreadsheets/find-header.ts';
import {
  readSpreadsheet,
  type SpreadsheetFile,
  type SpreadsheetReport,
} from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { normaliseApartmentNumber } from './apartment-number.ts';

export const APARTMENT_NUMBER_COLUMN: Column<'apartmentNumber'> = {
  name: 'apartmentNumber',
  aliases: ['Lägenhetsnummer', 'Lägenhetsnr', 'Lägenhet', 'Lgh nr', 'Lgh', 'Apartment'],
  isRequired: true,
};

/** A field is undefined if its cell is empty or its column is missing. */
export interface ApartmentFileRow {
  rowNumber: number;
  apartmentNumber: string;
  streetAddress: string | undefined;
  nationalApartmentNumber: string | undefined;
  moveInDate: string | undefined;
}

const fieldSchemas = apartmentFieldsSchema.shape;

function parseOptionalCell(cell: Cell, parseValue: (cell: Cell) => string): string | undefined {
  return cell.value === '' ? undefined : parseValue(cell);
}

function parseNationalNumberCell(cell: Cell): string {
  // A national number has four digits, so three digits mean that a spreadsheet dropped the zero.
  const value = cell.value.replaceAll(' ', '').replace(/^\d{3}$/, '0$&');
  return parseCell({ ...cell, value }, fieldSchemas.nationalApartmentNumber, '0000–9999');
}

/** A worker task. */
export async function readApartmentFile(
  file: SpreadsheetFile,
): Promise<{ rows: ApartmentFileRow[]; report: SpreadsheetReport }> {
  const { rows, createReport } = await readSpreadsheet(file, [
    APARTMENT_NUMBER_COLUMN,
    { name: 'streetAddress', aliases: ['Adress', 'Gatuadress', 'Address'], isRequired: false },
    {
      name: 'nationalApartmentNumber',
      aliases: ['Lantmäterinummer', 'Lantmäterinr', 'National number'],
      fallbackAliases: [
        'Lantmäteriets nr',
        'Lantmäteriets nummer',
        'Lantmäteriets lägenhetsnummer',
        'LM-nr',
      ],
      isRequired: false,
    },
    {
      name: 'moveInDate',
      aliases: ['Inflyttningsdatum', 'Inflyttning', 'Tillträdesdatum'],
      fallbackAliases: ['Tillträde', 'Tillträdesdag', 'Inflyttningsdag', 'Inflyttad'],
      isRequired: false,
    },
  ]);
  const apartments = rows.map(({ rowNumber, getCell }) => ({
    rowNumber,
    apartmentNumber: parseCell(getCell('apartmentNumber'), fieldSchemas.apartmentNumber),
    streetAddress: parseOptionalCell(getCell('streetAddress'), (cell) =>
      parseCell(cell, fieldSchemas.streetAddress),
    ),
    nationalApartmentNumber: parseOptionalCell(
      getCell('nationalApartmentNumber'),
      parseNationalNumberCell,
    ),
    moveInDate: parseOptionalCell(getCell('moveInDate'), parseDateCell),
  }));
  const uniqueRows = removeDuplicateRows(apartments, (row) =>
    normaliseApartmentNumber(row.apartmentNumber),
  );
  return { rows: uniqueRows, report: createReport(uniqueRows) };
}

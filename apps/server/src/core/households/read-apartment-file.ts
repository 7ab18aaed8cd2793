import { apartmentFieldsSchema } from '@brf/contract/core/households';
import { parseCell, type Cell } from '../../infrastructure/spreadsheets/cells.ts';
import { parseDateCell } from '../../infrastructure/spreadsheets/date-cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import {
  readSpreadsheet,
  type Column,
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
  return parseCell({ ...cell, value }, fieldSchemas.nationalApartmentNumber);
}

export async function readApartmentFile(content: Buffer): Promise<ApartmentFileRow[]> {
  const rows = await readSpreadsheet(content, [
    APARTMENT_NUMBER_COLUMN,
    { name: 'streetAddress', aliases: ['Adress', 'Gatuadress', 'Address'], isRequired: false },
    {
      name: 'nationalApartmentNumber',
      aliases: ['Lantmäterinummer', 'Lantmäterinr', 'National number'],
      isRequired: false,
    },
    {
      name: 'moveInDate',
      aliases: ['Inflyttningsdatum', 'Inflyttning', 'Tillträdesdatum'],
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
  return removeDuplicateRows(apartments, (row) => normaliseApartmentNumber(row.apartmentNumber));
}

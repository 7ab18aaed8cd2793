import { apartmentFieldsSchema } from '@brf/contract/core/households';
import type { SpaceType } from '@brf/contract/core/space-types';
import type { ColumnName } from '@brf/contract/core/spreadsheets';
import { spaceFieldsSchema } from '@brf/contract/modules/spaces';
import { sharedTranslations } from '@brf/contract/translations';
import { normaliseApartmentNumber } from '../../core/households/apartments/apartment-number.ts';
import { APARTMENT_NUMBER_COLUMN } from '../../core/households/apartments/read-apartment-file.ts';
import { createValueError, parseCell, type Cell } from '../../infrastructure/spreadsheets/cells.ts';
import { parseDateCell } from '../../infrastructure/spreadsheets/date-cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import type { Column } from '../../infrastructure/spreadsheets/find-header.ts';
import { parsePriceCell } from '../../infrastructure/spreadsheets/number-cells.ts';
import {
  readSpreadsheet,
  type SpreadsheetFile,
  type SpreadsheetReport,
} from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import type { SpaceLabel } from './space-notices.ts';
import { findSpaceType } from './space-words.ts';

const TYPE_COLUMN = {
  name: 'spaceType',
  aliases: ['Typ', 'Platstyp', 'Objekttyp', 'Kö', 'Type'],
  isRequired: true,
} satisfies Column<ColumnName>;

export interface SpaceFileRow extends SpaceLabel {
  rowNumber: number;
  monthlyPriceOre: number;
  /** Undefined for a free space. */
  apartmentNumber: string | undefined;
  startsOn: string | undefined;
}

export interface QueueFileRow {
  rowNumber: number;
  type: SpaceType;
  apartmentNumber: string;
  joinedOn: string;
}

function parseTypeCell(cell: Cell): SpaceType {
  const type = findSpaceType(cell.value);
  if (type === undefined) {
    throw createValueError(cell, Object.values(sharedTranslations.sv.spaceTypes).join(', '));
  }
  return type;
}

function parseApartmentCell(cell: Cell): string {
  return parseCell(cell, apartmentFieldsSchema.shape.apartmentNumber);
}

export function getSpaceKey({ type, spaceNumber }: SpaceLabel): string {
  return `${type} ${spaceNumber.toLowerCase()}`;
}

/** A worker task. */
export async function readSpaceFile(
  file: SpreadsheetFile,
): Promise<{ rows: SpaceFileRow[]; report: SpreadsheetReport }> {
  const { rows, createReport } = await readSpreadsheet(file, [
    {
      name: 'spaceNumber',
      aliases: ['Plats', 'Platsnummer', 'Platsnr', 'Objekt', 'Space'],
      isRequired: true,
    },
    TYPE_COLUMN,
    { name: 'price', aliases: ['Hyra', 'Månadshyra', 'Pris', 'Avgift', 'Rent'], isRequired: true },
    { ...APARTMENT_NUMBER_COLUMN, isRequired: false },
    { name: 'startDate', aliases: ['Från', 'Startdatum', 'Fr.o.m.', 'From'], isRequired: false },
  ]);
  const spaces = rows.map(({ rowNumber, getCell }) => ({
    rowNumber,
    type: parseTypeCell(getCell('spaceType')),
    spaceNumber: parseCell(getCell('spaceNumber'), spaceFieldsSchema.shape.spaceNumber),
    monthlyPriceOre: parsePriceCell(getCell('price')),
    apartmentNumber:
      getCell('apartmentNumber').value === ''
        ? undefined
        : parseApartmentCell(getCell('apartmentNumber')),
    startsOn: getCell('startDate').value === '' ? undefined : parseDateCell(getCell('startDate')),
  }));
  const uniqueRows = removeDuplicateRows(spaces, getSpaceKey);
  return { rows: uniqueRows, report: createReport(uniqueRows) };
}

/** A worker task. */
export async function readQueueFile(
  file: SpreadsheetFile,
): Promise<{ rows: QueueFileRow[]; report: SpreadsheetReport }> {
  const { rows, createReport } = await readSpreadsheet(file, [
    APARTMENT_NUMBER_COLUMN,
    TYPE_COLUMN,
    {
      name: 'queueDate',
      aliases: ['Ködatum', 'Datum', 'Anmäld', 'Anmälningsdatum', 'Date'],
      isRequired: true,
    },
  ]);
  const entries = rows.map(({ rowNumber, getCell }) => ({
    rowNumber,
    type: parseTypeCell(getCell('spaceType')),
    apartmentNumber: parseApartmentCell(getCell('apartmentNumber')),
    joinedOn: parseDateCell(getCell('queueDate')),
  }));
  const uniqueRows = removeDuplicateRows(
    entries,
    ({ type, apartmentNumber }) => `${type} ${normaliseApartmentNumber(apartmentNumber)}`,
  );
  return { rows: uniqueRows, report: createReport(uniqueRows) };
}

import { METER_UNITS, type ReadingKind } from '@brf/contract/modules/consumption';
import { addMonths } from '@brf/contract/values/dates';
import { createTextSchema } from '@brf/contract/values/fields';
import { normaliseApartmentNumber } from '../../core/households/apartments/apartment-number.ts';
import { APARTMENT_NUMBER_COLUMN } from '../../core/households/apartments/read-apartment-file.ts';
import {
  createCellError,
  createValueError,
  parseCell,
  type Cell,
} from '../../infrastructure/spreadsheets/cells.ts';
import { parseDateCell, parseMonthCell } from '../../infrastructure/spreadsheets/date-cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import type { Column, HeaderlessLayout } from '../../infrastructure/spreadsheets/find-header.ts';
import { parseNumberCell } from '../../infrastructure/spreadsheets/number-cells.ts';
import {
  readSpreadsheet,
  type SpreadsheetFile,
  type SpreadsheetReport,
  type SpreadsheetRow,
} from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { THOUSANDTHS_PER_UNIT, type Reading } from './readings.ts';

const MAX_VALUE = 1_000_000;

type ColumnName = 'apartmentNumber' | 'kind' | 'month' | 'value' | 'unit' | 'periodEnd';
type Row = SpreadsheetRow<ColumnName>;

interface KnownApartment {
  id: string;
  apartmentNumber: string;
  normalisedNumber: string;
}

export interface FileReading extends Reading {
  rowNumber: number;
  apartmentNumber: string;
}

/** Longer than an apartment number, because the column also names meters in common areas. */
const meterNameSchema = createTextSchema(200);

const kindsByName = new Map<string, ReadingKind>([
  ['water', 'water'],
  ['vatten', 'water'],
  ['cold water', 'water'],
  ['kallvatten', 'water'],
  ['hot water', 'hot_water'],
  ['varmvatten', 'hot_water'],
  ['electricity', 'electricity'],
  ['el', 'electricity'],
]);

function findKind(name = ''): ReadingKind | undefined {
  return kindsByName.get(name.toLowerCase());
}

const COLUMNS: Column<ColumnName>[] = [
  APARTMENT_NUMBER_COLUMN,
  { name: 'kind', aliases: ['Typ', 'Type'], isRequired: true },
  { name: 'month', aliases: ['Månad', 'Period'], isRequired: true },
  { name: 'value', aliases: ['Värde', 'Förbrukning'], isRequired: true },
  { name: 'unit', aliases: ['Enhet'], isRequired: false },
];

const FOUR_COLUMN_LAYOUT: HeaderlessLayout<ColumnName> = {
  namesByIndex: { 0: 'apartmentNumber', 1: 'kind', 2: 'month', 3: 'value' },
  matchesRow: (cells) =>
    findKind(cells[1]) !== undefined && cells.length >= 4 && cells.slice(4).join('') === '',
};

const INFOMETRIC_LAYOUT: HeaderlessLayout<ColumnName> = {
  namesByIndex: {
    0: 'apartmentNumber',
    1: 'month',
    2: 'periodEnd',
    3: 'kind',
    6: 'value',
    10: 'unit',
  },
  matchesRow: (cells) => findKind(cells[3]) !== undefined && cells.length > 10,
};

function isUnitOf(kind: ReadingKind, text: string): boolean {
  return text.toLowerCase().replace('3', '³') === METER_UNITS[kind].toLowerCase();
}

function parseKind({ getCell }: Row): ReadingKind {
  const kindCell = getCell('kind');
  const kind = findKind(kindCell.value);
  if (kind === undefined) {
    throw createValueError(kindCell, [...kindsByName.keys()].join(', '));
  }
  const unitCell = getCell('unit');
  if (unitCell.value !== '' && !isUnitOf(kind, unitCell.value)) {
    throw createValueError(unitCell, METER_UNITS[kind]);
  }
  return kind;
}

function parseMonth({ getCell }: Row, today: string): string {
  const month = parseMonthCell(getCell('month'));
  if (`${month}-01` > today) {
    throw createCellError('CELL_MONTH_IN_FUTURE', getCell('month'));
  }
  const endCell = getCell('periodEnd');
  if (endCell.value !== '') {
    const endDate = parseDateCell(endCell);
    if (endDate < `${month}-01` || endDate > `${addMonths(month, 1)}-01`) {
      throw createCellError('CELL_PERIOD_INVALID', endCell);
    }
  }
  return month;
}

function parseValueThousandths(cell: Cell): number | null {
  if (cell.value === '') {
    return null;
  }
  const value = parseNumberCell(cell);
  if (value < 0) {
    throw createCellError('CELL_READING_NEGATIVE', cell);
  }
  if (value > MAX_VALUE) {
    throw createValueError(cell, `0–${MAX_VALUE}`);
  }
  return Math.round(value * THOUSANDTHS_PER_UNIT);
}

function isElectricity({ getCell }: Row): boolean {
  return findKind(getCell('kind').value) === 'electricity';
}

/** `1,234` kWh is plausible both as 1.234 and as 1234. */
function hasAmbiguousValue(row: Row): boolean {
  return isElectricity(row) && /^[1-9][.,]\d{3}$/.test(row.getCell('value').value);
}

function listDecimalSeparators(rows: Row[]): Set<string> {
  return new Set(
    rows
      .filter((row) => isElectricity(row) && !hasAmbiguousValue(row))
      .flatMap(({ getCell }) => /([.,])\d+$/.exec(getCell('value').value)?.[1] ?? []),
  );
}

/** Removes an ambiguous value's separator if the file's other values have another decimal separator. */
function resolveValueCell(row: Row, decimalSeparators: Set<string>): Cell {
  const cell = row.getCell('value');
  const separator = cell.value.charAt(1);
  if (!hasAmbiguousValue(row) || decimalSeparators.has(separator)) {
    return cell;
  }
  if (decimalSeparators.size === 0) {
    throw createCellError('CELL_NUMBER_AMBIGUOUS', cell);
  }
  return { ...cell, value: cell.value.replace(separator, '') };
}

/** A worker task. Rows for other meters than those of `apartments` are skipped without validation. */
export async function readMeterFile(
  file: SpreadsheetFile,
  apartments: KnownApartment[],
  today: string,
): Promise<{ readings: FileReading[]; skippedApartments: string[]; report: SpreadsheetReport }> {
  const { rows, createReport } = await readSpreadsheet(file, COLUMNS, [
    FOUR_COLUMN_LAYOUT,
    INFOMETRIC_LAYOUT,
  ]);
  const apartmentsByNumber = new Map(
    apartments.map((apartment) => [apartment.normalisedNumber, apartment]),
  );
  const apartmentRows: { row: Row; apartment: KnownApartment }[] = [];
  const skippedApartments = new Set<string>();
  for (const row of rows) {
    const meterName = parseCell(row.getCell('apartmentNumber'), meterNameSchema);
    const apartment = apartmentsByNumber.get(normaliseApartmentNumber(meterName));
    if (apartment === undefined) {
      skippedApartments.add(meterName);
    } else {
      apartmentRows.push({ row, apartment });
    }
  }
  const decimalSeparators = listDecimalSeparators(apartmentRows.map(({ row }) => row));
  const readings = apartmentRows.map(({ row, apartment }): FileReading => ({
    rowNumber: row.rowNumber,
    apartmentId: apartment.id,
    apartmentNumber: apartment.apartmentNumber,
    kind: parseKind(row),
    month: parseMonth(row, today),
    valueThousandths: parseValueThousandths(resolveValueCell(row, decimalSeparators)),
  }));
  const uniqueReadings = removeDuplicateRows(
    readings,
    ({ apartmentNumber, kind, month }) =>
      `${apartmentNumber}, ${month} (${kind === 'hot_water' ? 'varmvatten' : METER_UNITS[kind]})`,
  );
  return {
    readings: uniqueReadings,
    skippedApartments: [...skippedApartments],
    report: createReport(uniqueReadings),
  };
}

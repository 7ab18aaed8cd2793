import { isDeepStrictEqual } from 'node:util';
import {
  apartmentDetailsSchema,
  apartmentFieldsSchema,
  type ApartmentDetails,
} from '@brf/contract/core/households';
import { ApiError } from '@brf/contract/errors';
import {
  createCellError,
  createValueError,
  parseCell,
  type Cell,
} from '../../../infrastructure/spreadsheets/cells.ts';
import { parseDateCell } from '../../../infrastructure/spreadsheets/date-cells.ts';
import type { Column } from '../../../infrastructure/spreadsheets/find-header.ts';
import { parseNumberCell } from '../../../infrastructure/spreadsheets/number-cells.ts';
import {
  readSpreadsheet,
  type SpreadsheetFile,
  type SpreadsheetReport,
} from '../../../infrastructure/spreadsheets/read-spreadsheet.ts';
import type { ImportedOwner } from '../../registers/import-owners.ts';
import {
  assertNamesakeLimit,
  completeShares,
  OWNER_COLUMNS,
  readOwnerCells,
} from '../../registers/read-owner-cells.ts';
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
  /** Has only the values that the file states. */
  details: Partial<ApartmentDetails>;
  owners: ImportedOwner[];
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

type DetailColumnName =
  'floor' | 'roomCount' | 'areaSquareMetres' | 'participationShare' | 'contribution';

const DETAIL_COLUMNS: Column<DetailColumnName>[] = [
  {
    name: 'floor',
    aliases: ['Våning'],
    fallbackAliases: ['Vån', 'Våningsplan'],
    isRequired: false,
  },
  {
    name: 'roomCount',
    aliases: ['Rum'],
    fallbackAliases: ['Antal rum', 'Rooms'],
    isRequired: false,
  },
  {
    name: 'areaSquareMetres',
    aliases: ['Yta'],
    fallbackAliases: ['Boyta', 'Boarea', 'Area', 'Kvm'],
    isRequired: false,
  },
  { name: 'participationShare', aliases: ['Andelstal'], isRequired: false },
  { name: 'contribution', aliases: ['Insats'], isRequired: false },
];

/** Reads a number that may have a unit, such as `3 tr`, `2 rok` or `54,5 m²`. The ground floor is 0. */
function parseQuantityCell(cell: Cell): number {
  const value = cell.value
    .replace(/^(bv|bottenvåning|entréplan)$/i, '0')
    .replace(/ ?(tr|rok|rum|kvm|m2|m²|%|kr|sek|:-)\.?$/i, '');
  return parseNumberCell({ ...cell, value });
}

function parseContributionCell(cell: Cell): number {
  if (/^\d{1,3}[.,]\d{3}\D*$/.test(cell.value)) {
    throw createCellError('CELL_NUMBER_AMBIGUOUS', cell);
  }
  return Math.round(100 * parseQuantityCell(cell));
}

function readDetailCells(getCell: (name: DetailColumnName) => Cell): Partial<ApartmentDetails> {
  const details: Partial<ApartmentDetails> = {};
  for (const { name } of DETAIL_COLUMNS.filter((column) => getCell(column.name).value !== '')) {
    const cell = getCell(name);
    const [field, value] =
      name === 'contribution'
        ? (['contributionOre', parseContributionCell(cell)] as const)
        : [name, parseQuantityCell(cell)];
    if (!apartmentDetailsSchema.shape[field].safeParse(value).success) {
      throw createValueError(cell);
    }
    details[field] = value;
  }
  return details;
}

/** An apartment has one row per owner. A value may be on any of them, but must not differ. */
function mergeRows(first: ApartmentFileRow, row: ApartmentFileRow): ApartmentFileRow {
  function mergeValues<Value>(
    firstValue: Value | undefined,
    value: Value | undefined,
  ): Value | undefined {
    if (firstValue !== undefined && value !== undefined && !isDeepStrictEqual(firstValue, value)) {
      throw new ApiError('ROW_CONFLICT', {
        rowNumber: row.rowNumber,
        otherRowNumber: first.rowNumber,
        key: normaliseApartmentNumber(row.apartmentNumber),
      });
    }
    return firstValue ?? value;
  }

  const details = { ...first.details, ...row.details };
  // The two orders of merging differ only if the rows state different values for a detail.
  mergeValues(details, { ...row.details, ...first.details });
  const ownersByName = new Map(first.owners.map((owner) => [owner.name.toLowerCase(), owner]));
  for (const owner of row.owners) {
    const nameKey = owner.name.toLowerCase();
    ownersByName.set(nameKey, mergeValues(ownersByName.get(nameKey), owner) ?? owner);
  }
  return {
    ...first,
    streetAddress: mergeValues(first.streetAddress, row.streetAddress),
    nationalApartmentNumber: mergeValues(
      first.nationalApartmentNumber,
      row.nationalApartmentNumber,
    ),
    moveInDate: mergeValues(first.moveInDate, row.moveInDate),
    details,
    owners: [...ownersByName.values()],
  };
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
    ...DETAIL_COLUMNS,
    ...OWNER_COLUMNS,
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
    details: readDetailCells(getCell),
    owners: [readOwnerCells(rowNumber, getCell)].filter((owner) => owner !== null),
  }));
  const uniqueRows = Map.groupBy(apartments, (row) => normaliseApartmentNumber(row.apartmentNumber))
    .values()
    .map((group) => group.reduce(mergeRows))
    .map((row) => ({ ...row, owners: completeShares(row.rowNumber, row.owners) }))
    .toArray();
  assertNamesakeLimit(uniqueRows.flatMap(({ owners }) => owners));
  const ownerRows = apartments.filter(({ owners }) => owners.length > 0);
  return { rows: uniqueRows, report: createReport([...uniqueRows, ...ownerRows]) };
}

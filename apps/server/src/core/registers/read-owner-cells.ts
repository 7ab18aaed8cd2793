import { registerEntryFieldsSchema } from '@brf/contract/core/registers';
import { ApiError } from '@brf/contract/errors';
import { createValueError, parseCell, type Cell } from '../../infrastructure/spreadsheets/cells.ts';
import type { Column } from '../../infrastructure/spreadsheets/find-header.ts';
import type { ImportedOwner } from './import-owners.ts';
import { SHARE_TOLERANCE, sumShares } from './ownership-shares.ts';

/** Bounds the comparisons between owners with one name. */
const MAX_ROWS_PER_NAME = 500;

type OwnerColumnName =
  'name' | 'firstName' | 'lastName' | 'email' | 'phone' | 'postalAddress' | 'ownershipShare';

export const OWNER_COLUMNS: Column<OwnerColumnName>[] = [
  {
    name: 'name',
    aliases: ['Namn'],
    fallbackAliases: ['Ägare', 'Medlem', 'Owner'],
    isRequired: false,
  },
  { name: 'firstName', aliases: ['Förnamn'], isRequired: false },
  { name: 'lastName', aliases: ['Efternamn'], isRequired: false },
  {
    name: 'email',
    aliases: ['E-post'],
    fallbackAliases: ['E-postadress', 'Mejl'],
    isRequired: false,
  },
  {
    name: 'phone',
    aliases: ['Telefon'],
    fallbackAliases: ['Telefonnummer', 'Mobil'],
    isRequired: false,
  },
  { name: 'postalAddress', aliases: ['Postadress'], isRequired: false },
  { name: 'ownershipShare', aliases: ['Ägarandel'], isRequired: false },
];

const fieldSchemas = registerEntryFieldsSchema.shape;

/** Reads `50`, `50 %` or `1/2` as a percentage. */
function parseShareCell(cell: Cell): number | null {
  if (cell.value === '') {
    return null;
  }
  const [, numerator, denominator] = cell.value.match(/^(\d+) ?[/⁄] ?(\d+)$/) ?? [];
  const share =
    numerator === undefined
      ? Number(cell.value.replace(/ ?%$/, '').replace(',', '.'))
      : (100 * Number(numerator)) / Number(denominator);
  if (!fieldSchemas.ownershipShare.safeParse(share).success) {
    throw createValueError(cell, '50, 50 %, 1/2');
  }
  return share;
}

/** Returns null for a row without an owner. */
export function readOwnerCells(
  rowNumber: number,
  getCell: (name: OwnerColumnName) => Cell,
): ImportedOwner | null {
  const name =
    getCell('name').value || `${getCell('firstName').value} ${getCell('lastName').value}`.trim();
  const details = {
    email: parseCell(getCell('email'), fieldSchemas.email, 'namn@example.com'),
    phone: parseCell(getCell('phone'), fieldSchemas.phone, '070-123 45 67'),
    postalAddress: parseCell(getCell('postalAddress'), fieldSchemas.postalAddress),
    ownershipShare: parseShareCell(getCell('ownershipShare')),
  };
  if (name !== '') {
    return { ...details, name: parseCell({ ...getCell('name'), value: name }, fieldSchemas.name) };
  }
  if (details.ownershipShare !== null) {
    throw new ApiError('ROW_OWNER_MISSING', { rowNumber });
  }
  return null;
}

/** Checks the shares of one apartment's owners. If any is stated, it fills in the others. */
export function completeShares(rowNumber: number, owners: ImportedOwner[]): ImportedOwner[] {
  const statedTotal = sumShares(owners);
  const missingCount = owners.filter(({ ownershipShare }) => ownershipShare === null).length;
  if (missingCount === owners.length) {
    return owners;
  }
  // A workbook stores a cell that shows 50 % as 0.5.
  const factor =
    Math.abs(100 * statedTotal - 100) <= SHARE_TOLERANCE && missingCount === 0 ? 100 : 1;
  const remainder = 100 - factor * statedTotal;
  const isValid =
    missingCount === 0 ? Math.abs(remainder) <= SHARE_TOLERANCE : remainder > 0 && statedTotal >= 1;
  if (!isValid) {
    throw new ApiError('ROW_SHARES_INVALID', { rowNumber });
  }
  return owners.map((owner) => ({
    ...owner,
    ownershipShare:
      owner.ownershipShare === null ? remainder / missingCount : factor * owner.ownershipShare,
  }));
}

export function assertNamesakeLimit(owners: ImportedOwner[]): void {
  const groups = Map.groupBy(owners, ({ name }) => name.toLowerCase());
  if (groups.values().some(({ length }) => length > MAX_ROWS_PER_NAME)) {
    throw new ApiError('FILE_TOO_COMPLEX', { maxRowsPerName: MAX_ROWS_PER_NAME });
  }
}

import { ApiError } from '@brf/contract/errors';
import { truncateText } from './cells.ts';
import type { Table } from './read-tables.ts';

const MAX_HEADER_ROW_NUMBER = 30;

export interface Column<Name extends string> {
  name: Name;
  /** Other accepted headers. Letter case, spaces and punctuation are ignored. */
  aliases: string[];
  /** If the file has none of those headers, the first of these that it has is read. */
  fallbackAliases?: string[];
  isRequired: boolean;
}

/** A column order that a file can have without a header. */
export interface HeaderlessLayout<Name extends string> {
  namesByIndex: Record<number, Name>;
  /** Recognises a data row of this layout. */
  matchesRow: (cells: string[]) => boolean;
}

export interface Header<Name extends string> {
  table: Table;
  rowIndex: number;
  cells: string[];
  /** The column name at each cell index, or undefined for an unknown column. */
  names: (Name | undefined)[];
  matchCount: number;
}

function normaliseHeader(text: string): string {
  return truncateText(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function countFilledCells(cells: string[]): number {
  return cells.filter((text) => text !== '').length;
}

/** Returns a header for each table that has one of `layouts`, positioned above its first data row. */
function inferHeaders<Name extends string>(
  tables: Table[],
  layouts: HeaderlessLayout<Name>[],
): Header<Name>[] {
  return tables.flatMap((table) =>
    layouts.flatMap(({ namesByIndex, matchesRow }) => {
      const names = table.rows.find(matchesRow)?.map((_text, index) => namesByIndex[index]);
      if (names === undefined) {
        return [];
      }
      // Only single-cell rows count as titles, so an invalid first row is reported and not skipped.
      const firstRowIndex = table.rows.findIndex((cells) => countFilledCells(cells) > 1);
      const cells = names.map((name) => name ?? '');
      return { table, rowIndex: firstRowIndex - 1, cells, names, matchCount: 0 };
    }),
  );
}

function recogniseNames<Name extends string>(
  cells: string[],
  columns: Column<Name>[],
): (Name | undefined)[] {
  const headers = cells.map(normaliseHeader);
  const namesByHeader = new Map(
    columns.flatMap(({ name, aliases, fallbackAliases = [] }) => {
      const preferredHeaders = [name, ...aliases].map(normaliseHeader);
      const hasPreferredHeader = preferredHeaders.some((header) => headers.includes(header));
      const fallbackHeaders = fallbackAliases
        .map(normaliseHeader)
        .filter((header) => headers.includes(header));
      const acceptedHeaders = hasPreferredHeader ? preferredHeaders : fallbackHeaders.slice(0, 1);
      return acceptedHeaders.map((header) => [header, name] as const);
    }),
  );
  return headers.map((header) => namesByHeader.get(header));
}

/** Returns the top rows of every table, with the one that names the most columns first. */
function listHeaderCandidates<Name extends string>(
  tables: Table[],
  columns: Column<Name>[],
): Header<Name>[] {
  return tables
    .flatMap((table) =>
      table.rows.slice(0, MAX_HEADER_ROW_NUMBER).map((cells, rowIndex) => {
        const names = recogniseNames(cells, columns);
        const matchCount = names.filter((name) => name !== undefined).length;
        return { table, rowIndex, cells, names, matchCount };
      }),
    )
    .toSorted(
      (first, second) =>
        second.matchCount - first.matchCount ||
        countFilledCells(second.cells) - countFilledCells(first.cells),
    );
}

export function findHeader<Name extends string>(
  tables: Table[],
  columns: Column<Name>[],
  layouts: HeaderlessLayout<Name>[],
): Header<Name> {
  const headerRows = listHeaderCandidates(tables, columns);
  const inferredHeaders = headerRows[0]?.matchCount === 0 ? inferHeaders(tables, layouts) : [];
  const candidates = inferredHeaders.length > 0 ? inferredHeaders : headerRows;
  const [header] = candidates;
  if (header === undefined) {
    throw new ApiError('SPREADSHEET_EMPTY');
  }
  const hasEqualTable = candidates.some(
    ({ table, matchCount }) => table !== header.table && matchCount === header.matchCount,
  );
  const hasKnownColumn = header.names.some((name) => name !== undefined);
  if (header.table.format === 'workbook' && hasKnownColumn && hasEqualTable) {
    throw new ApiError('SPREADSHEET_SHEET_AMBIGUOUS');
  }
  return header;
}

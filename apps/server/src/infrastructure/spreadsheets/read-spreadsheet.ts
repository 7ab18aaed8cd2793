import { MAX_SPREADSHEET_ROW_COUNT } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import type { Cell } from './cells.ts';
import { readTables, type Table } from './read-tables.ts';

const MAX_HEADER_ROW_NUMBER = 30;

export interface Column<Name extends string> {
  name: Name;
  /** Other accepted headers. Letter case, spaces and punctuation are ignored. */
  aliases: string[];
  isRequired: boolean;
}

/** A column order that a file can have without a header. */
export interface HeaderlessLayout<Name extends string> {
  namesByIndex: Record<number, Name>;
  /** Recognises a data row of this layout. */
  matchesRow: (cells: string[]) => boolean;
}

export interface SpreadsheetRow<Name extends string> {
  rowNumber: number;
  /** The cell's value is empty if the file lacks the column. */
  getCell: (name: Name) => Cell;
}

interface Header<Name extends string> {
  table: Table;
  rowIndex: number;
  cells: string[];
  /** The column name at each cell index, or undefined for an unknown column. */
  names: (Name | undefined)[];
  matchCount: number;
}

function normaliseHeader(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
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
      const firstRowIndex = table.rows.findIndex((cells) => cells.filter(Boolean).length > 1);
      const cells = names.map((name) => name ?? '');
      return { table, rowIndex: firstRowIndex - 1, cells, names, matchCount: 0 };
    }),
  );
}

/** Returns the top rows of every table, with the one that names the most columns first. */
function listHeaderCandidates<Name extends string>(
  tables: Table[],
  columns: Column<Name>[],
): Header<Name>[] {
  const namesByHeader = new Map(
    columns.flatMap(({ name, aliases }) =>
      [name, ...aliases].map((text) => [normaliseHeader(text), name] as const),
    ),
  );
  return tables
    .flatMap((table) =>
      table.rows.slice(0, MAX_HEADER_ROW_NUMBER).map((cells, rowIndex) => {
        const names = cells.map((text) => namesByHeader.get(normaliseHeader(text)));
        return {
          table,
          rowIndex,
          cells,
          names,
          matchCount: names.filter((name) => name !== undefined).length,
        };
      }),
    )
    .toSorted(
      (first, second) =>
        second.matchCount - first.matchCount || second.cells.length - first.cells.length,
    );
}

function findHeader<Name extends string>(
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
  for (const { name, aliases, isRequired } of columns) {
    const column = [name, ...aliases.slice(0, 1)].join(' / ');
    if (isRequired && !header.names.includes(name)) {
      throw new ApiError('COLUMN_MISSING', { column });
    }
    if (header.names.indexOf(name) !== header.names.lastIndexOf(name)) {
      throw new ApiError('COLUMN_DUPLICATED', { rowNumber: header.rowIndex + 1, column });
    }
  }
  const hasEqualTable = candidates.some(
    ({ table, matchCount }) => table !== header.table && matchCount === header.matchCount,
  );
  if (header.table.format === 'xlsx' && hasEqualTable) {
    throw new ApiError('SPREADSHEET_SHEET_AMBIGUOUS');
  }
  return header;
}

function createRow<Name extends string>(
  header: Header<Name>,
  cells: string[],
  rowNumber: number,
): SpreadsheetRow<Name> {
  // In CSV, an extra cell means that an unquoted delimiter has shifted the values.
  if (
    header.table.format === 'csv' &&
    cells.slice(header.cells.length).some((text) => text !== '')
  ) {
    throw new ApiError('ROW_TOO_LONG', { rowNumber });
  }
  return {
    rowNumber,
    getCell(name) {
      const index = header.names.indexOf(name);
      return { rowNumber, column: header.cells[index] ?? name, value: cells[index] ?? '' };
    },
  };
}

/** Reads the data rows of a CSV or .xlsx file. Titles, totals, empty rows and repeated headers are skipped. */
export async function readSpreadsheet<Name extends string>(
  content: Buffer,
  columns: Column<Name>[],
  headerlessLayouts: HeaderlessLayout<Name>[] = [],
): Promise<SpreadsheetRow<Name>[]> {
  const header = findHeader(await readTables(content), columns, headerlessLayouts);
  if (header.table.malformedRowNumber !== undefined) {
    throw new ApiError('ROW_QUOTES_INVALID', { rowNumber: header.table.malformedRowNumber });
  }

  const rows: SpreadsheetRow<Name>[] = [];
  for (const [rowIndex, cells] of header.table.rows.entries()) {
    const hasData = cells.some((text, index) => text !== '' && text !== header.cells[index]);
    const isTotal = /^(summa|totalt?):?$/i.test(cells.find((text) => text !== '') ?? '');
    if (rowIndex > header.rowIndex && hasData && !isTotal) {
      rows.push(createRow(header, cells, rowIndex + 1));
    }
    if (rows.length > MAX_SPREADSHEET_ROW_COUNT) {
      throw new ApiError('SPREADSHEET_TOO_MANY_ROWS', { maxRowCount: MAX_SPREADSHEET_ROW_COUNT });
    }
  }
  if (rows.length === 0) {
    throw new ApiError('SPREADSHEET_EMPTY');
  }
  return rows;
}

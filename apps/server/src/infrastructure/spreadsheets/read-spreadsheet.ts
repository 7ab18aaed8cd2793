import {
  MAX_LISTED_ROW_COUNT,
  MAX_SPREADSHEET_ROW_COUNT,
  type ColumnAssignments,
  type ColumnName,
  type ImportMode,
  type ImportResult,
} from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import { createCellError, MAX_CELL_LENGTH, truncateText, type Cell } from './cells.ts';
import { listDataRows, type TableRow } from './data-rows.ts';
import { findHeader, type Column, type Header, type HeaderlessLayout } from './find-header.ts';
import { matchColumns } from './match-columns.ts';
import { readTables } from './read-tables.ts';

export interface SpreadsheetFile {
  content: Uint8Array;
  columnAssignments?: ColumnAssignments;
}

export interface SpreadsheetImport extends SpreadsheetFile {
  mode: ImportMode;
}

export interface SpreadsheetRow<Name extends string> {
  rowNumber: number;
  /** The cell's value is empty if the file lacks the column. */
  getCell: (name: Name) => Cell;
}

/** What an import did not read. */
export type SpreadsheetReport<Name extends string = ColumnName> = Pick<
  ImportResult,
  'ignoredColumns' | 'ignoredRows' | 'ignoredRowCount'
> & { missingColumns: Name[] };

interface Spreadsheet<Name extends string> {
  rows: SpreadsheetRow<Name>[];
  /** Reports every row with content as ignored, except the header and `importedRows`. */
  createReport: (importedRows: { rowNumber: number }[]) => SpreadsheetReport<Name>;
}

function createRow<Name extends string>(
  header: Header<Name>,
  indexesByName: Map<Name, number>,
  { rowNumber, cells }: TableRow,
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
      const index = indexesByName.get(name);
      if (index === undefined) {
        return { rowNumber, column: name, value: '' };
      }
      const cell = {
        rowNumber,
        column: truncateText(header.cells[index] || name),
        value: cells[index] ?? '',
      };
      if (cell.value.length > MAX_CELL_LENGTH) {
        throw createCellError('CELL_TOO_LONG', cell, { maxLength: MAX_CELL_LENGTH });
      }
      return cell;
    },
  };
}

function reportIgnoredRows(
  rows: TableRow[],
  importedRows: { rowNumber: number }[],
): Pick<ImportResult, 'ignoredRows' | 'ignoredRowCount'> {
  const importedRowNumbers = new Set(importedRows.map(({ rowNumber }) => rowNumber));
  const ignoredRows = rows.filter(
    ({ rowNumber, cells }) => !importedRowNumbers.has(rowNumber) && cells.some(Boolean),
  );
  return {
    ignoredRows: ignoredRows.slice(0, MAX_LISTED_ROW_COUNT).map(({ rowNumber, cells }) => ({
      rowNumber,
      text: truncateText(cells.filter(Boolean).map(truncateText).join('; ')),
    })),
    ignoredRowCount: ignoredRows.length,
  };
}

/** Reads the data rows of a CSV file or a workbook. Call it from a worker task. */
export async function readSpreadsheet<Name extends string>(
  { content, columnAssignments = {} }: SpreadsheetFile,
  columns: Column<Name>[],
  headerlessLayouts: HeaderlessLayout<Name>[] = [],
): Promise<Spreadsheet<Name>> {
  const header = findHeader(await readTables(content), columns, headerlessLayouts);
  const { indexesByName, ...unmatchedColumns } = matchColumns(header, columns, columnAssignments);
  if (header.table.malformedRowNumber !== undefined) {
    throw new ApiError('ROW_QUOTES_INVALID', { rowNumber: header.table.malformedRowNumber });
  }

  const tableRows = header.table.rows.map((cells, index) => ({ rowNumber: index + 1, cells }));
  const dataRows = listDataRows(tableRows, header);
  if (dataRows.length > MAX_SPREADSHEET_ROW_COUNT) {
    throw new ApiError('SPREADSHEET_TOO_MANY_ROWS', { maxRowCount: MAX_SPREADSHEET_ROW_COUNT });
  }
  if (dataRows.length === 0) {
    throw new ApiError('SPREADSHEET_EMPTY');
  }
  const rowsWithoutHeader = tableRows.filter(({ cells }) => cells !== header.cells);
  return {
    rows: dataRows.map((row) => createRow(header, indexesByName, row)),
    createReport: (importedRows) => ({
      ...unmatchedColumns,
      ...reportIgnoredRows(rowsWithoutHeader, importedRows),
    }),
  };
}

import type { ColumnAssignments } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import { truncateText } from './cells.ts';
import type { Column, Header } from './find-header.ts';

const MAX_COLUMN_COUNT = 500;

interface FileColumn<Name extends string> {
  index: number;
  /** The header. If that is empty or repeated, the column number follows it, as in `#4`. */
  label: string;
  name: Name | undefined;
}

interface ColumnMatch<Name extends string> {
  indexesByName: Map<Name, number>;
  ignoredColumns: string[];
  missingColumns: Name[];
}

/** Lists the columns that have a header or a value. */
function listFileColumns<Name extends string>({
  table,
  rowIndex,
  cells,
  names,
}: Header<Name>): FileColumn<Name>[] {
  const rows = [cells, ...table.rows.slice(rowIndex + 1)];
  const columnCount = rows.reduce(
    (count, row) => Math.max(count, row.findLastIndex(Boolean) + 1),
    0,
  );
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ApiError('SPREADSHEET_TOO_MANY_COLUMNS', { maxColumnCount: MAX_COLUMN_COUNT });
  }
  const headers = Array.from({ length: columnCount }, (_value, index) =>
    truncateText(cells[index] ?? ''),
  );
  return headers
    .map((header, index) => {
      const isUnique = header !== '' && headers.indexOf(header) === headers.lastIndexOf(header);
      return {
        index,
        label: isUnique ? header : `${header} #${index + 1}`.trim(),
        name: names[index],
      };
    })
    .filter(({ index }) => rows.some((row) => Boolean(row[index])));
}

/** An assignment takes its name from any column that was recognised by its header. */
function applyAssignments<Name extends string>(
  fileColumns: FileColumn<Name>[],
  names: Name[],
  assignments: ColumnAssignments,
): FileColumn<Name>[] {
  const assignedColumns = fileColumns.map(({ index, label, name }) => {
    const assignedName = names.find((candidate) => assignments[candidate] === label);
    const isNameTaken = name !== undefined && name in assignments;
    return { index, label, name: assignedName ?? (isNameTaken ? undefined : name) };
  });
  for (const [name, header] of Object.entries(assignments)) {
    if (!assignedColumns.some((column) => column.name === name)) {
      const acceptedHeaders = fileColumns.map(({ label }) => label);
      throw new ApiError('COLUMN_ASSIGNMENT_INVALID', {
        name,
        header,
        acceptedNames: names,
        acceptedHeaders,
      });
    }
  }
  return assignedColumns;
}

export function matchColumns<Name extends string>(
  header: Header<Name>,
  columns: Column<Name>[],
  assignments: ColumnAssignments,
): ColumnMatch<Name> {
  const names = columns.map(({ name }) => name);
  const fileColumns = applyAssignments(listFileColumns(header), names, assignments);
  const indexesByName = new Map(
    fileColumns.flatMap(({ name, index }) => (name === undefined ? [] : [[name, index] as const])),
  );
  const unmatchedColumns = {
    ignoredColumns: fileColumns.filter(({ name }) => name === undefined).map(({ label }) => label),
    missingColumns: names.filter((name) => !indexesByName.has(name)),
  };
  for (const { name, aliases, isRequired } of columns) {
    const column = [name, ...aliases.slice(0, 1)].join(' / ');
    if (isRequired && !indexesByName.has(name)) {
      throw new ApiError('COLUMN_MISSING', {
        column,
        acceptedHeaders: [name, ...aliases],
        ...unmatchedColumns,
      });
    }
    if (fileColumns.filter((fileColumn) => fileColumn.name === name).length > 1) {
      throw new ApiError('COLUMN_DUPLICATED', { rowNumber: header.rowIndex + 1, column });
    }
  }
  return { indexesByName, ...unmatchedColumns };
}

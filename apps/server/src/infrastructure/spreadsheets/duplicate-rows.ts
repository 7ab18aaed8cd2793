import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@brf/contract/errors';

/** Keeps one of several identical rows, and throws ROW_CONFLICT if rows with one key differ. */
export function removeDuplicateRows<Row extends { rowNumber: number }>(
  rows: Row[],
  getKey: (row: Row) => string,
): Row[] {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    const key = getKey(row);
    const firstRow = rowsByKey.get(key);
    if (firstRow === undefined) {
      rowsByKey.set(key, row);
    } else if (!isDeepStrictEqual(firstRow, { ...row, rowNumber: firstRow.rowNumber })) {
      throw new ApiError('ROW_CONFLICT', {
        rowNumber: row.rowNumber,
        otherRowNumber: firstRow.rowNumber,
        key,
      });
    }
  }
  return [...rowsByKey.values()];
}

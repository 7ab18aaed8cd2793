import { truncateText } from './cells.ts';
import { countFilledCells, type Header } from './find-header.ts';

const TOTAL_PATTERN = /^(summa|totalt?):?$/i;
const NOTE_PATTERN =
  /^(summa|totalt?|antal|utskriven|utskrivet|utskriftsdatum|sida|count|printed|page)\b/i;
/** A colon or two words. An identifier such as "Lokal 1" has neither. */
const PROSE_PATTERN = /\p{L}:|\p{L}{2} \p{L}{2}/u;

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

function getFirstText(cells: string[]): string {
  return truncateText(cells.find((text) => text !== '') ?? '');
}

/** A total, or a short note such as "Antal: 2". A product named "Total yoghurt" has more cells. */
function isSummaryRow({ cells }: TableRow): boolean {
  const text = getFirstText(cells);
  return TOTAL_PATTERN.test(text) || (NOTE_PATTERN.test(text) && countFilledCells(cells) <= 2);
}

function isEmptyRow({ cells }: TableRow): boolean {
  return countFilledCells(cells) === 0;
}

function isProseRow({ cells }: TableRow): boolean {
  return countFilledCells(cells) === 1 && PROSE_PATTERN.test(getFirstText(cells));
}

/** A footer is the prose at the end of a table, after an empty row. */
function removeFooter(rows: TableRow[]): TableRow[] {
  const lastDataIndex = rows.findLastIndex((row) => !isEmptyRow(row) && !isProseRow(row));
  const footerIndex = rows.findIndex((row, index) => index > lastDataIndex && isEmptyRow(row));
  return footerIndex === -1 ? rows : rows.slice(0, footerIndex);
}

/** Omits titles, empty rows, repeated headers, totals and the footer. */
export function listDataRows(rows: TableRow[], header: Header<string>): TableRow[] {
  const bodyRows = rows.slice(header.rowIndex + 1).filter((row) => !isSummaryRow(row));
  return removeFooter(bodyRows).filter(({ cells }) =>
    cells.some((text, index) => text !== '' && text !== header.cells[index]),
  );
}

import Papa from 'papaparse';

/** Without it, Excel does not read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';
/** Text that Excel would evaluate. A negative amount must stay a number. */
const FORMULA_PATTERN = /^(?!-\d+,\d\d$)[=+\-@\t\r]/;

export function encodeCsvRows(rows: unknown[][]): Buffer {
  const text = Papa.unparse(rows, { delimiter: ';', escapeFormulae: FORMULA_PATTERN });
  return Buffer.from(`${text}\r\n`);
}

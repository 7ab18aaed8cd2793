import { dateSchema, monthSchema } from '@brf/contract/values/fields';
import { createCellError, type Cell } from './cells.ts';

const MONTH_NAMES = [
  ['januari', 'january'],
  ['februari', 'february'],
  ['mars', 'march'],
  ['april'],
  ['maj', 'may'],
  ['juni', 'june'],
  ['juli', 'july'],
  ['augusti'],
  ['september'],
  ['oktober', 'october'],
  ['november'],
  ['december'],
];

const TIME_SUFFIX = /[ t]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[ap]m|z)?$/;

/** A value that gives different valid dates under two patterns is ambiguous. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/. ](?<month>\d{1,2})[-/. ](?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})[-/.](?<month>\d{1,2})[-/. ](?<year>\d{4})$/,
  /^(?<month>\d{1,2})[-/](?<day>\d{1,2})[-/](?<year>\d{4})$/,
  /^(?<day>\d{1,2})[- ](?<month>[a-z]{3,})\.?[- ](?<year>\d{4})$/,
  /^(?<month>[a-z]{3,})\.? (?<day>\d{1,2}),? (?<year>\d{4})$/,
];

/** Returns two digits for a month's number, name or abbreviation, and `00` for an unknown name. */
function parseMonthNumber(text: string): string {
  const monthNumber = /^\d+$/.test(text)
    ? text
    : String(MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1);
  return monthNumber.padStart(2, '0');
}

/** Returns `YYYY-MM-DD`. */
export function parseDateCell(cell: Cell): string {
  const text = cell.value
    .toLowerCase()
    .replace(/\p{Dash}/gu, '-')
    .replace(TIME_SUFFIX, '');
  const dates = new Set<string>();
  for (const pattern of DATE_PATTERNS) {
    const { year, month, day } = pattern.exec(text)?.groups ?? {};
    if (year !== undefined && month !== undefined && day !== undefined) {
      dates.add(`${year}-${parseMonthNumber(month)}-${day.padStart(2, '0')}`);
    }
  }

  const [date, otherDate] = [...dates].filter(
    (candidate) => dateSchema.safeParse(candidate).success,
  );
  const hasTwoDigitYear = /^\d{1,2}[-/.]\d{1,2}[-/.]\d{2}$/.test(text);
  if (otherDate !== undefined || hasTwoDigitYear) {
    throw createCellError('CELL_DATE_AMBIGUOUS', cell);
  }
  if (date === undefined) {
    throw createCellError('CELL_DATE_INVALID', cell);
  }
  return date;
}

const MONTH_PATTERNS = [
  /^(?<year>\d{4})[-/. m]?(?<month>\d{1,2}|[a-z]{3,})\.?$/,
  /^(?<month>\d{1,2}|[a-z]{3,})\.?[-/. ](?<year>\d{4})$/,
  // Excel's own rendering of a month.
  /^(?<month>[a-z]{3,})\.?[- ](?<year>\d{2})$/,
];

/** Returns `YYYY-MM`. A full date gives its month, because spreadsheets turn months into dates. */
export function parseMonthCell(cell: Cell): string {
  const text = cell.value.toLowerCase().replace(/\p{Dash}/gu, '-');
  for (const pattern of MONTH_PATTERNS) {
    const { year = '', month = '' } = pattern.exec(text)?.groups ?? {};
    const result = monthSchema.safeParse(
      `${year.length === 2 ? `20${year}` : year}-${parseMonthNumber(month)}`,
    );
    if (result.success) {
      return result.data;
    }
  }
  return parseDateCell(cell).slice(0, 7);
}

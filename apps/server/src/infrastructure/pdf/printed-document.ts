import type { Language } from '@brf/contract/values/fields';

export interface Party {
  name: string;
  /** An address or other details. */
  lines: string[];
}

export interface Field {
  label: string;
  value: string;
}

interface TableColumn {
  header: string;
  /** Relative to the other columns. */
  width: number;
  /** Aligns the column to the right. */
  isNumeric?: boolean;
}

export type Block =
  /** An empty line in `text` starts a new paragraph. */
  | { type: 'paragraph'; text: string }
  | { type: 'subheading'; text: string }
  /** A labelled line to fill in by hand for each of `labels`. */
  | { type: 'blankLines'; labels: string[] }
  | { type: 'steps'; steps: string[] }
  | { type: 'fields'; fields: Field[]; isBold?: boolean }
  /** The header repeats on each page. Every row has one cell per column. */
  | { type: 'table'; columns: TableColumn[]; rows: string[][] }
  /** A QR code of `content`. `value` is printed beside it in large type. */
  | { type: 'qrCode'; content: string; label: string; value: string; hint: string };

/** A document without a recipient, such as a register or minutes. */
export interface Report {
  language: Language;
  sender: Party;
  heading: string;
  subtitle?: string;
  /** What the reader must do and by when. It is framed, directly under the heading. */
  action?: { text: string; fields?: Field[] };
  blocks: Block[];
  /** A sentence that says whom to contact. */
  contact?: string;
  /** Uses large type, to be read from a distance. */
  isPoster?: boolean;
}

export interface Letter extends Report {
  /** Printed in the window of a C5 envelope, which shows the name and four lines. */
  recipient: Party;
  contact: string;
}

export type PrintedDocument = Letter | Report;

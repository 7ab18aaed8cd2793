import type { BankFile } from './bank-file.ts';
import { readCamtFile } from './read-camt-file.ts';
import { readStatementFile } from './read-statement-file.ts';

/** A worker task. Reads the booked SEK credits and reversals, and lists the other entries. */
export async function readBankFile(content: Uint8Array): Promise<BankFile> {
  // A byte order mark, white space or the zero byte of UTF-16 can precede the first tag.
  const isXml = /^[^!-~]*</.test(Buffer.from(content.subarray(0, 1024)).toString('latin1'));
  return isXml ? readCamtFile(content) : readStatementFile(content);
}

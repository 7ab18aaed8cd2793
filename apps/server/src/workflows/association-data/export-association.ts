import type { Readable } from 'node:stream';
import { sql, type Expression } from 'kysely';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { createFileEntry } from '../../core/files/archive-entry.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { AdminOrOperator } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import { spoolToFile } from '../../infrastructure/http/spool-to-file.ts';
import { BYTE_ORDER_MARK, encodeCsvRows } from '../../infrastructure/spreadsheets/encode-csv.ts';
import { createTextEntry, createZipArchive } from '../../infrastructure/zip-archive.ts';
import { selectExportedFiles, selectExportedRows } from './exported-tables.ts';

const FETCHED_ROW_COUNT = 2000;

const README_TEXT = `Each CSV file is a table, in UTF-8 with semicolons. Amounts are in öre, and times are in ISO 8601.
The directory files/ has the documents and photos, named by their id.
Households' private documents, purchases and door data, and the board's internal notes, are not included.
`;

function formatCell(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** A cursor keeps the memory use independent of the table's size. */
async function* generateCsv(
  transaction: Transaction,
  query: Expression<object>,
): AsyncGenerator<Buffer> {
  await sql`declare exported_rows cursor for select row_to_json(exported)::text as json from ${query} as exported`.execute(
    transaction,
  );
  yield Buffer.from(BYTE_ORDER_MARK);
  for (let batchIndex = 0; ; batchIndex += 1) {
    const { rows } = await sql<{
      json: string;
    }>`fetch ${sql.lit(FETCHED_ROW_COUNT)} from exported_rows`.execute(transaction);
    const records = rows.map(({ json }): object => JSON.parse(json));
    if (records[0] === undefined) {
      break;
    }
    const header = batchIndex === 0 ? [Object.keys(records[0])] : [];
    yield encodeCsvRows([
      ...header,
      ...records.map((record) => Object.values(record).map(formatCell)),
    ]);
  }
  await sql`close exported_rows`.execute(transaction);
}

/** The tables are one snapshot. They wait in temporary files, so a slow download holds no connection. */
export async function exportAssociation(
  { database, clock, fileStorage }: Pick<Dependencies, 'database' | 'clock' | 'fileStorage'>,
  actor: AdminOrOperator,
): Promise<FileResponse & { content: Readable }> {
  const { associationId } = actor;
  const csvFiles = new Map<string, Readable>();
  const closeCsvFiles = (): void => csvFiles.forEach((stream) => stream.destroy());
  try {
    const files = await database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (transaction) => {
        for (const [table, query] of Object.entries(
          selectExportedRows(transaction, associationId),
        )) {
          csvFiles.set(`${table}.csv`, await spoolToFile(generateCsv(transaction, query)));
        }
        await recordAuditEvent(transaction, clock, actor, 'association_exported', '');
        return selectExportedFiles(transaction, associationId).execute();
      });
    const content = createZipArchive([
      createTextEntry('README.txt', README_TEXT),
      ...[...csvFiles].map(([path, stream]) => ({
        path,
        openContent: () => Promise.resolve(stream),
      })),
      ...files.map((file) => createFileEntry(fileStorage, file)),
    ]);
    return {
      name: 'association.zip',
      contentType: 'application/zip',
      content: content.on('close', closeCsvFiles),
    };
  } catch (error) {
    closeCsvFiles();
    throw error;
  }
}

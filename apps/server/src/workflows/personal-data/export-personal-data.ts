import { sql } from 'kysely';
import { z } from 'zod';
import { createDataSubject } from '../../core/features/personal-data-rules.ts';
import { createFileEntry } from '../../core/files/archive-entry.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { Actor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import { createTextEntry, createZipArchive } from '../../infrastructure/zip-archive.ts';
import { personalDataRules } from './personal-data-rules.ts';
import { personalDataTranslations } from './translations.ts';

const EXPORTS_PER_USER = { name: 'personal-data-exports', maxCountPerHour: 5 };

const exportedFilesSchema = z.array(z.object({ id: z.string(), name: z.string() }));

async function readTables(database: Database, userId: string): Promise<Record<string, unknown[]>> {
  const user = createDataSubject(database, userId);
  const rowsByTable: Record<string, unknown[]> = {};
  for (const rules of personalDataRules) {
    for (const [table, query] of Object.entries(rules.selectExportedRows(database, user))) {
      const { rows } = await sql<{ fields: unknown }>`
        select to_jsonb(exported) as fields from ${query} as exported
      `.execute(database);
      rowsByTable[table] = [...(rowsByTable[table] ?? []), ...rows.map(({ fields }) => fields)];
    }
  }
  return rowsByTable;
}

export async function exportPersonalData(
  dependencies: Dependencies,
  { userId, language }: Actor,
): Promise<FileResponse> {
  const { database, fileStorage } = dependencies;
  await recordAttempt(dependencies, EXPORTS_PER_USER, userId);
  const rowsByTable = await readTables(database, userId);
  const files = exportedFilesSchema.parse(rowsByTable.files);

  const entries = [
    createTextEntry('README.txt', personalDataTranslations[language].exportReadme),
    createTextEntry('data.json', JSON.stringify(rowsByTable, null, 2)),
    ...files.map((file) => createFileEntry(fileStorage, file)),
  ];
  return {
    name: 'min-brf.zip',
    contentType: 'application/zip',
    content: createZipArchive(entries),
  };
}

import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { getProjectPath } from './project-path.ts';

const sourceDirectory = getProjectPath('apps/server/src');
const WRITE_PATTERN =
  /(?:insertInto|updateTable|deleteFrom|mergeInto)\('(\w+)|^\s*(?:insert into|update|delete from) (\w+)/gm;

/** Returns each table's writers, as `layer/feature`. */
function listWritersByTable() {
  const writersByTable: Record<string, string[]> = {};
  for (const filePath of globSync('**/*.ts', { cwd: sourceDirectory, exclude: ['**/*.test.ts'] })) {
    const feature = filePath.split(path.sep).slice(0, 2).join('/');
    const source = readFileSync(path.join(sourceDirectory, filePath), 'utf8');
    for (const [, builderName, sqlName] of source.matchAll(WRITE_PATTERN)) {
      const table = (builderName ?? sqlName).replaceAll('_', '').toLowerCase();
      writersByTable[table] = [...new Set([...(writersByTable[table] ?? []), feature])];
    }
  }
  return writersByTable;
}

test('each table is written by one feature', () => {
  const writersByTable = listWritersByTable();

  expect(writersByTable.invoices).toEqual(['core/billing']);
  expect(Object.entries(writersByTable).filter(([, writers]) => writers.length > 1)).toEqual([]);
});

import { execFile } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { getProjectPath } from '../project-path.ts';
import { testServerUrls } from './control-client.ts';

/** Runs the operator CLI with `--json` on the test database and returns the parsed output. */
export async function runCli(cliArguments: string[], environment: Record<string, string> = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [getProjectPath('apps/server/src/cli.ts'), ...cliArguments, '--json'],
    {
      env: {
        NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE,
        DATABASE_URL: testServerUrls.databaseUrl,
        ...environment,
      },
    },
  );
  return JSON.parse(stdout);
}

export function writeTemporaryFile(fileName: string, content: string | Uint8Array) {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'brf-input-')), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

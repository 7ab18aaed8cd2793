import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_SPREADSHEET_BYTES, type ColumnAssignments } from '@brf/contract/core/spreadsheets';
import { assertFileSize } from '@brf/contract/uploads';
import { idSchema } from '@brf/contract/values/fields';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import type { SpreadsheetImport } from '../spreadsheets/read-spreadsheet.ts';

/** Creates a mandatory option whose value is validated by `schema`. */
export function createRequiredOption(
  flags: string,
  description: string,
  schema: z.ZodType,
): Option {
  return new Option(flags, description).makeOptionMandatory().argParser((value) => {
    const result = schema.safeParse(value);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues.map((issue) => issue.message).join(', '));
    }
    return result.data;
  });
}

export function createAssociationOption(): Option {
  return createRequiredOption('--association <id>', 'association id', idSchema);
}

/** npm runs scripts in the package directory and passes the caller's directory as INIT_CWD. */
export function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

export async function readInputFile(filePath: string, maxBytes: number): Promise<Buffer> {
  const absolutePath = resolveUserPath(filePath);
  const { size } = await stat(absolutePath);
  assertFileSize(size, maxBytes);
  return readFile(absolutePath);
}

export interface SpreadsheetOptions {
  dryRun: boolean;
  column?: ColumnAssignments;
}

export function createColumnOption(): Option {
  return new Option(
    '--column <name=header>',
    'read the column with this header as <name>; can be repeated',
  ).argParser((value, assignments: ColumnAssignments | undefined) => {
    const { name, header } = /^(?<name>\w+)=(?<header>.+)$/.exec(value)?.groups ?? {};
    if (name === undefined || header === undefined) {
      throw new InvalidArgumentError('Expected name=header, such as apartmentNumber=Objekt');
    }
    return { ...assignments, [name]: header };
  });
}

export async function readSpreadsheetArguments(
  filePath: string,
  { dryRun, column }: SpreadsheetOptions,
): Promise<SpreadsheetImport> {
  return {
    content: await readInputFile(filePath, MAX_SPREADSHEET_BYTES),
    mode: dryRun ? 'preview' : 'save',
    columnAssignments: column,
  };
}

import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { assertFileSize } from '@brf/contract/uploads';
import { idSchema } from '@brf/contract/values/fields';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';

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

export async function readInputFile(filePath: string, maxBytes: number): Promise<Buffer> {
  // npm runs scripts in the package directory and passes the caller's directory as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  const { size } = await stat(absolutePath);
  assertFileSize(size, maxBytes);
  return readFile(absolutePath);
}

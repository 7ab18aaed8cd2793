import { apartmentNumberSchema } from '@brf/contract/core/households';
import { dateSchema } from '@brf/contract/values/fields';
import type { Command } from 'commander';
import { z } from 'zod';
import {
  loadEnvironment,
  parseEnvironment,
  serverEnvironmentSchema,
} from '../../../configuration.ts';
import { getOperatorActor } from '../../../core/associations/operator.ts';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import {
  createAssociationOption,
  createColumnOption,
  createRequiredOption,
  readSpreadsheetArguments,
  type SpreadsheetOptions,
} from '../../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../../infrastructure/cli/run-command.ts';
import { issueActivationCode, type CodeDependencies } from '../access/activation-codes.ts';
import { importLocks } from './import-locks.ts';
import { removeLock } from './remove-lock.ts';

const environmentSchema = z.object({ SECRET_KEY: serverEnvironmentSchema.shape.SECRET_KEY });

function addSecretKey(dependencies: DatabaseDependencies): CodeDependencies {
  const { SECRET_KEY } = parseEnvironment(environmentSchema, loadEnvironment());
  return { ...dependencies, secretKey: SECRET_KEY };
}

export function registerLocksCommands(program: Command): void {
  program
    .command('import-locks')
    .description('assign locks to apartments and print their activation codes; needs SECRET_KEY')
    .addOption(createAssociationOption())
    .option('--dry-run', 'print the counts and save nothing', false)
    .addOption(createColumnOption())
    .argument('<file>', 'CSV, .xlsx, .xls or .ods file')
    .action((filePath: string, options: SpreadsheetOptions & { association: string }) =>
      runCommand(program, async (dependencies) =>
        importLocks(
          addSecretKey(dependencies),
          await getOperatorActor(dependencies, options.association),
          await readSpreadsheetArguments(filePath, options),
        ),
      ),
    );

  program
    .command('issue-door-code')
    .description(
      "print a new activation code and remove the household's approved devices and guests; needs SECRET_KEY",
    )
    .addOption(createAssociationOption())
    .addOption(
      createRequiredOption('--apartment <number>', 'apartment number', apartmentNumberSchema),
    )
    .addOption(
      createRequiredOption(
        '--date <date>',
        'a day on which the household lives there (default: today)',
        dateSchema,
      ).makeOptionMandatory(false),
    )
    .action((options: { association: string; apartment: string; date?: string }) =>
      runCommand(program, async (dependencies) => {
        const operator = await getOperatorActor(dependencies, options.association);
        const date = options.date ?? operator.today;
        return issueActivationCode(addSecretKey(dependencies), operator, options.apartment, date);
      }),
    );

  program
    .command('remove-lock')
    .description('delete a lock with its log and guest accesses')
    .addOption(createAssociationOption())
    .argument('<lock-id>', "the gateway's lock id")
    .action((lockId: string, options: { association: string }) =>
      runCommand(program, async (dependencies) => {
        const operator = await getOperatorActor(dependencies, options.association);
        await removeLock(dependencies, operator, lockId);
        return { removedLockId: lockId };
      }),
    );
}

import { importApartmentsEndpoint } from '@brf/contract/core/households';
import type { Command } from 'commander';
import {
  createAssociationOption,
  createColumnOption,
  readSpreadsheetArguments,
  type SpreadsheetOptions,
} from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { getOperatorActor } from '../associations/operator.ts';
import { importApartments } from './apartments/import-apartments.ts';

export function registerHouseholdsCommands(program: Command): void {
  program
    .command('import-apartments')
    .description('create and update apartments from a spreadsheet')
    .addOption(createAssociationOption())
    .option('--dry-run', 'print the changes and save nothing', false)
    .addOption(createColumnOption())
    .argument('<file>', 'CSV, .xlsx, .xls or .ods file')
    .action((filePath: string, options: SpreadsheetOptions & { association: string }) =>
      runCommand(program, async (dependencies) => {
        const actor = await getOperatorActor(dependencies, options.association);
        const file = await readSpreadsheetArguments(filePath, options);
        const { changes, ...counts } = await importApartments(dependencies, actor, file);
        return options.dryRun
          ? importApartmentsEndpoint.output.parse({ ...counts, changes })
          : counts;
      }),
    );
}

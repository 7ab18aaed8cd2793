import { importApartmentsEndpoint } from '@brf/contract/core/households';
import { MAX_SPREADSHEET_BYTES } from '@brf/contract/core/spreadsheets';
import type { Command } from 'commander';
import { createAssociationOption, readInputFile } from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { getOperatorActor } from '../associations/operator.ts';
import { importApartments } from './import-apartments.ts';

export function registerHouseholdsCommands(program: Command): void {
  program
    .command('import-apartments')
    .description('create and update apartments from a spreadsheet')
    .addOption(createAssociationOption())
    .option('--dry-run', 'print the changes and save nothing', false)
    .argument('<file>', 'CSV or .xlsx file')
    .action((filePath: string, options: { association: string; dryRun: boolean }) =>
      runCommand(program, async (dependencies) => {
        const actor = await getOperatorActor(dependencies, options.association);
        const content = await readInputFile(filePath, MAX_SPREADSHEET_BYTES);
        const { changes, ...counts } = await importApartments(
          dependencies,
          actor,
          content,
          options.dryRun ? 'preview' : 'save',
        );
        return options.dryRun
          ? importApartmentsEndpoint.output.parse({ ...counts, changes })
          : counts;
      }),
    );
}

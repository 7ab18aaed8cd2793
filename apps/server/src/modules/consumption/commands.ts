import { MAX_SPREADSHEET_BYTES } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import type { Command } from 'commander';
import { getOperatorActor } from '../../core/associations/operator.ts';
import { deliverNotificationsJob } from '../../core/notifications/send-notifications.ts';
import { createAssociationOption, readInputFile } from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { importMeterReadings } from './import-meter-readings.ts';

/** An import can send leak alerts, which link to a screen that only an enabled module has. */
async function assertConsumptionEnabled(database: Database, associationId: string): Promise<void> {
  const { enabledModules } = await database
    .selectFrom('associations')
    .select('enabledModules')
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow();
  if (!enabledModules.includes('consumption')) {
    throw new ApiError('MODULE_DISABLED', { module: 'consumption' });
  }
}

export function registerConsumptionCommands(program: Command): void {
  program
    .command('import-meter-readings')
    .description('import monthly water and electricity readings')
    .addOption(createAssociationOption())
    .option('--dry-run', 'print the readings and save nothing', false)
    .argument('<file>', 'CSV, .xlsx or Infometric billing file')
    .action((filePath: string, options: { association: string; dryRun: boolean }) =>
      runCommand(program, async (dependencies) => {
        const actor = await getOperatorActor(dependencies, options.association);
        const content = await readInputFile(filePath, MAX_SPREADSHEET_BYTES);
        if (options.dryRun) {
          return importMeterReadings(dependencies, actor, content, 'preview');
        }
        await assertConsumptionEnabled(dependencies.database, actor.associationId);
        await dependencies.jobQueue.createQueue(deliverNotificationsJob);
        const { readings, ...summary } = await importMeterReadings(
          dependencies,
          actor,
          content,
          'save',
        );
        return { readingCount: readings.length, ...summary };
      }),
    );
}

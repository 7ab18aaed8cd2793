import { ApiError } from '@brf/contract/errors';
import type { Command } from 'commander';
import { getOperatorActor } from '../../core/associations/operator.ts';
import { getAssociation } from '../../core/associations/read-association.ts';
import { sendNoticeMailJob } from '../../core/delivery/send-notice-mail.ts';
import { deliverNotificationsJob } from '../../core/notifications/send-notifications.ts';
import {
  createAssociationOption,
  createColumnOption,
  readSpreadsheetArguments,
  type SpreadsheetOptions,
} from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { importMeterReadings } from './import-meter-readings.ts';

/** An import can send leak alerts, which link to a screen that only an enabled module has. */
async function assertConsumptionEnabled(database: Database, associationId: string): Promise<void> {
  const { enabledModules } = await getAssociation(database, associationId);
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
    .addOption(createColumnOption())
    .argument('<file>', 'CSV, .xlsx, .xls, .ods or Infometric billing file')
    .action((filePath: string, options: SpreadsheetOptions & { association: string }) =>
      runCommand(program, async (dependencies) => {
        const actor = await getOperatorActor(dependencies, options.association);
        const file = await readSpreadsheetArguments(filePath, options);
        if (options.dryRun) {
          return importMeterReadings(dependencies, actor, file);
        }
        await assertConsumptionEnabled(dependencies.database, actor.associationId);
        await dependencies.jobQueue.createQueue(deliverNotificationsJob);
        await dependencies.jobQueue.createQueue(sendNoticeMailJob);
        const { readings, ...summary } = await importMeterReadings(dependencies, actor, file);
        return { readingCount: readings.length, ...summary };
      }),
    );
}

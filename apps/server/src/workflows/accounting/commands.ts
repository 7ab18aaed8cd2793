import { writeFile } from 'node:fs/promises';
import { dateSchema } from '@brf/contract/values/fields';
import { importBankFileEndpoint } from '@brf/contract/workflows/accounting';
import type { Command } from 'commander';
import { z } from 'zod';
import { getOperatorActor } from '../../core/associations/operator.ts';
import {
  getHalfYearStart,
  listReferenceRates,
  saveReferenceRate,
} from '../../core/billing/collection/reference-rates.ts';
import { cancelPaymentJob } from '../../core/billing/payments.ts';
import { sendNoticeMailJob } from '../../core/delivery/send-notice-mail.ts';
import { deliverNotificationsJob } from '../../core/notifications/send-notifications.ts';
import {
  createAssociationOption,
  createRequiredOption,
  readInputFile,
  resolveUserPath,
} from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { importBankFile } from './bank-files/import-bank-file.ts';
import { exportSie } from './exports/export-sie.ts';

const halfYearStartSchema = dateSchema.refine(
  (date) => date === getHalfYearStart(date),
  'Expected 1 January or 1 July',
);
const percentSchema = z
  .string()
  .min(1)
  .pipe(z.coerce.number<string>().min(-5).max(20).multipleOf(0.5));

export function registerAccountingCommands(program: Command): void {
  program
    .command('import-bank-file')
    .description('record the payments in a bank file')
    .addOption(createAssociationOption())
    .option('--dry-run', 'print the result and save nothing', false)
    .argument('<file>', 'camt.054 or camt.053 file, or a statement as CSV or Excel')
    .action((filePath: string, options: { association: string; dryRun: boolean }) =>
      runCommand(program, async (dependencies) => {
        const actor = await getOperatorActor(dependencies, options.association);
        const content = await readInputFile(filePath, importBankFileEndpoint.maxUploadBytes);
        await dependencies.jobQueue.createQueue(cancelPaymentJob);
        await dependencies.jobQueue.createQueue(deliverNotificationsJob);
        await dependencies.jobQueue.createQueue(sendNoticeMailJob);
        return importBankFile(dependencies, actor, content, options.dryRun ? 'preview' : 'save');
      }),
    );

  program
    .command('export-sie')
    .description('write the journal as an SIE 4I file, without closing the period')
    .addOption(createAssociationOption())
    .addOption(createRequiredOption('--from <date>', 'first day, as YYYY-MM-DD', dateSchema))
    .addOption(createRequiredOption('--to <date>', 'last day, as YYYY-MM-DD', dateSchema))
    .argument('<file>', 'file to write')
    .action((filePath: string, options: { association: string; from: string; to: string }) =>
      runCommand(program, async (dependencies) => {
        const actor = await getOperatorActor(dependencies, options.association);
        const { content, voucherCount } = await exportSie(dependencies.database, actor, {
          startDate: options.from,
          endDate: options.to,
        });
        await writeFile(resolveUserPath(filePath), content);
        return { voucherCount };
      }),
    );

  program
    .command('set-reference-rate')
    .description("store a half-year's reference rate, from which late interest follows")
    .addOption(
      createRequiredOption('--from <date>', 'YYYY-01-01 or YYYY-07-01', halfYearStartSchema),
    )
    .addOption(createRequiredOption('--percent <rate>', 'such as 2 or 2.5', percentSchema))
    .action(({ from, percent }: { from: string; percent: number }) =>
      runCommand(program, async ({ database }) => {
        await saveReferenceRate(database, { startsOn: from, percent });
        return { referenceRates: await listReferenceRates(database) };
      }),
    );
}

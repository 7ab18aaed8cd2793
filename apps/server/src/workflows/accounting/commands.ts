import { importBankFileEndpoint } from '@brf/contract/workflows/accounting';
import type { Command } from 'commander';
import { getOperatorActor } from '../../core/associations/operator.ts';
import { cancelPaymentJob } from '../../core/billing/payments.ts';
import { createAssociationOption, readInputFile } from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { importBankFile } from './import-bank-file.ts';

export function registerAccountingCommands(program: Command): void {
  program
    .command('import-bank-file')
    .description('record the payments in a bank file')
    .addOption(createAssociationOption())
    .option('--dry-run', 'print the result and save nothing', false)
    .argument('<file>', 'camt.054 or camt.053 file')
    .action((filePath: string, options: { association: string; dryRun: boolean }) =>
      runCommand(program, async (dependencies) => {
        const actor = await getOperatorActor(dependencies, options.association);
        const content = await readInputFile(filePath, importBankFileEndpoint.maxUploadBytes);
        await dependencies.jobQueue.createQueue(cancelPaymentJob);
        return importBankFile(dependencies, actor, content, options.dryRun ? 'preview' : 'save');
      }),
    );
}

import type { Command } from 'commander';
import { z } from 'zod';
import { createRequiredOption } from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { listPriceBaseAmounts, savePriceBaseAmount } from './price-base-amounts.ts';

const yearSchema = z.coerce.number<string>().int().min(2000).max(2199);
const kronorSchema = z.coerce.number<string>().int().min(30_000).max(300_000);

export function registerApplicationsCommands(program: Command): void {
  program
    .command('set-price-base-amount')
    .description("store a year's price base amount, from which sublet and transfer fees follow")
    .addOption(createRequiredOption('--year <year>', 'calendar year', yearSchema))
    .addOption(createRequiredOption('--kronor <amount>', 'whole kronor', kronorSchema))
    .action(({ year, kronor }: { year: number; kronor: number }) =>
      runCommand(program, async ({ database }) => {
        await savePriceBaseAmount(database, { year, amountOre: kronor * 100 });
        return { priceBaseAmounts: await listPriceBaseAmounts(database) };
      }),
    );
}

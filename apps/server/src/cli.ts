import { Command } from 'commander';
import { registerAssociationsCommands } from './core/associations/commands.ts';
import { registerBankIdCommands } from './core/bank-id/commands.ts';
import { registerFilesCommands } from './core/files/commands.ts';
import { registerHouseholdsCommands } from './core/households/commands.ts';
import { registerSuppliersCommands } from './core/suppliers/commands.ts';
import { runCommand } from './infrastructure/cli/run-command.ts';
import { exitWithError } from './infrastructure/exit-with-error.ts';
import { registerJobsCommands } from './infrastructure/jobs/commands.ts';
import { registerApplicationsCommands } from './modules/applications/commands.ts';
import { registerConsumptionCommands } from './modules/consumption/commands.ts';
import { registerGroceriesCommands } from './modules/groceries/commands.ts';
import { registerLocksCommands } from './modules/locks/operator/commands.ts';
import { registerAccountingCommands } from './workflows/accounting/commands.ts';
import { registerAssociationDataCommands } from './workflows/association-data/commands.ts';

const program = new Command('npm run cli --')
  .description('Operator commands. They read DATABASE_URL from the environment or .env.')
  .option('--json', 'print the result as one JSON object')
  .configureHelp({ showGlobalOptions: true });

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() => runCommand(program, async ({ appliedMigrations }) => ({ appliedMigrations })));
registerJobsCommands(program);
registerAssociationsCommands(program);
registerAssociationDataCommands(program);
registerFilesCommands(program);
registerBankIdCommands(program);
registerHouseholdsCommands(program);
registerApplicationsCommands(program);
registerLocksCommands(program);
registerConsumptionCommands(program);
registerAccountingCommands(program);
registerSuppliersCommands(program);
registerGroceriesCommands(program);

await program.parseAsync().catch(exitWithError);

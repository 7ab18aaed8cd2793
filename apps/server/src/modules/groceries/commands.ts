import { storeSettingsSchema } from '@brf/contract/modules/groceries/store';
import type { Command } from 'commander';
import {
  addSupplierCommand,
  readJsonFile,
  type SupplierOptions,
} from '../../core/suppliers/commands.ts';
import {
  createColumnOption,
  readSpreadsheetArguments,
  type SpreadsheetOptions,
} from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { importCatalogue } from './catalogue/catalogue.ts';
import { getStoreSettings, updateStoreSettings } from './store/store.ts';

export function registerGroceriesCommands(program: Command): void {
  addSupplierCommand(program, 'import-catalogue', "replace a store's products")
    .option('--dry-run', 'print the counts and save nothing', false)
    .addOption(createColumnOption())
    .argument('<file>', 'CSV, .xlsx, .xls or .ods file')
    .action((filePath: string, options: SupplierOptions & SpreadsheetOptions) =>
      runCommand(program, async (dependencies) =>
        importCatalogue(
          dependencies,
          'operator',
          options.supplier,
          await readSpreadsheetArguments(filePath, options),
        ),
      ),
    );

  addSupplierCommand(program, 'update-store', "replace a store's delivery fee and time windows")
    .argument('<file>', 'JSON file')
    .action((filePath: string, { supplier }: SupplierOptions) =>
      runCommand(program, async (dependencies) => {
        const settings = await readJsonFile(filePath, storeSettingsSchema);
        const { version } = await getStoreSettings(dependencies.database, supplier);
        await updateStoreSettings(dependencies, 'operator', {
          supplierId: supplier,
          version,
          ...settings,
        });
        return settings;
      }),
    );
}

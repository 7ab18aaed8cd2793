import { associationNameSchema } from '@brf/contract/associations';
import { emailSchema } from '@brf/contract/fields';
import type { Command } from 'commander';
import { createRequiredOption } from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { createAssociation } from './create-association.ts';

export function registerAssociationsCommands(program: Command): void {
  program
    .command('create-association')
    .description('create an association and its first admin')
    .addOption(createRequiredOption('--name <name>', 'association name', associationNameSchema))
    .addOption(
      createRequiredOption(
        '--admin-email <email>',
        'e-mail address of the first admin',
        emailSchema,
      ),
    )
    .action((options: { name: string; adminEmail: string }) =>
      runCommand(program, (dependencies) => createAssociation(dependencies, options)),
    );

  program
    .command('list-associations')
    .description('list the id and name of each association')
    .action(() =>
      runCommand(program, async ({ database }) => ({
        associations: await database
          .selectFrom('associations')
          .select(['id', 'name'])
          .orderBy('name')
          .execute(),
      })),
    );
}

import { associationNameSchema } from '@brf/contract/core/associations';
import { emailSchema } from '@brf/contract/values/fields';
import type { Command } from 'commander';
import {
  createAssociationOption,
  createRequiredOption,
} from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { createAssociation } from './create-association.ts';
import { grantAdminRole } from './grant-admin-role.ts';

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
    .command('grant-admin')
    .description('make a person an admin of an association that has lost its admins')
    .addOption(createAssociationOption())
    .addOption(
      createRequiredOption('--email <email>', 'e-mail address of the new admin', emailSchema),
    )
    .action((options: { association: string; email: string }) =>
      runCommand(program, (dependencies) =>
        grantAdminRole(dependencies, options.association, options.email),
      ),
    );
}

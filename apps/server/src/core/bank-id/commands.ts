import { ApiError } from '@brf/contract/errors';
import { emailSchema } from '@brf/contract/values/fields';
import type { Command } from 'commander';
import { createRequiredOption } from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { deleteBankIdLink } from './links.ts';

export function registerBankIdCommands(program: Command): void {
  program
    .command('reset-bank-id')
    .description("remove an account's BankID link, and sign out the devices that it has verified")
    .addOption(
      createRequiredOption('--email <address>', "the account's e-mail address", emailSchema),
    )
    .action(({ email }: { email: string }) =>
      runCommand(program, ({ database }) =>
        database.transaction().execute(async (transaction) => {
          const { userId } = await transaction
            .selectFrom('bankIdLinks')
            .innerJoin('users', 'users.id', 'bankIdLinks.userId')
            .select('userId')
            .where('email', '=', email)
            .executeTakeFirstOrThrow(() => new ApiError('BANK_ID_NOT_LINKED'));
          await deleteBankIdLink(transaction, userId, null);
          return { userId };
        }),
      ),
    );
}

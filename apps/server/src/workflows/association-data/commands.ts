import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { z } from 'zod';
import {
  loadEnvironment,
  parseEnvironment,
  storageEnvironmentSchema,
} from '../../configuration.ts';
import { getOperatorActor } from '../../core/associations/operator.ts';
import {
  createAssociationOption,
  createRequiredOption,
  resolveUserPath,
} from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { runAsWorkload } from '../../infrastructure/database/driver/connection-pools.ts';
import type { FileStorage } from '../../integrations/file-storage/file-storage.ts';
import { openFileStorage } from '../../open-file-storage.ts';
import { deleteAssociation } from './delete-association.ts';
import { exportAssociation } from './export-association.ts';
import { listAssociations } from './list-associations.ts';

function openConfiguredStorage(): Promise<FileStorage> {
  return openFileStorage(parseEnvironment(storageEnvironmentSchema, loadEnvironment()));
}

export function registerAssociationDataCommands(program: Command): void {
  program
    .command('list-associations')
    .description(
      "list each association's members, storage, last activity, last fee run and failed jobs",
    )
    .action(() =>
      runCommand(program, async ({ database }) => ({
        associations: await listAssociations(database),
      })),
    );

  program
    .command('export-association')
    .description(
      "write an association's tables and files to a new ZIP archive; needs the file storage",
    )
    .addOption(createAssociationOption())
    .argument('<file>', 'path of the archive')
    .action((filePath: string, { association }: { association: string }) =>
      runCommand(program, async (dependencies) => {
        const operator = await getOperatorActor(dependencies, association);
        const fileStorage = await openConfiguredStorage();
        const { content } = await runAsWorkload('migration', () =>
          exportAssociation({ ...dependencies, fileStorage }, operator),
        );
        const archivePath = resolveUserPath(filePath);
        await pipeline(content, createWriteStream(archivePath, { flags: 'wx', mode: 0o600 }));
        return { archivePath };
      }),
    );

  program
    .command('delete-association')
    .description('permanently delete an association that has left; needs the file storage')
    .addOption(createAssociationOption())
    .addOption(
      createRequiredOption('--confirm-name <name>', "the association's exact name", z.string()),
    )
    .action(({ association, confirmName }: { association: string; confirmName: string }) =>
      runCommand(program, async (dependencies) => {
        const fileStorage = await openConfiguredStorage();
        // This workload has no statement timeout.
        return runAsWorkload('migration', () =>
          deleteAssociation({ ...dependencies, fileStorage }, association, confirmName),
        );
      }),
    );
}

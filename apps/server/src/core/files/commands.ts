import type { Command } from 'commander';
import {
  loadEnvironment,
  parseEnvironment,
  storageEnvironmentSchema,
} from '../../configuration.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { copyFilesToBucket } from '../../integrations/file-storage/copy-files.ts';
import { openBucket } from '../../open-file-storage.ts';

export function registerFilesCommands(program: Command): void {
  program
    .command('copy-files')
    .description(
      'copy the files in FILE_DIRECTORY to S3_BUCKET; a repeat copies only the missing ones',
    )
    .action(() =>
      runCommand(program, async () => {
        const environment = parseEnvironment(storageEnvironmentSchema, loadEnvironment());
        const bucket = await openBucket(environment);
        if (bucket === null || environment.FILE_DIRECTORY === undefined) {
          throw new Error('copy-files requires both FILE_DIRECTORY and S3_BUCKET');
        }
        return copyFilesToBucket(environment.FILE_DIRECTORY, bucket);
      }),
    );
}

import { idSchema } from '@brf/contract/values/fields';
import type { Command } from 'commander';
import { createRequiredOption } from '../cli/arguments.ts';
import { runCommand } from '../cli/run-command.ts';

export function registerJobsCommands(program: Command): void {
  program
    .command('list-failed-jobs')
    .description('list the jobs that have exhausted their retries')
    .action(() =>
      runCommand(program, async ({ jobQueue }) => ({ jobs: await jobQueue.listFailedJobs() })),
    );

  program
    .command('retry-failed-jobs')
    .description('give every failed job one more attempt')
    .addOption(
      createRequiredOption('--id <id>', 'retry only this job', idSchema).makeOptionMandatory(false),
    )
    .action(({ id }: { id?: string }) =>
      runCommand(program, async ({ jobQueue }) => {
        const jobs = await jobQueue.listFailedJobs(id);
        if (id !== undefined && jobs.length === 0) {
          throw new Error(`No failed job has the id ${id}`);
        }
        for (const job of jobs) {
          await jobQueue.retryJob(job);
        }
        return { retriedCount: jobs.length };
      }),
    );
}

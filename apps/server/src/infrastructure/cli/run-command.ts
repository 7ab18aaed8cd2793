import type { Command } from 'commander';
import { pino } from 'pino';
import {
  databaseEnvironmentSchema,
  loadEnvironment,
  parseEnvironment,
} from '../../configuration.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { systemClock } from '../clock.ts';
import { connectDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { JobQueue } from '../jobs/job-queue.ts';

interface CommandContext extends DatabaseDependencies {
  appliedMigrations: string[];
}

function printResult(result: object): void {
  for (const [name, value] of Object.entries(result)) {
    if (Array.isArray(value) && typeof value[0] === 'object') {
      console.log(`${name}:`);
      console.table(value);
    } else {
      console.log(`${name}:`, value);
    }
  }
}

/** Migrates the database, as the server does at start, then runs `executeCommand` and prints its result. */
export async function runCommand(
  program: Command,
  executeCommand: (context: CommandContext) => Promise<object>,
): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, loadEnvironment());
  const logger = pino({ level: 'warn' }, process.stderr);
  const database = await connectDatabase(DATABASE_URL, logger);
  const jobQueue = new JobQueue(DATABASE_URL, logger, {
    schedule: false,
    supervise: false,
    useListenNotify: false,
  });
  try {
    const appliedMigrations = await migrateDatabase(database);
    await jobQueue.start();
    const result = await executeCommand({
      database,
      jobQueue,
      clock: systemClock,
      appliedMigrations,
    });
    if (program.opts<{ json?: boolean }>().json === true) {
      console.log(JSON.stringify(result));
    } else {
      printResult(result);
    }
    if ('changeCount' in result && result.changeCount === 0) {
      console.error('Nothing was saved: the file has no new or changed records');
    }
  } finally {
    await jobQueue.stop();
    await database.destroy();
  }
}

import { pino } from 'pino';
import {
  createDevelopmentServer,
  type DevelopmentServer,
  type DevelopmentServerOptions,
} from '../create-development-server.ts';
import { OffsetClock } from './offset-clock.ts';
import { OffsetJobQueue } from './offset-job-queue.ts';
import { registerSimulationRoutes } from './routes.ts';
import { loadOffsetMs } from './stored-offset.ts';

/** Creates a development server whose control page advances the clock and adds associations. */
export async function createSimulationServer(
  options: Pick<DevelopmentServerOptions, 'databaseUrl' | 'publicUrl' | 'fileDirectory'>,
): Promise<DevelopmentServer> {
  const logger = pino({ level: 'warn' });
  const clock = new OffsetClock(await loadOffsetMs(options.databaseUrl));
  const jobQueue = new OffsetJobQueue(options.databaseUrl, logger, clock);
  const server = await createDevelopmentServer({
    ...options,
    overrides: { logger, clock, jobQueue },
  });
  registerSimulationRoutes(server.controlApp, { ...server.dependencies, clock, jobQueue });
  return server;
}

import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

const READINESS_TIMEOUT_MS = 1500;
const ROUTE_OPTIONS = { logLevel: 'warn', config: { skipsAddressRateLimit: true } } as const;

export function registerHealthRoutes(app: FastifyInstance, database: Database): void {
  app.get('/health', ROUTE_OPTIONS, () => ({ status: 'ok' }));

  app.get('/ready', ROUTE_OPTIONS, async (request, reply) => {
    try {
      await sql`select 1`.execute(database, { signal: AbortSignal.timeout(READINESS_TIMEOUT_MS) });
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Readiness check failed');
      return reply.code(503).send({ status: 'database_unavailable' });
    }
  });
}

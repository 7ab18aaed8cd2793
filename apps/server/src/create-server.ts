import type { FastifyInstance } from 'fastify';
import { findActor } from './core/accounts/find-actor.ts';
import { registerAccountsRoutes } from './core/accounts/routes.ts';
import { registerAssociationsRoutes } from './core/associations/routes.ts';
import { registerFilesJobs } from './core/files/jobs.ts';
import { registerFilesRoutes } from './core/files/routes.ts';
import { registerHouseholdsRoutes } from './core/households/routes.ts';
import type { Dependencies } from './dependencies.ts';
import type { FindActor } from './infrastructure/http/actor.ts';
import { createApp } from './infrastructure/http/create-app.ts';
import { createOpenApiDocument } from './infrastructure/http/openapi.ts';
import { Router } from './infrastructure/http/router.ts';
import { attachSocketServer } from './infrastructure/realtime/socket-server.ts';
import { registerForumRoutes } from './modules/forum/routes.ts';
import { registerHomeRoutes } from './workflows/home/routes.ts';

function registerRoutes(router: Router, dependencies: Dependencies): void {
  registerAccountsRoutes(router, dependencies);
  registerAssociationsRoutes(router, dependencies);
  registerHouseholdsRoutes(router, dependencies);
  registerFilesRoutes(router, dependencies);
  registerForumRoutes(router, dependencies);
  registerHomeRoutes(router, dependencies);
}

async function registerJobs(dependencies: Dependencies): Promise<void> {
  await registerFilesJobs(dependencies);
}

/** Creates the HTTP server and starts the job workers. Closing it also closes the queue and the database. */
export async function createServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const { database, databaseUrl, jobQueue, logger } = dependencies;
  const findActorByToken: FindActor = (token) => findActor(dependencies, token);

  const app = await createApp(logger);
  const router = new Router(app, findActorByToken);
  registerRoutes(router, dependencies);
  let openApiDocument: object | undefined;
  app.get('/v1/openapi.json', () => (openApiDocument ??= createOpenApiDocument(router.endpoints)));
  await attachSocketServer(app, { databaseUrl, logger, findActor: findActorByToken });

  await jobQueue.start();
  await registerJobs(dependencies);
  app.addHook('onClose', async () => {
    await jobQueue.stop();
    await database.destroy();
  });
  return app;
}

import type { FastifyInstance } from 'fastify';
import { findActor } from './core/accounts/find-actor.ts';
import { guardMemberWrite } from './core/accounts/member-writes.ts';
import { registerStorePages } from './core/store-pages/routes.ts';
import type { Dependencies } from './dependencies.ts';
import type { FindActor } from './infrastructure/http/actor.ts';
import { createApp } from './infrastructure/http/create-app.ts';
import { createOpenApiDocument } from './infrastructure/http/openapi.ts';
import { Router } from './infrastructure/http/router.ts';
import { attachSocketServer } from './infrastructure/realtime/socket-server.ts';
import { registerApplicationWorkflowRoutes } from './workflows/applications/routes.ts';
import { registerAssociationDataRoutes } from './workflows/association-data/routes.ts';
import { registerBoardJobs } from './workflows/board/jobs.ts';
import { registerBoardRoutes } from './workflows/board/routes.ts';
import { registerCalendarRoutes } from './workflows/calendar/routes.ts';
import { features } from './workflows/features.ts';
import { registerHomeRoutes } from './workflows/home/routes.ts';
import { registerInspectionFaultsRoutes } from './workflows/inspection-faults/routes.ts';
import { registerMembershipsJobs } from './workflows/memberships/jobs.ts';
import { registerMembershipsRoutes } from './workflows/memberships/routes.ts';
import { registerModuleSettingsRoutes } from './workflows/module-settings/routes.ts';
import { registerMoveOutJobs } from './workflows/move-out/jobs.ts';
import { registerMoveOutRoutes } from './workflows/move-out/routes.ts';
import { registerPersonalDataJobs } from './workflows/personal-data/jobs.ts';
import { registerPersonalDataRoutes } from './workflows/personal-data/routes.ts';
import { registerSubletsRoutes } from './workflows/sublets/routes.ts';

function registerRoutes(router: Router, dependencies: Dependencies): void {
  for (const feature of features) {
    feature.registerRoutes?.(router, dependencies);
  }
  registerStorePages(router, dependencies);
  // These workflows combine the features.
  registerApplicationWorkflowRoutes(router, dependencies);
  registerAssociationDataRoutes(router, dependencies);
  registerBoardRoutes(router, dependencies);
  registerCalendarRoutes(router, dependencies);
  registerHomeRoutes(router, dependencies);
  registerMembershipsRoutes(router, dependencies);
  registerModuleSettingsRoutes(router, dependencies);
  registerMoveOutRoutes(router, dependencies);
  registerPersonalDataRoutes(router, dependencies);
  registerSubletsRoutes(router, dependencies);
  registerInspectionFaultsRoutes(router, dependencies);
}

async function registerJobs(dependencies: Dependencies): Promise<void> {
  for (const feature of features) {
    await feature.registerJobs?.(dependencies);
  }
  await registerBoardJobs(dependencies);
  await registerMembershipsJobs(dependencies);
  await registerMoveOutJobs(dependencies);
  await registerPersonalDataJobs(dependencies);
  await dependencies.jobQueue.deleteUnregisteredSchedules();
}

/** Creates the HTTP server and starts the job workers. Closing it also closes the queue and the database. */
export async function createServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const { database, databaseUrl, jobQueue, logger } = dependencies;
  const findActorByToken: FindActor = (token) => findActor(dependencies, token);

  const app = await createApp(logger, dependencies.trustedProxies);
  const router = new Router(
    app,
    { findActor: findActorByToken, guardMemberWrite },
    dependencies.maxRequestsPerMinute,
  );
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

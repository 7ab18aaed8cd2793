import type { FastifyInstance } from 'fastify';
import { findActor } from './core/accounts/find-actor.ts';
import { registerAccountsRoutes } from './core/accounts/routes.ts';
import { registerAssociationsRoutes } from './core/associations/routes.ts';
import { registerBillingJobs } from './core/billing/jobs.ts';
import { registerBillingRoutes } from './core/billing/routes.ts';
import { registerFilesJobs } from './core/files/jobs.ts';
import { registerFilesRoutes } from './core/files/routes.ts';
import { registerHouseholdsRoutes } from './core/households/routes.ts';
import { registerNotificationsJobs } from './core/notifications/jobs.ts';
import { registerNotificationsRoutes } from './core/notifications/routes.ts';
import { registerSuppliersJobs } from './core/suppliers/jobs.ts';
import { registerSuppliersRoutes } from './core/suppliers/routes.ts';
import type { Dependencies } from './dependencies.ts';
import type { FindActor } from './infrastructure/http/actor.ts';
import { createApp } from './infrastructure/http/create-app.ts';
import { createOpenApiDocument } from './infrastructure/http/openapi.ts';
import { Router } from './infrastructure/http/router.ts';
import { attachSocketServer } from './infrastructure/realtime/socket-server.ts';
import { registerBookingsJobs } from './modules/bookings/jobs.ts';
import { registerBookingsRoutes } from './modules/bookings/routes.ts';
import { registerConsumptionRoutes } from './modules/consumption/routes.ts';
import { registerContactsRoutes } from './modules/contacts/routes.ts';
import { registerDocumentsRoutes } from './modules/documents/routes.ts';
import { registerFaultsRoutes } from './modules/faults/routes.ts';
import { registerFeesJobs } from './modules/fees/jobs.ts';
import { registerFeesRoutes } from './modules/fees/routes.ts';
import { registerForumRoutes } from './modules/forum/routes.ts';
import { registerGroceriesJobs } from './modules/groceries/jobs.ts';
import { registerGroceriesRoutes } from './modules/groceries/routes.ts';
import { registerGymJobs } from './modules/gym/jobs.ts';
import { registerGymRoutes } from './modules/gym/routes.ts';
import { registerLocksJobs } from './modules/locks/jobs.ts';
import { registerLocksRoutes } from './modules/locks/routes.ts';
import { registerMarketplaceJobs } from './modules/marketplace/jobs.ts';
import { registerMarketplaceRoutes } from './modules/marketplace/routes.ts';
import { registerServiceOrdersJobs } from './modules/service-orders/jobs.ts';
import { registerServiceOrdersRoutes } from './modules/service-orders/routes.ts';
import { registerAccountingRoutes } from './workflows/accounting/routes.ts';
import { registerHomeRoutes } from './workflows/home/routes.ts';
import { registerModerationRoutes } from './workflows/moderation/routes.ts';
import { registerModuleSettingsRoutes } from './workflows/module-settings/routes.ts';
import { registerMoveOutJobs } from './workflows/move-out/jobs.ts';
import { registerMoveOutRoutes } from './workflows/move-out/routes.ts';
import { registerPersonalDataJobs } from './workflows/personal-data/jobs.ts';
import { registerPersonalDataRoutes } from './workflows/personal-data/routes.ts';
import { registerSettlementJobs } from './workflows/settlement/jobs.ts';
import { registerSettlementRoutes } from './workflows/settlement/routes.ts';
import { registerSupplierUpdatesRoutes } from './workflows/supplier-updates/routes.ts';

function registerRoutes(router: Router, dependencies: Dependencies): void {
  registerAccountsRoutes(router, dependencies);
  registerAssociationsRoutes(router, dependencies);
  registerHouseholdsRoutes(router, dependencies);
  registerFilesRoutes(router, dependencies);
  registerForumRoutes(router, dependencies);
  registerNotificationsRoutes(router, dependencies);
  registerBillingRoutes(router, dependencies);
  registerFaultsRoutes(router, dependencies);
  registerDocumentsRoutes(router, dependencies);
  registerContactsRoutes(router, dependencies);
  registerFeesRoutes(router, dependencies);
  registerGymRoutes(router, dependencies);
  registerBookingsRoutes(router, dependencies);
  registerLocksRoutes(router, dependencies);
  registerConsumptionRoutes(router, dependencies);
  registerSettlementRoutes(router, dependencies);
  registerAccountingRoutes(router, dependencies);
  registerModuleSettingsRoutes(router, dependencies);
  registerMarketplaceRoutes(router, dependencies);
  registerSuppliersRoutes(router, dependencies);
  registerServiceOrdersRoutes(router, dependencies);
  registerGroceriesRoutes(router, dependencies);
  registerSupplierUpdatesRoutes(router, dependencies);
  registerMoveOutRoutes(router, dependencies);
  registerPersonalDataRoutes(router, dependencies);
  registerModerationRoutes(router, dependencies);
  registerHomeRoutes(router, dependencies);
}

async function registerJobs(dependencies: Dependencies): Promise<void> {
  await registerFilesJobs(dependencies);
  await registerNotificationsJobs(dependencies);
  await registerBillingJobs(dependencies);
  await registerFeesJobs(dependencies);
  await registerGymJobs(dependencies);
  await registerBookingsJobs(dependencies);
  await registerLocksJobs(dependencies);
  await registerSettlementJobs(dependencies);
  await registerMarketplaceJobs(dependencies);
  await registerSuppliersJobs(dependencies);
  await registerServiceOrdersJobs(dependencies);
  await registerGroceriesJobs(dependencies);
  await registerMoveOutJobs(dependencies);
  await registerPersonalDataJobs(dependencies);
}

/** Creates the HTTP server and starts the job workers. Closing it also closes the queue and the database. */
export async function createServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const { database, databaseUrl, jobQueue, logger } = dependencies;
  const findActorByToken: FindActor = (token) => findActor(dependencies, token);

  const app = await createApp(logger, dependencies.trustedProxies);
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

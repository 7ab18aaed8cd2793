import { DEFAULT_TAX_DEDUCTION_PERIODS } from '@brf/contract/values/tax-deduction';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { DEFAULT_MAX_REQUESTS_PER_MINUTE, loadEnvironment } from '../src/configuration.ts';
import { createServer } from '../src/create-server.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { systemClock } from '../src/infrastructure/clock.ts';
import { connectDatabase } from '../src/infrastructure/database/database.ts';
import { migrateDatabase } from '../src/infrastructure/database/migrate.ts';
import { registerHealthRoutes } from '../src/infrastructure/http/health-routes.ts';
import { requireAppVersion } from '../src/infrastructure/http/require-app-version.ts';
import { JobQueue, type JobQueueOptions } from '../src/infrastructure/jobs/job-queue.ts';
import { createDiskFileStorage } from '../src/integrations/file-storage/disk-file-storage.ts';
import { createHttpLockGateway } from '../src/integrations/lock-gateway/http-lock-gateway.ts';
import { createHttpSupplierWebhook } from '../src/integrations/supplier-webhook/http-supplier-webhook.ts';
import { createControlServer } from './fakes/control-server.ts';
import { FakeIdentityProvider } from './fakes/fake-identity-provider.ts';
import { FakeLockGateway } from './fakes/fake-lock-gateway.ts';
import { FakeLockVendor } from './fakes/fake-lock-vendor.ts';
import { FakeMailer } from './fakes/fake-mailer.ts';
import { FakePaymentProvider } from './fakes/fake-payment-provider.ts';
import { FakePushSender } from './fakes/fake-push-sender.ts';
import { FakeSupplier } from './fakes/fake-supplier.ts';

/** `SECRET_KEY` takes precedence, so that codes created with the CLI are valid on this server. */
const DEVELOPMENT_SECRET_KEY =
  loadEnvironment().SECRET_KEY || 'development-only-secret-key-0123456789';
const MIN_APP_VERSION = '1.0.0';

export type Fakes = {
  pushSender: FakePushSender;
  paymentProvider: FakePaymentProvider;
  lockGateway: FakeLockGateway;
  lockVendor: FakeLockVendor;
  identityProvider: FakeIdentityProvider;
  supplier: FakeSupplier;
  mailer: FakeMailer;
};

export interface DevelopmentServerOptions {
  databaseUrl: string;
  publicUrl: string;
  fileDirectory: string;
  jobQueueOptions?: JobQueueOptions;
  overrides?: Partial<Dependencies>;
}

export interface DevelopmentServer {
  app: FastifyInstance;
  controlApp: FastifyInstance;
  dependencies: Dependencies;
  fakes: Fakes;
}

/** Creates the production server with fakes for the external services. Closing `app` closes everything. */
export async function createDevelopmentServer({
  databaseUrl,
  publicUrl,
  fileDirectory,
  jobQueueOptions = {},
  overrides,
}: DevelopmentServerOptions): Promise<DevelopmentServer> {
  const logger = overrides?.logger ?? pino({ level: 'warn' });
  const clock = overrides?.clock ?? systemClock;
  const database = await connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const fakes: Fakes = {
    pushSender: new FakePushSender(),
    paymentProvider: new FakePaymentProvider(publicUrl, clock),
    lockGateway: new FakeLockGateway(),
    lockVendor: new FakeLockVendor(publicUrl, clock),
    identityProvider: new FakeIdentityProvider(publicUrl),
    supplier: new FakeSupplier(publicUrl),
    mailer: new FakeMailer(),
  };
  const dependencies: Dependencies = {
    database,
    jobQueue: new JobQueue(databaseUrl, logger, jobQueueOptions),
    clock,
    logger,
    mailer: fakes.mailer,
    pushSender: fakes.pushSender,
    paymentProvider: fakes.paymentProvider,
    lockGateway: createHttpLockGateway(await fakes.lockGateway.startServer()),
    lockVendor: fakes.lockVendor,
    identityProvider: fakes.identityProvider,
    supplierWebhook: createHttpSupplierWebhook(),
    taxDeductionPeriods: DEFAULT_TAX_DEDUCTION_PERIODS,
    fileStorage: createDiskFileStorage(fileDirectory),
    publishedApps: {},
    databaseUrl,
    publicUrl,
    secretKey: DEVELOPMENT_SECRET_KEY,
    trustedProxies: [],
    maxRequestsPerMinute: DEFAULT_MAX_REQUESTS_PER_MINUTE,
    ...overrides,
  };
  await fakes.supplier.startServer();
  const app = await createServer(dependencies);
  registerHealthRoutes(app, database);
  requireAppVersion(app, MIN_APP_VERSION);
  // The browser preview has its own origin. Phones need no CORS.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  // The browser preview sets its clock from this.
  app.get('/development/time', () => ({ timeMs: clock.now().getTime() }));
  fakes.paymentProvider.registerPages(app);
  fakes.lockVendor.registerPages(app);
  fakes.identityProvider.registerPages(app);
  const controlApp = await createControlServer(fakes);
  app.addHook('onClose', async () => {
    await fakes.lockGateway.stopServer();
    await fakes.supplier.stopServer();
    await controlApp.close();
  });
  return { app, controlApp, dependencies, fakes };
}

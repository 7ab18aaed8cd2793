import closeWithGrace from 'close-with-grace';
import serverPackage from '../package.json' with { type: 'json' };
import { loadEnvironment, parseEnvironment, serverEnvironmentSchema } from './configuration.ts';
import { createServer } from './create-server.ts';
import { systemClock } from './infrastructure/clock.ts';
import { connectDatabase } from './infrastructure/database/database.ts';
import { migrateDatabase } from './infrastructure/database/migrate.ts';
import { exitWithError } from './infrastructure/exit-with-error.ts';
import { registerHealthRoutes } from './infrastructure/http/health-routes.ts';
import { requireAppVersion } from './infrastructure/http/require-app-version.ts';
import { assertClocksAgree } from './infrastructure/jobs/assert-clocks-agree.ts';
import { JobQueue } from './infrastructure/jobs/job-queue.ts';
import { startSchedulerMonitor } from './infrastructure/jobs/scheduler-monitor.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createOidcIdentityProvider } from './integrations/identity-provider/oidc-identity-provider.ts';
import { createHttpLockGateway } from './integrations/lock-gateway/http-lock-gateway.ts';
import type { LockVendor } from './integrations/lock-vendor/lock-vendor.ts';
import { createSmtpMailer } from './integrations/mail/smtp-mailer.ts';
import type { Monitoring } from './integrations/monitoring/monitoring.ts';
import { createStripePaymentProvider } from './integrations/payment-provider/stripe-payment-provider.ts';
import { createExpoPushSender } from './integrations/push/expo-push-sender.ts';
import { createHttpSupplierWebhook } from './integrations/supplier-webhook/http-supplier-webhook.ts';
import { openFileStorage } from './open-file-storage.ts';

// Longer than the 30 seconds that the job queue waits for running jobs.
const SHUTDOWN_TIMEOUT_MS = 45_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Sentry's SDK is large, so a server without a DSN does not load it. */
async function loadMonitoring(
  dsn: string,
  release = `brf-server@${serverPackage.version}`,
): Promise<Monitoring> {
  const { createSentryMonitoring } = await import('./integrations/monitoring/sentry-monitoring.ts');
  return createSentryMonitoring(dsn, release);
}

/** A server without a Seam key does not load Seam's SDK. */
async function loadLockVendor(apiKey: string, webhookSecret: string): Promise<LockVendor> {
  const { createSeamLockVendor } = await import('./integrations/lock-vendor/seam-lock-vendor.ts');
  return createSeamLockVendor({ apiKey, webhookSecret });
}

async function main(): Promise<void> {
  const environment = parseEnvironment(serverEnvironmentSchema, loadEnvironment());
  const monitoring = environment.SENTRY_DSN
    ? await loadMonitoring(environment.SENTRY_DSN, environment.SENTRY_RELEASE)
    : null;
  const logger = createLogger({ level: environment.LOG_LEVEL, monitoring });
  const fileStorage = await openFileStorage(environment);
  const database = await connectDatabase(environment.DATABASE_URL, logger);
  await migrateDatabase(database);

  const assertCanRunJobs = (): Promise<void> => assertClocksAgree(database, systemClock);
  const jobQueue = new JobQueue(environment.DATABASE_URL, logger, { assertCanRunJobs });

  const { STRIPE_SECRET_KEY: secretKey, STRIPE_WEBHOOK_SECRET: webhookSecret } = environment;
  const { SEAM_API_KEY: seamKey, SEAM_WEBHOOK_SECRET: seamSecret } = environment;
  const { LOCK_GATEWAY_URL: url, LOCK_GATEWAY_TOKEN: token } = environment;
  const { BANK_ID_BROKER: brokerName, BANK_ID_ISSUER_URL: issuerUrl } = environment;
  const { BANK_ID_CLIENT_ID: clientId, BANK_ID_CLIENT_SECRET: clientSecret } = environment;
  const server = await createServer({
    database,
    jobQueue,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer({
      smtpUrl: environment.SMTP_URL,
      fromAddress:
        environment.MAIL_FROM ?? `Min BRF <no-reply@${new URL(environment.PUBLIC_URL).hostname}>`,
    }),
    pushSender: createExpoPushSender({ accessToken: environment.EXPO_ACCESS_TOKEN }),
    paymentProvider:
      secretKey && webhookSecret
        ? createStripePaymentProvider({ secretKey, webhookSecrets: webhookSecret.split(/\s*,\s*/) })
        : null,
    lockGateway: url && token ? createHttpLockGateway({ url, token }) : null,
    lockVendor: seamKey && seamSecret ? await loadLockVendor(seamKey, seamSecret) : null,
    identityProvider:
      brokerName && issuerUrl && clientId && clientSecret
        ? createOidcIdentityProvider({
            brokerName,
            issuerUrl,
            clientId,
            clientSecret,
            publicUrl: environment.PUBLIC_URL,
          })
        : null,
    supplierWebhook: createHttpSupplierWebhook(),
    taxDeductionPeriods: environment.TAX_DEDUCTION_PERIODS,
    fileStorage,
    publishedApps: {
      appleAppId: environment.APPLE_APP_ID,
      appStoreUrl: environment.APP_STORE_URL,
      androidPackage: environment.ANDROID_PACKAGE,
      androidFingerprints: environment.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    databaseUrl: environment.DATABASE_URL,
    publicUrl: environment.PUBLIC_URL,
    secretKey: environment.SECRET_KEY,
    trustedProxies: environment.TRUSTED_PROXIES,
    maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
  });
  registerHealthRoutes(server, database);
  if (environment.MIN_APP_VERSION !== undefined) {
    requireAppVersion(server, environment.MIN_APP_VERSION);
  }

  const stopSchedulerMonitor = startSchedulerMonitor({
    logger,
    assertCanRunJobs,
    listLatestScheduledJobIds: () => jobQueue.listLatestScheduledJobIds(),
  });

  closeWithGrace({ logger, delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err !== undefined) {
      logger.error({ err }, 'Uncaught error');
    }
    stopSchedulerMonitor();
    // A keep-alive connection whose request ends during the shutdown would otherwise stay open.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await server.close();
    await monitoring?.flushReports();
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });
}

await main().catch(exitWithError);

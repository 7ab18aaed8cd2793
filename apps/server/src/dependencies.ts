import type { TaxDeductionPeriods } from '@brf/contract/values/tax-deduction';
import type { Logger } from 'pino';
import type { Clock } from './infrastructure/clock.ts';
import type { Database } from './infrastructure/database/database.ts';
import type { JobQueue } from './infrastructure/jobs/job-queue.ts';
import type { FileStorage } from './integrations/file-storage/file-storage.ts';
import type { IdentityProvider } from './integrations/identity-provider/identity-provider.ts';
import type { LockGateway } from './integrations/lock-gateway/lock-gateway.ts';
import type { LockVendor } from './integrations/lock-vendor/lock-vendor.ts';
import type { Mailer } from './integrations/mail/mailer.ts';
import type { PaymentProvider } from './integrations/payment-provider/payment-provider.ts';
import type { PushSender } from './integrations/push/push-sender.ts';
import type { SupplierWebhook } from './integrations/supplier-webhook/supplier-webhook.ts';

/** The phone apps in the stores. The operator sets each field when it is known. */
export interface PublishedApps {
  /** The team id and the bundle identifier, joined by a dot. */
  appleAppId?: string;
  appStoreUrl?: string;
  androidPackage?: string;
  /** The SHA-256 fingerprints of the signing certificates. */
  androidFingerprints?: string[];
}

/** Everything external that use cases need. An entry point creates it. */
export interface Dependencies {
  database: Database;
  jobQueue: JobQueue;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  /** Null if the operator has configured none. */
  paymentProvider: PaymentProvider | null;
  /** Null if the operator has configured none. */
  lockGateway: LockGateway | null;
  /** Null if the operator has configured none. */
  lockVendor: LockVendor | null;
  /** Null if the operator has configured none. */
  identityProvider: IdentityProvider | null;
  supplierWebhook: SupplierWebhook;
  fileStorage: FileStorage;
  taxDeductionPeriods: TaxDeductionPeriods;
  publishedApps: PublishedApps;
  databaseUrl: string;
  /** The origin at which phones and browsers reach the server, without a trailing slash. */
  publicUrl: string;
  /** The HMAC key for codes and other short secrets. */
  secretKey: string;
  /** The addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** Per account or, without a session, per client address and route. Each process counts separately. */
  maxRequestsPerMinute: number;
}

/** The subset that the CLI can create from `DATABASE_URL` alone. */
export type DatabaseDependencies = Pick<Dependencies, 'database' | 'jobQueue' | 'clock'>;

import { existsSync } from 'node:fs';
import path from 'node:path';
import { appVersionSchema } from '@brf/contract/protocol/app-version';
import {
  DEFAULT_TAX_DEDUCTION_PERIODS,
  taxDeductionPeriodsSchema,
} from '@brf/contract/values/tax-deduction';
import { z } from 'zod';
import { brokerNameSchema } from './integrations/identity-provider/oidc-identity-provider.ts';

const ENVIRONMENT_FILE_PATH = path.join(import.meta.dirname, '../../../.env');

/** A phone that scrolls through photos without a pause sends a few hundred. */
export const DEFAULT_MAX_REQUESTS_PER_MINUTE = 1200;

/** Returns the process environment, with unset variables taken from the project's `.env`. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENVIRONMENT_FILE_PATH)) {
    process.loadEnvFile(ENVIRONMENT_FILE_PATH);
  }
  return process.env;
}

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
});

const proxyListSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'Expected an IP address or a CIDR range',
      ),
    ),
  );

/** A service is configured with all of its variables or with none. */
const VARIABLE_GROUPS = [
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET'],
  ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['ANDROID_PACKAGE', 'ANDROID_CERTIFICATE_FINGERPRINTS'],
  ['SEAM_API_KEY', 'SEAM_WEBHOOK_SECRET'],
  ['LOCK_GATEWAY_URL', 'LOCK_GATEWAY_TOKEN'],
  ['BANK_ID_BROKER', 'BANK_ID_ISSUER_URL', 'BANK_ID_CLIENT_ID', 'BANK_ID_CLIENT_SECRET'],
];

function checkVariableGroups(variables: Record<string, unknown>, context: z.RefinementCtx): void {
  if (variables.FILE_DIRECTORY === undefined && variables.S3_BUCKET === undefined) {
    context.addIssue({
      code: 'custom',
      path: ['FILE_DIRECTORY'],
      message: 'Required without S3_BUCKET',
    });
  }
  for (const names of VARIABLE_GROUPS) {
    const setName = names.find((name) => variables[name] !== undefined);
    const missingName = names.find((name) => variables[name] === undefined);
    if (setName !== undefined && missingName !== undefined) {
      context.addIssue({
        code: 'custom',
        path: [missingName],
        message: `Required with ${setName}`,
      });
    }
  }
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const storageShape = {
  FILE_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('eu-north-1'),
};

export const storageEnvironmentSchema = z
  .object(storageShape)
  .superRefine(checkVariableGroups, { when: () => true });

export const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
    SECRET_KEY: z.string().min(32),
    ...storageShape,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().optional(),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    STRIPE_SECRET_KEY: z.string().optional(),
    STRIPE_WEBHOOK_SECRET: z.string().optional(),
    SEAM_API_KEY: z.string().startsWith('seam_').optional(),
    SEAM_WEBHOOK_SECRET: z.string().optional(),
    LOCK_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
    LOCK_GATEWAY_TOKEN: z.string().optional(),
    BANK_ID_BROKER: brokerNameSchema.optional(),
    BANK_ID_ISSUER_URL: z.url({ protocol: /^https$/ }).optional(),
    BANK_ID_CLIENT_ID: z.string().optional(),
    BANK_ID_CLIENT_SECRET: z.string().optional(),
    TAX_DEDUCTION_PERIODS: jsonTextSchema
      .pipe(taxDeductionPeriodsSchema)
      .default(DEFAULT_TAX_DEDUCTION_PERIODS),
    SENTRY_DSN: z
      .url({ protocol: /^https?$/ })
      .regex(/\/\/\w+@.+\/\d+$/, 'Expected a Sentry DSN')
      .optional(),
    SENTRY_RELEASE: z.string().optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^\w{10}\.[\w.-]+$/, 'Expected TEAM_ID.BUNDLE_ID')
      .optional(),
    APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
    ANDROID_PACKAGE: z
      .string()
      .regex(/^[\w.]+$/)
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((text) => text.toUpperCase().split(/\s*,\s*/))
      .pipe(
        z.array(
          z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'Expected a SHA-256 fingerprint'),
        ),
      )
      .optional(),
    MIN_APP_VERSION: appVersionSchema.optional(),
    TRUSTED_PROXIES: proxyListSchema.default([]),
    MAX_REQUESTS_PER_MINUTE: z.coerce
      .number()
      .int()
      .min(1)
      .default(DEFAULT_MAX_REQUESTS_PER_MINUTE),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  })
  .superRefine(checkVariableGroups, { when: () => true });

/** Throws one error that names every missing or invalid variable. An empty variable counts as missing. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Missing' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join('.')} (${issue.message})`,
    );
    throw new Error(`Invalid environment variables: ${problems.join(', ')}`);
  }
  return result.data;
}

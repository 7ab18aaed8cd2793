import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  DEFAULT_TAX_DEDUCTION_PERIODS,
  taxDeductionPeriodsSchema,
} from '@brf/contract/tax-deduction';
import { z } from 'zod';

const ENVIRONMENT_FILE_PATH = path.join(import.meta.dirname, '../../../.env');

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

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SECRET_KEY: z.string().min(32),
  FILE_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  STRIPE_SECRET_KEY: z.string().optional(),
  STRIPE_WEBHOOK_SECRET: z.string().optional(),
  LOCK_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  LOCK_GATEWAY_TOKEN: z.string().optional(),
  TAX_DEDUCTION_PERIODS: jsonTextSchema
    .pipe(taxDeductionPeriodsSchema)
    .default(DEFAULT_TAX_DEDUCTION_PERIODS),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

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

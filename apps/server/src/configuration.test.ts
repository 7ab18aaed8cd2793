import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { getProjectPath } from '../test/project-path.ts';
import { parseEnvironment, serverEnvironmentSchema } from './configuration.ts';

const requiredVariables = {
  DATABASE_URL: 'postgres://localhost/brf',
  PUBLIC_URL: 'https://brf.example.com',
  SECRET_KEY: 'k'.repeat(32),
  FILE_DIRECTORY: 'files',
  SMTP_URL: 'smtp://localhost',
};

function parseVariables(variables: Record<string, string>) {
  return parseEnvironment(serverEnvironmentSchema, { ...requiredVariables, ...variables });
}

test('one error names every required variable', () => {
  expect(() => parseEnvironment(serverEnvironmentSchema, {})).toThrow(
    new Error(
      'Invalid environment variables: DATABASE_URL (Missing), PUBLIC_URL (Missing), SECRET_KEY (Missing), SMTP_URL (Missing), FILE_DIRECTORY (Required without S3_BUCKET)',
    ),
  );
});

test('no proxy is trusted by default', () => {
  expect(parseVariables({}).TRUSTED_PROXIES).toEqual([]);
});

test.each([
  ['SECRET_KEY', 'short'],
  ['PUBLIC_URL', 'brf.example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['SENTRY_DSN', 'https://sentry.example.com'],
  ['MIN_APP_VERSION', '1.2'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(name);
});

test.each([
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET'],
  ['STRIPE_WEBHOOK_SECRET', 'STRIPE_SECRET_KEY'],
  ['LOCK_GATEWAY_URL', 'LOCK_GATEWAY_TOKEN'],
  ['LOCK_GATEWAY_TOKEN', 'LOCK_GATEWAY_URL'],
])('refuses %s without %s', (setName, missingName) => {
  expect(() => parseVariables({ [setName]: 'https://example.com' })).toThrow(
    `${missingName} (Required with ${setName})`,
  );
});

test('an incomplete pair is named beside a missing variable', () => {
  expect(() => parseVariables({ SMTP_URL: '', STRIPE_SECRET_KEY: 'key' })).toThrow(
    /SMTP_URL.*STRIPE_WEBHOOK_SECRET/,
  );
});

test('.env.example lists every variable', () => {
  const exampleVariables = parseEnv(readFileSync(getProjectPath('.env.example'), 'utf8'));

  expect(Object.keys(exampleVariables).toSorted()).toEqual(
    Object.keys(serverEnvironmentSchema.shape).toSorted(),
  );
});

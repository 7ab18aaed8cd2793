import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from 'vitest/config';

const serverTimeouts = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 10_000 } },
};

/** These change a module or its environment before import, so they need a module cache of their own. */
const isolatedFiles = ['apps/server/src/**/{expo-push-sender,upload-limits}.test.ts'];

// The CLI processes and the worker threads then skip type stripping.
process.env.NODE_COMPILE_CACHE = path.resolve('node_modules/.cache/node');

export default defineConfig({
  test: {
    // Each worker has a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    reporters: 'minimal',
    projects: [
      { test: { name: 'contract', include: ['packages/contract/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/{src,test}/**/*.test.ts'],
          exclude: [
            'apps/server/test/{development,production,resilience,object-storage,stripe-test-mode}/**',
            ...isolatedFiles,
          ],
          isolate: false,
          globalSetup: 'apps/server/test/server/global-setup.ts',
          ...serverTimeouts,
        },
      },
      {
        test: {
          name: 'server-isolated',
          include: isolatedFiles,
          globalSetup: 'apps/server/test/server/global-setup.ts',
          ...serverTimeouts,
        },
      },
      {
        test: {
          name: 'development',
          include: ['apps/server/test/development/*.test.ts'],
          ...serverTimeouts,
        },
      },
      {
        test: {
          name: 'production',
          include: ['apps/server/test/production/*.test.ts'],
          ...serverTimeouts,
        },
      },
      {
        test: {
          name: 'stripe-test-mode',
          include: ['apps/server/test/stripe-test-mode/*.test.ts'],
          // The operator completes Stripe's pages in a browser.
          testTimeout: 20 * 60_000,
          hookTimeout: 40 * 60_000,
        },
      },
      {
        test: {
          name: 'object-storage',
          include: ['apps/server/test/object-storage/*.test.ts'],
          ...serverTimeouts,
        },
      },
      {
        test: {
          name: 'resilience',
          include: ['apps/server/test/resilience/*.test.ts'],
          ...serverTimeouts,
        },
      },
    ],
  },
});

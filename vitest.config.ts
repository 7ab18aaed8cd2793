import { defineConfig } from 'vitest/config';

const serverTimeouts = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 10_000 } },
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['packages/contract/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/{src,test}/**/*.test.ts'],
          exclude: ['apps/server/test/{production,resilience}/**'],
          globalSetup: 'apps/server/test/global-setup.ts',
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
          name: 'resilience',
          include: ['apps/server/test/resilience/*.test.ts'],
          ...serverTimeouts,
        },
      },
    ],
  },
});

import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `No executable among ${commands.join(', ')}. Install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  ['sv', 'en'].flatMap((locale) =>
    [
      { width: 390, height: 844 },
      { width: 320, height: 640 },
    ].map((viewport) => ({
      name: `screens-${colorScheme}-${locale}-${viewport.width}`,
      testMatch: 'screenshots/*.ts',
      use: { colorScheme, locale, viewport },
    })),
  ),
);

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/global-setup.ts',
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: { executablePath: findChromium() } },
  projects: [
    {
      name: 'browser',
      testMatch: '*.spec.ts',
      use: { locale: 'en', viewport: { width: 390, height: 844 } },
    },
    ...screenshotProjects,
  ],
});

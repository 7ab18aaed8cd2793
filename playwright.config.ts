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

const screenshotProjects = ['sv', 'en'].map((locale) => ({
  name: `screens-${locale}`,
  testMatch: 'screenshots/*.ts',
  use: { locale },
}));

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/global-setup.ts',
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: { viewport: { width: 390, height: 844 }, launchOptions: { executablePath: findChromium() } },
  projects: [
    {
      name: 'browser',
      testMatch: '*.spec.ts',
      use: { locale: 'en' },
    },
    ...screenshotProjects,
  ],
});

import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const exportCommand = process.env.PREVIEW_SKIP_EXPORT ? '' : 'npm run --silent export:preview && ';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `${exportCommand}npx sirv dev/dist --port ${port} --host localhost --quiet`,
    port,
    timeout: 600_000,
  },
});

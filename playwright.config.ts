import { defineConfig } from '@playwright/test';

import { chromiumLaunch } from './test/support/chromium';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    launchOptions: chromiumLaunch,
  },
  webServer: {
    command: `serve dist/web --single --no-clipboard --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});

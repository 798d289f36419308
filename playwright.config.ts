import { defineConfig } from '@playwright/test';

import { launchOptions } from './tests/support/chromium';

const PORT = Number(process.env.PORT) || 8090;

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    launchOptions,
  },
  webServer: {
    command: `serve dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});

import { defineConfig } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  CACHE_DIRECTORY,
  findChromiumPath,
  getDatabaseUrl,
  MAIL_DIRECTORY,
  SMTP_PORT,
} from './test/e2e/support/environment';

const PYTHON = 'poetry -C server run python';

const serverEnvironment = {
  DATABASE_URL: getDatabaseUrl(),
  API_PORT,
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT,
};

// Metro caches modules in TMPDIR with the API's address inlined, and does not notice a new address.
const metroCacheDirectory = path.join(CACHE_DIRECTORY, `metro-${API_PORT}`);
mkdirSync(metroCacheDirectory, { recursive: true });

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  globalSetup: './test/e2e/support/buildBundle.ts',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testIgnore: '*.clock.spec.ts' },
    // These move the server's clock, which would expire the tokens of tests running beside them.
    { name: 'clock', testDir: 'test/e2e', testMatch: '*.clock.spec.ts', workers: 1 },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'benchmarks', testDir: 'test/benchmarks', workers: 1 },
  ],
  webServer: [
    {
      name: 'smtp',
      command: `${PYTHON} -m aiosmtpd -n -l 127.0.0.1:${SMTP_PORT} -c aiosmtpd.handlers.Mailbox "${MAIL_DIRECTORY}"`,
      port: Number(SMTP_PORT),
    },
    {
      name: 'api',
      command: `${PYTHON} -m dev.serve --reset 2> .cache/e2e-api.log`,
      env: serverEnvironment,
      url: `${API_URL}/health`,
      timeout: 240_000,
    },
    { name: 'worker', command: `${PYTHON} -m dev.worker`, env: serverEnvironment },
    {
      name: 'app',
      command: `npx expo start dev --no-dev --port ${APP_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: API_URL,
        TMPDIR: metroCacheDirectory,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      url: `${APP_URL}/status`,
      reuseExistingServer: !process.env.CI,
    },
  ],
});

import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const port = process.env.E2E_PORT ?? '8090';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 800 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts', use: { deviceScaleFactor: 1.5 } },
    {
      name: 'bench',
      testMatch: 'bench/*.bench.ts',
      timeout: 1_200_000,
      expect: { timeout: 120_000 },
      use: { actionTimeout: 120_000 },
    },
  ],
  webServer: {
    command: `go run ./dev -disposable -listen 127.0.0.1:${port} -preview-directory ../../dev/preview/dist`,
    cwd: 'apps/server',
    // The app benchmark finds the server's database by this name.
    env: { PGAPPNAME: `awning-e2e-${port}` },
    url: `${baseURL}/healthz`,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
  },
});

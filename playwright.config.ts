import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/findChromium';
import {PREVIEW_URL, STACK_ENVIRONMENT} from './e2e/support/stack';

export default defineConfig<{usesFakeApi: boolean}>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 360, height: 800},
    locale: 'en-NG',
    timezoneId: 'Africa/Lagos',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'contract-server', testDir: 'e2e/contract'},
    {name: 'contract-fake', testDir: 'e2e/contract', use: {usesFakeApi: true}},
    {name: 'browser', testDir: 'e2e/browser'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {deviceScaleFactor: 2},
    },
    {name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1},
  ],
  webServer: {
    command: 'tsx dev/scripts/dev.ts --reset --browser-only',
    env: STACK_ENVIRONMENT,
    url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: {signal: 'SIGINT', timeout: 10_000},
  },
});

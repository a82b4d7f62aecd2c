import { defineConfig } from '@playwright/test';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { STANDARD_PHONE } from './fixtures/phoneSizes';
import { LAUNCH_OPTIONS } from './setup/chromium';

export default defineConfig({
  globalSetup: './setup/globalSetup.ts',
  outputDir: 'test-results',
  reporter: [['list'], ['./setup/ContactSheetReporter.ts']],
  forbidOnly: true,
  fullyParallel: true,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: STANDARD_PHONE.viewport,
    locale: 'en-GB',
    timezoneId: DEMO_CITY.timeZone,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'latency', testDir: 'latency' },
    { name: 'screenshots', testDir: 'screens', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
});

import { defineConfig } from '@playwright/test';

import { chromiumPath } from './test/helpers/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 1180, height: 820 },
    locale: 'en-AU',
    timezoneId: 'Australia/Perth',
    geolocation: { latitude: -31.65321, longitude: 116.66612 },
    permissions: ['geolocation'],
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});

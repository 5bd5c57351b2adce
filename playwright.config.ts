import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/common/findChromium';
import {
  LAKE_CENTER,
  LAKE_TIME_ZONE,
  PREVIEW_URL,
  USES_RUNNING_SERVERS,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: USES_RUNNING_SERVERS ? undefined : './e2e/support/startServers.ts',
  // The dev server's fault switch applies to every account, so tests run one at a time.
  workers: 1,
  forbidOnly: process.env.CI !== undefined,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: LAKE_TIME_ZONE,
    geolocation: { latitude: LAKE_CENTER.lat, longitude: LAKE_CENTER.lng, accuracy: 4 },
    permissions: ['geolocation'],
    screenshot: 'only-on-failure',
    // Without a GPU, Chromium's software compositor is faster than its GPU emulation.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'dev/bench', testMatch: 'ui.bench.ts', timeout: 1_800_000 },
  ],
});

import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/support/find-chromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/build-preview.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Differs from Kazakhstan, so any use of the device time zone shows a wrong time.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
});

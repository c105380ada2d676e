import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/steps/programs.js';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    locale: 'en-ZA',
    timezoneId: 'Africa/Johannesburg',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Where there is none, Playwright looks for the browser that it installs itself.
    launchOptions: { executablePath: findChromium() },
  },
});

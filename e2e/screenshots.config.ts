import { defineConfig } from '@playwright/test';
import browserTests from './playwright.config';

export default defineConfig(browserTests, {
  testMatch: 'take-screenshots.ts',
  use: { deviceScaleFactor: 2 },
});

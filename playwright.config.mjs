import { defineConfig } from '@playwright/test';
import { findProgram } from './scripts/programs.mjs';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: 'build/browser',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findProgram('chromium') },
  },
});

import { defineConfig } from '@playwright/test';
import { findProgram } from './scripts/programs.mjs';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: 'build/browser',
  reporter: 'list',
  fullyParallel: true,
  workers: '100%',
  // The longest tests start first, so that no core is left waiting at the end.
  projects: [
    { name: 'walk', testMatch: 'walk.spec.js' },
    { name: 'screens', testMatch: 'screens.spec.js' },
    { name: 'flows', testIgnore: /walk|screens/ },
  ],
  timeout: 120_000,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: 15_000,
    // Without a graphics card, Chromium would emulate one at great cost.
    launchOptions: { executablePath: findProgram('chromium'), args: ['--disable-gpu'] },
  },
});

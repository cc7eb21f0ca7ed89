import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { serve } from '../../scripts/serve.mjs';
import { launchIn } from './driver';

export const test = base.extend({
  // A copy, to show that the build needs nothing around it.
  site: [
    async ({ browser: _ }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'site-'));
      cpSync('dist', folder, { recursive: true });
      const { url, close } = await serve(folder);
      await provide(url);
      close();
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  // Any test fails if the page throws, logs a warning or an error, or asks for anything outside its own origin.
  async launch({ page, site }, provide) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (message) => ['warning', 'error'].includes(message.type()) && faults.push(message.text()),
    );
    page.on('request', (request) => !request.url().includes(site) && faults.push(request.url()));
    await provide((options) => launchIn(page, site, options));
    expect(faults).toEqual([]);
  },
});

export { expect };

// Draws the app's icons from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findProgram } from './programs.mjs';

const browser = await chromium.launch({ executablePath: findProgram('chromium') });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
const mark = readFileSync('assets/mark.svg', 'utf8');

// Android masks its icon, so the mark alone keeps a wide margin.
await page.setContent(`<body style="margin:0">${mark}`);
await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
await page.setContent(
  `<body style="margin:0;background:#060B0E;overflow:hidden"><div style="scale:1.4">${mark}</div>`,
);
await page.screenshot({ path: 'assets/icon.png' });
await browser.close();

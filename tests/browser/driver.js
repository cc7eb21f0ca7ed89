import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

const plain = (text) => text.replaceAll('\u00a0', ' ');

/** The web build in a page, behind the same driver as the phone presets'. */
export async function launchIn(page, url, { stored = {}, billing = {} } = {}) {
  await page.addInitScript((entries) => {
    if (window !== window.top || sessionStorage.getItem('seeded')) return;
    sessionStorage.setItem('seeded', 'yes');
    for (const [key, value] of entries)
      localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }, Object.entries(stored));
  const requests = [];
  const all = (id) => page.getByTestId(id);
  const one = (id) => all(id).first();
  await page.goto(`${url}?${new URLSearchParams(billing)}`);
  await one('input-vcc').waitFor();

  async function tap(...ids) {
    for (const id of ids) await one(id).click();
  }

  return {
    tap,
    until: (check) => expect(check).toPass({ timeout: 20_000, intervals: [50] }),
    async share(id) {
      const [download] = await Promise.all([page.waitForEvent('download'), tap(id)]);
      return { name: download.suggestedFilename(), contents: readFileSync(await download.path(), 'utf8') };
    },
    async report() {
      await tap('share-pdf');
      return page.locator('#report-frame').getAttribute('srcdoc');
    },
    type: (id, text) => one(id).fill(text),
    press: (keys) => page.keyboard.type(keys),
    // Like a drag, this leaves the focus where it is.
    nudge: (id) => one(id).dispatchEvent('keydown', { key: 'ArrowRight' }),
    async pick(id, contents) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(id)]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(contents),
      });
    },
    submit: (id) => one(id).press('Enter'),
    focus: (id) => one(id).focus(),
    leave: (id) => one(id).blur(),
    focused: () => page.evaluate(() => document.querySelector('input:focus')?.dataset.testid),
    has: async (id) => (await all(id).count()) > 0,
    text: async (id) => plain(await one(id).textContent()),
    texts: async (id) => (await all(id).allTextContents()).map(plain),
    value: (id) => one(id).inputValue(),
    label: (id) => one(id).getAttribute('aria-label'),
    path: (id) => one(id).getAttribute('d'),
    stored: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),
    async goOffline() {
      page.on('request', (request) => requests.push(request.url()));
      await page.context().setOffline(true);
    },
    requests: async () => requests,
    async restart() {
      await page.reload();
      await one('input-vcc').waitFor();
    },
  };
}

/** Real touches, through the DevTools protocol. Each frame lists one [x, y] for each finger. They lift once `held` resolves. */
export async function touch(page, frames, held) {
  const session = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([x, y], id) => ({ x, y, id })),
    });
  for (const [index, fingers] of frames.entries())
    await send(index === 0 ? 'touchStart' : 'touchMove', fingers);
  await held?.();
  await send('touchEnd', []);
  await session.detach();
}

export const drag = (fromX, toX, y, steps = 12) =>
  Array.from({ length: steps + 1 }, (_, step) => [[fromX + ((toX - fromX) * step) / steps, y]]);

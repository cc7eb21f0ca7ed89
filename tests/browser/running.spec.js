import { fill, open } from '../acceptance/steps';
import { drag, touch } from './driver';
import { expect, test } from './fixtures';

test('a drag pauses at a moment on which the line, the lamp, the dot and the paths agree, and a tap opens Waveform', async ({
  page,
  launch,
}) => {
  const app = await launch();
  await app.tap('flip', 'play');
  const { y } = await page.getByTestId('graph').boundingBox();
  // Three periods span 44 to 378. C passes 4.5 V 31.6 ms into a charge, and 28.8 ms into a discharge.
  for (const [ms, on] of [
    [31.6, 1],
    [76.25 + 28.8, 0],
  ]) {
    // The finger rests before it lifts, since Chromium drops the tap that ends a fling.
    await touch(page, drag(300, 44 + (334 * ms) / 436.7, y + 60), () => page.waitForTimeout(200));
    await expect(page.getByTestId('dot-volts')).toHaveText(/^4\.(49|50|51) V$/);
    for (const [id, opacity] of [
      ['lamp', on],
      ['lit-high', on],
      ['lit-low', 1 - on],
      ['lit-charge', on],
      ['lit-discharge', 1 - on],
    ])
      await expect(page.getByTestId(id)).toHaveCSS('opacity', `${opacity}`);
    const [dot, trace] = await Promise.all(
      ['dot-capacitor', 'trace-capacitor'].map((id) => page.getByTestId(id).boundingBox()),
    );
    expect(Math.abs(dot.y + dot.height / 2 - trace.y - trace.height / 2)).toBeLessThan(1.5);
  }
  await expect(page.getByTestId('play')).toHaveText('Play');
  await page.getByTestId('graph').tap();
  await expect(page.getByTestId('title-waveform')).toBeVisible();
  await expect(page.getByTestId('dot-volts')).toHaveText(/^4\.(49|50|51) V$/);
});

const boxesOf = (page, ids) => Promise.all(ids.map((id) => page.getByTestId(id).boundingBox()));

test('no key moves when a run starts, in the Designer or on Waveform', async ({ page, launch }) => {
  const app = await launch();
  await app.tap('tab-mono');
  for (const onWaveform of [false, true]) {
    if (onWaveform) await open(app, 'waveform');
    const before = await boxesOf(page, ['fire', 'flip', 'open-working', 'open-solve', 'open-measured']);
    await app.tap('fire');
    expect(await boxesOf(page, ['fire', 'flip', 'play-speed', 'open-solve', 'play-stop'])).toEqual(before);
    await app.tap('play-stop');
  }
});

test('a pulse keeps the screen awake until it ends, and a stall then waits for Trigger', async ({
  page,
  launch,
}) => {
  await page.addInitScript(() => {
    window.locks = [];
    navigator.wakeLock.request = async () => {
      window.locks.push('taken');
      return { release: () => window.locks.push('released') };
    };
  });
  const app = await launch();
  await app.tap('tab-mono', 'fire');
  await expect.poll(() => page.evaluate(() => window.locks)).toEqual(['taken', 'released']);
  await expect(page.getByTestId('lit-low')).toHaveCSS('opacity', '1');
  await fill(app, { r1: '1' });
  await expect(page.getByTestId('playhead')).toBeHidden();
  await app.tap('fire');
  await expect(page.getByTestId('play-story')).toContainText('C stops at');
});

test('in real time a fast cycle lights neither sentence, and the lamp follows the duty', async ({
  page,
  launch,
}) => {
  const app = await launch();
  await fill(app, { c: '100n' });
  await app.tap('play', 'play-speed', 'play-speed');
  await expect(page.getByTestId('play-speed')).toHaveText('Real time');
  const opacity = (id) => page.getByTestId(id).evaluate((view) => Number(getComputedStyle(view).opacity));
  await expect.poll(async () => (await opacity('lamp')) ** 2.2).toBeCloseTo(11 / 21, 2);
  await fill(app, { r1: '80k' });
  await expect.poll(async () => (await opacity('lamp')) ** 2.2).toBeCloseTo(0.9, 2);
  expect([await opacity('lit-high'), await opacity('lit-low')]).toEqual([0, 0]);
});

test('Play zooms out, and then changes only the styles of what moves', async ({ page, launch }) => {
  const app = await launch();
  await open(app, 'waveform');
  const whole = await app.text('zoom');
  await app.tap('zoom-in');
  expect(await app.text('zoom')).not.toBe(whole);
  await app.tap('play');
  await expect(page.getByTestId('zoom')).toHaveText(whole);
  const changes = await page.evaluate(
    () =>
      new Promise((resolve) => {
        const kinds = new Set();
        new MutationObserver((records) => {
          for (const { type, attributeName } of records) kinds.add(attributeName ?? type);
          if (records.some(({ target }) => target.dataset?.testid === 'lit-high')) resolve([...kinds]);
        }).observe(document.querySelector('[data-testid=play-story]').closest('.bg-glass'), {
          subtree: true,
          childList: true,
          characterData: true,
          attributeFilter: ['style', 'd'],
        });
      }),
  );
  expect(changes).toEqual(['style']);
});

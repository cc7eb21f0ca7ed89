import { TOPOLOGIES } from '../../src/data/circuits/table';
import { chooseCircuit, fill } from '../acceptance/steps';
import { drag, touch } from './driver';
import { expect, test } from './fixtures';

const heightOf = async (page, id) => (await page.getByTestId(id).boundingBox()).height;

for (const [width, height, least] of [
  [390, 844, 240],
  [360, 640, 140],
  [320, 568, 140],
]) {
  test(`at ${width} × ${height} every circuit’s graph has ${least} points, with a pot too`, async ({
    page,
    launch,
  }) => {
    await page.setViewportSize({ width, height });
    const app = await launch({ stored: { settings: { language: 'es' } } });
    for (const { id, mode, ownPot } of Object.values(TOPOLOGIES)) {
      await app.tap(`tab-${mode}`);
      await chooseCircuit(app, id);
      if (!ownPot && !(await app.has('input-pot'))) await app.tap('more');
      await fill(app, { pot: '50k', r1: '820' });
      await expect.poll(() => heightOf(page, 'graph'), { message: id }).toBeGreaterThanOrEqual(least);
      if (least === 240) expect(await heightOf(page, 'trace-capacitor')).toBeGreaterThanOrEqual(120);
    }
  });
}

test('with room for one line, the display says that a leak may stop the timer', async ({ page, launch }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const app = await launch();
  await app.tap('tab-pwm');
  await fill(app, { r1: '2M2', c: '1000 µF' });
  await expect(page.getByTestId('gravest')).toContainText('Too long');
});

test('a drag pauses at a moment on which the line, the lamp, the dot and the paths agree, and a tap opens Waveform', async ({
  page,
  launch,
}) => {
  const app = await launch();
  await app.tap('flip', 'play');
  const { y } = await page.getByTestId('graph').boundingBox();
  // Three periods span 44 to 378. C passes 4.5 V 31.6 ms into a charge, and 28.8 ms into a discharge.
  for (const [ms, verb, on] of [
    [31.6, 'charges', 1],
    [76.25 + 28.8, 'empties', 0],
  ]) {
    // The finger rests before it lifts, since Chromium drops the tap that ends a fling.
    await touch(page, drag(300, 44 + (334 * ms) / 436.7, y + 60), () => page.waitForTimeout(200));
    await expect(page.getByTestId('play-story')).toHaveText(new RegExp(`C ${verb}.*now 4.5\\sV`));
    for (const [id, opacity] of [
      ['lamp', on],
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
});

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

import { TOPOLOGIES } from '../../src/data/circuits/table';
import { chooseCircuit, fill } from '../acceptance/steps';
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

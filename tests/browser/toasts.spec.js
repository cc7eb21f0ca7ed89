import { appears, open } from '../acceptance/steps';
import { design, designs } from '../support/records';
import { expect, test } from './fixtures';

for (const [width, height] of [
  [320, 568],
  [390, 844],
])
  test(`a restore’s toasts leave Back up and Restore clear at ${width} × ${height}`, async ({
    launch,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const app = await launch({ stored: { designs: designs(1) } });
    await open(app, 'settings');
    const file = {
      app: 'timer-555-calculator',
      designs: [design(0, { r2: 22e3 })],
      junkcaps: [],
      damaged: {},
    };
    await app.pick('restore-backup', JSON.stringify({ ...file, settings: { language: 'es' } }));
    await app.tap('restore-take');
    await appears(app, 'toast-replaced');
    const { y: toastsTop } = await page.getByTestId('toast-restored').boundingBox();
    for (const id of ['backup', 'restore-backup']) {
      const key = await page.getByTestId(id).boundingBox();
      expect(key.y + key.height).toBeLessThan(toastsTop);
    }
  });

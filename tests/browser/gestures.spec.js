import { appears, figure, open } from '../acceptance/steps';
import { designs } from '../support/records';
import { drag, touch } from './driver';
import { expect, test } from './fixtures';

test('two fingers zoom around themselves, one pans, and a double tap resets', async ({ page, launch }) => {
  const app = await launch();
  await open(app, 'waveform');
  await page.touchscreen.tap(250, 400);
  await app.until(async () =>
    expect(await figure(app, 'cursor-time')).toBeCloseTo((0.4367 * (250 - 44)) / 334, 3),
  );
  const underFingers = await figure(app, 'cursor-time');

  const spread = Array.from({ length: 21 }, (_, step) =>
    [-1, 1].map((side) => [250 + side * (20 + 5 * step), 400]),
  );
  await touch(page, spread);
  await app.until(async () => expect(parseFloat(await app.text('zoom'))).toBeGreaterThan(2));
  expect(await figure(app, 'cursor-time')).toBeCloseTo(underFingers, 2);

  await touch(page, drag(100, 300, 400));
  await app.until(async () => expect(await figure(app, 'cursor-time')).toBeLessThan(underFingers - 0.02));
  await page.mouse.dblclick(200, 400, { delay: 20 });
  await expect(page.getByTestId('zoom')).toHaveText('1×');
});

test('the slider sweeps the active part on a log scale, and leaves typed values alone', async ({
  page,
  launch,
}) => {
  const app = await launch();
  await app.type('input-r1', '1234');
  await page.waitForTimeout(200);
  expect(await app.value('input-r1')).toBe('1234');
  const { x, y, width, height } = await page.getByTestId('slider').boundingBox();
  await touch(page, drag(x + 80, x + width, y + height / 2));
  expect(await app.text('reading-r1')).toBe('10 MΩ');
  await touch(page, drag(x + width - 10, x + width / 2, y + height / 2));
  expect(await app.text('reading-r1')).toBe('33 kΩ');
  await page.getByRole('slider', { name: 'R1 slider' }).press('ArrowRight');
  expect(await app.text('reading-r1')).toBe('36 kΩ');
});

test('a swipe deletes with undo, a long press renames, and the keyboard loads', async ({ page, launch }) => {
  const app = await launch({ stored: { designs: designs(3) } });
  await open(app, 'history');
  const { y, height } = await page.getByTestId('history-row').first().boundingBox();
  await touch(page, drag(300, 270, y + height / 2, 30), { hold: 300 });
  await page.waitForTimeout(500);
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(270, y + height / 2, { steps: 30 });
  await page.mouse.up();
  await page.waitForTimeout(500);
  expect(await app.texts('history-row')).toHaveLength(3);
  await touch(page, drag(300, 60, y + height / 2));
  await app.until(async () => expect(await app.stored('designs')).toEqual(designs(2)));
  await app.tap('undo');
  await app.until(async () => expect(await app.stored('designs')).toEqual(designs(3)));

  await touch(page, [[[150, y + height / 2]]], { hold: 1000 });
  await appears(app, 'input-name');
  expect(await app.value('input-name')).toBe('Design 2');
  await app.tap('close');
  await page.getByTestId('history-row').first().press('Enter');
  await appears(app, 'input-r1');
});

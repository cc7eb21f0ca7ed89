import { appears, chooseCircuit, figure, fill, open } from '../acceptance/steps';
import { capacitor, designs } from '../support/records';
import { drag, touch } from './driver';
import { expect, test } from './fixtures';

const middleOf = async (page, id) => {
  const { x, y, width, height } = await page.getByTestId(id).first().boundingBox();
  return [x + width / 2, y + height / 2];
};

test('a tap catches on an edge, two fingers zoom, and a double tap resets', async ({ page, launch }) => {
  const app = await launch();
  await open(app, 'waveform');
  // The second falling edge is at 221.8 ms of 436.7, on a plot that runs from 44 to 378.
  await page.getByTestId('graph').click({ position: { x: 208, y: 200 } });
  await expect(page.getByTestId('cursor-a')).toHaveText('221.8 ms');

  await touch(
    page,
    Array.from({ length: 21 }, (_, step) => [-1, 1].map((side) => [214 + side * (20 + 5 * step), 400])),
  );
  await app.until(async () => expect(parseFloat(await app.text('zoom'))).toBeGreaterThan(2));
  const zoomed = await app.path('trace-capacitor');
  await touch(page, drag(100, 300, 400));
  expect(await app.has('playhead')).toBe(false);
  await app.until(async () => expect(await app.path('trace-capacitor')).not.toBe(zoomed));
  expect(await figure(app, 'cursor-a')).toBeCloseTo(0.2218, 4);
  await page.mouse.dblclick(200, 400, { delay: 20 });
  await expect(page.getByTestId('zoom')).toHaveText('1×');
});

test('another lead leaves placed cursors and a zoomed view at their times', async ({ page, launch }) => {
  const app = await launch();
  await open(app, 'waveform');
  await page.getByTestId('graph').click({ position: { x: 208, y: 120 } });
  await app.tap('zoom-in', 'zoom-in', 'zoom-in', 'zoom-in', 'zoom-in', 'zoom-in');
  const across = async () => parseFloat((await app.path('cursor')).slice(1));
  const [time, place] = [await app.text('cursor-a'), await across()];
  await app.tap('lead-real');
  expect(await app.text('cursor-a')).toBe(time);
  expect(await across()).toBeCloseTo(place, 0);
});

test('a wheel takes 12 points for each value, and scrolling from it is only a scroll', async ({
  page,
  launch,
}) => {
  const app = await launch();
  const [x, y] = await middleOf(page, 'slider-r2');
  await touch(page, drag(x, x + 9 + 24, y, 33));
  await expect(page.getByTestId('input-r2')).toHaveValue('12 kΩ');
  await page.getByRole('slider', { name: 'R2 slider' }).press('ArrowRight');
  await expect(page.getByTestId('input-r2')).toHaveValue('13 kΩ');

  await touch(
    page,
    Array.from({ length: 20 }, (_, step) => [[x + 30 + step, y - 6 * step]]),
  );
  await app.until(async () => expect((await middleOf(page, 'slider-r2'))[1]).toBeLessThan(y - 40));
  expect(await app.value('input-r2')).toBe('13 kΩ');
  // The whole turn was one step.
  await app.tap('undo-edit', 'undo-edit');
  expect(await app.value('input-r2')).toBe('10 kΩ');
});

test('the dimmer’s slider is its wiper, and the graph follows it', async ({ page, launch }) => {
  const app = await launch();
  await app.tap('tab-pwm');
  await chooseCircuit(app, 'dimmer');
  const before = await app.path('trace-output');
  await page.getByTestId('slider-wiper').hover();
  const [x, y] = await middleOf(page, 'slider-wiper');
  await touch(page, drag(x, 389, y));
  await expect(page.getByTestId('input-wiper')).toHaveValue('100 %');
  expect(await app.path('trace-output')).not.toBe(before);
});

test('typing replaces a value, moves nothing, and ends with a unit key', async ({ page, launch }) => {
  const app = await launch();
  const places = () =>
    Promise.all(
      ['input-r1', 'input-c', 'input-vcc', 'more', 'graph'].map((id) => page.getByTestId(id).boundingBox()),
    );
  await page.getByTestId('more').scrollIntoViewIfNeeded();
  const before = await places();
  await page.getByTestId('input-vcc').tap();
  for (const key of '12') {
    await page.keyboard.press(key);
    expect(await places()).toEqual(before);
  }
  await page.getByTestId('input-c').tap();
  await page.keyboard.type('22');
  await page.getByTestId('unit-nF').tap();
  expect([await app.value('input-vcc'), await app.value('input-c')]).toEqual(['12 V', '22 nF']);
  await expect(page.getByTestId('input-c')).not.toBeFocused();
  await page.getByTestId('input-c').tap();
  await page.keyboard.type('47');
  expect(await app.value('input-c')).toBe('47');
});

test('the display leads to a field that is out of sight, and a part of the schematic to its own', async ({
  page,
  launch,
}) => {
  const app = await launch();
  await app.tap('more');
  await fill(app, { vctl: '20' });
  await app.tap('more', 'results-invalid');
  await expect(page.getByTestId('input-vctl')).toBeFocused();
  await expect(page.getByTestId('input-vctl')).toBeInViewport({ ratio: 1 });
  await fill(app, { vctl: '' });
  await app.tap('flip', 'part-r1');
  await expect(page.getByTestId('input-r1')).toBeFocused();
});

test('the second of two quick taps does nothing on what opened', async ({ page, launch }) => {
  const app = await launch({
    stored: { junkcaps: Array.from({ length: 14 }, (_, index) => capacitor((index + 1) * 1e-9)) },
  });
  /** Taps twice, where `target` will lie once the first tap has opened it. */
  async function doubleTapOver(target, opener, undo) {
    await app.tap(opener);
    const [x, y] = await middleOf(page, target);
    await undo();
    await page.getByTestId(opener).first().hover();
    await page.mouse.dblclick(x, y, { delay: 20 });
    await appears(app, target);
  }
  await open(app, 'junkbox');
  await doubleTapOver('cap-delete', 'junkbox-row', () => app.tap('close'));
  expect(await app.stored('junkcaps')).toHaveLength(14);
  await app.tap('close', 'back');
  await open(app, 'reverse');
  await doubleTapOver('down-c', 'reverse-row', async () => {
    await app.tap('undo-edit');
    await open(app, 'reverse');
  });
  expect(await app.text('toast-applied')).toContain(`C ${await app.value('input-c')}.`);
});

test('a double tap on a toast’s Undo is one undo, and reaches nothing under it', async ({ page, launch }) => {
  const app = await launch({ stored: { designs: designs(2) } });
  await open(app, 'history');
  await app.tap('history-more', 'history-delete', 'history-more', 'history-delete', 'back');
  for (const count of [1, 2]) {
    await page.getByTestId('undo').hover();
    await page.mouse.dblclick(...(await middleOf(page, 'undo')), { delay: 20 });
    await app.until(async () => expect(await app.stored('designs')).toHaveLength(count));
  }
  await expect(page.getByTestId('undo-edit')).toBeDisabled();
});

test('a swipe deletes with undo, a long press renames, and the keyboard loads', async ({ page, launch }) => {
  const app = await launch({ stored: { designs: designs(3) } });
  await open(app, 'history');
  const { y, height } = await page.getByTestId('history-row').first().boundingBox();
  const row = page.getByTestId('history-row').first();
  const { x } = await row.boundingBox();
  const springsBack = () => expect.poll(async () => (await row.boundingBox()).x).toBe(x);
  await row.hover();
  await touch(page, drag(300, 270, y + height / 2, 30));
  await springsBack();
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(270, y + height / 2, { steps: 30 });
  await page.mouse.up();
  await springsBack();
  expect(await app.texts('history-row')).toHaveLength(3);
  await touch(page, drag(300, 60, y + height / 2));
  await app.until(async () => expect(await app.stored('designs')).toEqual(designs(2)));
  await app.tap('undo');
  await app.until(async () => expect(await app.stored('designs')).toEqual(designs(3)));

  await touch(page, [[[150, y + height / 2]]], async () => {
    await appears(app, 'input-name');
    // Chromium takes a finger that lifts within a second for a tap.
    await page.waitForTimeout(700);
  });
  expect(await app.value('input-name')).toBe('Design 2');
  await app.tap('close');
  await page.getByTestId('history-row').first().press('Enter');
  await appears(app, 'input-r1');
});

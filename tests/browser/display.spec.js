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

const boxOf = (page, id) => page.getByTestId(id).boundingBox();

test('an iPhone’s room shows R1, R2, C and Vcc, evenly spaced, under a graph of 200 points', async ({
  page,
  launch,
}) => {
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await launch();
  await expect.poll(() => heightOf(page, 'graph')).toBeGreaterThanOrEqual(200);
  const [r1, r2, c, vcc, tab] = await Promise.all(
    ['input-r1', 'input-r2', 'input-c', 'input-vcc', 'tab-astable'].map((id) => boxOf(page, id)),
  );
  expect([c.y - r2.y, vcc.y - c.y]).toEqual([r2.y - r1.y, r2.y - r1.y]);
  expect(vcc.y + vcc.height).toBeLessThanOrEqual(tab.y);
});

test('the lead is the one large figure, and nothing in the slot moves the graph', async ({
  page,
  launch,
}) => {
  const app = await launch();
  const sizes = () =>
    Promise.all(
      ['formula', 'real'].map((answer) =>
        page
          .getByTestId(`${answer}-frequency`)
          .evaluate((text) => parseFloat(getComputedStyle(text).fontSize)),
      ),
    );
  const [[large, small], graph] = [await sizes(), await boxOf(page, 'graph')];
  expect(large).toBeGreaterThanOrEqual(2 * small);
  expect(await Promise.all(['range', 'verdict', 'trace-output-real', 'fit'].map(app.has))).toEqual([
    true,
    false,
    false,
    false,
  ]);
  await app.tap('lead-real', 'up-r2');
  expect([await sizes(), await app.has('fit')]).toEqual([[small, large], false]);
  for (const id of ['formula-period', 'real-period', 'real-duty'])
    await expect(page.getByTestId(id)).toHaveCount(1);

  await fill(app, { r1: '470', r2: '1k', c: '1n' });
  expect(await Promise.all(['range', 'verdict', 'trace-output-formula', 'spread'].map(app.has))).toEqual([
    false,
    true,
    true,
    true,
  ]);
  for (const key of ['lead-formula', 'play']) {
    await app.tap(key);
    await expect(page.getByTestId('gravest')).toContainText('+1');
    expect(await boxOf(page, 'graph')).toEqual(graph);
  }
});

test('a tablet opens on the schematic with the graph, and the choice outlasts a restart', async ({
  page,
  launch,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  const app = await launch();
  expect([await app.has('live-schematic'), await app.has('graph')]).toEqual([true, true]);
  await app.tap('flip');
  await app.restart();
  expect(await app.has('live-schematic')).toBe(false);
});

test('where only one fits, Waveform opens on the graph whatever the Designer shows', async ({
  page,
  launch,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const app = await launch();
  await app.tap('flip', 'open-menu', 'open-waveform');
  await expect(page.getByTestId('graph')).toBeVisible();
  await app.tap('flip');
  await expect(page.getByTestId('graph')).toHaveCount(0);
});

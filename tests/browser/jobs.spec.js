import { addCapacitor, appears, chooseChip, figure, fill, open } from '../acceptance/steps';
import { simulate } from '../support/ngspice';
import { PRO } from '../support/records';
import { expect, test } from './fixtures';

const expectWithin = (actual, expected, pct) =>
  expect(Math.abs(actual / expected - 1) * 100).toBeLessThan(pct);

async function pickBest(app, target, duty) {
  await app.type('reverse-target', target);
  if (duty) await app.type('reverse-duty', duty);
  await app.tap('reverse-row');
}

async function simulated(app) {
  await open(app, 'export');
  return simulate((await app.share('share-netlist')).contents);
}

test('blink an LED at 1 Hz from three junkbox capacitors, and share the BOM', async ({ launch }) => {
  const app = await launch();
  await open(app, 'junkbox');
  for (const value of ['104', '4.7', '22uF/16V']) await addCapacitor(app, value);
  await app.tap('back');
  await open(app, 'reverse');
  await app.tap('reverse-junkbox');
  await pickBest(app, '1');
  expectWithin(await figure(app, 'real-frequency'), 1, 3);
  await open(app, 'export');
  expect((await app.share('share-bom-text')).contents).toMatch(/C {2}1 × (100 nF|4.7 µF|22 µF)/);
});

test('a 38 kHz carrier from 5 V runs at 38 kHz in ngspice', async ({ launch }) => {
  const app = await launch();
  await fill(app, { vcc: '5' });
  await open(app, 'reverse');
  await pickBest(app, '38k');
  expectWithin(1 / (await simulated(app)).period, 38e3, 3);
});

test('25 kHz fan PWM at 30 % from 12 V gives that in ngspice', async ({ launch }) => {
  const app = await launch();
  await app.tap('tab-pwm');
  await fill(app, { vcc: '12' });
  await app.tap('pwm-optimise');
  await pickBest(app, '25 kHz', '30');
  const { period, high } = await simulated(app);
  expectWithin(1 / period, 25e3, 2);
  expect(Math.abs((100 * high) / period - 30)).toBeLessThan(2);
});

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-ES' });

  test('a 10-minute one-shot, typed with decimal commas, lasts that long in ngspice', async ({ launch }) => {
    const app = await launch();
    await app.tap('tab-mono');
    await chooseChip(app, 'TLC555');
    await fill(app, { vcc: '4,5', r1: '2,49M', c: '220' });
    expect(await app.text('formula-high')).toBe('601,8 s');
    expect(await app.has('warning-capacitor-leakage')).toBe(false);
    expectWithin((await simulated(app)).high, 601.8, 1);
  });
});

for (const language of ['en', 'es']) {
  test(`a worst-case report for 1 kHz on half B of an NE556 prints whole, in ${language}`, async ({
    page,
    launch,
  }) => {
    const app = await launch({ stored: { settings: { ...PRO, language } } });
    await chooseChip(app, 'NE556');
    await app.tap('half-B');
    await open(app, 'reverse');
    await pickBest(app, '1k');
    await open(app, 'tolerance');
    await app.type('tolerance-r', '1');
    await app.tap('tolerance-run');
    await appears(app, 'corner-min');
    await expect(page.getByTestId('tornado-row').first()).toBeInViewport();
    const slowest = await app.text('corner-min');
    await app.tap('back');
    await open(app, 'export');
    const html = await app.report();
    for (const text of [slowest, 'U1B', `lang="${language}"`]) expect(html).toContain(text);

    // The printable area of A4 is 688 by 1016 px, and of US Letter 710 by 950.
    const paper = await page.context().newPage();
    await paper.setViewportSize({ width: 688, height: 950 });
    await paper.setContent(html);
    const sections = await paper
      .locator('section')
      .evaluateAll((all) =>
        all.map((section) => [
          section.scrollWidth <= innerWidth,
          section.offsetHeight < innerHeight,
          getComputedStyle(section).breakInside,
        ]),
      );
    expect(sections).toEqual(Array(8).fill([true, true, 'avoid']));
    const pdf = await paper.pdf({ format: 'A4', path: test.info().outputPath('report.pdf') });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBeLessThanOrEqual(3);
  });
}

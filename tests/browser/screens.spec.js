import { AxeBuilder } from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import { chooseChip, fill, open, tour } from '../acceptance/steps';
import { circuit, VARIANTS } from '../support/circuits';
import { everyNth } from '../support/depth';
import { design } from '../support/records';
import { expect, test } from './fixtures';

const released = JSON.parse(readFileSync('tests/fixtures/stored-1.0.json', 'utf8'));
const storedIn = (language) => ({ ...released, settings: { ...released.settings, language } });

/** Runs in the page: text that is cut off, labels that overlap, and controls too small for a thumb. */
function layoutFaults() {
  const faults = [];
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  for (const element of root.querySelectorAll('[dir=auto], input')) {
    const { left, right, width } = element.getBoundingClientRect();
    const overflows = element.tagName !== 'INPUT' && element.scrollWidth > element.clientWidth + 1;
    if (width > 0 && (left < -1 || right > innerWidth + 1 || overflows))
      faults.push(`clipped: ${element.textContent}`);
  }
  for (const svg of root.querySelectorAll('svg')) {
    const frame = svg.getBoundingClientRect();
    const labels = [...svg.querySelectorAll('text')].map((text) => ({
      text: text.textContent,
      box: text.getBoundingClientRect(),
    }));
    labels.forEach(({ text, box }, index) => {
      if (
        box.left < frame.left - 1 ||
        box.right > frame.right + 1 ||
        box.top < frame.top - 2 ||
        box.bottom > frame.bottom + 2
      ) {
        faults.push(`outside its drawing: ${text}`);
      }
      for (const other of labels.slice(index + 1)) {
        const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
        const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
        // A text box is a little taller than its letters.
        if (across > 0 && down > 3) faults.push(`overlap: ${text} / ${other.text}`);
      }
    });
  }
  // `play-step` is for screen readers and keyboards, and takes no touch.
  for (const control of root.querySelectorAll(
    'input, [role=button], [role=radio], [role=tab], [role=switch], [role=slider]:not([data-testid=play-step])',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 43.5)
      faults.push(`small: ${control.ariaLabel ?? control.textContent}`);
  }
  if (/NaN|Infinity|undefined|\{\{|\b[a-z]+\.[a-z]+[A-Z]/.test(root.textContent))
    faults.push('raw value or key');
  return faults;
}

async function expectTidy(page, name) {
  await expect.poll(() => page.evaluate(layoutFaults), { message: name }).toEqual([]);
}

for (const [width, height] of [
  [320, 568],
  [820, 1180],
  [844, 390],
]) {
  // Spanish has the longer words.
  for (const language of everyNth(2, ['es', 'en'])) {
    test(`every screen fits ${width} × ${height} in ${language}`, async ({ page, launch }) => {
      await page.setViewportSize({ width, height });
      await tour(await launch({ stored: storedIn(language) }), (name) => expectTidy(page, name));
    });
  }
}

/** Text at 160 %, as a phone's setting makes it: boxes keep their size, and the fixed bars stop at 130 %. */
const LARGE_TEXT = Object.entries({ xs: [12, 16], sm: [14, 20], base: [16, 24], lg: [18, 28] })
  .flatMap(([name, [size, line]]) =>
    [
      ['', 1.6],
      [
        ':is(.bg-glass, [role=tablist], [data-testid=chip-picker], [data-testid=tornado-row], [data-testid=ad-slot])',
        1.3,
      ],
    ].map(
      ([within, scale]) =>
        `${within} .text-${name} { font-size: ${size * scale}px; line-height: ${line * scale}px }`,
    ),
  )
  .join('');

test('every screen fits with large text, in Spanish', async ({ page, launch }) => {
  const app = await launch({ stored: storedIn('es') });
  await page.addStyleTag({ content: LARGE_TEXT });
  await tour(app, (name) => expectTidy(page, name));
});

for (const [colorScheme, language] of [
  ['light', 'en'],
  ['dark', 'es'],
]) {
  test(`every screen fits 390 × 844, and axe finds nothing serious in ${colorScheme}, in ${language}`, async ({
    page,
    launch,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(await launch({ stored: storedIn(language) }), async (name) => {
      await expectTidy(page, name);
      // The legacy mode differs only for frames of another origin, and opens no second page for each screen.
      const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
      const { violations } = await axe.analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
          name,
        )
        .toEqual([]);
    });
    expect(await page.locator('html').getAttribute('lang')).toBe(language);
  });
}

for (const circuitId of CIRCUIT_IDS)
  test(`each schematic of ${circuitId} is tidy on a small phone, with the longest values`, async ({
    page,
    launch,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const long = (value) => value && 888_800;
    const variants = everyNth(
      3,
      VARIANTS.filter((changes) => changes.circuit === circuitId),
    );
    const stored = variants.map((changes, index) => {
      const { topology, r1, r2, pot, potOn, vctl, load, loadTo, led } = circuit(changes);
      const parts = {
        r1: long(r1),
        r2: long(r2),
        pot: long(pot) || undefined,
        c: 888.8e-9,
        load: long(load),
        loadTo,
        led,
        potOn,
        pwmControl: vctl && 4.444,
      };
      return design(-index, {
        mode: topology.mode,
        circuit: topology.id,
        chipId: 'NE556',
        half: 'B',
        ...parts,
      });
    });
    const app = await launch({ stored: { designs: stored } });
    for (const [index, { id, name }] of stored.entries()) {
      await open(app, 'history');
      await page
        .getByTestId('history-row')
        .filter({ has: page.getByText(name, { exact: true }) })
        .click();
      await open(app, 'schematic');
      await expectTidy(page, `${id} ${JSON.stringify(variants[index])}`);
      await app.tap('back');
    }
  });

test('in landscape the cause line and the gravest warning stay in view', async ({ page, launch }) => {
  await page.setViewportSize({ width: 640, height: 336 });
  await fill(await launch(), { r1: '470' });
  for (const id of ['verdict', 'gravest', 'graph', 'open-solve'])
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.98 });
});

test('the longest values and extreme circuits still fit a small phone', async ({ page, launch }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const app = await launch({ stored: { settings: { language: 'es', units: 'base' } } });
  await chooseChip(app, 'NE556');
  await app.tap('half-B');
  for (const [mode, fields] of [
    ['astable', { vcc: '12,345', r1: '1234567', r2: '888,88k', c: '123,45p' }],
    ['astable', { r1: '470', r2: '1', c: '100p' }],
    ['mono', { r1: '9,999M', c: '9999' }],
    ['pwm', { r1: '888,88k', r2: '1k', c: '888,88n', vctl: '1,2345' }],
  ]) {
    await app.tap(`tab-${mode}`);
    if (fields.vctl) await app.tap('more');
    await fill(app, fields);
    await expectTidy(page, mode);
    for (const name of ['schematic', 'waveform']) {
      await open(app, name);
      await expectTidy(page, `${mode} ${name}`);
      await app.tap('back');
    }
  }
});

for (const mode of ['astable', 'mono', 'pwm']) {
  test(`${mode} shows its result, graph, warning and parts together, and the edited field above a keyboard`, async ({
    page,
    launch,
  }) => {
    const app = await launch();
    await app.tap(`tab-${mode}`);
    const result = mode === 'mono' ? 'formula-high' : 'formula-frequency';
    const expectInView = async (...ids) => {
      for (const id of ids) await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.98 });
    };
    await expectInView(
      result,
      'graph',
      'input-r1',
      'input-c',
      'slider-c',
      'input-vcc',
      mode === 'pwm' ? 'verdict' : 'range',
    );
    await fill(app, { r1: '470' });
    await expectInView('gravest', 'input-r1', 'input-c');

    // A keyboard takes its height from the screen.
    for (const size of [
      { width: 390, height: 510 },
      { width: 320, height: 350 },
    ]) {
      await page.getByTestId('input-c').focus();
      await page.setViewportSize(size);
      await expectInView(result, 'graph', 'input-c');
      await expectTidy(page, `${size.height}`);
    }
  });
}

test('the envelope’s switch is in view on a small phone, upright and on its side', async ({
  page,
  launch,
}) => {
  await open(await launch(), 'waveform');
  for (const [width, height] of [
    [320, 568],
    [640, 336],
  ]) {
    await page.setViewportSize({ width, height });
    for (const id of ['graph', 'cursor-slider', 'envelope'])
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.98 });
  }
});

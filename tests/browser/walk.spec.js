import { capacitor, designs } from '../support/records';
import { expect, test } from './fixtures';

const TEXTS = [
  '',
  '0',
  '1',
  '5',
  '9',
  '12',
  '50',
  '4k7',
  '0,1',
  '100n',
  '10M',
  '1e',
  '-3',
  '1e999',
  '4,700k',
  '2 min',
  'NaN',
  '<b>',
  '💡',
  '9'.repeat(50),
];

/** Runs in the page. It never deletes, so every record that it has seen stored must still be there. */
async function walk({ steps, screens, seed, texts }) {
  let state = seed;
  const pick = (list) => list[(state = (state * 48271) % 2147483647) % list.length];
  const setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set;
  const storedIds = () =>
    ['designs', 'junkcaps'].flatMap((key) => JSON.parse(localStorage.getItem(key)).map(({ id }) => id));
  const seen = new Set();
  const titles = new Set();

  // Toasts come and go by the clock, so one seed can give different walks. One that has missed a screen carries on.
  for (let step = 0; step < (titles.size < screens ? 4 * steps : steps); step += 1) {
    const root = document.querySelector('[aria-modal=true]') ?? document.body;
    const controls = [
      ...root.querySelectorAll('input, [role=button], [role=radio], [role=tab], [role=switch]'),
    ].filter(({ dataset: { testid = '' } }) => !/delete|share|backup|undo/.test(testid));
    if (controls.length === 0) return { fault: `nothing to tap at step ${step}` };
    // The menu gets extra turns, so that the walk leaves the Designer often. So do the keys that save.
    const saving = controls.filter(({ dataset: { testid = '' } }) => /(^|-)save|junkbox-add/.test(testid));
    const control = pick([
      ...controls,
      ...saving,
      ...saving,
      ...Array(6).fill(root.querySelector('[data-testid=open-menu]') ?? controls[0]),
    ]);
    if (control.tagName === 'INPUT') {
      control.focus();
      // Most entries are valid, or the screens that need a circuit would seldom have one.
      setValue.call(control, pick([pick(texts), '5', '9', '12']));
      control.dispatchEvent(new Event('input', { bubbles: true }));
    } else {
      document.activeElement.blur();
      control.click();
    }
    await new Promise((resolve) => setTimeout(resolve));

    const drawn = [...document.querySelectorAll('path')].map((path) => path.getAttribute('d')).join();
    const shown = document.getElementById('root').innerText;
    if (/NaN|Infinity|undefined/.test(drawn + shown.replace(/[“«].*?[”»]|^NaN$|· NaN/gm, '')))
      return { fault: `step ${step}: ${shown}` };
    if (document.querySelector('[data-testid=crash]')) return { fault: `a crash at step ${step}` };
    const ids = storedIds();
    if ([...seen].some((id) => !ids.includes(id))) return { fault: `a record was lost at step ${step}` };
    ids.forEach((id) => seen.add(id));
    titles.add(document.querySelector('[data-testid^=title-]')?.dataset.testid);
  }
  return { screens: titles.size, records: seen.size };
}

test('3,000 seeded taps and entries end with no crash, no NaN and no record lost', async ({
  page,
  launch,
}) => {
  test.setTimeout(400_000);
  await launch({ stored: { designs: designs(3), junkcaps: [capacitor(1e-7)] } });
  const { fault, screens, records } = await page.evaluate(walk, {
    steps: 3000,
    screens: 14,
    seed: 555,
    texts: TEXTS,
  });
  expect(fault).toBeUndefined();
  expect(screens).toBeGreaterThanOrEqual(14);
  expect(records).toBeGreaterThan(4);
});

import { randomLcg } from 'd3-random';
import { THOROUGH } from '../support/depth';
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

/** Runs in the page: one tap or entry, chosen by three random draws. Gives what it did. */
function act({ draws, texts }) {
  const pick = (list) => list[Math.floor(draws.pop() * list.length)];
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const controls = [
    ...root.querySelectorAll(
      'input, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], [role=slider]',
    ),
  ].filter(({ dataset: { testid = '' } }) => !/delete|share|backup|^undo$/.test(testid));
  // Half of the turns go to the control that has been used least, and some to the menu, so that the walk gets everywhere.
  const uses = (window.uses ??= {});
  const usesOf = ({ dataset }) => uses[dataset.testid] ?? 0;
  const rarest = controls.reduce((best, each) => (usesOf(each) <= usesOf(best) ? each : best));
  const control = pick([
    ...controls,
    ...controls.map(() => rarest),
    ...Array(3).fill(root.querySelector('[data-testid=open-menu]') ?? controls[0]),
  ]);
  uses[control.dataset.testid] = usesOf(control) + 1;
  if (control.tagName === 'INPUT') {
    control.focus();
    // Most entries are valid, or the screens that need a circuit would seldom have one.
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(
      control,
      pick([pick(texts), '5', '9', '12']),
    );
    control.dispatchEvent(new Event('input', { bubbles: true }));
  } else if (control.role === 'slider') {
    control.dispatchEvent(
      new KeyboardEvent('keydown', { key: pick(['ArrowLeft', 'ArrowRight']), bubbles: true }),
    );
  } else {
    document.activeElement.blur();
    control.click();
  }
  return `${control.dataset.testid} ${control.value}`;
}

/** Runs in the page. */
function look() {
  const drawn = [...document.querySelectorAll('path')].map((path) => path.getAttribute('d')).join();
  const shown = document.getElementById('root').innerText;
  const isRaw = /NaN|Infinity|undefined/.test(drawn + shown.replace(/[“«].*?[”»]|^NaN$|· NaN/gm, ''));
  return {
    fault: isRaw || document.querySelector('[data-testid=crash]') ? shown : undefined,
    ids: ['designs', 'junkcaps'].flatMap((key) => JSON.parse(localStorage.getItem(key)).map(({ id }) => id)),
    title: document.querySelector('[data-testid^=title-]')?.dataset.testid,
  };
}

/** It never deletes, so every record that it has seen stored must still be there. */
async function walk(page, seed, isDone) {
  const random = randomLcg(seed);
  const [trail, seen, titles] = [[], new Set(), new Set()];
  const progress = () => ({ trail, screens: titles.size, records: seen.size });
  while (!isDone(progress())) {
    trail.push(await page.evaluate(act, { draws: [random(), random(), random()], texts: TEXTS }));
    await page.clock.fastForward(250);
    const { fault, ids, title } = await page.evaluate(look);
    const lost = [...seen].find((id) => !ids.includes(id));
    if (fault || lost)
      throw new Error(
        `Seed ${seed}, step ${trail.length}, after ${trail.slice(-5)}: ${fault ?? `lost ${lost}`}`,
      );
    ids.forEach((id) => seen.add(id));
    titles.add(title);
  }
  return progress();
}

const SEED = Number(process.env.SEED ?? 555);

// Time passes only between steps, so toasts come and go at the same steps on every run.
test.beforeEach(async ({ page, launch }) => {
  await page.clock.install({ time: 0 });
  await launch({ stored: { designs: designs(3), junkcaps: [capacitor(1e-7)] } });
  await page.clock.pauseAt(3600e3);
});

const RARE_CONTROLS = ['play', 'fire', 'play-step', 'undo-edit', 'load-led', 'solve-row', 'checked'];

const notReached = ({ trail, screens, records }) => [
  ...RARE_CONTROLS.filter((id) => !trail.some((step) => step.startsWith(`${id} `))),
  ...(screens < 16 ? ['16 screens'] : []),
  ...(records <= 4 ? ['a new record'] : []),
];

test('seeded taps and entries get everywhere with no crash, no NaN and no record lost', async ({ page }) => {
  test.setTimeout(600_000);
  const [least, most] = [THOROUGH ? 3000 : 600, 3000];
  const walked = await walk(
    page,
    SEED,
    (sofar) => sofar.trail.length >= (notReached(sofar).length > 0 ? most : least),
  );
  expect(notReached(walked)).toEqual([]);
});

test('a walk replays from its seed', async ({ page }) => {
  const isDone = ({ trail }) => trail.length === (THOROUGH ? 150 : 50);
  const { trail } = await walk(page, SEED, isDone);
  await page.addInitScript(() => ['work', 'settings'].forEach((key) => localStorage.removeItem(key)));
  await page.evaluate(() => sessionStorage.clear());
  await page.clock.resume();
  await page.reload();
  await page.getByTestId('input-vcc').waitFor();
  await page.clock.pauseAt(7200e3);
  expect((await walk(page, SEED, isDone)).trail).toEqual(trail);
});

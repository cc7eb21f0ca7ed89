export const open = (app, page) => app.tap('open-menu', `open-${page}`);

export const chooseChip = (app, chip) => app.tap('chip-picker', `chip-${chip}`);

export const chooseCircuit = (app, id) => app.tap('circuit-picker', `circuit-${id}`);

export const chooseKind = (app, kind) => app.tap('kind-picker', `kind-${kind}`, 'close');

export const redo = (app) => app.tap('open-menu', 'redo-edit');

/** Digits and unit keys in turn, as on a keypad. After a unit key, the field is tapped again. */
export async function keyIn(app, id, first, ...keys) {
  await app.type(id, first);
  for (const key of keys) {
    if ((await app.focused()) !== id) await app.focus(id);
    await (/^[\d.,]+$/.test(key) ? app.press(key) : app.tap(`unit-${key}`));
  }
}

export async function enter(app, id, text) {
  await app.type(id, text);
  await app.leave(id);
}

/** Types into each of the Designer's fields, and leaves it. */
export async function fill(app, fields) {
  for (const [field, text] of Object.entries(fields)) await enter(app, `input-${field}`, text);
}

export async function solveFor(app, target, duty) {
  await app.tap('open-solve');
  await enter(app, 'solve-target', target);
  if (duty) await enter(app, 'solve-duty', duty);
}

export const appears = (app, id) =>
  app.until(async () => {
    if (!(await app.has(id))) throw new Error(`${id} has not appeared`);
  });

export async function addCapacitor(app, value) {
  await app.tap((await app.has('junkbox-add')) ? 'junkbox-add' : 'junkbox-empty-action');
  await app.type('input-cap-value', value);
  await app.tap('cap-save');
}

const PREFIXES = { n: 1e-9, µ: 1e-6, m: 1e-3, k: 1e3, M: 1e6 };

/** A result in base units. */
export async function figure(app, id) {
  const [digits, unit] = (await app.text(id)).split(' ');
  return Number(digits.replace(',', '.')) * (PREFIXES[unit[0]] ?? 1);
}

const PAGES = [
  'waveform',
  'schematic',
  'reverse',
  'tolerance',
  'export',
  'history',
  'junkbox',
  'guide',
  'settings',
  'upgrade',
];

/** The Designer's other circuits and views, and the screens that open from its display. */
async function tourTools(app, look) {
  await chooseCircuit(app, 'dimmer');
  await look('dimmer');
  await app.tap('flip');
  await look('live schematic');
  await app.tap('play', 'play');
  await look('paused');
  await app.tap('play-stop', 'open-working');
  await look('working');
  await app.tap('back');
  await app.tap('flip');
  await chooseCircuit(app, 'diode');
  await app.tap('more');
  await fill(app, { pot: '50k', vctl: '4' });
  await app.tap('load-led');
  await look('more');
  await app.tap('open-solve');
  await app.type('solve-target', '200');
  await look('solve');
  await app.tap('solve-goal-range');
  await enter(app, 'solve-end', '400');
  await look('range');
  await app.tap('back', 'open-measured');
  await enter(app, 'measured-value', '300');
  await look('measured');
  await enter(app, 'measured-value', '2500');
  await app.tap('checked');
  await look('check');
  await app.tap('back');
  await open(app, 'notRunning');
  await look('not running');
  await app.tap('back');
}

/** Shows every screen and sheet to `look`. It needs Pro, and a saved design and capacitor. */
export async function tour(app, look) {
  for (const mode of ['mono', 'astable', 'pwm']) {
    await app.tap(`tab-${mode}`);
    await look(mode);
  }
  for (const sheet of ['chip-picker', 'circuit-picker', 'kind-picker', 'open-menu', 'save']) {
    await app.tap(sheet);
    await look(sheet);
    await app.tap('close');
  }
  for (const page of PAGES) {
    await open(app, page);
    if (page === 'waveform') await app.tap('envelope');
    if (page === 'tolerance') {
      await app.tap('tolerance-run');
      await appears(app, 'corner-min');
    }
    await look(page);
    if (page === 'junkbox') {
      await app.tap('junkbox-row');
      await look('capacitor');
      await app.tap('close');
    }
    if (page === 'settings') {
      await app.tap('open-privacy');
      await look('privacy');
      await app.tap('back');
    }
    await app.tap('back');
  }
  await tourTools(app, look);
  await fill(app, { r1: '22' });
  await look('warnings');
  await fill(app, { c: '10k' });
  await look('error');
}

export const open = (app, page) => app.tap('open-menu', `open-${page}`);

export const chooseChip = (app, chip) => app.tap('chip-picker', `chip-${chip}`);

/** Types into each of the Designer's fields, and leaves it. */
export async function fill(app, fields) {
  for (const [field, text] of Object.entries(fields)) {
    await app.type(`input-${field}`, text);
    await app.leave(`input-${field}`);
  }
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

/** Shows every screen and sheet to `look`. It needs Pro, and a saved design and capacitor. */
export async function tour(app, look) {
  for (const mode of ['mono', 'astable', 'pwm']) {
    await app.tap(`tab-${mode}`);
    await look(mode);
  }
  for (const sheet of ['chip-picker', 'open-menu', 'save']) {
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
    await app.tap('back');
  }
  await fill(app, { r1: '22' });
  await look('warnings');
  await fill(app, { c: '10k' });
  await look('error');
}

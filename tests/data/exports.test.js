import { randomLcg } from 'd3-random';
import { parse } from 'papaparse';
import { fileName, textFile } from '../../src/data/exports/files';
import { reportOf } from '../../src/data/exports/report';
import { toleranceFormOf, toleranceOverrides, usualTolerances } from '../../src/data/forms/tolerance';
import { analyse } from '../../src/data/results/analyse';
import { runTolerance } from '../../src/data/tolerance/monteCarlo';
import { circuit, randomCircuit, wordsIn } from '../support/circuits';
import { AWKWARD_NAMES } from '../support/records';

function file(kind, changes, name = 'Test', language = 'en') {
  const tried = circuit(changes);
  return textFile(
    kind,
    { name, analysis: analyse(tried), tolerances: usualTolerances(tried) },
    wordsIn(language),
  );
}
const rowsOf = ({ contents }, delimiter = ',') => parse(contents, { delimiter }).data;
const described = (changes, ref) => rowsOf(file('bomCsv', changes)).find(([name]) => name === ref)[3];

async function report(tried, name, language, changes) {
  const run = await runTolerance(
    tried,
    { ...usualTolerances(tried), runs: 100, ...changes },
    { now: () => 0 },
  );
  return reportOf(analyse(tried), language === 'en' ? 'formula' : 'real', run, name, wordsIn(language));
}

test.each([
  [{}, 'U1 NE555, R1 1 kΩ, R2 10 kΩ, C 10 µF, C2 100 nF, C3 10 nF'],
  [{ r2: 0, pot: 50e3 }, 'U1 NE555, R1 1 kΩ, P 50 kΩ, C 10 µF, C2 100 nF, C3 10 nF'],
  [{ circuit: 'square', measuredC: 90e-9 }, 'U1 NE555, R 10 kΩ, C 100 nF, C2 100 nF, C3 10 nF'],
  [{ circuit: 'mono' }, 'U1 NE555, R 100 kΩ, R3 10 kΩ, C 10 µF, C2 100 nF, C3 10 nF'],
  [
    { circuit: 'edge', c: 1e-9 },
    'U1 NE555, R 100 kΩ, R3 10 kΩ, C4 1 nF, D1 1N4148, C 1 nF, C2 100 nF, C3 10 nF',
  ],
  [
    { circuit: 'diode', vctl: 4, chip: 'TLC555' },
    'U1 TLC555, R1 10 kΩ, R2 10 kΩ, D1 1N4148, C 100 nF, C2 100 nF',
  ],
  [{ circuit: 'dimmer' }, 'U1 NE555, R1 1 kΩ, P 100 kΩ, D1 1N4148, D2 1N4148, C 10 nF, C2 100 nF, C3 10 nF'],
])('the BOM of %j lists all that is needed to build it', (changes, expected) => {
  const [, ...rows] = rowsOf(file('bomCsv', changes));
  expect(rows.map(([ref, , value]) => `${ref} ${value}`).join(', ')).toBe(expected);
});

test('a BOM line holds the kind, tolerance, voltage, wattage and leakage to order', () => {
  // 12 V across 100 Ω, for half the time, is 0.72 W.
  expect(described({ vcc: 12, r1: 100 }, 'R1')).toBe(
    'Timing resistor, ±5 %, tempco taken as ±100 ppm/°C, rated 2 W or more',
  );
  expect(described({}, 'R1')).toBe(
    'Timing resistor, ±5 %, tempco taken as ±100 ppm/°C, rated 0.25 W or more',
  );
  expect(described({ circuit: 'mono', r1: 1e6, c: 100e-6 }, 'C')).toMatch(
    /^Timing capacitor, electrolytic, polarised, ±20 %, tempco taken as \d+ ppm\/°C, rated 16 V or more$/,
  );
  expect(described({ c: 4.7e-6, dielectric: 'film' }, 'C')).toMatch(
    /^Timing capacitor, film, ±10 %, tempco taken as \d+ ppm\/°C, rated 16 V or more$/,
  );
});

test('a resistor just under a quarter watt is given half a watt', () => {
  // 12 V across 300 Ω, for half the time, is 0.24 W.
  expect(described({ vcc: 12, r1: 300 }, 'R1')).toContain('rated 0.5 W');
});

test.each([
  [{ r2: 16.9e3 }, {}, 1, 100],
  [{ r2: 16.9e3 }, { rTolPct: 5, tcRppm: 25 }, 1, 25],
  [{ r2: 18e3 }, {}, 5, 100],
])('a report of %j with %j orders the resistors that it analyses', async (changes, set, pct, ppm) => {
  const html = await report(circuit(changes), 'Test', 'en', set);
  expect(html.match(/Timing resistor, .*?°C/g)).toEqual(
    [5, pct].map((each) => `Timing resistor, ±${each} %, tempco taken as ±${ppm} ppm/°C`),
  );
  expect(html).toContain('R ±5 %');
  expect(html.includes('R2 is sold at ±1 %')).toBe(pct === 1);
});

test('setting another tolerance leaves a C0G’s tempco both ways', () => {
  const usual = usualTolerances(circuit({ c: 1e-9, dielectric: 'c0g' }));
  expect({ ...usual, ...toleranceOverrides(toleranceFormOf({ rTolPct: 1 })) }.tcCBothWays).toBe(true);
  expect(described({ c: 1e-9, dielectric: 'c0g' }, 'C')).toContain('tempco taken as ±30 ppm/°C');
});

test('a report labels its drift, and draws its envelope around the real parts though Formula leads', async () => {
  const html = await report(circuit(), 'Test', 'en');
  expect(html).toContain('Thermal drift · Frequency: ');
  expect(html.match(/<\/svg> (Formula|Real parts) &emsp;/g)).toEqual(['</svg> Real parts &emsp;']);
});

test('every export of a circuit that stalls says so', () => {
  const [text, csv, netlist] = ['bomText', 'bomCsv', 'netlist'].map(
    (kind) => file(kind, { r1: 22 }).contents,
  );
  expect([text, csv]).toEqual(Array(2).fill(expect.stringContaining('Will not oscillate')));
  expect(netlist).toMatch(/^\* .*stalls/m);
});

test('a Spanish CSV parts its columns at semicolons', () => {
  expect(rowsOf(file('bomCsv', { r2: 4700 }, 'Prueba', 'es'), ';')[3].slice(0, 3)).toEqual([
    'R2',
    '1',
    '4,7 kΩ',
  ]);
});

test('a netlist is plain ASCII with exponents, and the same in both languages', () => {
  const { contents } = file('netlist', { r1: 1e6, r2: 4700 });
  expect(contents).toMatch(/^\.title [\n -~]*$/);
  expect(contents).toContain('R1 vcc disch 1e6\nR2 disch cap 4.7e3\nC cap 0 1e-5');
  expect(file('netlist', { r1: 1e6, r2: 4700 }, 'Test', 'es').contents).toBe(contents);
});

test('a monostable’s netlist measures no period', () => {
  expect(file('netlist', { circuit: 'mono' }).contents.match(/^\.meas tran \w+/gm)).toEqual([
    '.meas tran high',
  ]);
});

test.each([
  ['Monostable 109.9 µs', '555-Monostable-109.9-µs'],
  ['4,7 kΩ al 50 %', '555-4,7-kΩ-al-50-pct'],
  ['Мигалка 点滅器 ñ 💡', '555-Мигалка-点滅器-ñ-💡'],
  ['.5 s, 1/4 W, -5 V', '555-0.5-s-1∕4-W-−5-V'],
  ['../a\\b:c?\u202egpj', '555-a-b-c-gpj'],
])('the file for %j is named %j', (name, expected) => expect(fileName(name, '')).toBe(expected));

test.each(AWKWARD_NAMES)('the name %j stays text in every export', async (name) => {
  const shown = name.replace(/\s+/g, ' ');
  const [csv, text, netlist] = ['bomCsv', 'bomText', 'netlist'].map((kind) => file(kind, {}, name));
  expect(rowsOf(csv)).toHaveLength(7);
  expect(rowsOf(csv)[1][4]).toBe(/^[=+@-]/.test(name) ? `'${shown}` : shown);
  expect(text.contents.split('\n')[0]).toBe(`Bill of materials: ${shown}`);
  expect(netlist.contents.split('\n')[0]).toContain(shown);
  expect(netlist.contents.split('\n').slice(1)).toEqual(file('netlist', {}).contents.split('\n').slice(1));
  for (const each of [csv, text, netlist])
    expect(each.name).toMatch(/^555[^\s/\\:*?"<>|#%.]*\.(csv|txt|cir)$/);

  const tags = (html) => html.match(/<\/?\w+/g);
  expect(tags(await report(circuit(), name, 'en'))).toEqual(tags(await report(circuit(), 'Test', 'en')));
});

test('a PWM report has its filter', async () => {
  expect(await report(circuit({ circuit: 'diode' }), 'Test', 'en')).toMatch(/12 kΩ and 3\.3 µF hold ripple/);
});

test('no export of any circuit, stalled or exact, has a hole in it', async () => {
  const random = randomLcg(10);
  for (let run = 0; run < 200; run += 1) {
    const [tried, language] = [randomCircuit(random), run % 2 ? 'en' : 'es'];
    const design = { name: 'Test', analysis: analyse(tried), tolerances: usualTolerances(tried) };
    const texts = ['bomText', 'netlist'].map((kind) => textFile(kind, design, wordsIn(language)).contents);
    const html = await report(tried, 'Test', language, run % 4 ? {} : { rTolPct: 0, cTolPct: 0, tempMax: 0 });
    expect(
      [html, ...texts].join().match(/.{0,40}(NaN|Infinity|undefined|\{\{|\[object)/)?.[0],
    ).toBeUndefined();
  }
});

test('a BOM marks what is not sold, and no stock 1 % resistor', () => {
  const marked = [
    [{ c: 941.3e-12 }, 'C'],
    [{ pot: 37e3 }, 'P'],
    [{ r2: 17.5e3 }, 'R2'],
    [{ r2: 17.4e3 }, 'R2'],
    [{ pot: 25e3 }, 'P'],
  ];
  expect(marked.map((part) => described(...part).includes('non-standard'))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

test('with a measured C, the BOM and the report say which C they use', async () => {
  const { contents } = file('bomText', { measuredC: 12e-6 });

  for (const text of [contents, await report(circuit({ measuredC: 12e-6 }), 'Test', 'en')])
    expect(text).toContain('marked 10 µF, not the measured 12 µF');
});

test('a held trigger leaves no rounding noise in a report', async () => {
  expect(await report(circuit({ circuit: 'mono', trigger: 3 }), 'Test', 'en')).not.toMatch(/0\.0000\d+ %/);
});

import { randomLcg } from 'd3-random';
import { parse } from 'papaparse';
import { textFile } from '../../src/data/exports/files';
import { reportOf } from '../../src/data/exports/report';
import { analyse } from '../../src/data/timer/analyse';
import { runTolerance } from '../../src/data/timer/monteCarlo';
import { circuit, randomCircuit, wordsIn } from '../support/circuits';
import { AWKWARD_NAMES } from '../support/records';

const LIMITS = { rTolPct: 5, cTolPct: 10, tempMin: 0, tempMax: 70, tcRppm: 100, tcCppm: 200, runs: 100 };
const file = (kind, changes, name = 'Test', language = 'en') =>
  textFile(kind, analyse(circuit(changes)), name, wordsIn(language));
const rowsOf = ({ contents }) => parse(contents).data;
const report = async (tried, name, language, limits = LIMITS) =>
  reportOf(
    analyse(tried),
    await runTolerance(tried, limits, { random: randomLcg(9), now: () => 0 }),
    name,
    wordsIn(language),
  );

test.each([
  [{}, 'U1 NE555, R1 1 kΩ, R2 10 kΩ, C1 10 µF, C2 100 nF, C3 10 nF'],
  [{ mode: 'mono', r1: 100e3 }, 'U1 NE555, R1 100 kΩ, R2 10 kΩ, C1 10 µF, C2 100 nF, C3 10 nF'],
  [{ mode: 'pwm', vctl: 4, chip: 'TLC555' }, 'U1 TLC555, R1 1 kΩ, R2 10 kΩ, C1 10 µF, C2 100 nF, D1 1N4148'],
])('the BOM of %j lists all that is needed to build it', (changes, expected) => {
  const [, ...rows] = rowsOf(file('bomCsv', changes));
  expect(rows.map(([ref, , value]) => `${ref} ${value}`).join(', ')).toBe(expected);
});

test('a Spanish CSV keeps a decimal comma inside its cell', () => {
  expect(rowsOf(file('bomCsv', { r2: 4700 }, 'Prueba', 'es'))[3]).toEqual([
    'R2',
    '1',
    '4,7 kΩ',
    'Resistencia de temporización',
    'Prueba',
  ]);
});

test('a netlist is plain ASCII with exponents, and the same in both languages', () => {
  const { contents } = file('netlist', { r1: 1e6, r2: 4700 });
  expect(contents).toMatch(/^\.title Test[\n -~]*$/);
  expect(contents).toContain('R1 vcc disch 1e6\nR2 disch cap 4.7e3\nC1 cap 0 1e-5');
  expect(file('netlist', { r1: 1e6, r2: 4700 }, 'Test', 'es').contents).toBe(contents);
});

test.each(AWKWARD_NAMES)('the name %j stays text in every export', async (name) => {
  const shown = name.replace(/\s+/g, ' ');
  const [csv, text, netlist] = ['bomCsv', 'bomText', 'netlist'].map((kind) => file(kind, {}, name));
  expect(rowsOf(csv)).toHaveLength(7);
  expect(rowsOf(csv)[1][4]).toBe(/^[=+@-]/.test(name) ? `'${shown}` : shown);
  expect(text.contents.split('\n')[0]).toBe(`Bill of materials: ${shown}`);
  expect(netlist.contents.split('\n')[0]).toContain(shown);
  expect(netlist.contents.split('\n').slice(1)).toEqual(file('netlist', {}).contents.split('\n').slice(1));
  for (const each of [csv, text, netlist]) expect(each.name).toMatch(/^555[\w-]*\.(csv|txt|cir)$/);

  const tags = (html) => html.match(/<\/?\w+/g);
  expect(tags(await report(circuit(), name, 'en'))).toEqual(tags(await report(circuit(), 'Test', 'en')));
});

test('the report of any circuit, stalled or exact, has no hole in it', async () => {
  const random = randomLcg(10);
  for (let run = 0; run < 60; run += 1) {
    const limits = run % 4 ? LIMITS : { ...LIMITS, rTolPct: 0, cTolPct: 0, tempMax: 0 };
    expect(await report(randomCircuit(random), 'Test', run % 2 ? 'en' : 'es', limits)).not.toMatch(
      /NaN|Infinity|undefined|\{\{|\[object/,
    );
  }
});

import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { readMeasured } from '../../src/data/forms/signal';
import { RATE } from '../../src/data/forms/rules';
import { checklistOf } from '../../src/data/measuring/checklist';
import { pinReadings } from '../../src/data/measuring/pins';
import { diagnose, usableC } from '../../src/data/measuring/diagnose';
import { analyse } from '../../src/data/results/analyse';
import { answersOf } from '../../src/data/results/figures';
import { settledEntry } from '../../src/data/values/entry';
import builds from '../fixtures/measured.json';
import { circuit, errorPct, randomCircuit } from '../support/circuits';

const readingOf = ({ frequency, high, dutyPct }) => ({
  quantity: frequency ? 'frequency' : 'time',
  value: frequency ?? high,
  duty: dutyPct && { quantity: 'percent', value: dutyPct },
});
const settled = (text) => settledEntry({ text, mark: '.' }, { ...RATE, keepsDigits: true });
const typed = ({ topology }, rate, duty = '') =>
  readMeasured({ rate: settled(rate), duty: { text: duty, mark: '.' } }, topology).value;
const partsOf = ({ suspects }) => suspects.slice(0, 3).flatMap(({ parts }) => parts);
const names = ({ suspects }) => suspects.map(({ name }) => name);

test.each(builds)('$circuit with $r1 Ω and $c F ($source)', (build) => {
  const { circuit: id, chip, vcc, r1, r2 = 0, c, kind: dielectric } = build;
  const tried = circuit({ circuit: id, chip, vcc, r1, r2, c, dielectric });
  const found = diagnose(tried, build.typed ? typed(tried, ...build.typed) : readingOf(build));
  if (build.finding) expect(found.finding).toBe(build.finding);
  if (build.names) expect(found.suspects[0].parts.map(({ part }) => part)).toEqual(build.names);

  if (build.impliedC) expect(errorPct(found.impliedC, build.impliedC)).toBeLessThan(3);
  if (build.first) expect(names(found)[0]).toBe(build.first);
  if (build.includes) expect(names(found)).toContain(build.includes);
  if (build.not) expect(names(found)).not.toContain(build.not);
  for (const { frequency, ...resistors } of build.then ?? []) {
    const { real } = answersOf(analyse({ ...tried, ...resistors, measuredC: found.impliedC }));
    expect(errorPct(real.frequency, frequency)).toBeLessThan(5);
  }
});

test('a wiring mistake is not absorbed into C', () => {
  expect(diagnose(circuit(), readingOf({ frequency: 12, dutyPct: 91.6 })).objection).toBe('duty');
  expect(diagnose(circuit(), readingOf({ frequency: 12, dutyPct: 52 })).objection).toBeUndefined();
});

test.each([
  ['noCapacitor', {}, { frequency: 9e6 }],
  ['noCapacitor', {}, { frequency: 1e-5 }],
  ['noCapacitor', { r1: 22 }, { frequency: 7 }],
  ['control', { vctl: 1 }, { frequency: 7 }],
  ['trigger', { circuit: 'mono', trigger: 3 }, { high: 3.05 }],
])('%s stops %j from taking a C from %j', (objection, changes, reading) => {
  const found = diagnose(circuit(changes), readingOf(reading));
  expect([found.objection, found.finding, usableC(found)]).toEqual([objection, 'check', undefined]);
});

test('a reading that no one mistake explains lists only the load', () => {
  expect(names(diagnose(circuit(), readingOf({ frequency: 300, dutyPct: 8 })))).toEqual(['load']);
});

test('a held trigger is suspected only where it can hold the output', () => {
  const suspected = (id, high) =>
    names(diagnose(circuit({ circuit: id }), readingOf({ high }))).includes('trigger');
  expect([suspected('mono', 2.6), suspected('mono', 0.4), suspected('edge', 2.6)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('a second reading is judged against the measured C', () => {
  const tried = circuit({ circuit: 'edge', measuredC: 1e-6 });
  const reading = readingOf({ high: 1.1 });
  const { finding, suspects } = diagnose(tried, reading);
  expect([finding, ...suspects.slice(0, 2)]).toEqual([
    'check',
    { name: 'replaced', parts: [{ part: 'c', value: 10e-6 }] },
    { name: 'decade', parts: [{ part: 'r1', value: 1e6 }] },
  ]);
});

// By the formula, each reading is that of the build with the wrong part.
test.each([
  [{}, '73.2', '', { part: 'r2', value: 470 }],
  [{}, '3.43', '', { part: 'r1', value: 22e3 }],
  [{}, '3.2', '', { part: 'r2', value: 22e3 }],
  [{ r1: 10e3, r2: 47e3 }, '1.243', '59.44', { part: 'r1', value: 22e3 }],
  [{ r2: 100e3, c: 100e-9 }, '32.7', '50', { part: 'r2', value: 220e3 }],
  [{}, '3.9', '51.4', { part: 'r2', value: 18e3 }],
  [{ circuit: 'square', chip: 'TLC555', vcc: 5 }, '3150', '50', { part: 'r1', value: 2200 }],
])('in %j, %s Hz with a duty of "%s" names %j among the first three', (changes, rate, duty, wrong) => {
  const tried = circuit(changes);
  const found = diagnose(tried, typed(tried, rate, duty));
  expect([found.finding, partsOf(found)]).toEqual(['check', expect.arrayContaining([wrong])]);
});

test('a wrong R1 that stays within tolerance is no match, and so leads to the check', () => {
  const tried = circuit({ r1: 10e3, r2: 68e3, c: 10e-9 });
  const { finding, matches } = diagnose(tried, typed(tried, '910'));
  expect([finding, matches]).toEqual(['sound', undefined]);
});

test('a swap within tolerance is named where it fits better than the design, with or without the duty', () => {
  const tried = circuit({ r1: 10e3, r2: 12e3, c: 100e-9 });
  const named = (...reading) => names(diagnose(tried, typed(tried, ...reading))).includes('swapped');
  // The design gives 424 Hz at 64.7 %, and its swap 451 Hz at 68.75 %.
  expect([named('449.8'), named('449.8', '68.65'), named('424', '68.65')]).toEqual([true, true, true]);
  expect([named('400'), named('440', '64.7')]).toEqual([false, false]);
});

test('where the duty is not the resistors’, R1 leads and no other value of C is listed', () => {
  const tried = circuit({ r1: 10e3, r2: 47e3 });
  const found = diagnose(tried, typed(tried, '1.243', '59.44'));
  expect([found.objection, found.suspects[0].parts[0].part]).toEqual(['duty', 'r1']);
  expect(found.suspects.flatMap(({ parts }) => parts).filter(({ part }) => part === 'c')).toEqual([]);
});

test('a chosen kind excludes the causes that it cannot have', () => {
  const found = (dielectric, frequency) => diagnose(circuit({ dielectric }), readingOf({ frequency }));
  const tenfold = { part: 'c', value: 100e-6 };
  expect(partsOf(found('electrolytic', 0.687))).toContainEqual(tenfold);
  expect(partsOf(found('film', 0.687))).not.toContainEqual(tenfold);
  expect(['ceramic', 'film'].map((kind) => names(found(kind, 17)).includes('ceramic'))).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['6.00', '6.00 Hz'],
  ['1400', '1400 Hz'],
  ['0.35 s', '0.35 s'],
  ['4k70', '4.70 kHz'],
  ['2 min 45 s', '165 s'],
])('a reading of %s settles as %s, and stays so', (text, shown) => {
  expect([settled(text).text, settled(shown).text]).toEqual([shown, shown]);
});

test('6.00 is read more finely than 6', () => {
  // The formula gives 4.43 Hz, and 5.82 Hz with C 20 % and the resistors 5 % low: 3 % short of 6.
  const tried = circuit({ r2: 15.8e3 });
  expect(['6', '6.00'].map((text) => diagnose(tried, typed(tried, text)).finding)).toEqual([
    'sound',
    'check',
  ]);
});

test('a pulse shorter than the Designer’s trigger is said to match a brief one', () => {
  const found = (trigger) => diagnose(circuit({ circuit: 'mono', trigger }), readingOf({ high: 1.1 }));
  expect([found(3), found(0.1)]).toMatchObject([
    { matches: true, onBriefTrigger: true },
    { matches: true, onBriefTrigger: false },
  ]);
});

test('a measured C may since have been replaced, or may have been a leak', () => {
  const renewed = circuit({ r1: 10e3, r2: 4700, c: 1e-6, measuredC: 570e-9 });
  expect(names(diagnose(renewed, readingOf({ frequency: 74.3 })))[0]).toBe('replaced');
  // 11.85 MΩ across 100 µF gives 900 s on 4.7 MΩ, as 174 µF would, and 375 s on 2.7 MΩ.
  const leaky = circuit({ circuit: 'edge', chip: 'TLC555', r1: 2.7e6, c: 100e-6, measuredC: 174e-6 });
  expect(names(diagnose(leaky, readingOf({ high: 380 })))).toContain('leakage');
});

test('two equal resistors may both be wrong, whatever the duty', () => {
  const found = diagnose(circuit({ circuit: 'diode' }), readingOf({ frequency: 6401, dutyPct: 52.9 }));
  expect(names(found)).toContain('both-resistors');
});

test.each([11, 11.5])(
  'a pulse of %p s names both R and C as perhaps tenfold, and a held trigger after them',
  (high) => {
    const found = diagnose(circuit({ circuit: 'mono' }), readingOf({ high }));
    expect(found.suspects[0]).toEqual({
      name: 'decade',
      parts: [
        { part: 'r1', value: 1e6 },
        { part: 'c', value: 1e-4 },
      ],
    });
    expect(names(found).slice(-2)).toEqual(['trigger', 'load']);
  },
);

test('a reading that equals real parts matches, and lists no mistake', () => {
  const random = randomLcg(0.4);
  for (let run = 0; run < 300; run += 1) {
    const marked = randomCircuit(random, { ohms: [1e3, 1e6], changes: { vctl: undefined } });
    const tried = { ...marked, measuredC: run % 2 ? 2 * marked.c : undefined };
    const { real } = answersOf(analyse(tried));
    if (real)
      expect(
        diagnose(tried, readingOf({ frequency: real.frequency ?? undefined, high: real.high })),
      ).toMatchObject({ matches: true, suspects: [{ name: 'tolerance' }] });
  }
});

test('the square circuit puts no more on tolerance than C and R can give', () => {
  const tried = circuit({ circuit: 'square', vcc: 5 });
  const sound = range(200, 1000, 7)
    .map((frequency) => diagnose(tried, readingOf({ frequency })))
    .filter(({ finding }) => finding === 'sound');
  expect(sound.length).toBeGreaterThan(10);
  expect(Math.max(...sound.map(({ impliedC }) => errorPct(impliedC, tried.c)))).toBeLessThan(30);
});

test('a meter averages a fast output, and follows a slow one', () => {
  const averages = (c) => {
    const tried = circuit({ chip: 'TLC555', r1: 100e3, r2: 100e3, c });
    return Object.fromEntries(pinReadings(tried, analyse(tried)).map(({ name, average }) => [name, average]));
  };
  // High for ⅔ of 207.9 ms per µF. C averages 4.672 V as it rises and 4.328 V as it falls; DISCH is halfway to 9 V, then 0.
  expect(averages(100e-9)).toMatchObject({
    OUT: expect.closeTo(6, 1),
    THRES: expect.closeTo(4.557, 1),
    DISCH: expect.closeTo(4.557, 1),
    CONT: undefined,
  });
  expect(Object.values(averages(10e-6)).filter(Boolean)).toEqual([]);
});

test('the checklist starts with a hot chip, and names only this circuit’s parts', () => {
  const faults = (changes) => checklistOf(circuit(changes), false).flatMap(([, own]) => own);
  expect(faults({}).slice(0, 2)).toEqual(['reversedChip', 'noPullUp']);
  const ids = ['classic', 'square', 'edge', 'twin'];
  const having = (fault) => ids.filter((id) => faults({ circuit: id }).includes(fault));
  expect(['dischargePath', 'feedback', 'coupling', 'chargeDiode', 'leakage'].map(having)).toEqual([
    ['classic', 'twin'],
    ['square'],
    ['edge'],
    ['twin'],
    [],
  ]);
});

test('a reading that a sound electrolytic’s leak explains is within tolerance', () => {
  const timer = circuit({ circuit: 'mono', vcc: 12, r1: 1e6, c: 470e-6 });
  expect(diagnose(timer, { quantity: 'time', value: 720 }).finding).toBe('sound');
});

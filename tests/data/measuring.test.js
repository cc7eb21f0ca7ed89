import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { readSignal } from '../../src/data/forms/signal';
import { diagnose } from '../../src/data/measuring/diagnose';
import { analyse } from '../../src/data/timer/analyse';
import { answersOf } from '../../src/data/timer/figures';
import builds from '../fixtures/measured.json';
import { circuit, errorPct, randomCircuit } from '../support/circuits';

const readingOf = ({ frequency, high, dutyPct }) => ({
  quantity: frequency ? 'frequency' : 'time',
  value: frequency ?? high,
  duty: dutyPct && { quantity: 'percent', value: dutyPct },
});
const typed = ({ topology }, rate, duty) =>
  readSignal({ rate: { text: rate, mark: '.' }, duty: { text: duty, mark: '.' } }, topology).value;
const names = ({ suspects }) => suspects.map(({ name }) => name);

test.each(builds)('$circuit with $r1 Ω and $c F ($source)', (build) => {
  const { circuit: id, chip, vcc, r1, r2 = 0, c, kind: dielectric } = build;
  const tried = circuit({ circuit: id, chip, vcc, r1, r2, c, dielectric });
  const found = diagnose(tried, build.typed ? typed(tried, ...build.typed) : readingOf(build));
  if (build.finding) expect(found.finding).toBe(build.finding);
  if ('use' in build) expect(found.finding !== 'check').toBe(build.use);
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
  expect([found.objection, found.finding]).toEqual([objection, 'check']);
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
  expect(diagnose(tried, reading, ['r1', 'wiring']).finding).toBe('capacitor');
});

// By the formula, each is R2, or the square circuit's R, at another value. None moves the duty by 2 points.
test.each([
  [{ r2: 100e3, c: 100e-9 }, 32.7, 50, { part: 'r2', value: 220e3 }],
  [{}, 3.9, 51.4, { part: 'r2', value: 18e3 }],
  [{ circuit: 'square', chip: 'TLC555', vcc: 5 }, 3150, 50, { part: 'r1', value: 2200 }],
])('in %j, %p Hz at %p percent leaves %j in doubt', (changes, frequency, dutyPct, wrong) => {
  const { finding, suspects } = diagnose(circuit(changes), readingOf({ frequency, dutyPct }));
  expect([finding, suspects.flatMap(({ parts }) => parts)]).toEqual([
    'check',
    expect.arrayContaining([wrong]),
  ]);
});

test('a duty that either wrong resistor would have moved leaves only C', () => {
  const tried = circuit({ r1: 10e3, r2: 4700, c: 1e-6 });
  expect(diagnose(tried, readingOf({ frequency: 130, dutyPct: 75.7 })).finding).toBe('capacitor');
});

test('a measured C may since have been replaced, or may have been a leak', () => {
  const renewed = circuit({ r1: 10e3, r2: 4700, c: 1e-6, measuredC: 570e-9 });
  expect(names(diagnose(renewed, readingOf({ frequency: 74.3 })))[0]).toBe('replaced');
  // 11.85 MΩ across 100 µF gives 900 s on 4.7 MΩ, as 174 µF would, and 375 s on 2.7 MΩ.
  const leaky = circuit({ circuit: 'edge', chip: 'TLC555', r1: 2.7e6, c: 100e-6, measuredC: 174e-6 });
  expect(names(diagnose(leaky, readingOf({ high: 380 })))).toContain('leakage');
});

test('two equal resistors may both be wrong, whatever the duty', () => {
  const after = (...checked) =>
    diagnose(circuit({ circuit: 'diode' }), readingOf({ frequency: 6401, dutyPct: 52.9 }), checked);
  expect([after().finding, names(after())]).toEqual(['check', expect.arrayContaining(['both-resistors'])]);
  expect([after('r1').finding, after('r2').finding]).toEqual(['capacitor', 'capacitor']);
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
      ).toMatchObject({ within: 'match', suspects: [{ name: 'tolerance' }], notes: [] });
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

test('each tick drops its suspects, and all of them leave C', () => {
  const after = (...checked) =>
    diagnose(circuit({ r2: 47e3, c: 100e-9 }), readingOf({ frequency: 1360 }), checked);
  expect([after().finding, after('r1', 'wiring').finding, after('r2').finding]).toEqual([
    'check',
    'check',
    'capacitor',
  ]);
  expect(after('r1', 'r2', 'wiring').notes).toMatchObject([{ name: 'load' }]);
});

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
  expect(diagnose(tried, reading).suspects[0]).toEqual({
    name: 'decade',
    parts: [{ part: 'r1', value: 1e6 }],
  });
  expect(diagnose(tried, reading, ['r1', 'wiring']).finding).toBe('capacitor');
});

test('a duty drops a resistor of another value only where it tells that from a wrong C', () => {
  // By the formula, 220 kΩ for an R2 of 100 kΩ moves the duty from 50.2 to 50.1 %, and 47 kΩ for 10 kΩ from 52.4 to 50.5 %.
  const alike = diagnose(circuit({ r2: 100e3, c: 100e-9 }), readingOf({ frequency: 32.7, dutyPct: 50 }));
  expect([alike.finding, alike.suspects[0].parts]).toEqual([
    'check',
    [
      { part: 'r2', value: 220e3 },
      { part: 'c', value: 220e-9 },
    ],
  ]);
  const findingAt = (dutyPct) => diagnose(circuit(), readingOf({ frequency: 1.5, dutyPct })).finding;
  expect([findingAt(49), findingAt(50.5), findingAt(52)]).toEqual(['check', 'check', 'capacitor']);
});

test('two equal resistors may both be wrong, whatever the duty', () => {
  const found = diagnose(circuit({ circuit: 'diode' }), readingOf({ frequency: 6401, dutyPct: 52.9 }));
  expect([found.finding, names(found)]).toEqual(['check', expect.arrayContaining(['both-resistors'])]);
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

import { diagnose } from '../../src/data/measuring/diagnose';
import { analyse } from '../../src/data/timer/analyse';
import { answersOf } from '../../src/data/timer/figures';
import builds from '../fixtures/measured.json';
import { circuit, errorPct } from '../support/circuits';

const readingOf = ({ frequency, high, dutyPct }) => ({
  quantity: frequency ? 'frequency' : 'time',
  value: frequency ?? high,
  duty: dutyPct && { quantity: 'percent', value: dutyPct },
});
const names = ({ suspects }) => suspects.map(({ name }) => name);

test.each(builds)('$circuit with $r1 Ω and $c F ($source)', (build) => {
  const { circuit: id, chip, vcc, r1, r2 = 0, c, kind: dielectric } = build;
  const tried = circuit({ circuit: id, chip, vcc, r1, r2, c, dielectric });
  const found = diagnose(tried, readingOf(build));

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
  expect([found.objection, found.impliedC]).toEqual([objection, undefined]);
});

test('a reading that no one mistake explains lists nothing', () => {
  expect(names(diagnose(circuit(), readingOf({ frequency: 300, dutyPct: 8 })))).toEqual([]);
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

test('a second reading is judged against the marking, and not against the first', () => {
  const reading = readingOf({ frequency: 6 });
  expect(diagnose(circuit({ measuredC: 47e-6 }), reading)).toEqual(diagnose(circuit(), reading));
});

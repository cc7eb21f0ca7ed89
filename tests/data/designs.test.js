import { circuitFormOf, readDesigner } from '../../src/data/designer/form';
import { startingForm } from '../../src/data/designer/edits';
import { resultsOf } from '../../src/data/designer/results';
import { checkedCircuitOf, contentsOf, isUnchanged, withDesign } from '../../src/data/saved/designs';
import { SETTINGS } from '../../src/data/saved/formats';
import first from '../fixtures/stored-1.0.json';
import second from '../fixtures/stored-1.1.json';
import third from '../fixtures/stored-1.2.json';
import fourth from '../fixtures/stored-1.3.json';
import { design as stored } from '../support/records';

const opened = (design) => withDesign(startingForm(SETTINGS.empty), design);

test('designs of release 1.0 open as the circuits that they were', () => {
  expect(first.designs.map((design) => readDesigner(opened(design)).value)).toMatchObject([
    { topology: { id: 'classic' }, r1: 1000, r2: 10e3, c: 10e-6, pot: 0, vctl: undefined },
    { topology: { id: 'mono' }, half: 'B', vcc: 12, r1: 100e3, r2: 0, pot: 0, trigger: undefined },
    { topology: { id: 'diode' }, vctl: 2.5, c: 100e-9, pot: 0 },
  ]);
});

test.each([...first.designs, ...second.designs, ...fourth.designs])(
  '“$name” is saved again as it was opened',
  (design) => {
    const { id, name, createdAt, updatedAt, ...contents } = design;
    const form = opened(design);
    const [circuit, own] = [readDesigner(form).value, circuitFormOf(form)];
    expect(contentsOf(circuit, own)).toEqual(contents);
    expect(isUnchanged(design, circuit, own)).toBe(true);
  },
);

describe.each([1e-300, 1e-15, 1e15, 1e300])('a stored value of %p', (absurd) => {
  test.each(['vcc', 'r1', 'r2', 'c', 'pot', 'pwmControl', 'load'])(
    'as %s opens, and is not calculated with',
    (field) => {
      const design = stored(0, { lead: 'real', [field]: absurd });
      expect([checkedCircuitOf(design), resultsOf(opened(design)).analysis]).toEqual([undefined, undefined]);
    },
  );

  test('as the measured C is not used', () => {
    expect(checkedCircuitOf(stored(0, { measuredC: absurd }))).toMatchObject({
      c: 10e-6,
      measuredC: undefined,
    });
  });
});

test('every design that a release stored is in range', () => {
  expect(
    [first, second, third, fourth]
      .flatMap(({ designs }) => designs)
      .filter((each) => !checkedCircuitOf(each)),
  ).toEqual([]);
});

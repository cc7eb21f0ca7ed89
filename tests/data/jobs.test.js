import { range } from 'd3-array';
import { TOPOLOGIES } from '../../src/data/circuits/table';
import { startingForm } from '../../src/data/designer/edits';
import { withSolved } from '../../src/data/designer/rows';
import { createDesignerStore } from '../../src/data/designer/store';
import { bomOf } from '../../src/data/exports/bom';
import { usualTolerances } from '../../src/data/forms/tolerance';
import { envelopeText } from '../../src/data/locales/toleranceSummary';
import { analyse } from '../../src/data/results/analyse';
import { pwmFilter } from '../../src/data/results/pwmFilter';
import { SETTINGS } from '../../src/data/saved/formats';
import { problemOf } from '../../src/data/solving/problem';
import { solveValue } from '../../src/data/solving/solveValue';
import { timesOf } from '../../src/data/timer/times';
import { cornersOf } from '../../src/data/tolerance/corners';
import { trackOf } from '../../src/data/traces/playback';
import { scopeOf } from '../../src/data/traces/scope';
import { circuit, wordsIn } from '../support/circuits';

const words = wordsIn('en');
const bomLine = (tried, ref) =>
  bomOf({ name: 'Test', analysis: analyse(tried), tolerances: usualTolerances(tried) }, words).find(
    (line) => line.ref === ref,
  ).description;

test('a 12 Ω motor on 12 V calls for 1 A, whatever the chip can give, and is ordered by its voltage alone', () => {
  const tried = circuit({ circuit: 'twin', chip: 'TLC555', vcc: 12, load: 12, coil: true });
  expect(analyse(tried).warnings).toContainEqual(expect.objectContaining({ reason: 'chip', actual: 1 }));
  expect(bomLine(tried, 'RL')).toMatch(/12 V[^,]*$/);
});

test.each([
  ['ground', true],
  ['supply', false],
])('the lamp follows a relay to %s', (loadTo, whileHigh) => {
  const scope = scopeOf(analyse(circuit({ circuit: 'button', load: 160, coil: true, loadTo })));
  expect(trackOf(scope, scope.duration, 1).lampWhileHigh).toBe(whileHigh);
});

test('the envelope of a ten-minute timer says that it leaves out the leak', () => {
  const tried = circuit({ circuit: 'button', vcc: 12, r1: 1e6, c: 560e-6 });
  expect(envelopeText(tried, cornersOf(tried, usualTolerances(tried)), words)).toMatch(/leave out C’s leak/);
});

test('no standard value is offered that is further off than the fitted one', () => {
  const tried = circuit({ r1: 3300, r2: 30e3, c: 47e-9, measuredC: 52.4e-9 });
  const problem = problemOf({ circuit: tried, empty: [] }, 'real', 'E24');
  expect(solveValue(problem, { quantity: 'frequency', value: 440 }, 'r2').standard).toEqual([]);
});

test('a dimmer’s filter holds the ripple to 1 % wherever the pot is then turned', () => {
  const at = (wiper) => circuit({ circuit: 'dimmer', vcc: 12, c: 22e-9, wiper });
  const { ohms, farads } = pwmFilter(at(1), timesOf(analyse(at(1)).real));
  for (const wiper of range(0, 1, 0.03)) {
    const [high, low] = Object.values(timesOf(analyse(at(wiper)).real)).map(
      (time) => -Math.expm1(-time / (ohms * farads)),
    );
    expect((high * low) / (high + low - high * low)).toBeLessThanOrEqual(0.01);
  }
});

test('a resistance that is not sold is ordered as two', () => {
  expect(bomLine(circuit({ circuit: 'mono', r1: 45.4e3 }), 'R')).toContain('43 kΩ and 2.4 kΩ in series');
});

test('undoing a row that moved to another tab returns to the first, and redo moves again', () => {
  const designer = createDesignerStore(startingForm(SETTINGS.empty));
  designer.edit((form) => withSolved(form, { ...circuit(), topology: TOPOLOGIES.diode }));
  const modes = ['undo', 'redo', 'undo'].map((key) => (designer[key](), designer.getState().mode));
  expect(modes).toEqual(['astable', 'pwm', 'astable']);
});

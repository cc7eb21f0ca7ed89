import { range } from 'd3-array';
import type { Circuit, PartName } from '../../types/circuit';
import type { Analysis } from '../../types/timer';
import { fittedParts } from '../parts/timingParts';
import { RESULT_DIGITS } from '../values/format';
import { figuresOf } from './figures';

/** One line of the formula. Its operands are rounded to `digits`, and still give the result as it is shown. */
interface Line {
  readonly result: number;
  readonly operands: readonly number[];
  readonly digits: number;
}

/** A logarithm, times a sum of resistances, times C. */
export interface PhaseStep extends Line {
  readonly name: 'high' | 'low';
  /** What the logarithm is of. Absent where a control voltage sets it. */
  readonly ratio?: number;
  readonly resistors: readonly { readonly part: PartName; readonly share: number }[];
}

/** A figure that follows from the times before it. */
export interface CycleStep extends Line {
  readonly name: 'period' | 'frequency' | 'duty';
}

const MOST_DIGITS = 12;

function line(result: number, exact: number[], calculate: (first: number, second: number) => number): Line {
  const rounded = (digits: number): number[] => exact.map((operand) => Number(operand.toPrecision(digits)));
  const holds = (digits: number): boolean => {
    const [first = 0, second = 0] = rounded(digits);
    return calculate(first, second).toPrecision(RESULT_DIGITS) === result.toPrecision(RESULT_DIGITS);
  };
  const digits = range(RESULT_DIGITS + 1, MOST_DIGITS).find(holds) ?? MOST_DIGITS;
  return { result, operands: rounded(digits), digits };
}

function phase(circuit: Circuit, name: PhaseStep['name'], time: number, ratio?: number): PhaseStep {
  const { ohms } = circuit.topology;
  const path = name === 'high' ? 'charge' : 'discharge';
  const resistors = fittedParts(circuit)
    .map((part) => ({ part, share: ohms({ ...circuit, r1: 0, r2: 0, pot: 0, [part]: 1 })[path] }))
    .filter(({ share }) => share > 0);
  const tau = ohms(circuit)[path] * circuit.c;
  return { name, ratio, resistors, ...line(time, ratio ? [Math.log(ratio)] : [], (log) => log * tau) };
}

/** The formula, line by line, as someone with a calculator would work it. */
export function stepsOf({ circuit, formula }: Analysis): (PhaseStep | CycleStep)[] {
  const { oneShot } = circuit.topology;
  const { high, low, period, frequency, duty } = figuresOf(circuit, formula);
  const usualRatio = oneShot ? 3 : 2;
  const charging = phase(circuit, 'high', high, circuit.vctl === undefined ? usualRatio : undefined);
  if (oneShot) return [charging];
  const phases = [charging, phase(circuit, 'low', low!, 2)];
  // A pot at its end can leave no resistance at all, and so no period to divide by.
  if (period === 0) return phases;
  return [
    ...phases,
    { name: 'period', ...line(period!, [high, low!], (up, down) => up + down) },
    { name: 'frequency', ...line(frequency!, [period!], (whole) => 1 / whole) },
    { name: 'duty', ...line(duty!, [high, period!], (up, whole) => (100 * up) / whole) },
  ];
}

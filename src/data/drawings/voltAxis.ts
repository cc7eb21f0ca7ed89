import { sort } from 'd3-array';
import type { Label } from '../../types/drawing';
import type { Scope, Trace } from '../../types/scope';
import type { Answer } from '../../types/timer';
import type { NumberStyle } from '../../types/values';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { formatRough } from '../values/format';
import { AXIS_TEXT } from './axis';
import type { Lanes } from './lanes';
import { labelStyle } from './shapes';
import { ANSWER_INKS } from './traceKey';

const note = labelStyle(AXIS_TEXT, 'muted');
const name = labelStyle(AXIS_TEXT, 'text');

/** The levels at which the output switches. */
export function switchingLevels({ circuit }: Scope): { volts: number; name: string }[] {
  const driven = circuit.vctl !== undefined;
  const upper = { volts: thresholdVolts(circuit), name: driven ? 'Vctl' : '⅔ Vcc' };
  return circuit.topology.oneShot
    ? [upper]
    : [upper, { volts: triggerVolts(circuit), name: driven ? '½ Vctl' : '⅓ Vcc' }];
}

/** The answers whose output levels are worth a label, the formula's first. */
const labelled = ([lead, other]: readonly Trace[], vcc: number): Trace[] =>
  other && Math.abs(lead!.volts.high - other.volts.high) > 0.02 * vcc
    ? sort([lead!, other], ({ answer }) => answer)
    : [lead!];

/** The labels that end at `x`, left of the lanes. Where two would collide, the earlier one is kept. */
export function voltLabels(
  scope: Scope,
  traces: readonly Trace[],
  { titled, trigger, output, capacitor }: Lanes,
  x: number,
  style: NumberStyle,
): Label[] {
  const text = (volts: number): string => formatRough(Math.round(100 * volts) / 100, 'voltage', style);
  const levels = switchingLevels(scope).map((level) => ({
    ...level,
    y: Math.min(capacitor.y(level.volts), capacitor.bottom - 8),
  }));
  const inked = (answer: Answer, volts: number, y: number): Label =>
    labelStyle(AXIS_TEXT, ANSWER_INKS[answer])(text(volts), x, y, 'end');
  const highs = titled ? labelled(traces, scope.circuit.vcc) : [scope.lead];
  const wanted = [
    ...levels.map(({ volts, y }) => note(text(volts), x, y + 11, 'end')),
    ...levels.map((level) => name(level.name, x, level.y - 1, 'end')),
    ...highs.map(({ answer, volts }, index) =>
      inked(
        answer,
        volts.high,
        highs.length === 1
          ? output.y(volts.high) + 4
          : Math.max(output.y(volts.high) + 4 * index, output.top + 12 * index),
      ),
    ),
    inked(highs.at(-1)!.answer, highs.at(-1)!.volts.low, output.y(highs.at(-1)!.volts.low) + 4),
    ...(trigger && !titled ? [note('TRIG', x, trigger.top + 4, 'end')] : []),
    ...[0, scope.circuit.vcc]
      .filter((volts) => volts >= capacitor.bottomVolts && volts <= capacitor.topVolts)
      .map((volts) => note(text(volts), x, capacitor.y(volts) + 2, 'end')),
  ];
  return wanted.reduce<Label[]>(
    (placed, label) =>
      placed.every(({ y }) => Math.abs(y - label.y) > AXIS_TEXT) ? [...placed, label] : placed,
    [],
  );
}

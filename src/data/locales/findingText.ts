import { groups, sort } from 'd3-array';
import type { Circuit } from '../../types/circuit';
import type { OffPart, Suspect } from '../../types/measuring';
import type { Analysis } from '../../types/timer';
import type { ChipPin } from '../../types/wiring';
import { tolerancePctOf } from '../timer/capacitors';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { refOf } from '../timer/parts';
import { timingOf } from '../timer/times';
import { formatChange, formatPart, formatRough } from '../values/format';
import { partText } from './names';
import type { Words } from './words';

const eitherOf = (
  parts: readonly OffPart[],
  { topology }: Circuit,
  words: Words,
): Record<'parts' | 'values', string> => ({
  parts: parts.map(({ part }) => refOf(part, topology)).join(words.t('measured.or')),
  values: parts
    .map(({ part, value }) => partText(part, Number(value.toPrecision(3)), words))
    .join(words.t('measured.or')),
});

/** "R or C may be ten times too large: 1 MΩ or 100 µF." */
function decadeText(parts: readonly OffPart[], circuit: Circuit, words: Words): string {
  const { t } = words;

  const byPower = groups(parts, ({ part, value }) => Math.round(Math.log10(value / circuit[part])));
  return sort(byPower, ([power]) => Math.abs(power))
    .map(([power, own]) =>
      t(power > 0 ? 'measured.tooLarge' : 'measured.tooSmall', {
        ...eitherOf(own, circuit, words),
        times: t(`measured.power${Math.abs(power) as 1 | 2 | 3}`),
      }),
    )
    .join(' ');
}

/** What the mistake would be, and how to check it. */
export const suspectText = ({ name, parts }: Suspect, circuit: Circuit, words: Words): string =>
  words.t(`suspect.${name === 'tolerance' && circuit.pot > 0 ? 'toleranceWithPot' : name}`, {
    which: name === 'decade' ? decadeText(parts, circuit, words) : '',
    ...eitherOf(parts, circuit, words),
    pct: formatPart(tolerancePctOf(circuit), 'percent', words.style),
    chip: circuit.chip.name,
  });

/** How far a capacitance is from C's marking. */
export function offText(farads: number, { c }: Circuit, words: Words): string {
  const { t, style } = words;
  const [factor, marked] = [farads / c, partText('c', c, words)];
  return factor < 2
    ? t('measured.off', { change: formatChange(Number((100 * (factor - 1)).toFixed(1)), style), marked })
    : t('measured.times', { factor: formatRough(factor, 'count', style), marked });
}

/** What a meter reads on a pin of a sound build. A monostable is at rest. */
export function pinText({ net }: ChipPin, analysis: Analysis, { t, style }: Words): string {
  const { circuit } = analysis;
  const { oneShot, fedFromOutput } = circuit.topology;
  const volts = (value: number): string => formatRough(Math.round(10 * value) / 10, 'voltage', style);
  const swings = (from: number, to: number): string =>
    t('notRunning.swings', { from: volts(from), to: volts(to) });
  const { outputVolts } = timingOf(analysis, 'real') ?? analysis.formula;
  switch (net) {
    case 'gnd':
      return volts(0);
    case 'ctl':
      return volts(thresholdVolts(circuit));
    case 'out':
      return oneShot
        ? t('notRunning.pulses', { from: volts(outputVolts.low), to: volts(outputVolts.high) })
        : swings(outputVolts.low, outputVolts.high);
    case 'cap':
      return oneShot
        ? t('notRunning.pulses', { from: volts(0), to: volts(thresholdVolts(circuit)) })
        : swings(triggerVolts(circuit), thresholdVolts(circuit));
    case 'disch':
      return t(fedFromOutput ? 'notRunning.free' : 'notRunning.discharge');
    default:
      return volts(circuit.vcc);
  }
}

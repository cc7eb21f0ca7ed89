import type { Circuit } from '../../types/circuit';
import type { Figures } from '../../types/timer';
import { refOf } from '../parts/timingParts';
import type { CycleStep, PhaseStep } from '../results/steps';
import { formatPart, formatTo, unitFor } from '../values/format';
import { figureLabel, figureText, partText } from './names';
import type { Words } from './words';

interface Sum {
  readonly symbols: string;
  readonly values: string;
}

interface StepText extends Sum {
  readonly name: keyof Figures;
  readonly label: string;
  readonly result: string;
}

const grouped = (terms: string[]): string =>
  terms.length > 1 ? `(${terms.join(' + ')})` : (terms[0] ?? '0');

function logarithmText({ ratio, operands, digits }: PhaseStep, circuit: Circuit, { style }: Words): Sum {
  if (ratio) return { symbols: `ln ${ratio}`, values: formatTo(digits)(operands[0], 'count', style) };
  const driven = (supply: string, control: string): string =>
    `ln(${circuit.topology.oneShot ? supply : `(${supply} − ${control} / 2)`} / (${supply} − ${control}))`;
  const volts = (value?: number): string => formatPart(value, 'voltage', style);
  return { symbols: driven('Vcc', 'Vctl'), values: driven(volts(circuit.vcc), volts(circuit.vctl)) };
}

function phaseText(step: PhaseStep, circuit: Circuit, words: Words): Sum {
  const { topology, c } = circuit;
  const log = logarithmText(step, circuit, words);
  const terms = step.resistors.map(({ part, share }) => {
    const of = share < 1 ? `${formatPart(share, 'count', words.style)} × ` : '';
    return { symbol: of + refOf(part, topology), value: of + partText(part, circuit[part], words) };
  });
  const symbol = topology.oneShot ? 'T' : words.t(`working.${step.name}`);
  return {
    symbols: `${symbol} = ${log.symbols} × ${grouped(terms.map((term) => term.symbol))} × C`,
    values: `${log.values} × ${grouped(terms.map((term) => term.value))} × ${partText('c', c, words)}`,
  };
}

function cycleText({ name, operands, digits }: CycleStep, { t, style }: Words): Sum {
  // In one unit, the times can be typed as they stand.
  const unit = unitFor(Math.max(...operands), 'time', style.units);
  const [first, second] = operands.map((time) => formatTo(digits)(time, 'time', style, unit));
  return {
    period: { symbols: `T = ${t('working.high')} + ${t('working.low')}`, values: `${first} + ${second}` },
    frequency: { symbols: 'f = 1 / T', values: `1 / ${first}` },
    duty: { symbols: `${t('working.high')} / T`, values: `${first} / ${second}` },
  }[name];
}

/** The formula's steps, with the circuit's own values in them. */
export const workingSteps = (
  steps: readonly (PhaseStep | CycleStep)[],
  circuit: Circuit,
  words: Words,
): StepText[] =>
  steps.map((step) => ({
    name: step.name,
    label: figureLabel(step.name, circuit.topology, words),
    ...('resistors' in step ? phaseText(step, circuit, words) : cycleText(step, words)),
    result: figureText(step.name, step.result, words.style),
  }));

/** What the steps' symbols stand for. */
export const symbolsText = ({ topology, vctl }: Circuit, { t }: Words): string =>
  [
    t(topology.oneShot ? 'working.pulseSymbols' : 'working.symbols'),
    vctl !== undefined && t('working.control'),
  ]
    .filter(Boolean)
    .join(' ');

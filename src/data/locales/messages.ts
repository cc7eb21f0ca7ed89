import type { Scope } from '../../types/scope';
import type { Analysis, Circuit, Figures, Mode, PartName, Times, Timing, Warning } from '../../types/timer';
import type { ColourCode, FieldRule, NumberStyle, Quantity, Series, TextProblem } from '../../types/values';
import type { WiredPart } from '../../types/wiring';
import { STANDS_OUT_PCT } from '../timer/analyse';
import { formulaTimes } from '../timer/formula';
import { pwmFilter } from '../timer/pwmFilter';
import { dutyPct, measure, measureQuantity, timesOf } from '../timer/times';
import { wiringOf } from '../timer/wiring';
import { formatPart, formatResult, formatRounded, withMark } from '../values/format';
import { MAX_TEXT_LENGTH } from '../values/parse';
import type { Words } from './words';

export const FIGURE_QUANTITIES: Readonly<Record<keyof Figures, Quantity>> = {
  frequency: 'frequency',
  duty: 'percent',
  period: 'time',
  high: 'time',
  low: 'time',
  firstHigh: 'time',
  tauCharge: 'time',
  tauDischarge: 'time',
  supplyDischarging: 'current',
  supplyAverage: 'current',
  outputAverage: 'voltage',
};

export const mainFigure = (mode: Mode): 'high' | 'frequency' => (mode === 'mono' ? 'high' : 'frequency');

/** The figures that a mode has, with the main one first. */
export const figureNames = (mode: Mode): (keyof Figures)[] =>
  mode === 'mono'
    ? ['high', 'tauCharge', 'tauDischarge', 'supplyDischarging', 'supplyAverage']
    : (Object.keys(FIGURE_QUANTITIES) as (keyof Figures)[]).filter(
        (name) => name !== 'outputAverage' || mode === 'pwm',
      );

export function figureLabel(name: keyof Figures, mode: Mode, { t }: Words): string {
  const differs = name === 'high' || name === 'supplyDischarging' || name === 'supplyAverage';
  return mode === 'mono' && differs ? t(`monoFigure.${name}`) : t(`figure.${name}`);
}

export const partLabel = (part: PartName, mode: Mode): string =>
  mode === 'mono' && part === 'r1' ? 'R' : part.toUpperCase();

export const partValue = (part: WiredPart, style: NumberStyle, format = formatPart): string =>
  part.kind === 'diode'
    ? part.model
    : format(part.value, part.kind === 'resistor' ? 'resistance' : 'capacitance', style);

export const chipText = ({ chip, half }: Pick<Circuit, 'chip' | 'half'>): string =>
  chip.dual ? `${chip.name} ${half}` : chip.name;

/** "Astable · NE555 · 9 V" */
export const setupText = (
  circuit: Pick<Circuit, 'mode' | 'chip' | 'half' | 'vcc'>,
  { t, style }: Words,
): string =>
  [t(`mode.${circuit.mode}`), chipText(circuit), formatPart(circuit.vcc, 'voltage', style)].join(' · ');

/** "6.870 Hz · 52.38 %", or a monostable's pulse. */
export function timesText(mode: Mode, times: Times, { style }: Words): string {
  const main = formatResult(measure(mode, times), measureQuantity(mode), style);
  return mode === 'mono' ? main : `${main} · ${formatResult(dutyPct(times), 'percent', style)}`;
}

export const bandsText = ({ bands }: ColourCode, { t }: Words): string =>
  bands.map((band) => t(`colour.${band}`)).join('-');

/** Names the cause, and the allowed range wherever that helps. */
export function problemText(problem: TextProblem | undefined, rule: FieldRule, { t, style }: Words): string {
  const part = (value: number): string => formatPart(value, rule.quantity, style);
  const range = t('problem.range', { min: part(rule.min), max: part(rule.max) });
  switch (problem?.code) {
    case undefined:
      return `${t('problem.required')} ${range}`;
    case 'ambiguous':
      return t('problem.ambiguous', { first: part(problem.readings[0]), second: part(problem.readings[1]) });
    case 'unit':
      return `${t('problem.unit', { text: problem.text })} ${range}`;
    case 'tooLong':
      return t('problem.tooLong', { limit: MAX_TEXT_LENGTH });
    case 'separators':
      return `${t('problem.separators', { example: withMark('4.7', style.mark) })} ${range}`;
    default:
      return `${t(`problem.${problem!.code}`)} ${range}`;
  }
}

/** One line on how real parts compare with the formula. */
export function verdictText({ circuit, real, departure }: Analysis, { t, style }: Words): string {
  if (real.kind === 'stalled')
    return t(circuit.mode === 'mono' ? 'verdict.neverTimesOut' : 'verdict.neverOscillates');
  if (!departure) return t('verdict.agrees', { limit: STANDS_OUT_PCT });
  const { cause, figure, pct } = departure;
  const change = formatRounded(Number(Math.abs(pct).toPrecision(3)), 'percent', style);
  const up = pct > 0;
  const way = figure === 'frequency' ? (up ? 'faster' : 'slower') : up ? 'longer' : 'shorter';
  return `${t(`verdict.${way}`, { change })}: ${t(`cause.${cause}`)}`;
}

export function warningText(warning: Warning, { mode, chip }: Circuit, { t, style }: Words): string {
  const rounded = (value: number, quantity: Quantity): string =>
    formatRounded(Number(value.toPrecision(3)), quantity, style);
  const names = { chip: chip.name, r: partLabel('r1', mode) };
  switch (warning.code) {
    case 'low-resistance':
      return t('warning.lowResistance');
    case 'power': {
      const quantity = warning.reason === 'pin' ? 'current' : 'power';
      return t(`warning.${warning.reason}`, {
        ...names,
        actual: rounded(warning.actual, quantity),
        limit: rounded(warning.limit, quantity),
      });
    }
    case 'too-fast':
      return t(`warning.${warning.reason}`, {
        ...names,
        limit: rounded(warning.limit, measureQuantity(mode)),
      });
    case 'chip-leakage':
      return t('warning.chipLeakage', { ...names, limit: rounded(warning.limit, 'resistance') });
    case 'capacitor-leakage':
      return t('warning.capacitorLeakage', {
        leakage: rounded(warning.leakage, 'current'),
        charging: rounded(warning.charging, 'current'),
      });
    case 'stalls':
      return `${t(mode === 'mono' ? 'verdict.neverTimesOut' : 'verdict.neverOscillates')}. ${t(`warning.${warning.reason}`, names)}`;
  }
}

export function filterText(timing: Timing, { t, style }: Words): string {
  const filter = pwmFilter(timesOf(timing));
  if (!filter) return t('designer.noFilter');
  return t('designer.filter', {
    r: formatPart(filter.ohms, 'resistance', style),
    c: formatPart(filter.farads, 'capacitance', style),
    settling: formatResult(filter.settling, 'time', style),
  });
}

/** What someone building the circuit needs to know besides the drawing. */
export function buildNotes(circuit: Circuit, { t }: Words): string[] {
  const { sparePins } = wiringOf(circuit);
  const tied = (net: string): string =>
    sparePins
      .filter((pin) => pin.net === net)
      .map(({ number }) => number)
      .join(t('schematic.and'));
  return [
    ...(circuit.chip.dual ? [t('schematic.spareHalf', { ground: tied('gnd'), supply: tied('vcc') })] : []),
    ...(circuit.mode === 'mono' ? [t('schematic.trigger')] : []),
    ...(circuit.vctl === undefined ? [] : [t('schematic.control')]),
    t('schematic.decoupling'),
  ];
}

/** The graph, for someone who cannot see it. */
export function scopeText({ circuit, traces: [{ cycle }] }: Scope, { t, style }: Words): string {
  const [high, low] = cycle.map(({ duration }) => formatResult(duration, 'time', style)) as [string, string];
  const [from, to] = cycle.map(({ arcs }) => formatRounded(arcs[0]!.from, 'voltage', style)) as [
    string,
    string,
  ];
  return t(circuit.mode === 'mono' ? 'graph.oneShot' : 'graph.oscillator', { high, low, from, to });
}

/** What a circuit is called until the user names it. */
export const defaultName = (circuit: Circuit, words: Words): string => {
  const { mode } = circuit;
  const main = measure(mode, formulaTimes(circuit));
  return `${words.t(`mode.${mode}`)} ${formatRounded(main, measureQuantity(mode), words.style)}`;
};

export const seriesName = (series: Series, { t }: Words): string =>
  series === 'none' ? t('series.none') : series;

import type { Circuit } from '../../types/circuit';
import type { Scope } from '../../types/scope';
import type { Analysis, PwmFilter, Spread, Terms } from '../../types/timer';
import { wiringOf } from '../circuits/wiring';
import { inTermsOf } from '../timer/target';
import { cycleTime, timesOf, usualTerms } from '../timer/times';
import { formatEnds, formatPart, formatResult, formatRough, formatRounded } from '../values/format';
import { mainFigureText, partText } from './names';
import { stallText } from './warningText';
import type { Words } from './words';

/** From this on, a factor is easier to picture than a percentage. */
const AS_FACTOR_PCT = 900;

/** One line on the figure in which real parts are furthest from the formula, and why. */
export function verdictText({ circuit, real, departure }: Analysis, words: Words): string {
  const { t, style } = words;
  if (!departure) return real.kind === 'stalled' ? stallText(circuit, words) : t('verdict.unknown');
  const { cause, figure, pct } = departure;
  const size = Math.abs(pct);
  const change =
    size < AS_FACTOR_PCT
      ? formatRough(
          size < 10 ? Number(size.toPrecision(size < 1 ? 2 : 3)) : Math.round(size),
          'percent',
          style,
        )
      : `${formatRough(1 + size / 100, 'count', style)}×`;
  const name = circuit.topology.oneShot ? 'pulse' : figure;
  const key = pct === Infinity ? 'notZero' : (`${name}.${pct > 0 ? 'up' : 'down'}` as const);
  return t(`verdict.${key}`, { change, cause: t(`cause.${cause}`) });
}

/** What the capacitor's tolerance and leak do to real parts, or the measurement that has replaced it. */
export function spreadText(
  { circuit, real }: Analysis,
  spread: Spread | undefined,
  words: Words,
  terms?: Terms,
): string {
  const { t, style } = words;
  const { topology, measuredC } = circuit;
  if (measuredC) return t('verdict.measured', { c: partText('c', measuredC, words) });
  if (!spread || real.kind !== 'running') return '';
  const told = terms ?? usualTerms(topology, timesOf(real));
  const quantity = told.main === 'frequency' ? 'frequency' : 'time';
  const { quickest, slowest } = spread;
  const pct = formatPart(spread.pct, 'count', style);
  if (cycleTime(topology, slowest) === Infinity)
    return t('leak.toStall', { pct, from: mainFigureText(told, quickest, style, formatRough) });
  const ends = told.main === 'frequency' ? [slowest, quickest] : [quickest, slowest];
  const [from, to] = formatEnds(
    ends.map((times) => inTermsOf({ quantity }, cycleTime(topology, times))),
    quantity,
    style,
    formatRough,
    told.unit,
  );
  return from === to ? '' : t(spread.leakMatters ? 'leak.spread' : 'verdict.spread', { pct, from, to });
}

export function filterText(filter: PwmFilter, words: Words): string {
  const { t, style } = words;
  return t('designer.filter', {
    r: partText('r1', filter.ohms, words),
    c: partText('c', filter.farads, words),
    settling: formatResult(filter.settling, 'time', style),
    average: formatRough(filter.volts, 'voltage', style),
  });
}

/** What someone building the circuit needs to know besides the drawing. */
export function buildNotes(circuit: Circuit, { t }: Words): string[] {
  const { topology, chip, pot, vctl } = circuit;
  const { sparePins } = wiringOf(circuit);
  const tied = (net: string): string =>
    sparePins
      .filter((pin) => pin.net === net)
      .map(({ number }) => number)
      .join(t('schematic.and'));
  return [
    t(`circuit.${topology.id}.note`),
    chip.dual && t('schematic.spareHalf', { ground: tied('gnd'), supply: tied('vcc') }),
    pot > 0 && !topology.ownPot && t('schematic.pot'),
    vctl !== undefined && t('schematic.control'),
    circuit.led !== undefined && t('schematic.led'),
    circuit.coil === true && t('schematic.coil'),
    t('schematic.decoupling'),
  ].filter((note) => note !== false);
}

/** The graph, for someone who cannot see it. */
export function scopeText({ circuit, stalls, lead: { answer, cycle } }: Scope, words: Words): string {
  const { t, style } = words;
  if (stalls) return `${stallText(circuit, words)}. ${t('graph.stalled')}`;
  const [high = '', low = ''] = cycle.map(({ duration }) => formatResult(duration, 'time', style));
  const [from = '', to = ''] = cycle.map(({ arcs }) => formatRounded(arcs[0]!.from, 'voltage', style));
  const text = t(circuit.topology.oneShot ? 'graph.oneShot' : 'graph.oscillator', { high, low, from, to });
  return `${t(`answer.${answer}`)}. ${text}`;
}

/** Says that C counts at its marked value and not its measured one, as in the parts list and the tolerances. */
export const markedText = ({ c, measuredC }: Circuit, words: Words): string | undefined =>
  measuredC === undefined
    ? undefined
    : words.t('tolerance.marked', {
        marked: partText('c', c, words),
        measured: partText('c', measuredC, words),
      });

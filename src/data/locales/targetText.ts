import type { Circuit, Topology } from '../../types/circuit';
import type { Displaced, InSeries, Obstacle, Offer } from '../../types/solve';
import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';
import { refOf } from '../parts/timingParts';
import type { Miss } from '../search/ranking';
import { inTermsOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';
import { formatEnds, formatResult, formatRough, formatRounded } from '../values/format';
import { fieldLabel, namedPartsText, partStyle, partText, settingText } from './names';
import type { Words } from './words';

/** The frequency, period or pulse in the target's own terms, with the duty or the high time. */
export function achievedText(target: Target, topology: Topology, times: Times, words: Words): string {
  const { t, style } = words;
  const main = formatResult(
    inTermsOf(target, cycleTime(topology, times)),
    target.quantity,
    style,
    target.unit,
  );
  if (topology.oneShot) return main;
  return target.duty?.quantity === 'time'
    ? `${main} · ${t('graph.high')} ${formatResult(times.high, 'time', style)}`
    : `${main} · ${formatResult(dutyPct(times), 'percent', style)}`;
}

/** Which figure is furthest off, and which way: "Low time 1.8 % short". */
export function missText(
  { figure, pct }: Miss,
  target: Target,
  topology: Topology,
  { t, style }: Words,
): string {
  const main = topology.oneShot ? 'pulse' : target.quantity === 'time' ? 'period' : 'frequency';
  const size = Math.abs(pct);
  const rounded = Number(size.toFixed(size < 1 ? 2 : 1));
  if (rounded === 0) return t('miss.none');
  return t(`miss.${figure === 'main' ? main : figure}.${pct > 0 ? 'over' : 'under'}`, {
    pct: formatRough(rounded, 'percent', style),
  });
}

/** A pot's two ends. A circuit's own pot moves the duty, and may move the frequency too. */
export function endsText(target: Target, { circuit: { topology }, ends }: Offer, words: Words): string {
  const { t, style } = words;
  const span = ([from, to]: [string, string]): string => (from === to ? from : t('solve.span', { from, to }));
  const figures = ends.map((times) => inTermsOf(target, cycleTime(topology, times)));
  const main = span(formatEnds(figures, target.quantity, style, formatResult, target.unit));
  if (!topology.ownPot) return main;
  const quantity = target.duty?.quantity ?? 'percent';
  const duties = ends.map((times) => (quantity === 'time' ? times.high : dutyPct(times)));
  const duty = span(formatEnds(duties, quantity, style));
  return `${duty} · ${main}`;
}

export const drawsText = (amps: number, { oneShot }: Topology, { t, style }: Words): string =>
  t(oneShot ? 'reverse.drawsAtRest' : 'reverse.draws', { current: formatRough(amps, 'current', style) });

export function obstacleText({ reason, cycle, duty }: Obstacle, target: Target, { t, style }: Words): string {
  const nearest = cycle
    ? formatResult(inTermsOf(target, cycle), target.quantity, style, target.unit)
    : duty && formatRough(duty, 'percent', style);
  return t(`solve.obstacle.${reason}`) + (nearest ? ` ${t('solve.nearest', { nearest })}` : '');
}

export function inSeriesText({ part, pair }: InSeries, topology: Topology, words: Words): string {
  const [first = '', second = ''] = pair.map((ohms) => partText(part, ohms, words));
  return words.t('solve.inSeries', { part: refOf(part, topology), first, second });
}

/** An offer that changes one thing, in a sentence. */
export function adviceText(
  target: Target,
  { circuit, changed }: Offer,
  fitted: Circuit,
  words: Words,
): string {
  const part = changed[0]!;
  const kind = part === 'wiper' ? 'adviceWiper' : part === 'c' && fitted.measuredC ? 'adviceNewC' : 'advice';
  return words.t(`solve.${kind}`, {
    target: formatRounded(target.value, target.quantity, partStyle(words.style), target.unit),
    part: fieldLabel(part, circuit.topology, words),
    value: settingText(circuit, part, words),
  });
}

/** The parts of a row that was used, and what else went for it. */
export function rowUsedText(
  { circuit, changed }: Pick<Offer, 'circuit' | 'changed'>,
  displaced: readonly Displaced[],
  words: Words,
): string {
  const { t } = words;
  const parts = namedPartsText(circuit, changed, words);
  const name = t(`circuit.${circuit.topology.id}.name`);
  const gone = displaced.map((thing) => t(`displaced.${thing}`, { name })).join(', ');
  return gone ? t('displaced.text', { parts, gone }) : parts;
}

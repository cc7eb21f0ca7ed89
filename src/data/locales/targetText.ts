import type { Circuit, Topology } from '../../types/circuit';
import type { Suspect } from '../../types/measuring';
import type { Obstacle } from '../../types/solve';
import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';
import { worstMiss } from '../search/ranking';
import { tolerancePctOf } from '../timer/capacitors';
import { refOf } from '../timer/parts';
import { inTermsOf, phasesOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';
import { formatChange, formatResult, formatRough } from '../values/format';
import { partText } from './names';
import type { Words } from './words';

/** A frequency, period or pulse, in the target's own terms. */
export const mainText = (target: Target, topology: Topology, times: Times, { style }: Words): string =>
  formatResult(inTermsOf(target, cycleTime(topology, times)), target.quantity, style, target.unit);

/** The same, with the duty or the high time. */
export function achievedText(target: Target, topology: Topology, times: Times, words: Words): string {
  const { t, style } = words;
  const main = mainText(target, topology, times, words);
  if (topology.oneShot) return main;
  return target.duty?.quantity === 'time'
    ? `${main} · ${t('graph.high')} ${formatResult(times.high, 'time', style)}`
    : `${main} · ${formatResult(dutyPct(times), 'percent', style)}`;
}

/** Which figure is furthest off, and which way: "High +1.2 %". */
export function missText(target: Target, topology: Topology, times: Times, { t, style }: Words): string {
  const { figure, pct } = worstMiss(target, topology, times);
  const main = topology.oneShot ? 'pulse' : target.quantity === 'time' ? 'period' : 'frequency';
  return `${t(`miss.${figure === 'main' ? main : figure}`)} ${formatChange(Number(pct.toFixed(2)), style)}`;
}

export function obstacleText(
  obstacle: Obstacle,
  target: Target,
  { topology }: Circuit,
  words: Words,
): string {
  const { t, style } = words;
  if (!('nearest' in obstacle)) return t(`solve.obstacle.${obstacle.reason}`);
  const { reason, nearest } = obstacle;
  const inSpeed = reason === 'tooFast' || reason === 'tooSlow';
  return t(`solve.obstacle.${reason}`, {
    nearest: inSpeed
      ? mainText(target, topology, nearest, words)
      : formatRough(dutyPct(nearest), 'percent', style),
  });
}

/** For a duty that this circuit gives only by abusing its discharge pin. */
export function diodeAdvice(target: Target, { topology }: Circuit, { t }: Words): string | undefined {
  const phases = phasesOf(target);
  return topology.lowDutyCure && phases && dutyPct(phases) < 50.1 ? t('solve.obstacle.useDiode') : undefined;
}

/** What the mistake would be, and how to check it. */
export function suspectText(
  { name, part = 'c', value = 0 }: Suspect,
  circuit: Circuit,
  words: Words,
): string {
  return words.t(`suspect.${name}`, {
    part: refOf(part, circuit.topology),
    value: partText(part, Number(value.toPrecision(3)), words),
    marked: partText(part, circuit[part], words),
    pct: tolerancePctOf(circuit),
  });
}

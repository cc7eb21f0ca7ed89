import { format } from 'd3-format';
import type { Moment, Scope } from '../../types/scope';
import { currentsOf } from '../circuits/currents';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { formatRough, unitFor, withMark } from '../values/format';
import { unitSize } from '../values/units';
import type { Words } from './words';

/** One line on what the circuit is doing at a moment. */
export function storyText(scope: Scope, { index, isHigh, capacitor, elapsed }: Moment, words: Words): string {
  const { t, style } = words;
  const { circuit, lead, stalls } = scope;
  const { timing, pin } = currentsOf(circuit, isHigh);
  const refs = timing.map(({ part }) => part.ref);
  const level = isHigh ? thresholdVolts(circuit) : triggerVolts(circuit);
  const values = {
    parts: [refs.slice(0, -1).join(', '), refs.at(-1)].filter(Boolean).join(t('schematic.and')),
    pin: pin?.number ?? '',
    now: `${withMark(capacitor.toFixed(level < 2 || stalls ? 2 : 1), style.mark)} V`,
    level: formatRough(level, 'voltage', style),
  };
  const { oneShot, triggerHolds } = circuit.topology;
  const doing = t(isHigh ? 'story.charges' : oneShot ? 'story.rests' : 'story.empties', values);
  if (stalls && index >= lead.opening.length) return `${doing} ${t('story.stalls', values)}`;
  if (!oneShot) return `${doing} ${t(isHigh ? 'story.goesLow' : 'story.goesHigh', values)}`;
  const pulse = lead.cycle[0]!.duration;
  if (!isHigh)
    return triggerHolds && lead.answer === 'formula' && (circuit.trigger ?? 0) > pulse + elapsed
      ? t('story.ignoresHold')
      : `${doing} ${t('story.waits')}`;
  const unit = unitFor(pulse, 'time', 'prefixed');
  const count = `${withMark((elapsed / unitSize(unit)).toFixed(pulse / unitSize(unit) < 100 ? 1 : 0), style.mark)} ${unit.symbol}`;
  const held = capacitor > level && elapsed < (circuit.trigger ?? 0);
  return `${count}: ${doing} ${t(held ? 'story.held' : 'story.goesLow', values)}`;
}

/** "1×", "10×" or "÷100". */
export const speedText = (speed: number): string =>
  speed < 1 ? `÷${format('~s')(Math.round(1 / speed))}` : `${speed}×`;

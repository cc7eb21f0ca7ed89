import { format } from 'd3-format';
import type { PhaseStory } from '../../types/scope';
import { formatRough, formatRounded, withMark } from '../values/format';
import type { Words } from './words';

/** One phase in a line. It drops the parts' names if it would have over `most` letters. */
export function storyText(
  { kind, parts, pin, level, stopsAt }: PhaseStory,
  { t, style }: Words,
  most = Infinity,
): string {
  const volts = stopsAt?.toPrecision(3) === level.toPrecision(3) ? formatRounded : formatRough;
  const values = {
    pin: pin ?? '',
    level: volts(level, 'voltage', style),
    stopsAt: volts(stopsAt, 'voltage', style),
  };
  const line = (through: string): string => t(`story.${kind}`, { ...values, through });
  const names = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(t('schematic.and'));
  const whole = line(t('story.through', { parts: names }));
  return whole.length <= most ? whole : line('');
}

/** "4.50 V": always three digits, so that its width stays the same. */
export const capacitorText = (volts: number, { style }: Words): string =>
  `${withMark(volts.toFixed(volts < 10 ? 2 : 1), style.mark)} V`;

/** "10×" and "slower", or "Real time" alone. */
export function speedText(speed: number, { t }: Words): { figure?: string; label: string } {
  if (speed === 1) return { label: t('play.realTime') };
  const times = Math.round(Math.max(speed, 1 / speed));
  return {
    figure: `${times > 1000 ? format('~s')(times) : times}×`,
    label: t(speed < 1 ? 'play.slower' : 'play.faster'),
  };
}

import type { Parts, ResistorName } from '../../types/circuit';

/** A fixed resistor's share of the whole may move this far, and the ends of a dimmer's pot still count as kept. */
const KEPT_SHARE = 0.04;

type Resistors = Pick<Parts, 'r1' | 'r2' | 'pot'>;

export const totalOhms = ({ r1, r2, pot }: Resistors): number => r1 + r2 + pot;

export const keepsRange = (old: Resistors, next: Resistors): boolean =>
  (['r1', 'r2'] as const).every(
    (name) => Math.abs(next[name] / totalOhms(next) - old[name] / totalOhms(old)) < KEPT_SHARE,
  );

/** The values of a resistor that are about in proportion with another pot, with room for the other to move too. */
export function proportionateOhms(old: Resistors, pot: number, name: ResistorName): [number, number] {
  const [scale, play] = [pot / old.pot, (KEPT_SHARE / 2) * (totalOhms(old) + 2 * old[name])];
  return [scale * (old[name] - play), scale * (old[name] + play)];
}

import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';

/** The period, or a monostable's pulse. */
export const cycleOf = ({ quantity, value }: Target): number => (quantity === 'time' ? value : 1 / value);

/** The high and low times, for a target that gives a duty. */
export function phasesOf(target: Target): Times | undefined {
  const { duty } = target;
  if (!duty) return undefined;
  const period = cycleOf(target);
  const high = duty.quantity === 'time' ? duty.value : (period * duty.value) / 100;
  return { high, low: period - high };
}

/** A period or pulse, in the quantity that the target was given in. */
export const inTermsOf = ({ quantity }: Pick<Target, 'quantity'>, cycle: number): number =>
  quantity === 'time' ? cycle : 1 / cycle;

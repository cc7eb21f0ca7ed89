import type { Range } from '../../types/tolerance';
import { OPEN_DUTY } from '../search/ranking';
import { dutyPct } from '../timer/times';
import type { Problem } from './problem';

const NEAR_POINTS = 5;
export const ANY_DUTY: readonly Range[] = [{ min: 0, max: 100 }];

/** What an empty duty means while any part may change. */
export interface OpenDuty {
  /** The present duty, where that is to be kept. */
  readonly kept?: number;
  readonly ranges: readonly Range[];
}

export function openDutyOf({ circuit, empty, times }: Problem): OpenDuty {
  const { resistors, filtered, ownPot } = circuit.topology;
  if (resistors.length === 1 || ownPot) return { ranges: ANY_DUTY };
  const present = Number(dutyPct(times({})).toPrecision(3));
  if (empty.some((part) => part !== 'c') || !(present > 0 && present < 100)) return { ranges: [OPEN_DUTY] };
  const near = {
    min: Math.max(Math.round(present) - NEAR_POINTS, 0),
    max: Math.min(Math.round(present) + NEAR_POINTS, 100),
  };
  if (filtered) return { kept: present, ranges: [near] };
  const apart = near.min > OPEN_DUTY.max || near.max < OPEN_DUTY.min;
  return {
    ranges: apart
      ? [OPEN_DUTY, near]
      : [{ min: Math.min(near.min, OPEN_DUTY.min), max: Math.max(near.max, OPEN_DUTY.max) }],
  };
}

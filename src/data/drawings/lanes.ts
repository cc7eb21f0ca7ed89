import { max, min } from 'd3-array';
import type { Scope, Timeline } from '../../types/scope';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { clamp } from '../values/clamp';

const TIME_AXIS = 18;
const MARK_ROW = 24;
const TITLE_ROW = 18;
/** Above and below the capacitor's swing, as a share of it. */
const MARGIN = 0.08;

interface Lane {
  readonly top: number;
  readonly bottom: number;
  readonly topVolts: number;
  readonly bottomVolts: number;
  readonly y: (volts: number) => number;
}

export interface Lanes {
  readonly trigger?: Lane;
  readonly output: Lane;
  readonly capacitor: Lane;
}

const lane = (top: number, height: number, topVolts: number, bottomVolts = 0): Lane => ({
  top,
  bottom: top + height,
  topVolts,
  bottomVolts,
  y: (volts) => top + (height * (topVolts - Math.max(volts, bottomVolts))) / (topVolts - bottomVolts),
});

/** The capacitor's lane is scaled so that the swing of the timelines `drawn` fills most of it. */
export function lanesOf({ circuit, trigger }: Scope, drawn: readonly Timeline[], height: number): Lanes {
  const room = height - TIME_AXIS;
  const triggerLane = trigger && lane(TITLE_ROW - 2, clamp(room * 0.08, 6, 40), circuit.vcc);
  const top = (triggerLane?.bottom ?? 0) + MARK_ROW;
  const lanes = Math.max(room - top - TITLE_ROW, 12);
  const output = lane(top, lanes * 0.3, circuit.vcc);

  const turns = drawn.flatMap(({ opening, cycle }) =>
    [...opening, ...cycle].map(({ arcs }) => arcs[0]!.from),
  );
  const [least, most] = [min([...turns, triggerVolts(circuit)])!, max([...turns, thresholdVolts(circuit)])!];
  const margin = MARGIN * (most - least);
  return {
    trigger: triggerLane,
    output,
    capacitor: lane(output.bottom + TITLE_ROW, lanes * 0.7, most + margin, Math.max(least - margin, 0)),
  };
}

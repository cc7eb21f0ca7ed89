import { extent } from 'd3-array';
import type { Size } from '../../types/drawing';
import type { Scope, Timeline } from '../../types/scope';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { momentAt } from '../timer/timeline';

const TIME_AXIS = 18;
const MARK_ROW = 24;
const TITLE_ROW = 18;
const CURSOR_ROW = 13;
const BARE_GAP = 9;
/** The gaps between bare lanes take at most this share of the room. */
const MOST_GAPS = 0.25;
/** A graph with less than this for each lane has no titles or marks. */
const LEAST_TITLED = 56;
const LEAST_TITLED_WIDTH = 260;
/** Above and below the capacitor's swing, as a share of it. */
const MARGIN = 0.08;

export interface Lane {
  readonly top: number;
  readonly bottom: number;
  readonly topVolts: number;
  readonly bottomVolts: number;
  readonly y: (volts: number) => number;
}

export interface Lanes {
  readonly titled: boolean;
  readonly trigger?: Lane;
  readonly output: Lane;
  /** The outputs of the envelope's fastest and slowest unit. */
  readonly units: readonly Lane[];
  readonly capacitor: Lane;
}

export interface LaneOptions extends Size {
  /** C's lane runs from 0 V to the supply, and shows where C is heading. */
  readonly fullScale?: boolean;
  readonly cursors?: readonly { readonly name: string; readonly time: number }[];
}

/** The swing of the timelines `drawn`, with a margin. */
function swingOf(
  { circuit, stalls, lead, duration }: Scope,
  drawn: readonly Timeline[],
): [top: number, bottom: number] {
  const turns = drawn.flatMap(({ opening, cycle }) =>
    [...opening, ...cycle].map(({ arcs }) => arcs[0]!.from),
  );
  const [least, most] = extent([
    ...turns,
    triggerVolts(circuit),
    thresholdVolts(circuit),
    ...(stalls ? [momentAt(lead, duration).capacitor] : []),
  ]) as [number, number];
  const margin = MARGIN * (most - least);
  return [most + margin, Math.max(least - margin, 0)];
}

/** From the top down. The capacitor takes all that the others leave, which is over half. */
export function lanesOf(
  scope: Scope,
  drawn: readonly Timeline[],
  { width, height, fullScale, cursors }: LaneOptions,
): Lanes {
  const {
    circuit: { vcc },
    envelope = [],
  } = scope;
  let next = cursors ? CURSOR_ROW : 0;
  const room = height - TIME_AXIS - next;
  const count = 2 + Number(scope.trigger !== undefined) + envelope.length;
  const titled = width >= LEAST_TITLED_WIDTH && room >= LEAST_TITLED * (count - envelope.length / 2);
  const gap = Math.min(BARE_GAP, (MOST_GAPS * room) / count);
  const free = Math.max(room - count * (titled ? TITLE_ROW + 2 : gap), 20);

  function lane(title: number, size?: number, [topVolts, bottomVolts] = [vcc, 0]): Lane {
    const top = next + (titled ? title : gap);
    const bottom = (next = size ? top + size : Math.max(height - TIME_AXIS, top + 1));
    return {
      top,
      bottom,
      topVolts,
      bottomVolts,
      y: (volts) =>
        top + ((bottom - top) * (topVolts - Math.max(volts, bottomVolts))) / (topVolts - bottomVolts),
    };
  }

  const thin = Math.min(free * 0.1, 28);
  return {
    titled,
    trigger: scope.trigger && lane(TITLE_ROW - 2, thin),
    output: lane(MARK_ROW, Math.min(free * (count > 2 ? 0.17 : 0.27), 90)),
    units: envelope.map(() => lane(TITLE_ROW, thin)),
    capacitor: lane(TITLE_ROW, undefined, fullScale ? [vcc, 0] : swingOf(scope, [...drawn, ...envelope])),
  };
}

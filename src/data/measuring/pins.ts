import { sort, sum } from 'd3-array';
import type { Setup } from '../../types/circuit';
import type { PinReading, PinVolts } from '../../types/measuring';
import type { Analysis, Arc } from '../../types/timer';
import type { Net } from '../../types/wiring';
import { wiringOf } from '../circuits/wiring';
import { asBuilt } from '../parts/timingParts';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { outputLevel } from '../timer/output';
import { parasiticsOf } from '../timer/parasitics';
import { arcVolts } from '../timer/timeline';
import { timesOf, timingOf } from '../timer/times';

/** Assumed: a meter, which reads two or three times a second, averages any shorter period. */
const LONGEST_AVERAGED_S = 0.2;

const voltSeconds = (arc: Arc): number =>
  arc.target * arc.duration + arc.tau * (arc.from - arcVolts(arc, arc.duration));

/** The mean of each net that moves, where a meter cannot follow it. */
function averagesOf(analysis: Analysis): Partial<Record<Net, number>> {
  const timing = timingOf(analysis, 'real');
  if (!timing) return {};
  const { high, low } = timesOf(timing);
  const period = high + low;
  if (period > LONGEST_AVERAGED_S) return {};

  const circuit = asBuilt(analysis.circuit);
  const { pullUp } = circuit.topology.ohms(circuit);
  const coulombs = circuit.c * (timing.low.arcs[0]!.from - timing.high.arcs[0]!.from);
  const sinking = timing.dischargeAmps * low + coulombs;
  return {
    out: (high * timing.outputVolts.high + low * timing.outputVolts.low) / period,
    cap: sum([...timing.high.arcs, ...timing.low.arcs], voltSeconds) / period,
    // While the output is high, all of C's charge comes through the pull-up.
    disch:
      pullUp &&
      (circuit.vcc * high - pullUp * coulombs + parasiticsOf(circuit).dischargeOhms * sinking) / period,
  };
}

function voltsOn(net: Net, setup: Setup, analysis?: Analysis): PinVolts {
  const { oneShot, fedFromOutput } = setup.topology;
  const kind = oneShot ? 'pulses' : 'swings';
  switch (net) {
    case 'gnd':
      return { kind: 'steady', from: 0 };
    case 'ctl':
      return { kind: 'steady', from: thresholdVolts(setup) };
    case 'out': {
      const levels = analysis && timingOf(analysis, 'real')?.outputVolts;
      return {
        kind,
        from: levels?.low ?? outputLevel(setup, 'low'),
        to: levels?.high ?? outputLevel(setup, 'high'),
      };
    }
    case 'cap':
      return { kind, from: oneShot ? 0 : triggerVolts(setup), to: thresholdVolts(setup) };
    case 'disch':
      return { kind: fedFromOutput ? 'free' : 'discharge' };
    default:
      return { kind: 'steady', from: setup.vcc };
  }
}

/** What a meter reads on each pin of a sound build. Only the averages need the timing parts. */
export function pinReadings(setup: Setup, analysis?: Analysis): PinReading[] {
  const averages = analysis ? averagesOf(analysis) : {};
  const { pins } = wiringOf({ ...setup, ...setup.topology.defaults });
  return sort(pins, ({ number }) => number).map(({ name, number, net }) => ({
    name,
    number,
    ...voltsOn(net, setup, analysis),
    average: averages[net],
  }));
}

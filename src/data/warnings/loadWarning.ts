import type { Setup } from '../../types/circuit';
import type { Warning } from '../../types/timer';
import type { ResistorSeries } from '../../types/values';
import { extended } from '../parts/chipCurves';
import { drivenWhile, LEDS, loadCurve } from '../parts/load';
import { MAX_OHMS } from '../parts/timingParts';
import { drivenAmps, dropAt } from '../timer/output';
import { standardValues } from '../values/series';
import { USUAL_WATTS } from './dissipation';

const USUAL_LED_AMPS = 0.01;
const LEAST_LED_AMPS = 0.001;
const LEAST_LED_OHMS = 100;
/** The share of the supply that a load should get. A relay is only sure to close on about this much. */
const LEAST_SHARE = { weak: 0.5, coil: 0.8 };

/** The LED's resistor that lets a current flow. It is negative where none can. */
function ohmsFor(setup: Setup, amps: number): number {
  const forward = extended(
    loadCurve({ ...setup, load: 0 }).map(([volts, current]) => [current, volts]),
    amps,
  );
  return (setup.vcc - dropAt(setup, drivenWhile(setup), amps) - forward) / amps;
}

const usualOhms = (setup: Setup): number => Math.max(ohmsFor(setup, USUAL_LED_AMPS), LEAST_LED_OHMS);

/** The resistor that an LED starts with. */
export const ledResistor = (setup: Setup, series: ResistorSeries): number =>
  standardValues(series, usualOhms(setup), MAX_OHMS)[0]!;

/** The resistors that light an LED, from the one that it starts with. */
export const ledResistors = (setup: Setup): number[] => {
  const most = ohmsFor(setup, LEAST_LED_AMPS);
  return standardValues('E12', usualOhms(setup), MAX_OHMS).filter((ohms) => ohms <= most);
};

/** The heat in the load's resistor while it conducts. */
export const loadWatts = (setup: Setup): number => drivenAmps(setup) ** 2 * (setup.load ?? 0);

export function loadWarning(setup: Setup): Warning | false {
  const { chip, vcc, load, led, coil } = setup;
  if (load === undefined) return false;
  const code = 'load';
  const amps = drivenAmps(setup);
  const rating = drivenWhile(setup) === 'high' ? chip.maxSourceA : chip.maxPinA;
  if (load === 0 && amps >= LEAST_LED_AMPS) return { code, reason: 'bare', actual: amps, limit: rating };
  // An overloaded chip gives less than the load will take from the transistor that replaces it.
  if (amps > rating) return { code, reason: 'chip', actual: led ? amps : vcc / load, limit: rating };
  if (!led) {
    const reason = coil ? 'coil' : 'weak';
    return amps * load < LEAST_SHARE[reason] * vcc && { code, reason, actual: amps * load, limit: vcc };
  }
  if (amps > LEDS[led].maxAmps) return { code, reason: 'led', actual: amps, limit: LEDS[led].maxAmps };
  const watts = loadWatts(setup);
  if (watts > USUAL_WATTS) return { code, reason: 'resistor', actual: watts, limit: USUAL_WATTS };
  return amps < LEAST_LED_AMPS && { code, reason: 'dim', actual: amps, limit: LEAST_LED_AMPS };
}

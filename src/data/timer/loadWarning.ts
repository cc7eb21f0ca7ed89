import type { Setup } from '../../types/circuit';
import type { Warning } from '../../types/timer';
import type { ResistorSeries } from '../../types/values';
import { standardValues } from '../values/series';
import { extended } from './chipCurves';
import { USUAL_WATTS } from './dissipation';
import { drivenWhile, LEDS, loadCurve } from './load';
import { drivenAmps, dropAt } from './output';
import { MAX_OHMS } from './parts';

const USUAL_LED_AMPS = 0.01;
const LEAST_LED_AMPS = 0.001;
const LEAST_LED_OHMS = 100;

const standardFrom = (ohms: number, series: ResistorSeries): number =>
  standardValues(series, ohms, MAX_OHMS)[0]!;

/** The load's resistor that lets a current flow. It is negative where none can. */
function ohmsFor(setup: Setup, amps: number): number {
  const forward = setup.led
    ? extended(
        loadCurve({ ...setup, load: 0 }).map(([volts, current]) => [current, volts]),
        amps,
      )
    : 0;
  return (setup.vcc - dropAt(setup, drivenWhile(setup), amps) - forward) / amps;
}

/** The resistor that an LED starts with. */
export const ledResistor = (setup: Setup, series: ResistorSeries): number =>
  standardFrom(Math.max(ohmsFor(setup, USUAL_LED_AMPS), LEAST_LED_OHMS), series);

/** The heat in the load's resistor while it conducts. */
export const loadWatts = (setup: Setup): number => drivenAmps(setup) ** 2 * (setup.load ?? 0);

export function loadWarning(setup: Setup): Warning | false {
  const { chip, vcc, load, led } = setup;
  if (load === undefined) return false;
  const [amps, level] = [drivenAmps(setup), drivenWhile(setup)];
  const rating = level === 'high' ? chip.maxSourceA : chip.maxPinA;
  // A resistance should get at least half of the supply.
  const most = Math.min(rating, extended(chip.output[level](vcc), vcc / 2));
  const ohms = led ? ledResistor(setup, 'E12') : standardFrom(ohmsFor(setup, most), 'E12');
  const warning = { code: 'load', actual: amps, ohms } as const;
  if (amps > rating) return { ...warning, reason: 'chip', limit: rating };
  if (!led) return amps > most && { ...warning, reason: 'weak', actual: amps * load, limit: vcc };
  if (amps > LEDS[led].maxAmps) return { ...warning, reason: 'led', limit: LEDS[led].maxAmps };
  if (loadWatts(setup) > USUAL_WATTS)
    return { ...warning, reason: 'resistor', actual: loadWatts(setup), limit: USUAL_WATTS };
  return (
    amps < LEAST_LED_AMPS && {
      ...warning,
      reason: 'dim',
      limit: LEAST_LED_AMPS,
      ohms: ohms <= ohmsFor(setup, LEAST_LED_AMPS) ? ohms : undefined,
    }
  );
}

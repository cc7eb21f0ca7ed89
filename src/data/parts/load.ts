import { range } from 'd3-array';
import type { CurrentCurve } from '../../types/chip';
import type { LedColour, LoadEnd, Setup } from '../../types/circuit';
import type { Levels } from '../../types/timer';
import { type DiodeModel, junctionVolts, THERMAL_VOLTS } from './diode';

export const LOAD_ENDS: readonly LoadEnd[] = ['ground', 'supply'];

/** The fits are at 25 °C, and SPICE's figures at 27 °C. */
const AT_25_C = 0.02569 / THERMAL_VOLTS;

/** Fitted to the graphs of Vishay's TLUR6400, Osram's LG Q971 and QT-Brightek's QBL8IW30C. */
export const LEDS: Readonly<Record<LedColour, DiodeModel & { readonly maxAmps: number }>> = {
  red: { saturationAmps: 4e-25, ideality: 1.308 * AT_25_C, seriesOhms: 12.3, maxAmps: 0.02 },
  green: { saturationAmps: 4e-22, ideality: 1.711 * AT_25_C, seriesOhms: 12.2, maxAmps: 0.025 },
  white: { saturationAmps: 6.3e-14, ideality: 4.149 * AT_25_C, seriesOhms: 13.6, maxAmps: 0.025 },
};

export const LED_COLOURS = Object.keys(LEDS) as LedColour[];

/** Doubling from a microamp to an amp. */
const LED_AMPS = [0, ...range(21).map((step) => 1e-6 * 2 ** step)];

/** The current through the whole load against the voltage across it. */
export function loadCurve({ load = Infinity, led }: Setup): CurrentCurve {
  if (!led || load === Infinity)
    return [
      [0, 0],
      [1, 1 / load],
    ];
  const model = LEDS[led];
  return LED_AMPS.map((amps) => [junctionVolts(model, amps) + amps * (model.seriesOhms + load), amps]);
}

/** The output's level while the load conducts. */
export const drivenWhile = ({ loadTo }: Setup): keyof Levels => (loadTo === 'supply' ? 'low' : 'high');

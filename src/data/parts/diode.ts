import { pairs } from 'd3-array';
import type { CurrentCurve } from '../../types/chip';
import type { Diode, Segment } from '../../types/physics';

export interface DiodeModel {
  readonly saturationAmps: number;
  readonly ideality: number;
  readonly seriesOhms: number;
}

/** The usual SPICE figures. Its 4 pF of junction capacitance is left out of the model and of the netlist. */
export const DIODE: DiodeModel & { readonly name: string } = {
  name: '1N4148',
  saturationAmps: 2.52e-9,
  ideality: 1.752,
  seriesOhms: 0.568,
};

/** The diode across a coil, likewise. */
export const FLYBACK_DIODE: typeof DIODE = {
  name: '1N4001',
  saturationAmps: 14.11e-9,
  ideality: 1.984,
  seriesOhms: 0.034,
};

/** kT/q at 27 °C, the temperature at which SPICE diode figures are stated. */
export const THERMAL_VOLTS = 0.025865;

const STATED_KELVIN = 300.15;
const BAND_GAP_VOLTS = 1.11;
const SATURATION_EXPONENT = 3;

/** The same diode at another temperature, by SPICE's law with its default constants. `ideality` takes up the change in kT/q. */
export function diodeAt({ saturationAmps, ideality, seriesOhms }: DiodeModel, celsius: number): DiodeModel {
  const ratio = (celsius + 273.15) / STATED_KELVIN;
  const gap = ((1 - 1 / ratio) * BAND_GAP_VOLTS) / THERMAL_VOLTS;
  return {
    saturationAmps: saturationAmps * Math.exp((gap + SATURATION_EXPONENT * Math.log(ratio)) / ideality),
    ideality: ideality * ratio,
    seriesOhms,
  };
}

/** The forward voltage at a current, without the drop in the series resistance. */
export const junctionVolts = ({ ideality, saturationAmps }: DiodeModel, amps: number): number =>
  ideality * THERMAL_VOLTS * Math.log1p(amps / saturationAmps);

/** A chord a quarter of N·Vt long overstates the current by 0.5 %, which is 0.2 mV of forward voltage. */
const STEP = 0.25;
/** By 6 N·Vt of reverse voltage the current is within 0.3 % of saturation. */
const REVERSE_LIMIT = -6;
/** More than any allowed supply can drive through 1 Ω. */
const MAX_AMPS = 20;

const level = (amps: number): Segment => ({ fromVolts: -Infinity, fromAmps: amps, offset: amps, siemens: 0 });

export const NO_DIODE: readonly Segment[] = [level(0)];

export const chordsOf = (curve: CurrentCurve): Segment[] =>
  pairs(curve, ([fromVolts, fromAmps], [volts, amps]) => {
    const siemens = (amps - fromAmps) / (volts - fromVolts);
    return { fromVolts, fromAmps, offset: fromAmps - siemens * fromVolts, siemens };
  });

/** The Shockley equation as chords. On each chord the circuit is linear, so C follows an exact exponential. */
function diodeCurve({ saturationAmps, ideality, seriesOhms }: DiodeModel): readonly Segment[] {
  const points: [number, number][] = [];
  for (let exponent = REVERSE_LIMIT, amps = 0; amps < MAX_AMPS; exponent += STEP) {
    amps = saturationAmps * Math.expm1(exponent);
    points.push([exponent * ideality * THERMAL_VOLTS + amps * seriesOhms, amps]);
  }
  return [level(points[0]![1]), ...chordsOf(points)];
}

/** The same curve, seen from the diode's other end. */
const turnedRound = (curve: readonly Segment[]): Segment[] =>
  curve
    .map(({ offset, siemens }, index) => ({
      fromVolts: -(curve[index + 1]?.fromVolts ?? Infinity),
      fromAmps: -(curve[index + 1]?.fromAmps ?? Infinity),
      offset: -offset,
      siemens,
    }))
    .reverse();

export function diodeOf(model: DiodeModel): Diode {
  const forward = diodeCurve(model);
  return { forward, backward: turnedRound(forward), leakAmps: model.saturationAmps };
}

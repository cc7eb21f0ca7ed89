import type { Setup } from '../../types/timer';
import { dischargeOhms, held } from './chipCurves';
import { DIODE_1N4148, diodeCurve, type Segment } from './diode';

/** All that sets real parts apart from the formula, at one supply voltage. */
export interface Flaws {
  readonly dischargeOhms: number;
  readonly triggerDelay: number;
  readonly thresholdDelay: number;
  readonly inputFarads: number;
  readonly thresholdAmps: number;
  readonly dischargeLeakAmps: number;
  readonly outputDrop: number;
  readonly diode: readonly Segment[];
}

export const FLAWLESS: Flaws = {
  dischargeOhms: 0,
  triggerDelay: 0,
  thresholdDelay: 0,
  inputFarads: 0,
  thresholdAmps: 0,
  dischargeLeakAmps: 0,
  outputDrop: 0,
  // Under a microvolt forward and a femtoamp in reverse.
  diode: diodeCurve({ name: 'ideal', saturationAmps: 1e-15, ideality: 1e-6, seriesOhms: 0 }),
};

const STEERING_DIODE = diodeCurve(DIODE_1N4148);

export const flawsOf = ({ chip, vcc }: Setup): Flaws => ({
  dischargeOhms: dischargeOhms(chip, vcc),
  triggerDelay: held(chip.triggerDelayS, vcc),
  thresholdDelay: held(chip.thresholdDelayS, vcc),
  inputFarads: chip.inputF,
  thresholdAmps: chip.thresholdLeakageA,
  dischargeLeakAmps: chip.dischargeLeakageA,
  outputDrop: chip.outputDropV,
  diode: STEERING_DIODE,
});

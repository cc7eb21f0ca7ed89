import type { Chip } from '../../types/chip';
import type { Setup } from '../../types/circuit';
import type { Parasitics } from '../../types/physics';
import { held, transistorOhms } from '../parts/chipCurves';
import { DIODE, diodeOf } from '../parts/diode';
import { outputStage } from './output';

/** Under a microvolt forward. */
const IDEAL = { ideality: 1e-6, seriesOhms: 0 };

export const NO_PARASITICS: Parasitics = {
  dischargeOhms: 0,
  triggerDelay: 0,
  thresholdDelay: 0,
  inputFarads: 0,
  thresholdAmps: 0,
  thresholdReach: Infinity,
  dischargeLeakAmps: 0,
  leakSiemens: 0,
  output: undefined,
  diode: diodeOf({ ...IDEAL, saturationAmps: 1e-15 }),
  heldFor: 0,
};

const REAL_DIODE = diodeOf(DIODE);
const LEAKY_DIODE = diodeOf({ ...IDEAL, saturationAmps: DIODE.saturationAmps });

/** In a transistor-level model, a bipolar input draws its current only as its comparator starts to turn. */
const reachOf = ({ process }: Chip): number => (process === 'bipolar' ? 0.15 : Infinity);

export function parasiticsOf(setup: Setup): Parasitics {
  const { topology, chip, vcc, trigger = 0 } = setup;
  return {
    dischargeOhms: transistorOhms(chip.dischargeOhms, vcc),
    triggerDelay: held(chip.triggerDelayS, vcc),
    thresholdDelay: held(chip.thresholdDelayS, vcc),
    inputFarads: chip.inputF,
    thresholdAmps: chip.thresholdLeakageA,
    thresholdReach: reachOf(chip),
    dischargeLeakAmps: chip.dischargeLeakageA,
    leakSiemens: 0,
    output: outputStage(setup),
    diode: REAL_DIODE,
    heldFor: topology.triggerHolds ? trigger : 0,
  };
}

/** The leakage of the chip and the diode, with nothing else. */
export const leakageAlone = ({ chip }: Setup): Parasitics => ({
  ...NO_PARASITICS,
  thresholdAmps: chip.thresholdLeakageA,
  thresholdReach: reachOf(chip),
  dischargeLeakAmps: chip.dischargeLeakageA,
  diode: LEAKY_DIODE,
});

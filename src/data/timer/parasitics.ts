import type { Setup } from '../../types/circuit';
import type { Parasitics } from '../../types/physics';
import { held, transistorOhms } from './chipCurves';
import { DIODE, diodeOf } from './diode';

/** Under a microvolt forward. */
const IDEAL = { ideality: 1e-6, seriesOhms: 0 };

export const NO_PARASITICS: Parasitics = {
  dischargeOhms: 0,
  triggerDelay: 0,
  thresholdDelay: 0,
  inputFarads: 0,
  thresholdAmps: 0,
  dischargeLeakAmps: 0,
  leakSiemens: 0,
  outputDrop: 0,
  outputHighOhms: 0,
  outputLowOhms: 0,
  diode: diodeOf({ ...IDEAL, saturationAmps: 1e-15 }),
  heldFor: 0,
};

const REAL_DIODE = diodeOf(DIODE);
const LEAKY_DIODE = diodeOf({ ...IDEAL, saturationAmps: DIODE.saturationAmps });

export const parasiticsOf = ({ topology, chip, vcc, trigger = 0 }: Setup): Parasitics => ({
  dischargeOhms: transistorOhms(chip.dischargeOhms, vcc),
  triggerDelay: held(chip.triggerDelayS, vcc),
  thresholdDelay: held(chip.thresholdDelayS, vcc),
  inputFarads: chip.inputF,
  thresholdAmps: chip.thresholdLeakageA,
  dischargeLeakAmps: chip.dischargeLeakageA,
  leakSiemens: 0,
  outputDrop: chip.outputDropV,
  outputHighOhms: chip.outputHighOhms ? transistorOhms(chip.outputHighOhms, vcc) : 0,
  outputLowOhms: transistorOhms(chip.outputLowOhms, vcc),
  diode: REAL_DIODE,
  heldFor: topology.triggerHolds ? trigger : 0,
});

/** The leakage of the chip and the diode, with nothing else. */
export const leakageAlone = ({ chip }: Setup): Parasitics => ({
  ...NO_PARASITICS,
  thresholdAmps: chip.thresholdLeakageA,
  dischargeLeakAmps: chip.dischargeLeakageA,
  diode: LEAKY_DIODE,
});

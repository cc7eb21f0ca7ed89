import type { Parts, Paths } from '../../types/circuit';
import { OPEN_OHMS } from '../timer/drive';

export type Branch = (parts: Parts) => number;

/** One diode for each way. The diode that blocks still leaks, and that current goes the same way as the other's. */
export const steered = (pullUp: Branch, up: Branch, down: Branch): Paths => ({
  charge: (parts, { dischargeOff, parasitics }) =>
    dischargeOff(
      parts.c,
      pullUp(parts),
      up(parts),
      parasitics.diode.forward,
      OPEN_OHMS,
      -parasitics.diode.leakAmps,
    ),
  discharge: (parts, { dischargeOn, parasitics }) =>
    dischargeOn(
      parts.c,
      pullUp(parts),
      down(parts),
      parasitics.diode.backward,
      OPEN_OHMS,
      parasitics.diode.leakAmps,
    ),
});

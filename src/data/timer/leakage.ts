import type { Circuit } from '../../types/circuit';
import type { Warning } from '../../types/timer';
import { leakageLimit } from './capacitors';
import { extended } from './chipCurves';
import { DIODE } from './diode';
import { thresholdVolts, triggerVolts } from './levels';
import { NO_PARASITICS, leakageAlone } from './parasitics';
import { realModel } from './realParts';

const MAX_SHIFT = 0.03;

/** The formula's current in the weaker phase, as C reaches its level. */
function leastAmps(circuit: Circuit): number {
  const { topology, vcc } = circuit;
  const { charge, discharge } = topology.ohms(circuit);
  return Math.min((vcc - thresholdVolts(circuit)) / charge, triggerVolts(circuit) / discharge);
}

/**
 * How far the leakage of the chip and the diode may move a phase. The threshold current counts as steady here, as a
 * margin: the datasheet allows eight times the typical figure.
 */
function leakageShift(circuit: Circuit): number {
  const [leaky, tight] = [{ ...leakageAlone(circuit), thresholdReach: Infinity }, NO_PARASITICS].map(
    (parasitics) => realModel(circuit, parasitics).times(circuit),
  );
  const shift = (phase: 'high' | 'low'): number => Math.abs(leaky![phase] / tight![phase] - 1) || 0;
  return Math.max(shift('high'), shift('low'));
}

function chipLeakage(circuit: Circuit, least: number): Warning | undefined {
  const { topology, chip, vcc } = circuit;
  const limit = chip.maxChargingOhms ? extended(chip.maxChargingOhms, vcc) : Infinity;
  if (topology.ohms(circuit).charge > limit) return { code: 'chip-leakage', reason: 'resistance', limit };

  // A leak moves a phase by less than its share of the least current, so most circuits need no closer look.
  const leaks = chip.thresholdLeakageA + chip.dischargeLeakageA + DIODE.saturationAmps;
  const shift = leaks < MAX_SHIFT * least ? 0 : leakageShift(circuit);
  return shift > MAX_SHIFT ? { code: 'chip-leakage', reason: 'shift' } : undefined;
}

/** Larger resistors never clear these warnings. */
export function leakageWarnings(circuit: Circuit): Warning[] {
  const [least, leakage] = [leastAmps(circuit), leakageLimit(circuit)];
  const ofChip = chipLeakage(circuit, least);
  const warnings = ofChip ? [ofChip] : [];
  if (leakage > least / 2) warnings.push({ code: 'capacitor-leakage', leakage, least });
  return warnings;
}

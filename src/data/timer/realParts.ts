import type { Arc, Parts, Phase, Setup, Stall, Times, Timing, TimingModel } from '../../types/timer';
import { type ChargePath, follow } from './chargePath';
import { NO_DIODE } from './diode';
import { type Flaws, flawsOf } from './flaws';
import { thresholdVolts } from './levels';

/** What a built circuit does. Each comparator acts a delay after its level is crossed, while C carries on. */
export function realModel(setup: Setup, flaws: Flaws = flawsOf(setup)): TimingModel {
  const { vcc } = setup;
  const { dischargeOhms, triggerDelay, thresholdDelay, thresholdAmps, dischargeLeakAmps } = flaws;
  const mono = setup.mode === 'mono';
  const upper = thresholdVolts(setup);
  const lower = upper / 2;
  const diode = setup.mode === 'pwm' ? flaws.diode : NO_DIODE;
  // The threshold input is always on C; the trigger input too, unless it is a monostable's.
  const pinFarads = flaws.inputFarads * (mono ? 1 : 2);

  const path = (source: number, seriesOhms: number, { r2, c }: Parts): ChargePath => ({
    source,
    seriesOhms,
    r2,
    diode,
    farads: c + pinFarads,
    leakAmps: thresholdAmps,
  });
  const chargePath = (parts: Parts): ChargePath => path(vcc - parts.r1 * dischargeLeakAmps, parts.r1, parts);
  // R1 and the discharge transistor form a divider, so C falls towards a voltage above zero.
  const dischargePath = (parts: Parts): ChargePath => {
    const share = dischargeOhms / (parts.r1 + dischargeOhms);
    return path(vcc * share, parts.r1 * share, parts);
  };

  const peakOf = (charge: ChargePath, arcs?: Arc[], segment?: number): number =>
    follow(charge, upper, Infinity, thresholdDelay, arcs, segment).volts;
  const valleyOf = (discharge: ChargePath, arcs?: Arc[]): number =>
    follow(discharge, lower, -Infinity, mono ? Infinity : triggerDelay, arcs).volts;

  function times(charging: Parts, discharging: Parts): Times {
    const charge = chargePath(charging);
    const discharge = dischargePath(discharging);
    const valley = valleyOf(discharge);
    // A monostable that idles above its threshold never starts timing.
    if (mono && valley >= upper) return { high: Infinity, low: Infinity };
    const rise = follow(charge, valley < lower || mono ? valley : lower, upper, Infinity);
    const high = rise.time + thresholdDelay;
    if (mono) return { high, low: Infinity };
    const peak = high < Infinity ? peakOf(charge, undefined, rise.segment) : upper;
    return { high, low: follow(discharge, peak, lower, Infinity).time + triggerDelay };
  }

  function highPhase(charge: ChargePath, from: number): Phase {
    const arcs: Arc[] = [];
    const { time } = follow(charge, from, upper, Infinity, arcs);
    peakOf(charge, arcs);
    return { duration: time + thresholdDelay, arcs };
  }

  function lowPhase(discharge: ChargePath, from: number): Phase {
    const arcs: Arc[] = [];
    const { time } = follow(discharge, from, mono ? -Infinity : lower, Infinity, arcs);
    if (!mono) valleyOf(discharge, arcs);
    return { duration: time + triggerDelay, arcs };
  }

  function timing(parts: Parts): Timing | Stall {
    const charge = chargePath(parts);
    const discharge = dischargePath(parts);
    const firstHigh = highPhase(charge, 0);
    if (firstHigh.duration === Infinity) return { kind: 'stalled', reason: 'cannotCharge' };

    const low = lowPhase(discharge, peakOf(charge));
    const valley = valleyOf(discharge);
    if (mono ? valley >= upper : low.duration === Infinity)
      return { kind: 'stalled', reason: 'cannotDischarge' };

    return {
      kind: 'running',
      high: highPhase(charge, valley),
      low,
      firstHigh,
      outputVolts: vcc - flaws.outputDrop,
      dischargeAmps: vcc / (parts.r1 + dischargeOhms),
    };
  }

  return { timing, times };
}

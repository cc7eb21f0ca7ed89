import type { Parts, Setup } from '../../types/circuit';
import type { Parasitics } from '../../types/physics';
import type { Arc, Stall, Times, Timing, TimingModel } from '../../types/timer';
import { recordOf } from '../values/recordOf';
import { integrate } from './chargePath';
import { atLeastContact, driveOf } from './drive';
import { LEVELS, thresholdVolts, triggerVolts } from './levels';
import { loadAmpsAt, outputLevel } from './output';
import { parasiticsOf } from './parasitics';
import { capacitorVolts } from './timeline';

interface Traced {
  readonly high: Arc[];
  readonly low: Arc[];
}

/** What a built circuit does. Each comparator acts a delay after its level is crossed, while C carries on. */
export function realModel(setup: Setup, parasitics: Parasitics = parasiticsOf(setup)): TimingModel {
  const { topology, vcc } = setup;
  const { oneShot, paths } = topology;
  const { triggerDelay, thresholdDelay } = parasitics;
  const [upper, lower] = [thresholdVolts(setup), triggerVolts(setup)];
  const drive = driveOf(setup, parasitics);
  // Trigger overrides threshold, and the output rose a delay after the trigger fell.
  const heldHigh = parasitics.heldFor - triggerDelay;

  /** One cycle from its valley, or from `start`. */
  function walk(parts: Parts, discharging = parts, traced?: Traced, start?: number): Times {
    const charge = paths.charge(parts, drive);
    const discharge = paths.discharge(discharging, drive);
    const valley = integrate(discharge, lower, -Infinity, oneShot ? Infinity : triggerDelay);
    // A monostable that idles above its threshold never starts timing.
    if (oneShot && valley.volts >= upper) return { high: Infinity, low: Infinity };

    const from = start ?? (oneShot || valley.volts < lower ? valley.volts : lower);
    const rise = integrate(charge, from, upper, Infinity, traced?.high);
    const lag = thresholdDelay + (heldHigh > rise.time ? heldHigh - rise.time : 0);
    const high = rise.time + lag;
    // A monostable's low phase lasts until the next trigger, whatever C does.
    if (oneShot && !traced) return { high, low: Infinity };
    const peak =
      high < Infinity ? integrate(charge, upper, Infinity, lag, traced?.high, rise.segment).volts : upper;
    const fall = integrate(discharge, peak, oneShot ? -Infinity : lower, Infinity, traced?.low);
    if (traced && fall.time < Infinity)
      integrate(discharge, lower, -Infinity, triggerDelay, traced.low, fall.segment);
    return { high, low: fall.time + triggerDelay };
  }

  function timing(parts: Parts): Timing | Stall {
    const [steady, first]: [Traced, Traced] = [
      { high: [], low: [] },
      { high: [], low: [] },
    ];
    const { high, low } = walk(parts, parts, steady);
    if (high === Infinity && steady.high.length > 0) return { kind: 'stalled', reason: 'cannotCharge' };
    if ((oneShot ? high : low) === Infinity) return { kind: 'stalled', reason: 'cannotDischarge' };

    const { pullUp = Infinity, charge } = topology.ohms(parts);
    const phases = { high: { duration: high, arcs: steady.high }, low: { duration: low, arcs: steady.low } };
    // An output that feeds C moves a little with it, and is taken halfway through each phase.
    const outputVolts = recordOf(LEVELS, (level) =>
      topology.fedFromOutput
        ? outputLevel(
            setup,
            level,
            atLeastContact(charge),
            capacitorVolts(phases[level], phases[level].duration / 2),
          )
        : outputLevel(setup, level),
    );
    return {
      kind: 'running',
      ...phases,
      firstHigh: { duration: walk(parts, parts, first, 0).high, arcs: first.high },
      outputVolts,
      loadAmps:
        setup.load === undefined
          ? undefined
          : recordOf(LEVELS, (level) => loadAmpsAt(setup, outputVolts[level])),
      dischargeAmps: vcc / (pullUp + parasitics.dischargeOhms),
    };
  }

  return { timing, times: walk };
}

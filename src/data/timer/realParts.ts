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
import { cycleTime } from './times';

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

  function stallOf(parts: Parts): Stall {
    const traced: Traced = { high: [], low: [] };
    const { high } = walk(parts, parts, traced, 0);
    const last = traced.high.at(-1);
    if (!last) integrate(paths.discharge(parts, drive), 0, Infinity, Infinity, traced.low);
    const stall = {
      kind: 'stalled',
      outputVolts: recordOf(LEVELS, (level) => outputLevel(setup, level)),
    } as const;
    if (last && high === Infinity) {
      // A threshold current that stops C holds it where that current starts.
      const arcs = [...traced.high.slice(0, -1), { ...last, target: Math.max(last.target, last.from) }];
      return { ...stall, reason: 'cannotCharge', phases: [{ duration: Infinity, arcs }] };
    }
    return {
      ...stall,
      reason: 'cannotDischarge',
      phases: [
        ...(last ? [{ duration: high, arcs: traced.high }] : []),
        { duration: Infinity, arcs: traced.low },
      ],
    };
  }

  function timing(parts: Parts): Timing | Stall {
    const [steady, first]: [Traced, Traced] = [
      { high: [], low: [] },
      { high: [], low: [] },
    ];
    const { high, low } = walk(parts, parts, steady);
    if (cycleTime(topology, { high, low }) === Infinity) return stallOf(parts);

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

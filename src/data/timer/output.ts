import { sort } from 'd3-array';
import type { CurrentCurve } from '../../types/chip';
import type { Setup } from '../../types/circuit';
import type { OutputStage, Segment } from '../../types/physics';
import type { Levels } from '../../types/timer';
import { extended } from '../parts/chipCurves';
import { chordsOf } from '../parts/diode';
import { drivenWhile, loadCurve } from '../parts/load';
import { clamp } from '../values/clamp';

/** A meter is taken to be on the output, since a bipolar one has no high level of its own without some load. */
export const METER_OHMS = 10e6;

export const acrossLoad = ({ vcc, loadTo }: Setup, volts: number): number =>
  loadTo === 'supply' ? vcc - volts : volts;

function stageOf(setup: Setup): OutputStage {
  const { chip, vcc, loadTo } = setup;
  const load = loadCurve(setup);
  const loadSign = loadTo === 'supply' ? 1 : -1;

  function side(pin: CurrentCurve, rail: number, sign: number): Segment[] {
    const knees = [
      ...pin.map(([drop]) => rail - sign * drop),
      ...load.map(([across]) => acrossLoad(setup, across)),
    ];
    const levels = sort(
      new Set([0, vcc, ...knees].map((volts) => Math.round(1e6 * clamp(volts, 0, vcc)) / 1e6)),
    ).reverse();
    return chordsOf(
      levels.map((volts) => [
        rail - volts,
        sign * extended(pin, Math.abs(rail - volts)) +
          loadSign * extended(load, acrossLoad(setup, volts)) -
          volts / METER_OHMS,
      ]),
    );
  }

  return { high: side(chip.output.high(vcc), vcc, 1), low: side(chip.output.low(vcc), 0, -1) };
}

let latest: { readonly setup: Setup; readonly stage: OutputStage } | undefined;

/** The chip's curves less what the load takes. Most edits change neither, so the latest is kept. */
export function outputStage(setup: Setup): OutputStage {
  const { chip, vcc, load, loadTo, led } = latest?.setup ?? {};
  if (
    chip !== setup.chip ||
    vcc !== setup.vcc ||
    load !== setup.load ||
    loadTo !== setup.loadTo ||
    led !== setup.led
  )
    latest = { setup, stage: stageOf(setup) };
  return latest!.stage;
}

/** The output's voltage while it also feeds `ohms`, whose far end is at `farVolts`. */
export function outputLevel(setup: Setup, level: keyof Levels, ohms = Infinity, farVolts = 0): number {
  const curve = outputStage(setup)[level];
  const rail = level === 'high' ? setup.vcc : 0;
  const { offset, siemens } =
    curve.findLast(({ fromVolts, fromAmps }) => fromAmps <= (rail - fromVolts - farVolts) / ohms) ??
    curve[0]!;
  const volts = rail - ((rail - farVolts) / ohms - offset) / (siemens + 1 / ohms);
  return Math.round(1e6 * volts) / 1e6 || 0;
}

export const loadAmpsAt = (setup: Setup, volts: number): number =>
  extended(loadCurve(setup), acrossLoad(setup, volts));

/** The load's current while it conducts, with nothing else on the output. */
export const drivenAmps = (setup: Setup): number => loadAmpsAt(setup, outputLevel(setup, drivenWhile(setup)));

/** The output's own drop at a current. */
export const dropAt = ({ chip, vcc }: Setup, level: keyof Levels, amps: number): number =>
  extended(
    chip.output[level](vcc).map(([drop, current]) => [current, drop]),
    amps,
  );

const LEAST_GLOW_AMPS = 50e-6;

/** False for an LED with too little current to be seen. The lamp and the load's lit path both follow it. */
export const glows = (setup: Setup): boolean => !setup.led || drivenAmps(setup) > LEAST_GLOW_AMPS;

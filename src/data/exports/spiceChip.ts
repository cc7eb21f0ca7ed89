import type { CurrentCurve } from '../../types/chip';
import type { Setup } from '../../types/circuit';
import { PIN_NAMES } from '../circuits/wiring';
import { quiescentAmps } from '../parts/chipCurves';
import { METER_OHMS } from '../timer/output';
import { parasiticsOf } from '../timer/parasitics';

/** Plain ASCII with an exponent, because SPICE reads 1M as a thousandth and 10µF as ten farads. */
export const spiceNumber = (value: number, digits = 9): string =>
  Number(value.toPrecision(digits)).toExponential().replace('e+', 'e');

/**
 * A simulator shortens its step as a switch's control nears its level, to within about 50 mV.
 * Amplifying the controls makes that a tiny part of the swing, so edges are exact even when steps are long.
 */
const GAIN = 1000;
/** A delay is brief, and more gain on it would ask for a shorter step than ngspice allows. */
const DELAY_GAIN = 20;

/**
 * ngspice gives up on an event far shorter than its largest step, as a 100 ns delay is in a 10-minute timer.
 * So a delay is at least this part of a step, which is under a millionth of a phase.
 */
export const MIN_DELAY_STEPS = 1e-4;

const currentOf = (curve: CurrentCurve, volts: string): string =>
  `pwl(${volts},${curve
    .flat()
    .map((figure) => spiceNumber(figure, 5))
    .join()})`;

/** ngspice finds its way along the output's bent curves only if the level moves smoothly. An edge then takes about a thousandth of a step. */
const OUTPUT_FARADS_PER_STEP_S = 1e-5;

const switchModel = (name: string, ohms: number): string =>
  `.model ${name} sw(vt=0 vh=${DELAY_GAIN} ron=${spiceNumber(ohms)} roff=1e12)`;

/** The chip as a behavioural subcircuit, in B sources and switches, with pins in DIP-8 order. */
export function spiceChip(setup: Setup, timeStep: number): string[] {
  const { chip, vcc } = setup;
  const parasitics = parasiticsOf(setup);
  const n = spiceNumber;
  const leg = n(chip.dividerLegOhms);
  const dividerAmps = vcc / (3 * chip.dividerLegOhms);
  const ofControl = (pin: string): string => `V(${pin},vss)/max(V(cont,vss),0.01)`;
  // Each is 1 as its comparator trips, and 0 when C is halfway between the two levels.
  const set = `max(3-4*${ofControl('trig')},0)`;
  // The trigger's hold on it lets go along a ramp, since a jump in a switch's control can stop ngspice.
  const clear = `min(max(4*${ofControl('trig')}-2,0),1)*max(4*${ofControl('thres')}-3,0)`;
  const rampFarads = 1e-9;
  const shortest = MIN_DELAY_STEPS * timeStep;
  const rampAmps = (delay: number): string => n(rampFarads / Math.max(delay, shortest));
  const rampUp = `u(V(q)-0.5)*${rampAmps(parasitics.triggerDelay)}*min(1,(1.001-V(ramp))*2000)`;
  const rampDown = `u(0.5-V(q))*${rampAmps(parasitics.thresholdDelay)}*min(1,(V(ramp)+0.001)*2000)`;
  const pins = PIN_NAMES.map((name) => (name === 'GND' ? 'vss' : name.toLowerCase()));

  return [
    `* ${chip.name}${chip.dual ? ' (one half)' : ''}: typical figures at ${vcc} V`,
    `.subckt ${chip.id} ${pins.join(' ')}`,
    '* Divider, supply current, inputs',
    `Rtop vcc cont ${leg}`,
    `Rmid cont half ${leg}`,
    `Rbot half vss ${leg}`,
    `Iq vcc vss ${n(Math.max(0, quiescentAmps(chip, vcc) - dividerAmps))}`,
    `Ctrig trig vss ${n(parasitics.inputFarads)}`,
    `Cthres thres vss ${n(parasitics.inputFarads)}`,
    parasitics.thresholdReach < Infinity
      ? `Bthres thres vss I=${n(parasitics.thresholdAmps)}*min(max((V(thres,cont)+${parasitics.thresholdReach})*50+0.5,0),1)`
      : `Ithres thres vss ${n(parasitics.thresholdAmps)}`,
    '* Comparators and latch: reset overrides trigger, and trigger overrides threshold',
    `Bcmp cmp 0 V=${GAIN}*(${set}-${clear}-10*u(${chip.resetV}-V(reset,vss)))`,
    'Vone one 0 1',
    'Slatch one q cmp 0 latch',
    'Rq q 0 1e3',
    `.model latch sw(vt=0 vh=${GAIN} ron=1e-3 roff=1e12)`,
    '* Propagation delays: a clamped ramp that switches at each end',
    ...(shortest > Math.min(parasitics.triggerDelay, parasitics.thresholdDelay)
      ? [`* Stretched to ${n(shortest)} s, since this run's time step cannot resolve less`]
      : []),
    `Bramp 0 ramp I=${rampUp}-${rampDown}`,
    // An oscillator's trigger is low at power-on, so its output starts high.
    `Cramp ramp 0 ${n(rampFarads)} ic=${setup.topology.oneShot ? -0.001 : 1.001}`,
    `Blate late 0 V=${DELAY_GAIN}*(2*V(ramp)-1)`,
    '* Output and discharge transistor',
    'Shigh one high late 0 level',
    'Rhigh high 0 1e5',
    `Bsource vcc out I=V(high)*${currentOf(chip.output.high(vcc), 'V(vcc,out)')}`,
    `Bsink out vss I=(1-V(high))*${currentOf(chip.output.low(vcc), 'V(out,vss)')}`,
    `Cout out vss ${n(OUTPUT_FARADS_PER_STEP_S * timeStep)} ic=${setup.topology.oneShot ? 0 : vcc}`,
    `Rmeter out vss ${n(METER_OHMS)}`,
    'Sdisch disch vss 0 late sink',
    `Idisch disch vss ${n(parasitics.dischargeLeakAmps)}`,

    switchModel('level', 1e-3),
    switchModel('sink', parasitics.dischargeOhms),
    `.ends ${chip.id}`,
  ];
}

import { cross } from 'd3-array';
import { randomLcg } from 'd3-random';
import { timesOf } from '../../src/data/timer/times';
import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import { netlistOf } from '../../src/data/exports/netlist';
import { analyse } from '../../src/data/results/analyse';
import { CHIP_IDS } from '../../src/data/parts/chips';
import { answersOf } from '../../src/data/results/figures';
import { LED_COLOURS } from '../../src/data/parts/load';
import { pwmFilter } from '../../src/data/results/pwmFilter';
import { circuit, errorPct, LOADS, logUniform, pickFrom } from '../support/circuits';
import { simulate } from '../support/ngspice';

const run = (tried, ...lines) =>
  simulate(netlistOf(analyse(tried), 'Test').replace(/^\.end$/m, [...lines, '.end'].join('\n')));
const expectNear = (actual, expected, slack) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(Math.max(0.03 * Math.abs(expected), slack));

test.each(cross(CIRCUIT_IDS, LOADS))(
  '%s with %j gives the screen’s levels, current and timing',
  (id, load) => {
    const random = randomLcg(
      (1 + CIRCUIT_IDS.indexOf(id) * LOADS.length + LOADS.indexOf(load)) / Number(process.env.SEED ?? 37.3),
    );
    const tried = circuit({
      circuit: id,
      chip: pickFrom(random, CHIP_IDS),
      vcc: pickFrom(random, id === 'square' ? [9, 12] : [5, 9, 15]),
      ...load,
      led: load.led && pickFrom(random, LED_COLOURS),
      load: logUniform(random, id === 'square' ? 1500 : 50, 5000),
    });
    const { real } = answersOf(analyse(tried));
    const at = (name, node, way) =>
      `.meas tran ${name} find v(${node}) when v(cap)=${tried.vcc * (way === 'rise' ? 0.53 : 0.47)} ${way}=${tried.topology.oneShot ? 1 : 3}`;
    const [way, toSupply] = load.loadTo === 'supply' ? ['fall', true] : ['rise', false];
    const { high, period, measured } = run(
      tried,
      at('vhigh', 'out', 'rise'),
      at('vlow', 'out', 'fall'),
      ...(load.led ? [at('vled', 'load', way)] : []),
    );
    expectNear(measured('vhigh'), real.outputHigh, 0.05);
    expectNear(measured('vlow'), real.outputLow, 0.05);
    expectNear(toSupply ? tried.vcc - measured('vlow') : measured('vhigh'), real.loadVolts, 0.05);
    const far = load.led ? measured('vled') : toSupply * tried.vcc;
    expectNear(Math.abs(measured(toSupply ? 'vlow' : 'vhigh') - far) / tried.load, real.loadCurrent, 0);
    expect(errorPct(high, real.high)).toBeLessThan(1);
    if (real.period) expect(errorPct(period, real.period)).toBeLessThan(1);
  },
);

test('the PWM filter holds the average that its advice gives', () => {
  const tried = circuit({ circuit: 'diode' });
  const times = timesOf(analyse(tried).real);
  const filter = pwmFilter(tried, times);
  const { volts } = filter;
  const period = times.high + times.low;
  const { measured } = run(
    tried,
    `Rf out f ${filter.ohms}`,
    `Vf f 0 ${volts}`,
    `.meas tran mean avg v(out) from=${2 * period} to=${4 * period}`,
  );
  expect(Math.abs(measured('mean') - volts)).toBeLessThan(0.03);
});

test.each(['NE555', 'TLC555'])('a bouncing button gives the %s one pulse for each press', (chip) => {
  // The contacts close and open in turn: a second's press with bounces at both ends, and a press 0.1 s after it.
  const changes = [100, 101, 106, 107, 109, 1100, 1105, 1106, 1108, 1109, 1209, 1300];
  const corners = changes.map(
    (ms, index) => `${ms}m ${index % 2 ? 0 : 9} ${ms + 0.001}m ${index % 2 ? 9 : 0}`,
  );
  const netlist = netlistOf(analyse(circuit({ circuit: 'button', chip, c: 470e-9 })), 'Test')
    .replace(/^Vtrig [^)]*\)/m, `Vtrig press 0 PWL(0 9 ${corners.join(' ')})`)
    .replace(
      /^\.tran.*/m,
      [
        '.tran 1e-4 1.5 0 1e-4 uic',
        ...[1, 2, 3].map((count) => `.meas tran rise${count} when v(out)=4 rise=${count}`),
      ].join('\n'),
    );
  const { measured } = simulate(netlist);
  expect(['rise1', 'rise2', 'rise3'].map(measured)).toEqual([
    expect.closeTo(0.1, 3),
    expect.closeTo(1.209, 3),
    NaN,
  ]);
});

import { cross } from 'd3-array';
import { randomLcg } from 'd3-random';
import { netlistOf } from '../../src/data/exports/netlist';
import { analyse } from '../../src/data/results/analyse';
import { CHIP_IDS } from '../../src/data/parts/chips';
import { unitModel } from '../../src/data/tolerance/builtUnit';
import { errorPct, logUniform, randomCircuit } from '../support/circuits';
import { simulate } from '../support/ngspice';

const RANGES = [
  [-10, 60],
  [-55, 150],
  [-40, 85],
  [0, 70],
  [-40, 125],
];

test.each(cross(['diode', 'twin', 'dimmer'], CHIP_IDS))(
  '%s on the %s agrees with ngspice at each end of a range of temperature',
  (id, chip) => {
    const random = randomLcg(id.length * 104_729 + CHIP_IDS.indexOf(chip) * 7919);
    const pot = id === 'dimmer' ? logUniform(random, 10e3, 100e3) : 0;
    const tried = randomCircuit(random, {
      circuit: id,
      chip,
      ohms: [1e3, 100e3],
      farads: [1e-9, 1e-6],
      changes: { pot, vctl: undefined },
    });
    const netlist = netlistOf(analyse(tried), 'Test');
    for (const celsius of RANGES[(id.length + CHIP_IDS.indexOf(chip)) % RANGES.length]) {
      const { high, low } = unitModel(tried).times({ ...tried, celsius });
      const simulated = simulate(netlist.replace('.options', `.temp ${celsius}\n.options`));
      expect(errorPct(high + low, simulated.period)).toBeLessThan(0.3);
      expect(100 * Math.abs(high / (high + low) - simulated.high / simulated.period)).toBeLessThan(0.2);
    }
  },
);

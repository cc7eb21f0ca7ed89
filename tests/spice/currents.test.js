import { currentsOf } from '../../src/data/circuits/currents';
import { netlistOf } from '../../src/data/exports/netlist';
import { analyse } from '../../src/data/results/analyse';
import { circuit, VARIANTS } from '../support/circuits';
import { simulate } from '../support/ngspice';

const CASES = [
  ...VARIANTS.filter(({ vctl, load, r1 }) => !vctl && !load && r1 !== 0),
  { circuit: 'diode', r1: 100e3, r2: 1e3 },
];

test.each(CASES)('each lit part of %j carries most of C’s current, the way that is shown', (changes) => {
  const tried = circuit(changes);
  const phases = [true, false].map((isHigh) => ({
    isHigh,
    hops: currentsOf(tried, isHigh).timing,
    when: `when v(cap)=4.5 ${isHigh ? 'rise' : 'fall'}=${tried.topology.oneShot ? 1 : 2}`,
  }));
  const elementOf = ({ part, from, to }) =>
    part.kind === 'pot' ? `RP${[from, to].includes(part.nets[0]) ? 'a' : 'b'}` : part.ref;
  const netlist = netlistOf(analyse(tried), 'Test');
  const firstNode = (element) => new RegExp(`^${element} (\\w+)`, 'm').exec(netlist)[1];
  const measures = phases.flatMap(({ isHigh, hops, when }) =>
    ['C', ...hops.map(elementOf)].map(
      (element) => `.meas tran ${element}${isHigh} find i(Vm${element}) ${when}`,
    ),
  );
  const { measured } = simulate(
    netlist
      .replace(/^(R[12]?|RP[ab]|D[12]|C) (\w+)/gm, 'Vm$1 $2 m$1 0\n$1 m$1')
      .replace(/^\.end$/m, [...measures, '.end'].join('\n')),
  );

  expect(phases[0].hops.length).toBeGreaterThan(0);
  for (const { isHigh, hops } of phases) {
    const amps = (element) => measured(`${element}${isHigh}`.toLowerCase());
    for (const hop of hops) {
      const along = (firstNode(elementOf(hop)) === hop.from ? 1 : -1) * amps(elementOf(hop));
      expect(along / ((isHigh ? 1 : -1) * amps('C'))).toBeGreaterThan(0.5);
    }
  }
});

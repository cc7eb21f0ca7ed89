import { TOPOLOGIES } from '../../src/data/circuits/table';
import { formulaModel } from '../../src/data/timer/formula';
import { realModel } from '../../src/data/timer/realParts';
import { warningsOf } from '../../src/data/warnings/warnings';
import { standardValues } from '../../src/data/values/series';

function wantedPhases({ quantity, value, duty }) {
  const period = quantity === 'time' ? value : 1 / value;
  const high = duty && (duty.quantity === 'time' ? duty.value : (duty.value / 100) * period);
  return duty && [high, period - high];
}

function errorOf(target, oneShot, { high, low }) {
  const time = oneShot ? high : high + low;
  const phases = wantedPhases(target);
  if (time === Infinity || (!oneShot && !phases && Math.abs(high / time - 0.575) > 0.125 + 1e-11))
    return Infinity;
  const main = Math.abs((target.quantity === 'time' ? time : 1 / time) / target.value - 1);
  return (
    100 * (phases ? Math.max(main, Math.abs(high / phases[0] - 1), Math.abs(low / phases[1] - 1)) : main)
  );
}

/** By error, then no diode, then resistors near 33 kΩ, then the smaller C and R1. */
function inOrder(a, b) {
  const discomfort = ({ r1, r2 }) => Math.abs(Math.log(Math.sqrt(r1 * (r2 || r1)) / 33e3));
  return (
    Math.round(a.errorPct / 1e-7) - Math.round(b.errorPct / 1e-7) ||
    (a.topology.id === 'diode') - (b.topology.id === 'diode') ||
    discomfort(a) - discomfort(b) ||
    a.c - b.c ||
    a.r1 - b.r1
  );
}

/** The reverse list by timing every combination. It shares only the timing models and the warnings with the app. */
export function everyCombination({ setup, target, series, capacitors, aim, windowPct }) {
  const resistors = standardValues(series, 1e3, 10e6);

  function tryAll(topology) {
    const real = realModel({ ...setup, topology });
    const { times } = aim === 'real' ? real : formulaModel({ ...setup, topology });
    const tried = [];
    for (const capacitor of capacitors) {
      for (const r1 of resistors) {
        for (const r2 of topology.oneShot ? [0] : resistors) {
          const { c } = capacitor;
          const errorPct = errorOf(
            target,
            topology.oneShot,
            times({ r1, r2, c, pot: 0, wiper: 0.5, potOn: 'r1' }),
          );
          if (errorPct < Infinity) tried.push({ topology, real, capacitor, r1, r2, c, errorPct });
        }
      }
    }
    return tried;
  }

  /** Deals one row to each capacitor in turn, best first, from the rows whose warnings `allowed` accepts. */
  function deal(tried, count, allowed) {
    const hands = new Map(capacitors.map((capacitor) => [capacitor, []]));
    for (const row of tried.sort(inOrder)) {
      const { topology, capacitor, r1, r2 } = row;
      if (hands.get(capacitor).length === count) continue;
      const circuit = { ...setup, ...topology.defaults, topology, ...capacitor, r1, r2 };
      if (warningsOf(circuit, row.real).every(allowed)) hands.get(capacitor).push({ ...row, circuit });
    }
    const rounds = Array.from({ length: count }, (_, round) =>
      [...hands.values()].flatMap((hand) => hand[round] ?? []).sort(inOrder),
    );
    return rounds.flat().slice(0, count).sort(inOrder);
  }

  const runs = ({ code }) => code !== 'stalls';
  const inside = (tried, allowed) => {
    const rows = deal(
      tried.filter(({ errorPct }) => errorPct <= windowPct),
      10,
      allowed,
    );
    return rows.length > 0 && { rows, inWindow: true };
  };

  const own = tryAll(setup.topology);
  const first = inside(own, () => false);
  if (first) return first;
  const [high, low] = wantedPhases(target) ?? [];
  const diode = setup.topology.id === 'classic' && high < low ? tryAll(TOPOLOGIES.diode) : [];
  const all = own.concat(diode);
  return inside(diode, () => false) || inside(all, runs) || { rows: deal(all, 3, runs), inWindow: false };
}

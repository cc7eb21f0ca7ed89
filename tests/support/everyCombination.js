import { formulaModel } from '../../src/data/timer/formula';
import { realModel } from '../../src/data/timer/realParts';
import { ranked } from '../../src/data/timer/reverseRanking';
import { warningsOf } from '../../src/data/timer/warnings';
import { standardValues } from '../../src/data/values/series';

function errorOf({ quantity, value, dutyPct }, { high, low }) {
  const time = dutyPct === undefined ? high : high + low;
  const main = 100 * Math.abs((quantity === 'time' ? time : 1 / time) / value - 1);
  return dutyPct === undefined ? main : Math.max(main, Math.abs((100 * high) / time - dutyPct));
}

/** The reverse list with no bounds: every combination is timed, and only ties are left to the app's ranking. */
export function everyCombination(query) {
  const { setup, target, series, capacitors, aim, windowPct } = query;
  const resistors = standardValues(series, 1e3, 10e6);

  function tryAll(mode) {
    const models = { formula: formulaModel({ ...setup, mode }), real: realModel({ ...setup, mode }) };
    const tried = [];
    for (const c of capacitors) {
      for (const r1 of resistors) {
        for (const r2 of mode === 'mono' ? [0] : resistors) {
          const parts = { r1, r2, c };
          const errorPct = errorOf(target, models[aim].times(parts, parts));
          if (errorPct < Infinity) tried.push({ mode, models, parts, errorPct });
        }
      }
    }
    return tried;
  }

  const rowsOf = (tried) =>
    tried.flatMap(({ mode, models, parts, errorPct }) => {
      const circuit = { ...setup, mode, ...parts };
      const [formula, real] = [models.formula.times(parts, parts), models.real.times(parts, parts)];
      const stalls = (mode === 'mono' ? real.high : real.high + real.low) === Infinity;
      return stalls ? [] : [{ circuit, errorPct, formula, real, warnings: warningsOf(circuit, formula) }];
    });
  const inside = (tried) => rowsOf(tried.filter(({ errorPct }) => errorPct <= windowPct));
  const clean = (rows) => rows.filter(({ warnings }) => warnings.length === 0);
  const listOf = (rows) => rows.length > 0 && { rows: ranked(query, rows).slice(0, 10), inWindow: true };

  const own = tryAll(setup.mode);
  const first = listOf(clean(inside(own)));
  if (first) return first;
  const diode = setup.mode === 'astable' && target.dutyPct < 50 ? tryAll('pwm') : [];
  const all = own.concat(diode);
  const closest = () => rowsOf(all.sort((a, b) => a.errorPct - b.errorPct).slice(0, 2000));
  return (
    listOf(clean(inside(diode))) ||
    listOf(inside(all)) || { rows: ranked(query, closest()).slice(0, 3), inWindow: false }
  );
}

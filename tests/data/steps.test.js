import { randomLcg } from 'd3-random';
import { CIRCUIT_IDS } from '../../src/data/circuits/table';
import { en, es } from '../../src/data/locales/languages';
import { figureText } from '../../src/data/locales/names';
import { symbolsText, workingSteps } from '../../src/data/locales/workingText';
import { analyse } from '../../src/data/results/analyse';
import { answersOf } from '../../src/data/results/figures';
import { stepsOf } from '../../src/data/results/steps';
import { formulaModel } from '../../src/data/timer/formula';
import { circuit, pickFrom, randomCircuit, wordsIn } from '../support/circuits';

const PREFIXES = { p: 1e-12, n: 1e-9, µ: 1e-6, m: 1e-3, k: 1e3, M: 1e6, G: 1e9, '': 1 };

/** Works out a printed line from its text alone. */
function calculate(text) {
  const sum = text
    .replaceAll(',', '.')
    .replace(
      /([\d.]+) ([pnµmkMG]?)(?:Hz|[ΩFVs])/g,
      (_, digits, prefix) => `(${digits} * ${PREFIXES[prefix]})`,
    )
    .replace(' min', ' * 60')
    .replace(' h', ' * 3600')
    .replace(' %', ' / 100')
    .replaceAll('×', '*')
    .replaceAll('−', '-');
  return new Function('ln', `return ${sum}`)(Math.log);
}

const halfOfFourthDigit = (value) => 10 ** (Math.floor(Math.log10(value) + 1e-9) - 3) / 2;

test.each(CIRCUIT_IDS)(
  'each line of the steps for %s holds on a calculator, and gives the display’s figure',
  (id) => {
    const random = randomLcg(27);
    const wrong = [];
    for (let run = 0; run < 80; run += 1) {
      const tried = randomCircuit(random, { circuit: id });
      const analysis = {
        circuit: tried,
        formula: formulaModel(tried).timing(tried),
        real: { kind: 'unknown' },
      };
      const words = wordsIn(pickFrom(random, ['en', 'es']), pickFrom(random, ['prefixed', 'base']));
      for (const { name, values, result } of workingSteps(stepsOf(analysis), analysis.circuit, words)) {
        const shown = calculate(result);
        const digits = parseFloat(result.replace(',', '.'));
        const allowed = digits ? (halfOfFourthDigit(digits) * shown) / digits : 0;
        if (!(Math.abs(calculate(values) - shown) <= allowed * (1 + 1e-6)))
          wrong.push(`${values} = ${result}`);
        expect(result).toBe(figureText(name, answersOf(analysis).formula[name], words.style));
      }
    }
    expect(wrong).toEqual([]);
  },
);

test('times carry a fifth digit, since four would not add up', () => {
  // ln 2 × 11 kΩ × 470 nF is 3.58357 ms, and ln 2 × 10 kΩ × 470 nF is 3.25779 ms.
  const tried = circuit({ c: 470e-9 });
  const lines = workingSteps(stepsOf(analyse(tried)), tried, wordsIn('en'));
  expect(lines.slice(2, 4).map(({ symbols, values, result }) => [symbols, values, result])).toEqual([
    ['T = tHigh + tLow', '3.5836 ms + 3.2578 ms', '6.841 ms'],
    ['f = 1 / T', '1 / 6.8414 ms', '146.2 Hz'],
  ]);
});

test('the steps define their symbols', () => {
  expect(symbolsText(circuit({ vctl: 2 }), wordsIn('en'))).toMatch(/tHigh.*tLow.*T,.*Vctl/);
  expect(symbolsText(circuit({ circuit: 'mono' }), wordsIn('es'))).toMatch(/^T es/);
});

test.each([en, es])('the steps and the Guide give the diode one drop', ({ why, guide }) => {
  const drop = (text) => /(?:drops about|caen unos) (\S+ V)/.exec(text)[1];
  expect(drop(why.diode)).toBe(drop(guide.real.body));
});

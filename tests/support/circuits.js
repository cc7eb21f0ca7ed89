import { createTranslator } from '../../src/data/locales/words';
import { CHIP_IDS, CHIPS } from '../../src/data/timer/chips';

/** The circuit that the app opens on, with changes. */
export function circuit({ chip = 'NE555', mode = 'astable', ...changes } = {}) {
  return {
    mode,
    chip: CHIPS[chip],
    half: 'A',
    vcc: 9,
    r1: 1e3,
    r2: mode === 'mono' ? 0 : 10e3,
    c: 10e-6,
    ...changes,
  };
}

export const logUniform = (random, min, max) => min * (max / min) ** random();

/** Any circuit that the Designer accepts, or one within narrower ranges. */
export function randomCircuit(random, { ohms = [1, 10e6], farads = [100e-12, 10e-3], ...fixed } = {}) {
  const pick = (list) => list[Math.floor(random() * list.length)];
  const { chip = pick(CHIP_IDS), mode = pick(['astable', 'mono', 'pwm']) } = fixed;
  const { vccMin, vccMax } = CHIPS[chip];
  const vcc = Number((vccMin + random() * (vccMax - vccMin)).toFixed(1));
  return circuit({
    chip,
    mode,
    vcc,
    r1: logUniform(random, ...ohms),
    r2: mode === 'mono' ? 0 : logUniform(random, ...ohms),
    c: logUniform(random, ...farads),
    vctl: mode === 'pwm' && random() < 0.5 ? vcc * (0.1 + 0.8 * random()) : undefined,
    ...fixed.changes,
  });
}

export const errorPct = (actual, expected) => 100 * Math.abs(actual / expected - 1);

const translator = createTranslator();

export const wordsIn = (language, units = 'prefixed') => ({
  t: translator.getFixedT(language),
  language,
  style: { mark: language === 'es' ? ',' : '.', units },
});

import { CIRCUIT_IDS, TOPOLOGIES } from '../../src/data/circuits/table';
import { createTranslator } from '../../src/data/locales/words';
import { CHIP_IDS, CHIPS } from '../../src/data/parts/chips';

/** A circuit as the app first shows it, with changes. */
export function circuit({ chip = 'NE555', circuit: id = 'classic', ...changes } = {}) {
  const topology = TOPOLOGIES[id];
  return { topology, chip: CHIPS[chip], half: 'A', vcc: 9, ...topology.defaults, ...changes };
}

export const LOADS = ['ground', 'supply'].flatMap((loadTo) => [
  { load: 470, loadTo },
  { load: 470, loadTo, led: 'red' },
  { load: 470, loadTo, coil: true },
]);

/** Every way in which each circuit can be drawn. */
export const VARIANTS = Object.values(TOPOLOGIES).flatMap(({ id, resistors, ownPot }) =>
  [
    {},
    { vctl: 4 },
    ...LOADS.map((load, index) => ({ ...load, vctl: index % 2 ? 4 : undefined })),
    ...(ownPot
      ? [{ r2: 1e3 }]
      : resistors.flatMap((potOn) => [
          { pot: 10e3, potOn },
          { pot: 10e3, potOn, [potOn]: 0 },
        ])),
  ].map((changes) => ({ circuit: id, ...changes })),
);

export const logUniform = (random, min, max) => min * (max / min) ** random();
export const pickFrom = (random, list) => list[Math.floor(random() * list.length)];

/** Any circuit that the Designer accepts, or one within narrower ranges. */
export function randomCircuit(
  random,
  { ohms = [1, 10e6], farads = [100e-12, 10e-3], changes, ...fixed } = {},
) {
  const { chip = pickFrom(random, CHIP_IDS), circuit: id = pickFrom(random, CIRCUIT_IDS) } = fixed;
  const { vccMin, vccMax } = CHIPS[chip];
  const { resistors, ownPot } = TOPOLOGIES[id];
  const vcc = Number((vccMin + random() * (vccMax - vccMin)).toFixed(1));
  const tried = circuit({
    chip,
    circuit: id,
    vcc,
    ...Object.fromEntries(resistors.map((name) => [name, logUniform(random, ...ohms)])),
    c: logUniform(random, ...farads),
    pot: ownPot || random() < 0.3 ? logUniform(random, ...ohms) : 0,
    potOn: pickFrom(random, resistors),
    wiper: pickFrom(random, [0, 1, random(), random()]),
    vctl: random() < 0.3 ? vcc * (0.1 + 0.8 * random()) : undefined,
    ...changes,
  });
  const leftOut = tried.pot > 0 && (ownPot || ohms[0] === 1) && random() < 0.3;
  return leftOut ? { ...tried, [ownPot ? 'r2' : tried.potOn]: 0 } : tried;
}

export const errorPct = (actual, expected) => 100 * Math.abs(actual / expected - 1);

const translator = createTranslator();

export function wordsIn(language, units = 'prefixed') {
  const mark = language === 'es' ? ',' : '.';
  return {
    t: translator.getFixedT(language),
    language,
    style: { mark, units },
    region: { mark, listSeparator: mark === ',' ? ';' : ',', tag: language },
  };
}

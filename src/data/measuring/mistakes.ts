import { cross, least } from 'd3-array';
import type { Circuit, PartName } from '../../types/circuit';
import type { OffPart, SuspectName } from '../../types/measuring';
import type { Target } from '../../types/target';
import type { Times } from '../../types/timer';
import { isUsualValue, kindOf, leakageLimit } from '../parts/capacitors';
import { asBuilt, fittedParts, MAX_FARADS, MAX_OHMS, MIN_OHMS } from '../parts/timingParts';
import { thresholdVolts, triggerVolts } from '../timer/levels';
import { realModel } from '../timer/realParts';
import { cycleOf, phasesOf } from '../timer/target';
import { cycleTime, dutyPct } from '../timer/times';
import { neighbours, POTS, standardValues } from '../values/series';

/** The circuit as it would be with one mistake. One with no part is in the wiring. */
export interface Mistake extends Partial<OffPart> {
  readonly name: SuspectName;
  readonly circuit: Circuit;
  readonly leakSiemens?: number;
  /** Ranks it against others that fit as well: 0 for the commonest, and 1 for each step down. */
  readonly rarity: number;
}

/** Up to a thousand, since a missed prefix is common. */
const DECADES = [-3, -2, -1, 1, 2, 3];
/** The least and the most that each part is sold in. */
const SOLD: Readonly<Record<PartName, readonly [number, number]>> = {
  r1: [MIN_OHMS, MAX_OHMS],
  r2: [MIN_OHMS, MAX_OHMS],
  pot: [POTS[0]!, POTS.at(-1)!],
  c: [1e-12, MAX_FARADS],
};
const isSold = ({ part, value = 0 }: Mistake): boolean => value >= SOLD[part!][0] && value <= SOLD[part!][1];
/** Assumed: a small high-value ceramic may keep this little of its value under bias. */
const LEAST_UNDER_BIAS = 0.15;
/** Assumed: a breadboard and a probe add tens of picofarads, and a long lead up to this. */
const MAX_STRAY_FARADS = 200e-12;
/** Assumed: an old or unformed part may leak this many times its limit. */
const MAX_LEAKAGE_LIMITS = 10;
/** The ratio of high to low says more of a resistor than the period does, since C's tolerance leaves it alone. */
const RATIO_WEIGHT = 3;
/** Shares of the leak that would stall the circuit. The period climbs ever faster towards it. */
const LEAK_SHARES = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.78, 0.85, 0.9, 0.94, 0.97, 0.99, 0.997];

const decades = (circuit: Circuit): Mistake[] =>
  cross(fittedParts(circuit), DECADES, (part, power): Mistake => {
    const value = Number((circuit[part] * 10 ** power).toPrecision(12));
    return {
      name: 'decade',
      part,
      value,
      circuit: { ...circuit, [part]: value },
      rarity: Math.abs(power) / 2,
    };
  }).filter(isSold);

/** Equal resistors come from one bag, so one mistake makes both wrong and leaves the duty alone. */
function wrongBag(circuit: Circuit, impliedC: number): Mistake[] {
  const { r1, r2, c } = circuit;
  const values = r1 === r2 ? neighbours((r1 * impliedC) / c, 'E12', ...SOLD.r1) : [];
  return values
    .filter((value) => value !== r1)
    .map((value) => ({
      name: 'both-resistors',
      part: 'r1',
      value,
      circuit: { ...circuit, r1: value, r2: value },
      rarity: 2.5,
    }));
}

export function wiringMistakes(circuit: Circuit): Mistake[] {
  const { topology, r1, r2 } = circuit;
  const swapped: Mistake = { name: 'swapped', circuit: { ...circuit, r1: r2, r2: r1 }, rarity: 0 };
  const diodes = (topology.diodeMistakes ?? []).map((paths): Mistake => ({
    name: 'diode',
    circuit: { ...circuit, topology: { ...topology, paths } },
    rarity: 0,
  }));
  return r1 > 0 && r2 > 0 && r1 !== r2 ? [swapped, ...diodes] : diodes;
}

function leaks(circuit: Circuit): Mistake[] {
  const { topology, vcc } = circuit;
  const upper = thresholdVolts(circuit);
  const stalling = (vcc - upper) / upper / topology.ohms(circuit).charge;
  const most = (MAX_LEAKAGE_LIMITS * leakageLimit(circuit)) / triggerVolts(circuit);
  return LEAK_SHARES.map((share) => share * stalling)
    .filter((leakSiemens) => leakSiemens < most)
    .map((leakSiemens) => ({ name: 'leakage', part: 'c', circuit, leakSiemens, rarity: 2 }));
}

/** Neither the marked value, nor one that is tried as a wrong decade. */
const isOtherValue = (value: number, marked: number): boolean =>
  [0, ...DECADES].every((power) => Math.abs(Math.log10(value / marked) - power) > 1e-6);

/** Of high to low, with a point of duty added to each, since a meter cannot tell 99.9 % from 99.99. */
const logRatio = (times: Times): number => Math.log((dutyPct(times) + 1) / (101 - dutyPct(times)));

/** Each resistor at the values that come nearest to the reading, of all that are sold. */
function resistances(circuit: Circuit, reading: Target): Mistake[] {
  const { times } = realModel(circuit);
  const [cycle, phases] = [cycleOf(reading), phasesOf(reading)];

  function mistakesIn(part: PartName): Mistake[] {
    function miss(value: number): number {
      const given = times({ ...circuit, [part]: value });
      const ofCycle = Math.log(cycleTime(circuit.topology, given) / cycle);
      const ofRatio = phases ? logRatio(given) - logRatio(phases) : 0;
      return ofCycle ** 2 + (RATIO_WEIGHT * ofRatio) ** 2;
    }
    const roughly = least(standardValues(part === 'pot' ? 'pots' : 'E6', ...SOLD[part]), miss) ?? 0;
    return (part === 'pot' ? (['pots'] as const) : (['E12', 'E24'] as const)).flatMap((series, rarer) => {
      const near = neighbours(roughly, series, ...SOLD[part], 3);
      const value = least(
        near.filter((ohms) => isOtherValue(ohms, circuit[part])),
        miss,
      );
      return value
        ? { name: 'other-value', part, value, circuit: { ...circuit, [part]: value }, rarity: 1.5 + rarer }
        : [];
    });
  }

  return fittedParts(circuit).flatMap((part) => (part === 'c' ? [] : mistakesIn(part)));
}

/** The mistakes that only change C, each at the value nearest to what the reading implies. */
function capacitances(circuit: Circuit, impliedC: number): Mistake[] {
  const { c } = circuit;
  const withC = (name: Mistake['name'], farads: number, rarity: number, value = farads): Mistake => ({
    name,
    part: 'c',
    value,
    circuit: { ...circuit, c: farads },
    rarity,
  });

  const others = (['E6', 'E12'] as const).flatMap((series, rarity) =>
    neighbours(impliedC, series, ...SOLD.c)
      .filter((farads) => isOtherValue(farads, c))
      .map((farads) => withC('other-value', farads, 1 + 1.5 * rarity)),
  );
  const stray = Math.min(impliedC - c, MAX_STRAY_FARADS);
  const { losesValueUnderBias, maxFarads = 0 } = kindOf({ c, dielectric: circuit.dielectric ?? 'ceramic' });
  const biased = losesValueUnderBias && c <= maxFarads && impliedC < 0.95 * c;
  return [
    ...others,
    ...(biased ? [withC('ceramic', Math.max(impliedC, LEAST_UNDER_BIAS * c), 0.8)] : []),
    ...(stray > 0.05 * c ? [withC('stray', c + stray, 0.8, stray)] : []),
  ];
}

/** A measured C may since have been replaced. Or it was a leak that was measured, whose effect changes with the resistors. */
function sinceMeasured(designed: Circuit): Mistake[] {
  const marked = { ...designed, measuredC: undefined };
  return [{ name: 'replaced', part: 'c', value: marked.c, circuit: marked, rarity: 0 }, ...leaks(marked)];
}

/** A capacitor that has been measured has no tolerance left. */
export const asMeasured = (designed: Circuit): Circuit =>
  designed.measuredC ? { ...asBuilt(designed), cTolPct: 0 } : designed;

/** A capacitor of the kind that the user chose is not sold in every value. */
const suitsKind = (mistake: Mistake, designed: Circuit): boolean =>
  !designed.dielectric || !isUsualValue(designed) || mistake.part !== 'c' || isUsualValue(mistake.circuit);

/** Every mistake worth trying on a circuit. C's value is in doubt only where some capacitance explains the reading. */
export function mistakesOf(designed: Circuit, reading: Target, impliedC?: number): Mistake[] {
  const circuit = asMeasured(designed);
  const all = [
    ...wiringMistakes(circuit),
    ...decades(circuit),
    ...leaks(circuit),
    ...resistances(circuit, reading),
    ...(impliedC ? [...capacitances(circuit, impliedC), ...wrongBag(circuit, impliedC)] : []),
  ];
  return (designed.measuredC ? [...all.filter(({ part }) => part !== 'c'), ...sinceMeasured(designed)] : all)
    .filter(({ name, part }) => impliedC || part !== 'c' || name === 'leakage')
    .filter((mistake) => suitsKind(mistake, designed));
}

import type { PartName } from '../../types/circuit';
import { MAX_FARADS, MIN_FARADS } from '../parts/timingParts';
import { clamp } from '../values/clamp';
import { standardValues } from '../values/series';
import type { Start } from './problem';

/** Smaller resistors waste current, and larger ones feel leakage. Larger capacitors are bulky. */
const [LEAST_OHMS, BEST_OHMS, MOST_OHMS] = [4.7e3, 100e3, 1e6];
const [LEAST_FARADS, MOST_FARADS] = [1e-9, 470e-6];

export const CAPACITORS = standardValues('E12', MIN_FARADS, MAX_FARADS);

/** 0 for 1, 2.2 and 4.7, which every kit has; 1 for the rest of E6; 2 for E12. */
const RARITIES = new Map(CAPACITORS.map((c, index) => [c, index % 4 === 0 ? 0 : 1 + (index % 2)]));

/** A row, or the best that some rows could be. A resistor that is still open is left out. */
export interface Candidate extends Readonly<Partial<Record<PartName, number>>> {
  readonly warnings: number;
  /** It uses too little of the pot's travel, or moves the ends of a dimmer's. */
  readonly cramped?: boolean;
  /** It is wired as another circuit, or has its pot on the other resistor. */
  readonly rewired?: boolean;
  /** The share of the pot's travel that a range uses. */
  readonly travel?: number;
  readonly errorPct?: number;
}

/** The value in a range that the ordering likes best. */
export const bestOhmsBetween = (least: number, most: number): number => clamp(BEST_OHMS, least, most);

/** Whether the user chose a part: it is off its starting value, or a measured C shows that the circuit is built. */
export const isUsersOwn = ({ circuit, empty }: Start, part: PartName): boolean =>
  circuit[part] > 0 &&
  !empty.includes(part) &&
  (circuit.measuredC !== undefined || circuit[part] !== circuit.topology.defaults[part]);

const decadesOutside = (value: number, least: number, most: number): number =>
  value < least ? Math.log10(least / value) : value > most ? Math.log10(value / most) : 0;

/** Appends one key to a rank, as a digit with room for whole values under `base`. */
const thenBy = (rank: number, key: number, base: number): number =>
  rank * base + Math.min(Math.round(key), base - 1);

/** Ranks with the same tier tie on the first two keys: warnings, and the use of the pot. */
export const tierOf = (rank: number): number => Math.floor(rank / (2 * 8 * 1024 * 4 * 128 * 1024 * 512));

/** Solve's one ordering, as a number: the lower comes first. A `c` is a new capacitor. */
export function orderingFor(start: Start): (candidate: Candidate) => number {
  const { circuit, empty } = start;
  const resistors = (['r1', 'r2', 'pot'] as const).map((name) => ({
    name,
    fitted: empty.includes(name) ? undefined : circuit[name],
    own: Number(isUsersOwn(start, name)),
  }));
  const ownC = Number(isUsersOwn(start, 'c'));

  return (candidate) => {
    const { c = circuit.c, warnings, cramped = false, rewired = false, travel = 1, errorPct = 0 } = candidate;
    const newC = candidate.c !== undefined;
    const rarity = RARITIES.get(c) ?? 3;
    let outside = decadesOutside(c, LEAST_FARADS, MOST_FARADS);
    let bringsOddPart = newC && (outside > 0 || rarity > 1);
    let ownChanged = Number(rewired) + (newC ? ownC : 0);
    let fromBest = 0;
    for (let index = 0; index < resistors.length; index += 1) {
      const { name, fitted, own } = resistors[index]!;
      const ohms = candidate[name];
      if (ohms === undefined) continue;
      const off = ohms && decadesOutside(ohms, LEAST_OHMS, MOST_OHMS);
      outside = Math.max(outside, off);
      fromBest += ohms && Math.abs(Math.log10(ohms / BEST_OHMS));
      if (ohms === fitted) continue;
      bringsOddPart ||= off > 0;
      ownChanged += own;
    }
    let rank = thenBy(warnings, Number(cramped), 2);
    rank = thenBy(rank, Number(bringsOddPart), 2);
    rank = thenBy(rank, ownChanged, 8);
    rank = thenBy(rank, 200 * outside, 1024);
    rank = thenBy(rank, rarity, 4);
    rank = thenBy(rank, 100 * Math.max(1 - travel, 0), 128);
    rank = thenBy(rank, 100 * fromBest, 1024);
    return thenBy(rank, 100 * errorPct, 512);
  };
}

import type { Circuit } from '../../types/circuit';
import type { Check } from '../../types/measuring';

export const CHECKS: readonly Check[] = ['r1', 'r2', 'pot', 'wiring'];

export const checksOf = (circuit: Circuit): Check[] =>
  CHECKS.filter((check) => check === 'wiring' || circuit[check] > 0);

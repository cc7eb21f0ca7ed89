/** `THOROUGH=1 npm test` runs the larger counts, every combination, and each flow on every platform. */
export const THOROUGH = process.env.THOROUGH === '1';

/** The first of the cases and every nth after it, or all of them in a thorough run. */
export const everyNth = (n, cases) => cases.filter((_, index) => THOROUGH || index % n === 0);

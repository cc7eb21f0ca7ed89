import * as fc from 'fast-check';

fc.configureGlobal({ seed: 555, numRuns: 300 });

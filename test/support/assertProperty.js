import fc from 'fast-check';

const SEED = 1448;

/** Checks a fast-check property with a fixed seed, so that every run tries the same cases. */
export function assertProperty(property, runCount = 100) {
  return fc.assert(property, {seed: SEED, numRuns: runCount});
}

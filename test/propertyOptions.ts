/** A fixed seed makes a property test fail, or pass, the same way on every run. */
export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 }

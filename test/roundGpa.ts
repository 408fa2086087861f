import { roundHalfUp } from '../src/format/rounding'

/** Reduces a `Gpa` to the figures that the screens show. */
export function roundGpa({ unweighted, weighted, credits }) {
  return { unweighted: roundHalfUp(unweighted, 2), weighted: roundHalfUp(weighted, 2), credits }
}

import { isAtLeast } from '../format/rounding'

export interface FinalExamInputs {
  /** The class percent without the final. */
  currentPct: number
  /** Must be above 0. */
  finalWeightPct: number
}

export interface RequiredScore {
  status: 'secured' | 'reachable' | 'unreachable'
  requiredPct: number
  /** The class percent after a score of 100%. */
  maxPct: number
}

/** The class percent is linear in one score: it runs from `minPct` at 0% to `maxPct` at 100%. */
export function solveRequiredScore(
  minPct: number,
  maxPct: number,
  cutoffPct: number,
): RequiredScore {
  const requiredPct = ((cutoffPct - minPct) / (maxPct - minPct)) * 100
  if (isAtLeast(minPct, cutoffPct)) return { status: 'secured', requiredPct, maxPct }
  return { status: isAtLeast(maxPct, cutoffPct) ? 'reachable' : 'unreachable', requiredPct, maxPct }
}

export function calculateRequiredFinalScore({
  currentPct,
  finalWeightPct,
  cutoffPct,
}: FinalExamInputs & { cutoffPct: number }): RequiredScore {
  const minPct = ((100 - finalWeightPct) * currentPct) / 100
  return solveRequiredScore(minPct, minPct + finalWeightPct, cutoffPct)
}

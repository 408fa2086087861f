import { isAtLeast, roundHalfUp } from '../format/rounding'

export const COLLEGE_LABELS = ['safety', 'likely', 'target', 'reach'] as const

export type CollegeLabel = (typeof COLLEGE_LABELS)[number]

/** Uses `unweightedGpa` as displayed, so that the label agrees with the figures on screen. */
export function classifyCollege(unweightedGpa: number, avgAdmittedGpa: number): CollegeLabel {
  const difference = roundHalfUp(unweightedGpa, 2) - avgAdmittedGpa
  if (isAtLeast(difference, 0.3)) return 'safety'
  if (isAtLeast(difference, 0.1)) return 'likely'
  return isAtLeast(difference, -0.1) ? 'target' : 'reach'
}

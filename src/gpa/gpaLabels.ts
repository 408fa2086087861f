import { formatGpa } from '../format/numbers'
import { roundHalfUp } from '../format/rounding'
import { joinDetails } from '../format/text'
import type { GpaKind } from '../model/goal'
import type { GpaPair } from './calculateGpa'

export const GPA_KIND_LABELS: Record<GpaKind, string> = {
  weighted: 'Weighted',
  unweighted: 'Unweighted',
}

export function describeGpaPair({ weighted, unweighted }: GpaPair): string {
  return joinDetails(`${formatGpa(weighted)} weighted`, `${formatGpa(unweighted)} unweighted`)
}

/** The difference between two GPAs as displayed, so that the figures on screen add up. */
export function calculateDisplayedChange(previousGpa: number, nextGpa: number): number {
  return roundHalfUp(roundHalfUp(nextGpa, 2) - roundHalfUp(previousGpa, 2), 2)
}

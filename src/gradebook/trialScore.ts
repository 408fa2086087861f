import { formatDecimal, formatPercent } from '../format/numbers'
import { roundUp } from '../format/rounding'
import { capitalizeFirst } from '../format/text'
import type { Category } from '../model/category'
import type { LetterCutoff } from '../model/ruleSet'
import { formatLetterWithArticle } from '../rules/letterLabels'
import { upsertScore } from './categoryUpdates'
import { calculateCoursePercent } from './coursePercent'
import { solveRequiredScore } from './requiredScore'

interface TrialAssignment {
  categoryId: string
  possible: number
}

export function addTrialScore(
  categories: Category[],
  { categoryId, possible }: TrialAssignment,
  earned: number,
): Category[] {
  return upsertScore(categories, categoryId, {
    id: 'trial',
    name: null,
    earned,
    possible,
    excluded: false,
  })
}

/** Describes the points that `assignment` must earn for the class to reach `cutoff`. */
export function describeRequiredPoints(
  categories: Category[],
  assignment: TrialAssignment,
  cutoff: LetterCutoff,
): string {
  const { possible } = assignment
  const minPct = calculateCoursePercent(addTrialScore(categories, assignment, 0))
  const maxPct = calculateCoursePercent(addTrialScore(categories, assignment, possible))
  if (minPct === null || maxPct === null || minPct === maxPct) {
    return 'This category has no weight, so no score in it changes your grade.'
  }

  const letterText = formatLetterWithArticle(cutoff.letter)
  const { status, requiredPct } = solveRequiredScore(minPct, maxPct, cutoff.cutoffPct)
  if (status === 'secured') return `Any score leaves you with ${letterText} or better.`
  if (status === 'unreachable') {
    return `${capitalizeFirst(letterText)} is out of reach on this one. Full points give you ${formatPercent(maxPct)}.`
  }
  // Round up: a score of requiredPoints must reach cutoffPct.
  const requiredPoints = Math.min(roundUp((requiredPct / 100) * possible, 1), possible)
  return `You need ${formatDecimal(requiredPoints)} out of ${formatDecimal(possible)} for ${letterText}.`
}

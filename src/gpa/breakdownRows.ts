import { formatDecimal, formatPoints, NO_VALUE } from '../format/numbers'
import type { GpaKind } from '../model/goal'
import type { RuleSet } from '../model/ruleSet'
import { calculateCourseValue } from '../rules/points'
import type { CourseResult } from './gpaBreakdown'

type BreakdownColumn = 'Points' | 'Bonus' | 'Value' | 'Credits'

export const BREAKDOWN_COLUMNS: Record<GpaKind, BreakdownColumn[]> = {
  weighted: ['Points', 'Bonus', 'Value', 'Credits'],
  unweighted: ['Points', 'Credits'],
}

type BreakdownRow =
  | { isCounted: true; cells: Record<BreakdownColumn, string>; isCapped: boolean }
  | { isCounted: false; reason: 'passFail' | 'excluded' | 'ungraded' }

export function createBreakdownRow(
  { course, grade }: CourseResult,
  ruleSet: RuleSet,
): BreakdownRow {
  if (course.passFail) return { isCounted: false, reason: 'passFail' }
  if (course.excluded) return { isCounted: false, reason: 'excluded' }
  if (!grade || grade.letter === 'P') return { isCounted: false, reason: 'ungraded' }

  const { points, bonus, weightedValue, isCapped } = calculateCourseValue(
    grade.letter,
    course.level,
    ruleSet,
  )
  const cells = {
    Points: formatPoints(points),
    Bonus: bonus > 0 ? `+${formatPoints(bonus)}` : NO_VALUE,
    Value: formatPoints(weightedValue),
    Credits: formatDecimal(course.credits),
  }
  return { isCounted: true, cells, isCapped }
}

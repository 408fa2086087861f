import type { Category } from '../model/category'
import { calculateCoursePercent, sumScorePoints, type PointTotals } from './coursePercent'

/** A category reduced to one score that holds its totals. */
function summarizeCategory(weightPct: number, totals: PointTotals) {
  return { weightPct, scores: [{ ...totals, excluded: false }] }
}

/**
 * Maps each score id to the class percent minus the class percent without that score. A score has
 * no entry when it is excluded, or when the class has no percent without it.
 */
export function calculateScoreImpacts(categories: Category[]): Map<string, number> {
  const impacts = new Map<string, number>()
  const summaries = categories.map(({ weightPct, scores }) =>
    summarizeCategory(weightPct, sumScorePoints(scores)),
  )
  const coursePct = calculateCoursePercent(summaries)
  if (coursePct === null) return impacts

  categories.forEach(({ weightPct, scores }, index) => {
    const totals = sumScorePoints(scores)
    const otherSummaries = summaries.filter((summary) => summary !== summaries[index])
    for (const { id, earned, possible, excluded } of scores) {
      if (excluded) continue
      const reducedTotals = { earned: totals.earned - earned, possible: totals.possible - possible }
      const reducedPct = calculateCoursePercent([
        ...otherSummaries,
        summarizeCategory(weightPct, reducedTotals),
      ])
      if (reducedPct !== null) impacts.set(id, coursePct - reducedPct)
    }
  })
  return impacts
}

import type { Score } from '../model/category'

type ScorePoints = Pick<Score, 'earned' | 'possible' | 'excluded'>

interface WeightedScores {
  weightPct: number
  scores: readonly ScorePoints[]
}

export interface PointTotals {
  earned: number
  possible: number
}

export function sumScorePoints(scores: readonly ScorePoints[]): PointTotals {
  let earned = 0
  let possible = 0
  for (const score of scores) {
    if (score.excluded) continue
    earned += score.earned
    possible += score.possible
  }
  return { earned, possible }
}

/** Returns null when no score counts. */
export function calculateCategoryPercent(scores: readonly ScorePoints[]): number | null {
  const { earned, possible } = sumScorePoints(scores)
  return possible > 0 ? (earned / possible) * 100 : null
}

/** The weighted mean of the categories that have scores, or null when their weights total 0. */
export function calculateCoursePercent(categories: readonly WeightedScores[]): number | null {
  let weightedSum = 0
  let weightSum = 0
  for (const { weightPct, scores } of categories) {
    const categoryPct = calculateCategoryPercent(scores)
    if (categoryPct === null) continue
    weightedSum += weightPct * categoryPct
    weightSum += weightPct
  }
  return weightSum > 0 ? weightedSum / weightSum : null
}

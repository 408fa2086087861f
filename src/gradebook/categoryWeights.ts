import { formatDecimal } from '../format/numbers'
import { removeFloatNoise } from '../format/rounding'
import { sumBy } from '../model/lists'

export function sumWeights(categories: readonly { weightPct: number }[]): number {
  return removeFloatNoise(sumBy(categories, (category) => category.weightPct))
}

/** Returns the inline error, or null when the weights total 100. */
export function getWeightTotalError(categories: readonly { weightPct: number }[]): string | null {
  const totalPct = sumWeights(categories)
  return totalPct === 100 ? null : `Weights add up to ${formatDecimal(totalPct)}%, not 100%.`
}

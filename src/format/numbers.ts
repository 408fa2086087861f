import { roundDown, roundHalfUp, roundUp } from './rounding'

export const NO_VALUE = '—'

export function formatFixed(value: number, decimalCount: number): string {
  return roundHalfUp(value, decimalCount).toFixed(decimalCount)
}

export function formatGpa(gpa: number): string {
  return formatFixed(gpa, 2)
}

export function formatOptionalGpa(gpa: number | null | undefined): string {
  return typeof gpa === 'number' ? formatGpa(gpa) : NO_VALUE
}

/** Rounds down, so that 89.96 never shows as 90% beside a B. */
export function formatPercent(percent: number): string {
  return `${roundDown(percent, 1)}%`
}

/** Rounds up: the displayed score must reach the cutoff. */
export function formatRequiredPercent(requiredPct: number): string {
  return `${roundUp(requiredPct, 1)}%`
}

/** Rounds up: the displayed average must reach the goal. */
export function formatRequiredAverage(requiredAverage: number): string {
  return roundUp(requiredAverage, 2).toFixed(2)
}

/** Credits, weights and scores: no trailing zeros. */
export function formatDecimal(value: number): string {
  return String(roundHalfUp(value, 4))
}

/** Grade points and bonuses: at least one decimal (4.0, 3.67). */
export function formatPoints(points: number): string {
  const text = formatDecimal(points)
  return text.includes('.') ? text : `${text}.0`
}

/** Two decimals, or more where the sum has them, so that the division on screen is exact. */
export function formatPointTotal(points: number): string {
  const exactText = formatDecimal(points)
  const roundedText = formatFixed(points, 2)
  return exactText.length > roundedText.length ? exactText : roundedText
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*%?$/
// "1,000" is one thousand or one, depending on the region.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/
const MAX_TEXT_LENGTH = 24

/** Reads `8.5`, `8,5`, `.5` and `92%`. Returns null for any other text, never a partial result. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim()
  if (trimmedText.length > MAX_TEXT_LENGTH) return null
  const numeral = DECIMAL_PATTERN.exec(trimmedText)?.[1]
  if (numeral === undefined || AMBIGUOUS_PATTERN.test(numeral)) return null
  return Number(numeral.replace(',', '.'))
}

/** Counts the digits after the decimal separator, trailing zeros included. */
export function countDecimals(text: string): number {
  return /[.,](\d+)/.exec(text)?.[1]?.length ?? 0
}

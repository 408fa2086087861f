import { formatDecimal } from './numbers'

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  const countText = formatDecimal(count)
  return `${countText} ${countText === '1' ? singular : plural}`
}

export function formatClassCount(count: number): string {
  return formatCount(count, 'class', 'classes')
}

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('')
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
}

type OptionalText = string | false | null | undefined

/** Joins the parts of a subtitle and skips the absent ones. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** Joins the parts of a screen-reader label and skips the absent ones. */
export function joinSpokenParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ')
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

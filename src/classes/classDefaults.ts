import type { Term } from '../model/term'

/** A new class gets the unlocked regular terms, or the summer term when no regular one is left. */
export function listDefaultTerms(terms: readonly Term[]): Term[] {
  const unlockedTerms = terms.filter((term) => term.status !== 'locked')
  const regularTerms = unlockedTerms.filter((term) => term.kind !== 'summer')
  return regularTerms.length > 0 ? regularTerms : unlockedTerms
}

export function getDefaultCredits(terms: readonly Term[]): number {
  return terms.some((term) => term.kind === 'quarter') ? 0.25 : 0.5
}

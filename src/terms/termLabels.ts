import type { SchoolYear, Term, TermSystem } from '../model/term'

type TermSlot = Pick<Term, 'kind' | 'index'>
type DatedTermSlot = Pick<Term, 'kind' | 'index' | 'year'>

export const YEAR_NAMES: Record<SchoolYear, string> = {
  9: 'Freshman',
  10: 'Sophomore',
  11: 'Junior',
  12: 'Senior',
}

export const TERM_SYSTEM_LABELS: Record<TermSystem, string> = {
  semester: 'Semesters',
  trimester: 'Trimesters',
  quarter: 'Quarters',
}

export function formatYearName(year: SchoolYear): string {
  return `${YEAR_NAMES[year]} year`
}

export function formatGradeLevel(year: SchoolYear): string {
  return `${year}th grade`
}

/** Returns "Fall", "Winter", "Spring", "Summer" or "Q1" to "Q4". */
export function getTermName({ kind, index }: TermSlot): string {
  if (kind === 'summer') return 'Summer'
  if (kind === 'quarter') return `Q${index + 1}`
  if (index === 0) return 'Fall'
  return kind === 'trimester' && index === 1 ? 'Winter' : 'Spring'
}

/** Returns for example "Fall semester", "Quarter 2" or "Summer session". */
export function getTermFullName(term: TermSlot): string {
  if (term.kind === 'quarter') return `Quarter ${term.index + 1}`
  return `${getTermName(term)} ${term.kind === 'summer' ? 'session' : term.kind}`
}

/** Returns for example "Spring 11". */
export function getTermLabel(term: DatedTermSlot): string {
  return `${getTermName(term)} ${term.year}`
}

/** Returns at most four characters, for example "Spr". */
export function getTermShortName(term: TermSlot): string {
  const name = getTermName(term)
  return name.length > 4 ? name.slice(0, 3) : name
}

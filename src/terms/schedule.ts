import { v4 as createId } from 'uuid'
import { hasGradeData } from '../gradebook/courseGrade'
import { ValidationError } from '../model/errors'
import { getById, removeById } from '../model/lists'
import { SCHOOL_YEARS, type SchoolYear, type Term, type TermSystem } from '../model/term'
import { getTermCount, getTermIndexForDate, listTermIndexes } from './calendar'
import { formatGradeLevel, getTermLabel } from './termLabels'
import {
  compareTerms,
  findSummerTerm,
  getCurrentTerm,
  getTermSystem,
  hasCourses,
  listYearTerms,
  type TermPosition,
} from './termQueries'

function createTerm(slot: Pick<Term, 'year' | 'kind' | 'index'>, current: TermPosition): Term {
  const status = compareTerms(slot, current) <= 0 ? 'active' : 'planned'
  return { id: createId(), ...slot, status, lockedAt: null, courses: [] }
}

function createYearTerms(year: SchoolYear, system: TermSystem, current: TermPosition): Term[] {
  return listTermIndexes(system).map((index) => createTerm({ year, kind: system, index }, current))
}

/** Creates all four years. Terms up to `current` are active and later ones are planned. */
export function createSchedule(system: TermSystem, current: TermPosition): Term[] {
  return SCHOOL_YEARS.flatMap((year) => createYearTerms(year, system, current))
}

export function addSummerTerm(terms: Term[], year: SchoolYear): Term[] {
  if (findSummerTerm(terms, year)) return terms
  const index = getTermCount(getTermSystem(terms, year))
  return [...terms, createTerm({ year, kind: 'summer', index }, getCurrentTerm(terms))].sort(
    compareTerms,
  )
}

export function removeSummerTerm(terms: Term[], termId: string): Term[] {
  const { kind, courses } = getById(terms, termId)
  if (kind !== 'summer' || courses.length > 0) {
    throw new ValidationError(
      `Cannot remove term ${termId}: kind is "${kind}" and it has ${courses.length} courses`,
      'Only an empty summer session can be removed.',
    )
  }
  return removeById(terms, termId)
}

export function assertPlannedTermsUngraded(terms: Term[]): void {
  const gradedTerm = terms.find(
    (term) => term.status === 'planned' && term.courses.some(hasGradeData),
  )
  if (gradedTerm) {
    throw new ValidationError(
      `Term ${gradedTerm.id} has status "planned" but holds grades or scores`,
      `${getTermLabel(gradedTerm)} hasn’t started, so it can’t hold grades.`,
    )
  }
}

function revertToPlanned(term: Term): Term {
  if (term.status === 'planned') return term
  if (term.status === 'locked' || term.courses.some(hasGradeData)) {
    throw new ValidationError(
      `Cannot set term ${term.id} to "planned": it is locked or holds grades or scores`,
      `${getTermLabel(term)} already has grades or scores, so you can’t go back to before it.`,
    )
  }
  return { ...term, status: 'planned' }
}

export function moveCurrentTerm(terms: Term[], termId: string): Term[] {
  const current = getById(terms, termId)
  return terms.map((term) => {
    if (compareTerms(term, current) > 0) return revertToPlanned(term)
    return term.status === 'planned' ? { ...term, status: 'active' } : term
  })
}

/** If the current term is a regular term of `year`, `today` selects its replacement. */
export function changeTermSystem(
  terms: Term[],
  year: SchoolYear,
  system: TermSystem,
  today: Date,
): Term[] {
  const yearTerms = listYearTerms(terms, year)
  if (hasCourses(yearTerms)) {
    throw new ValidationError(
      `Cannot change the term system of year ${year}: it has courses`,
      `Remove the classes of ${formatGradeLevel(year)} first.`,
    )
  }
  if (getTermSystem(terms, year) === system) return terms

  const currentTerm = getCurrentTerm(terms)
  const currentIndex =
    currentTerm.kind === 'summer' ? getTermCount(system) : getTermIndexForDate(system, today)
  const regularTerms = createYearTerms(year, system, {
    year: currentTerm.year,
    index: currentIndex,
  })
  const summerTerms = yearTerms
    .filter((term) => term.kind === 'summer')
    .map((term) => ({ ...term, index: regularTerms.length }))
  const otherTerms = terms.filter((term) => term.year !== year)
  return [...otherTerms, ...regularTerms, ...summerTerms].sort(compareTerms)
}

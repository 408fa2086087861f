import { listClassRows } from '../classes/classRows'
import { assertClassLimit } from '../classes/classUpdates'
import { findBuiltInCollege } from '../colleges/collegeLookup'
import { assertDreamListLimit } from '../colleges/dreamList'
import { assertCategoryLimits } from '../gradebook/categoryUpdates'
import { hasGradeData } from '../gradebook/courseGrade'
import { ValidationError } from '../model/errors'
import type { StudentRecord } from '../model/studentRecord'
import { SCHOOL_YEARS, type Term } from '../model/term'
import { getTermCount } from '../terms/calendar'
import { formatGradeLevel, getTermLabel } from '../terms/termLabels'
import { compareTerms, listYearTerms } from '../terms/termQueries'

/** All regular terms of one system in order, then at most one summer term. */
function isCompleteYear(terms: Term[]): boolean {
  const system = terms[0]?.kind
  if (!system || system === 'summer') return false
  const regularCount = getTermCount(system)
  const expectedKinds = [...Array<string>(regularCount).fill(system), 'summer']
  return (
    terms.length >= regularCount &&
    terms.every((term, index) => term.index === index && term.kind === expectedKinds[index])
  )
}

function hasValidStatus(term: Term, previousTerm: Term | undefined): boolean {
  if (previousTerm && compareTerms(previousTerm, term) > 0) return false
  if ((term.status === 'locked') !== (term.lockedAt !== null)) return false
  if (term.status === 'planned') {
    return previousTerm !== undefined && !term.courses.some(hasGradeData)
  }
  return previousTerm?.status !== 'planned'
}

function assertSchedule(terms: Term[]): void {
  const incompleteYear = SCHOOL_YEARS.find((year) => !isCompleteYear(listYearTerms(terms, year)))
  if (incompleteYear) {
    throw new ValidationError(
      `The terms of year ${incompleteYear} are not one complete term system`,
      `A term of ${formatGradeLevel(incompleteYear)} is missing or repeated.`,
    )
  }
  const invalidTerm = terms.find((term, index) => !hasValidStatus(term, terms[index - 1]))
  if (invalidTerm) {
    throw new ValidationError(
      `Status "${invalidTerm.status}" of term ${invalidTerm.id} contradicts its position or content`,
      `${getTermLabel(invalidTerm)} is out of order or wrongly marked as ${invalidTerm.status}.`,
    )
  }
}

function assertUniqueIds(ids: string[], pluralNoun: string): void {
  if (new Set(ids).size < ids.length) {
    throw new ValidationError(
      `The ids of ${pluralNoun} are not unique`,
      `Two ${pluralNoun} have the same id.`,
    )
  }
}

function assertCollegeReferences({ dreamCollegeIds, customColleges }: StudentRecord): void {
  const referencedIds = dreamCollegeIds.filter((id) => !findBuiltInCollege(id))
  const customIds = new Set(listIds(customColleges))
  if (
    referencedIds.length !== customColleges.length ||
    !referencedIds.every((id) => customIds.has(id))
  ) {
    throw new ValidationError(
      'The custom ids in dreamCollegeIds differ from the ids in customColleges',
      'Its dream list and its schools don’t match.',
    )
  }
}

function listIds(items: { id: string }[]): string[] {
  return items.map(({ id }) => id)
}

/** Checks what the schemas cannot: the invariants between records that every action maintains. */
export function assertRecordIntegrity(record: StudentRecord): void {
  const { terms } = record
  const courses = terms.flatMap((term) => term.courses)
  const categories = courses.flatMap((course) => course.categories)
  const classRows = SCHOOL_YEARS.flatMap((year) => listClassRows(listYearTerms(terms, year)))
  const listClassIds = (items: { classId: string }[]) => items.map(({ classId }) => classId)

  assertSchedule(terms)
  assertUniqueIds(listIds(terms), 'terms')
  assertUniqueIds(listIds(courses), 'classes')
  assertUniqueIds(listClassIds(classRows), 'classes')
  for (const term of terms) assertUniqueIds(listClassIds(term.courses), 'classes')
  assertUniqueIds(listIds(categories), 'categories')
  assertUniqueIds(listIds(categories.flatMap((category) => category.scores)), 'scores')
  assertUniqueIds(record.dreamCollegeIds, 'schools')
  assertCollegeReferences(record)

  assertClassLimit(terms)
  for (const course of courses) assertCategoryLimits(course.categories)
  assertDreamListLimit(record)
}

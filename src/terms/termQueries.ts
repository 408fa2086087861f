import type { Course } from '../model/course'
import type { SchoolYear, Term, TermSystem } from '../model/term'

export type TermPosition = Pick<Term, 'year' | 'index'>

export interface TermCourse {
  term: Term
  course: Course
}

export function compareTerms(first: TermPosition, second: TermPosition): number {
  return first.year - second.year || first.index - second.index
}

/** The latest term that is not planned. */
export function getCurrentTerm(terms: readonly Term[]): Term {
  const currentTerm = terms.findLast((term) => term.status !== 'planned')
  if (!currentTerm) throw new Error(`None of the ${terms.length} terms is "active" or "locked"`)
  return currentTerm
}

/** The term after the current one, or undefined in the last term. */
export function findNextTerm(terms: readonly Term[]): Term | undefined {
  return terms.find((term) => term.status === 'planned')
}

export function listYearTerms(terms: readonly Term[], year: SchoolYear): Term[] {
  return terms.filter((term) => term.year === year)
}

export function findSummerTerm(terms: readonly Term[], year: SchoolYear): Term | undefined {
  return terms.find((term) => term.year === year && term.kind === 'summer')
}

export function getTermSystem(terms: readonly Term[], year: SchoolYear): TermSystem {
  const kind = terms.find((term) => term.year === year)?.kind
  if (!kind || kind === 'summer') throw new Error(`Year ${year} has no regular term`)
  return kind
}

export function hasCourses(terms: readonly Term[]): boolean {
  return terms.some((term) => term.courses.length > 0)
}

export function hasUnlockedTerm(terms: readonly Term[]): boolean {
  return terms.some((term) => term.status !== 'locked')
}

export function listTermCourses(terms: readonly Term[]): TermCourse[] {
  return terms.flatMap((term) => term.courses.map((course) => ({ term, course })))
}

export function findTermCourse(
  terms: readonly Term[],
  courseId: string | null,
): TermCourse | undefined {
  for (const term of terms) {
    const course = term.courses.find(({ id }) => id === courseId)
    if (course) return { term, course }
  }
  return undefined
}

export function getTermCourse(terms: readonly Term[], courseId: string): TermCourse {
  const match = findTermCourse(terms, courseId)
  if (!match) throw new Error(`No term has a course with id ${courseId}`)
  return match
}

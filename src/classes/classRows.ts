import type { Course } from '../model/course'
import type { Term } from '../model/term'
import type { TermCourse } from '../terms/termQueries'

/** One class: the courses that share a `classId`. */
export interface ClassRow {
  classId: string
  /** In term order. */
  termCourses: TermCourse[]
  /** Provides the name and level that the row shows. */
  lastCourse: Course
}

/** Returns the classes of `terms`, ordered by first appearance. */
export function listClassRows(
  terms: readonly Term[],
  getRowKey = (course: Course) => course.classId,
): ClassRow[] {
  const rowsByKey = new Map<string, ClassRow>()
  for (const term of terms) {
    for (const course of term.courses) {
      const key = getRowKey(course)
      const termCourses = rowsByKey.get(key)?.termCourses ?? []
      termCourses.push({ term, course })
      rowsByKey.set(key, { classId: course.classId, termCourses, lastCourse: course })
    }
  }
  return [...rowsByKey.values()]
}

export function findRowCourse(row: ClassRow, termId: string): Course | undefined {
  return row.termCourses.find(({ term }) => term.id === termId)?.course
}

/** A planned pass/fail course has no target to pick. */
export function acceptsGradeInput({ term, course }: TermCourse): boolean {
  return term.status === 'active' || (term.status === 'planned' && !course.passFail)
}

/** The order in which the letter picker advances: down each term's column, then the next term. */
export function listEntryOrder(terms: readonly Term[]): TermCourse[] {
  const termCourses = listClassRows(terms).flatMap((row) => row.termCourses)
  return terms
    .flatMap((term) => termCourses.filter((termCourse) => termCourse.term === term))
    .filter(acceptsGradeInput)
}

/** Returns null after the last cell, and where final grades end and targets begin. */
export function findNextEntryId(
  entryOrder: readonly TermCourse[],
  courseId: string,
): string | null {
  const index = entryOrder.findIndex(({ course }) => course.id === courseId)
  const next = entryOrder[index + 1]
  return next && next.term.status === entryOrder[index]?.term.status ? next.course.id : null
}

import { hasGradeData } from '../gradebook/courseGrade'
import type { Course } from '../model/course'
import type { GradeLetter } from '../model/letter'
import { updateById } from '../model/lists'
import type { Term } from '../model/term'
import { getTermCourse } from './termQueries'

/** A letter, a percent, or null to clear the grade. */
export type GradeInput = GradeLetter | number | null

export function updateCourse(
  terms: Term[],
  courseId: string,
  update: (course: Course, term: Term) => Course,
): Term[] {
  const { term, course } = getTermCourse(terms, courseId)
  const courses = updateById(term.courses, courseId, () => update(course, term))
  return updateById(terms, term.id, () => ({ ...term, courses }))
}

/**
 * Sets `targetLetter` in a planned term, and the final grade in a started one. Clearing a course
 * that has no grade clears its target.
 */
export function applyGradeInput(terms: Term[], courseId: string, grade: GradeInput): Term[] {
  return updateCourse(terms, courseId, (course, term) => {
    if (grade === null && !hasGradeData(course)) return { ...course, targetLetter: null }
    if (term.status !== 'planned') {
      return typeof grade === 'number'
        ? { ...course, finalLetter: null, finalPercent: grade }
        : { ...course, finalLetter: grade, finalPercent: null }
    }
    if (typeof grade === 'number' || grade === 'P') {
      throw new Error(`Cannot set targetLetter of course ${courseId} to ${grade}`)
    }
    return { ...course, targetLetter: grade }
  })
}

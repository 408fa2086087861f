import { v4 as createId } from 'uuid'
import type { ClassDetails, Course } from '../model/course'
import { ValidationError } from '../model/errors'
import { MAX_CLASSES_PER_YEAR } from '../model/limits'
import { insertAt } from '../model/lists'
import { SCHOOL_YEARS, type Term } from '../model/term'
import { listYearTerms } from '../terms/termQueries'
import { listClassRows } from './classRows'

export interface ClassEdit {
  classId: string
  /** The values for the courses in `addedTermIds`. */
  details: ClassDetails
  /** Only the fields that the student changed, so that a term keeps its own level or credits. */
  changedDetails: Partial<ClassDetails>
  keptTermIds: string[]
  addedTermIds: string[]
  removedTermIds: string[]
}

/** A course and its position, recorded before deletion for Undo. */
export interface CourseLocation {
  termId: string
  index: number
  course: Course
}

function createCourse(classId: string, details: ClassDetails): Course {
  return {
    id: createId(),
    classId,
    ...details,
    finalLetter: null,
    finalPercent: null,
    targetLetter: null,
    categories: [],
  }
}

function updateTermCourses(
  terms: Term[],
  termIds: string[],
  update: (courses: Course[]) => Course[],
): Term[] {
  return terms.map((term) =>
    termIds.includes(term.id) ? { ...term, courses: update(term.courses) } : term,
  )
}

export function assertClassLimit(terms: Term[]): void {
  for (const year of SCHOOL_YEARS) {
    const classCount = listClassRows(listYearTerms(terms, year)).length
    if (classCount > MAX_CLASSES_PER_YEAR) {
      throw new ValidationError(
        `Year ${year} has ${classCount} classes; the maximum is ${MAX_CLASSES_PER_YEAR}`,
        `A year can hold up to ${MAX_CLASSES_PER_YEAR} classes.`,
      )
    }
  }
}

export function insertClasses(terms: Term[], classes: ClassDetails[], termIds: string[]): Term[] {
  const newClasses = classes.map((details) => ({ classId: createId(), details }))
  const nextTerms = updateTermCourses(terms, termIds, (courses) => [
    ...courses,
    ...newClasses.map(({ classId, details }) => createCourse(classId, details)),
  ])
  assertClassLimit(nextTerms)
  return nextTerms
}

export function removeClass(terms: Term[], classId: string, termIds: string[]): Term[] {
  return updateTermCourses(terms, termIds, (courses) =>
    courses.filter((course) => course.classId !== classId),
  )
}

export function applyClassEdit(terms: Term[], edit: ClassEdit): Term[] {
  const { classId, details, changedDetails } = edit
  const updatedTerms = updateTermCourses(terms, edit.keptTermIds, (courses) =>
    courses.map((course) =>
      course.classId === classId ? { ...course, ...changedDetails } : course,
    ),
  )
  const extendedTerms = updateTermCourses(updatedTerms, edit.addedTermIds, (courses) => [
    ...courses,
    createCourse(classId, details),
  ])
  return removeClass(extendedTerms, classId, edit.removedTermIds)
}

export function listCourseLocations(
  terms: Term[],
  classId: string,
  termIds: string[],
): CourseLocation[] {
  return terms
    .filter((term) => termIds.includes(term.id))
    .flatMap((term) => term.courses.map((course, index) => ({ termId: term.id, index, course })))
    .filter(({ course }) => course.classId === classId)
}

export function restoreCourses(terms: Term[], locations: CourseLocation[]): Term[] {
  let nextTerms = terms
  for (const { termId, index, course } of locations) {
    const term = terms.find(({ id }) => id === termId)
    if (!term || term.courses.some(({ classId }) => classId === course.classId)) {
      throw new ValidationError(
        `Cannot restore course ${course.id}: term ${termId} is missing or already has its class`,
        `${course.name} can’t be brought back, because its term has changed.`,
      )
    }
    nextTerms = updateTermCourses(nextTerms, [termId], (courses) =>
      insertAt(courses, index, course),
    )
  }
  assertClassLimit(nextTerms)
  return nextTerms
}

import {
  applyClassEdit,
  insertClasses,
  listCourseLocations,
  restoreCourses,
  removeClass,
  type ClassEdit,
  type CourseLocation,
} from '../classes/classUpdates'
import { hasGradeData } from '../gradebook/courseGrade'
import type { ClassDetails } from '../model/course'
import { applyGradeInput, type GradeInput } from '../terms/courseUpdates'
import type { ToastContent } from '../ui/Toast'
import type { AppStore } from './appStore'
import { commitTerms } from './commit'

function createUndoToast(
  store: AppStore,
  message: string,
  locations: CourseLocation[],
): ToastContent {
  return {
    message,
    onUndo: () => commitTerms(store, (terms) => restoreCourses(terms, locations)),
  }
}

export function addClasses(
  store: AppStore,
  classes: ClassDetails[],
  termIds: string[],
): Promise<boolean> {
  return commitTerms(store, (terms) => insertClasses(terms, classes, termIds))
}

export function editClass(store: AppStore, edit: ClassEdit): Promise<boolean> {
  const locations = listCourseLocations(
    store.getState().record.terms,
    edit.classId,
    edit.removedTermIds,
  )
  const hadGrades = locations.some(({ course }) => hasGradeData(course))
  const message = hadGrades ? 'Term removed, along with its grades' : 'Term removed'
  const toast = locations.length > 0 ? createUndoToast(store, message, locations) : undefined
  return commitTerms(store, (terms) => applyClassEdit(terms, edit), toast)
}

/** Deletes the courses that the class has in `termIds`. */
export function deleteClass(store: AppStore, classId: string, termIds: string[]): Promise<boolean> {
  const locations = listCourseLocations(store.getState().record.terms, classId, termIds)
  const name = locations.at(-1)?.course.name
  const toast = name ? createUndoToast(store, `${name} deleted`, locations) : undefined
  return commitTerms(store, (terms) => removeClass(terms, classId, termIds), toast)
}

export function setGrade(store: AppStore, courseId: string, grade: GradeInput): Promise<boolean> {
  return commitTerms(store, (terms) => applyGradeInput(terms, courseId, grade))
}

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
import type { AppStore } from './appStore'
import { commitTerms } from './commit'
import { showToast } from './toastActions'

function offerCourseRestore(store: AppStore, message: string, locations: CourseLocation[]) {
  showToast(store, {
    message,
    onUndo: () => commitTerms(store, (terms) => restoreCourses(terms, locations)),
  })
}

export function addClasses(
  store: AppStore,
  classes: ClassDetails[],
  termIds: string[],
): Promise<boolean> {
  return commitTerms(store, (terms) => insertClasses(terms, classes, termIds))
}

export async function editClass(store: AppStore, edit: ClassEdit): Promise<boolean> {
  const locations = listCourseLocations(
    store.getState().record.terms,
    edit.classId,
    edit.removedTermIds,
  )
  const isSaved = await commitTerms(store, (terms) => applyClassEdit(terms, edit))
  if (isSaved && locations.length > 0) {
    const hadGrades = locations.some(({ course }) => hasGradeData(course))
    offerCourseRestore(
      store,
      hadGrades ? 'Term removed, along with its grades' : 'Term removed',
      locations,
    )
  }
  return isSaved
}

/** Deletes the courses that the class has in `termIds`. */
export async function deleteClass(
  store: AppStore,
  classId: string,
  termIds: string[],
): Promise<boolean> {
  const locations = listCourseLocations(store.getState().record.terms, classId, termIds)
  const isSaved = await commitTerms(store, (terms) => removeClass(terms, classId, termIds))
  const name = locations.at(-1)?.course.name
  if (isSaved && name) offerCourseRestore(store, `${name} deleted`, locations)
  return isSaved
}

export function setGrade(store: AppStore, courseId: string, grade: GradeInput): Promise<boolean> {
  return commitTerms(store, (terms) => applyGradeInput(terms, courseId, grade))
}

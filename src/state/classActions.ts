import {
  applyClassEdit,
  insertClasses,
  listCourseSnapshots,
  restoreCourses,
  removeClass,
  type ClassEdit,
  type CourseSnapshot,
} from '../classes/classUpdates'
import { hasGradeData } from '../gradebook/courseGrade'
import type { ClassDetails } from '../model/course'
import { applyGradeInput, type GradeInput } from '../terms/courseUpdates'
import type { AppStore } from './appStore'
import { commitTerms } from './commit'
import { showToast } from './toastActions'

function offerCourseRestore(store: AppStore, message: string, snapshots: CourseSnapshot[]) {
  showToast(store, {
    message,
    onUndo: () => commitTerms(store, (terms) => restoreCourses(terms, snapshots)),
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
  const snapshots = listCourseSnapshots(
    store.getState().record.terms,
    edit.classId,
    edit.removedTermIds,
  )
  const isSaved = await commitTerms(store, (terms) => applyClassEdit(terms, edit))
  if (isSaved && snapshots.length > 0) {
    const hadGrades = snapshots.some(({ course }) => hasGradeData(course))
    offerCourseRestore(
      store,
      hadGrades ? 'Term removed, along with its grades' : 'Term removed',
      snapshots,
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
  const snapshots = listCourseSnapshots(store.getState().record.terms, classId, termIds)
  const isSaved = await commitTerms(store, (terms) => removeClass(terms, classId, termIds))
  const name = snapshots.at(-1)?.course.name
  if (isSaved && name) offerCourseRestore(store, `${name} deleted`, snapshots)
  return isSaved
}

export function setGrade(store: AppStore, courseId: string, grade: GradeInput): Promise<boolean> {
  return commitTerms(store, (terms) => applyGradeInput(terms, courseId, grade))
}

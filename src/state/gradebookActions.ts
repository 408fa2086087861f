import { formatList } from '../format/text'
import {
  applyCategoryDetails,
  assertCategoryLimits,
  removeScore,
  restoreCategories,
  restoreScore,
  upsertScore,
  type CategoryDetails,
  type ScoreLocation,
} from '../gradebook/categoryUpdates'
import type { Category, Score } from '../model/category'
import type { Course } from '../model/course'
import { updateCourse } from '../terms/courseUpdates'
import { getTermCourse } from '../terms/termQueries'
import type { ToastContent } from '../ui/Toast'
import type { AppStore } from './appStore'
import { commitTerms } from './commit'

function commitCategories(
  store: AppStore,
  courseId: string,
  update: (categories: Category[]) => Category[],
  successToast?: ToastContent,
): Promise<boolean> {
  function updateCategories(course: Course): Course {
    const categories = update(course.categories)
    assertCategoryLimits(categories)
    return { ...course, categories }
  }
  return commitTerms(
    store,
    (terms) => updateCourse(terms, courseId, updateCategories),
    successToast,
  )
}

export function saveCategories(
  store: AppStore,
  courseId: string,
  details: CategoryDetails[],
): Promise<boolean> {
  const previousCategories = getTermCourse(store.getState().record.terms, courseId).course
    .categories
  const deletedCategories = previousCategories.filter(
    ({ id }) => !details.some((detail) => detail.id === id),
  )
  const undoToast = {
    message: `${formatList(deletedCategories.map(({ name }) => name))} deleted`,
    onUndo: () =>
      commitCategories(store, courseId, (categories) =>
        restoreCategories(categories, previousCategories),
      ),
  }
  return commitCategories(
    store,
    courseId,
    (categories) => applyCategoryDetails(categories, details),
    deletedCategories.length > 0 ? undoToast : undefined,
  )
}

export function saveScore(
  store: AppStore,
  courseId: string,
  categoryId: string,
  score: Score,
): Promise<boolean> {
  return commitCategories(store, courseId, (categories) =>
    upsertScore(categories, categoryId, score),
  )
}

export function deleteScore(
  store: AppStore,
  courseId: string,
  location: ScoreLocation,
): Promise<boolean> {
  const { id, name } = location.score
  return commitCategories(store, courseId, (categories) => removeScore(categories, id), {
    message: `${name ?? 'Score'} deleted`,
    onUndo: () =>
      commitCategories(store, courseId, (categories) => restoreScore(categories, location)),
  })
}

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
import { updateCourse } from '../terms/courseUpdates'
import { getTermCourse } from '../terms/termQueries'
import type { AppStore } from './appStore'
import { commitTerms } from './commit'
import { showToast } from './toastActions'

function commitCategories(
  store: AppStore,
  courseId: string,
  update: (categories: Category[]) => Category[],
): Promise<boolean> {
  return commitTerms(store, (terms) =>
    updateCourse(terms, courseId, (course) => {
      const categories = update(course.categories)
      assertCategoryLimits(categories)
      return { ...course, categories }
    }),
  )
}

export async function saveCategories(
  store: AppStore,
  courseId: string,
  details: CategoryDetails[],
): Promise<boolean> {
  const previousCategories = getTermCourse(store.getState().record.terms, courseId).course
    .categories
  const deletedCategories = previousCategories.filter(
    ({ id }) => !details.some((detail) => detail.id === id),
  )
  const isSaved = await commitCategories(store, courseId, (categories) =>
    applyCategoryDetails(categories, details),
  )
  if (isSaved && deletedCategories.length > 0) {
    showToast(store, {
      message: `${formatList(deletedCategories.map(({ name }) => name))} deleted`,
      onUndo: () =>
        commitCategories(store, courseId, (categories) =>
          restoreCategories(categories, previousCategories),
        ),
    })
  }
  return isSaved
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

export async function deleteScore(
  store: AppStore,
  courseId: string,
  location: ScoreLocation,
): Promise<boolean> {
  const isSaved = await commitCategories(store, courseId, (categories) =>
    removeScore(categories, location.score.id),
  )
  if (isSaved) {
    showToast(store, {
      message: `${location.score.name ?? 'Score'} deleted`,
      onUndo: () =>
        commitCategories(store, courseId, (categories) => restoreScore(categories, location)),
    })
  }
  return isSaved
}

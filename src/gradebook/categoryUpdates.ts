import type { Category, Score } from '../model/category'
import { ValidationError } from '../model/errors'
import { MAX_CATEGORIES_PER_COURSE, MAX_SCORES_PER_COURSE } from '../model/limits'
import { getById, insertAt, removeById, updateById } from '../model/lists'
import { countScores } from './courseGrade'

export type CategoryDetails = Omit<Category, 'scores'>

/** A score and its position. Recorded before deletion, it serves Undo. */
export interface ScoreLocation {
  categoryId: string
  index: number
  score: Score
}

export function assertCategoryLimits(categories: Category[]): void {
  if (categories.length > MAX_CATEGORIES_PER_COURSE) {
    throw new ValidationError(
      `The course has ${categories.length} categories; the maximum is ${MAX_CATEGORIES_PER_COURSE}`,
      `A class can have up to ${MAX_CATEGORIES_PER_COURSE} categories.`,
    )
  }
  const scoreCount = countScores({ categories })
  if (scoreCount > MAX_SCORES_PER_COURSE) {
    throw new ValidationError(
      `The course has ${scoreCount} scores; the maximum is ${MAX_SCORES_PER_COURSE}`,
      `A class can have up to ${MAX_SCORES_PER_COURSE} scores a term.`,
    )
  }
  if (categories.filter(({ isFinal }) => isFinal).length > 1) {
    throw new ValidationError(
      'More than one category of the course has isFinal set',
      'Only one category can be the final exam.',
    )
  }
}

export function findScoreLocation(
  categories: Category[],
  scoreId: string,
): ScoreLocation | undefined {
  for (const { id: categoryId, scores } of categories) {
    const score = scores.find(({ id }) => id === scoreId)
    if (score) return { categoryId, index: scores.indexOf(score), score }
  }
  return undefined
}

function updateScores(
  categories: Category[],
  categoryId: string,
  update: (scores: Score[]) => Score[],
): Category[] {
  const category = getById(categories, categoryId)
  return updateById(categories, categoryId, () => ({
    ...category,
    scores: update(category.scores),
  }))
}

export function removeScore(categories: Category[], scoreId: string): Category[] {
  const location = findScoreLocation(categories, scoreId)
  return location
    ? updateScores(categories, location.categoryId, (scores) => removeById(scores, scoreId))
    : categories
}

/** Replaces `score` in place, or appends it to the category when it is new or has moved. */
export function upsertScore(categories: Category[], categoryId: string, score: Score): Category[] {
  if (findScoreLocation(categories, score.id)?.categoryId === categoryId) {
    return updateScores(categories, categoryId, (scores) =>
      updateById(scores, score.id, () => score),
    )
  }
  return updateScores(removeScore(categories, score.id), categoryId, (scores) => [...scores, score])
}

export function restoreScore(
  categories: Category[],
  { categoryId, index, score }: ScoreLocation,
): Category[] {
  return updateScores(categories, categoryId, (scores) => insertAt(scores, index, score))
}

/** Replaces the category list. A category that keeps its id keeps its scores. */
export function applyCategoryDetails(
  categories: Category[],
  details: CategoryDetails[],
): Category[] {
  return details.map((detail) => ({
    ...detail,
    scores: categories.find(({ id }) => id === detail.id)?.scores ?? [],
  }))
}

/** Returns to `previousCategories`, but keeps every score that was entered since. */
export function restoreCategories(
  categories: Category[],
  previousCategories: Category[],
): Category[] {
  const addedCategories = categories.filter(
    ({ id, scores }) =>
      scores.length > 0 && !previousCategories.some((previous) => previous.id === id),
  )
  return [
    ...applyCategoryDetails([...categories, ...previousCategories], previousCategories),
    ...addedCategories.map((category) => ({ ...category, isFinal: false })),
  ]
}

import { formatDecimal, formatRequiredPercent } from '../format/numbers'
import { formatList } from '../format/text'
import type { Category } from '../model/category'
import type { Course } from '../model/course'
import { listCutoffs, type LetterCutoff, type RuleSet } from '../model/ruleSet'
import { formatLetterWithArticle } from '../rules/letterLabels'
import { findNextCutoff, getLetterForPercent } from '../rules/letters'
import { sumWeights } from './categoryWeights'
import { getFinalGrade } from './courseGrade'
import { calculateCategoryPercent, calculateCoursePercent } from './coursePercent'
import {
  calculateRequiredFinalScore,
  type FinalExamInputs,
  type RequiredScore,
} from './requiredScore'

export type LetterRequirement = LetterCutoff & RequiredScore

/** A value is null where `categories` do not provide it. The student then types it. */
export function getFinalExamInputs(
  categories: Category[],
): Record<keyof FinalExamInputs, number | null> {
  const finalCategory = categories.find(({ isFinal, weightPct }) => isFinal && weightPct > 0)
  return {
    currentPct: calculateCoursePercent(categories.filter(({ isFinal }) => !isFinal)),
    finalWeightPct: finalCategory?.weightPct ?? null,
  }
}

/** Returns null until the final's category has a score. */
export function calculateFinalExamPercent(categories: Category[]): number | null {
  return calculateCategoryPercent(categories.find(({ isFinal }) => isFinal)?.scores ?? [])
}

export function listLetterRequirements(
  inputs: FinalExamInputs,
  ruleSet: RuleSet,
): LetterRequirement[] {
  return listCutoffs(ruleSet).map((cutoff) => ({
    ...cutoff,
    ...calculateRequiredFinalScore({ ...inputs, cutoffPct: cutoff.cutoffPct }),
  }))
}

/** The next letter above `currentPct` if the final can reach it, else the best letter it can. */
export function findSuggestedRequirement(
  requirements: LetterRequirement[],
  currentPct: number,
  ruleSet: RuleSet,
): LetterRequirement | undefined {
  const nextLetter = findNextCutoff(currentPct, ruleSet)?.letter
  const possible = requirements.filter(({ status }) => status !== 'unreachable')
  return possible.find(({ letter }) => letter === nextLetter) ?? possible[0]
}

function listEmptyCategories(categories: Category[]): Category[] {
  return categories.filter(
    ({ isFinal, weightPct, scores }) =>
      !isFinal && weightPct > 0 && calculateCategoryPercent(scores) === null,
  )
}

/**
 * The main formula assumes that all weight outside the final comes in at `currentPct`. These are the
 * inputs if no other category gets a first score, or null when the two cases are the same.
 */
function getAlternativeInputs(categories: Category[]): FinalExamInputs | null {
  const { currentPct, finalWeightPct } = getFinalExamInputs(categories)
  const emptyCategories = listEmptyCategories(categories)
  const countedWeightPct = sumWeights(
    categories.filter((category) => !emptyCategories.includes(category)),
  )
  if (currentPct === null || finalWeightPct === null || countedWeightPct === 100) return null
  return { currentPct, finalWeightPct: (finalWeightPct / countedWeightPct) * 100 }
}

export function describeAlternativeScore(categories: Category[], cutoffPct: number): string | null {
  const inputs = getAlternativeInputs(categories)
  if (!inputs) return null
  const score = calculateRequiredFinalScore({ ...inputs, cutoffPct })
  const emptyNames = listEmptyCategories(categories).map(({ name }) => name)
  const condition =
    emptyNames.length > 0
      ? `${formatList(emptyNames)} ${emptyNames.length === 1 ? 'stays' : 'stay'} empty`
      : `the weights stay at ${formatDecimal(sumWeights(categories))}%`
  const result =
    score.status === 'secured'
      ? 'any score will do'
      : `you need ${formatRequiredPercent(score.requiredPct)}`
  return `If ${condition}, ${result}.`
}

/**
 * Returns for example "94.5% on the final gets an A−", or null when no final is ahead. One line has
 * no room for the alternative score, so it names the higher of the two.
 */
export function describeFinalOutlook(course: Course, ruleSet: RuleSet): string | null {
  const { categories } = course
  if (
    course.passFail ||
    getFinalGrade(course, ruleSet) ||
    calculateFinalExamPercent(categories) !== null
  ) {
    return null
  }
  const { currentPct, finalWeightPct } = getFinalExamInputs(categories)
  if (currentPct === null || finalWeightPct === null) return null

  const alternatives = listLetterRequirements(
    getAlternativeInputs(categories) ?? { currentPct, finalWeightPct },
    ruleSet,
  )
  const requirements = listLetterRequirements({ currentPct, finalWeightPct }, ruleSet).map(
    (requirement, index) => {
      const alternative = alternatives[index]
      return alternative && alternative.requiredPct > requirement.requiredPct
        ? alternative
        : requirement
    },
  )
  const requirement = findSuggestedRequirement(requirements, currentPct, ruleSet)
  if (!requirement) return null
  const score =
    requirement.status === 'secured' ? 'Any score' : formatRequiredPercent(requirement.requiredPct)
  const verb = requirement.letter === getLetterForPercent(currentPct, ruleSet) ? 'keeps' : 'gets'
  return `${score} on the final ${verb} ${formatLetterWithArticle(requirement.letter)}`
}

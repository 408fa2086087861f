import { formatDecimal, formatRequiredPercent } from '../format/numbers'
import { formatList } from '../format/text'
import type { Category } from '../model/category'
import type { Course } from '../model/course'
import type { RuleSet } from '../model/ruleSet'
import { formatLetterWithArticle } from '../rules/letterLabels'
import {
  findNextCutoff,
  getLetterForPercent,
  listCutoffs,
  type LetterCutoff,
} from '../rules/letters'
import { sumWeights } from './categoryWeights'
import { getFinalGrade } from './courseGrade'
import { calculateCategoryPercent, calculateCoursePercent } from './coursePercent'
import {
  calculateRequiredFinalScore,
  type FinalExamInputs,
  type RequiredScore,
} from './requiredScore'

export type LetterRequirement = LetterCutoff & RequiredScore

function hasCountedScore({ scores }: Category): boolean {
  return calculateCategoryPercent(scores) !== null
}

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

export function listLetterRequirements(
  inputs: FinalExamInputs,
  ruleSet: RuleSet,
): LetterRequirement[] {
  return listCutoffs(ruleSet).map((cutoff) => ({
    ...cutoff,
    ...calculateRequiredFinalScore({ ...inputs, cutoffPct: cutoff.cutoffPct }),
  }))
}

/** The next letter above the current one if the final can reach it, else the current letter. */
export function findSuggestedRequirement(
  inputs: FinalExamInputs,
  ruleSet: RuleSet,
): LetterRequirement | undefined {
  const nextLetter = findNextCutoff(inputs.currentPct, ruleSet)?.letter
  const requirements = listLetterRequirements(inputs, ruleSet)
  const possible = requirements.filter(({ status }) => status !== 'unreachable')
  return possible.find(({ letter }) => letter === nextLetter) ?? possible[0] ?? requirements.at(-1)
}

/** Returns for example "94.5% on the final gets an A−", or null when no final is ahead. */
export function describeFinalOutlook(course: Course, ruleSet: RuleSet): string | null {
  const isFinalTaken = course.categories.some(
    (category) => category.isFinal && hasCountedScore(category),
  )
  if (course.passFail || isFinalTaken || getFinalGrade(course, ruleSet)) return null
  const { currentPct, finalWeightPct } = getFinalExamInputs(course.categories)
  if (currentPct === null || finalWeightPct === null) return null

  const requirement = findSuggestedRequirement({ currentPct, finalWeightPct }, ruleSet)
  if (!requirement || requirement.status === 'unreachable') return null
  const score =
    requirement.status === 'secured' ? 'Any score' : formatRequiredPercent(requirement.requiredPct)
  const verb = requirement.letter === getLetterForPercent(currentPct, ruleSet) ? 'keeps' : 'gets'
  return `${score} on the final ${verb} ${formatLetterWithArticle(requirement.letter)}`
}

/**
 * The main formula assumes that all weight outside the final comes in at `currentPct`. This
 * describes the required score if no other category gets a first score, or returns null when
 * the two cases are the same.
 */
export function describeAlternativeScore(categories: Category[], cutoffPct: number): string | null {
  const { currentPct, finalWeightPct } = getFinalExamInputs(categories)
  if (currentPct === null || finalWeightPct === null) return null
  const otherCategories = categories.filter(({ isFinal, weightPct }) => !isFinal && weightPct > 0)
  const scoredWeightPct = sumWeights(otherCategories.filter(hasCountedScore))
  const emptyNames = otherCategories
    .filter((category) => !hasCountedScore(category))
    .map(({ name }) => name)
  const totalPct = sumWeights(categories)
  if (emptyNames.length === 0 && totalPct === 100) return null

  const { status, requiredPct } = calculateRequiredFinalScore({
    currentPct,
    finalWeightPct: (finalWeightPct / (finalWeightPct + scoredWeightPct)) * 100,
    cutoffPct,
  })
  const condition =
    emptyNames.length > 0
      ? `${formatList(emptyNames)} ${emptyNames.length === 1 ? 'stays' : 'stay'} empty`
      : `the weights stay at ${formatDecimal(totalPct)}%`
  return `If ${condition}, ${status === 'secured' ? 'any score will do' : `you need ${formatRequiredPercent(requiredPct)}`}.`
}

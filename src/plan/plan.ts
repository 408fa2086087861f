import {
  calculateGpa,
  combineGpas,
  createGradedCourse,
  type Gpa,
  type GradedCourse,
} from '../gpa/calculateGpa'
import { buildGpaBreakdown, type GpaBreakdown } from '../gpa/gpaBreakdown'
import { isCountedInGpa } from '../gradebook/courseGrade'
import type { Course } from '../model/course'
import type { GradeLetter, Letter } from '../model/letter'
import { sumBy } from '../model/lists'
import type { RuleSet } from '../model/ruleSet'
import type { StudentRecord } from '../model/studentRecord'
import { findNearestLetter, getTopLetter } from '../rules/points'
import { getCurrentTerm, listTermCourses, type TermCourse } from '../terms/termQueries'

export interface RemainingCourse extends TermCourse {
  liveLetter: GradeLetter | null
}

/** The counted courses of a record, split into earned and remaining ones. */
export interface Plan {
  ruleSet: RuleSet
  breakdown: GpaBreakdown
  earnedGpa: Gpa | null
  /** The GPA at graduation with the top letter in every remaining course. */
  ceiling: Gpa | null
  /** The courses without a final grade, in the current term or later. */
  remainingCourses: RemainingCourse[]
  remainingCredits: number
  /** Stands in for a remaining course that has neither scores nor a target. */
  assumedLetter: Letter
  /** The unlocked current term has a final grade, which counts as earned. */
  hasProvisionalGrades: boolean
}

export type CourseChanges = Partial<Pick<Course, 'level' | 'targetLetter'>>
/** Unsaved changes by course id. */
export type WhatIfDraft = ReadonlyMap<string, CourseChanges>

export const EMPTY_DRAFT: WhatIfDraft = new Map()

/** The GPA of `remainingCourses` alone, with `letter` in each of them. */
export function calculateUniformGpa(
  remainingCourses: RemainingCourse[],
  letter: Letter,
  ruleSet: RuleSet,
): Gpa | null {
  const gradedCourses = remainingCourses.map(({ course }) => createGradedCourse(course, letter))
  return calculateGpa(gradedCourses, ruleSet)
}

export function buildPlan({ terms, ruleSet }: Pick<StudentRecord, 'terms' | 'ruleSet'>): Plan {
  const breakdown = buildGpaBreakdown({ terms, ruleSet })
  const currentTerm = getCurrentTerm(terms)
  const earnedCourses: GradedCourse[] = []
  const remainingCourses: RemainingCourse[] = []
  let hasProvisionalGrades = false

  for (const { term, courseResults } of breakdown.termResults) {
    const isOpenTerm = term === currentTerm && term.status === 'active'
    for (const { course, grade } of courseResults) {
      if (!isCountedInGpa(course)) continue
      if (isOpenTerm && grade?.source !== 'final') {
        remainingCourses.push({ term, course, liveLetter: grade?.letter ?? null })
      } else if (grade) {
        earnedCourses.push(createGradedCourse(course, grade.letter))
        hasProvisionalGrades ||= isOpenTerm
      }
    }
  }
  for (const { term, course } of listTermCourses(
    terms.filter(({ status }) => status === 'planned'),
  )) {
    if (isCountedInGpa(course)) remainingCourses.push({ term, course, liveLetter: null })
  }

  const earnedGpa = calculateGpa(earnedCourses, ruleSet)
  const bestRemainingGpa = calculateUniformGpa(remainingCourses, getTopLetter(ruleSet), ruleSet)
  return {
    ruleSet,
    breakdown,
    earnedGpa,
    ceiling: combineGpas([earnedGpa, bestRemainingGpa]),
    remainingCourses,
    remainingCredits: sumBy(remainingCourses, ({ course }) => course.credits),
    assumedLetter: findNearestLetter(
      breakdown.currentGpa?.unweighted ?? ruleSet.letterPoints.A,
      ruleSet,
    ),
    hasProvisionalGrades,
  }
}

/** The GPA at graduation, with each remaining course at its live, target or assumed letter. */
export function calculateProjection(
  { earnedGpa, remainingCourses, assumedLetter, ruleSet }: Plan,
  draft = EMPTY_DRAFT,
): Gpa | null {
  const gradedCourses = remainingCourses.map(({ course, liveLetter }) => {
    const draftCourse = applyDraftToCourse(course, draft)
    return createGradedCourse(draftCourse, liveLetter ?? draftCourse.targetLetter ?? assumedLetter)
  })
  return combineGpas([earnedGpa, calculateGpa(gradedCourses, ruleSet)])
}

/** The plan if each remaining course of the current term ends at the top letter. */
export function assumeTopCurrentGrades(plan: Plan): Plan {
  const liveLetter = getTopLetter(plan.ruleSet)
  const remainingCourses = plan.remainingCourses.map((remaining) =>
    remaining.term.status === 'planned' ? remaining : { ...remaining, liveLetter },
  )
  return { ...plan, remainingCourses }
}

export function applyDraftToCourse(course: Course, draft: WhatIfDraft): Course {
  const changes = draft.get(course.id)
  return changes ? { ...course, ...changes } : course
}

export function usesAssumedLetter({ remainingCourses }: Plan, draft = EMPTY_DRAFT): boolean {
  return remainingCourses.some(
    ({ course, liveLetter }) => !liveLetter && !applyDraftToCourse(course, draft).targetLetter,
  )
}

import type { Course } from '../model/course'
import type { GradeLetter } from '../model/letter'
import { sumBy } from '../model/lists'
import type { RuleSet } from '../model/ruleSet'
import type { TermStatus } from '../model/term'
import { getLetterForPercent, resolveLetter } from '../rules/letters'
import { calculateCoursePercent } from './coursePercent'

export interface CourseGrade {
  letter: GradeLetter
  /** Set when `letter` comes from a percent. */
  percent: number | null
  source: 'final' | 'live' | 'target'
}

function createLetterGrade(
  letter: GradeLetter | null,
  source: CourseGrade['source'],
  course: Course,
  ruleSet: RuleSet,
): CourseGrade | null {
  if (letter === null) return null
  if (course.passFail) return { letter: letter === 'F' ? 'F' : 'P', percent: null, source }
  // A P on a course that is no longer pass/fail counts as no grade.
  return letter === 'P' ? null : { letter: resolveLetter(letter, ruleSet), percent: null, source }
}

function createPercentGrade(
  percent: number,
  source: CourseGrade['source'],
  course: Course,
  ruleSet: RuleSet,
) {
  const letter = getLetterForPercent(percent, ruleSet)
  return { letter: course.passFail && letter !== 'F' ? 'P' : letter, percent, source } as const
}

export function getFinalGrade(course: Course, ruleSet: RuleSet): CourseGrade | null {
  return course.finalPercent === null
    ? createLetterGrade(course.finalLetter, 'final', course, ruleSet)
    : createPercentGrade(course.finalPercent, 'final', course, ruleSet)
}

export function getLiveGrade(
  course: Course,
  ruleSet: RuleSet,
): (CourseGrade & { percent: number }) | null {
  const percent = calculateCoursePercent(course.categories)
  return percent === null ? null : createPercentGrade(percent, 'live', course, ruleSet)
}

export function getTargetGrade(course: Course, ruleSet: RuleSet): CourseGrade | null {
  return createLetterGrade(course.passFail ? 'P' : course.targetLetter, 'target', course, ruleSet)
}

/** The grade that counts today: the final grade, else the live grade from scores. */
export function getCurrentGrade(course: Course, ruleSet: RuleSet): CourseGrade | null {
  return getFinalGrade(course, ruleSet) ?? getLiveGrade(course, ruleSet)
}

/** The grade in a cell of the grid or the report. */
export function getDisplayedGrade(
  course: Course,
  termStatus: TermStatus,
  ruleSet: RuleSet,
): CourseGrade | null {
  return termStatus === 'planned'
    ? getTargetGrade(course, ruleSet)
    : getCurrentGrade(course, ruleSet)
}

export function isCountedInGpa({
  passFail,
  excluded,
}: Pick<Course, 'passFail' | 'excluded'>): boolean {
  return !passFail && !excluded
}

export function countScores({ categories }: Pick<Course, 'categories'>): number {
  return sumBy(categories, (category) => category.scores.length)
}

export function hasGradeData(course: Course): boolean {
  return course.finalLetter !== null || course.finalPercent !== null || countScores(course) > 0
}

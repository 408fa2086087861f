import { isCountedInGpa } from '../gradebook/courseGrade'
import type { Course } from '../model/course'
import type { GpaKind } from '../model/goal'
import type { GradeLetter } from '../model/letter'
import { sumBy } from '../model/lists'
import type { RuleSet } from '../model/ruleSet'
import { calculateCourseValue } from '../rules/points'

export interface GradedCourse extends Pick<Course, 'level' | 'credits' | 'passFail' | 'excluded'> {
  letter: GradeLetter | null
}

export type GpaPair = Record<GpaKind, number>

export interface Gpa extends GpaPair {
  credits: number
  /** The sum of value × credits. */
  points: GpaPair
}

export function createGradedCourse(
  { level, credits, passFail, excluded }: Omit<GradedCourse, 'letter'>,
  letter: GradeLetter | null,
): GradedCourse {
  return { letter, level, credits, passFail, excluded }
}

function createGpa(points: GpaPair, credits: number): Gpa | null {
  if (credits === 0) return null
  return {
    unweighted: points.unweighted / credits,
    weighted: points.weighted / credits,
    credits,
    points,
  }
}

/** Returns null when no course counts. */
export function calculateGpa(courses: readonly GradedCourse[], ruleSet: RuleSet): Gpa | null {
  const points = { unweighted: 0, weighted: 0 }
  let credits = 0
  for (const course of courses) {
    if (!isCountedInGpa(course) || course.letter === null || course.letter === 'P') continue
    const value = calculateCourseValue(course.letter, course.level, ruleSet)
    points.unweighted += value.points * course.credits
    points.weighted += value.weightedValue * course.credits
    credits += course.credits
  }
  return createGpa(points, credits)
}

/** The GPA of the union of disjoint course sets. */
export function combineGpas(gpas: readonly (Gpa | null)[]): Gpa | null {
  const parts = gpas.filter((gpa) => gpa !== null)
  const points = {
    unweighted: sumBy(parts, (gpa) => gpa.points.unweighted),
    weighted: sumBy(parts, (gpa) => gpa.points.weighted),
  }
  const credits = sumBy(parts, (gpa) => gpa.credits)
  return createGpa(points, credits)
}

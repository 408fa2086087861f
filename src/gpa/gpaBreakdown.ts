import { getCurrentGrade, type CourseGrade } from '../gradebook/courseGrade'
import type { Course } from '../model/course'
import type { RuleSet } from '../model/ruleSet'
import type { StudentRecord } from '../model/studentRecord'
import type { Term } from '../model/term'
import { calculateGpa, combineGpas, createGradedCourse, type Gpa } from './calculateGpa'

export interface CourseResult {
  course: Course
  grade: CourseGrade | null
}

export interface TermResult {
  term: Term
  courseResults: CourseResult[]
  gpa: Gpa | null
}

export interface GpaBreakdown {
  /** The locked and active terms in order. The last one is the current term. */
  termResults: TermResult[]
  currentGpa: Gpa | null
  /** Locked terms only. */
  transcriptGpa: Gpa | null
  /** Without the current term. */
  previousGpa: Gpa | null
}

export function calculateTermResult(term: Term, ruleSet: RuleSet): TermResult {
  const courseResults = term.courses.map((course) => ({
    course,
    grade: getCurrentGrade(course, ruleSet),
  }))
  const gradedCourses = courseResults.map(({ course, grade }) =>
    createGradedCourse(course, grade?.letter ?? null),
  )
  return { term, courseResults, gpa: calculateGpa(gradedCourses, ruleSet) }
}

function combineTermResults(termResults: TermResult[]): Gpa | null {
  return combineGpas(termResults.map(({ gpa }) => gpa))
}

/** The single source of the current GPA for every screen. */
export function buildGpaBreakdown({
  terms,
  ruleSet,
}: Pick<StudentRecord, 'terms' | 'ruleSet'>): GpaBreakdown {
  const termResults = terms
    .filter((term) => term.status !== 'planned')
    .map((term) => calculateTermResult(term, ruleSet))
  return {
    termResults,
    currentGpa: combineTermResults(termResults),
    transcriptGpa: combineTermResults(termResults.filter(({ term }) => term.status === 'locked')),
    previousGpa: combineTermResults(termResults.slice(0, -1)),
  }
}

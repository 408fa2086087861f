import { formatList } from '../format/text'
import { getFinalGrade, isCountedInGpa } from '../gradebook/courseGrade'
import type { Course } from '../model/course'
import { ValidationError } from '../model/errors'
import type { RuleSet } from '../model/ruleSet'
import type { Term } from '../model/term'
import { getTermLabel } from './termLabels'

/** Keeps the refusal, which does not scroll, from filling the screen. */
const MAX_NAMED_COURSES = 8

/** The courses that prevent a lock. Pass/fail and excluded courses need no final grade. */
export function listUngradedCourses(term: Term, ruleSet: RuleSet): Course[] {
  return term.courses.filter((course) => isCountedInGpa(course) && !getFinalGrade(course, ruleSet))
}

export function describeUngradedCourses(courses: Course[]): string {
  const names = courses.slice(0, MAX_NAMED_COURSES).map((course) => course.name)
  if (courses.length > names.length) names.push(`${courses.length - names.length} more`)
  return `${formatList(names)} still ${courses.length === 1 ? 'needs' : 'need'} a final grade.`
}

export function markTermLocked(term: Term, ruleSet: RuleSet, now: Date): Term {
  if (term.status !== 'active' || term.courses.length === 0) {
    throw new ValidationError(
      `Cannot lock term ${term.id}: status is "${term.status}" with ${term.courses.length} courses`,
      'Only a started term with classes can be locked.',
    )
  }
  const ungradedCourses = listUngradedCourses(term, ruleSet)
  if (ungradedCourses.length > 0) {
    throw new ValidationError(
      `Cannot lock term ${term.id}: ${ungradedCourses.length} courses have no final grade`,
      describeUngradedCourses(ungradedCourses),
    )
  }
  return { ...term, status: 'locked', lockedAt: now.toISOString() }
}

export function markTermUnlocked(term: Term): Term {
  return term.status === 'locked' ? { ...term, status: 'active', lockedAt: null } : term
}

/** Throws when `nextTerms` removes a locked term or replaces its courses. */
export function assertLockedTermsUnchanged(previousTerms: Term[], nextTerms: Term[]): void {
  const changedTerm = previousTerms.find(
    (term) =>
      term.status === 'locked' &&
      nextTerms.find(({ id }) => id === term.id)?.courses !== term.courses,
  )
  if (changedTerm) {
    throw new ValidationError(
      `Cannot update the courses of term ${changedTerm.id}: it has status "locked"`,
      `${getTermLabel(changedTerm)} is locked. Unlock it to make changes.`,
    )
  }
}

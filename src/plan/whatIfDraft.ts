import type { Course, Level } from '../model/course'
import type { Term } from '../model/term'
import { getTopLetter } from '../rules/points'
import { findApUpgrades } from './apUpgrades'
import {
  applyDraftToCourse,
  EMPTY_DRAFT,
  type CourseChanges,
  type Plan,
  type WhatIfDraft,
} from './plan'
import { listPlannedClasses } from './plannedClasses'

/** An IB or dual class has the top stop under its own level. */
export function listLevelStops(storedLevel: Level): Level[] {
  return ['regular', 'honors', storedLevel === 'ib' || storedLevel === 'dual' ? storedLevel : 'ap']
}

/**
 * Applies `changes` to `courses`. A field set to undefined returns to each course's own stored
 * value, and a course that is back at its stored values leaves the draft.
 */
export function updateDraft(
  draft: WhatIfDraft,
  courses: Course[],
  changes: CourseChanges,
): WhatIfDraft {
  const nextDraft = new Map(draft)
  for (const course of courses) {
    const { level = course.level, targetLetter = course.targetLetter } = {
      ...applyDraftToCourse(course, draft),
      ...changes,
    }
    if (level === course.level && targetLetter === course.targetLetter) nextDraft.delete(course.id)
    else nextDraft.set(course.id, { level, targetLetter })
  }
  return nextDraft
}

/** The AP upgrades that reach the weighted `targetGpa`, with every target at the top letter. */
export function createUpgradeDraft(plan: Plan, targetGpa: number): WhatIfDraft {
  const plannedCourses = listPlannedClasses(plan).flatMap(({ courses }) => courses)
  const upgradedCourses = findApUpgrades(plan, targetGpa)?.flatMap(({ courses }) => courses) ?? []
  const targetDraft = updateDraft(EMPTY_DRAFT, plannedCourses, {
    targetLetter: getTopLetter(plan.ruleSet),
  })
  return updateDraft(targetDraft, upgradedCourses, { level: 'ap' })
}

export function applyDraftToTerms(terms: Term[], draft: WhatIfDraft): Term[] {
  return terms.map((term) => {
    if (!term.courses.some(({ id }) => draft.has(id))) return term
    return { ...term, courses: term.courses.map((course) => applyDraftToCourse(course, draft)) }
  })
}

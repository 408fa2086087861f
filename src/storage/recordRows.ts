import type { Category } from '../model/category'
import type { Course } from '../model/course'
import type { StudentRecord } from '../model/studentRecord'
import type { Term } from '../model/term'

// Each function maps one level of the record to the rows of one table. Keys are column names.

const SINGLETON_ID = 'current'

export function createRuleSetRow({ ruleSet }: StudentRecord) {
  return {
    id: SINGLETON_ID,
    scale: ruleSet.scale,
    plus_minus: Number(ruleSet.plusMinus),
    honors_bonus: ruleSet.honorsBonus,
    ap_bonus: ruleSet.apBonus,
    ib_bonus: ruleSet.ibBonus,
    dual_bonus: ruleSet.dualBonus,
    weighted_cap: ruleSet.weightedCap,
    letter_cutoffs: JSON.stringify(ruleSet.letterCutoffs),
    letter_points: JSON.stringify(ruleSet.letterPoints),
    min_bonus_letter: ruleSet.minBonusLetter,
  }
}

export function createGoalRow({ goal }: StudentRecord) {
  return {
    id: SINGLETON_ID,
    weighted_target: goal.weightedTarget,
    unweighted_target: goal.unweightedTarget,
  }
}

export function createTermRows({ terms }: StudentRecord) {
  return terms.map((term) => ({
    id: term.id,
    year: term.year,
    kind: term.kind,
    position: term.index,
    status: term.status,
    locked_at: term.lockedAt,
  }))
}

export function createCourseRows(term: Term) {
  return term.courses.map((course, position) => ({
    id: course.id,
    term_id: term.id,
    position,
    class_id: course.classId,
    name: course.name,
    level: course.level,
    credits: course.credits,
    pass_fail: Number(course.passFail),
    is_excluded: Number(course.excluded),
    final_letter: course.finalLetter,
    final_percent: course.finalPercent,
    target_letter: course.targetLetter,
  }))
}

export function createCategoryRows(course: Course) {
  return course.categories.map((category, position) => ({
    id: category.id,
    course_id: course.id,
    position,
    name: category.name,
    weight_pct: category.weightPct,
    is_final: Number(category.isFinal),
  }))
}

export function createScoreRows(category: Category) {
  return category.scores.map((score, position) => ({
    id: score.id,
    category_id: category.id,
    position,
    name: score.name,
    earned: score.earned,
    possible: score.possible,
    is_excluded: Number(score.excluded),
  }))
}

export function createCustomCollegeRows({ customColleges }: StudentRecord) {
  return customColleges.map((college, position) => ({
    id: college.id,
    position,
    name: college.name,
    state: college.state,
    avg_admitted_gpa: college.avgAdmittedGpa,
  }))
}

export function createDreamEntryRows({ dreamCollegeIds }: StudentRecord) {
  return dreamCollegeIds.map((id, position) => ({ id, position }))
}

export type RuleSetRow = ReturnType<typeof createRuleSetRow>
export type GoalRow = ReturnType<typeof createGoalRow>
export type TermRow = ReturnType<typeof createTermRows>[number]
export type CourseRow = ReturnType<typeof createCourseRows>[number]
export type CategoryRow = ReturnType<typeof createCategoryRows>[number]
export type ScoreRow = ReturnType<typeof createScoreRows>[number]
export type CustomCollegeRow = ReturnType<typeof createCustomCollegeRows>[number]
export type DreamEntryRow = ReturnType<typeof createDreamEntryRows>[number]

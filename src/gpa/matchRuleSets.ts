import { removeFloatNoise, roundDown, roundHalfUp } from '../format/rounding'
import { isCountedInGpa } from '../gradebook/courseGrade'
import type { GpaKind } from '../model/goal'
import { dedupeBy } from '../model/lists'
import { ruleSetSchema, type RuleSet } from '../model/ruleSet'
import type { StudentRecord } from '../model/studentRecord'
import type { Term } from '../model/term'
import { applyRulePreset, countChangedSettings, RULE_PRESETS } from '../rules/ruleSets'
import { getCurrentTerm } from '../terms/termQueries'
import { calculateGpa, combineGpas, createGradedCourse, type GradedCourse } from './calculateGpa'
import { listUncommonVariants, listWeightingVariants } from './candidateRuleSets'
import { calculateTermResult } from './gpaBreakdown'

export const MATCH_TOLERANCE = 0.01

interface PortalGpa {
  gpa: number
  /** The number of decimals that the student typed. */
  decimalCount: number
  kind: GpaKind
}

export interface RuleCandidate {
  ruleSet: RuleSet
  gpa: number
  /** The absolute difference from the portal GPA. */
  difference: number
  /** Null when no unlocked current term affects the GPA. */
  currentTerm: 'included' | 'omitted' | null
}

export interface MatchResult {
  /** If false, `candidates` holds only the closest one. */
  isMatch: boolean
  candidates: RuleCandidate[]
}

/** Merges courses with the same letter and level, since hundreds of candidates sum them. */
function mergeGradedCourses(terms: Term[], ruleSet: RuleSet): GradedCourse[] {
  const coursesByKey = new Map<string, GradedCourse>()
  for (const { course, grade } of terms.flatMap(
    (term) => calculateTermResult(term, ruleSet).courseResults,
  )) {
    if (!grade || !isCountedInGpa(course)) continue
    const key = `${grade.letter} ${course.level}`
    const mergedCourse = coursesByKey.get(key)
    if (mergedCourse) mergedCourse.credits += course.credits
    else coursesByKey.set(key, createGradedCourse(course, grade.letter))
  }
  return [...coursesByKey.values()]
}

/** Evaluates `listVariants` of each scale and plus/minus preset, with and without the open term. */
function evaluateCandidates(
  record: StudentRecord,
  portal: PortalGpa,
  listVariants: (presetRuleSet: RuleSet) => RuleSet[],
): RuleCandidate[] {
  const openTerms = [getCurrentTerm(record.terms)].filter((term) => term.status === 'active')
  const closedTerms = record.terms.filter(
    (term) => term.status !== 'planned' && !openTerms.includes(term),
  )
  const candidates: RuleCandidate[] = []
  const addCandidate = (ruleSet: RuleSet, gpa: number, currentTerm: RuleCandidate['currentTerm']) =>
    candidates.push({
      ruleSet,
      gpa,
      difference: removeFloatNoise(Math.abs(gpa - portal.gpa)),
      currentTerm,
    })

  for (const preset of RULE_PRESETS) {
    const presetRuleSet = applyRulePreset(record.ruleSet, preset)
    // Custom points for whole letters can be out of order with the plus and minus letters.
    if (!ruleSetSchema.safeParse(presetRuleSet).success) continue
    const closedCourses = mergeGradedCourses(closedTerms, presetRuleSet)
    const openCourses = mergeGradedCourses(openTerms, presetRuleSet)
    for (const ruleSet of listVariants(presetRuleSet)) {
      const closedGpa = calculateGpa(closedCourses, ruleSet)
      const openGpa = calculateGpa(openCourses, ruleSet)
      const totalGpa = combineGpas([closedGpa, openGpa])
      if (totalGpa) addCandidate(ruleSet, totalGpa[portal.kind], closedGpa && openGpa && 'included')
      if (closedGpa && openGpa) addCandidate(ruleSet, closedGpa[portal.kind], 'omitted')
    }
  }
  return candidates
}

/** Sorts `candidates` best first, and keeps only the best entry of each distinct rule set. */
function rankCandidates(
  candidates: RuleCandidate[],
  currentRuleSet: RuleSet,
  portal: PortalGpa,
): RuleCandidate[] {
  const entries = candidates.map((candidate) => ({
    candidate,
    reproducesDigits: [roundHalfUp, roundDown].some(
      (round) => round(candidate.gpa, portal.decimalCount) === portal.gpa,
    ),
    changeCount: countChangedSettings(currentRuleSet, candidate.ruleSet),
    changesScale: candidate.ruleSet.scale !== currentRuleSet.scale,
  }))
  entries.sort(
    (first, second) =>
      Number(second.reproducesDigits) - Number(first.reproducesDigits) ||
      first.changeCount - second.changeCount ||
      first.candidate.difference - second.candidate.difference ||
      Number(second.changesScale) - Number(first.changesScale),
  )
  const sortedCandidates = entries.map(({ candidate }) => candidate)
  return dedupeBy(sortedCandidates, ({ ruleSet }) => JSON.stringify(ruleSet))
}

export function findMatchingRuleSets(record: StudentRecord, portal: PortalGpa): MatchResult {
  const listCommonCandidates = (presetRuleSet: RuleSet) => [
    // Keeps a custom cap, so that the current rules are always a candidate.
    presetRuleSet,
    ...listWeightingVariants(presetRuleSet, portal.kind),
  ]
  const listAllCandidates = (presetRuleSet: RuleSet) =>
    listCommonCandidates(presetRuleSet).flatMap((ruleSet) =>
      listUncommonVariants(ruleSet, portal.kind),
    )
  const isWithinTolerance = ({ difference }: RuleCandidate) => difference <= MATCH_TOLERANCE

  const commonCandidates = evaluateCandidates(record, portal, listCommonCandidates)
  const candidates = commonCandidates.some(isWithinTolerance)
    ? commonCandidates
    : evaluateCandidates(record, portal, listAllCandidates)
  const matches = candidates.filter(isWithinTolerance)
  if (matches.length > 0) {
    return { isMatch: true, candidates: rankCandidates(matches, record.ruleSet, portal) }
  }

  const minDifference = Math.min(...candidates.map(({ difference }) => difference))
  const closest = candidates.filter(({ difference }) => difference === minDifference)
  return { isMatch: false, candidates: rankCandidates(closest, record.ruleSet, portal).slice(0, 1) }
}

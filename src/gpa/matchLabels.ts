import { formatFixed } from '../format/numbers'
import { capitalizeFirst, joinDetails } from '../format/text'
import type { GpaKind } from '../model/goal'
import type { RuleSet } from '../model/ruleSet'
import { describeCustomPoints, describeWeighting } from '../rules/ruleLabels'
import { countChangedSettings } from '../rules/ruleSets'
import type { NoticeProps } from '../ui/Notice'
import { MATCH_TOLERANCE, type MatchResult, type RuleCandidate } from './matchRuleSets'

const CURRENT_TERM_LABELS = { included: 'Counting this term', omitted: 'Leaving out this term' }

/** The label that several `candidates` all have. The notice then shows it in place of each card. */
function findSharedTermLabel(candidates: RuleCandidate[]): string | null {
  const currentTerm = candidates[0]?.currentTerm
  const isShared =
    candidates.length > 1 && candidates.every((candidate) => candidate.currentTerm === currentTerm)
  return currentTerm && isShared ? CURRENT_TERM_LABELS[currentTerm] : null
}

export function isCurrentRuleSet({ ruleSet }: RuleCandidate, currentRuleSet: RuleSet): boolean {
  return countChangedSettings(currentRuleSet, ruleSet) === 0
}

export function describeCandidate(
  { ruleSet, currentTerm }: RuleCandidate,
  candidates: RuleCandidate[],
  kind: GpaKind,
): string {
  const customPoints = joinDetails(...describeCustomPoints(ruleSet))
  const lines =
    kind === 'weighted'
      ? [joinDetails(...describeWeighting(ruleSet)), customPoints]
      : [customPoints || 'Standard points']
  if (currentTerm && !findSharedTermLabel(candidates)) lines.push(CURRENT_TERM_LABELS[currentTerm])
  return lines.filter(Boolean).join('\n')
}

export function getMatchNotice(
  { isMatch, candidates }: MatchResult,
  currentRuleSet: RuleSet,
): NoticeProps {
  if (!isMatch) {
    return {
      tone: 'warning',
      title: 'No rules match.',
      message: `The closest is ${formatFixed(candidates[0]?.difference ?? 0, 3)} away from your portal. Check for a missing class, or a wrong level or credit.`,
    }
  }
  const termLabel = findSharedTermLabel(candidates)
  const finding = `these settings ${candidates.length === 1 ? 'come' : 'all come'} within ${MATCH_TOLERANCE} of your portal.`
  return {
    tone: 'accent',
    title: candidates.some((candidate) => isCurrentRuleSet(candidate, currentRuleSet))
      ? 'Your rules already match.'
      : 'Found a match.',
    message: termLabel ? `${termLabel}, ${finding}` : capitalizeFirst(finding),
  }
}

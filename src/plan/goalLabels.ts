import { formatGpa } from '../format/numbers'
import { isAtLeast, roundDown } from '../format/rounding'
import { formatClassCount, formatList } from '../format/text'
import type { GpaKind } from '../model/goal'
import type { Letter } from '../model/letter'
import { formatLetter, formatLetterWithArticle } from '../rules/letterLabels'
import { getTopLetter, listDistinctLetters } from '../rules/points'
import type { NoticeProps } from '../ui/Notice'
import type { TagProps } from '../ui/Tag'
import type { GoalStatus } from './goalStatus'
import { calculateUniformGpa, type Plan } from './plan'

const STATE_TAGS: Record<GoalStatus['state'], TagProps> = {
  noCredits: { label: 'No credits left', tone: 'neutral' },
  secured: { label: 'Secured', tone: 'primary' },
  reachable: { label: 'Within reach', tone: 'accent' },
  aboveCeiling: { label: 'Above ceiling', tone: 'warning' },
}

/** A GPA that is below `targetGpa` but would round to it gets three decimals, rounded down. */
export function formatGpaAgainstGoal(gpa: number, targetGpa: number | null): string {
  const roundsUpToTarget =
    targetGpa !== null && !isAtLeast(gpa, targetGpa) && formatGpa(gpa) === formatGpa(targetGpa)
  return roundsUpToTarget ? roundDown(gpa, 3).toFixed(3) : formatGpa(gpa)
}

function isEarned({ earnedGpa }: Plan, { kind, targetGpa }: GoalStatus): boolean {
  return earnedGpa !== null && isAtLeast(earnedGpa[kind], targetGpa)
}

export function getGoalTag(plan: Plan, status: GoalStatus): TagProps {
  return status.state === 'noCredits' && isEarned(plan, status)
    ? { label: 'Reached', tone: 'primary' }
    : STATE_TAGS[status.state]
}

/** Translates `requiredAverage` into letters, given the levels of the remaining courses. */
export function describeRequiredLetters(
  { remainingCourses, ruleSet }: Plan,
  kind: GpaKind,
  requiredAverage: number,
): string {
  const getAverage = (letter: Letter) =>
    calculateUniformGpa(remainingCourses, letter, ruleSet)?.[kind] ?? 0
  const letters = listDistinctLetters(ruleSet)
  const lowerIndex = letters.findLastIndex(
    (letter) => !isAtLeast(getAverage(letter), requiredAverage),
  )
  const lowerLetter = letters[lowerIndex] ?? 'F'
  const sufficientLetter = letters[lowerIndex + 1] ?? lowerLetter
  const lowerAverage = getAverage(lowerLetter)
  // The fraction of the remaining credits that needs sufficientLetter.
  const fraction = (requiredAverage - lowerAverage) / (getAverage(sufficientLetter) - lowerAverage)
  const higherText = formatLetterWithArticle(sufficientLetter)
  const lowerText = formatLetterWithArticle(lowerLetter)

  if (lowerLetter === 'F' || isAtLeast(fraction, 0.85)) return `about ${higherText} in each class`
  if (isAtLeast(fraction, 0.55)) return `${higherText} in most classes and ${lowerText} in the rest`
  const portion = isAtLeast(fraction, 0.35) ? 'about half your classes' : 'a few classes'
  return `${higherText} in ${portion} and ${lowerText} in the rest`
}

function getNoCreditsNotice(plan: Plan, status: GoalStatus): NoticeProps {
  if (!plan.earnedGpa) {
    return {
      tone: 'neutral',
      title: 'Nothing is planned yet.',
      message: 'Add a class with a letter grade to see the average you need.',
    }
  }
  const resultText = `Your grades come to ${formatGpaAgainstGoal(plan.earnedGpa[status.kind], status.targetGpa)}`
  return isEarned(plan, status)
    ? { tone: 'accent', title: 'You’re at your goal.', message: `${resultText}.` }
    : {
        tone: 'neutral',
        title: 'No credits are left in your plan.',
        message: `${resultText}. Only more classes can move that.`,
      }
}

export function getGoalNotice(plan: Plan, status: GoalStatus): NoticeProps {
  const { kind, targetGpa } = status
  switch (status.state) {
    case 'noCredits':
      return getNoCreditsNotice(plan, status)
    case 'secured':
      return {
        tone: 'accent',
        title: 'Already secured.',
        message: `With this plan you finish at ${formatGpa(targetGpa)} or higher, whatever your remaining grades are.`,
      }
    case 'reachable':
      return {
        tone: 'accent',
        icon: 'flag',
        title: 'Within reach.',
        message: `It takes ${describeRequiredLetters(plan, kind, status.requiredAverage)}.`,
      }
    case 'aboveCeiling': {
      const names = status.upgrades?.map(({ name }) => name)
      if (!names) {
        const message =
          kind === 'unweighted'
            ? 'AP classes add nothing to an unweighted GPA. Plan more classes, or lower the goal.'
            : 'Plan more classes, or lower the goal.'
        return { tone: 'warning', title: 'Not reachable even with all AP.', message }
      }
      return {
        tone: 'warning',
        title: 'That goal is above your ceiling.',
        message: `Move ${formatClassCount(names.length)} up to AP and earn all ${formatLetter(getTopLetter(plan.ruleSet))}’s to reach it: ${formatList(names)}.`,
      }
    }
  }
}

export function describeAssumedLetter({ assumedLetter, breakdown }: Plan): string {
  const reason = breakdown.currentGpa ? ', the letter nearest your GPA' : ''
  return `A class without a target or scores counts as ${formatLetterWithArticle(assumedLetter)}${reason}.`
}

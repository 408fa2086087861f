import { formatPercent } from '../format/numbers'
import type { Course } from '../model/course'
import type { RuleSet } from '../model/ruleSet'
import { formatLetter } from '../rules/letterLabels'
import { Notice } from '../ui/Notice'
import { getFinalGrade, getLiveGrade } from './courseGrade'

interface Props {
  course: Course
  ruleSet: RuleSet
  onUseScores: () => void
}

export function GradeOverrideNotice({ course, ruleSet, onUseScores }: Props) {
  const finalGrade = getFinalGrade(course, ruleSet)
  const liveGrade = getLiveGrade(course, ruleSet)
  if (!finalGrade || !liveGrade) return null
  return (
    <Notice
      tone="warning"
      title={`The ${formatLetter(finalGrade.letter)} you entered is the grade that counts.`}
      message={`It overrides the ${formatPercent(liveGrade.percent)} from your scores.`}
      action={{ label: 'Use my scores instead', onPress: onUseScores }}
    />
  )
}

import { StyleSheet } from 'react-native'
import { formatPercent, formatRequiredPercent } from '../format/numbers'
import { capitalizeFirst } from '../format/text'
import type { RuleSet } from '../model/ruleSet'
import { formatLetter, formatLetterWithArticle } from '../rules/letterLabels'
import { getLetterForPercent } from '../rules/letters'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Column } from '../ui/Stack'
import { Text } from '../ui/Text'
import type { LetterRequirement } from './finalExam'
import { ScoreGauge } from './ScoreGauge'

function getVerdict({ status, letter, requiredPct, maxPct }: LetterRequirement, ruleSet: RuleSet) {
  const letterText = formatLetterWithArticle(letter)
  if (status === 'secured') {
    return {
      icon: 'checkmark-circle',
      color: 'accent',
      title: 'Already locked in',
      detail: `Even a 0 on the final leaves you with ${letterText} or better.`,
    } as const
  }
  const bestLetter = formatLetter(getLetterForPercent(maxPct, ruleSet))
  return {
    icon: 'alert-circle',
    color: 'warning',
    title: `Not reachable — best possible: ${bestLetter} (${formatPercent(maxPct)})`,
    detail: `${capitalizeFirst(letterText)} would take ${formatRequiredPercent(requiredPct)} on the final.`,
  } as const
}

export function FinalExamResult({
  requirement,
  ruleSet,
}: {
  requirement: LetterRequirement
  ruleSet: RuleSet
}) {
  if (requirement.status === 'reachable') {
    return (
      <Card style={styles.card}>
        <ScoreGauge
          requiredPct={requirement.requiredPct}
          caption={`on the final gets you ${formatLetterWithArticle(requirement.letter)}`}
        />
      </Card>
    )
  }

  const { icon, color, title, detail } = getVerdict(requirement, ruleSet)
  return (
    <Card style={styles.card}>
      <Column gap="xs" align="center">
        <Icon name={icon} size={36} color={color} />
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        <Text variant="footnote" color="textMuted" align="center">
          {detail}
        </Text>
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  // One height for all three results, so that picking another letter does not move the table.
  card: { minHeight: 176, justifyContent: 'center' },
})

import { StyleSheet, View } from 'react-native'
import { formatPoints } from '../format/numbers'
import type { GpaKind } from '../model/goal'
import type { RuleSet } from '../model/ruleSet'
import { listDistinctLetters } from '../rules/points'
import { describeBonuses, describeBonusLimit, describeLetterPoints } from '../rules/ruleLabels'
import { RADII } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { ListCard } from '../ui/Card'
import { ListRow } from '../ui/ListRow'
import { Text } from '../ui/Text'

const EXAMPLE_LETTER_COUNT = 3

function listSteps(ruleSet: RuleSet, kind: GpaKind) {
  const pointsStep = {
    title: 'Each letter becomes points',
    details: listDistinctLetters(ruleSet)
      .reverse()
      .slice(0, EXAMPLE_LETTER_COUNT)
      .map((letter) => describeLetterPoints(letter, ruleSet)),
  }
  const bonusStep = {
    title: 'Harder classes add a bonus',
    details: [
      ...describeBonuses(ruleSet),
      ruleSet.weightedCap !== null && `capped at ${formatPoints(ruleSet.weightedCap)}`,
      describeBonusLimit(ruleSet),
    ].filter(Boolean),
  }
  const averageStep = {
    title: 'Multiply by credits, then divide',
    details: ['Pass/fail classes are left out'],
  }
  return kind === 'weighted' ? [pointsStep, bonusStep, averageStep] : [pointsStep, averageStep]
}

export function GpaStepsCard({ ruleSet, kind }: { ruleSet: RuleSet; kind: GpaKind }) {
  const { colors } = useTheme()
  return (
    <ListCard>
      {listSteps(ruleSet, kind).map(({ title, details }, index) => (
        <ListRow
          key={title}
          title={title}
          subtitle={details.join(', ')}
          leading={
            <View style={[styles.badge, { backgroundColor: colors.accentMuted }]}>
              <Text variant="title" color="accent" isCompact>
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
  },
})

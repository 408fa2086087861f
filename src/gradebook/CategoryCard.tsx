import { StyleSheet } from 'react-native'
import { formatDecimal, formatPercent, NO_VALUE } from '../format/numbers'
import { roundHalfUp } from '../format/rounding'
import type { Category } from '../model/category'
import { SPACING } from '../theme/layout'
import { ListCard } from '../ui/Card'
import { Row } from '../ui/Stack'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'
import { calculateCategoryPercent } from './coursePercent'
import { ScoreRow } from './ScoreRow'

interface Props {
  category: Category
  scoreImpacts: Map<string, number>
  isLocked: boolean
  onAddScore: (categoryId: string) => void
  /** Must have a stable identity: rows are memoized. */
  onPressScore: (scoreId: string) => void
}

export function CategoryCard({
  category,
  scoreImpacts,
  isLocked,
  onAddScore,
  onPressScore,
}: Props) {
  const percent = calculateCategoryPercent(category.scores)
  return (
    <ListCard>
      <Row gap="sm" style={styles.header}>
        <Row fill wrap gap="sm">
          <Text role="heading" variant="title" style={styles.name}>
            {category.name}
          </Text>
          <Tag label={`${formatDecimal(category.weightPct)}% of grade`} tone="neutral" />
        </Row>
        <Text variant="title" color={percent === null ? 'textMuted' : 'text'} isCompact>
          {percent === null ? NO_VALUE : formatPercent(percent)}
        </Text>
      </Row>
      {category.scores.map((score, index) => (
        <ScoreRow
          key={score.id}
          score={score}
          name={score.name ?? `Score ${index + 1}`}
          impact={roundHalfUp(scoreImpacts.get(score.id) ?? 0, 1)}
          onPress={isLocked ? undefined : onPressScore}
        />
      ))}
      {!isLocked && (
        <Row>
          <TextButton
            icon="add"
            label="Add score"
            spokenLabel={`Add score to ${category.name}`}
            onPress={() => onAddScore(category.id)}
          />
        </Row>
      )}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  name: { flexShrink: 1 },
})

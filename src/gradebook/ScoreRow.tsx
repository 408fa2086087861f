import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatDecimal } from '../format/numbers'
import { joinSpokenParts } from '../format/text'
import type { Score } from '../model/category'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface Props {
  score: Score
  name: string
  /** The score's effect on the class percent, rounded to one decimal. */
  impact: number
  /** Absent in a locked term. */
  onPress?: (scoreId: string) => void
}

export const ScoreRow = memo(function ScoreRow({ score, name, impact, onPress }: Props) {
  const earnedText = formatDecimal(score.earned)
  const possibleText = formatDecimal(score.possible)
  const impactText = `${Math.abs(impact).toFixed(1)}%`
  const spokenLabel = joinSpokenParts(
    name,
    `${earnedText} out of ${possibleText}`,
    score.excluded && 'not counted',
    impact !== 0 && `${impact > 0 ? 'raises' : 'lowers'} your grade by ${impactText}`,
  )
  const content = (
    <>
      <Text variant="footnote" color={score.excluded ? 'textMuted' : 'text'} style={styles.name}>
        {name}
      </Text>
      {score.excluded && <Tag label="Not counted" tone="neutral" />}
      {impact !== 0 && (
        <Text variant="caption" color={impact > 0 ? 'accent' : 'textMuted'} isCompact>
          {impact > 0 ? '+' : '−'}
          {impactText}
        </Text>
      )}
      <Text
        variant="footnote"
        color={score.excluded ? 'textMuted' : 'text'}
        align="right"
        isCompact
        style={[styles.points, score.excluded && styles.excluded]}
      >
        {earnedText} / {possibleText}
      </Text>
    </>
  )

  return onPress ? (
    <Touchable aria-label={spokenLabel} onPress={() => onPress(score.id)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={spokenLabel} style={styles.row}>
      {content}
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  points: { minWidth: 64 },
  excluded: { textDecorationLine: 'line-through' },
})

import { StyleSheet, View } from 'react-native'
import { formatRequiredPercent } from '../format/numbers'
import { formatLetter, formatSpokenLetter } from '../rules/letterLabels'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { ListCard } from '../ui/Card'
import { Row } from '../ui/Stack'
import { Tag, type TagProps } from '../ui/Tag'
import { Text } from '../ui/Text'
import type { LetterRequirement } from './finalExam'

/** The answer for every letter. Unreachable letters share one row, and so do secured ones. */
export function RequirementTable({ requirements }: { requirements: LetterRequirement[] }) {
  const unreachable = requirements.filter(({ status }) => status === 'unreachable')
  const reachable = requirements.filter(({ status }) => status === 'reachable')
  const secured = requirements.filter(({ status }) => status === 'secured')
  const lowestUnreachable = unreachable.at(-1)
  const highestSecured = secured[0]

  return (
    <ListCard>
      {lowestUnreachable && (
        <RangeRow
          title={`${formatLetter(lowestUnreachable.letter)}${unreachable.length > 1 ? ' and up' : ''}`}
          label="Not reachable"
          tone="warning"
        />
      )}
      {reachable.map((requirement) => (
        <BarRow key={requirement.letter} {...requirement} />
      ))}
      {highestSecured && (
        <RangeRow
          title={`${formatLetter(highestSecured.letter)}${secured.length > 1 ? ' and below' : ''}`}
          label="Already locked in"
        />
      )}
    </ListCard>
  )
}

function RangeRow({ title, ...tagProps }: { title: string } & TagProps) {
  return (
    <Row accessible wrap justify="space-between" style={styles.row}>
      <Text variant="title" isCompact>
        {title}
      </Text>
      <Tag {...tagProps} />
    </Row>
  )
}

function BarRow({ letter, requiredPct }: LetterRequirement) {
  const { colors } = useTheme()
  const scoreText = formatRequiredPercent(requiredPct)
  return (
    <Row
      accessible
      aria-label={`${formatSpokenLetter(letter)} needs ${scoreText}`}
      gap="sm"
      style={styles.row}
    >
      <Text variant="title" isCompact style={styles.letter}>
        {formatLetter(letter)}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, { width: `${requiredPct}%`, backgroundColor: colors.accent }]} />
      </View>
      <Text variant="bodyMedium" align="right" isCompact style={styles.score}>
        {scoreText}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  letter: { minWidth: 36 },
  track: { flex: 1, borderRadius: RADII.full },
  bar: { height: 8, minWidth: 8, borderRadius: RADII.full },
  score: { minWidth: 56 },
})

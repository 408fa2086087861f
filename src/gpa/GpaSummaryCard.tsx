import { StyleSheet, View } from 'react-native'
import { formatGpa, NO_VALUE } from '../format/numbers'
import type { GpaKind } from '../model/goal'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { GradientCard } from '../ui/Gradient'
import { GradientCardFooter } from '../ui/GradientCardFooter'
import { Icon } from '../ui/Icon'
import type { LabeledAction } from '../ui/labeledAction'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { AnimatedGpa } from './AnimatedGpa'
import type { GpaPair } from './calculateGpa'
import { calculateDisplayedChange, GPA_KIND_LABELS } from './gpaLabels'

interface Comparison {
  baseline: GpaPair
  /** Returns the words after the amount, for example "this term". */
  describeBaseline: (baselineGpa: number) => string
}

interface Props {
  gpa: GpaPair | null
  comparison?: Comparison | null
  note: string
  link?: LabeledAction
}

export function GpaSummaryCard({ gpa, comparison, note, link }: Props) {
  const { colors } = useTheme()
  return (
    <GradientCard>
      <Row gap="lg" align="stretch">
        <GpaColumn kind="weighted" gpa={gpa} comparison={comparison} />
        <View style={[styles.divider, { backgroundColor: colors.gradientBorder }]} />
        <GpaColumn kind="unweighted" gpa={gpa} comparison={comparison} />
      </Row>
      <GradientCardFooter note={note} link={link} />
    </GradientCard>
  )
}

function GpaColumn({
  kind,
  gpa,
  comparison,
}: Pick<Props, 'gpa' | 'comparison'> & { kind: GpaKind }) {
  const label = GPA_KIND_LABELS[kind]
  return (
    <Column fill align="flex-start">
      <Column
        accessible
        aria-label={`${label} GPA ${gpa ? formatGpa(gpa[kind]) : 'not available'}`}
      >
        <Text variant="footnoteMedium" color="onGradientMuted" isCompact>
          {label}
        </Text>
        {gpa ? (
          <AnimatedGpa gpa={gpa[kind]} variant="display" color="onGradient" />
        ) : (
          <Text variant="display" color="onGradient">
            {NO_VALUE}
          </Text>
        )}
      </Column>
      {gpa && comparison && (
        <ChangeBadge
          change={calculateDisplayedChange(comparison.baseline[kind], gpa[kind])}
          suffix={comparison.describeBaseline(comparison.baseline[kind])}
        />
      )}
    </Column>
  )
}

function ChangeBadge({ change, suffix }: { change: number; suffix: string }) {
  const { colors } = useTheme()
  const direction = change > 0 ? 'up' : 'down'
  const text = change === 0 ? 'No change' : `${formatGpa(Math.abs(change))} ${suffix}`
  return (
    <Row
      accessible
      aria-label={change === 0 ? text : `${direction} ${text}`}
      gap="xs"
      style={[styles.badge, { backgroundColor: colors.gradientShade }]}
    >
      {change !== 0 && <Icon name={`arrow-${direction}`} size={12} color="onGradient" />}
      <Text variant="caption" color="onGradient" isCompact style={styles.badgeText}>
        {text}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  divider: { width: 1 },
  // The negative margin lets the badge use the column gap, so it keeps one line at 320 points.
  badge: {
    marginRight: -SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.cell,
  },
  badgeText: { flexShrink: 1 },
})

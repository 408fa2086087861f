import { StyleSheet, View } from 'react-native'
import { formatCount } from '../format/text'
import { describeGpaPair } from '../gpa/gpaLabels'
import type { SharePayload } from '../model/sharePayload'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { GradientCard } from '../ui/Gradient'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import type { ListComparison } from './compareLists'

const CIRCLE_SIZE = 132
const OVERLAP_WIDTH = 52

interface Props {
  comparison: ListComparison
  friendGpa: SharePayload['gpa']
}

export function OverlapCard({
  comparison: { commonColleges, friendOnlyColleges, ownOnlyCount, unknownCount },
  friendGpa,
}: Props) {
  const { colors } = useTheme()
  const commonCount = commonColleges.length
  const friendOnlyCount = friendOnlyColleges.length + unknownCount
  const circleColors = {
    backgroundColor: colors.gradientHighlight,
    borderColor: colors.gradientBorder,
  }

  return (
    <GradientCard>
      <Row
        accessible
        aria-label={`${ownOnlyCount} only on your list, ${friendOnlyCount} only on theirs`}
        style={styles.diagram}
      >
        <View style={[styles.circle, styles.leftCircle, circleColors]} />
        <View style={[styles.circle, styles.rightCircle, circleColors]} />
        <SideCount count={ownOnlyCount} label="Only you" />
        <Text
          variant="heading"
          color="onGradient"
          align="center"
          isCompact
          style={styles.commonCount}
        >
          {commonCount}
        </Text>
        <SideCount count={friendOnlyCount} label="Only them" />
      </Row>
      <Column>
        <Text role="heading" variant="subheading" color="onGradient" align="center">
          {commonCount > 0 ? formatCount(commonCount, 'school') : 'No schools'} in common
        </Text>
        <Text variant="footnote" color="onGradientMuted" align="center">
          {friendGpa
            ? `Their GPA: ${describeGpaPair({ weighted: friendGpa.w, unweighted: friendGpa.uw })}`
            : 'Your friend didn’t include a GPA.'}
        </Text>
      </Column>
    </GradientCard>
  )
}

function SideCount({ count, label }: { count: number; label: string }) {
  return (
    <Column fill align="center">
      <Text variant="subheading" color="onGradient" isCompact>
        {count}
      </Text>
      <Text variant="caption" color="onGradient" isCompact>
        {label}
      </Text>
    </Column>
  )
}

const styles = StyleSheet.create({
  diagram: {
    width: 2 * CIRCLE_SIZE - OVERLAP_WIDTH,
    height: CIRCLE_SIZE,
    marginTop: SPACING.xs,
    alignSelf: 'center',
  },
  circle: {
    position: 'absolute',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  leftCircle: { left: 0 },
  rightCircle: { right: 0 },
  commonCount: { minWidth: OVERLAP_WIDTH - SPACING.sm },
})

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { RADII } from '../theme/layout'
import { DURATION_MS } from '../theme/motion'
import { useTheme } from '../theme/ThemeProvider'
import { useCardContentWidth } from '../ui/useCardContentWidth'

const MARKER_WIDTH = 4
// The axis covers the three values plus these margins, in GPA points.
const LOWER_MARGIN = 0.25
const UPPER_MARGIN = 0.04

interface Props {
  currentGpa: number | null
  ceilingGpa: number
  targetGpa: number
  isAboveCeiling: boolean
}

/** Solid up to the current GPA, tinted up to the ceiling, with a marker at the goal. */
export function GoalBar({ currentGpa, ceilingGpa, targetGpa, isAboveCeiling }: Props) {
  const { colors } = useTheme()
  const barWidth = useCardContentWidth() - MARKER_WIDTH
  const values = [currentGpa ?? targetGpa, ceilingGpa, targetGpa]
  const minGpa = Math.min(...values) - LOWER_MARGIN
  const maxGpa = Math.max(...values) + UPPER_MARGIN
  const getX = (gpa: number) => ((gpa - minGpa) / (maxGpa - minGpa)) * barWidth

  const ceilingStyle = useAnimatedWidth(getX(ceilingGpa))
  const currentStyle = useAnimatedWidth(getX(currentGpa ?? minGpa))
  const targetStyle = useAnimatedWidth(getX(targetGpa) + MARKER_WIDTH / 2)

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <Animated.View
        style={[styles.segment, styles.tint, { backgroundColor: colors.accent }, ceilingStyle]}
      />
      <Animated.View style={[styles.segment, { backgroundColor: colors.accent }, currentStyle]} />
      <Animated.View style={[styles.segment, targetStyle]}>
        <View
          style={[
            styles.marker,
            { backgroundColor: isAboveCeiling ? colors.warning : colors.text },
          ]}
        />
      </Animated.View>
    </View>
  )
}

function useAnimatedWidth(width: number) {
  return useAnimatedStyle(() => ({ width: withTiming(width, { duration: DURATION_MS.long }) }))
}

const styles = StyleSheet.create({
  track: { height: 8, marginVertical: 5, borderRadius: RADII.full },
  segment: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: RADII.full },
  tint: { opacity: 0.3 },
  marker: {
    position: 'absolute',
    top: -5,
    right: 0,
    width: MARKER_WIDTH,
    height: 18,
    borderRadius: RADII.full,
  },
})

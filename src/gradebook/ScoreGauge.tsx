import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { formatRequiredPercent } from '../format/numbers'
import { DURATION_MS } from '../theme/motion'
import { useTheme } from '../theme/ThemeProvider'
import { Text } from '../ui/Text'

const RADIUS = 118
const STROKE_WIDTH = 16
const ARC_LENGTH = Math.PI * RADIUS
const ARC_PROPS = {
  d: `M ${STROKE_WIDTH / 2} ${RADIUS + STROKE_WIDTH / 2} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const

const AnimatedPath = Animated.createAnimatedComponent(Path)

export function ScoreGauge({ requiredPct, caption }: { requiredPct: number; caption: string }) {
  const { colors } = useTheme()
  const fraction = useSharedValue(0)
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - fraction.get()),
  }))
  useEffect(
    () => fraction.set(withTiming(requiredPct / 100, { duration: DURATION_MS.long })),
    [fraction, requiredPct],
  )
  const scoreText = formatRequiredPercent(requiredPct)

  return (
    <View accessible aria-label={`${scoreText} ${caption}`} style={styles.gauge}>
      <Svg width={2 * RADIUS + STROKE_WIDTH} height={RADIUS + STROKE_WIDTH}>
        <Path {...ARC_PROPS} stroke={colors.surfaceMuted} />
        <AnimatedPath
          {...ARC_PROPS}
          stroke={colors.accent}
          strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
          animatedProps={animatedProps}
        />
      </Svg>
      <View style={styles.labels}>
        <Text variant="display">{scoreText}</Text>
        <Text variant="footnote" color="textMuted" numberOfLines={1} adjustsFontSizeToFit isCompact>
          {caption}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  labels: {
    position: 'absolute',
    left: 1.5 * STROKE_WIDTH,
    right: 1.5 * STROKE_WIDTH,
    bottom: 0,
    alignItems: 'center',
  },
})

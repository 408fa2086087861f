import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { useTheme } from '../theme/ThemeProvider'

const BURST_DURATION_MS = 1400
const PARTICLES_PER_COLOR = 10
const PARTICLE_COLORS = ['accent', 'secondary', 'logoTassel'] as const
const FALL_DISTANCE = 140
/** Spreads consecutive particles evenly around the circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5))

/** One burst on mount, from the center of the parent. With reduced motion it ends at once. */
export function Confetti() {
  const { colors } = useTheme()
  const progress = useSharedValue(0)
  useEffect(
    () => progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear })),
    [progress],
  )

  const particleColors = Array.from({ length: PARTICLES_PER_COLOR }, () => PARTICLE_COLORS).flat()
  return (
    <View aria-hidden style={styles.origin}>
      {particleColors.map((color, index) => (
        <Particle key={index} index={index} color={colors[color]} progress={progress} />
      ))}
    </View>
  )
}

function Particle({
  index,
  color,
  progress,
}: {
  index: number
  color: string
  progress: SharedValue<number>
}) {
  const angle = index * GOLDEN_ANGLE
  const radius = 70 + index * 4
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get()
    const distance = radius * (1 - (1 - time) ** 4)
    return {
      opacity: 1 - time ** 4,
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + time * 8}rad` },
      ],
    }
  })
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
})

import { useEffect, useState } from 'react'
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { formatGpa } from '../format/numbers'
import { roundHalfUp } from '../format/rounding'
import { DURATION_MS } from '../theme/motion'
import { Text, type AppTextProps } from '../ui/Text'

/** Counts to `gpa` when it changes. Only this text renders during the animation. */
export function AnimatedGpa({ gpa, ...textProps }: { gpa: number } & AppTextProps) {
  const targetHundredths = roundHalfUp(gpa * 100, 0)
  const animatedHundredths = useSharedValue(targetHundredths)
  const [displayedHundredths, setDisplayedHundredths] = useState(targetHundredths)

  useEffect(() => {
    animatedHundredths.set(withTiming(targetHundredths, { duration: DURATION_MS.long }))
  }, [animatedHundredths, targetHundredths])
  useAnimatedReaction(
    () => Math.round(animatedHundredths.get()),
    (hundredths, previous) => {
      if (hundredths !== previous) scheduleOnRN(setDisplayedHundredths, hundredths)
    },
  )

  return <Text {...textProps}>{formatGpa(displayedHundredths / 100)}</Text>
}

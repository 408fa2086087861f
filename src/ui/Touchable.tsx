import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { DURATION_MS, PRESSED_SCALE } from '../theme/motion'

const PRESSED_OPACITY = 0.8
const DISABLED_OPACITY = 0.45

const AnimatedTouchable = Animated.createAnimatedComponent(Pressable)

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** The base of every tappable control, with the app's one press animation. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }: Props) {
  const isPressed = useSharedValue(false)
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE
  const idleOpacity = disabled ? DISABLED_OPACITY : 1
  const pressStyle = useAnimatedStyle(() => {
    const timing = { duration: DURATION_MS.press }
    return {
      opacity: withTiming(isPressed.get() ? PRESSED_OPACITY : idleOpacity, timing),
      transform: [{ scale: withTiming(isPressed.get() ? pressedScale : 1, timing) }],
    }
  })

  return (
    <AnimatedTouchable
      role={role}
      disabled={disabled}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  )
}

import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import { Pressable, StyleSheet } from 'react-native'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { useTheme } from '../../theme/ThemeProvider'

interface Props extends Pick<BottomSheetBackdropProps, 'animatedIndex'> {
  onPress: () => void
}

/** Unlike the library's backdrop, this one leaves closing to `onPress`, which may refuse. */
export function SheetBackdrop({ animatedIndex, onPress }: Props) {
  const { colors } = useTheme()
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }))
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}
